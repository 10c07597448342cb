import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { sign, verify } from 'hono/jwt';
import { z } from 'zod';
import { runTransaction } from '../db/database';
import { sessions, users } from '../db/schema';
import { requireBearer } from '../http/bearerAuth';
import type { ServerContext } from '../ServerContext';
import type { User } from './verifyCredentials';

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;
const TOKEN_ALGORITHM = 'HS256';
const claimsSchema = z.object({ jti: z.uuid(), exp: z.number() });

export interface Session {
  sessionId: string;
  authUid: string;
  userId: string;
  installationId: string;
}

/** Returns undefined if the user was removed or the password changed since `user` was read. */
export function createSession({ config, database }: ServerContext, user: User) {
  return runTransaction(database, async (transaction) => {
    const [unchangedUser] = await transaction
      .select({ authUid: users.authUid })
      .from(users)
      .where(and(eq(users.authUid, user.authUid), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchangedUser) return undefined;

    const claims = {
      jti: randomUUID(),
      sub: user.authUid,
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
    };
    const expiresAt = new Date(claims.exp * 1000);
    await transaction.insert(sessions).values({ id: claims.jti, authUid: user.authUid, expiresAt });
    return { token: await sign(claims, config.tokenSecret, TOKEN_ALGORITHM), expiresAt };
  });
}

export async function deleteSession({ database }: ServerContext, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

export function requireSession({ config, database }: ServerContext) {
  return requireBearer<Session>(async (token) => {
    const payload = await verify(token, config.tokenSecret, TOKEN_ALGORITHM).catch(() => undefined);
    const claims = claimsSchema.safeParse(payload);
    if (!claims.success) return undefined;
    const [session] = await database
      .select({
        sessionId: sessions.id,
        authUid: users.authUid,
        userId: users.userId,
        installationId: users.installationId,
      })
      .from(sessions)
      .innerJoin(users, eq(users.authUid, sessions.authUid))
      .where(eq(sessions.id, claims.data.jti));
    return session;
  });
}
