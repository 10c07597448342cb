import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import PQueue from 'p-queue';
import type { Database } from '../db/database';
import { users } from '../db/schema';
import { recordAttempt, recordSuccess, type SignInAttempt } from './throttle';

export type User = typeof users.$inferSelect;

// An attempt counts as a failure while it runs, so a burst of valid ones must not run at once.
const verificationQueue = new PQueue({ concurrency: 3 });

async function findUser(database: Database, userId: string): Promise<User | undefined> {
  // PostgreSQL rejects NUL in a text parameter.
  if (userId.includes('\0')) return undefined;
  const [user] = await database.select().from(users).where(eq(users.userId, userId));
  return user;
}

/** Returns the user if `password` matches. Throws 429 when the attempt is throttled. */
export function verifyCredentials(
  database: Database,
  attempt: SignInAttempt,
  password: string,
): Promise<User | undefined> {
  return verificationQueue.add(async () => {
    await recordAttempt(database, attempt);
    const user = await findUser(database, attempt.userId);
    if (!user) {
      // Takes as long as a verification, so that timing does not reveal which user IDs exist.
      await hash(password);
      return undefined;
    }
    if (!(await verify(user.passwordHash, password))) return undefined;
    await recordSuccess(database, attempt);
    return user;
  });
}
