import { json } from 'node:stream/consumers';
import { createHttpApiClient } from '@carryfolio/app/src/core/api/httpApiClient';
import { createFixtureBackend } from '@carryfolio/dev/fixtures/fixtureBackend';
import { startTemporaryServer } from '@carryfolio/dev/fixtures/temporaryServer';
import { createPool } from '@carryfolio/server/db/database';
import { describe, expect, onTestFinished, test } from 'vitest';
import { CREDENTIALS, grantModules, pushBooks } from '../support/accounts';
import { dumpFreshDownload, TestPhone } from '../support/phone';
import { buildMarkedBooks } from '../support/sampleBooks';

const BOOKS = buildMarkedBooks('v1');
const { signal } = new AbortController();

async function startFixture() {
  const backend = createFixtureBackend();
  async function getClientOn(network) {
    backend.network = network;
    return backend.apiClient;
  }
  return {
    ...backend,
    getOfflineClient: () => getClientOn('offline'),
    getSlowClient: () => getClientOn('slow'),
  };
}

async function startRealPair() {
  const server = await startTemporaryServer();
  onTestFinished(server.stop);
  const apiClient = createHttpApiClient(server.url);
  async function getSlowClient() {
    const lockingPool = createPool(server.database.url);
    await lockingPool.query('BEGIN; LOCK TABLE sessions');
    onTestFinished(() => lockingPool.end());
    return createHttpApiClient(server.url, 50);
  }
  return {
    desktop: server.desktop,
    apiClient,
    getSlowClient,
    getOfflineClient: () => server.stop().then(() => apiClient),
  };
}

describe.each([
  ['the fixture', startFixture],
  ['the HTTP client with the server', startRealPair],
])('%s', (_name, startBackend) => {
  async function startSignedIn() {
    const backend = await startBackend();
    await pushBooks(backend.desktop, BOOKS);
    await pushBooks(backend.desktop, {}, 'not-granted');
    await grantModules(backend.desktop, ['products']);
    return { ...backend, ...(await backend.apiClient.signIn(CREDENTIALS)) };
  }

  test('lists only the permitted companies', async () => {
    const { apiClient, token, companies } = await startSignedIn();
    expect(companies).toMatchObject([{ id: 'main', modules: ['products'] }]);
    expect(await apiClient.listCompanies(token, signal)).toEqual(companies);
  });

  test('sends the listed dataVersion in the snapshot', async () => {
    const { apiClient, token, companies } = await startSignedIn();
    const { chunks } = await apiClient.downloadSnapshot(token, 'main', signal);
    expect((await json(chunks)).dataVersion).toBe(companies[0].dataVersion);
  });

  test('fills the cache with what the modules reveal', async () => {
    const phone = new TestPhone((await startSignedIn()).apiClient);
    await phone.signInAndDownload();
    expect(await phone.dumpAllRows()).toEqual(await dumpFreshDownload(BOOKS, ['products']));
  });

  test('treats a company id with URL syntax as text', async () => {
    const { apiClient, desktop, token } = await startSignedIn();
    const companyId = '2026/27 ?#% श्री';
    await pushBooks(desktop, {}, companyId);
    await grantModules(desktop, [], { companyIds: [companyId] });
    const { chunks } = await apiClient.downloadSnapshot(token, companyId, signal);
    expect((await json(chunks)).company.id).toBe(companyId);
  });

  test.each([
    [
      'invalidCredentials',
      ({ apiClient }) => apiClient.signIn({ ...CREDENTIALS, password: 'wrong' }),
    ],
    [
      'unauthorized',
      ({ apiClient, token }) =>
        apiClient.signOut(token).then(() => apiClient.listCompanies(token, signal)),
    ],
    [
      'companyForbidden',
      ({ apiClient, token }) => apiClient.downloadSnapshot(token, 'not-granted', signal),
    ],
    [
      'offline',
      async ({ getOfflineClient, token }) =>
        (await getOfflineClient()).listCompanies(token, signal),
    ],
    [
      'timeout',
      async ({ getSlowClient, token }) => (await getSlowClient()).listCompanies(token, signal),
    ],
  ])('rejects with %s', async (kind, sendRequest) => {
    await expect(sendRequest(await startSignedIn())).rejects.toMatchObject({
      name: 'ApiError',
      kind,
    });
  });

  test('rejects with AbortError after an abort', async () => {
    const { apiClient, token } = await startSignedIn();
    await expect(apiClient.listCompanies(token, AbortSignal.abort())).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
