import { ApiError, type ApiErrorKind } from '../../core/api/ApiError';
import { CacheError, type CacheErrorKind } from '../../local-db/CacheError';

export type FailureKind = ApiErrorKind | CacheErrorKind;

const WRONG_NETWORK_MESSAGE =
  'The reply was not what Carryfolio expected. If this Wi-Fi has a login page, sign in there, or try another network.';
const DEFAULT_MESSAGE = 'The data could not be saved on this phone. Try again.';

const FAILURE_MESSAGES: Partial<Record<string, string>> = {
  offline: 'No connection. Connect to the internet and try again.',
  timeout: 'The connection is too slow. Try again with a stronger signal or on Wi-Fi.',
  invalidCredentials: 'User ID or password is incorrect.',
  tooManyAttempts: 'Too many failed attempts. Wait 15 minutes and try again.',
  server: 'The server has a problem. Try again in a few minutes.',
  unexpectedResponse: WRONG_NETWORK_MESSAGE,
  invalidSnapshot: WRONG_NETWORK_MESSAGE,
  newerFormat: 'Update Carryfolio to get the latest data.',
  diskFull: 'This phone is out of storage. Free some space and try again.',
  unreadable: 'The saved data cannot be read. Download it again.',
} satisfies Partial<Record<FailureKind, string>>;

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof ApiError || error instanceof CacheError ? error.kind : 'storage';
}

export function getFailureMessage(failureKind: string): string {
  return FAILURE_MESSAGES[failureKind] ?? DEFAULT_MESSAGE;
}
