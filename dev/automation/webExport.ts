import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { runExpo } from '../launcher/expo';

export const WEB_EXPORT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/** Builds the dev entry point for the browser in production mode and serves it on loopback. */
export async function serveWebExport() {
  await runExpo('dev', ['export', '--platform', 'web']);
  const { fetch } = new Hono().use(serveStatic({ root: WEB_EXPORT_DIRECTORY }));
  const server = serve({ fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}
