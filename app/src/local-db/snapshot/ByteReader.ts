/** Reads an exact number of bytes at a time from chunks of arbitrary size. */
export class ByteReader {
  private readonly iterator: AsyncIterator<Uint8Array>;
  private readonly buffered: Uint8Array[] = [];
  private output = new Uint8Array(0);

  constructor(chunks: AsyncIterable<Uint8Array>) {
    this.iterator = chunks[Symbol.asyncIterator]();
  }

  /** Returns fewer bytes only at the end of input. The next call overwrites the result. */
  async read(maxByteCount: number): Promise<Uint8Array> {
    if (this.output.length < maxByteCount) this.output = new Uint8Array(maxByteCount);
    const target = this.output.subarray(0, maxByteCount);
    let offset = 0;
    while (offset < target.length) {
      const chunk = this.buffered.pop() ?? (await this.readChunk());
      if (!chunk) break;
      const byteCount = Math.min(chunk.length, target.length - offset);
      target.set(chunk.subarray(0, byteCount), offset);
      offset += byteCount;
      if (byteCount < chunk.length) this.buffered.push(chunk.subarray(byteCount));
    }
    return target.subarray(0, offset);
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
