import { execFile } from 'node:child_process';
import { PassThrough } from 'node:stream';
import { buildBooks, toCompanyPush } from '@carryfolio/dev/fixtures/buildBooks';
import {
  createTemporaryDatabase,
  spawnServerProcess,
} from '@carryfolio/dev/fixtures/temporaryServer';
import { runSql } from '@carryfolio/dev/launcher/postgres';
import { createPool, openDatabase } from '@carryfolio/server/db/database';
import { deleteExpiredRows } from '@carryfolio/server/db/deleteExpiredRows';
import { createLogger } from '@carryfolio/server/logger';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDesktopClient } from '@carryfolio/dev/desktop/desktopClient';
import { issueInstallationKey } from '@carryfolio/dev/desktop/installationKey';
import { CREDENTIALS, grantModules, pushBooks } from '../support/accounts';
import { fetchCompanies, fetchToken, sendRequest } from '../support/http';
import { buildMarkedBooks } from '../support/sampleBooks';
import { startSeededServer } from '../support/seededServer';

async function createDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database;
}

async function spawnServer(database) {
  const server = await spawnServerProcess(database.url);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Starts a push of "new" over "old" and holds it inside its transaction with a table lock. */
async function startBlockedPush() {
  const database = await createDatabase();
  const server = await spawnServer(database);
  await pushBooks(server.desktop, buildMarkedBooks('old'));
  await grantModules(server.desktop);

  const lockingPool = createPool(database.url);
  await lockingPool.query('BEGIN; LOCK TABLE snapshot_chunks');
  const pushOutcome = pushBooks(server.desktop, buildMarkedBooks('new')).then(
    () => 'accepted',
    () => 'failed',
  );
  const countWaiting = async () =>
    (
      await database.runAdminSql(
        `SELECT 1 FROM pg_stat_activity WHERE datname = '${database.name}' AND wait_event_type = 'Lock'`,
      )
    ).rowCount;
  await expect.poll(countWaiting, { timeout: 8_000 }).toBe(1);
  return { database, server, pushOutcome, releaseLock: () => lockingPool.end() };
}

function runScript(script, args, environment) {
  const options = { env: { ...process.env, ...environment } };
  return new Promise((resolve) => {
    execFile('npm', ['run', '-s', script, '--', ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('a server killed during a push keeps the old books', async () => {
  const { database, server, releaseLock } = await startBlockedPush();
  await server.stop('SIGKILL');
  await releaseLock();

  const restarted = await spawnServer(database);
  const { body } = await sendRequest(restarted, 'GET /companies/main/snapshot', {
    bearer: await fetchToken(restarted),
  });
  expect(body).toMatchObject({
    company: { name: 'old company' },
    products: [{ name: 'old product' }],
  });
});

test('a server told to stop finishes its running request', async () => {
  const { server, pushOutcome, releaseLock } = await startBlockedPush();
  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(() => sendRequest(server, 'GET /health').catch(() => 'refused'), { timeout: 8_000 })
    .toBe('refused');
  await releaseLock();
  expect([await pushOutcome, await exitCode]).toEqual(['accepted', 0]);
});

test('two instances start together on an empty database and behave as one', async () => {
  const database = await createDatabase();
  const [first, second] = await Promise.all([spawnServer(database), spawnServer(database)]);
  const key = await issueInstallationKey(database.url, 'Shared');
  await pushBooks(createDesktopClient(first.url, key));
  await grantModules(createDesktopClient(second.url, key));
  const token = await fetchToken(first);
  expect(await fetchCompanies(second, token)).toHaveLength(1);

  await sendRequest(second, 'POST /auth/sign-out', { bearer: token });
  expect(await fetchCompanies(first, token)).toMatchObject({ code: 'unauthorized' });
});

test('parallel pushes of one company leave one version', async () => {
  const server = await startSeededServer();
  await Promise.all(
    ['a', 'b', 'c', 'd'].map((marker) => pushBooks(server.desktop, buildMarkedBooks(marker))),
  );
  expect(await fetchCompanies(server, server.token)).toHaveLength(1);
});

test.each([
  ['push', (desktop) => pushBooks(desktop, { company: { name: 'Later' } }), [{ name: 'Later' }]],
  ['deletion', (desktop) => desktop.deleteCompany('main'), []],
])('a slow push does not undo a later %s', async (_name, sendLaterRequest, expected) => {
  const server = await startSeededServer();
  const body = new PassThrough();
  body.write(' ');
  const slowPush = sendRequest(server, 'PUT /desktop/companies/main', {
    bearer: server.installationKey,
    body,
  });
  const readWrites = async () =>
    (await runSql(server.database.url, 'SELECT * FROM company_writes')).rows;
  await expect.poll(readWrites, { timeout: 8_000 }).toMatchObject([{ last_received_sequence: 2 }]);

  await sendLaterRequest(server.desktop);
  body.end(JSON.stringify(toCompanyPush(buildBooks({ company: { name: 'Earlier' } }))));
  expect((await slowPush).status).toBe(200);
  expect(await fetchCompanies(server, server.token)).toMatchObject(expected);
});

test('the server recovers by itself after losing the database', async () => {
  const server = await startSeededServer();
  const { name, runAdminSql } = server.database;
  await runAdminSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runAdminSql(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  expect((await sendRequest(server, 'GET /health')).status).toBe(503);

  await runAdminSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  expect(await fetchCompanies(server, server.token)).toHaveLength(1);
});

test('logs and errors hold no credential, name or figure, even after a failed query', async () => {
  const server = await startSeededServer();
  await runSql(
    server.database.url,
    'ALTER TABLE snapshots ADD CHECK (replaced_at IS NOT NULL) NOT VALID',
  );
  const pushError = await pushBooks(server.desktop, buildMarkedBooks('MARKER')).catch(String);
  const signInError = await sendRequest(server, 'POST /auth/sign-in', {
    body: `{"password": ${CREDENTIALS.password}}`,
  });

  const output = [pushError, signInError.text, ...server.logLines].join('\n');
  expect(output).toContain('"msg":"request failed"');
  for (const secret of [
    'MARKER',
    '7771.0',
    'meera',
    'correct',
    server.token,
    server.installationKey,
  ]) {
    expect(output).not.toContain(secret);
  }
});

test('cleanup deletes a replaced snapshot only after its grace period', async () => {
  const server = await startSeededServer(buildMarkedBooks('expired'));
  await pushBooks(server.desktop, buildMarkedBooks('recent'));
  await runSql(
    server.database.url,
    `UPDATE snapshots SET replaced_at = replaced_at - interval '1 hour'`,
  );
  await pushBooks(server.desktop, buildMarkedBooks('current'));

  const database = await openDatabase(server.database.url, createLogger());
  await deleteExpiredRows(database);
  await database.$client.end();
  const { rows } = await runSql(
    server.database.url,
    `SELECT company ->> 'name' AS name FROM snapshots ORDER BY 1`,
  );
  expect(rows).toEqual([{ name: 'current company' }, { name: 'recent company' }]);
});

test.each([
  ['TOKEN_SECRET', { DATABASE_URL: 'postgres://localhost/unused', TOKEN_SECRET: '' }],
  ['TOKEN_SECRET', { DATABASE_URL: 'postgres://localhost/unused', TOKEN_SECRET: 'short' }],
  ['DATABASE_URL', { DATABASE_URL: '', TOKEN_SECRET: 'x'.repeat(32) }],
])('the server refuses to start with an invalid %s', async (name, environment) => {
  expect(await runScript('server', [], environment)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(name),
  });
});

describe('the admin command', () => {
  async function issueKeyByCommand() {
    const server = await startSeededServer();
    const runAdmin = async (...args) =>
      (await runScript('admin', args, { DATABASE_URL: server.database.url })).stdout.trim();
    const key = (await runAdmin('issue-key', 'Head office')).split('\n').at(-1);
    const getKeyStatus = async () =>
      (await sendRequest(server, 'DELETE /desktop/users/nobody', { bearer: key })).status;
    return { runAdmin, getKeyStatus };
  }

  test('prints a working key as its last line', async () => {
    expect(await (await issueKeyByCommand()).getKeyStatus()).toBe(204);
  });

  test('revokes a key', async () => {
    const { runAdmin, getKeyStatus } = await issueKeyByCommand();
    await runAdmin('revoke', 'Head office');
    expect(await runAdmin('list')).toContain('Head office\trevoked');
    expect(await getKeyStatus()).toBe(401);
  });
});
