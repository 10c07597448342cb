import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { CachedCompany } from '../../local-db/Cache';
import { useRuntime } from '../runtime/useRuntime';
import { useSetting } from '../settings/useSetting';

export const OpenCompanyContext = createContext<CachedCompany | null>(null);

/** Returns the selected company if it is downloaded and still granted. */
export function useSelectedCompany(): CachedCompany | null {
  const lastCompanyId = useSetting('lastCompanyId');
  return useStore(
    useRuntime().companyStore,
    ({ companies }) =>
      companies.find(({ id, isDownloaded }) => id === lastCompanyId && isDownloaded) ?? null,
  );
}

/** Returns the company that the permission gate provides. */
export function useOpenCompany(): CachedCompany {
  const company = useContext(OpenCompanyContext);
  if (!company) throw new Error('useOpenCompany requires an OpenCompanyContext provider.');
  return company;
}
