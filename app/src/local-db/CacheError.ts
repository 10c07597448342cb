export type CacheErrorKind =
  /** The download is truncated, malformed or describes another company. */
  | 'invalidSnapshot'
  /** The download has a newer format than this app reads. */
  | 'newerFormat'
  | 'diskFull'
  /** The database file is corrupt, has a newer schema, or has lost its encryption key. */
  | 'unreadable'
  /** `Cache.readSnapshot` was called for a company with no published snapshot. */
  | 'notDownloaded'
  /** Any other SQLite failure. */
  | 'storage';

export class CacheError extends Error {
  override readonly name = 'CacheError';
  readonly kind: CacheErrorKind;

  constructor(kind: CacheErrorKind, options?: ErrorOptions) {
    super(`Cache operation failed: kind=${kind}`, options);
    this.kind = kind;
  }
}

// expo-sqlite exposes SQLite's result code only as message text.
const SQLITE_MESSAGE_KINDS: [RegExp, CacheErrorKind][] = [
  [/disk is full/, 'diskFull'],
  [/not a database|disk image is malformed|malformed database schema|no such table/, 'unreadable'],
  [/malformed JSON|constraint failed|cannot store/, 'invalidSnapshot'],
];

export function toCacheError(error: unknown): CacheError {
  if (error instanceof CacheError) return error;
  const kind = SQLITE_MESSAGE_KINDS.find(([pattern]) => pattern.test(String(error)))?.[1];
  return new CacheError(kind ?? 'storage', { cause: error });
}
