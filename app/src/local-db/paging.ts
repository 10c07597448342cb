import { PAGE_SIZE } from './rows';

/** Returns the `after` argument for the page that follows `rows`, or undefined at the end. */
export function getNextCursor<Row>(rows: Row[]): Row | undefined {
  return rows[PAGE_SIZE - 1];
}

/** Reads and converts consecutive pages until the list ends or `maxRowCount` rows are read. */
export async function collectPages<Row, Result>(
  readPage: (after: Row | null) => Promise<Row[]>,
  convertRow: (row: Row) => Result,
  maxRowCount = Infinity,
): Promise<Result[]> {
  const results: Result[] = [];
  let cursor: Row | null | undefined = null;
  while (cursor !== undefined && results.length < maxRowCount) {
    const rows = await readPage(cursor);
    results.push(...rows.map(convertRow));
    cursor = getNextCursor(rows);
  }
  return results.slice(0, maxRowCount);
}
