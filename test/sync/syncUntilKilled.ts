import { createSqliteCache } from '@carryfolio/app/src/local-db/sqliteCache';
import { createNodeDatabaseFile } from '@carryfolio/dev/fixtures/nodeDatabaseFile';
import { createReadStream } from 'node:fs';
import { interceptStorage } from '../support/interceptStorage';

// A child process that stores a snapshot and kills itself before storage call `killIndex`.

const [databasePath, snapshotPath, killIndex] = process.argv.slice(2);
const databaseFile = interceptStorage(createNodeDatabaseFile(databasePath));
let callCount = 0;
databaseFile.beforeCall = () => {
  if (callCount++ === Number(killIndex)) process.kill(process.pid, 'SIGKILL');
};

const cache = createSqliteCache(databaseFile);
await cache.storeSnapshot({
  companyId: 'main',
  chunks: createReadStream(snapshotPath),
  signal: new AbortController().signal,
  syncedAt: Date.now(),
});
await cache.eraseObsoleteData();
