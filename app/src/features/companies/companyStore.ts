import { createStore } from 'zustand/vanilla';
import type { CachedCompany } from '../../local-db/Cache';

/** An in-memory copy of the cache's company list, so that navigation can read it synchronously. */
export interface CompanyState {
  companies: CachedCompany[];
  /** Modules by company id from the server's latest reply, or null before the first one. */
  grants: Map<string, string[]> | null;
  isCacheUnreadable: boolean;
}

export function createCompanyStore() {
  return createStore<CompanyState>(() => ({
    companies: [],
    grants: null,
    isCacheUnreadable: false,
  }));
}

/** The prefix of every React Query key that holds accounting data. */
export const BOOKS_QUERY_KEY = ['books'];
