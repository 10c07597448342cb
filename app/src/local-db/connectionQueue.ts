import PQueue from 'p-queue';
import { throwIfAborted } from '../core/abort';
import type { DatabaseFile, SqlConnection } from '../core/services';
import { toCacheError } from './CacheError';
import { applyMigrations } from './migrations/applyMigrations';
import { rollBack } from './transaction';

// secure_delete overwrites deleted rows. A negative cache_size is in KiB.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -16384;
`;

/** Serializes access to the single connection, so that no task sees another's open transaction. */
export interface ConnectionQueue {
  /** Skips `task` and rejects if `signal` is aborted by the time the connection is free. */
  runExclusive<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
  deleteDatabase(): Promise<void>;
}

export function createConnectionQueue(databaseFile: DatabaseFile): ConnectionQueue {
  const queue = new PQueue({ concurrency: 1 });
  let migratedConnection: SqlConnection | null = null;

  async function openConnection(): Promise<SqlConnection> {
    const connection = await databaseFile.open();
    await rollBack(connection);
    await connection.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    return connection;
  }

  return {
    runExclusive: (task, signal) =>
      queue.add(async () => {
        throwIfAborted(signal);
        try {
          migratedConnection ??= await openConnection();
          return await task(migratedConnection);
        } catch (error) {
          // The task's own rollback may have failed too, so the next task starts from a reset.
          migratedConnection = null;
          throw toCacheError(error);
        }
      }),
    deleteDatabase: () =>
      queue.add(async () => {
        migratedConnection = null;
        await databaseFile.delete();
      }),
  };
}
