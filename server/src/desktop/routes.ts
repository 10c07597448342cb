import { idField } from '@carryfolio/contract/push/fields';
import { userPushSchema } from '@carryfolio/contract/push/schemas';
import { Hono, type Context } from 'hono';
import { normalizeUserId } from '../auth/userId';
import { HttpError } from '../http/HttpError';
import { getRequestBody, readJson } from '../http/requestBody';
import { parseInput } from '../http/validation';
import type { ServerContext } from '../ServerContext';
import { allocateSequence, deleteCompany, replaceCompany, type CompanyKey } from './companies';
import { dispatchPush } from './dispatchPush';
import { requireInstallation } from './installations';
import { deleteUser, replaceUser, type UserKey } from './users';

const MAX_USER_BYTES = 1024 * 1024;

type DesktopContext = Context<{ Variables: { principal: { installationId: string } } }>;

function parsePathId(c: DesktopContext, parameterName: string): string {
  try {
    // Hono leaves an invalid escape undecoded, which would store a garbled id.
    decodeURIComponent(c.req.url);
  } catch {
    throw new HttpError('badRequest', `${parameterName} must be percent-encoded UTF-8.`);
  }
  return parseInput(idField, c.req.param(parameterName), [parameterName]);
}

function getCompanyKey(c: DesktopContext): CompanyKey {
  return { ...c.var.principal, companyId: parsePathId(c, 'id') };
}

function getUserKey(c: DesktopContext): UserKey {
  const userId = parsePathId(c, 'userId');
  return { ...c.var.principal, userId: normalizeUserId(userId) };
}

export function createDesktopRoutes({ database }: ServerContext) {
  return new Hono()
    .use(requireInstallation(database))
    .put('/companies/:id', async (c) => {
      const key = getCompanyKey(c);
      const sequence = await allocateSequence(database, key);
      const snapshot = await dispatchPush(c, key.installationId);
      await replaceCompany(database, key, sequence, snapshot);
      return c.json({ id: key.companyId, ...snapshot.company });
    })
    .delete('/companies/:id', async (c) => {
      await deleteCompany(database, getCompanyKey(c));
      return c.body(null, 204);
    })
    .put('/users/:userId', async (c) => {
      const key = getUserKey(c);
      const push = parseInput(userPushSchema, await readJson(getRequestBody(c, MAX_USER_BYTES)));
      await replaceUser(database, key, push);
      return c.json({ userId: key.userId });
    })
    .delete('/users/:userId', async (c) => {
      await deleteUser(database, getUserKey(c));
      return c.body(null, 204);
    });
}
