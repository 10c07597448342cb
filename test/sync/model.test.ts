import { clearCachedData } from '@carryfolio/app/src/features/companies/companyActions';
import { signOut } from '@carryfolio/app/src/features/session/sessionActions';
import { MODULES } from '@carryfolio/contract/modules';
import { createNodeDatabaseFile } from '@carryfolio/dev/fixtures/nodeDatabaseFile';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { grantModules, pushBooks } from '../support/accounts';
import { createFailingHook, interceptStorage } from '../support/interceptStorage';
import { createSyncedPhone, dumpFreshDownload, NO_ROWS, truncateDownloads } from '../support/phone';
import { buildMarkedBooks } from '../support/sampleBooks';

/*
 * The model has two copies of the company, each `{ version, modules }` or null: `offered` by the
 * server and `cached` on the phone. A step returns the values that `cached` may have afterwards.
 */

const buildVersion = (version) => ({
  ...buildMarkedBooks(version),
  entries: [{ ledgerId: 'debtor', narration: version }],
});
const getOffered = ({ version, modules }) => modules && { version, modules };

function getAfterCompanyList({ cached, modules }) {
  return (
    cached &&
    modules && { ...cached, modules: cached.modules.filter((module) => modules.includes(module)) }
  );
}

const STEPS = {
  async push({ desktop }, model, { version }) {
    await pushBooks(desktop, buildVersion(version));
    model.version = version;
    return [model.cached];
  },
  async setModules({ desktop }, model, { modules }) {
    await grantModules(desktop, modules ?? [], { companyIds: modules ? ['main'] : [] });
    model.modules = modules;
    return [model.cached];
  },
  async sync({ phone }, model) {
    await phone.download();
    return [getOffered(model)];
  },
  async syncOffline({ backend, phone }, model) {
    backend.network = 'offline';
    await phone.download();
    backend.network = 'online';
    return [model.cached];
  },
  async syncTruncated({ backend, phone }, model, { faultIndex }) {
    truncateDownloads(backend, -1 - faultIndex * 100);
    await phone.download();
    truncateDownloads(backend, Infinity);
    return [getAfterCompanyList(model)];
  },
  async crashDuringSync({ phone }, model, { faultIndex }) {
    phone.services.databaseFile.beforeCall = createFailingHook(faultIndex);
    await phone.download();
    phone.services.databaseFile.beforeCall = null;
    await phone.start();
    return [model.cached, getAfterCompanyList(model), getOffered(model)];
  },
  async restart({ phone }, model) {
    await phone.start();
    return [model.cached];
  },
  async endTokenAndSignIn({ backend, phone }, model) {
    await backend.apiClient.signOut(phone.device.token);
    await phone.sync();
    expect(phone.getCompany()).toBeUndefined();
    await phone.signIn();
    await phone.start();
    return [getAfterCompanyList(model)];
  },
  async signOutAndSignIn({ phone }) {
    await signOut(phone.runtime);
    await phone.signIn();
    return [null];
  },
  async clearCache({ phone }) {
    await clearCachedData(phone.runtime);
    return [null];
  },
};

const expectedRowsByCopy = new Map([['null', NO_ROWS]]);

async function getExpectedRows(copy) {
  const key = JSON.stringify(copy);
  if (!expectedRowsByCopy.has(key))
    expectedRowsByCopy.set(key, await dumpFreshDownload(buildVersion(copy.version), copy.modules));
  return expectedRowsByCopy.get(key);
}

function observeCached(phone) {
  const company = phone.getCompany();
  return company?.isDownloaded
    ? { version: company.name.split(' ')[0], modules: company.modules }
    : null;
}

test('1,000 random histories agree with the model', async () => {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'push', 'setModules', 'sync'),
    version: fc.constantFrom('v1', 'v2', 'v3'),
    modules: fc.option(fc.subarray([...MODULES])),
    faultIndex: fc.nat(40),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 4, maxLength: 12 }),
    async (steps) => {
      const databaseFile = interceptStorage(createNodeDatabaseFile());
      const system = await createSyncedPhone(buildVersion('v1'), { databaseFile });
      const model = {
        version: 'v1',
        modules: MODULES,
        cached: { version: 'v1', modules: MODULES },
      };
      for (const { name, ...parameters } of steps) {
        const allowed = await STEPS[name](system, model, parameters);
        model.cached = observeCached(system.phone);
        expect(allowed).toContainEqual(model.cached);
        expect(await system.phone.dumpAllRows()).toEqual(await getExpectedRows(model.cached));
      }
      databaseFile.close();
    },
  );
  await fc.assert(property, { numRuns: 1_000 });
}, 300_000);
