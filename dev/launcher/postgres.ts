import { createPool } from '@carryfolio/server/db/database';
import pg from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/carryfolio_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runSql(databaseUrl: string, sql: string): Promise<pg.QueryResult> {
  const pool = createPool(databaseUrl);
  try {
    return await pool.query(sql);
  } finally {
    await pool.end();
  }
}

export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  try {
    await runSql(databaseUrl, 'SELECT 1').catch((error) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
      return runSql(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
      );
    });
  } catch (cause) {
    throw new Error(
      'Cannot use PostgreSQL. Start it, or set DATABASE_URL to a role that may create databases:\n' +
        '  export DATABASE_URL=postgres://user:password@localhost:5432/carryfolio_dev',
      { cause },
    );
  }
}
