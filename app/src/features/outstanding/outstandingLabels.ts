import type { BillKind } from '@carryfolio/contract/books';
import type { CalendarDay } from '@carryfolio/contract/calendarDay';
import { formatCountOf, type MoneyLocale } from '../../core/format/numbers';
import type { Tone } from '../../theme/tokens';
import { getDaysOverdue, type OverdueRange } from './ageing';

export const BILL_KIND_LABELS: Record<
  BillKind,
  { title: string; singular: string; total: string }
> = {
  receivable: { title: 'Receivables', singular: 'Receivable', total: 'Total to collect' },
  payable: { title: 'Payables', singular: 'Payable', total: 'Total to pay' },
};

/** Examples: "All", "31–60", ">90". */
export function formatOverdueRange({ fromDays, toDays }: OverdueRange): string {
  if (toDays !== null) return `${fromDays}–${toDays}`;
  return fromDays === 0 ? 'All' : `>${fromDays - 1}`;
}

export function describeDueDate(
  dueDate: CalendarDay,
  today: CalendarDay,
  locale: MoneyLocale,
): { label: string; tone: Tone } {
  if (dueDate > today) return { label: '0 days · not yet due', tone: 'muted' };
  if (dueDate === today) return { label: '0 days · due today', tone: 'info' };
  const dayCount = getDaysOverdue(dueDate, today);
  const label = `${formatCountOf('day', dayCount, locale)} overdue`;
  if (dayCount > 90) return { label, tone: 'bad' };
  return { label, tone: dayCount > 60 ? 'action' : 'amber' };
}
