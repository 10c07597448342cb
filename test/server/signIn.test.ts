import { gzipSync } from 'node:zlib';
import { runSql } from '@carryfolio/dev/launcher/postgres';
import { MAX_FAILURES_PER_ADDRESS, MAX_FAILURES_PER_USER } from '@carryfolio/server/auth/throttle';
import { describe, expect, test } from 'vitest';
import { CREDENTIALS, grantModules } from '../support/accounts';
import { sendRequest } from '../support/http';
import { repeatRows } from '../support/sampleBooks';
import { startSeededServer } from '../support/seededServer';

function signIn(server, overrides = {}, headers = {}) {
  return sendRequest(server, 'POST /auth/sign-in', {
    body: { ...CREDENTIALS, ...overrides },
    headers,
  });
}

async function getTokenStatus(server) {
  return (await sendRequest(server, 'GET /companies', { bearer: server.token })).status;
}

test('a user ID ignores case and outer spaces', async () => {
  const response = await signIn(await startSeededServer(), { userId: '  MEERA ' });
  expect(response.body).toMatchObject({ displayName: 'Meera Shah', companies: [{ id: 'main' }] });
});

test.each(['Correct horse', 'correct horse '])(
  'the password "%s" is not accepted',
  async (password) => {
    expect((await signIn(await startSeededServer(), { password })).status).toBe(401);
  },
);

test.each(['nobody', 'nul\0byte'])(
  'unknown user %j looks like a wrong password',
  async (userId) => {
    const server = await startSeededServer();
    const { status, text } = await signIn(server, { password: 'wrong' });
    expect(await signIn(server, { userId })).toMatchObject({ status, text });
  },
);

test('a token lasts 30 days', async () => {
  const { body } = await signIn(await startSeededServer());
  expect((Date.parse(body.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30);
});

test('a password is stored with Argon2id', async () => {
  const { rows } = await runSql(
    (await startSeededServer()).database.url,
    'SELECT password_hash FROM users',
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
});

test('an installation key is not stored', async () => {
  const server = await startSeededServer();
  const { rows } = await runSql(server.database.url, 'SELECT * FROM installations');
  expect(JSON.stringify(rows)).not.toContain(server.installationKey);
});

test.each([
  ['a changed password', 'new password', 401],
  ['an unchanged password', CREDENTIALS.password, 200],
  ['no password', undefined, 200],
])('after a user push with %s (%s), the old token gets %i', async (_name, password, status) => {
  const server = await startSeededServer();
  await server.desktop.putUser('meera', { displayName: 'Meera', password, permissions: [] });
  expect(await getTokenStatus(server)).toBe(status);
});

test('a token stays ended when its user is removed and added again', async () => {
  const server = await startSeededServer();
  await server.desktop.deleteUser('Meera');
  await grantModules(server.desktop);
  expect(await getTokenStatus(server)).toBe(401);
});

test('a new user needs a password', async () => {
  const { desktop } = await startSeededServer();
  await expect(desktop.putUser('new', { displayName: 'New', permissions: [] })).rejects.toThrow(
    'password: Required',
  );
});

describe('throttling', () => {
  const guessPasswords = (server, count) =>
    Promise.all(repeatRows(count, () => signIn(server, { password: 'wrong' })));
  const guessUserIds = (server, getForwardedFor) =>
    Promise.all(
      repeatRows(MAX_FAILURES_PER_ADDRESS, (index) =>
        signIn(server, { userId: `user${index}` }, { 'X-Forwarded-For': getForwardedFor(index) }),
      ),
    );

  test('parallel guesses do not exceed the limit for a user', async () => {
    const responses = await guessPasswords(await startSeededServer(), 25);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(
      25 - MAX_FAILURES_PER_USER,
    );
  });

  test('sign-in works again after the window', async () => {
    const server = await startSeededServer();
    await guessPasswords(server, MAX_FAILURES_PER_USER);
    expect((await signIn(server)).status).toBe(429);
    await runSql(server.database.url, 'UPDATE sign_in_counters SET expires_at = now()');
    expect((await signIn(server)).status).toBe(200);
  });

  test('a new password ends the lockout', async () => {
    const server = await startSeededServer();
    await guessPasswords(server, MAX_FAILURES_PER_USER);
    await server.desktop.putUser('meera', {
      displayName: 'Meera',
      password: 'new',
      permissions: [],
    });
    expect((await signIn(server, { password: 'new' })).status).toBe(200);
  });

  test('a burst of valid sign-ins is not throttled', async () => {
    const server = await startSeededServer();
    const responses = await Promise.all(
      repeatRows(MAX_FAILURES_PER_ADDRESS + 5, () => signIn(server)),
    );
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  test('X-Forwarded-For is ignored by default', async () => {
    const server = await startSeededServer();
    await guessUserIds(server, (index) => `client-${index}`);
    expect((await signIn(server, {}, { 'X-Forwarded-For': 'another-client' })).status).toBe(429);
  });

  test('behind a trusted proxy, only the address that it appended counts', async () => {
    const server = await startSeededServer({}, { trustedProxyCount: 1 });
    await guessUserIds(server, (index) => `forged-${index}, client-a`);
    expect((await signIn(server, {}, { 'X-Forwarded-For': 'client-a' })).status).toBe(429);
    expect((await signIn(server, {}, { 'X-Forwarded-For': 'client-b' })).status).toBe(200);
  });
});

test('a truncated gzip body gets 400', async () => {
  const body = gzipSync(JSON.stringify(CREDENTIALS)).subarray(0, -10);
  const response = await sendRequest(await startSeededServer(), 'POST /auth/sign-in', {
    body,
    headers: { 'Content-Encoding': 'gzip' },
  });
  expect(response.status).toBe(400);
});
