import { readServerConfig } from './config';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const logger = createLogger();
  const server = await startServer(readServerConfig(process.env), logger);
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ port: server.port }, 'listening');

  logger.info({ signal: await stopSignal }, 'stopping');
  await server.stop();
  logger.info('stopped');
}

runServer().catch(exitWithError);
