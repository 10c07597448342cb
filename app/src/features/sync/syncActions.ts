import { CancelledError } from '@tanstack/react-query';
import type { Runtime } from '../runtime/Runtime';
import { runSync } from './runSync';
import { SYNC_QUERY_KEY } from './syncStore';

/** Starts a sync, or joins the running one. Resolves when it ends, whatever the outcome. */
export async function requestSync(runtime: Runtime): Promise<void> {
  const { token } = runtime.authStore.getState();
  if (token === null) return;
  try {
    await runtime.queryClient.fetchQuery({
      queryKey: SYNC_QUERY_KEY,
      queryFn: ({ signal }) => runSync({ runtime, token, signal }).then(() => null),
      staleTime: 0,
    });
  } catch (error) {
    if (!(error instanceof CancelledError)) throw error;
  }
}

/** Downloads a company for the first time and returns whether that succeeded. */
export async function requestDownload(runtime: Runtime, companyId: string): Promise<boolean> {
  const { companyStore, syncStore } = runtime;
  syncStore.setState(({ requestedIds }) => ({ requestedIds: [...requestedIds, companyId] }));
  await requestSync(runtime);
  // The joined sync may have been past its last company already.
  if (syncStore.getState().requestedIds.includes(companyId)) await requestSync(runtime);
  return companyStore
    .getState()
    .companies.some(({ id, isDownloaded }) => id === companyId && isDownloaded);
}

/** A sync that began on the lost connection may still fail, so a new one follows it. */
export async function syncAfterReconnect(runtime: Runtime): Promise<void> {
  if (runtime.queryClient.isFetching({ queryKey: SYNC_QUERY_KEY })) await requestSync(runtime);
  await requestSync(runtime);
}
