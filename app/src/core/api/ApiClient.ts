import type { Credentials, ListedCompany, SignInResponse } from '@carryfolio/contract/phoneApi';

export interface SnapshotDownload {
  /** Total size of `chunks` in bytes, or null when the response does not state it. */
  byteLength: number | null;
  /** The decompressed body, split at arbitrary byte offsets. Iteration can throw `ApiError`. */
  chunks: AsyncIterable<Uint8Array>;
}

/** The app's view of the server. Methods reject with `ApiError`, or `AbortError` after an abort. */
export interface ApiClient {
  signIn(credentials: Credentials): Promise<SignInResponse>;
  signOut(token: string): Promise<void>;
  listCompanies(token: string, signal: AbortSignal): Promise<ListedCompany[]>;
  downloadSnapshot(
    token: string,
    companyId: string,
    signal: AbortSignal,
  ): Promise<SnapshotDownload>;
}
