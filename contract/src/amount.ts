/** An amount of money as a safe integer count of hundredths: 1250.50 is 125050. */
export type Hundredths = number;

export const SIDES = ['Dr', 'Cr'] as const;
export type Side = (typeof SIDES)[number];

/** Encodes an amount as the API's text form, which has exactly two decimals: "-1250.50". */
export function encodeAmount(amount: Hundredths): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Decodes the output of `encodeAmount`. It does not validate `text`. */
export function decodeAmount(text: string): Hundredths {
  return Number(text.replace('.', ''));
}

/** Combines an amount and its side into a signed balance, Dr positive. */
export function toSignedBalance(amount: Hundredths, side: Side): Hundredths {
  // Subtraction, unlike negation, never yields -0.
  return side === 'Dr' ? amount : 0 - amount;
}

/** Returns the side of a signed balance, or null for zero. */
export function getSide(balance: Hundredths): Side | null {
  if (balance === 0) return null;
  return balance > 0 ? 'Dr' : 'Cr';
}
