import { lt, sql } from 'drizzle-orm';
import type { Database } from './database';
import { sessions, signInCounters, snapshots } from './schema';

export async function deleteExpiredRows(database: Database): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  await database.delete(signInCounters).where(lt(signInCounters.expiresAt, sql`now()`));
  // The delay lets a download that started before the replacement finish.
  await database
    .delete(snapshots)
    .where(lt(snapshots.replacedAt, sql`now() - interval '15 minutes'`));
}
