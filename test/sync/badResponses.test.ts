import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpApiClient } from '@carryfolio/app/src/core/api/httpApiClient';
import { getFailureMessage } from '@carryfolio/app/src/features/sync/failures';
import { describe, expect, onTestFinished, test } from 'vitest';
import { pushBooks } from '../support/accounts';
import { createSyncedPhone, dumpFreshDownload } from '../support/phone';
import { buildMarkedBooks } from '../support/sampleBooks';

const TIMEOUT_MS = 1_500;
const OLD_ROWS = await dumpFreshDownload(buildMarkedBooks('old'));

const replyWith = (status, body) => (response) => response.writeHead(status).end(body);
const replaceText = (search, replacement) => (response, body) =>
  response.end(body.replaceAll(search, replacement));

async function trickleBody(response, body) {
  for (let offset = 0; !response.destroyed && offset < 200; offset += 1) {
    response.write(body[offset]);
    await sleep(100);
  }
}

/** Syncs "new" over "old" through a loopback server that answers `faultyPath` with `respond`. */
async function syncThroughFaultyServer(faultyPath, respond) {
  const { backend, phone } = await createSyncedPhone(buildMarkedBooks('old'));
  await pushBooks(backend.desktop, buildMarkedBooks('new'));
  const { token } = phone.device;
  const bodies = {
    '/companies': JSON.stringify(await backend.apiClient.listCompanies(token)),
    '/companies/main/snapshot': await text(
      (await backend.apiClient.downloadSnapshot(token, 'main')).chunks,
    ),
  };
  const server = createServer(({ url }, response) =>
    url === faultyPath ? respond(response, bodies[url]) : response.end(bodies[url]),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  phone.services.apiClient = createHttpApiClient(
    `http://127.0.0.1:${server.address().port}`,
    TIMEOUT_MS,
  );
  await phone.sync();
  return {
    rows: await phone.dumpAllRows(),
    message: getFailureMessage(phone.getSyncState().lastError),
  };
}

describe.each(['/companies', '/companies/main/snapshot'])('on %s', (path) => {
  test.each([
    ['a login page with status 200', replyWith(200, '<html>Sign in to Wi-Fi</html>'), 'login page'],
    ["another service's JSON", replyWith(200, '{"ok":true}'), 'another network'],
    ["a proxy's 401", replyWith(401, 'Unauthorized'), 'another network'],
    [
      "a proxy's 403",
      replyWith(403, '{"code":"forbidden","message":"Blocked"}'),
      'another network',
    ],
    ['a 5xx', replyWith(502, 'Bad Gateway'), 'in a few minutes'],
    ['a stalled body', (response, body) => response.write(body.slice(0, -5)), 'stronger signal'],
    ['a body that trickles past the timeout', trickleBody, 'stronger signal'],
    [
      'a dropped connection',
      (response, body) => response.write(body.slice(0, -5), () => response.destroy()),
      'Connect to the internet',
    ],
  ])('%s keeps the cache and gives advice', async (_name, respond, advice) => {
    expect(await syncThroughFaultyServer(path, respond)).toEqual({
      rows: OLD_ROWS,
      message: expect.stringContaining(advice),
    });
  });
});

test.each([
  ['the wrong company', replaceText('"main"', '"else"'), 'another network'],
  ['a newer format', replaceText('"formatVersion":1', '"formatVersion":2'), 'Update Carryfolio'],
  ['a malformed entry', replaceText('"debit":"10.01"', '"debit":"10.01 '), 'another network'],
  ['a missing field', replaceText('"pendingAmount"', '"renamedAmount"'), 'another network'],
  ['trailing bytes', (response, body) => response.end(`${body}<script>`), 'another network'],
])('a snapshot with %s keeps the cache and gives advice', async (_name, respond, advice) => {
  expect(await syncThroughFaultyServer('/companies/main/snapshot', respond)).toEqual({
    rows: OLD_ROWS,
    message: expect.stringContaining(advice),
  });
});
