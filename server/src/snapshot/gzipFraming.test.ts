import fc from 'fast-check';
import { expect, test } from 'vitest';
import { combineChecksums, computeChecksum } from './gzipFraming';

test('combined checksums equal the checksum of the concatenation', () => {
  const bytes = fc.uint8Array({ maxLength: 5_000, size: 'max' });
  fc.assert(
    fc.property(bytes, bytes, (first, second) => {
      expect(combineChecksums(computeChecksum(first), computeChecksum(second))).toEqual(
        computeChecksum(Buffer.concat([first, second])),
      );
    }),
  );
});
