import { fork } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  clearCachedData,
  replaceCache,
} from '@carryfolio/app/src/features/companies/companyActions';
import { createTemplate } from '@carryfolio/app/src/features/reminders/templateActions';
import { createNodeDatabaseFile } from '@carryfolio/dev/fixtures/nodeDatabaseFile';
import { describe, expect, test } from 'vitest';
import { grantModules, pushBooks } from '../support/accounts';
import { createFailingHook, interceptStorage } from '../support/interceptStorage';
import { createSyncedPhone, dumpFreshDownload, NO_ROWS, truncateDownloads } from '../support/phone';
import { buildMarkedBooks, repeatRows } from '../support/sampleBooks';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const OLD_BOOKS = buildMarkedBooks('old');
const NEW_BOOKS = { entries: [{ narration: 'नया' }], products: [{}], bills: [{}], contacts: [{}] };
const OLD_ROWS = await dumpFreshDownload(OLD_BOOKS);
const NEW_ROWS = await dumpFreshDownload(NEW_BOOKS);
const DISK_FULL_MESSAGE = 'database or disk is full';

/** Returns a phone that holds the old books while the server has the new ones. */
async function createOutdatedPhone(databasePath = undefined) {
  const databaseFile = interceptStorage(createNodeDatabaseFile(databasePath));
  const setup = await createSyncedPhone(OLD_BOOKS, { databaseFile });
  await pushBooks(setup.desktop, NEW_BOOKS);
  const download = await setup.backend.apiClient.downloadSnapshot(setup.phone.device.token, 'main');
  return { ...setup, databaseFile, download };
}

async function expectRecoveryAfterRestart(phone) {
  await phone.start();
  const rows = await phone.dumpAllRows();
  expect([OLD_ROWS, NEW_ROWS]).toContainEqual(rows);
  expect(await phone.dumpPublishedRows()).toEqual(rows);
  await phone.sync();
  expect(await phone.dumpAllRows()).toEqual(NEW_ROWS);
}

test.each([
  ['the Nth storage call', (index) => createFailingHook(index, index)],
  ['every storage call from the Nth on', (index) => createFailingHook(index)],
])('failing %s leaves the company wholly old or wholly new', async (_name, createHook) => {
  for (let index = 0; ; index += 1) {
    const { phone, databaseFile } = await createOutdatedPhone();
    const hook = createHook(index);
    databaseFile.beforeCall = hook;
    await phone.sync();
    databaseFile.beforeCall = null;
    await expectRecoveryAfterRestart(phone);
    if (hook.callCount <= index) break;
  }
});

test('killing the process part-way leaves the company wholly old or wholly new', async () => {
  const directory = createTemporaryDirectory();
  const snapshotPath = join(directory, 'snapshot.json');
  // These fall between batches, around the publishing statement and within the erasure.
  for (const killIndex of [4, 7, 10, 11, 12, 14, 18]) {
    const databasePath = join(directory, `${killIndex}.db`);
    const { phone, databaseFile, download } = await createOutdatedPhone(databasePath);
    await writeFile(snapshotPath, download.chunks);
    databaseFile.close();

    const child = fork(
      new URL('./syncUntilKilled.ts', import.meta.url),
      [databasePath, snapshotPath, killIndex],
      { execArgv: ['--import', 'tsx'] },
    );
    expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
    await expectRecoveryAfterRestart(phone);
  }
});

test('a download cut at any byte keeps the old version', async () => {
  const { phone, backend, download } = await createOutdatedPhone();
  for (let byteCount = 0; byteCount < download.byteLength; byteCount += 1) {
    truncateDownloads(backend, byteCount);
    await phone.sync();
    expect(phone.getSyncState().status).toBe('failed');
    expect(await phone.dumpAllRows()).toEqual(OLD_ROWS);
  }
  truncateDownloads(backend, Infinity);
  await expectRecoveryAfterRestart(phone);
});

test('a read between any two storage calls sees one whole version', async () => {
  const { phone, backend } = await createOutdatedPhone();
  const reads = [];
  backend.streamBody = async function* (body) {
    reads.push(readRepeatedly());
    yield body;
  };
  // The connection queue alternates between these reads and the steps of the sync.
  async function readRepeatedly() {
    const dumps = [];
    while (dumps.length < 50) dumps.push(JSON.stringify(await phone.dumpPublishedRows()));
    return dumps;
  }

  await phone.sync();
  const observed = new Set(await reads[0]);
  expect([...observed]).toEqual([JSON.stringify(OLD_ROWS), JSON.stringify(NEW_ROWS)]);
});

describe('with a full disk', () => {
  test('a download fails and keeps the old version', async () => {
    const { phone, desktop, databaseFile } = await createOutdatedPhone();
    await pushBooks(desktop, { entries: repeatRows(20_000, () => ({})) });
    await (await databaseFile.open()).execAsync('PRAGMA max_page_count = 100');
    await phone.sync();
    expect(phone.getSyncState()).toMatchObject({ status: 'failed', lastError: 'diskFull' });
    expect(await phone.dumpAllRows()).toEqual(OLD_ROWS);
  });

  test('a removed module is still hidden', async () => {
    const { phone, desktop, databaseFile } = await createOutdatedPhone();
    await grantModules(desktop, ['products']);
    databaseFile.beforeCall = createFailingHook(0, Infinity, DISK_FULL_MESSAGE);
    await phone.sync();
    expect(phone.getCompany().modules).toEqual(['products']);
  });

  test('a removal that cannot be saved is not undone by a restart', async () => {
    const { phone, desktop, databaseFile } = await createOutdatedPhone();
    await grantModules(desktop, ['products']);
    databaseFile.beforeCall = createFailingHook(0, 0, DISK_FULL_MESSAGE);
    await phone.sync();
    await phone.start();
    expect(await phone.dumpAllRows()).toEqual(NO_ROWS);
  });

  test('the cache can still be cleared', async () => {
    const { phone, databaseFile } = await createOutdatedPhone();
    databaseFile.beforeCall = createFailingHook(0, 0, DISK_FULL_MESSAGE);
    await clearCachedData(phone.runtime);
    expect(await phone.dumpAllRows()).toEqual(NO_ROWS);
  });
});

describe('with a corrupt database file', () => {
  async function startWithCorruptFile() {
    const databasePath = join(createTemporaryDirectory(), 'cache.db');
    const { phone, databaseFile } = await createOutdatedPhone(databasePath);
    await createTemplate(phone.runtime, { name: 'Gentle', body: 'Hello' });
    await phone.runtime.settingsStore.update(() => ({ itemOrder: 'code' }));
    databaseFile.close();
    await writeFile(databasePath, 'not a database'.repeat(1_000));
    await phone.start();
    return phone;
  }

  test('the app offers a new download', async () => {
    const phone = await startWithCorruptFile();
    expect(phone.runtime.companyStore.getState().isCacheUnreadable).toBe(true);
    await replaceCache(phone.runtime);
    await phone.download();
    expect(await phone.dumpPublishedRows()).toEqual(NEW_ROWS);
  });

  test('templates and settings survive', async () => {
    const phone = await startWithCorruptFile();
    await replaceCache(phone.runtime);
    await phone.start();
    expect(phone.runtime.templateStore.getState().templates).toMatchObject([{ name: 'Gentle' }]);
    expect(phone.runtime.settingsStore.getState().itemOrder).toBe('code');
  });
});
