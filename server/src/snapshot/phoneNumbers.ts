import { toAsciiDigits } from '@carryfolio/contract/digits';
import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

const NUMBER_SEPARATOR = /[/,;|&\n]|\bor\b/i;

/** Returns the first valid number in `text`. A number without a prefix belongs to `country`. */
export function findFirstValidNumber(text: string, country: string): PhoneNumber | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const asciiText = toAsciiDigits(text);
  const [firstPiece = '', ...otherPieces] = asciiText.split(NUMBER_SEPARATOR);
  // The whole text comes second, because a slash can also follow an area code: "020/25501234".
  for (const candidate of new Set([firstPiece, asciiText, ...otherPieces])) {
    const number = parsePhoneNumberFromString(candidate, defaultCountry);
    if (number?.isValid()) return number;
  }
  return findPhoneNumbersInText(asciiText, { defaultCountry })[0]?.number;
}
