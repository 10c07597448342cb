import type { Module } from '@carryfolio/contract/modules';
import type { Section } from '@carryfolio/contract/snapshot';
import {
  getVisibility,
  type ContactDetail,
  type Visibility,
} from '@carryfolio/contract/visibility';
import { generateEntryPages } from './entryPages';
import type { SnapshotRows } from './snapshotRows';

const ROWS_PER_LINE = 50;

/** A run of rows that is compressed once and shared by every module set that reveals it. */
export interface SnapshotPart {
  /** Stored in the database. Equal keys select equal rows. */
  key: string;
  selectLines(rows: SnapshotRows): Iterable<object[]>;
}

function definePart(key: string, selectRows: (rows: SnapshotRows) => object[]): SnapshotPart {
  return {
    key,
    *selectLines(rows) {
      const selected = selectRows(rows);
      for (let start = 0; start < selected.length; start += ROWS_PER_LINE) {
        yield selected.slice(start, start + ROWS_PER_LINE);
      }
    },
  };
}

function collectLedgerIds(rows: { ledgerId: string }[]): Set<string> {
  return new Set(rows.map((row) => row.ledgerId));
}

function getLedgerPart({ hasLedgers, billKinds, contactDetail }: Visibility): SnapshotPart {
  if (hasLedgers) return definePart('ledgers', (rows) => rows.ledgers);
  const hasContacts = contactDetail === 'full';
  const referencingRowKinds = hasContacts ? [...billKinds, 'contact'] : billKinds;
  return definePart(`parties:${referencingRowKinds.join('+')}`, ({ ledgers, bills, contacts }) => {
    const ledgerIds = collectLedgerIds([
      ...bills.filter((bill) => billKinds.includes(bill.kind)),
      ...(hasContacts ? contacts : []),
    ]);
    return ledgers
      .filter(({ id }) => ledgerIds.has(id))
      .map(({ id, name, group }) => ({ id, name, group }));
  });
}

function selectMobile({
  id,
  ledgerId,
  mobile,
  mobileDisplay,
  isPrimary,
}: SnapshotRows['contacts'][number]) {
  return { id, ledgerId, mobile, mobileDisplay, isPrimary };
}

function selectContacts({ contacts, bills }: SnapshotRows, detail: ContactDetail): object[] {
  switch (detail) {
    case 'full':
      return contacts;
    case 'numbers':
      return contacts.map((contact) => ({
        ...selectMobile(contact),
        phone: contact.phone,
        phoneDisplay: contact.phoneDisplay,
      }));
    case 'receivableMobiles': {
      const ledgerIds = collectLedgerIds(bills.filter((bill) => bill.kind === 'receivable'));
      return contacts.filter((contact) => ledgerIds.has(contact.ledgerId)).map(selectMobile);
    }
    case 'none':
      return [];
  }
}

/** Returns the parts that make up each section for a user with `modules`. */
export function selectSnapshotParts(modules: readonly Module[]): Record<Section, SnapshotPart[]> {
  const visibility = getVisibility(modules);
  const { hasLedgers, hasProducts, billKinds, contactDetail } = visibility;
  return {
    ledgers: [getLedgerPart(visibility)],
    entries: hasLedgers
      ? [{ key: 'entries', selectLines: (rows) => generateEntryPages(rows.entries) }]
      : [],
    products: hasProducts ? [definePart('products', (rows) => rows.products)] : [],
    bills: billKinds.map((kind) =>
      definePart(`bills:${kind}`, (rows) => rows.bills.filter((bill) => bill.kind === kind)),
    ),
    contacts: [
      definePart(`contacts:${contactDetail}`, (rows) => selectContacts(rows, contactDetail)),
    ],
  };
}
