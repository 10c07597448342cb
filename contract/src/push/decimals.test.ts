import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeAmount, encodeAmount } from '../amount';
import { parseAmount, parseQuantity, parseRate } from './decimals';
import { InvalidValueError } from './InvalidValueError';

const FUZZ_OPTIONS = { numRuns: 20_000 };

/** An independent BigInt reading of `text`, or null if it is not an exact amount. */
function parseWithBigInt(text) {
  const [, sign, whole, fraction = ''] = /^([+-]?)(\d*)(?:\.(\d*))?$/.exec(text.trim()) ?? [];
  if (whole === undefined || whole + fraction === '') return null;
  const scale = 10n ** BigInt(fraction.length);
  const scaled = BigInt(whole + fraction) * 100n;
  if (scaled % scale !== 0n || scaled / scale > Number.MAX_SAFE_INTEGER) return null;
  return Number((sign === '-' ? -scaled : scaled) / scale);
}

test('arbitrary text is read exactly or refused', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'00001234567899..-+ e'),
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(text, (input) => {
      const expected = parseWithBigInt(input);
      if (expected === null) expect(() => parseAmount(input)).toThrow(InvalidValueError);
      else expect(parseAmount(input)).toBe(expected);
    }),
    FUZZ_OPTIONS,
  );
});

test.each([parseAmount, decodeAmount])(
  '%o inverts encodeAmount for every safe amount',
  (readAmount) => {
    fc.assert(
      fc.property(fc.maxSafeInteger(), (amount) => {
        expect(readAmount(encodeAmount(amount))).toBe(amount);
      }),
      FUZZ_OPTIONS,
    );
  },
);

test('a JSON number of up to 15 digits is read exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e15 + 1, max: 1e15 - 1 }), (amount) => {
      expect(parseAmount(JSON.parse(encodeAmount(amount)))).toBe(amount);
    }),
    FUZZ_OPTIONS,
  );
});

test.each([
  ['1,23,45,678.90', 12345678_90],
  ['12,345,678', 12345678_00],
])('the grouped amount %s is %i hundredths', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  ['1.005', 101],
  ['1.00499', 100],
  ['-1.005', -101],
  ['0.995', 100],
  ['-0.004', 0],
])('the rate %s rounds to %i hundredths', (text, expected) => {
  expect(parseRate(text)).toBe(expected);
});

test.each([
  ['1085.00', '1085'],
  ['-0.0', '0'],
  ['.125', '0.125'],
  [0.1 + 0.2, '0.3'],
  [1e-7, '0.0000001'],
])('the quantity %s is %s', (value, expected) => {
  expect(parseQuantity(value)).toBe(expected);
});
