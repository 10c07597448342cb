import type { ErrorEvent, Exception } from '@sentry/react-native';

/** The messages of `ApiError` and `CacheError`, which hold only a failure kind. */
const SAFE_MESSAGE = /^(API request|Cache operation) failed: kind=[a-zA-Z]+$/;

function scrubException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: SAFE_MESSAGE.test(value) ? value : '[removed]',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames
        // The stack parser can mistake a line of a multi-line message for a frame.
        ?.filter((frame) => frame.lineno !== undefined && frame.colno !== undefined)
        .map(({ filename, function: functionName, lineno, colno, in_app }) => ({
          filename,
          function: functionName,
          lineno,
          colno,
          in_app,
        })),
    },
  };
}

/** Copies only the fields that cannot hold accounting data. Everything else is dropped. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    tags: { source: event.tags?.source },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
