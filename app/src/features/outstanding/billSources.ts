import type { Hundredths } from '@carryfolio/contract/amount';
import { getNextCursor } from '../../local-db/paging';
import { getBillTotals, listBills } from '../../local-db/repositories/bills';
import { findParty } from '../../local-db/repositories/contacts';
import type { BillRow, BillTotals, Party } from '../../local-db/rows';
import type { ListSource } from '../companies/ListSource';
import {
  ALL_DAYS,
  readAgeing,
  toBillFilter,
  type Ageing,
  type OutstandingFilter,
  type OverdueRange,
} from './ageing';

/** It has no overdue range: a party's total always covers all its bills of the kind. */
export type PartyFilter = Required<Pick<OutstandingFilter, 'kind' | 'ledgerId' | 'today'>>;

export interface BillSummary extends BillTotals {
  overdueRange: OverdueRange;
}

export interface PartyOutstanding extends Ageing {
  party: Party;
  overdueTotal: Hundredths;
}

export function createBillSource(filter: OutstandingFilter): ListSource<BillRow, BillSummary> {
  const billFilter = toBillFilter(filter);
  return {
    key: ['bills', filter],
    async readSummary(reader, firstRows) {
      const cursor = firstRows ? getNextCursor(firstRows) : null;
      const totals =
        cursor === undefined
          ? { billCount: 0, total: 0 }
          : await getBillTotals(reader, billFilter, cursor);
      for (const bill of firstRows ?? []) {
        totals.billCount += 1;
        totals.total += bill.pendingAmount;
      }
      return { ...totals, overdueRange: filter.overdueRange ?? ALL_DAYS };
    },
    readRows: (reader, after) => listBills(reader, billFilter, after),
  };
}

export function createPartySource(filter: PartyFilter): ListSource<BillRow, PartyOutstanding> {
  return {
    ...createBillSource(filter),
    key: ['party', filter],
    async readSummary(reader) {
      const party = await findParty(reader, filter.ledgerId);
      if (!party) return null;
      const overdueFilter = toBillFilter({
        ...filter,
        overdueRange: { fromDays: 1, toDays: null },
      });
      const overdue = await getBillTotals(reader, overdueFilter);
      return { ...(await readAgeing(reader, filter)), party, overdueTotal: overdue.total };
    },
  };
}
