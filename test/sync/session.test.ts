import { signOut } from '@carryfolio/app/src/features/session/sessionActions';
import { isTokenExpiring } from '@carryfolio/app/src/features/session/tokenExpiry';
import { createNodeDatabaseFile } from '@carryfolio/dev/fixtures/nodeDatabaseFile';
import { describe, expect, test, vi } from 'vitest';
import { grantModules, pushBooks } from '../support/accounts';
import { createFailingHook, interceptStorage } from '../support/interceptStorage';
import { createSyncedPhone, dumpFreshDownload, NO_ROWS, pauseNextDownload } from '../support/phone';
import { buildMarkedBooks } from '../support/sampleBooks';

const BOOKS = buildMarkedBooks('v1');

test('a restart offline with an expired token opens the cache', async () => {
  const { backend, phone } = await createSyncedPhone();
  backend.network = 'offline';
  phone.device.now = Date.now() + 31 * 86_400_000;
  await phone.start();
  expect(isTokenExpiring(phone.device.token, phone.device.now)).toBe(true);
  expect(phone.getCompany().isDownloaded).toBe(true);
});

test('a token that outlived an uninstall is deleted', async () => {
  const { phone } = await createSyncedPhone();
  phone.device.storage.clear();
  await phone.start();
  expect([phone.isSignedIn(), phone.device.token]).toEqual([false, null]);
});

describe('after a 401', () => {
  async function createRejectedPhone() {
    const { backend, phone } = await createSyncedPhone(BOOKS);
    await grantModules(backend.desktop, ['products'], { userId: 'arjun' });
    await backend.apiClient.signOut(phone.device.token);
    await phone.sync();
    return phone;
  }

  test('the cache stays hidden across a restart', async () => {
    const phone = await createRejectedPhone();
    await phone.start();
    expect([phone.isSignedIn(), phone.getCompany()]).toEqual([false, undefined]);
  });

  test('the same user gets the cache back', async () => {
    const phone = await createRejectedPhone();
    await phone.signIn();
    expect(phone.getCompany().isDownloaded).toBe(true);
  });

  test("another user's sign-in wipes the cache", async () => {
    const phone = await createRejectedPhone();
    await phone.signIn('arjun');
    expect(await phone.dumpAllRows()).toEqual(NO_ROWS);
  });
});

test('a 401 survives a restart even if the token cannot be deleted at first', async () => {
  const { desktop, phone } = await createSyncedPhone();
  vi.spyOn(phone.services.tokenStore, 'deleteToken').mockRejectedValueOnce(new Error('Disk full'));
  await desktop.deleteUser('meera');
  await phone.sync();
  await expect.poll(() => phone.device.token).toBeNull();
  await phone.start();
  expect(phone.getCompany()).toBeUndefined();
});

describe('sign-out', () => {
  test('ends the token on the server', async () => {
    const { backend, phone } = await createSyncedPhone();
    const { token } = phone.device;
    await signOut(phone.runtime);
    await expect(backend.apiClient.listCompanies(token)).rejects.toMatchObject({
      kind: 'unauthorized',
    });
  });

  test('offline deletes the token, the cache and temporary files', async () => {
    const { backend, phone } = await createSyncedPhone();
    await phone.services.pdfPrinter.printToFile('content', 'Statement.pdf');
    backend.network = 'offline';
    await signOut(phone.runtime);
    expect([phone.device.token, phone.device.files.size, await phone.dumpAllRows()]).toEqual([
      null,
      0,
      NO_ROWS,
    ]);
  });

  test('on a full disk survives a restart', async () => {
    const { phone } = await createSyncedPhone();
    vi.spyOn(phone.services.keyValueStorage, 'setItem').mockRejectedValueOnce(
      new Error('Disk full'),
    );
    vi.spyOn(phone.services.tokenStore, 'deleteToken').mockRejectedValueOnce(
      new Error('Disk full'),
    );
    await signOut(phone.runtime);
    await phone.start();
    expect(phone.isSignedIn()).toBe(false);
  });

  test('that is interrupted finishes at the next start', async () => {
    const databaseFile = interceptStorage(createNodeDatabaseFile());
    const { phone } = await createSyncedPhone(BOOKS, { databaseFile });
    databaseFile.beforeCall = createFailingHook(0, 0);
    await expect(signOut(phone.runtime)).rejects.toThrow();
    expect(await phone.dumpAllRows()).not.toEqual(NO_ROWS);
    await phone.start();
    expect(await phone.dumpAllRows()).toEqual(NO_ROWS);
  });
});

describe('a late reply writes nothing', () => {
  async function signOutDuringDownload() {
    const { backend, desktop, phone } = await createSyncedPhone();
    await pushBooks(desktop, BOOKS);
    await grantModules(desktop, ['products'], { userId: 'arjun' });
    const { paused, resumeDownload } = pauseNextDownload(backend);
    void phone.sync();
    await paused;
    await signOut(phone.runtime);
    return { phone, resumeDownload };
  }

  test('after sign-out', async () => {
    const { phone, resumeDownload } = await signOutDuringDownload();
    await resumeDownload();
    expect(await phone.dumpAllRows()).toEqual(NO_ROWS);
  });

  test("into the next user's cache", async () => {
    const { phone, resumeDownload } = await signOutDuringDownload();
    await phone.signIn('arjun');
    await phone.download();
    await resumeDownload();
    expect(await phone.dumpAllRows()).toEqual(await dumpFreshDownload(BOOKS, ['products']));
  });
});
