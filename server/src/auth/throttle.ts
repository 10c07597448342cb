import { hash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../db/database';
import { signInCounters } from '../db/schema';
import { HttpError } from '../http/HttpError';

export const MAX_FAILURES_PER_USER = 10;
export const MAX_FAILURES_PER_ADDRESS = 100;
const WINDOW_MINUTES = 15;

export interface SignInAttempt {
  userId: string;
  clientAddress: string;
}

const { attemptCount, expiresAt } = signInCounters;

// Hashed because a mistyped user ID is often a password.
const hashUserId = (userId: string) => hash('sha256', `user:${userId}`);
const hashClientAddress = (attempt: SignInAttempt) =>
  hash('sha256', `address:${attempt.clientAddress}`);

async function incrementCounter(transaction: Transaction, key: string, limit: number) {
  const windowEnd = sql`now() + make_interval(mins => ${WINDOW_MINUTES})`;
  const [counter] = await transaction
    .insert(signInCounters)
    .values({ key, attemptCount: 1, expiresAt: windowEnd })
    .onConflictDoUpdate({
      target: signInCounters.key,
      set: {
        attemptCount: sql`CASE WHEN ${expiresAt} > now() THEN ${attemptCount} + 1 ELSE 1 END`,
        expiresAt: sql`CASE WHEN ${expiresAt} > now() THEN ${expiresAt} ELSE ${windowEnd} END`,
      },
    })
    .returning();
  if (counter && counter.attemptCount > limit) {
    throw new HttpError(
      'tooManyAttempts',
      `Too many failed sign-ins. Retry in ${WINDOW_MINUTES} minutes.`,
    );
  }
}

/**
 * Counts `attempt` as a failure before its password is checked, so that parallel guesses cannot
 * exceed a limit. Past a limit it throws 429 and counts nothing.
 */
export async function recordAttempt(database: Database, attempt: SignInAttempt): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await incrementCounter(transaction, hashUserId(attempt.userId), MAX_FAILURES_PER_USER);
    await incrementCounter(transaction, hashClientAddress(attempt), MAX_FAILURES_PER_ADDRESS);
  });
}

export async function resetUserCounter(
  database: Database | Transaction,
  userId: string,
): Promise<void> {
  await database.delete(signInCounters).where(eq(signInCounters.key, hashUserId(userId)));
}

/** Resets the user's counter and removes `attempt` from the address's counter. */
export async function recordSuccess(database: Database, attempt: SignInAttempt): Promise<void> {
  await resetUserCounter(database, attempt.userId);
  await database
    .update(signInCounters)
    .set({ attemptCount: sql`greatest(${attemptCount} - 1, 0)` })
    .where(eq(signInCounters.key, hashClientAddress(attempt)));
}
