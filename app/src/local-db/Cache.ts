import type { Module } from '@carryfolio/contract/modules';
import type { Company, ListedCompany } from '@carryfolio/contract/phoneApi';
import type { SqlValue } from '../core/services';

/** The `Company` fields come from the published snapshot or, before a download, from the list. */
export interface CachedCompany extends Company {
  isDownloaded: boolean;
  /** True when there is no snapshot, its `dataVersion` differs from the list's, or it was pruned. */
  needsDownload: boolean;
  /** The modules that are both granted and downloaded. */
  modules: Module[];
  /** When the desktop last pushed the books that this phone holds, in epoch milliseconds. */
  pushedAt: number;
  /** Time of the last successful sync, in epoch milliseconds. */
  syncedAt: number | null;
  /** Failure kind of the last sync, or null if it succeeded. */
  lastError: string | null;
}

/** Read access to one published snapshot. It is valid only inside `Cache.readSnapshot`. */
export interface SnapshotReader {
  snapshotId: number;
  queryRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface SnapshotSource {
  companyId: string;
  chunks: AsyncIterable<Uint8Array>;
  /** Once aborted, nothing is published. */
  signal: AbortSignal;
  syncedAt: number;
}

/** The offline cache. Its own failures are `CacheError`; errors from `chunks` pass through. */
export interface Cache {
  /** Returns the companies in the server's order. */
  listCompanies(): Promise<CachedCompany[]>;
  /** Atomically stores the list and withdraws the companies and modules that it omits. */
  applyCompanyList(companies: ListedCompany[]): Promise<void>;
  /** Stores a download beside the published snapshot, then publishes it atomically. */
  storeSnapshot(source: SnapshotSource): Promise<void>;
  /**
   * Erases the rows of replaced, incomplete and withdrawn snapshots and of withdrawn modules. If
   * it is interrupted, the next call continues. Returns the companies whose published rows changed.
   */
  eraseObsoleteData(): Promise<string[]>;
  recordSyncSuccess(companyId: string, syncedAt: number): Promise<void>;
  recordSyncFailure(companyId: string, failureKind: string): Promise<void>;
  /** Withdraws one company. */
  removeCompany(companyId: string): Promise<void>;
  /** Erases every snapshot and keeps the company list. */
  clearSnapshots(): Promise<void>;
  /** Deletes the database file, even an unreadable one. The next call opens an empty cache. */
  deleteDatabase(): Promise<void>;
  /** Runs `query` on the company's published snapshot. No write interleaves with it. */
  readSnapshot<Result>(
    companyId: string,
    query: (reader: SnapshotReader) => Promise<Result>,
  ): Promise<Result>;
}
