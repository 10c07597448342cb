import type { Books } from '@carryfolio/contract/books';
import type { Problem } from '@carryfolio/contract/errors';
import { MAX_ROW_COUNT, pushHeaderSchema, pushRowSchemas } from '@carryfolio/contract/push/schemas';
import { SECTIONS } from '@carryfolio/contract/snapshot';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';
import { assertNoProblems, parseInput, toProblems } from '../http/validation';
import { findIntegrityProblems } from './integrity';

// Rows are parsed one at a time, so that a push with a million errors stops at the first few.
const unparsedRows = z.custom<unknown[]>(Array.isArray, 'Expected an array.');
const envelopeSchema = pushHeaderSchema.extend({
  ledgers: unparsedRows,
  entries: unparsedRows.nullish(),
  products: unparsedRows.nullish(),
  bills: unparsedRows.nullish(),
  contacts: unparsedRows.nullish(),
});

/** Appends the valid rows of `envelope` to `books` and yields the problems of the others. */
function* parseRows(envelope: z.infer<typeof envelopeSchema>, books: Books): Generator<Problem> {
  for (const section of SECTIONS) {
    const parsedRows: Books[typeof section][number][] = books[section];
    for (const [index, row] of (envelope[section] ?? []).entries()) {
      const result = pushRowSchemas[section].safeParse(row);
      if (result.success) parsedRows.push(result.data);
      else yield* toProblems(result.error, [section, index]);
    }
  }
}

/** Validates and normalizes a company push. Throws a 413 or 422 `HttpError`. */
export function parseBooks(json: unknown): Books {
  const envelope = parseInput(envelopeSchema, json);
  for (const section of SECTIONS) {
    if ((envelope[section]?.length ?? 0) > MAX_ROW_COUNT) {
      throw new HttpError('payloadTooLarge', `${section} exceeds ${MAX_ROW_COUNT} rows.`);
    }
  }
  const books: Books = {
    company: envelope.company,
    ledgers: [],
    entries: [],
    products: [],
    bills: [],
    contacts: [],
  };
  assertNoProblems(parseRows(envelope, books));
  assertNoProblems(findIntegrityProblems(books));
  return books;
}
