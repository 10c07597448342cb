import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import type { Database } from './db/database';

export interface ServerContext {
  config: ServerConfig;
  database: Database;
  logger: Logger;
}
