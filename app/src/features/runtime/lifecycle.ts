import { trackNetwork } from '../../connectivity/connectivityStore';
import type { Unsubscribe } from '../../core/services';
import { eraseObsoleteData } from '../companies/companyActions';
import { restoreSession } from '../session/sessionActions';
import { requestSync, syncAfterReconnect } from '../sync/syncActions';
import { runBestEffort } from './failureHandling';
import type { Runtime } from './Runtime';
import { trackTime } from './timeStore';

/** Loads what the first screen needs. It never waits for the network and never rejects. */
export async function restoreState(runtime: Runtime): Promise<void> {
  await Promise.all([
    runBestEffort(runtime, runtime.settingsStore.load),
    runBestEffort(runtime, runtime.templateStore.load),
    runBestEffort(runtime, () => restoreSession(runtime)),
  ]);
}

/** Starts the work that follows the clock, the network and the app's return to the foreground. */
export function startBackgroundWork(runtime: Runtime): Unsubscribe {
  const { appLifecycle, clock, networkMonitor, temporaryFiles } = runtime.services;
  function handleResume() {
    void requestSync(runtime);
    void runBestEffort(runtime, () => temporaryFiles.deleteExpired());
  }

  handleResume();
  if (runtime.sessionStore.getState().session) void eraseObsoleteData(runtime);
  const subscriptions = [
    trackTime(runtime.timeStore, clock, appLifecycle),
    trackNetwork(runtime.connectivityStore, networkMonitor, () => void syncAfterReconnect(runtime)),
    appLifecycle.subscribeToResume(handleResume),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
