import { useStore } from 'zustand';
import { useNow, useRuntime } from '../runtime/useRuntime';
import type { Session } from './sessionStore';
import { isTokenExpiring } from './tokenExpiry';

export function useSession(): Session | null {
  return useStore(useRuntime().sessionStore, (state) => state.session);
}

export function useIsSignedIn(): boolean {
  return useStore(useRuntime().authStore, (state) => state.token !== null);
}

export function useIsTokenExpiring(): boolean {
  const now = useNow();
  const token = useStore(useRuntime().authStore, (state) => state.token);
  return token !== null && isTokenExpiring(token, now);
}
