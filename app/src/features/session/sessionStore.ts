import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoreDefinition } from '../../core/persistedStore';

const sessionSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  authUid: z.string(),
  lastSignIn: z.iso.datetime(),
});
export type Session = z.infer<typeof sessionSchema>;

export interface SessionState {
  /** The user who owns the cache. It outlives a rejected token and ends at sign-out. */
  session: Session | null;
}

export const SESSION_STORE: StoreDefinition<SessionState> = {
  key: 'carryfolio.session',
  schema: z.object({ session: sessionSchema.nullable() }),
  defaults: { session: null },
  migrations: [],
};

/** The in-memory copy of the token. The cache is visible only while it is set. */
export function createAuthStore() {
  return createStore<{ token: string | null }>(() => ({ token: null }));
}
