import { intersectModules } from '@carryfolio/contract/modules';
import type { Company, ListedCompany } from '@carryfolio/contract/phoneApi';
import type { SqlConnection } from '../../core/services';
import type { CachedCompany, SnapshotReader } from '../Cache';
import { runTransaction } from '../transaction';
import { selectOneRow } from './query';

interface CompanyRecord {
  listing_json: string;
  snapshot_id: number | null;
  pushed_at: number | null;
  synced_at: number | null;
  last_error: string | null;
  company_json: string | null;
  modules_json: string | null;
  data_version: number | null;
}

function toCachedCompany(record: CompanyRecord): CachedCompany {
  const listing: ListedCompany = JSON.parse(record.listing_json);
  const company: Company = JSON.parse(record.company_json ?? record.listing_json);
  return {
    ...company,
    isDownloaded: record.snapshot_id !== null,
    needsDownload: record.data_version !== listing.dataVersion,
    modules: JSON.parse(record.modules_json ?? '[]'),
    pushedAt: record.pushed_at ?? Date.parse(listing.pushedAt),
    syncedAt: record.synced_at,
    lastError: record.last_error,
  };
}

export async function listCompanies(connection: SqlConnection): Promise<CachedCompany[]> {
  const records = await connection.getAllAsync<CompanyRecord>(
    `SELECT companies.*, company_json, modules_json, data_version
     FROM companies LEFT JOIN snapshots ON snapshots.id = snapshot_id
     ORDER BY position`,
    [],
  );
  return records.map(toCachedCompany);
}

async function withdrawModules(
  connection: SqlConnection,
  cached: CachedCompany,
  listing: ListedCompany,
) {
  const remainingModules = intersectModules(cached.modules, listing.modules);
  if (remainingModules.length === cached.modules.length) return;
  // The rows no longer match any dataVersion, not even if the module is granted again.
  await connection.runAsync(
    `UPDATE snapshots SET modules_json = ?, data_version = NULL, needs_pruning = 1
     WHERE id = (SELECT snapshot_id FROM companies WHERE id = ?)`,
    [JSON.stringify(remainingModules), cached.id],
  );
}

export async function removeCompany(connection: SqlConnection, companyId: string): Promise<void> {
  await connection.runAsync('DELETE FROM companies WHERE id = ?', [companyId]);
}

export function applyCompanyList(
  connection: SqlConnection,
  listings: ListedCompany[],
): Promise<void> {
  return runTransaction(connection, async () => {
    for (const cached of await listCompanies(connection)) {
      const listing = listings.find(({ id }) => id === cached.id);
      if (listing) await withdrawModules(connection, cached, listing);
      else await removeCompany(connection, cached.id);
    }
    // SQLite needs a WHERE clause to tell an upsert's ON from a join's.
    await connection.runAsync(
      `INSERT INTO companies (id, position, listing_json)
       SELECT value ->> 'id', key, value FROM json_each(?) WHERE TRUE
       ON CONFLICT DO UPDATE SET position = excluded.position, listing_json = excluded.listing_json`,
      [JSON.stringify(listings)],
    );
  });
}

/** With `newSnapshotId`, this one statement also publishes that snapshot. */
export async function recordSyncSuccess(
  connection: SqlConnection,
  companyId: string,
  syncedAt: number,
  newSnapshotId: number | null = null,
): Promise<void> {
  await connection.runAsync(
    `UPDATE companies
     SET snapshot_id = coalesce(?, snapshot_id), synced_at = ?, last_error = NULL,
         pushed_at = unixepoch(listing_json ->> 'pushedAt') * 1000
     WHERE id = ?`,
    [newSnapshotId, syncedAt, companyId],
  );
}

export async function recordSyncFailure(
  connection: SqlConnection,
  companyId: string,
  failureKind: string,
): Promise<void> {
  await connection.runAsync('UPDATE companies SET last_error = ? WHERE id = ?', [
    failureKind,
    companyId,
  ]);
}

export function unpublishAllSnapshots(connection: SqlConnection): Promise<void> {
  return connection.execAsync(
    'UPDATE companies SET snapshot_id = NULL, pushed_at = NULL, synced_at = NULL, last_error = NULL',
  );
}

export async function findPublishedSnapshotId(
  connection: SqlConnection,
  companyId: string,
): Promise<number | null> {
  const [record] = await connection.getAllAsync<Pick<CompanyRecord, 'snapshot_id'>>(
    'SELECT snapshot_id FROM companies WHERE id = ?',
    [companyId],
  );
  return record?.snapshot_id ?? null;
}

/** Returns the company's name and the time at which the desktop pushed the reader's snapshot. */
export function getSnapshotOrigin(
  reader: SnapshotReader,
): Promise<{ companyName: string; pushedAt: number }> {
  const select = `
    SELECT company_json ->> 'name' AS companyName, pushed_at AS pushedAt
    FROM companies JOIN snapshots ON snapshots.id = snapshot_id`;
  return selectOneRow(reader, select, []);
}
