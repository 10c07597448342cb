export type ApiErrorKind =
  | 'offline'
  | 'timeout'
  | 'invalidCredentials'
  | 'unauthorized'
  | 'companyForbidden'
  | 'tooManyAttempts'
  | 'server'
  /** The response did not come from our server, for example a captive portal's page. */
  | 'unexpectedResponse';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind) {
    super(`API request failed: kind=${kind}`);
    this.kind = kind;
  }
}
