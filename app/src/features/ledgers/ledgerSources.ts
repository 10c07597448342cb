import type { Hundredths } from '@carryfolio/contract/amount';
import type { DateRange } from '@carryfolio/contract/calendarDay';
import type { SnapshotReader } from '../../local-db/Cache';
import { getBillTotals } from '../../local-db/repositories/bills';
import { findParty } from '../../local-db/repositories/contacts';
import { listLedgers } from '../../local-db/repositories/ledgers';
import {
  getStatementSummary,
  listBalancePoints,
  listStatementRows,
} from '../../local-db/repositories/statements';
import type {
  BalancePoint,
  LedgerFilter,
  LedgerRow,
  Party,
  StatementFilter,
  StatementRow,
  StatementSummary,
} from '../../local-db/rows';
import type { ListSource } from '../companies/ListSource';

export interface PartyStatement extends StatementSummary {
  range: DateRange;
  party: Party;
}

/** Adds what the screen needs and a report does not. */
export interface Statement extends PartyStatement {
  /** Starts at the opening balance and ends at the closing balance. */
  balancePoints: BalancePoint[];
  /** The sum of the party's receivable bills. */
  receivableTotal: Hundredths;
}

/** The screen shows no totals, so the summary is only the filter. */
export function createLedgerSource(filter: LedgerFilter): ListSource<LedgerRow, LedgerFilter> {
  return {
    key: ['ledgers', filter],
    readSummary: async () => filter,
    readRows: (reader, after) => listLedgers(reader, filter, after),
  };
}

/** Returns null if the ledger is not in the snapshot. */
export async function readPartyStatement(
  reader: SnapshotReader,
  filter: StatementFilter,
): Promise<PartyStatement | null> {
  const { ledgerId, ...range } = filter;
  const party = await findParty(reader, ledgerId);
  return party && { ...(await getStatementSummary(reader, filter)), range, party };
}

export function createStatementSource(
  filter: StatementFilter,
): ListSource<StatementRow, Statement> {
  const { ledgerId, ...range } = filter;
  return {
    key: ['statement', filter],
    readRows: async (reader, after) =>
      (await findParty(reader, ledgerId)) ? listStatementRows(reader, filter, after) : [],
    async readSummary(reader) {
      const summary = await readPartyStatement(reader, filter);
      if (!summary) return null;
      const balancePoints = [
        { date: range.from, balance: summary.openingBalance },
        ...(await listBalancePoints(reader, filter, summary.rowCount)),
        { date: range.to, balance: summary.closingBalance },
      ];
      const receivables = await getBillTotals(reader, { kind: 'receivable', ledgerId });
      return { ...summary, balancePoints, receivableTotal: receivables.total };
    },
  };
}
