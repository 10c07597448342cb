import type { CalendarDay } from '@carryfolio/contract/calendarDay';
import { formatDay } from '../../core/format/dates';
import {
  formatCount,
  formatCountOf,
  formatMoney,
  type MoneyLocale,
} from '../../core/format/numbers';
import type { BillRow, BillTotals } from '../../local-db/rows';
import {
  defineReport,
  describeSearch,
  type ColumnDefinition,
  type LabeledValue,
  type ReportReader,
} from '../sharing/Report';
import { ALL_DAYS, getDaysOverdue, type OutstandingFilter } from './ageing';
import {
  createBillSource,
  createPartySource,
  type PartyFilter,
  type PartyOutstanding,
} from './billSources';
import { BILL_KIND_LABELS, formatOverdueRange } from './outstandingLabels';

function listBillColumns(today: CalendarDay, locale: MoneyLocale): ColumnDefinition<BillRow>[] {
  return [
    { label: 'Bill no.', kind: 'text', formatCell: (bill) => bill.billNo },
    { label: 'Bill date', kind: 'date', formatCell: (bill) => formatDay(bill.billDate) },
    { label: 'Due date', kind: 'date', formatCell: (bill) => formatDay(bill.dueDate) },
    {
      label: 'Days overdue',
      kind: 'figure',
      formatCell: (bill) =>
        bill.dueDate > today
          ? '0, not yet due'
          : formatCount(getDaysOverdue(bill.dueDate, today), locale),
    },
    {
      label: 'Pending',
      kind: 'figure',
      formatCell: (bill) => formatMoney(bill.pendingAmount, locale),
    },
  ];
}

function describeTotal({ billCount, total }: BillTotals, locale: MoneyLocale): LabeledValue {
  return {
    label: `Total (${formatCountOf('bill', billCount, locale)})`,
    value: formatMoney(total, locale),
  };
}

export function describeOverdueSplit(
  { total, overdueTotal }: PartyOutstanding,
  locale: MoneyLocale,
): LabeledValue[] {
  return [
    { label: 'Overdue', value: formatMoney(overdueTotal, locale) },
    { label: 'Not yet due', value: formatMoney(total - overdueTotal, locale) },
  ];
}

export function defineBillListReport(filter: OutstandingFilter, locale: MoneyLocale): ReportReader {
  const { kind, today, overdueRange = ALL_DAYS, search = '' } = filter;
  return defineReport({
    source: createBillSource(filter),
    columns: [
      { label: 'Party', kind: 'text', formatCell: (bill) => bill.partyName },
      ...listBillColumns(today, locale),
    ],
    describeSummary: (totals) => ({
      title: BILL_KIND_LABELS[kind].title,
      filters: [
        `As on ${formatDay(today)}`,
        `Days overdue: ${formatOverdueRange(overdueRange)}`,
        describeSearch(search),
      ],
      rowCount: totals.billCount,
      totals: [describeTotal(totals, locale)],
    }),
  });
}

export function definePartyReport(filter: PartyFilter, locale: MoneyLocale): ReportReader {
  return defineReport({
    source: createPartySource(filter),
    columns: listBillColumns(filter.today, locale),
    describeSummary: (outstanding) => ({
      title: filter.kind === 'receivable' ? 'Outstanding Bills' : 'Bills Payable',
      subject: outstanding.party.name,
      filters: [`As on ${formatDay(filter.today)}`],
      rowCount: outstanding.billCount,
      totals: [...describeOverdueSplit(outstanding, locale), describeTotal(outstanding, locale)],
    }),
  });
}
