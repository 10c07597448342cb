import { throwIfAborted } from '../../core/abort';
import type { SnapshotDownload } from '../../core/api/ApiClient';
import type { CachedCompany } from '../../local-db/Cache';
import {
  applyCompanyList,
  eraseObsoleteData,
  refreshBooks,
  reloadCompanies,
  removeCompany,
} from '../companies/companyActions';
import { reportFailure, runBestEffort } from '../runtime/failureHandling';
import type { Runtime } from '../runtime/Runtime';
import { discardToken } from '../session/sessionActions';
import { getFailureKind } from './failures';
import { finishCompany } from './syncStore';

interface SyncRun {
  runtime: Runtime;
  token: string;
  signal: AbortSignal;
}

/** Returns the companies to sync: first downloads, then the open company, then the others. */
function listTargets({ companyStore, settingsStore, syncStore }: Runtime): CachedCompany[] {
  const { companies } = companyStore.getState();
  const { lastCompanyId } = settingsStore.getState();
  const { requestedIds } = syncStore.getState();
  const downloaded = companies.filter((company) => company.isDownloaded);
  return [
    ...new Set([
      ...companies.filter(({ id }) => requestedIds.includes(id)),
      ...downloaded.filter(({ id }) => id === lastCompanyId),
      ...downloaded,
    ]),
  ];
}

async function* trackProgress(
  { chunks, byteLength }: SnapshotDownload,
  onProgress: (percent: number) => void,
) {
  let receivedBytes = 0;
  let reportedPercent = 0;
  for await (const chunk of chunks) {
    yield chunk;
    receivedBytes += chunk.length;
    const percent = byteLength ? Math.floor((receivedBytes / byteLength) * 100) : 0;
    if (percent > reportedPercent) onProgress(percent);
    reportedPercent = percent;
  }
}

async function downloadCompany({ runtime, token, signal }: SyncRun, companyId: string) {
  const { cache, services, syncStore } = runtime;
  const setProgress = (percent: number | null) => {
    throwIfAborted(signal);
    syncStore.setState({ download: { companyId, percent } });
  };
  setProgress(null);
  const syncedAt = services.clock.now();
  const download = await services.apiClient.downloadSnapshot(token, companyId, signal);
  await cache.storeSnapshot({
    companyId,
    chunks: trackProgress(download, setProgress),
    signal,
    syncedAt,
  });
}

async function handleFailure(
  { runtime, signal }: SyncRun,
  error: unknown,
  companies: CachedCompany[],
) {
  throwIfAborted(signal);
  const kind = getFailureKind(error);
  if (kind === 'unauthorized') return discardToken(runtime);
  if (kind === 'offline') runtime.connectivityStore.setState({ isOnline: false });
  else if (kind !== 'companyForbidden') reportFailure(runtime, error, 'sync');

  for (const { id } of companies) {
    throwIfAborted(signal);
    finishCompany(runtime.syncStore, id, kind);
    await runBestEffort(runtime, () => runtime.cache.recordSyncFailure(id, kind));
  }
}

async function syncCompany(run: SyncRun, company: CachedCompany) {
  const { runtime, signal } = run;
  try {
    if (company.needsDownload) await downloadCompany(run, company.id);
    else await runtime.cache.recordSyncSuccess(company.id, runtime.services.clock.now());
    await reloadCompanies(runtime);
    if (company.needsDownload) await refreshBooks(runtime, company.id);
    throwIfAborted(signal);
    finishCompany(runtime.syncStore, company.id, null);
    runtime.connectivityStore.setState({ isOnline: true });
  } catch (error) {
    throwIfAborted(signal);
    if (getFailureKind(error) === 'companyForbidden') {
      await runBestEffort(runtime, () => removeCompany(runtime, company.id));
    }
    await handleFailure(run, error, [company]);
  }
}

/** Returns whether the list was fetched and stored. */
async function syncCompanyList(run: SyncRun): Promise<boolean> {
  const { runtime, token, signal } = run;
  try {
    const companies = await runtime.services.apiClient.listCompanies(token, signal);
    throwIfAborted(signal);
    runtime.connectivityStore.setState({ isOnline: true });
    runtime.syncStore.setState({ listFailure: null });
    await applyCompanyList(runtime, companies);
    return true;
  } catch (error) {
    throwIfAborted(signal);
    runtime.syncStore.setState({ listFailure: getFailureKind(error) });
    await handleFailure(run, error, listTargets(runtime));
    return false;
  }
}

/** Records failures in the stores and rejects only when `run.signal` is aborted. */
export async function runSync(run: SyncRun): Promise<void> {
  const { runtime, signal } = run;
  const hasList = await syncCompanyList(run);
  const visitedIds = new Set<string>();
  while (true) {
    throwIfAborted(signal);
    await eraseObsoleteData(runtime);
    throwIfAborted(signal);
    // The targets are listed anew each time, because the user can open a company meanwhile.
    const company = listTargets(runtime).find(({ id }) => !visitedIds.has(id));
    if (!hasList || !company) return;
    visitedIds.add(company.id);
    await syncCompany(run, company);
  }
}
