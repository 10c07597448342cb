import { credentialsSchema, type SignInResponse } from '@carryfolio/contract/phoneApi';
import { Hono } from 'hono';
import { listCompanies } from '../companies/companyAccess';
import { getClientAddress } from '../http/clientAddress';
import { HttpError } from '../http/HttpError';
import { getRequestBody, readJson } from '../http/requestBody';
import { parseInput } from '../http/validation';
import type { ServerContext } from '../ServerContext';
import { createSession, deleteSession, requireSession } from './sessions';
import { normalizeUserId } from './userId';
import { verifyCredentials } from './verifyCredentials';

const MAX_SIGN_IN_BYTES = 16 * 1024;

export function createAuthRoutes(context: ServerContext) {
  const { config, database } = context;
  return new Hono()
    .post('/sign-in', async (c) => {
      const credentials = parseInput(
        credentialsSchema,
        await readJson(getRequestBody(c, MAX_SIGN_IN_BYTES)),
      );
      const attempt = {
        userId: normalizeUserId(credentials.userId),
        clientAddress: getClientAddress(c, config.trustedProxyCount),
      };
      const user = await verifyCredentials(database, attempt, credentials.password);
      const session = user && (await createSession(context, user));
      if (!user || !session)
        throw new HttpError('invalidCredentials', 'User ID or password is incorrect.');
      return c.json<SignInResponse>({
        token: session.token,
        displayName: user.displayName,
        authUid: user.authUid,
        expiresAt: session.expiresAt.toISOString(),
        companies: await listCompanies(database, user),
      });
    })
    .post('/sign-out', requireSession(context), async (c) => {
      await deleteSession(context, c.var.principal.sessionId);
      return c.body(null, 204);
    });
}
