import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;
const NUMBER_SEPARATOR = /[/,;|&\n]|\bor\b/i;

/** Unicode stores each script's digits as a run of ten code points that starts at zero. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Returns the first valid number in `text`. A number without a prefix belongs to `country`. */
export function findFirstValidNumber(text: string, country: string): PhoneNumber | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const asciiText = text.replace(NON_ASCII_DIGITS, toAsciiDigit);
  const [firstPiece = '', ...otherPieces] = asciiText.split(NUMBER_SEPARATOR);
  // The whole text comes second, because a slash can also follow an area code: "020/25501234".
  for (const candidate of new Set([firstPiece, asciiText, ...otherPieces])) {
    const number = parsePhoneNumberFromString(candidate, defaultCountry);
    if (number?.isValid()) return number;
  }
  return findPhoneNumbersInText(asciiText, { defaultCountry })[0]?.number;
}
