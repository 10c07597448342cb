import type { IconName } from '../../components/Icon';
import { formatRelativeDateTime } from '../../core/format/dates';
import { useToday } from '../../features/runtime/useRuntime';
import { useCompanySyncState, useIsOnline } from '../../features/sync/useSync';
import type { CachedCompany } from '../../local-db/Cache';
import type { Tone } from '../../theme/tokens';

export interface SyncSummary {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** Describes how current a company's data is. The tone is "good" only if nothing is wrong. */
export function useSyncSummary(company: CachedCompany): SyncSummary {
  const { status, isStale } = useCompanySyncState(company);
  const isOnline = useIsOnline();
  const today = useToday();
  if (company.syncedAt === null)
    return { label: 'Not downloaded yet', tone: 'muted', icon: 'cloud-download-outline' };

  const time = formatRelativeDateTime(company.syncedAt, today);
  if (!isOnline) {
    return {
      label: `Offline — showing data from ${time}.`,
      tone: isStale ? 'amber' : 'muted',
      icon: 'cloud-offline-outline',
    };
  }
  if (status === 'failed') {
    return {
      label: `Sync failed — showing data from ${time}.`,
      tone: isStale ? 'amber' : 'bad',
      icon: 'alert-circle-outline',
    };
  }
  if (isStale)
    return { label: `Out of date — last synced ${time}`, tone: 'amber', icon: 'time-outline' };
  return { label: `Synced ${time}`, tone: 'good', icon: 'checkmark-circle-outline' };
}
