import { encodeAmount, getSide, type Hundredths } from '@carryfolio/contract/amount';
import type { CompanyDetails } from '@carryfolio/contract/books';

// Intl is not used here because its output under Hermes differs between Android and iOS.

export type MoneyLocale = Pick<CompanyDetails, 'currency' | 'country'>;

/** Any other currency is shown by its code. Right-to-left symbols would reorder the figure. */
const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: '$',
  BDT: '৳',
  BRL: 'R$',
  CAD: '$',
  CNY: '¥',
  EUR: '€',
  GBP: '£',
  GHS: '₵',
  HKD: '$',
  IDR: 'Rp',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  LKR: 'Rs\u00a0',
  MXN: '$',
  MYR: 'RM',
  NGN: '₦',
  NPR: 'Rs\u00a0',
  NZD: '$',
  PHP: '₱',
  PKR: 'Rs\u00a0',
  SGD: '$',
  THB: '฿',
  TRY: '₺',
  UAH: '₴',
  USD: '$',
  VND: '₫',
  ZAR: 'R',
};
const LAKH_GROUPING_COUNTRIES = ['IN', 'BD', 'BT', 'NP'];

function groupDigits(digits: string, country: string): string {
  const groupLength = LAKH_GROUPING_COUNTRIES.includes(country) ? 2 : 3;
  let grouped = digits.slice(-3);
  for (let end = digits.length - 3; end > 0; end -= groupLength) {
    grouped = `${digits.slice(Math.max(end - groupLength, 0), end)},${grouped}`;
  }
  return grouped;
}

function formatDecimal(decimal: string, country: string, symbol = ''): string {
  const sign = decimal.startsWith('-') ? '-' : '';
  const [integerDigits = '', fractionDigits] = decimal.slice(sign.length).split('.');
  const fraction = fractionDigits ? `.${fractionDigits}` : '';
  return `${sign}${symbol}${groupDigits(integerDigits, country)}${fraction}`;
}

/** Example: "-₹1,23,456.70". */
export function formatMoney(amount: Hundredths, { currency, country }: MoneyLocale): string {
  return formatDecimal(
    encodeAmount(amount),
    country,
    CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`,
  );
}

/** Formats a signed balance, Dr positive. Example: "₹500.00 Cr". Zero has no side. */
export function formatBalance(balance: Hundredths, locale: MoneyLocale): string {
  const side = getSide(balance);
  const amount = formatMoney(Math.abs(balance), locale);
  return side ? `${amount} ${side}` : amount;
}

export function formatQuantity(quantity: string, { country }: MoneyLocale): string {
  return formatDecimal(quantity, country);
}

export function formatCount(count: number, { country }: MoneyLocale): string {
  return groupDigits(String(count), country);
}

const PLURAL_NOUNS = {
  bill: 'bills',
  contact: 'contacts',
  day: 'days',
  entry: 'entries',
  item: 'items',
  ledger: 'ledgers',
  party: 'parties',
  row: 'rows',
};

/** Examples: "1 party", "1,204 parties". */
export function formatCountOf(
  noun: keyof typeof PLURAL_NOUNS,
  count: number,
  locale: MoneyLocale,
): string {
  return `${formatCount(count, locale)} ${count === 1 ? noun : PLURAL_NOUNS[noun]}`;
}
