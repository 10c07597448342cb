import type { Credentials } from '@carryfolio/contract/phoneApi';
import {
  applyCompanyList,
  clearCompanyState,
  reloadCompanies,
  replaceCache,
} from '../companies/companyActions';
import { runBestEffort } from '../runtime/failureHandling';
import type { Runtime } from '../runtime/Runtime';
import { cancelSync } from '../sync/syncStore';

function hideCache(runtime: Runtime): void {
  cancelSync(runtime);
  runtime.authStore.setState({ token: null });
  clearCompanyState(runtime);
}

/** Attempts every step, then rejects if any failed. */
async function eraseUserData({ cache, services, sessionStore }: Runtime): Promise<void> {
  const deleteCredentials = () =>
    Promise.allSettled([
      sessionStore.update(() => ({ session: null })),
      services.tokenStore.deleteToken(),
    ]);

  // A start without a session runs this again, which finishes an interrupted run.
  await deleteCredentials();
  const fileResults = await Promise.allSettled([
    cache.deleteDatabase(),
    services.temporaryFiles.deleteAll(),
  ]);
  // On a full disk, the credentials can be deleted only after the files have freed some space.
  const credentialResults = await deleteCredentials();

  const failure = [...fileResults, ...credentialResults].find(
    (result) => result.status === 'rejected',
  );
  if (failure) throw failure.reason;
}

export async function restoreSession(runtime: Runtime): Promise<void> {
  await runtime.sessionStore.load();
  // This also deletes a token that the iOS keychain kept through an uninstall.
  if (!runtime.sessionStore.getState().session) return eraseUserData(runtime);

  const token = await runtime.services.tokenStore.readToken();
  if (token === null) return;
  runtime.authStore.setState({ token });
  await reloadCompanies(runtime);
}

export async function signIn(runtime: Runtime, credentials: Credentials): Promise<void> {
  const { services, sessionStore, settingsStore } = runtime;
  const { token, displayName, authUid, companies } = await services.apiClient.signIn(credentials);
  runtime.connectivityStore.setState({ isOnline: true });
  if (sessionStore.getState().session?.authUid !== authUid) await eraseUserData(runtime);

  const lastSignIn = new Date(services.clock.now()).toISOString();
  await settingsStore.update(() => ({ lastCompanyId: null }));
  await sessionStore.update(() => ({
    session: { userId: credentials.userId, displayName, authUid, lastSignIn },
  }));
  // A cache that cannot record the current permissions is replaced, and never blocks sign-in.
  await runBestEffort(runtime, () =>
    applyCompanyList(runtime, companies).catch(() => replaceCache(runtime)),
  );
  await services.tokenStore.writeToken(token);
  runtime.authStore.setState({ token });
}

export async function signOut(runtime: Runtime): Promise<void> {
  const { token } = runtime.authStore.getState();
  hideCache(runtime);
  // Offline, the server's copy of the token lasts until it expires.
  if (token) runtime.services.apiClient.signOut(token).catch(() => undefined);
  await eraseUserData(runtime);
}

/** Handles a 401: the cache stays on disk, hidden, until the same user signs in again. */
export async function discardToken(runtime: Runtime): Promise<void> {
  hideCache(runtime);
  await runBestEffort(runtime, () =>
    runtime.services.tokenStore.deleteToken().catch(() => eraseUserData(runtime)),
  );
}
