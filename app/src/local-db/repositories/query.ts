import { splitSearchWords } from '@carryfolio/contract/searchText';
import type { SqlValue } from '../../core/services';
import type { SnapshotReader } from '../Cache';
import { PAGE_SIZE, type PagedRow } from '../rows';

/** An SQL predicate followed by its parameters. */
export type Condition = [sql: string, ...params: SqlValue[]];

export function matchSearch(search: string): Condition[] {
  return splitSearchWords(search).map((word) => [
    `search_text LIKE ? ESCAPE '!'`,
    `%${word.replace(/[%_!]/g, '!$&')}%`,
  ]);
}

/** Runs `select` on the rows of the reader's snapshot that satisfy all `conditions`. */
export function selectRows<Row>(
  reader: SnapshotReader,
  select: string,
  conditions: Condition[],
  trailingClauses = '',
): Promise<Row[]> {
  const all: Condition[] = [['snapshot_id = ?', reader.snapshotId], ...conditions];
  return reader.queryRows<Row>(
    `${select} WHERE ${all.map(([sql]) => sql).join(' AND ')} ${trailingClauses}`,
    all.flatMap(([, ...params]) => params),
  );
}

/** Runs a `select` that always returns one row, such as an aggregate. */
export async function selectOneRow<Row>(
  reader: SnapshotReader,
  select: string,
  conditions: Condition[],
): Promise<Row> {
  const [row] = await selectRows<Row>(reader, select, conditions);
  return row as Row;
}

export async function countRows(
  reader: SnapshotReader,
  table: string,
  conditions: Condition[],
): Promise<number> {
  const select = `SELECT count(*) AS rowCount FROM ${table}`;
  return (await selectOneRow<{ rowCount: number }>(reader, select, conditions)).rowCount;
}

/** Selects the page that follows `after`, whose `position` is a value of `sortColumn`. */
export function selectPage<Row>(
  reader: SnapshotReader,
  select: string,
  conditions: Condition[],
  after: PagedRow | null,
  sortColumn = 'position',
): Promise<Row[]> {
  return selectRows<Row>(
    reader,
    select,
    [[`${sortColumn} > ?`, after?.position ?? -1], ...conditions],
    `ORDER BY ${sortColumn} LIMIT ${PAGE_SIZE}`,
  );
}

/** Returns a subquery for `column` of the ledger that a row of `table` refers to. */
export function selectLedgerColumn(table: string, column: string): string {
  return `(SELECT ledgers.${column} FROM ledgers
           WHERE ledgers.snapshot_id = ${table}.snapshot_id AND ledgers.id = ${table}.ledger_id)`;
}
