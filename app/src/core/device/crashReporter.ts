import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../services';
import { scrubEvent } from './scrubEvent';

/** Starts Sentry, which also captures unhandled errors. Without `dsn`, nothing is sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Native crashes bypass beforeSend, so breadcrumbs must never be recorded at all.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: scrubEvent,
  });
  return {
    reportError: (error, source) => void Sentry.captureException(error, { tags: { source } }),
  };
}
