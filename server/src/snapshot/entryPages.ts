import { encodeAmount } from '@carryfolio/contract/amount';
import type { LedgerEntry } from '@carryfolio/contract/books';
import { compareDays } from '@carryfolio/contract/calendarDay';
import { ENTRIES_PER_PAGE, type EntryPageHeader } from '@carryfolio/contract/snapshot';

type SnapshotEntry = LedgerEntry<string> & { page?: EntryPageHeader };

function groupByLedger(entries: LedgerEntry[]): Iterable<LedgerEntry[]> {
  const groups = new Map<string, LedgerEntry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.ledgerId);
    if (group) group.push(entry);
    else groups.set(entry.ledgerId, [entry]);
  }
  return groups.values();
}

/** Yields each ledger's entries in pages, ordered by date and then by push order. */
export function* generateEntryPages(entries: LedgerEntry[]): Generator<SnapshotEntry[]> {
  for (const ledgerEntries of groupByLedger(entries)) {
    ledgerEntries.sort((a, b) => compareDays(a.date, b.date));
    let totalDebit = 0;
    let totalCredit = 0;
    for (let start = 0; start < ledgerEntries.length; start += ENTRIES_PER_PAGE) {
      const header: EntryPageHeader = {
        index: start / ENTRIES_PER_PAGE,
        debitBefore: encodeAmount(totalDebit),
        creditBefore: encodeAmount(totalCredit),
      };
      const pageEntries = ledgerEntries.slice(start, start + ENTRIES_PER_PAGE);
      for (const entry of pageEntries) {
        totalDebit += entry.debit;
        totalCredit += entry.credit;
      }
      yield pageEntries.map((entry, index) => ({
        ...entry,
        debit: encodeAmount(entry.debit),
        credit: encodeAmount(entry.credit),
        page: index === 0 ? header : undefined,
      }));
    }
  }
}
