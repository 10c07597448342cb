import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the message, because Drizzle, pg and JSON.parse quote their input in it. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Writes one JSON object per line, by default to standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    {
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { error: serializeError },
    },
    destination,
  );
}
