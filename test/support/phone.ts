import { eraseObsoleteData } from '@carryfolio/app/src/features/companies/companyActions';
import { restoreState } from '@carryfolio/app/src/features/runtime/lifecycle';
import { createRuntime } from '@carryfolio/app/src/features/runtime/Runtime';
import { signIn } from '@carryfolio/app/src/features/session/sessionActions';
import { requestDownload, requestSync } from '@carryfolio/app/src/features/sync/syncActions';
import { getCompanySyncState } from '@carryfolio/app/src/features/sync/syncStatus';
import { createFixtureBackend } from '@carryfolio/dev/fixtures/fixtureBackend';
import { createMemoryServices } from '@carryfolio/dev/fixtures/memoryServices';
import { COMPANY_ID, CREDENTIALS, grantModules, pushBooks } from './accounts';

const ROW_TABLES = ['ledgers', 'entry_pages', 'products', 'bills', 'contacts'];

async function dumpTables(queryRows, condition) {
  const tables = {};
  for (const table of ROW_TABLES) {
    const rows = await queryRows(
      `SELECT * FROM ${table} WHERE ${condition} ORDER BY 1, 2, 3, 4`,
      [],
    );
    tables[table] = rows.map((row) => ({ ...row, snapshot_id: undefined, position: undefined }));
  }
  return tables;
}

/** The app without its screens, on in-memory services. */
export class TestPhone {
  constructor(apiClient, databaseFile = undefined) {
    Object.assign(this, createMemoryServices(apiClient, databaseFile));
  }

  /** Starts the app, or restarts it: memory is lost and storage stays. */
  async start() {
    this.runtime = createRuntime(this.services);
    await restoreState(this.runtime);
    await eraseObsoleteData(this.runtime);
  }

  signIn(userId = CREDENTIALS.userId) {
    return signIn(this.runtime, { ...CREDENTIALS, userId });
  }

  async signInAndDownload() {
    await this.start();
    await this.signIn();
    if (!(await this.download()))
      throw new Error('The download failed.', { cause: this.device.reportedErrors[0] });
  }

  download(companyId = COMPANY_ID) {
    return requestDownload(this.runtime, companyId);
  }

  sync() {
    return requestSync(this.runtime);
  }

  isSignedIn() {
    return this.runtime.authStore.getState().token !== null;
  }

  getCompany(companyId = COMPANY_ID) {
    return this.runtime.companyStore.getState().companies.find(({ id }) => id === companyId);
  }

  getSyncState() {
    return getCompanySyncState(
      this.getCompany(),
      this.runtime.syncStore.getState(),
      this.device.now,
    );
  }

  /** Returns the rows that screens can read, without snapshot ids and positions. */
  dumpPublishedRows(companyId = COMPANY_ID) {
    return this.runtime.cache.readSnapshot(companyId, (reader) =>
      dumpTables(reader.queryRows, `snapshot_id = ${reader.snapshotId}`),
    );
  }

  /** Like `dumpPublishedRows`, but for every row in the database file. */
  async dumpAllRows() {
    // Creates the tables if the file was deleted.
    await this.runtime.cache.listCompanies();
    const connection = await this.services.databaseFile.open();
    return dumpTables(connection.getAllAsync, 'TRUE');
  }
}

export const NO_ROWS = Object.fromEntries(ROW_TABLES.map((table) => [table, []]));

export async function createSyncedPhone(partialBooks = {}, { modules, databaseFile } = {}) {
  const backend = createFixtureBackend();
  await pushBooks(backend.desktop, partialBooks);
  await grantModules(backend.desktop, modules);
  const phone = new TestPhone(backend.apiClient, databaseFile);
  await phone.signInAndDownload();
  return { backend, desktop: backend.desktop, phone };
}

/** Returns the rows that a first download of `partialBooks` stores. */
export async function dumpFreshDownload(partialBooks, modules = undefined) {
  return (await createSyncedPhone(partialBooks, { modules })).phone.dumpAllRows();
}

/** Pauses the next download before its last byte. A resumed download ignores its abort signal. */
export function pauseNextDownload(backend) {
  const originalStreamBody = backend.streamBody;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const paused = new Promise((resolve) => {
    backend.streamBody = async function* (body) {
      backend.streamBody = originalStreamBody;
      yield body.subarray(0, -1);
      resolve();
      await resumed;
      yield body.subarray(-1);
    };
  });
  async function resumeDownload() {
    resume();
    await new Promise((resolve) => setTimeout(resolve));
  }
  return { paused, resumeDownload };
}

export function truncateDownloads(backend, byteCount) {
  backend.streamBody = async function* (body) {
    yield body.subarray(0, byteCount);
  };
}
