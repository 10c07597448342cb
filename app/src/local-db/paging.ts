import { PAGE_SIZE } from './rows';

/** Returns the `after` argument for the page that follows `rows`, or undefined at the end. */
export function getNextCursor<Row>(rows: Row[]): Row | undefined {
  return rows[PAGE_SIZE - 1];
}

/** Reads consecutive pages until the list ends or `maxRowCount` rows are read. */
export async function collectPages<Row>(
  readPage: (after: Row | null) => Promise<Row[]>,
  maxRowCount = Infinity,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: Row | null | undefined = null;
  while (cursor !== undefined && rows.length < maxRowCount) {
    const page = await readPage(cursor);
    rows.push(...page);
    cursor = getNextCursor(page);
  }
  return rows.slice(0, maxRowCount);
}
