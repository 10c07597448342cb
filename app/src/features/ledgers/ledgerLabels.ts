import type { Hundredths } from '@carryfolio/contract/amount';
import type { LedgerGroup } from '@carryfolio/contract/books';
import { formatDay } from '../../core/format/dates';
import { formatCountOf, type MoneyLocale } from '../../core/format/numbers';
import type { Tone } from '../../theme/tokens';
import type { PartyStatement } from './ledgerSources';

export const LEDGER_GROUP_STYLES: Record<
  LedgerGroup,
  { label: string; pluralLabel: string; tone: Tone }
> = {
  customer: { label: 'Customer', pluralLabel: 'Customers', tone: 'good' },
  supplier: { label: 'Supplier', pluralLabel: 'Suppliers', tone: 'bad' },
  expense: { label: 'Expense', pluralLabel: 'Expenses', tone: 'amber' },
  bank: { label: 'Bank', pluralLabel: 'Banks', tone: 'info' },
  other: { label: 'Other', pluralLabel: 'Other', tone: 'muted' },
};

export function isPartyGroup(group: LedgerGroup): boolean {
  return group === 'customer' || group === 'supplier';
}

/** Explains why a statement's closing balance differs from the one in the ledger list. */
export function describeLaterEntries(
  { laterEntryCount, range }: PartyStatement,
  locale: MoneyLocale,
): string | null {
  if (laterEntryCount === 0) return null;
  return `Not included: ${formatCountOf('entry', laterEntryCount, locale)} after ${formatDay(range.to)}`;
}

/** Returns plain words for a party's balance, or null for a ledger that is not a party. */
export function explainBalance(
  group: LedgerGroup,
  balance: Hundredths,
): { label: string; tone: Tone } | null {
  if (!isPartyGroup(group)) return null;
  if (balance === 0) return { label: 'Settled', tone: 'muted' };
  if (group === 'customer') {
    return balance > 0
      ? { label: 'To collect', tone: 'good' }
      : { label: 'Advance received', tone: 'info' };
  }
  return balance < 0 ? { label: 'To pay', tone: 'bad' } : { label: 'Advance paid', tone: 'info' };
}
