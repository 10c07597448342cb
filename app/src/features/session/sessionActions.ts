import type { Credentials } from '@carryfolio/contract/phoneApi';
import { applyCompanyList, forgetCompanies, reloadCompanies } from '../companies/companyActions';
import { runBestEffort } from '../runtime/failureHandling';
import type { Runtime } from '../runtime/Runtime';
import { cancelSync } from '../sync/syncStore';

function hideCache(runtime: Runtime): void {
  cancelSync(runtime);
  runtime.authStore.setState({ token: null });
  forgetCompanies(runtime);
}

/** Attempts every step, then rejects if any failed. */
async function eraseUserData({ cache, services, sessionStore }: Runtime): Promise<void> {
  // The session goes first: a start without one runs this again and so finishes an interrupted run.
  const results = await Promise.allSettled([sessionStore.update(() => ({ session: null }))]);
  results.push(
    ...(await Promise.allSettled([
      services.tokenStore.deleteToken(),
      cache.wipe(),
      services.temporaryFiles.deleteAll(),
    ])),
  );
  const failure = results.find((result) => result.status === 'rejected');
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
  // A cache failure must not block sign-in, which is the only way to reach the recovery screen.
  await runBestEffort(runtime, () => applyCompanyList(runtime, companies));
  await services.tokenStore.writeToken(token);
  runtime.authStore.setState({ token });
}

export async function signOut(runtime: Runtime): Promise<void> {
  const { token } = runtime.authStore.getState();
  hideCache(runtime);
  // Offline, the server's copy of the token lasts until it expires.
  if (token) runtime.services.apiClient.signOut(token).catch(() => undefined);
  await runBestEffort(runtime, () => eraseUserData(runtime));
}

/** Handles a 401: the cache stays on disk, hidden, until the same user signs in again. */
export async function discardToken(runtime: Runtime): Promise<void> {
  hideCache(runtime);
  await runBestEffort(runtime, () => runtime.services.tokenStore.deleteToken());
}
