import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { inflateRawSync } from 'node:zlib';
import { UNCOMPRESSED_LENGTH_HEADER } from '@carryfolio/contract/phoneApi';
import { describe, expect, test } from 'vitest';
import { grantModules, pushBooks } from '../support/accounts';
import { fetchCompanies, sendRequest } from '../support/http';
import { buildLargeBooks, buildMarkedBooks } from '../support/sampleBooks';
import { startSeededServer } from '../support/seededServer';

const SNAPSHOT_ROUTE = 'GET /companies/main/snapshot';
const GZIP_HEADER_BYTES = 10;

/** Resolves when the headers arrive. The body is not read until it is consumed. */
function openDownload(server) {
  const headers = { Authorization: `Bearer ${server.token}` };
  return new Promise((resolve) =>
    get(`${server.url}/companies/main/snapshot`, { headers }, resolve),
  );
}

async function parseFirstGzipMember(response) {
  return JSON.parse(inflateRawSync((await buffer(response)).subarray(GZIP_HEADER_BYTES)));
}

test('the company list has the documented fields', async () => {
  const server = await startSeededServer({
    entries: [{ date: '2026-07-05' }, { date: '2026-05-10' }],
  });
  await grantModules(server.desktop, ['sms', 'payroll', 'Ledgers']);
  expect(await fetchCompanies(server, server.token)).toEqual([
    {
      id: 'main',
      name: 'Sunrise Distributors',
      fyStart: '2026-04-01',
      fyEnd: '2027-03-31',
      lastEntryDate: '2026-07-05',
      currency: 'INR',
      country: 'IN',
      dataVersion: expect.any(Number),
      pushedAt: expect.any(String),
      modules: ['ledgers', 'sms'],
    },
  ]);
});

test('lastEntryDate is fyStart without entries', async () => {
  const server = await startSeededServer();
  expect(await fetchCompanies(server, server.token)).toMatchObject([
    { lastEntryDate: '2026-04-01' },
  ]);
});

test('the whole document is in one gzip member', async () => {
  const server = await startSeededServer(buildMarkedBooks('v1'));
  expect((await parseFirstGzipMember(await openDownload(server))).contacts).toHaveLength(3);
});

test('a header gives the uncompressed size', async () => {
  const server = await startSeededServer(buildMarkedBooks('v1'));
  const { headers, text } = await sendRequest(server, SNAPSHOT_ROUTE, { bearer: server.token });
  expect(Number(headers.get(UNCOMPRESSED_LENGTH_HEADER))).toBe(Buffer.byteLength(text));
});

test.each([
  SNAPSHOT_ROUTE,
  'GET /companies',
  'GET /health',
  'GET /unknown',
  'DELETE /desktop/users/x',
])('%s is not cacheable', async (route) => {
  const server = await startSeededServer();
  const { headers } = await sendRequest(server, route, { bearer: server.token });
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('CORS is off by default', async () => {
  const { headers } = await sendRequest(await startSeededServer(), 'GET /health', {
    headers: { Origin: 'http://localhost:8081' },
  });
  expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
});

test('a download that overlaps a push is wholly the old version', async () => {
  const server = await startSeededServer(buildLargeBooks('old'));
  const response = await openDownload(server);
  await pushBooks(server.desktop, buildMarkedBooks('new'));
  const { company, entries, products } = await parseFirstGzipMember(response);
  const texts = [company.name, entries.at(-1).narration, products[0].name];
  expect(texts.map((text) => text.slice(0, 3))).toEqual(['old', 'old', 'old']);
});

describe('dataVersion', () => {
  test.each([
    ['changes with the books', true, (desktop) => pushBooks(desktop, { products: [{}] })],
    ['changes with the modules', true, (desktop) => grantModules(desktop, ['ledgers'])],
    ['stays for the same books', false, (desktop) => pushBooks(desktop)],
    ['stays for the same modules', false, (desktop) => grantModules(desktop)],
    [
      'stays when another user changes',
      false,
      (desktop) => grantModules(desktop, [], { userId: 'other' }),
    ],
  ])('%s', async (_name, hasChanged, applyChange) => {
    const server = await startSeededServer();
    const [before] = await fetchCompanies(server, server.token);
    await applyChange(server.desktop);
    const [after] = await fetchCompanies(server, server.token);
    expect(after.dataVersion !== before.dataVersion).toBe(hasChanged);
  });

  test('is not reused for other books by a database with the same history', async () => {
    const first = await startSeededServer(buildMarkedBooks('first'));
    const second = await startSeededServer(buildMarkedBooks('second'));
    const [{ dataVersion }] = await fetchCompanies(first, first.token);
    expect(await fetchCompanies(second, second.token)).not.toMatchObject([{ dataVersion }]);
  });
});
