import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Context } from 'hono';
import { HttpError } from './HttpError';

export interface RequestBody {
  chunks: AsyncIterable<Uint8Array>;
  isGzipped: boolean;
  /** The limit after decompression. */
  maxBytes: number;
}

function assertWithinLimit(byteLength: number, maxBytes: number): void {
  if (byteLength > maxBytes) {
    throw new HttpError('payloadTooLarge', `The uncompressed body exceeds ${maxBytes} bytes.`);
  }
}

/** Checks the request's headers without reading its body. */
export function getRequestBody(c: Context, maxBytes: number): RequestBody {
  const encoding = c.req.header('Content-Encoding')?.toLowerCase() ?? 'identity';
  if (encoding !== 'identity' && encoding !== 'gzip') {
    throw new HttpError('unsupportedEncoding', 'Content-Encoding must be gzip or absent.');
  }
  assertWithinLimit(Number(c.req.header('Content-Length')), maxBytes);
  // Cancelling the stream would close the socket before an error response is sent.
  const chunks = c.req.raw.body?.values({ preventCancel: true }) ?? Readable.from([]);
  return { chunks, isGzipped: encoding === 'gzip', maxBytes };
}

async function readBytes({ chunks, isGzipped, maxBytes }: RequestBody): Promise<Buffer> {
  // A failure of the pipeline is thrown by the loop below, so its callback has nothing to do.
  const source: AsyncIterable<Uint8Array> = isGzipped
    ? pipeline(chunks, createGunzip(), () => undefined)
    : chunks;
  const received: Uint8Array[] = [];
  let byteLength = 0;
  try {
    for await (const chunk of source) {
      byteLength += chunk.byteLength;
      if (byteLength > maxBytes) break;
      received.push(chunk);
    }
  } catch {
    throw new HttpError('badRequest', 'The body is truncated or does not match Content-Encoding.');
  }
  assertWithinLimit(byteLength, maxBytes);
  return Buffer.concat(received);
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new HttpError(
      'badRequest',
      'The body is not UTF-8. Encode it as UTF-8, and set Content-Encoding if it is gzipped.',
    );
  }
}

export async function readJson(body: RequestBody): Promise<unknown> {
  const text = decodeUtf8(await readBytes(body));
  try {
    return JSON.parse(text);
  } catch (error) {
    // The rest of the parser's message quotes the body, which may hold a password.
    const position = / at position \d+/.exec(String(error))?.[0] ?? '';
    throw new HttpError('badRequest', `The body is not valid UTF-8 JSON${position}.`);
  }
}
