import { readDatabaseUrl } from './config';
import { openDatabase, type Database } from './db/database';
import { issueKey, listInstallations, revokeKey } from './desktop/installations';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';

const USAGE = `Usage: npm run -s admin -- <command>
  issue-key "<name>"   Register a desktop installation, or replace its key
  list                 List the installations
  revoke "<name>"      Revoke an installation's key; its books and users stay`;

type Command = (database: Database) => Promise<string>;

function parseCommand([commandName, rawName, ...extraArguments]: string[]): Command {
  const name = extraArguments.length === 0 && rawName?.trim();
  if (commandName === 'issue-key' && name) {
    return async (database) =>
      `Key for "${name}". It is shown only once:\n${await issueKey(database, name)}`;
  }
  if (commandName === 'revoke' && name) {
    return async (database) => {
      await revokeKey(database, name);
      return `Revoked the key of "${name}".`;
    };
  }
  if (commandName === 'list') {
    return async (database) => {
      const lines = (await listInstallations(database)).map((installation) =>
        [
          installation.name,
          installation.keyHash ? 'active' : 'revoked',
          installation.keyIssuedAt.toISOString(),
        ].join('\t'),
      );
      return lines.join('\n') || 'No installations.';
    };
  }
  throw new Error(USAGE);
}

async function runAdminCommand(): Promise<void> {
  const runCommand = parseCommand(process.argv.slice(2));
  const database = await openDatabase(readDatabaseUrl(process.env), createLogger(process.stderr));
  console.log(await runCommand(database));
  await database.$client.end();
}

runAdminCommand().catch(exitWithError);
