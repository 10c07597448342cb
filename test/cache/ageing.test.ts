import { getDaysOverdue, readAgeing } from '@carryfolio/app/src/features/outstanding/ageing';
import { readReminder } from '@carryfolio/app/src/features/reminders/reminder';
import { listBills } from '@carryfolio/app/src/local-db/repositories/bills';
import { describe, expect, test } from 'vitest';
import { cacheBooks } from '../support/cachedBooks';

const TODAY = '2026-10-15';
const RECEIVABLES = { kind: 'receivable', today: TODAY };

async function buildReminder(bills, mobile = '9876543210') {
  const { runQuery, company } = await cacheBooks({
    ledgers: [{ name: 'Twin' }, { name: 'Twin' }],
    bills,
    contacts: [{ mobile }],
  });
  return runQuery(readReminder, company, 'L1', TODAY);
}

describe('bills on every bucket boundary', async () => {
  const dueDates = ['10-25', '09-15', '09-14', '08-16', '08-15', '07-17', '07-16'];
  const { runQuery, readAllRows } = await cacheBooks({
    bills: dueDates.map((day) => ({ dueDate: `2026-${day}`, pendingAmount: 100_00 })),
  });

  test('are listed oldest first', async () => {
    const bills = await readAllRows(listBills, RECEIVABLES);
    expect(bills.map(({ dueDate }) => getDaysOverdue(dueDate, TODAY))).toEqual([
      91, 90, 61, 60, 31, 30, 0,
    ]);
  });

  test('each fall in exactly one bucket', async () => {
    expect(await runQuery(readAgeing, RECEIVABLES)).toEqual({
      billCount: 7,
      total: 700_00,
      bucketTotals: [200_00, 200_00, 200_00, 100_00],
    });
  });
});

test('a credit note reduces the reminder', async () => {
  const reminder = await buildReminder([
    { pendingAmount: 10_000_00 },
    { pendingAmount: -1_500_00 },
  ]);
  expect(reminder.placeholderValues.amount).toBe('₹8,500.00');
});

test.each([
  ['a payable of the same party', { kind: 'payable' }],
  ['a bill of a party with the same name', { ledgerId: 'L2' }],
])('a reminder ignores %s', async (_name, otherBill) => {
  const reminder = await buildReminder([{ pendingAmount: 2_500_00 }, otherBill]);
  expect(reminder.placeholderValues.amount).toBe('₹2,500.00');
});

test.each([
  [0, '9876543210', 'Nothing is due, so there is nothing to remind of'],
  [-1, '9876543210', 'Nothing is due, so there is nothing to remind of'],
  [1, null, 'No mobile number on file'],
  [1, '+9118765432', '“+9118765432” is not a valid mobile number'],
])('a total of %i with mobile %s cannot be sent', async (pendingAmount, mobile, problem) => {
  expect((await buildReminder([{ pendingAmount }], mobile)).recipient).toEqual({ problem });
});
