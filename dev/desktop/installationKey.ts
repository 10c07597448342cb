import { openDatabase } from '@carryfolio/server/db/database';
import { issueKey } from '@carryfolio/server/desktop/installations';
import { createLogger } from '@carryfolio/server/logger';

/** Does what `npm run admin -- issue-key` does, without starting a process. */
export async function issueInstallationKey(databaseUrl: string, name: string): Promise<string> {
  const database = await openDatabase(databaseUrl, createLogger());
  const key = await issueKey(database, name);
  await database.$client.end();
  return key;
}
