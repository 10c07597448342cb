import type { SnapshotReader } from '../../local-db/Cache';
import { PAGE_SIZE } from '../../local-db/rows';

/** One filtered list. A screen and its report read the same source, so their figures agree. */
export interface ListSource<Row, Summary> {
  /** Identifies the list and its filter. */
  key: unknown[];
  /**
   * Covers every row of the filter. Null means that the list's subject no longer exists. `allRows`
   * is given when the first page holds the whole list, which can save a second scan.
   */
  readSummary(reader: SnapshotReader, allRows?: Row[]): Promise<Summary | null>;
  readRows(reader: SnapshotReader, after: Row | null): Promise<Row[]>;
}

export async function readFirstPage<Row, Summary>(
  reader: SnapshotReader,
  source: ListSource<Row, Summary>,
) {
  const rows = await source.readRows(reader, null);
  return {
    rows,
    summary: await source.readSummary(reader, rows.length < PAGE_SIZE ? rows : undefined),
  };
}
