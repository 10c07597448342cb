import { randomUUID } from 'node:crypto';
import { normalizeModules } from '@carryfolio/contract/modules';
import type { UserPush } from '@carryfolio/contract/push/schemas';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { resetUserCounter } from '../auth/throttle';
import { acquireLock, runTransaction, type Database } from '../db/database';
import { permissions, sessions, users } from '../db/schema';
import { HttpError } from '../http/HttpError';
import { assertNoProblems, createValidationError } from '../http/validation';
import { findDuplicates } from './integrity';

export interface UserKey {
  installationId: string;
  userId: string;
}

/** Keeps `currentHash` when the password is absent or unchanged, so that sessions survive. */
async function resolvePasswordHash(
  password: UserPush['password'],
  currentHash: string | undefined,
): Promise<string> {
  if (currentHash && (!password || (await verify(currentHash, password)))) return currentHash;
  if (!password)
    throw createValidationError([{ path: 'password', message: 'Required for a new user.' }]);
  return hash(password);
}

export async function replaceUser(database: Database, key: UserKey, push: UserPush): Promise<void> {
  assertNoProblems(findDuplicates('permissions', push.permissions, 'companyId'));
  await runTransaction(database, async (transaction) => {
    await acquireLock(transaction, `user:${key.userId}`);
    const [existing] = await transaction
      .select()
      .from(users)
      .where(eq(users.userId, key.userId))
      .for('update');
    if (existing && existing.installationId !== key.installationId) {
      throw new HttpError('userIdTaken', 'Another installation has this user ID.');
    }

    const authUid = existing?.authUid ?? randomUUID();
    const passwordHash = await resolvePasswordHash(push.password, existing?.passwordHash);
    const fields = { displayName: push.displayName, passwordHash };
    await transaction
      .insert(users)
      .values({ authUid, ...key, ...fields })
      .onConflictDoUpdate({ target: users.authUid, set: fields });
    if (passwordHash !== existing?.passwordHash) {
      await transaction.delete(sessions).where(eq(sessions.authUid, authUid));
      await resetUserCounter(transaction, key.userId);
    }

    await transaction.delete(permissions).where(eq(permissions.authUid, authUid));
    for (const { companyId, modules } of push.permissions) {
      await transaction
        .insert(permissions)
        .values({ authUid, companyId, modules: normalizeModules(modules) });
    }
  });
}

export async function deleteUser(database: Database, key: UserKey): Promise<void> {
  await database
    .delete(users)
    .where(and(eq(users.installationId, key.installationId), eq(users.userId, key.userId)));
}
