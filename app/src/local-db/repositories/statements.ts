import { decodeAmount, type Hundredths } from '@carryfolio/contract/amount';
import type { LedgerEntry } from '@carryfolio/contract/books';
import { addDays, type CalendarDay } from '@carryfolio/contract/calendarDay';
import { MAX_ENTRIES_PER_PAGE } from '@carryfolio/contract/snapshot';
import type { SnapshotReader } from '../Cache';
import { collectPages } from '../paging';
import {
  PAGE_SIZE,
  type BalancePoint,
  type StatementFilter,
  type StatementRow,
  type StatementSummary,
} from '../rows';
import { selectRows, type Condition } from './query';

/** Past this many rows, the balance line samples the totals stored with each page. */
const MAX_CHARTED_ROW_COUNT = 1_000;

/** Totals of a ledger's first `entryCount` entries. */
interface PrefixTotals {
  entryCount: number;
  debit: Hundredths;
  credit: Hundredths;
}

async function getOpeningBalance(reader: SnapshotReader, ledgerId: string): Promise<Hundredths> {
  const [ledger] = await selectRows<{ balance: Hundredths }>(
    reader,
    'SELECT opening_balance AS balance FROM ledgers',
    [['id = ?', ledgerId], ['opening_balance IS NOT NULL']],
  );
  if (!ledger) throw new Error('The snapshot has no opening balance for ledgerId.');
  return ledger.balance;
}

/** Returns the totals up to the end of the ledger's last page that satisfies `conditions`. */
async function getLastPageTotals(
  reader: SnapshotReader,
  ledgerId: string,
  ...conditions: Condition[]
) {
  const [totals] = await selectRows<PrefixTotals & { lastDate: CalendarDay }>(
    reader,
    `SELECT cumulative_count AS entryCount, cumulative_debit AS debit, cumulative_credit AS credit,
            last_date AS lastDate
     FROM entry_pages`,
    [['ledger_id = ?', ledgerId], ...conditions],
    'ORDER BY cumulative_count DESC LIMIT 1',
  );
  return totals ?? { entryCount: 0, debit: 0, credit: 0, lastDate: '' };
}

/** Reads up to `count` entries of a ledger, starting at the zero-based `position`. */
async function readEntries(
  reader: SnapshotReader,
  ledgerId: string,
  position: number,
  count: number,
): Promise<LedgerEntry<string>[]> {
  const pages = await selectRows<{ endPosition: number; entriesJson: string }>(
    reader,
    'SELECT cumulative_count AS endPosition, entries_json AS entriesJson FROM entry_pages',
    [
      ['ledger_id = ?', ledgerId],
      ['cumulative_count > ?', position],
      ['cumulative_count < ?', position + count + MAX_ENTRIES_PER_PAGE],
    ],
    'ORDER BY cumulative_count',
  );
  const entries: LedgerEntry<string>[] = [];
  for (const { endPosition, entriesJson } of pages) {
    if (entries.length >= count) break;
    const pageEntries: LedgerEntry<string>[] = JSON.parse(entriesJson);
    const startPosition = endPosition - pageEntries.length;
    entries.push(...pageEntries.slice(Math.max(position - startPosition, 0)));
  }
  return entries.slice(0, count);
}

/** Sums the entries dated `day` or earlier. It reads entries only if `day` ends inside a page. */
async function getTotalsThrough(
  reader: SnapshotReader,
  ledgerId: string,
  day: CalendarDay,
): Promise<PrefixTotals> {
  const totals = await getLastPageTotals(reader, ledgerId, ['first_date <= ?', day]);
  if (totals.lastDate <= day) return totals;

  const count = Math.min(totals.entryCount, MAX_ENTRIES_PER_PAGE);
  for (const entry of await readEntries(reader, ledgerId, totals.entryCount - count, count)) {
    if (entry.date <= day) continue;
    totals.entryCount -= 1;
    totals.debit -= decodeAmount(entry.debit);
    totals.credit -= decodeAmount(entry.credit);
  }
  return totals;
}

async function getRangeStart(reader: SnapshotReader, { ledgerId, from }: StatementFilter) {
  const totals = await getTotalsThrough(reader, ledgerId, addDays(from, -1));
  return {
    ...totals,
    balance: (await getOpeningBalance(reader, ledgerId)) + totals.debit - totals.credit,
  };
}

export async function getStatementSummary(
  reader: SnapshotReader,
  filter: StatementFilter,
): Promise<StatementSummary> {
  const start = await getRangeStart(reader, filter);
  const end = await getTotalsThrough(reader, filter.ledgerId, filter.to);
  const totalDebit = end.debit - start.debit;
  const totalCredit = end.credit - start.credit;
  return {
    openingBalance: start.balance,
    totalDebit,
    totalCredit,
    closingBalance: start.balance + totalDebit - totalCredit,
    rowCount: end.entryCount - start.entryCount,
    laterEntryCount: (await getLastPageTotals(reader, filter.ledgerId)).entryCount - end.entryCount,
  };
}

export async function listStatementRows(
  reader: SnapshotReader,
  filter: StatementFilter,
  after: StatementRow | null,
): Promise<StatementRow[]> {
  const start = after
    ? { entryCount: after.position + 1, balance: after.runningBalance }
    : await getRangeStart(reader, filter);
  const rows: StatementRow[] = [];
  let runningBalance = start.balance;
  for (const entry of await readEntries(reader, filter.ledgerId, start.entryCount, PAGE_SIZE)) {
    const { id, date, voucherType, voucherNo, narration } = entry;
    if (date > filter.to) break;
    const debit = decodeAmount(entry.debit);
    const credit = decodeAmount(entry.credit);
    const position = start.entryCount + rows.length;
    runningBalance += debit - credit;
    rows.push({
      id,
      position,
      date,
      voucherType,
      voucherNo,
      narration,
      debit,
      credit,
      runningBalance,
    });
  }
  return rows;
}

/** Returns balances within the range in date order, for the balance line. */
export async function listBalancePoints(
  reader: SnapshotReader,
  filter: StatementFilter,
  rowCount: number,
): Promise<BalancePoint[]> {
  if (rowCount <= MAX_CHARTED_ROW_COUNT) {
    return collectPages(
      (after: StatementRow | null) => listStatementRows(reader, filter, after),
      (row) => ({ date: row.date, balance: row.runningBalance }),
    );
  }
  const openingBalance = await getOpeningBalance(reader, filter.ledgerId);
  // With max(), SQLite takes the other columns from the last page of each day.
  const days = await selectRows<{ date: CalendarDay; movement: Hundredths }>(
    reader,
    `SELECT last_date AS date, cumulative_debit - cumulative_credit AS movement, max(cumulative_count)
     FROM entry_pages`,
    [
      ['ledger_id = ?', filter.ledgerId],
      ['last_date BETWEEN ? AND ?', filter.from, filter.to],
    ],
    'GROUP BY last_date ORDER BY last_date',
  );
  return days.map(({ date, movement }) => ({ date, balance: openingBalance + movement }));
}
