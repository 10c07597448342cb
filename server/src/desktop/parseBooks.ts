import type { Books } from '@carryfolio/contract/books';
import type { Problem } from '@carryfolio/contract/errors';
import { MAX_ROW_COUNT, pushHeaderSchema, pushRowSchemas } from '@carryfolio/contract/push/schemas';
import { SECTIONS } from '@carryfolio/contract/snapshot';
import { isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';
import { assertNoProblems, parseInput, toProblems } from '../http/validation';
import { findIntegrityProblems } from './integrity';

// Rows are parsed one at a time, so that a push with a million errors stops at the first few.
const unparsedRows = z.custom<unknown[]>(Array.isArray, 'Expected an array.');
const envelopeSchema = pushHeaderSchema.loose().extend({
  ledgers: unparsedRows,
  entries: unparsedRows.nullish(),
  products: unparsedRows.nullish(),
  bills: unparsedRows.nullish(),
  contacts: unparsedRows.nullish(),
});

function* findEnvelopeProblems(envelope: z.infer<typeof envelopeSchema>): Generator<Problem> {
  if (!Intl.supportedValuesOf('currency').includes(envelope.company.currency)) {
    yield { path: 'company.currency', message: 'Unknown ISO 4217 code.' };
  }
  if (!isSupportedCountry(envelope.company.country)) {
    yield { path: 'company.country', message: 'Unknown ISO 3166-1 code.' };
  }
  // Ignoring "Bills" as an unknown field would delete every bill.
  for (const key of Object.keys(envelope)) {
    const section = SECTIONS.find((name) => name !== key && name === key.toLowerCase());
    if (section)
      yield { path: key, message: `Field names are case-sensitive. Expected "${section}".` };
  }
}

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
  assertNoProblems(findEnvelopeProblems(envelope));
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
