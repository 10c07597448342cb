import type { Hundredths } from '@carryfolio/contract/amount';
import type { SnapshotReader } from '../Cache';
import type { LedgerFilter, LedgerRow } from '../rows';
import { countRows, matchSearch, selectOneRow, selectPage, type Condition } from './query';

export interface LedgerTotals {
  ledgerCount: number;
  /** Sums of the Dr balances and of the Cr balances, both positive. */
  totalDebit: Hundredths;
  totalCredit: Hundredths;
}

function matchFilter({ group, search }: LedgerFilter): Condition[] {
  const conditions = matchSearch(search);
  return group ? [['ledger_group = ?', group], ...conditions] : conditions;
}

export function listLedgers(
  reader: SnapshotReader,
  filter: LedgerFilter,
  after: LedgerRow | null,
): Promise<LedgerRow[]> {
  const select = `
    SELECT position, id, name, ledger_group AS "group", closing_balance AS closingBalance
    FROM ledgers`;
  return selectPage(reader, select, matchFilter(filter), after);
}

export function countLedgers(reader: SnapshotReader): Promise<number> {
  return countRows(reader, 'ledgers', []);
}

export function getLedgerTotals(
  reader: SnapshotReader,
  filter: LedgerFilter,
): Promise<LedgerTotals> {
  const select = `
    SELECT count(*) AS ledgerCount,
           coalesce(sum(max(closing_balance, 0)), 0) AS totalDebit,
           coalesce(sum(max(-closing_balance, 0)), 0) AS totalCredit
    FROM ledgers`;
  return selectOneRow(reader, select, matchFilter(filter));
}
