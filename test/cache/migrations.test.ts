import {
  applyMigrations,
  MIGRATIONS,
} from '@carryfolio/app/src/local-db/migrations/applyMigrations';
import { expect, test } from 'vitest';
import { createSyncedPhone } from '../support/phone';

async function openSyncedDatabase() {
  const { phone } = await createSyncedPhone();
  return phone.services.databaseFile.open();
}

test('a new migration runs once and keeps the stored rows', async () => {
  const connection = await openSyncedDatabase();
  const migrations = [...MIGRATIONS, `ALTER TABLE ledgers ADD COLUMN note TEXT DEFAULT 'added'`];
  await applyMigrations(connection, migrations);
  await applyMigrations(connection, migrations);
  expect(await connection.getAllAsync('SELECT name, note FROM ledgers', [])).toEqual([
    { name: 'Anand Stores', note: 'added' },
  ]);
});

test('a failed migration changes nothing', async () => {
  const connection = await openSyncedDatabase();
  await expect(
    applyMigrations(connection, [...MIGRATIONS, 'DELETE FROM ledgers; INVALID SQL']),
  ).rejects.toThrow();
  expect(await connection.getAllAsync('SELECT * FROM ledgers', [])).toHaveLength(1);
});

test('a database of a newer version is not opened', async () => {
  await expect(applyMigrations(await openSyncedDatabase(), [])).rejects.toMatchObject({
    kind: 'unreadable',
  });
});
