import { hash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { installations } from '../db/schema';
import { requireBearer } from '../http/bearerAuth';

// A key has 256 random bits, so it needs no slow hash.
const hashKey = (key: string) => hash('sha256', key);

/** Registers the installation `name`, or replaces its key. Returns the new key. */
export async function issueKey(database: Database, name: string): Promise<string> {
  const key = `cfk_${randomBytes(32).toString('base64url')}`;
  const keyFields = { keyHash: hashKey(key), keyIssuedAt: new Date() };
  await database
    .insert(installations)
    .values({ name, ...keyFields })
    .onConflictDoUpdate({ target: installations.name, set: keyFields });
  return key;
}

export async function revokeKey(database: Database, name: string): Promise<void> {
  const { rowCount } = await database
    .update(installations)
    .set({ keyHash: null })
    .where(eq(installations.name, name));
  if (rowCount === 0) throw new Error(`No installation has name="${name}".`);
}

export function listInstallations(database: Database) {
  return database.select().from(installations).orderBy(installations.name);
}

export function requireInstallation(database: Database) {
  return requireBearer(async (key) => {
    const [installation] = await database
      .select({ installationId: installations.id })
      .from(installations)
      .where(eq(installations.keyHash, hashKey(key)));
    return installation;
  });
}
