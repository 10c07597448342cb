import { listModuleSets } from '@carryfolio/contract/modules';
import { startTemporaryServer } from '@carryfolio/dev/fixtures/temporaryServer';
import { afterAll, expect, test } from 'vitest';
import { grantModules, pushBooks } from '../support/accounts';
import { fetchToken, sendRequest } from '../support/http';
import { buildMarkedBooks } from '../support/sampleBooks';

// The expected table, written independently of contract/src/visibility.ts.

function listCells(section, rowIds, fields) {
  return rowIds
    .split(' ')
    .flatMap((rowId) => fields.split(' ').map((field) => `${section}/${rowId}/${field}`));
}

const IDENTITY = 'id name group';
const MOBILE = 'id ledgerId isPrimary mobile mobileDisplay';
const NUMBERS = `${MOBILE} phone phoneDisplay`;
const BILL = 'id ledgerId kind billNo billDate dueDate pendingAmount searchText';

const REVEALED_CELLS = {
  ledgers: [
    ...listCells(
      'ledgers',
      'debtor creditor contact-only unrelated',
      `${IDENTITY} openingBalance openingSide closingBalance closingSide contactId searchText`,
    ),
    ...listCells(
      'entries',
      'E1',
      'id ledgerId date voucherType voucherNo narration debit credit page',
    ),
    ...listCells('contacts', 'K1 K2 K3', NUMBERS),
  ],
  products: listCells(
    'products',
    'P1',
    'id code name group unit stockQty purchaseRate saleRate mrp lastMovement codePosition searchText',
  ),
  receivables: [...listCells('bills', 'B1', BILL), ...listCells('ledgers', 'debtor', IDENTITY)],
  'receivables+sms': listCells('contacts', 'K1', MOBILE),
  payables: [...listCells('bills', 'B2', BILL), ...listCells('ledgers', 'creditor', IDENTITY)],
  addressBook: [
    ...listCells('contacts', 'K1 K2 K3', `${NUMBERS} name email address searchText`),
    ...listCells('ledgers', 'debtor creditor contact-only', IDENTITY),
  ],
};

const server = await startTemporaryServer();
afterAll(server.stop);
await pushBooks(server.desktop, { ...buildMarkedBooks('v1'), entries: [{ ledgerId: 'debtor' }] });
await grantModules(server.desktop);
await grantModules(server.desktop, undefined, { userId: 'colleague' });
const token = await fetchToken(server);

test('there are 128 distinct module sets', () => {
  expect(new Set(listModuleSets().map(String)).size).toBe(128);
});

test.each(listModuleSets().map((modules) => [modules]))(
  '%j reveals exactly its cells',
  async (modules) => {
    await grantModules(server.desktop, modules);
    const { body } = await sendRequest(server, 'GET /companies/main/snapshot', { bearer: token });
    const { ledgers, entries, products, bills, contacts, ...header } = body;

    const actualCells = Object.entries({ ledgers, entries, products, bills, contacts }).flatMap(
      ([section, rows]) =>
        rows.flatMap((row) => listCells(section, row.id, Object.keys(row).join(' '))),
    );
    const expectedCells = Object.entries(REVEALED_CELLS).flatMap(([required, cells]) =>
      required.split('+').every((module) => modules.includes(module)) ? cells : [],
    );
    expect(actualCells.sort()).toEqual([...new Set(expectedCells)].sort());
    expect(header).toEqual({
      formatVersion: 1,
      dataVersion: expect.any(Number),
      company: expect.objectContaining({ id: 'main' }),
      permissions: [{ companyId: 'main', userId: 'meera', modules }],
      sectionBytes: expect.any(Object),
    });
  },
);
