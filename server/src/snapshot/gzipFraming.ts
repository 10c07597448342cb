import { constants, crc32, deflateRawSync } from 'node:zlib';

/*
 * Builds one gzip member (RFC 1952) from segments that were deflated separately. Concatenated gzip
 * members would be simpler, but not every phone HTTP stack reads past the first.
 */

/** Describes uncompressed bytes. */
export interface Checksum {
  crc: number;
  byteLength: number;
}

export const EMPTY_CHECKSUM: Checksum = { crc: 0, byteLength: 0 };
export const GZIP_HEADER = Uint8Array.of(0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff);
const FINAL_EMPTY_BLOCK = Uint8Array.of(0x03, 0x00);

// CRC-32 polynomials are bit-reflected: the top bit is the coefficient of x^0.
const CRC_POLYNOMIAL = 0xedb88320;
const X_POWER_0 = 0x80000000;
const X_POWER_8 = X_POWER_0 >>> 8;

/** The sync flush ends the segment on a byte boundary without a final block. */
export function deflateSegment(bytes: Uint8Array): Uint8Array {
  return deflateRawSync(bytes, { finishFlush: constants.Z_SYNC_FLUSH });
}

export function computeChecksum(bytes: Uint8Array): Checksum {
  return { crc: crc32(bytes), byteLength: bytes.byteLength };
}

/** Multiplies two polynomials over GF(2), modulo `CRC_POLYNOMIAL`. */
function multiplyPolynomials(left: number, right: number): number {
  let product = 0;
  let shifted = right;
  for (let bit = X_POWER_0; bit !== 0; bit >>>= 1) {
    if (left & bit) product ^= shifted;
    shifted = shifted & 1 ? (shifted >>> 1) ^ CRC_POLYNOMIAL : shifted >>> 1;
  }
  return product;
}

/** Returns the checksum of a concatenation: crc(A + B) = crc(A) * x^(8 * length(B)) + crc(B). */
export function combineChecksums(first: Checksum, second: Checksum): Checksum {
  let crc = first.crc;
  let power = X_POWER_8;
  for (let exponent = second.byteLength; exponent > 0; exponent >>>= 1) {
    if (exponent & 1) crc = multiplyPolynomials(crc, power);
    power = multiplyPolynomials(power, power);
  }
  return { crc: (crc ^ second.crc) >>> 0, byteLength: first.byteLength + second.byteLength };
}

export function buildGzipTrailer({ crc, byteLength }: Checksum): Uint8Array {
  const fields = Buffer.alloc(8);
  fields.writeUInt32LE(crc, 0);
  fields.writeUInt32LE(byteLength % 2 ** 32, 4);
  return Buffer.concat([FINAL_EMPTY_BLOCK, fields]);
}
