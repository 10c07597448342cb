import { idField } from '@carryfolio/contract/push/fields';
import { userPushSchema } from '@carryfolio/contract/push/schemas';
import { Hono, type Context } from 'hono';
import { normalizeUserId } from '../auth/userId';
import { getRequestBody, readJson } from '../http/requestBody';
import { parseInput } from '../http/validation';
import type { ServerContext } from '../ServerContext';
import { deleteCompany, replaceCompany, type CompanyKey } from './companies';
import { dispatchPush } from './dispatchPush';
import { requireInstallation } from './installations';
import { deleteUser, replaceUser, type UserKey } from './users';

const MAX_USER_BYTES = 1024 * 1024;

type DesktopContext = Context<{ Variables: { principal: { installationId: string } } }>;

function getCompanyKey(c: DesktopContext): CompanyKey {
  return { ...c.var.principal, companyId: parseInput(idField, c.req.param('id'), ['id']) };
}

function getUserKey(c: DesktopContext): UserKey {
  const userId = parseInput(idField, c.req.param('userId'), ['userId']);
  return { ...c.var.principal, userId: normalizeUserId(userId) };
}

export function createDesktopRoutes({ database }: ServerContext) {
  return new Hono()
    .use(requireInstallation(database))
    .put('/companies/:id', async (c) => {
      const key = getCompanyKey(c);
      const snapshot = await dispatchPush(c);
      await replaceCompany(database, key, snapshot);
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
