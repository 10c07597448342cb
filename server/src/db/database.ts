import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 15_000;
/** Ends a query whose connection was dropped without a reset. */
const QUERY_TIMEOUT_MS = 20_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export function createPool(databaseUrl: string, queryTimeoutMs?: number): pg.Pool {
  // pg reads its default user from $USER, which containers and service managers leave unset.
  pg.defaults.user ??= userInfo().username;
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
}

async function applyMigrations(databaseUrl: string): Promise<void> {
  // A separate pool, because a migration may run longer than QUERY_TIMEOUT_MS.
  const pool = createPool(databaseUrl);
  const client = await pool.connect();
  try {
    // Serializes instances that start together. Closing the connection releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('carryfolio:migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    client.release();
    await pool.end();
  }
}

/** Connects and applies pending migrations. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = createPool(databaseUrl, QUERY_TIMEOUT_MS);
  // An unhandled 'error' event would end the process. The pool replaces the connection by itself.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  await applyMigrations(databaseUrl).catch((cause) => {
    throw new Error('Cannot open the PostgreSQL database at DATABASE_URL.', { cause });
  });
  return drizzle(pool, DRIZZLE_CONFIG);
}

/** Blocks other transactions that lock the same `key` until `transaction` ends. */
export async function acquireLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Drizzle's pooled `transaction` never releases a connection on which BEGIN failed. */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_CONFIG).transaction(runQueries);
    client.release();
    return result;
  } catch (error) {
    // After a failed query the connection may be dead, so it is destroyed instead of reused.
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}
