function describeError(error: unknown): string {
  // Node reports a refused connection to a dual-stack host as an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\nCause: ${describeError(error.cause)}` : error.message;
}

/** Ends a command-line entry point with a message in place of a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
