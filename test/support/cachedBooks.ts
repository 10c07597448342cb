import { collectPages } from '@carryfolio/app/src/local-db/paging';
import { COMPANY_ID } from './accounts';
import { createSyncedPhone } from './phone';

/** Pushes and syncs `partialBooks`, and returns functions that call repositories on the result. */
export async function cacheBooks(partialBooks, modules = undefined) {
  const { phone } = await createSyncedPhone(partialBooks, { modules });
  const runQuery = (query, ...args) =>
    phone.runtime.cache.readSnapshot(COMPANY_ID, (reader) => query(reader, ...args));
  const readAllRows = (listRows, filter) =>
    collectPages(
      (after) => runQuery(listRows, filter, after),
      (row) => row,
    );
  return { runQuery, readAllRows, company: phone.getCompany() };
}
