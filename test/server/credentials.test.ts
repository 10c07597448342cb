import { createDesktopClient } from '@carryfolio/dev/desktop/desktopClient';
import { issueInstallationKey } from '@carryfolio/dev/desktop/installationKey';
import { startTemporaryServer, TEST_TOKEN_SECRET } from '@carryfolio/dev/fixtures/temporaryServer';
import { decode, sign } from 'hono/jwt';
import { afterAll, describe, expect, test } from 'vitest';
import { grantModules, pushBooks } from '../support/accounts';
import { fetchCompanies, fetchToken, sendRequest } from '../support/http';
import { listServerRoutes } from '../support/serverRoutes';

const ROUTE_CREDENTIALS = {
  'GET /health': 'none',
  'POST /auth/sign-in': 'none',
  'POST /auth/sign-out': 'token',
  'GET /companies': 'token',
  'GET /companies/:id/snapshot': 'token',
  'PUT /desktop/companies/:id': 'key',
  'DELETE /desktop/companies/:id': 'key',
  'PUT /desktop/users/:userId': 'key',
  'DELETE /desktop/users/:userId': 'key',
};

const server = await startTemporaryServer();
afterAll(server.stop);
await pushBooks(server.desktop, { company: { name: 'Ours' } });
await grantModules(server.desktop);
await grantModules(server.desktop, [], { userId: 'colleague', companyIds: [] });

const replacedKey = await issueInstallationKey(server.database.url, 'Other desktop');
const otherKey = await issueInstallationKey(server.database.url, 'Other desktop');
const otherDesktop = createDesktopClient(server.url, otherKey);
await grantModules(otherDesktop, undefined, { userId: 'stranger' });

const token = await fetchToken(server);
const endedToken = await fetchToken(server);
await sendRequest(server, 'POST /auth/sign-out', { bearer: endedToken });

const claims = decode(token).payload;
const [header, payload, signature] = token.split('.');
const encodePart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const INVALID_CREDENTIALS = {
  'no credential': undefined,
  'a malformed credential': 'not-a-credential',
  'an expired token': await sign({ ...claims, exp: 1 }, TEST_TOKEN_SECRET),
  'an altered token': `${header}.${encodePart({ ...claims, exp: claims.exp + 1 })}.${signature}`,
  'an unsigned token': `${encodePart({ alg: 'none', typ: 'JWT' })}.${payload}.`,
  'a token signed with another secret': await sign(claims, 'another secret'),
  'an ended token': endedToken,
  'a replaced key': replacedKey,
};

test('the credential table lists every route', () => {
  expect(Object.keys(ROUTE_CREDENTIALS).sort()).toEqual(listServerRoutes());
});

describe.each(Object.entries(ROUTE_CREDENTIALS).filter(([, kind]) => kind !== 'none'))(
  '%s',
  (pattern, kind) => {
    const route = pattern.replace(':id', 'main').replace(':userId', 'meera');
    const credentials = {
      ...INVALID_CREDENTIALS,
      'the wrong kind of credential': kind === 'token' ? server.installationKey : token,
    };

    test.each(Object.entries(credentials))('rejects %s', async (_name, bearer) => {
      expect(await sendRequest(server, route, { bearer })).toMatchObject({
        status: 401,
        body: { code: 'unauthorized' },
      });
    });
  },
);

describe.each(['colleague', 'stranger'])('the token of a %s', (userId) => {
  test('lists no company', async () => {
    expect(await fetchCompanies(server, await fetchToken(server, userId))).toEqual([]);
  });

  test.each(['main', 'unknown', '%00'])('gets 403 for company %s', async (companyId) => {
    const response = await sendRequest(server, `GET /companies/${companyId}/snapshot`, {
      bearer: await fetchToken(server, userId),
    });
    expect(response).toMatchObject({ status: 403, body: { code: 'companyForbidden' } });
  });

  test('ends only itself at sign-out', async () => {
    await sendRequest(server, 'POST /auth/sign-out', { bearer: await fetchToken(server, userId) });
    expect(await fetchCompanies(server, token)).toHaveLength(1);
  });
});

describe('the key of another installation', () => {
  test.each([
    ['replace the company', () => pushBooks(otherDesktop, { company: { name: 'Theirs' } })],
    ['delete the company', () => otherDesktop.deleteCompany('main')],
    ['delete the user', () => otherDesktop.deleteUser('meera')],
  ])('cannot %s', async (_name, attempt) => {
    await attempt();
    expect(await fetchCompanies(server, token)).toMatchObject([{ name: 'Ours' }]);
  });

  test('gets 409 for a user ID that is taken', async () => {
    await expect(grantModules(otherDesktop, [], { userId: 'MEERA' })).rejects.toThrow('status 409');
  });
});
