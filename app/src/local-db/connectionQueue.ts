import PQueue from 'p-queue';
import { throwIfAborted } from '../core/abort';
import type { DatabaseFile, SqlConnection } from '../core/services';
import { toCacheError } from './CacheError';
import { applyMigrations } from './migrations/applyMigrations';
import { rollBack } from './transaction';

// SQLCipher cannot read the page size from an encrypted file, so every connection sets it first.
// secure_delete overwrites deleted rows. A negative cache_size is in KiB.
const CONNECTION_PRAGMAS =
  'PRAGMA page_size = 16384; PRAGMA secure_delete = ON; PRAGMA cache_size = -16384';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/** Skips `task` and rejects if `signal` is aborted by the time the connection is free. */
type TaskRunner = <Result>(task: Task<Result>, signal?: AbortSignal) => Promise<Result>;

/** Runs one task at a time on the single connection. */
export interface ConnectionQueue {
  /** Runs a task inside the bulk transaction, if one is open. */
  runTask: TaskRunner;
  /** Commits the bulk transaction first, so that the task's own changes are durable. */
  runDurableTask: TaskRunner;
  /** Opens a transaction that spans tasks, which saves a disk flush for each of them. */
  beginBulkTransaction(signal: AbortSignal): Promise<void>;
  /** Rejects if anything else has ended the bulk transaction, since rows may then be missing. */
  commitBulkTransaction(signal: AbortSignal): Promise<void>;
  deleteDatabase(): Promise<void>;
}

export function createConnectionQueue(databaseFile: DatabaseFile): ConnectionQueue {
  const queue = new PQueue({ concurrency: 1 });
  let readyConnection: SqlConnection | null = null;
  let isBulkTransactionOpen = false;

  async function prepareConnection(): Promise<SqlConnection> {
    const connection = await databaseFile.open();
    await rollBack(connection);
    isBulkTransactionOpen = false;
    await connection.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    return connection;
  }

  const runTask: TaskRunner = (task, signal) =>
    queue.add(async () => {
      throwIfAborted(signal);
      try {
        readyConnection ??= await prepareConnection();
        return await task(readyConnection);
      } catch (error) {
        // A transaction may still be open, so the next task starts with a rollback.
        readyConnection = null;
        throw toCacheError(error);
      }
    });

  async function beginBulk(connection: SqlConnection) {
    await connection.execAsync('BEGIN');
    isBulkTransactionOpen = true;
  }

  async function commitBulk(connection: SqlConnection) {
    await connection.execAsync('COMMIT');
    isBulkTransactionOpen = false;
  }

  return {
    runTask,
    runDurableTask: (task, signal) =>
      runTask(async (connection) => {
        if (isBulkTransactionOpen) await commitBulk(connection);
        return task(connection);
      }, signal),
    beginBulkTransaction: (signal) => runTask(beginBulk, signal),
    commitBulkTransaction: (signal) => runTask(commitBulk, signal),
    deleteDatabase: () =>
      queue.add(async () => {
        readyConnection = null;
        await databaseFile.delete();
      }),
  };
}
