import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../db/database';
import { companyWrites, snapshotChunks, snapshots } from '../db/schema';
import type { BuiltSnapshot } from '../snapshot/buildSnapshot';

export interface CompanyKey {
  installationId: string;
  companyId: string;
}

function matchCompany(table: typeof snapshots | typeof companyWrites, key: CompanyKey) {
  return and(eq(table.installationId, key.installationId), eq(table.companyId, key.companyId));
}

/** Numbers a write on arrival. A large push can finish after a request that was sent later. */
export async function allocateSequence(database: Database, key: CompanyKey): Promise<number> {
  const [row] = await database
    .insert(companyWrites)
    .values(key)
    .onConflictDoUpdate({
      target: [companyWrites.installationId, companyWrites.companyId],
      set: { lastReceivedSequence: sql`${companyWrites.lastReceivedSequence} + 1` },
    })
    .returning();
  assert(row);
  return row.lastReceivedSequence;
}

/** Locks the company. Returns false if a write with a higher sequence is already applied. */
async function claimWrite(
  transaction: Transaction,
  key: CompanyKey,
  sequence: number,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(companyWrites)
    .set({ lastAppliedSequence: sequence })
    .where(and(matchCompany(companyWrites, key), lt(companyWrites.lastAppliedSequence, sequence)));
  return rowCount === 1;
}

export async function replaceCompany(
  database: Database,
  key: CompanyKey,
  sequence: number,
  { chunks, ...metadata }: BuiltSnapshot,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    if (!(await claimWrite(transaction, key, sequence))) return;
    const isCurrent = and(matchCompany(snapshots, key), isNull(snapshots.replacedAt));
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
    await transaction.insert(snapshots).values({ id: snapshotId, ...key, ...metadata });
    for (const [chunkIndex, deflated] of chunks.entries()) {
      await transaction.insert(snapshotChunks).values({ snapshotId, chunkIndex, deflated });
    }
  });
}

export async function deleteCompany(database: Database, key: CompanyKey): Promise<void> {
  const sequence = await allocateSequence(database, key);
  await runTransaction(database, async (transaction) => {
    if (!(await claimWrite(transaction, key, sequence))) return;
    await transaction.delete(snapshots).where(matchCompany(snapshots, key));
  });
}
