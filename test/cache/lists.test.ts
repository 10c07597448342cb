import { readFirstPage } from '@carryfolio/app/src/features/companies/ListSource';
import { createBillSource } from '@carryfolio/app/src/features/outstanding/billSources';
import { listBills } from '@carryfolio/app/src/local-db/repositories/bills';
import { findParty, listContacts } from '@carryfolio/app/src/local-db/repositories/contacts';
import { listLedgers } from '@carryfolio/app/src/local-db/repositories/ledgers';
import { listProducts } from '@carryfolio/app/src/local-db/repositories/products';
import { listStatementRows } from '@carryfolio/app/src/local-db/repositories/statements';
import { describe, expect, test } from 'vitest';
import { cacheBooks } from '../support/cachedBooks';
import { repeatRows } from '../support/sampleBooks';

describe.each([0, 199, 200, 201, 5_001])('%i rows with equal sort keys', async (rowCount) => {
  const rows = repeatRows(rowCount, (index) => ({
    id: `row-${rowCount - index}`,
    name: 'Same',
    code: 'Same',
    ledgerId: 'owner',
  }));
  const { readAllRows, runQuery } = await cacheBooks({
    ledgers: [...rows, { id: 'owner', group: 'other' }],
    entries: rows,
    products: rows,
    bills: rows,
    contacts: rows,
  });

  test('the total shown with the first page covers every bill', async () => {
    const { summary } = await runQuery(
      readFirstPage,
      createBillSource({ kind: 'receivable', today: '2026-10-15' }),
    );
    expect(summary).toMatchObject({ billCount: rowCount, total: rowCount * 100_00 });
  });

  test.each([
    ['ledgers', listLedgers, { search: '', group: 'customer' }],
    ['entries', listStatementRows, { ledgerId: 'owner', from: '2026-04-01', to: '2027-03-31' }],
    ['products by name', listProducts, { search: 'same', order: 'name' }],
    ['products by code', listProducts, { search: '', order: 'code' }],
    ['bills', listBills, { kind: 'receivable' }],
    ['bills of a party', listBills, { kind: 'receivable', ledgerId: 'owner' }],
    ['contacts', listContacts, ''],
  ])('the pages of %s join into the pushed list', async (_name, listRows, filter) => {
    expect((await readAllRows(listRows, filter)).map(({ id }) => id)).toEqual(
      rows.map(({ id }) => id),
    );
  });
});

describe('search', async () => {
  const names = [
    'ÉCLAIR Foods',
    'काम स्टोर',
    'कम स्टोर',
    '100% Cotton',
    'a_b Traders',
    "D'Souza & Søn",
    'Straße 9',
    'ОФИС',
  ];
  const { readAllRows } = await cacheBooks({ ledgers: names.map((name) => ({ name })) });

  test.each([
    ['éclair', 'ÉCLAIR Foods'],
    ['e\u0301clair', 'ÉCLAIR Foods'],
    [' ood  ECL ', 'ÉCLAIR Foods'],
    ['काम', 'काम स्टोर'],
    ['कम', 'कम स्टोर'],
    ['%', '100% Cotton'],
    ['_', 'a_b Traders'],
    ['d’souza son', "D'Souza & Søn"],
    ['strasse', 'Straße 9'],
    ['офис', 'ОФИС'],
  ])('"%s" finds only %s', async (search, name) => {
    expect(await readAllRows(listLedgers, { search, group: null })).toMatchObject([{ name }]);
  });
});

test('product codes sort naturally', async () => {
  const { readAllRows } = await cacheBooks({
    products: ['P-10', 'p-2', 'P-10000', 'P-9999'].map((code) => ({ code })),
  });
  const products = await readAllRows(listProducts, { search: '', order: 'code' });
  expect(products.map(({ code }) => code)).toEqual(['p-2', 'P-10', 'P-9999', 'P-10000']);
});

test.each(['anand', 's-77'])('the search "%s" finds a bill', async (search) => {
  const { readAllRows } = await cacheBooks({
    ledgers: [{ name: 'Anand Stores' }, {}],
    bills: [{ billNo: 'S-77' }, { ledgerId: 'L2' }],
  });
  expect(await readAllRows(listBills, { kind: 'receivable', search })).toMatchObject([
    { id: 'B1' },
  ]);
});

test.each(['ravi', 'anand', '9876543210', '+91 98765', '098765-43210', 'pune'])(
  'the search "%s" finds a contact',
  async (search) => {
    const { readAllRows } = await cacheBooks({
      ledgers: [{ name: 'Anand Stores' }, {}],
      contacts: [
        { name: 'Ravi', mobile: '098765-43210', address: 'Market Yard\nPune' },
        { ledgerId: 'L2' },
      ],
    });
    expect(await readAllRows(listContacts, search)).toMatchObject([{ id: 'K1' }]);
  },
);

test('an invalid number is kept as typed', async () => {
  const { runQuery } = await cacheBooks({ contacts: [{ mobile: '+9118765432' }] });
  expect((await runQuery(findParty, 'L1')).mobile).toEqual({ display: '+9118765432', e164: null });
});
