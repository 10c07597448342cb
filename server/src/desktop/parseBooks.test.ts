import { buildBooks, toCompanyPush } from '@carryfolio/dev/fixtures/buildBooks';
import { describe, expect, test } from 'vitest';
import { parseBooks } from './parseBooks';

const BOOKS = buildBooks({
  ledgers: [{ id: '1', name: 'श्री त्रिवेणी 🙂', openingBalance: 100_00 }, { id: '2' }],
  entries: [
    { ledgerId: '1', voucherNo: '17', narration: 'two\nlines', debit: 1250_50 },
    { ledgerId: '2' },
  ],
  products: [{ stockQty: '-412.125', saleRate: 1_01 }],
  bills: [{ ledgerId: '1' }, { ledgerId: '1' }],
  contacts: [{ ledgerId: '1', mobile: '9876543210' }],
});

/** Returns the push of `BOOKS` with `value` at `path`, after a round trip through JSON. */
function buildPushWith(path, value) {
  const push = structuredClone(toCompanyPush(BOOKS));
  const keys = path.match(/\w+/g);
  keys.slice(0, -1).reduce((parent, key) => parent[key], push)[keys.at(-1)] = value;
  return JSON.parse(JSON.stringify(push));
}

function captureParseError(push) {
  try {
    parseBooks(push);
  } catch (error) {
    return error;
  }
}

describe('an equivalent spelling gives the same books', () => {
  test.each([
    ['entries[0].debit', 1250.5],
    ['entries[0].debit', '1250.5'],
    ['entries[0].debit', '1250.500'],
    ['entries[0].debit', ' +1,250.50 '],
    ['entries[0].credit', undefined],
    ['entries[0].credit', null],
    ['entries[0].credit', ''],
    ['entries[0].credit', '-0.00'],
    ['entries[0].ledgerId', 1],
    ['entries[0].voucherNo', 17],
    ['entries[0].narration', 'two\r\nlines\r\n'],
    ['entries[1].narration', null],
    ['entries[0].date', '2026-04-01T00:00:00'],
    ['entries[0].date', '2026-04-01T00:00:00.0000000+05:30'],
    ['entries[0].date', '2026-04-01T00:00Z'],
    ['entries[0].date', '2026/4/1 9:30:00'],
    ['entries[0].date', '1-Apr-2026'],
    ['entries[0].companyId', 'main'],
    ['entries[0].unknownField', { nested: true }],
    ['ledgers[0].id', 1],
    ['ledgers[0].group', 'Customer'],
    ['ledgers[0].openingSide', 'DR'],
    ['ledgers[1].openingSide', ''],
    ['ledgers[1].contactId', undefined],
    ['ledgers[1].contactId', ''],
    ['products[0].stockQty', -412.125],
    ['products[0].stockQty', '-0412.12500'],
    ['products[0].saleRate', 1.005],
    ['products[0].lastMovement', ''],
    ['bills[0].kind', 'RECEIVABLE'],
    ['contacts[0].mobile', 9876543210],
    ['contacts[0].email', undefined],
    ['contacts[0].phone', '  '],
    ['company.currency', 'inr'],
    ['source.version', '9.12.3'],
    ['source.version', 9],
    ['permissions', []],
  ])('%s = %j', (path, value) => {
    expect(parseBooks(buildPushWith(path, value))).toStrictEqual(BOOKS);
  });
});

describe('a refusal names the row, the field and the cause', () => {
  test.each([
    ['entries[0].date', '03/04/2026', 'Ambiguous'],
    ['entries[0].date', '2026-04-01T18:30:00Z', 'Ambiguous'],
    ['entries[0].date', '2027-02-29', 'real date'],
    ['entries[0].date', '2027-04-01', 'Outside the financial year'],
    ['entries[0].debit', '1,250', 'decimal'],
    ['entries[0].debit', '1250,50', 'decimal'],
    ['entries[0].debit', '1250.505', 'whole hundredths'],
    ['entries[0].debit', 0.1 + 0.2, 'whole hundredths'],
    ['entries[0].debit', 1e15, 'Too large'],
    ['entries[0].debit', '90071992547409.92', 'Too large to read'],
    ['entries[0].debit', '90071992547409.91', 'Too large to sum'],
    ['entries[0].debit', true, 'string or a number'],
    ['entries[1].id', 'E1', 'Duplicate of entries[0]'],
    ['entries[0].id', 2 ** 60, 'lost digits'],
    ['entries[1].ledgerId', 'missing', 'No ledger'],
    ['entries[0].narration', 'broken \ud83d', 'surrogate'],
    ['entries[0].narration', 'nul\0', 'NUL'],
    ['entries[0]', null, 'expected object'],
    ['ledgers[0].closingBalance', '1350.51', 'Does not equal'],
    ['ledgers[0].openingBalance', '-100.00', 'minus sign'],
    ['ledgers[0].openingSide', null, 'Required'],
    ['ledgers[0].name', undefined, 'Required'],
    ['ledgers[0].group', 'Debtor', 'one of'],
    ['ledgers[1].contactId', 'K1', 'No contact'],
    ['bills[0].ledgerId', 'missing', 'No ledger'],
    ['bills[0].pendingAmount', null, 'Required'],
    ['bills[1].pendingAmount', '90071992547409.91', 'Too large to sum'],
    ['contacts[0].name', 'x'.repeat(501), 'at most 500'],
    ['company.fyEnd', '2026-03-31', 'on or after'],
    ['source.version', '10.0', 'Unsupported version'],
    ['source.version', '91', 'Unsupported version'],
    ['source.product', 'another', 'Unsupported product'],
    ['company.country', 'UK', 'Unknown'],
    ['company.currency', 'RMB', 'Unknown'],
    ['Bills', [], 'case-sensitive'],
    ['ledgers', undefined, 'array'],
  ])('%s = %j', (path, value, cause) => {
    expect(captureParseError(buildPushWith(path, value))).toMatchObject({
      code: 'validationFailed',
      problems: [{ path, message: expect.stringContaining(cause) }],
    });
  });
});

test('a refusal lists at most 100 problems', () => {
  expect(captureParseError(buildPushWith('entries', Array(5_000).fill({}))).problems).toHaveLength(
    100,
  );
});
