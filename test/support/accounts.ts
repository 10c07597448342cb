import { MODULES } from '@carryfolio/contract/modules';
import { buildBooks, toCompanyPush } from '@carryfolio/dev/fixtures/buildBooks';

export const COMPANY_ID = 'main';
export const CREDENTIALS = { userId: 'meera', password: 'correct horse' };

export function pushBooks(desktop, partialBooks = {}, companyId = COMPANY_ID) {
  return desktop.putCompany(companyId, toCompanyPush(buildBooks(partialBooks)));
}

export function grantModules(
  desktop,
  modules = MODULES,
  { companyIds = [COMPANY_ID], userId = CREDENTIALS.userId } = {},
) {
  return desktop.putUser(userId, {
    displayName: 'Meera Shah',
    password: CREDENTIALS.password,
    permissions: companyIds.map((companyId) => ({ companyId, modules })),
  });
}
