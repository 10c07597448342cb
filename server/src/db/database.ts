import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 15_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export function createPool(databaseUrl: string): pg.Pool {
  // pg reads its default user from $USER, which containers and service managers leave unset.
  pg.defaults.user ??= userInfo().username;
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
}

async function applyMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Serializes instances that start together. Destroying the connection releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('carryfolio:migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    client.release(true);
  }
}

/** Connects and applies pending migrations. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = createPool(databaseUrl);
  // An unhandled 'error' event would end the process. The pool replaces the connection by itself.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  await applyMigrations(pool).catch((cause) => {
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
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_CONFIG).transaction(work);
  } finally {
    client.release();
  }
}
