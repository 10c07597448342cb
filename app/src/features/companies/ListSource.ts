import type { SnapshotReader } from '../../local-db/Cache';

/** One filtered list. A screen and its report read the same source, so their figures agree. */
export interface ListSource<Row, Summary> {
  /** Identifies the list and its filter. */
  key: unknown[];
  /** Covers every row of the filter. Null means that the list's subject no longer exists. */
  readSummary(reader: SnapshotReader): Promise<Summary | null>;
  readRows(reader: SnapshotReader, after: Row | null): Promise<Row[]>;
}
