import type { Hundredths } from '@carryfolio/contract/amount';
import type { BillKind, LedgerEntry, LedgerGroup, Product } from '@carryfolio/contract/books';
import type { CalendarDay, DateRange } from '@carryfolio/contract/calendarDay';

export const PAGE_SIZE = 200;

/** Lists are paged by key: a query takes the last row of the previous page, or null. */
export interface PagedRow {
  id: string;
  /** Increases in list order. */
  position: number;
}

export interface PhoneNumber {
  /** The international format of a valid number, otherwise the text as typed. */
  display: string;
  /** Null when the number is invalid. */
  e164: string | null;
}

export interface PhoneNumbers {
  phone: PhoneNumber | null;
  mobile: PhoneNumber | null;
}

/** A ledger's identity, with the numbers that the user's modules reveal. */
export interface Party extends PhoneNumbers {
  ledgerId: string;
  name: string;
  group: LedgerGroup;
}

export interface LedgerFilter {
  search: string;
  group: LedgerGroup | null;
}

/** Balances in this file are signed, Dr positive. */
export interface LedgerRow extends PagedRow {
  name: string;
  group: LedgerGroup;
  closingBalance: Hundredths;
}

export interface StatementFilter extends DateRange {
  ledgerId: string;
}

export interface StatementRow extends PagedRow, Omit<LedgerEntry, 'ledgerId'> {
  runningBalance: Hundredths;
}

export interface StatementSummary {
  openingBalance: Hundredths;
  totalDebit: Hundredths;
  totalCredit: Hundredths;
  closingBalance: Hundredths;
  rowCount: number;
  /** Number of the ledger's entries dated after the range. */
  laterEntryCount: number;
}

export interface BalancePoint {
  date: CalendarDay;
  balance: Hundredths;
}

export type ItemOrder = 'name' | 'code';

export interface ProductRow extends PagedRow, Product {}

export interface ProductFilter {
  search: string;
  order: ItemOrder;
}

export interface BillFilter {
  kind: BillKind;
  /** Either end may be open. */
  dueDates?: Partial<DateRange>;
  search?: string;
  ledgerId?: string;
}

export interface BillRow extends PagedRow {
  ledgerId: string;
  partyName: string;
  billNo: string;
  billDate: CalendarDay;
  dueDate: CalendarDay;
  pendingAmount: Hundredths;
}

export interface BillTotals {
  billCount: number;
  total: Hundredths;
}

export interface ContactRow extends PagedRow, PhoneNumbers {
  name: string;
  ledgerId: string;
  ledgerName: string;
  ledgerGroup: LedgerGroup;
  email: string | null;
  address: string;
}
