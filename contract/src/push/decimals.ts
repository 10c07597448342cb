import type { Hundredths } from '../amount';
import { InvalidValueError } from './InvalidValueError';

interface Decimal {
  isNegative: boolean;
  integerDigits: string;
  /** Without trailing zeros. */
  fractionDigits: string;
}

const DECIMAL = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*?)0*)?$/;
// Western or Indian grouping. A lone comma, as in "1,250", could be a decimal comma.
const GROUPED_DECIMAL = /^[+-]?[1-9]\d{0,2}(?:(?:,\d{2,3})+,\d{3}(?:\.\d*)?|,\d{3}\.\d+)$/;
const MAX_DECIMAL_LENGTH = 64;
// A double preserves 15 significant digits, two of which are the hundredths.
const MAX_EXACT_JSON_NUMBER = 1e13;

function toDecimalText(value: string | number): string {
  if (typeof value === 'string') {
    const text = value.trim();
    return GROUPED_DECIMAL.test(text) ? text.replaceAll(',', '') : text;
  }
  if (Math.abs(value) >= MAX_EXACT_JSON_NUMBER) {
    throw new InvalidValueError('Too large to read exactly as a JSON number. Send it as a string.');
  }
  const text = String(value);
  return text.includes('e') ? value.toFixed(20) : text;
}

function parseDecimal(value: string | number): Decimal {
  const text = toDecimalText(value);
  const match = text.length <= MAX_DECIMAL_LENGTH && DECIMAL.exec(text);
  if (!match) {
    throw new InvalidValueError('Expected a decimal with a point and no symbol, like "1250.50".');
  }
  return {
    isNegative: match[1] === '-',
    integerDigits: match[2] || '0',
    fractionDigits: match[3] ?? '',
  };
}

function roundToHundredths({ isNegative, integerDigits, fractionDigits }: Decimal): Hundredths {
  const truncated = Number(integerDigits + fractionDigits.padEnd(2, '0').slice(0, 2));
  const magnitude = fractionDigits.charAt(2) >= '5' ? truncated + 1 : truncated;
  if (!Number.isSafeInteger(magnitude)) throw new InvalidValueError('Too large to read exactly.');
  return isNegative ? 0 - magnitude : magnitude;
}

/** Parses an amount, which must be a whole number of hundredths. */
export function parseAmount(value: string | number): Hundredths {
  const decimal = parseDecimal(value);
  if (decimal.fractionDigits.length > 2) {
    throw new InvalidValueError('Expected whole hundredths: at most two non-zero decimals.');
  }
  return roundToHundredths(decimal);
}

/** Parses a rate, rounding half away from zero. */
export function parseRate(value: string | number): Hundredths {
  return roundToHundredths(parseDecimal(value));
}

/** Returns the quantity as decimal text with no redundant zero or sign. */
export function parseQuantity(value: string | number): string {
  // Digits past the fifteenth are binary rounding noise, as in 0.30000000000000004.
  const quantity = typeof value === 'number' ? Number(value.toPrecision(15)) : value;
  const { isNegative, integerDigits, fractionDigits } = parseDecimal(quantity);
  const magnitude = `${BigInt(integerDigits)}${fractionDigits && `.${fractionDigits}`}`;
  return isNegative && magnitude !== '0' ? `-${magnitude}` : magnitude;
}
