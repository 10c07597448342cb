import type { ErrorSource } from '../../core/services';
import { getFailureKind } from '../sync/failures';
import type { Runtime } from './Runtime';

/** Sends a crash report and, if the cache is unreadable, shows the recovery screen. */
export function reportFailure(
  runtime: Pick<Runtime, 'companyStore' | 'services'>,
  error: unknown,
  source: ErrorSource,
): void {
  if (getFailureKind(error) === 'unreadable')
    runtime.companyStore.setState({ isCacheUnreadable: true });
  runtime.services.crashReporter.reportError(error, source);
}

/** Runs a storage operation whose failure is reported but does not stop the caller. */
export async function runBestEffort(
  runtime: Runtime,
  operation: () => Promise<void>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    reportFailure(runtime, error, 'storage');
  }
}
