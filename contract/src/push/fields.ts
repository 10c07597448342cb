import { z } from 'zod';
import { SIDES, type Side } from '../amount';
import { parseDay } from './dates';
import { parseAmount, parseQuantity, parseRate } from './decimals';
import { InvalidValueError } from './InvalidValueError';

type Parser<Value> = (value: string | number) => Value;

// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Builds a field's schema. A missing, null or blank value is `fallback`, if there is one. */
function defineField<Value>(description: string, parse: Parser<Value>, fallback?: Value) {
  function parseField(value: unknown): Value {
    if (typeof value === 'number' || (typeof value === 'string' && value.trim() !== '')) {
      return parse(value);
    }
    if (value !== undefined && value !== null && typeof value !== 'string') {
      throw new InvalidValueError('Expected a string or a number.');
    }
    if (fallback === undefined) throw new InvalidValueError('Required.');
    return fallback;
  }

  const input =
    fallback === undefined
      ? z.unknown().meta({ description, type: ['string', 'number'] })
      : z
          .unknown()
          .meta({ description, type: ['string', 'number', 'null'] })
          .prefault(null);
  return input.transform((value, context) => {
    try {
      return parseField(value);
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
      context.addIssue({ code: 'custom', message: error.message });
      return z.NEVER;
    }
  });
}

function createTextParser(maxLength: number): Parser<string> {
  return (value) => {
    if (typeof value === 'number' && !Number.isSafeInteger(value)) {
      throw new InvalidValueError('This JSON number may have lost digits. Send it as a string.');
    }
    const text = String(value).trim().replace(/\r\n?/g, '\n');
    if (text.length > maxLength) {
      throw new InvalidValueError(`Expected at most ${maxLength} characters.`);
    }
    if (UNSTORABLE_CHARACTER.test(text)) {
      throw new InvalidValueError('Contains a NUL character or an unpaired surrogate.');
    }
    return text;
  };
}

function parseUnsignedAmount(value: string | number) {
  const amount = parseAmount(value);
  if (amount < 0) throw new InvalidValueError('Expected no minus sign: the side gives the sign.');
  return amount;
}

export function defineEnumField<Option extends string>(options: readonly Option[]) {
  return defineField(`One of ${options.join(', ')}, in any case`, createEnumParser(options));
}

function createEnumParser<Option extends string>(options: readonly Option[]): Parser<Option> {
  return (value) => {
    const text = String(value).trim().toLowerCase();
    const match = options.find((option) => option.toLowerCase() === text);
    if (!match) throw new InvalidValueError(`Expected one of: ${options.join(', ')}.`);
    return match;
  };
}

export function defineCodeField(standard: string, length: number) {
  return defineField(`${standard} code`, (value) => {
    const code = String(value).trim().toUpperCase();
    if (code.length !== length || !/^[A-Z]+$/.test(code)) {
      throw new InvalidValueError(`Expected a ${length}-letter ${standard} code.`);
    }
    return code;
  });
}

const parseId = createTextParser(100);
const parseName = createTextParser(500);

export const idField = defineField('Up to 100 characters', parseId);
export const nullableIdField = defineField<string | null>('Up to 100 characters', parseId, null);
export const nameField = defineField('Up to 500 characters', parseName);
export const textField = defineField('Up to 500 characters', parseName, '');
export const nullableTextField = defineField<string | null>(
  'Up to 500 characters',
  parseName,
  null,
);
export const longTextField = defineField('Up to 10,000 characters', createTextParser(10_000), '');
export const dayField = defineField('YYYY-MM-DD', parseDay);
export const nullableDayField = defineField<string | null>('YYYY-MM-DD', parseDay, null);
export const amountField = defineField('Whole hundredths, like "-1250.50"', parseAmount);
export const optionalAmountField = defineField('Whole hundredths; blank is zero', parseAmount, 0);
export const balanceField = defineField('Whole hundredths, not negative', parseUnsignedAmount);
export const sideField = defineField<Side | null>(
  'Dr or Cr; optional at zero',
  createEnumParser(SIDES),
  null,
);
export const rateField = defineField('Decimal, rounded to hundredths', parseRate);
export const quantityField = defineField('Signed decimal', parseQuantity);
