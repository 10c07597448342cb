import { MILLISECONDS_PER_DAY } from '@carryfolio/contract/calendarDay';
import type { CachedCompany } from '../../local-db/Cache';
import type { SyncState } from './syncStore';

export type SyncStatus = 'never' | 'downloading' | 'ready' | 'stale' | 'failed';

export interface CompanySyncState {
  status: SyncStatus;
  /** A failure kind while `status` is "failed". */
  lastError: string | null;
  /** Download progress, when known. */
  percent: number | null;
  /** True after 24 hours without a sync, whatever `status` is. */
  isStale: boolean;
}

export function getCompanySyncState(
  company: CachedCompany,
  sync: SyncState,
  now: number,
): CompanySyncState {
  const isStale = company.syncedAt !== null && now - company.syncedAt >= MILLISECONDS_PER_DAY;
  const idle = { lastError: null, percent: null, isStale };
  if (sync.download?.companyId === company.id)
    return { ...idle, status: 'downloading', percent: sync.download.percent };
  if (sync.requestedIds.includes(company.id)) return { ...idle, status: 'downloading' };

  const lastError = sync.failures.get(company.id) ?? company.lastError;
  if (lastError !== null) return { ...idle, status: 'failed', lastError };
  if (!company.isDownloaded) return { ...idle, status: 'never' };
  return { ...idle, status: isStale ? 'stale' : 'ready' };
}

export function describeDownload(percent: number | null): string {
  return percent === null ? 'Downloading…' : `Downloading… ${percent}%`;
}
