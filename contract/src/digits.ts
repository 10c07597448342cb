const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode stores each script's digits as a run of ten code points that starts at zero. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Replaces the digits of any script with 0 to 9. */
export function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, toAsciiDigit);
}
