import { toSignedBalance } from '@carryfolio/contract/amount';
import type { Books } from '@carryfolio/contract/books';
import type { Problem } from '@carryfolio/contract/errors';
import { SECTIONS } from '@carryfolio/contract/snapshot';

const SUM_TOO_LARGE = 'Too large to sum exactly with the rows before it.';

export function* findDuplicates<Field extends string>(
  arrayName: string,
  rows: Record<Field, string>[],
  field: Field,
): Generator<Problem> {
  const firstIndexes = new Map<string, number>();
  for (const [index, row] of rows.entries()) {
    const firstIndex = firstIndexes.get(row[field]);
    if (firstIndex === undefined) firstIndexes.set(row[field], index);
    else
      yield {
        path: `${arrayName}[${index}].${field}`,
        message: `Duplicate of ${arrayName}[${firstIndex}].${field}.`,
      };
  }
}

function* findDanglingReferences(books: Books): Generator<Problem> {
  const ledgerIds = new Set(books.ledgers.map((ledger) => ledger.id));
  for (const section of ['entries', 'bills', 'contacts'] as const) {
    for (const [index, { ledgerId }] of books[section].entries()) {
      if (!ledgerIds.has(ledgerId))
        yield { path: `${section}[${index}].ledgerId`, message: `No ledger has id "${ledgerId}".` };
    }
  }
  const contactLedgerIds = new Map(books.contacts.map((contact) => [contact.id, contact.ledgerId]));
  for (const [index, { id, contactId }] of books.ledgers.entries()) {
    if (contactId !== null && contactLedgerIds.get(contactId) !== id) {
      yield {
        path: `ledgers[${index}].contactId`,
        message: `No contact has id "${contactId}" and ledgerId "${id}".`,
      };
    }
  }
}

function* findEntriesOutsideYear({ company, entries }: Books): Generator<Problem> {
  const { fyStart, fyEnd } = company;
  for (const [index, { date }] of entries.entries()) {
    if (date < fyStart || date > fyEnd) {
      yield {
        path: `entries[${index}].date`,
        message: `Outside the financial year, ${fyStart} to ${fyEnd}.`,
      };
    }
  }
}

function* findBalanceMismatches({ ledgers, entries }: Books): Generator<Problem> {
  // While `magnitude` is a safe integer, so is every partial sum that a statement can show.
  const totals = new Map(
    ledgers.map(({ id, openingBalance, openingSide }) => [
      id,
      { balance: toSignedBalance(openingBalance, openingSide), magnitude: openingBalance },
    ]),
  );
  for (const [index, { ledgerId, debit, credit }] of entries.entries()) {
    const total = totals.get(ledgerId);
    if (!total) continue;
    total.balance += debit - credit;
    total.magnitude += Math.abs(debit) + Math.abs(credit);
    if (!Number.isSafeInteger(total.magnitude)) {
      yield {
        path: `entries[${index}].${debit === 0 ? 'credit' : 'debit'}`,
        message: SUM_TOO_LARGE,
      };
      return;
    }
  }
  for (const [index, { id, closingBalance, closingSide }] of ledgers.entries()) {
    if (totals.get(id)?.balance !== toSignedBalance(closingBalance, closingSide)) {
      yield {
        path: `ledgers[${index}].closingBalance`,
        message: `Does not equal the opening balance plus the entries of ledger "${id}".`,
      };
    }
  }
}

function* findSumOverflow<Field extends string>(
  arrayName: string,
  rows: Record<Field, number>[],
  field: Field,
): Generator<Problem> {
  let magnitude = 0;
  for (const [index, row] of rows.entries()) {
    magnitude += Math.abs(row[field]);
    if (!Number.isSafeInteger(magnitude)) {
      yield { path: `${arrayName}[${index}].${field}`, message: SUM_TOO_LARGE };
      return;
    }
  }
}

/** Yields the problems that involve more than one row. */
export function* findIntegrityProblems(books: Books): Generator<Problem> {
  for (const section of SECTIONS) yield* findDuplicates<'id'>(section, books[section], 'id');
  yield* findDanglingReferences(books);
  yield* findEntriesOutsideYear(books);
  yield* findBalanceMismatches(books);
  yield* findSumOverflow('ledgers', books.ledgers, 'closingBalance');
  yield* findSumOverflow('bills', books.bills, 'pendingAmount');
}
