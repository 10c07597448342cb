import { intersectModules } from '@carryfolio/contract/modules';
import type { ListedCompany } from '@carryfolio/contract/phoneApi';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { CachedCompany } from '../../local-db/Cache';
import { runBestEffort } from '../runtime/failureHandling';
import type { Runtime } from '../runtime/Runtime';
import { cancelSync } from '../sync/syncStore';
import { BOOKS_QUERY_KEY } from './companyStore';

/** Applies `grants` in memory, so that a removal takes effect even when the disk is full. */
function setCompanies({ companyStore, queryClient }: Runtime, cachedCompanies: CachedCompany[]) {
  const { companies: previous, grants } = companyStore.getState();
  const companies = cachedCompanies.flatMap((company) => {
    const granted = grants ? grants.get(company.id) : company.modules;
    return granted ? { ...company, modules: intersectModules(company.modules, granted) } : [];
  });
  companyStore.setState({ companies: replaceEqualDeep(previous, companies) });

  const reducedCompanies = previous.filter(({ id, modules }) => {
    const remainingModules = companies.find((company) => company.id === id)?.modules ?? [];
    return modules.some((module) => !remainingModules.includes(module));
  });
  for (const { id } of reducedCompanies)
    queryClient.removeQueries({ queryKey: [...BOOKS_QUERY_KEY, id] });
  return { hasLostAccess: reducedCompanies.length > 0 };
}

/** If a loss of access cannot be saved, a restart would undo it, so the cache is deleted. */
async function saveAccess(
  runtime: Runtime,
  hasLostAccess: boolean,
  writeToCache: () => Promise<void>,
) {
  try {
    await writeToCache();
  } catch (error) {
    if (hasLostAccess) {
      await runtime.cache.deleteDatabase();
      await reloadCompanies(runtime);
    }
    throw error;
  }
}

function setGrants(runtime: Runtime, companies: Pick<ListedCompany, 'id' | 'modules'>[]) {
  runtime.companyStore.setState({
    grants: new Map(companies.map(({ id, modules }) => [id, modules])),
  });
  return setCompanies(runtime, runtime.companyStore.getState().companies);
}

export async function reloadCompanies(runtime: Runtime): Promise<void> {
  try {
    setCompanies(runtime, await runtime.cache.listCompanies());
  } catch (error) {
    runtime.companyStore.setState({ isCacheUnreadable: true });
    throw error;
  }
}

export async function applyCompanyList(
  runtime: Runtime,
  companies: ListedCompany[],
): Promise<void> {
  const { hasLostAccess } = setGrants(runtime, companies);
  await saveAccess(runtime, hasLostAccess, () => runtime.cache.applyCompanyList(companies));
  await reloadCompanies(runtime);
}

export async function removeCompany(runtime: Runtime, companyId: string): Promise<void> {
  const { companies, grants } = runtime.companyStore.getState();
  grants?.delete(companyId);
  const { hasLostAccess } = setCompanies(runtime, companies);
  await saveAccess(runtime, hasLostAccess, () => runtime.cache.removeCompany(companyId));
}

/** Drops all accounting data from memory and keeps a pending reload from restoring it. */
export function clearCompanyState(runtime: Runtime): void {
  setGrants(runtime, []);
  runtime.companyStore.setState({ isCacheUnreadable: false });
}

/** Makes open screens read the company's published snapshot again. */
export async function refreshBooks({ queryClient }: Runtime, companyId: string): Promise<void> {
  const filters = { queryKey: [...BOOKS_QUERY_KEY, companyId] };
  // Invalidation alone lets a query's first read finish with the replaced snapshot's rows.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function eraseObsoleteData(runtime: Runtime): Promise<void> {
  return runBestEffort(runtime, async () => {
    for (const companyId of await runtime.cache.eraseObsoleteData())
      await refreshBooks(runtime, companyId);
  });
}

/** The selection holds in memory even if it cannot be saved. */
export function selectCompany(runtime: Runtime, companyId: string | null): Promise<void> {
  return runBestEffort(runtime, () =>
    runtime.settingsStore.update(() => ({ lastCompanyId: companyId }), { revertsOnFailure: false }),
  );
}

export async function clearCachedData(runtime: Runtime): Promise<void> {
  cancelSync(runtime);
  try {
    await runtime.services.temporaryFiles.deleteAll();
    await runtime.cache.clearSnapshots();
  } catch {
    // Erasing rows needs journal space and a readable file. Deleting the file needs neither.
    await runtime.cache.deleteDatabase();
  }
  await selectCompany(runtime, null);
  await reopenCache(runtime);
}

export async function reopenCache(runtime: Runtime): Promise<void> {
  await reloadCompanies(runtime);
  runtime.companyStore.setState({ isCacheUnreadable: false });
}

/** Replaces an unreadable cache with an empty one. */
export async function replaceCache(runtime: Runtime): Promise<void> {
  cancelSync(runtime);
  await runtime.cache.deleteDatabase();
  await reopenCache(runtime);
}
