import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import { createApp } from './createApp';
import { openDatabase } from './db/database';
import { deleteExpiredRows } from './db/deleteExpiredRows';

const CLEANUP_INTERVAL_MS = 5 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 60_000;
const IDLE_POLL_INTERVAL_MS = 50;

interface RunningServer {
  port: number;
  /** Stops accepting connections, waits for running requests and closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(config: ServerConfig, logger: Logger): Promise<RunningServer> {
  const database = await openDatabase(config.databaseUrl, logger);
  const server = createServer(getRequestListener(createApp({ config, database, logger }).fetch));
  await once(server.listen(config.port, config.host), 'listening');

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error) => logger.warn({ error }, 'cleanup failed'));
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(cleanupTimer);
      // close() leaves a keep-alive connection open if it becomes idle after the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      await database.$client.end();
    },
  };
}
