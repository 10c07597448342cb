import type { ErrorCode, ErrorResponse, Problem } from '@carryfolio/contract/errors';

/** An error whose message is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly problems?: Problem[],
  ) {
    super(message);
  }

  toResponseBody(): ErrorResponse {
    return { code: this.code, message: this.message, problems: this.problems };
  }
}
