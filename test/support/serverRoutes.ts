import { createApp } from '@carryfolio/server/createApp';

/** Returns each route as its method and path pattern, sorted. */
export function listServerRoutes() {
  const { routes } = createApp({ config: { corsOrigins: [] } });
  const handlers = routes.filter(({ method }) => method !== 'ALL');
  return [...new Set(handlers.map(({ method, path }) => `${method} ${path}`))].sort();
}
