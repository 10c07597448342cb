import { randomUUID } from 'node:crypto';
import { SNAPSHOT_FORMAT_VERSION } from '@carryfolio/contract/snapshot';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { acquireLock, runTransaction, type Database, type Transaction } from '../db/database';
import { snapshotChunks, snapshots } from '../db/schema';
import type { BuiltSnapshot } from '../snapshot/buildSnapshot';

export interface CompanyKey {
  installationId: string;
  companyId: string;
}

function matchCompany({ installationId, companyId }: CompanyKey) {
  return and(eq(snapshots.installationId, installationId), eq(snapshots.companyId, companyId));
}

function lockCompany(transaction: Transaction, { installationId, companyId }: CompanyKey) {
  return acquireLock(transaction, `company:${installationId}:${companyId}`);
}

export async function replaceCompany(
  database: Database,
  key: CompanyKey,
  { chunks, ...metadata }: BuiltSnapshot,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockCompany(transaction, key);
    const isCurrent = and(matchCompany(key), isNull(snapshots.replacedAt));
    const unchanged = await transaction
      .update(snapshots)
      .set({ pushedAt: sql`now()` })
      .where(and(isCurrent, eq(snapshots.contentHash, metadata.contentHash)));
    if (unchanged.rowCount === 1) return;

    const snapshotId = randomUUID();
    await transaction
      .update(snapshots)
      .set({ replacedAt: sql`now()` })
      .where(isCurrent);
    await transaction
      .insert(snapshots)
      .values({ id: snapshotId, formatVersion: SNAPSHOT_FORMAT_VERSION, ...key, ...metadata });
    for (const [chunkIndex, deflated] of chunks.entries()) {
      await transaction.insert(snapshotChunks).values({ snapshotId, chunkIndex, deflated });
    }
  });
}

export async function deleteCompany(database: Database, key: CompanyKey): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockCompany(transaction, key);
    await transaction.delete(snapshots).where(matchCompany(key));
  });
}
