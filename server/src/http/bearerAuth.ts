import { createMiddleware } from 'hono/factory';
import { HttpError } from './HttpError';

/** Sets `c.var.principal` to what `authenticate` finds for the bearer credential, or sends 401. */
export function requireBearer<Principal>(
  authenticate: (credential: string) => Promise<Principal | undefined>,
) {
  return createMiddleware<{ Variables: { principal: Principal } }>(async (c, next) => {
    const credential = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
    const principal = credential && (await authenticate(credential));
    if (!principal) {
      throw new HttpError('unauthorized', 'The bearer credential is missing, invalid or expired.');
    }
    c.set('principal', principal);
    await next();
  });
}
