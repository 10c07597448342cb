import type { DatabaseFile } from '../core/services';
import type { Cache, SnapshotSource } from './Cache';
import { CacheError } from './CacheError';
import { createConnectionQueue } from './connectionQueue';
import * as companies from './repositories/companies';
import { eraseObsoleteData } from './snapshot/eraseObsoleteData';
import { storeSnapshot } from './snapshot/storeSnapshot';

export function createSqliteCache(databaseFile: DatabaseFile): Cache {
  const queue = createConnectionQueue(databaseFile);
  const { runTask, runDurableTask } = queue;
  const downloads = new Map<SnapshotSource, number>();

  /** Returns the unpublished snapshots that are still being written and must not be erased. */
  function getDownloadingIds(): number[] {
    return [...downloads].flatMap(([source, snapshotId]) =>
      source.signal.aborted ? [] : snapshotId,
    );
  }

  return {
    listCompanies: () => runTask(companies.listCompanies),
    applyCompanyList: (listings) =>
      runDurableTask((connection) => companies.applyCompanyList(connection, listings)),
    recordSyncSuccess: (companyId, syncedAt) =>
      runDurableTask((connection) => companies.recordSyncSuccess(connection, companyId, syncedAt)),
    recordSyncFailure: (companyId, failureKind) =>
      runDurableTask((connection) =>
        companies.recordSyncFailure(connection, companyId, failureKind),
      ),
    removeCompany: (companyId) =>
      runDurableTask((connection) => companies.removeCompany(connection, companyId)),
    eraseObsoleteData: () => eraseObsoleteData(queue, getDownloadingIds),
    deleteDatabase: queue.deleteDatabase,

    async storeSnapshot(source) {
      try {
        await storeSnapshot(queue, source, (snapshotId) => downloads.set(source, snapshotId));
      } finally {
        downloads.delete(source);
      }
    },

    async clearSnapshots() {
      await runDurableTask(companies.unpublishAllSnapshots);
      await eraseObsoleteData(queue, getDownloadingIds);
    },

    readSnapshot: (companyId, query) =>
      runTask(async (connection) => {
        const snapshotId = await companies.findPublishedSnapshotId(connection, companyId);
        if (snapshotId === null) throw new CacheError('notDownloaded');
        return query({
          snapshotId,
          queryRows: (sql, params) => connection.getAllAsync(sql, params),
        });
      }),
  };
}
