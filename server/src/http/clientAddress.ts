import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Counts from the end of X-Forwarded-For, because a client controls its leading entries. */
export function getClientAddress(c: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(c).remote.address ?? '';
  if (trustedProxyCount === 0) return socketAddress;
  return (
    c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount)?.trim() ?? socketAddress
  );
}
