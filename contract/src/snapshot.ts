import { z } from 'zod';
import { companySchema } from './phoneApi';

/*
 * A snapshot is one JSON document, laid out so that a reader can split it without parsing it:
 *
 *   {"formatVersion":1,…,"sectionBytes":{"ledgers":812,…}     the header, on one line
 *   ,"ledgers":[                                              getSectionPrefix('ledgers')
 *   {…},{…}                                                   sectionBytes.ledgers bytes of rows;
 *   ,{…},{…}                                                  each later line starts with a comma
 *   ],"entries":[
 *   …
 *   ]}                                                        SNAPSHOT_SUFFIX
 */

export const SNAPSHOT_FORMAT_VERSION = 1;

export const SECTIONS = ['ledgers', 'entries', 'products', 'bills', 'contacts'] as const;
export type Section = (typeof SECTIONS)[number];

/**
 * Each line of `entries` is one page: up to this many consecutive entries of one ledger. The first
 * entry of a page has a `page` field holding an `EntryPageHeader`.
 */
export const MAX_ENTRIES_PER_PAGE = 200;

/** The count and the amounts are totals of the ledger's entries up to the end of the page. */
export interface EntryPageHeader {
  lastDate: string;
  entryCount: number;
  debit: string;
  credit: string;
}

export function getSectionPrefix(section: Section): string {
  return `${section === SECTIONS[0] ? '' : ']'},"${section}":[\n`;
}

export const SNAPSHOT_SUFFIX = ']}\n';

export const snapshotHeaderSchema = z.object({
  formatVersion: z.literal<number>(SNAPSHOT_FORMAT_VERSION),
  dataVersion: z.int(),
  company: companySchema,
  permissions: z.tuple([
    z.object({ companyId: z.string(), userId: z.string(), modules: z.array(z.string()) }),
  ]),
  sectionBytes: z.record(z.enum(SECTIONS), z.int().nonnegative()),
});
export type SnapshotHeader = z.infer<typeof snapshotHeaderSchema>;
