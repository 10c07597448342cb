import {
  clearCachedData,
  selectCompany,
} from '@carryfolio/app/src/features/companies/companyActions';
import { startBackgroundWork } from '@carryfolio/app/src/features/runtime/lifecycle';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { grantModules, pushBooks } from '../support/accounts';
import { createSyncedPhone, NO_ROWS, pauseNextDownload, truncateDownloads } from '../support/phone';
import { buildMarkedBooks } from '../support/sampleBooks';

const HOUR_MS = 3_600_000;

function spyOnDownloads(backend) {
  const spy = vi.spyOn(backend.apiClient, 'downloadSnapshot');
  return () => spy.mock.calls.map(([, companyId]) => companyId);
}

describe('sync status', () => {
  test('moves from never through downloading to ready', async () => {
    const { backend, phone } = await createSyncedPhone();
    await clearCachedData(phone.runtime);
    expect(phone.getSyncState().status).toBe('never');

    const { paused, resumeDownload } = pauseNextDownload(backend);
    const download = phone.download();
    await paused;
    expect(phone.getSyncState()).toMatchObject({ status: 'downloading', percent: 99 });

    await resumeDownload();
    await download;
    expect(phone.getSyncState().status).toBe('ready');
  });

  test.each([
    [23, 'ready'],
    [24, 'stale'],
  ])('after %i hours is %s', async (hourCount, status) => {
    const { phone } = await createSyncedPhone();
    phone.device.now += hourCount * HOUR_MS;
    expect(phone.getSyncState().status).toBe(status);
  });

  test('stays failed across a restart', async () => {
    const { backend, phone } = await createSyncedPhone();
    backend.network = 'slow';
    await phone.sync();
    await phone.start();
    expect(phone.getSyncState()).toMatchObject({ status: 'failed', lastError: 'timeout' });
  });
});

test('an equal dataVersion counts as a sync without a download', async () => {
  const { backend, phone } = await createSyncedPhone();
  const listDownloads = spyOnDownloads(backend);
  phone.device.now += 30 * HOUR_MS;
  await phone.sync();
  expect([phone.getSyncState().status, listDownloads()]).toEqual(['ready', []]);
});

test('a sync refreshes every downloaded company, the open one first', async () => {
  const { backend, desktop, phone } = await createSyncedPhone();
  const companyIds = ['main', 'open', 'unopened'];
  await grantModules(desktop, undefined, { companyIds });
  await pushBooks(desktop, {}, 'open');
  await phone.download('open');
  await selectCompany(phone.runtime, 'open');

  for (const companyId of companyIds) await pushBooks(desktop, buildMarkedBooks('new'), companyId);
  const listDownloads = spyOnDownloads(backend);
  await phone.sync();
  expect(listDownloads()).toEqual(['open', 'main']);
});

test('a new grant shows only once its data has arrived', async () => {
  const { backend, desktop, phone } = await createSyncedPhone({}, { modules: ['products'] });
  await grantModules(desktop, ['ledgers', 'products']);
  truncateDownloads(backend, 0);
  await phone.sync();
  expect(phone.getCompany().modules).toEqual(['products']);
});

test('a 403 for the snapshot drops the company', async () => {
  const { backend, desktop, phone } = await createSyncedPhone();
  await pushBooks(desktop, buildMarkedBooks('new'));
  const companies = await backend.apiClient.listCompanies(phone.device.token);
  vi.spyOn(backend.apiClient, 'listCompanies').mockResolvedValue(companies);
  await desktop.deleteCompany('main');
  await phone.sync();
  expect([phone.getCompany(), await phone.dumpAllRows()]).toEqual([undefined, NO_ROWS]);
});

test('two taps on Sync, a read and a clear give one download and an empty cache', async () => {
  const { backend, desktop, phone } = await createSyncedPhone();
  await pushBooks(desktop, buildMarkedBooks('new'));
  const listDownloads = spyOnDownloads(backend);
  const { paused, resumeDownload } = pauseNextDownload(backend);
  const syncs = [phone.sync(), phone.sync()];
  await paused;
  await Promise.all([phone.dumpPublishedRows(), clearCachedData(phone.runtime), ...syncs]);
  await resumeDownload();

  expect(listDownloads()).toEqual(['main']);
  expect(phone.device.reportedErrors).toEqual([]);
  expect(await phone.dumpAllRows()).toEqual(NO_ROWS);
});

test.each([
  ['resume', ({ resumeListeners }) => resumeListeners.forEach((listener) => listener())],
  ['reconnect', ({ networkListeners }) => networkListeners.forEach((listener) => listener(true))],
])('a sync runs on %s', async (_name, emitEvent) => {
  const { backend, desktop, phone } = await createSyncedPhone();
  backend.network = 'offline';
  onTestFinished(startBackgroundWork(phone.runtime));
  await phone.sync();

  await pushBooks(desktop, buildMarkedBooks('new'));
  backend.network = 'online';
  emitEvent(phone.device);
  await expect.poll(() => phone.getCompany().name).toBe('new company');
});

test.each([
  ['slow', 1],
  ['offline', 0],
])('a sync on a network that is %s sends %i crash reports', async (network, reportCount) => {
  const { backend, phone } = await createSyncedPhone();
  backend.network = network;
  await phone.sync();
  expect(phone.device.reportedErrors).toHaveLength(reportCount);
});
