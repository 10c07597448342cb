import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { clearCachedData } from '@carryfolio/app/src/features/companies/companyActions';
import { signOut } from '@carryfolio/app/src/features/session/sessionActions';
import { listModuleSets } from '@carryfolio/contract/modules';
import { createNodeDatabaseFile } from '@carryfolio/dev/fixtures/nodeDatabaseFile';
import { describe, expect, test } from 'vitest';
import { grantModules, pushBooks } from '../support/accounts';
import { createSyncedPhone, dumpFreshDownload, truncateDownloads } from '../support/phone';
import { buildMarkedBooks } from '../support/sampleBooks';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const BOOKS = buildMarkedBooks('secret');
const ROW_TEXTS = [
  'secret ledger',
  'secret narration',
  'secret product',
  'secret payable',
  'secret address',
  '9876543210',
];

async function revokeWithoutDownload({ backend, phone }, modules) {
  await grantModules(backend.desktop, modules);
  truncateDownloads(backend, 0);
  await phone.sync();
}

test.each(listModuleSets().map((modules) => [modules]))(
  'pruning to %j leaves what a download would store',
  async (modules) => {
    const setup = await createSyncedPhone(BOOKS);
    await revokeWithoutDownload(setup, modules);
    expect(await setup.phone.dumpAllRows()).toEqual(await dumpFreshDownload(BOOKS, modules));
  },
);

test('a module that is granted again after pruning is downloaded again', async () => {
  const setup = await createSyncedPhone(BOOKS);
  await revokeWithoutDownload(setup, []);
  truncateDownloads(setup.backend, Infinity);
  await grantModules(setup.desktop);
  await setup.phone.sync();
  expect(await setup.phone.dumpAllRows()).toEqual(await dumpFreshDownload(BOOKS));
});

const REMOVALS = [
  ['removing every module', (setup) => revokeWithoutDownload(setup, [])],
  [
    'removing the company',
    ({ desktop, phone }) => desktop.deleteCompany('main').then(() => phone.sync()),
  ],
  ['clearing the cache', ({ phone }) => clearCachedData(phone.runtime)],
  ['signing out', ({ phone }) => signOut(phone.runtime)],
];

describe('the text is gone from the database file after', () => {
  const replacement = [
    'a new version',
    ({ desktop, phone }) => pushBooks(desktop).then(() => phone.sync()),
  ];

  test.each([...REMOVALS, replacement])('%s', async (_name, removeData) => {
    const directory = createTemporaryDirectory();
    const setup = await createSyncedPhone(BOOKS, {
      databaseFile: createNodeDatabaseFile(join(directory, 'cache.db')),
    });
    const findTexts = () =>
      ROW_TEXTS.filter((text) =>
        readdirSync(directory).some((name) => readFileSync(join(directory, name)).includes(text)),
      );

    expect(findTexts()).toEqual(ROW_TEXTS);
    await removeData(setup);
    expect(findTexts()).toEqual([]);
  });
});

test.each(REMOVALS)('cached reads are gone from memory after %s', async (_name, removeData) => {
  const setup = await createSyncedPhone(BOOKS);
  const { queryClient } = setup.phone.runtime;
  await queryClient.fetchQuery({
    queryKey: ['books', 'main', 'rows'],
    queryFn: () => setup.phone.dumpPublishedRows(),
    gcTime: Infinity,
  });
  await removeData(setup);
  expect(queryClient.getQueriesData({ queryKey: ['books'] })).toEqual([]);
});
