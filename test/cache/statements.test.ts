import { formatBalance } from '@carryfolio/app/src/core/format/numbers';
import { listLedgers } from '@carryfolio/app/src/local-db/repositories/ledgers';
import {
  getStatementSummary,
  listBalancePoints,
  listStatementRows,
} from '@carryfolio/app/src/local-db/repositories/statements';
import { addDays } from '@carryfolio/contract/calendarDay';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { cacheBooks } from '../support/cachedBooks';
import { repeatRows } from '../support/sampleBooks';

const YEAR = { ledgerId: 'L1', from: '2026-04-01', to: '2027-03-31' };

test('a dated statement opens with the entries before From', async () => {
  const { runQuery, company } = await cacheBooks({
    ledgers: [{ openingBalance: 1_000_00 }],
    entries: [
      { date: '2026-05-10', debit: 500_00 },
      { date: '2026-07-05', credit: 2_000_00 },
    ],
  });
  const summary = await runQuery(getStatementSummary, { ...YEAR, from: '2026-07-01' });
  expect(formatBalance(summary.openingBalance, company)).toBe('₹1,500.00 Dr');
  expect(formatBalance(summary.closingBalance, company)).toBe('₹500.00 Cr');
});

test('entries of one day keep their push order', async () => {
  const { runQuery } = await cacheBooks({
    entries: [
      { id: 'z9', debit: 900_00 },
      { id: 'a1', credit: 400_00 },
    ],
  });
  expect(await runQuery(listStatementRows, YEAR, null)).toMatchObject([
    { runningBalance: 900_00 },
    { runningBalance: 500_00 },
  ]);
});

test('hundredths are not truncated', async () => {
  const { runQuery } = await cacheBooks({
    ledgers: [{ openingBalance: 29 }],
    entries: [{ debit: 1_15 }, { debit: 19_99 }],
  });
  expect(await runQuery(getStatementSummary, YEAR)).toMatchObject({
    openingBalance: 29,
    totalDebit: 21_14,
  });
});

test('a narration that looks like the page framing stays text', async () => {
  const narration = 'a\n,{"page":1}],[ "quoted" \\ \u2028 z';
  const { runQuery } = await cacheBooks({ entries: [{ narration }] });
  expect(await runQuery(listStatementRows, YEAR, null)).toMatchObject([{ narration }]);
});

describe('with 5,001 debits of 1', async () => {
  const { runQuery, readAllRows } = await cacheBooks({
    ledgers: [{ openingBalance: 100_00 }],
    entries: repeatRows(5_001, () => ({ debit: 1_00 })),
  });

  test('the closing balance covers rows that are not loaded', async () => {
    expect((await runQuery(getStatementSummary, YEAR)).closingBalance).toBe(5_101_00);
  });

  test('the running balance continues on the second page', async () => {
    expect((await readAllRows(listStatementRows, YEAR))[200].runningBalance).toBe(301_00);
  });

  test('the balance line has the closing balance of each day', async () => {
    expect(await runQuery(listBalancePoints, YEAR, 5_001)).toEqual([
      { date: '2026-04-01', balance: 5_101_00 },
    ]);
  });
});

describe('with a post-dated entry', async () => {
  const { runQuery } = await cacheBooks({
    ledgers: [{ openingBalance: 9_000_00 }],
    entries: [{ date: '2026-11-20', credit: 4_000_00 }],
  });

  test('the statement leaves it out and counts it', async () => {
    expect(await runQuery(getStatementSummary, { ...YEAR, to: '2026-10-15' })).toMatchObject({
      openingBalance: 9_000_00,
      closingBalance: 9_000_00,
      rowCount: 0,
      laterEntryCount: 1,
    });
  });

  test('the ledger list includes it', async () => {
    expect(await runQuery(listLedgers, { search: '', group: null }, null)).toMatchObject([
      { closingBalance: 5_000_00 },
    ]);
  });
});

describe.each(['UTC', 'Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    const amount = fc.integer({ min: 0, max: 9_99_99_99_999_99 });
    // Frequent repeats of one day make that day span several stored pages.
    const day = fc
      .oneof(fc.integer({ min: 0, max: 364 }), fc.constant(100))
      .map((offset) => new Date(Date.UTC(2026, 3, 1 + offset)).toISOString().slice(0, 10));
    const ledger = fc.record({ openingBalance: amount, openingSide: fc.constantFrom('Dr', 'Cr') });
    const entries = fc.array(fc.record({ date: day, debit: amount, credit: amount }), {
      maxLength: 900,
      size: 'max',
    });

    test('a statement split at any date agrees with a BigInt oracle', async () => {
      vi.stubEnv('TZ', timeZone);
      const property = fc.asyncProperty(
        ledger,
        entries,
        day,
        async (opening, pushedEntries, splitDate) => {
          let balance = BigInt(opening.openingBalance) * (opening.openingSide === 'Dr' ? 1n : -1n);
          const expectedBalances = pushedEntries
            .toSorted((a, b) => a.date.localeCompare(b.date))
            .map(({ debit, credit }) => (balance += BigInt(debit) - BigInt(credit)));

          const { runQuery, readAllRows } = await cacheBooks({
            ledgers: [opening],
            entries: pushedEntries,
          });
          const halves = [
            { ...YEAR, to: splitDate },
            { ...YEAR, from: addDays(splitDate, 1) },
          ];
          const [first, second] = await Promise.all(
            halves.map((half) => runQuery(getStatementSummary, half)),
          );
          const rows = (
            await Promise.all(halves.map((half) => readAllRows(listStatementRows, half)))
          ).flat();
          const [listed] = await runQuery(listLedgers, { search: '', group: null }, null);

          expect(rows.map((row) => BigInt(row.runningBalance))).toEqual(expectedBalances);
          expect(first.closingBalance).toBe(second.openingBalance);
          expect([second.closingBalance, listed.closingBalance].map(BigInt)).toEqual([
            balance,
            balance,
          ]);
        },
      );
      await fc.assert(property, { numRuns: 30 });
    });
  },
);
