import type { Hundredths } from '@carryfolio/contract/amount';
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

function sumBills(bills: BillRow[]): BillTotals {
  return {
    billCount: bills.length,
    total: bills.reduce((sum, bill) => sum + bill.pendingAmount, 0),
  };
}

export function createBillSource(filter: OutstandingFilter): ListSource<BillRow, BillSummary> {
  const billFilter = toBillFilter(filter);
  return {
    key: ['bills', filter],
    readSummary: async (reader, allRows) => ({
      ...(allRows ? sumBills(allRows) : await getBillTotals(reader, billFilter)),
      overdueRange: filter.overdueRange ?? ALL_DAYS,
    }),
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
