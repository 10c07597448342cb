import { ERROR_STATUS } from '@carryfolio/contract/errors';
import { UNCOMPRESSED_LENGTH_HEADER } from '@carryfolio/contract/phoneApi';
import { sql } from 'drizzle-orm';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { createAuthRoutes } from './auth/routes';
import { createCompanyRoutes } from './companies/routes';
import { createDesktopRoutes } from './desktop/routes';
import { HttpError } from './http/HttpError';
import type { ServerContext } from './ServerContext';

function sendError(c: Context, error: HttpError): Response {
  if (error.code === 'unauthorized') c.header('WWW-Authenticate', 'Bearer');
  return c.json(error.toResponseBody(), ERROR_STATUS[error.code]);
}

export function createApp(context: ServerContext): Hono {
  const { config, database, logger } = context;
  const app = new Hono();

  app.use(async (c, next) => {
    const startTime = performance.now();
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    // The route pattern, unlike the path, contains no user ID or company id.
    logger.info(
      { method: c.req.method, route: routePath(c), status: c.res.status, durationMs },
      'request',
    );
  });
  if (config.corsOrigins.length > 0) {
    app.use(cors({ origin: config.corsOrigins, exposeHeaders: [UNCOMPRESSED_LENGTH_HEADER] }));
  }

  app.get('/health', async (c) => {
    await database.execute(sql`SELECT 1`).catch(() => {
      throw new HttpError('unavailable', 'The database is unreachable.');
    });
    return c.json({ status: 'ok' });
  });
  app.route('/auth', createAuthRoutes(context));
  app.route('/companies', createCompanyRoutes(context));
  app.route('/desktop', createDesktopRoutes(context));

  app.notFound((c) => sendError(c, new HttpError('notFound', 'No such route.')));
  app.onError((error, c) => {
    if (error instanceof HttpError) return sendError(c, error);
    logger.error({ error }, 'request failed');
    return sendError(c, new HttpError('internalError', 'Internal server error. Retry later.'));
  });
  return app;
}
