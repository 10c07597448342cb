import { toAsciiDigits } from '@carryfolio/contract/digits';
import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

// "020/25501234" is one number. Joining "67891234/35" would invent a valid mobile number.
const AREA_CODE_SLASH = /^(0\d{1,4}) *\//;
const NUMBER_SEPARATOR = /[/,;|&\n]|\bor\b/i;

/** Returns the first valid number in `text`. A number without a prefix belongs to `country`. */
export function findFirstValidNumber(text: string, country: string): PhoneNumber | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const candidates = toAsciiDigits(text).replace(AREA_CODE_SLASH, '$1 ').split(NUMBER_SEPARATOR);
  for (const candidate of candidates) {
    const parsed = parsePhoneNumberFromString(candidate, defaultCountry);
    // The slower search finds a number among words or among numbers separated by spaces.
    const number = parsed?.isValid()
      ? parsed
      : findPhoneNumbersInText(candidate, { defaultCountry })[0]?.number;
    if (number) return number;
  }
  return undefined;
}
