import type { SnapshotReader } from '../../local-db/Cache';

/** One filtered list. A screen and its report run the same queries, so their figures agree. */
export interface ListSource<Row, Summary> {
  /** Identifies the list and its filter. */
  key: unknown[];
  /**
   * Covers every row of the filter. Null means that the list's subject no longer exists.
   * `firstRows` is the first page, if already read, so that a search need not scan it again.
   */
  readSummary(reader: SnapshotReader, firstRows?: Row[]): Promise<Summary | null>;
  readRows(reader: SnapshotReader, after: Row | null): Promise<Row[]>;
}

export async function readFirstPage<Row, Summary>(
  reader: SnapshotReader,
  source: ListSource<Row, Summary>,
) {
  const rows = await source.readRows(reader, null);
  return {
    rows,
    summary: await source.readSummary(reader, rows),
  };
}
