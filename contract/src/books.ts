import type { Hundredths, Side } from './amount';
import type { CalendarDay } from './calendarDay';

export const LEDGER_GROUPS = ['customer', 'supplier', 'expense', 'bank', 'other'] as const;
export type LedgerGroup = (typeof LEDGER_GROUPS)[number];

export const BILL_KINDS = ['receivable', 'payable'] as const;
export type BillKind = (typeof BILL_KINDS)[number];

export interface CompanyDetails {
  name: string;
  fyStart: CalendarDay;
  fyEnd: CalendarDay;
  /** ISO 4217 code. */
  currency: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
}

export interface Ledger<Amount = Hundredths> {
  id: string;
  name: string;
  group: LedgerGroup;
  openingBalance: Amount;
  openingSide: Side;
  closingBalance: Amount;
  closingSide: Side;
  contactId: string | null;
}

export interface LedgerEntry<Amount = Hundredths> {
  id: string;
  ledgerId: string;
  date: CalendarDay;
  voucherType: string;
  voucherNo: string;
  narration: string;
  debit: Amount;
  credit: Amount;
}

export interface Product<Amount = Hundredths> {
  id: string;
  code: string;
  name: string;
  group: string;
  unit: string;
  /** Signed decimal text with any number of decimals, such as "-412.125". */
  stockQty: string;
  purchaseRate: Amount;
  saleRate: Amount;
  mrp: Amount;
  lastMovement: CalendarDay | null;
}

export interface OutstandingBill<Amount = Hundredths> {
  id: string;
  ledgerId: string;
  kind: BillKind;
  billNo: string;
  billDate: CalendarDay;
  dueDate: CalendarDay;
  /** Negative for a credit note or an advance. */
  pendingAmount: Amount;
}

export interface Contact {
  id: string;
  ledgerId: string;
  name: string;
  phone: string | null;
  mobile: string | null;
  email: string | null;
  address: string;
}

/** One financial year of one company, in push order. `Amount` is `string` in JSON. */
export interface Books<Amount = Hundredths> {
  company: CompanyDetails;
  ledgers: Ledger<Amount>[];
  entries: LedgerEntry<Amount>[];
  products: Product<Amount>[];
  bills: OutstandingBill<Amount>[];
  contacts: Contact[];
}

/** The canonical body of `PUT /desktop/companies/{id}`. */
export interface CompanyPush extends Books<string> {
  source: { product: string; version: string };
}

export const SUPPORTED_SOURCE = { product: 'desktop-accounting', majorVersion: 9 } as const;
