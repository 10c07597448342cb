import { toSignedBalance } from '@carryfolio/contract/amount';
import { parseBooks } from '@carryfolio/server/desktop/parseBooks';
import { describe, expect, test } from 'vitest';
import { toCompanyPush } from '../fixtures/buildBooks';
import { generateDemoBooks } from './demoData';

describe.each(['2026-04-01', '2026-10-15', '2028-02-29'])('on %s', (today) => {
  describe.each(Object.entries(generateDemoBooks(today)))('%s', (_companyId, books) => {
    test('is a valid push', () => {
      expect(parseBooks(toCompanyPush(books))).toEqual(books);
    });

    test("has bills that sum to each party's balance", () => {
      for (const ledger of books.ledgers.filter(({ contactId }) => contactId !== null)) {
        const billTotal = books.bills
          .filter(({ ledgerId }) => ledgerId === ledger.id)
          .reduce(
            (sum, { kind, pendingAmount }) =>
              sum + (kind === 'receivable' ? pendingAmount : -pendingAmount),
            0,
          );
        expect(billTotal).toBe(toSignedBalance(ledger.closingBalance, ledger.closingSide));
      }
    });
  });
});
