import type { BillKind } from '@carryfolio/contract/books';
import type { SnapshotReader } from '../Cache';
import { PAGE_SIZE, type BillFilter, type BillRow, type BillTotals } from '../rows';
import { matchSearch, selectOneRow, selectLedgerColumn, selectRows, type Condition } from './query';

function matchFilter(
  { kind, dueDates, search = '', ledgerId }: BillFilter,
  after: BillRow | null,
): Condition[] {
  const conditions: Condition[] = [['kind = ?', kind], ...matchSearch(search)];
  if (after) conditions.push(['(due_date, position) > (?, ?)', after.dueDate, after.position]);
  if (dueDates?.from) conditions.push(['due_date >= ?', dueDates.from]);
  if (dueDates?.to) conditions.push(['due_date <= ?', dueDates.to]);
  if (ledgerId !== undefined) conditions.push(['ledger_id = ?', ledgerId]);
  return conditions;
}

/** Without statistics, SQLite would scan the primary key for one party's bills. */
function getSource({ ledgerId }: BillFilter): string {
  return ledgerId === undefined ? 'bills' : 'bills INDEXED BY bills_by_ledger';
}

/** Oldest due date first, then push order. */
export function listBills(
  reader: SnapshotReader,
  filter: BillFilter,
  after: BillRow | null,
): Promise<BillRow[]> {
  const select = `
    SELECT position, id, ledger_id AS ledgerId, ${selectLedgerColumn('bills', 'name')} AS partyName,
           bill_no AS billNo, bill_date AS billDate, due_date AS dueDate,
           pending_amount AS pendingAmount
    FROM ${getSource(filter)}`;
  return selectRows(
    reader,
    select,
    matchFilter(filter, after),
    `ORDER BY due_date, position LIMIT ${PAGE_SIZE}`,
  );
}

export function getBillTotals(
  reader: SnapshotReader,
  filter: BillFilter,
  after: BillRow | null = null,
): Promise<BillTotals> {
  const select = `
    SELECT count(*) AS billCount, coalesce(sum(pending_amount), 0) AS total
    FROM ${getSource(filter)}`;
  return selectOneRow(reader, select, matchFilter(filter, after));
}

export async function countParties(reader: SnapshotReader, kind: BillKind): Promise<number> {
  const select = 'SELECT count(DISTINCT ledger_id) AS partyCount FROM bills';
  return (await selectOneRow<{ partyCount: number }>(reader, select, [['kind = ?', kind]]))
    .partyCount;
}
