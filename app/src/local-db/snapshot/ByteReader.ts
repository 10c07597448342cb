/** Reads an exact number of bytes at a time from chunks of arbitrary size. */
export class ByteReader {
  private readonly iterator: AsyncIterator<Uint8Array>;
  private readonly buffered: Uint8Array[] = [];

  constructor(chunks: AsyncIterable<Uint8Array>) {
    this.iterator = chunks[Symbol.asyncIterator]();
  }

  /** Fills `target` and returns the number of bytes read, which is lower only at end of input. */
  async readInto(target: Uint8Array): Promise<number> {
    let offset = 0;
    while (offset < target.length) {
      const chunk = this.buffered.pop() ?? (await this.readChunk());
      if (!chunk) break;
      const byteCount = Math.min(chunk.length, target.length - offset);
      target.set(chunk.subarray(0, byteCount), offset);
      offset += byteCount;
      if (byteCount < chunk.length) this.buffered.push(chunk.subarray(byteCount));
    }
    return offset;
  }

  async read(maxByteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(maxByteCount);
    return bytes.subarray(0, await this.readInto(bytes));
  }

  /** Puts a copy of `bytes` back in front of the input. */
  unread(bytes: Uint8Array): void {
    this.buffered.push(bytes.slice());
  }

  async close(): Promise<void> {
    await this.iterator.return?.();
  }

  private async readChunk(): Promise<Uint8Array | null> {
    const result = await this.iterator.next();
    return result.done ? null : result.value;
  }
}
