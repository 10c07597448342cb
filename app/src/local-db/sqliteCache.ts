import type { DatabaseFile } from '../core/services';
import type { Cache, SnapshotSource } from './Cache';
import { CacheError } from './CacheError';
import { createConnectionQueue } from './connectionQueue';
import * as companies from './repositories/companies';
import { eraseObsoleteData } from './snapshot/eraseObsoleteData';
import { storeSnapshot } from './snapshot/storeSnapshot';

export function createSqliteCache(databaseFile: DatabaseFile): Cache {
  const queue = createConnectionQueue(databaseFile);
  const { runExclusive } = queue;
  const downloads = new Map<SnapshotSource, number>();

  /** Returns the unpublished snapshots that are still being written and must not be erased. */
  function getDownloadingIds(): number[] {
    return [...downloads].flatMap(([source, snapshotId]) =>
      source.signal.aborted ? [] : snapshotId,
    );
  }

  return {
    listCompanies: () => runExclusive(companies.listCompanies),
    applyCompanyList: (listings) =>
      runExclusive((connection) => companies.applyCompanyList(connection, listings)),
    recordSyncSuccess: (companyId, syncedAt) =>
      runExclusive((connection) => companies.recordSyncSuccess(connection, companyId, syncedAt)),
    recordSyncFailure: (companyId, failureKind) =>
      runExclusive((connection) => companies.recordSyncFailure(connection, companyId, failureKind)),
    removeCompany: (companyId) =>
      runExclusive((connection) => companies.removeCompany(connection, companyId)),
    eraseObsoleteData: () => eraseObsoleteData(queue, getDownloadingIds),
    wipe: queue.deleteDatabase,

    async storeSnapshot(source) {
      try {
        await storeSnapshot(queue, source, (snapshotId) => downloads.set(source, snapshotId));
      } finally {
        downloads.delete(source);
      }
    },

    async clearSnapshots() {
      await runExclusive(companies.unpublishAllSnapshots);
      await eraseObsoleteData(queue, getDownloadingIds);
      await runExclusive((connection) => connection.execAsync('VACUUM'));
    },

    read: (companyId, query) =>
      runExclusive(async (connection) => {
        const snapshotId = await companies.findPublishedSnapshotId(connection, companyId);
        if (snapshotId === null) throw new CacheError('notDownloaded');
        return query({
          snapshotId,
          queryRows: (sql, params) => connection.getAllAsync(sql, params),
        });
      }),
  };
}
