import { encodeAmount } from '@carryfolio/contract/amount';
import type { LedgerEntry } from '@carryfolio/contract/books';
import { compareDays } from '@carryfolio/contract/calendarDay';
import { MAX_ENTRIES_PER_PAGE, type EntryPageHeader } from '@carryfolio/contract/snapshot';

type SnapshotEntry = LedgerEntry<string> & { page?: EntryPageHeader };

function groupEntries(entries: LedgerEntry[], field: 'ledgerId' | 'date'): Iterable<LedgerEntry[]> {
  const groups = new Map<string, LedgerEntry[]>();
  for (const entry of entries) {
    const group = groups.get(entry[field]);
    if (group) group.push(entry);
    else groups.set(entry[field], [entry]);
  }
  return groups.values();
}

/** Breaks between days where it can, so that a page's totals are usually end-of-day totals. */
function* splitIntoPages(ledgerEntries: LedgerEntry[]): Generator<LedgerEntry[]> {
  const sortedEntries = ledgerEntries.toSorted((a, b) => compareDays(a.date, b.date));
  let page: LedgerEntry[] = [];
  for (const dayEntries of groupEntries(sortedEntries, 'date')) {
    for (let start = 0; start < dayEntries.length; start += MAX_ENTRIES_PER_PAGE) {
      const run = dayEntries.slice(start, start + MAX_ENTRIES_PER_PAGE);
      if (page.length + run.length > MAX_ENTRIES_PER_PAGE) {
        yield page;
        page = [];
      }
      page.push(...run);
    }
  }
  yield page;
}

/** Yields each ledger's entries in pages, ordered by date and then by push order. */
export function* generateEntryPages(entries: LedgerEntry[]): Generator<SnapshotEntry[]> {
  for (const ledgerEntries of groupEntries(entries, 'ledgerId')) {
    const totals = { lastDate: '', entryCount: 0, debit: 0, credit: 0 };
    for (const pageEntries of splitIntoPages(ledgerEntries)) {
      for (const entry of pageEntries) {
        totals.lastDate = entry.date;
        totals.entryCount += 1;
        totals.debit += entry.debit;
        totals.credit += entry.credit;
      }
      const header = {
        ...totals,
        debit: encodeAmount(totals.debit),
        credit: encodeAmount(totals.credit),
      };
      yield pageEntries.map((entry, index) => ({
        ...entry,
        debit: encodeAmount(entry.debit),
        credit: encodeAmount(entry.credit),
        page: index === 0 ? header : undefined,
      }));
    }
  }
}
