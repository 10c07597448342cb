import { QueryClient } from '@tanstack/react-query';
import { createConnectivityStore } from '../../connectivity/connectivityStore';
import { createPersistedStore } from '../../core/persistedStore';
import type { Services } from '../../core/services';
import { createSqliteCache } from '../../local-db/sqliteCache';
import { createCompanyStore } from '../companies/companyStore';
import { TEMPLATE_STORE } from '../reminders/templateStore';
import { createAuthStore, SESSION_STORE } from '../session/sessionStore';
import { SETTINGS_STORE } from '../settings/settingsStore';
import { createSyncStore } from '../sync/syncStore';
import { createTimeStore } from './timeStore';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Reads are local, so they must not pause offline.
        networkMode: 'always',
        // Rows change only on a sync, and stay in memory only while a screen shows them.
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        structuralSharing: false,
      },
    },
  });
}

/** Creates all of the app's state. Nothing is held in module variables. */
export function createRuntime(services: Services) {
  return {
    services,
    cache: createSqliteCache(services.databaseFile),
    queryClient: createQueryClient(),
    sessionStore: createPersistedStore(services.keyValueStorage, SESSION_STORE),
    settingsStore: createPersistedStore(services.keyValueStorage, SETTINGS_STORE),
    templateStore: createPersistedStore(services.keyValueStorage, TEMPLATE_STORE),
    authStore: createAuthStore(),
    companyStore: createCompanyStore(),
    syncStore: createSyncStore(),
    connectivityStore: createConnectivityStore(),
    timeStore: createTimeStore(services.clock),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
