import type { SqlConnection } from '../core/services';

export async function runTransaction(
  connection: SqlConnection,
  work: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    await work();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After a full disk or an I/O error, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
