import type { SqlConnection } from '../core/services';

/** Ignores the error that SQLite raises when no transaction is open. */
export async function rollBack(connection: SqlConnection): Promise<void> {
  await connection.execAsync('ROLLBACK').catch(() => undefined);
}

export async function runTransaction(
  connection: SqlConnection,
  runQueries: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    await runQueries();
    await connection.execAsync('COMMIT');
  } catch (error) {
    await rollBack(connection);
    throw error;
  }
}
