import { startTemporaryServer } from '@carryfolio/dev/fixtures/temporaryServer';
import { onTestFinished } from 'vitest';
import { grantModules, pushBooks } from './accounts';
import { fetchToken } from './http';

/** Starts a server for the running test, with one company and one signed-in user. */
export async function startSeededServer(partialBooks = {}, config = {}) {
  const server = await startTemporaryServer(config);
  onTestFinished(server.stop);
  await pushBooks(server.desktop, partialBooks);
  await grantModules(server.desktop);
  return { ...server, token: await fetchToken(server) };
}
