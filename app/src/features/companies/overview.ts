import type { BillKind } from '@carryfolio/contract/books';
import type { CalendarDay } from '@carryfolio/contract/calendarDay';
import type { SnapshotReader } from '../../local-db/Cache';
import { countParties } from '../../local-db/repositories/bills';
import { countContacts } from '../../local-db/repositories/contacts';
import { countLedgers } from '../../local-db/repositories/ledgers';
import { countProducts } from '../../local-db/repositories/products';
import { readAgeing } from '../outstanding/ageing';

async function readOutstanding(reader: SnapshotReader, kind: BillKind, today: CalendarDay) {
  return {
    ...(await readAgeing(reader, { kind, today })),
    partyCount: await countParties(reader, kind),
  };
}

/** Reads the figures of the Home tiles. */
export async function readOverview(reader: SnapshotReader, today: CalendarDay) {
  return {
    receivable: await readOutstanding(reader, 'receivable', today),
    payable: await readOutstanding(reader, 'payable', today),
    ledgerCount: await countLedgers(reader),
    productCount: await countProducts(reader),
    contactCount: await countContacts(reader),
  };
}

export type Overview = Awaited<ReturnType<typeof readOverview>>;
