import { MODULES } from '@carryfolio/contract/modules';
import { expect, test } from 'vitest';
import { isRoutePermitted, listRoutes } from './routeAccess';

test.each([
  ['ledgers', ['LedgerList', 'LedgerStatement']],
  ['products', ['ProductList', 'ProductDetail']],
  ['receivables', ['BillList', 'PartyOutstanding', 'SendReminder']],
  ['payables', ['BillList', 'PartyOutstanding']],
  ['addressBook', ['AddressBook']],
  ['sms', ['SendReminder', 'TemplateList', 'TemplateEditor']],
])('without %s, exactly %j are refused', (removedModule, expectedRoutes) => {
  const modules = MODULES.filter((module) => module !== removedModule);
  const params = { kind: removedModule === 'payables' ? 'payable' : 'receivable' };
  expect(
    listRoutes('companyOpen').filter((name) => !isRoutePermitted(name, params, modules)),
  ).toEqual(expectedRoutes);
});
