import type { SqlConnection } from '../../core/services';
import { CacheError } from '../CacheError';
import { runTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001_initialSchema';

/** Append only. `PRAGMA user_version` holds the number of migrations applied. */
export const MIGRATIONS = [INITIAL_SCHEMA];

export async function applyMigrations(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) throw new CacheError('unreadable');
  // This takes effect only before the first table exists, and outside a transaction.
  if (appliedCount === 0) await connection.execAsync('PRAGMA auto_vacuum = INCREMENTAL');
  for (const [index, sql] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
