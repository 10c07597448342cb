import type { Hundredths } from '@carryfolio/contract/amount';
import { formatDateRange, formatDay } from '../../core/format/dates';
import { formatBalance, formatMoney, type MoneyLocale } from '../../core/format/numbers';
import { joinDetails } from '../../core/format/text';
import { getLedgerTotals } from '../../local-db/repositories/ledgers';
import { listStatementRows } from '../../local-db/repositories/statements';
import type { LedgerFilter, StatementFilter, StatementRow } from '../../local-db/rows';
import { defineReport, describeSearch, type ReportReader } from '../sharing/Report';
import {
  describeLaterEntries,
  explainBalance,
  isPartyGroup,
  LEDGER_GROUP_STYLES,
} from './ledgerLabels';
import { createLedgerSource, readPartyStatement, type PartyStatement } from './ledgerSources';

export function defineLedgerListReport(filter: LedgerFilter, locale: MoneyLocale): ReportReader {
  return defineReport({
    source: {
      ...createLedgerSource(filter),
      readSummary: (reader) => getLedgerTotals(reader, filter),
    },
    columns: [
      { label: 'Ledger', kind: 'text', formatCell: (row) => row.name },
      { label: 'Group', kind: 'text', formatCell: (row) => LEDGER_GROUP_STYLES[row.group].label },
      {
        label: 'Status',
        kind: 'text',
        formatCell: (row) => explainBalance(row.group, row.closingBalance)?.label ?? '',
      },
      {
        label: 'Balance',
        kind: 'figure',
        formatCell: (row) => formatBalance(row.closingBalance, locale),
      },
    ],
    describeSummary: ({ ledgerCount, totalDebit, totalCredit }) => ({
      title: 'Ledgers',
      filters: [
        filter.group ? LEDGER_GROUP_STYLES[filter.group].pluralLabel : 'All groups',
        describeSearch(filter.search),
      ],
      rowCount: ledgerCount,
      totals: [
        { label: 'Total Dr', value: formatMoney(totalDebit, locale) },
        { label: 'Total Cr', value: formatMoney(totalCredit, locale) },
        { label: 'Net balance', value: formatBalance(totalDebit - totalCredit, locale) },
      ],
    }),
  });
}

/** Addresses the party, who is the usual recipient of a statement. */
function getClosingLabel({ party, closingBalance }: PartyStatement): string {
  if (!isPartyGroup(party.group) || closingBalance === 0) return 'Closing balance';
  return `Closing balance (${closingBalance > 0 ? 'due from you' : 'in your favour'})`;
}

export function defineStatementReport(filter: StatementFilter, locale: MoneyLocale): ReportReader {
  const formatNonZero = (amount: Hundredths) => (amount === 0 ? '' : formatMoney(amount, locale));
  return defineReport({
    source: {
      readSummary: (reader) => readPartyStatement(reader, filter),
      readRows: (reader, after: StatementRow | null) => listStatementRows(reader, filter, after),
    },
    columns: [
      { label: 'Date', kind: 'date', formatCell: (row) => formatDay(row.date) },
      {
        label: 'Voucher',
        kind: 'text',
        formatCell: (row) => joinDetails(row.voucherType, row.voucherNo),
      },
      { label: 'Narration', kind: 'text', formatCell: (row) => row.narration },
      { label: 'Debit', kind: 'figure', formatCell: (row) => formatNonZero(row.debit) },
      { label: 'Credit', kind: 'figure', formatCell: (row) => formatNonZero(row.credit) },
      {
        label: 'Balance',
        kind: 'figure',
        formatCell: (row) => formatBalance(row.runningBalance, locale),
      },
    ],
    describeSummary: (statement) => ({
      title: 'Ledger Statement',
      subject: statement.party.name,
      filters: [formatDateRange(filter), describeLaterEntries(statement, locale)],
      rowCount: statement.rowCount,
      opening: { label: 'Opening balance', value: formatBalance(statement.openingBalance, locale) },
      totals: [
        { label: 'Total debit', value: formatMoney(statement.totalDebit, locale) },
        { label: 'Total credit', value: formatMoney(statement.totalCredit, locale) },
        {
          label: getClosingLabel(statement),
          value: formatBalance(statement.closingBalance, locale),
        },
      ],
    }),
  });
}
