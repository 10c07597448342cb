import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { FailureKind } from './failures';

export const SYNC_QUERY_KEY = ['sync'];

export interface SyncState {
  /** Companies that the user opened and that wait for their first download. */
  requestedIds: string[];
  download: { companyId: string; percent: number | null } | null;
  /** Why the latest request for the company list failed. */
  listFailure: FailureKind | null;
  /** Failures by company id. The cache records them too, but cannot when the disk is full. */
  failures: Map<string, FailureKind>;
}

export function createSyncStore() {
  return createStore<SyncState>(() => ({
    requestedIds: [],
    download: null,
    listFailure: null,
    failures: new Map(),
  }));
}

export type SyncStore = ReturnType<typeof createSyncStore>;

/** Aborts the running sync at once. It writes nothing afterwards. */
export function cancelSync({
  queryClient,
  syncStore,
}: {
  queryClient: QueryClient;
  syncStore: SyncStore;
}): void {
  void queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY });
  syncStore.setState(syncStore.getInitialState());
}

/** Records the outcome of one company's sync. `failure` is null on success. */
export function finishCompany(
  syncStore: SyncStore,
  companyId: string,
  failure: FailureKind | null,
): void {
  const state = syncStore.getState();
  const failures = new Map(state.failures);
  if (failure) failures.set(companyId, failure);
  else failures.delete(companyId);
  syncStore.setState({
    failures,
    download: null,
    requestedIds: state.requestedIds.filter((id) => id !== companyId),
  });
}
