import { decodeAmount, type Hundredths } from '@carryfolio/contract/amount';
import type { LedgerEntry } from '@carryfolio/contract/books';
import { addDays, type CalendarDay } from '@carryfolio/contract/calendarDay';
import { ENTRIES_PER_PAGE } from '@carryfolio/contract/snapshot';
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
const MAX_CHARTED_ROW_COUNT = 2_000;
const MAX_PAGE_POINT_COUNT = 60;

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

async function selectLastPage<Row>(
  reader: SnapshotReader,
  columns: string,
  conditions: Condition[],
): Promise<Row | undefined> {
  const select = `SELECT ${columns} FROM entry_pages`;
  return (await selectRows<Row>(reader, select, conditions, 'ORDER BY page_index DESC LIMIT 1'))[0];
}

/** Sums the entries dated `day` or earlier by reading only the page on which `day` ends. */
async function getTotalsThrough(
  reader: SnapshotReader,
  ledgerId: string,
  day: CalendarDay,
): Promise<PrefixTotals> {
  const page = await selectLastPage<PrefixTotals & { entriesJson: string }>(
    reader,
    `page_index * ${ENTRIES_PER_PAGE} AS entryCount, debit_before AS debit, credit_before AS credit,
     entries_json AS entriesJson`,
    [
      ['ledger_id = ?', ledgerId],
      ['first_date <= ?', day],
    ],
  );
  if (!page) return { entryCount: 0, debit: 0, credit: 0 };

  const { entriesJson, ...totals } = page;
  for (const entry of JSON.parse(entriesJson) as LedgerEntry<string>[]) {
    if (entry.date > day) break;
    totals.entryCount += 1;
    totals.debit += decodeAmount(entry.debit);
    totals.credit += decodeAmount(entry.credit);
  }
  return totals;
}

async function countEntries(reader: SnapshotReader, ledgerId: string): Promise<number> {
  const page = await selectLastPage<{ entryCount: number }>(
    reader,
    `page_index * ${ENTRIES_PER_PAGE} + json_array_length(entries_json) AS entryCount`,
    [['ledger_id = ?', ledgerId]],
  );
  return page?.entryCount ?? 0;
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
    laterEntryCount: (await countEntries(reader, filter.ledgerId)) - end.entryCount,
  };
}

/** Reads up to `PAGE_SIZE` entries of a ledger, starting at the zero-based `position`. */
async function readEntries(
  reader: SnapshotReader,
  ledgerId: string,
  position: number,
): Promise<LedgerEntry<string>[]> {
  const firstPageIndex = Math.floor(position / ENTRIES_PER_PAGE);
  const lastPageIndex = Math.floor((position + PAGE_SIZE - 1) / ENTRIES_PER_PAGE);
  const pages = await selectRows<{ entriesJson: string }>(
    reader,
    'SELECT entries_json AS entriesJson FROM entry_pages',
    [
      ['ledger_id = ?', ledgerId],
      ['page_index BETWEEN ? AND ?', firstPageIndex, lastPageIndex],
    ],
    'ORDER BY page_index',
  );
  const offset = position % ENTRIES_PER_PAGE;
  return pages.flatMap((page) => JSON.parse(page.entriesJson)).slice(offset, offset + PAGE_SIZE);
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
  for (const entry of await readEntries(reader, filter.ledgerId, start.entryCount)) {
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
  const pages = await selectRows<{ date: CalendarDay; movement: Hundredths }>(
    reader,
    'SELECT first_date AS date, debit_before - credit_before AS movement FROM entry_pages',
    [
      ['ledger_id = ?', filter.ledgerId],
      ['first_date BETWEEN ? AND ?', filter.from, filter.to],
      ['page_index % ? = 0', Math.ceil(rowCount / ENTRIES_PER_PAGE / MAX_PAGE_POINT_COUNT)],
    ],
    'ORDER BY page_index',
  );
  return pages.map(({ date, movement }) => ({ date, balance: openingBalance + movement }));
}
