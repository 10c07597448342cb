import { useIsFetching } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { CachedCompany } from '../../local-db/Cache';
import { useNow, useRuntime } from '../runtime/useRuntime';
import { getCompanySyncState, type CompanySyncState } from './syncStatus';
import { SYNC_QUERY_KEY } from './syncStore';

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivityStore, (state) => state.isOnline);
}

export function useIsSyncing(): boolean {
  return useIsFetching({ queryKey: SYNC_QUERY_KEY }) > 0;
}

export function useCompanySyncState(company: CachedCompany): CompanySyncState {
  return getCompanySyncState(company, useStore(useRuntime().syncStore), useNow());
}
