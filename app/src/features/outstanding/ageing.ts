import type { Hundredths } from '@carryfolio/contract/amount';
import { addDays, countDaysBetween, type CalendarDay } from '@carryfolio/contract/calendarDay';
import type { SnapshotReader } from '../../local-db/Cache';
import { getBillTotals } from '../../local-db/repositories/bills';
import type { BillFilter, BillTotals } from '../../local-db/rows';

/** An inclusive range of days overdue. */
export interface OverdueRange {
  fromDays: number;
  /** Null means no upper bound. */
  toDays: number | null;
}

export const ALL_DAYS: OverdueRange = { fromDays: 0, toDays: null };

export const AGEING_BUCKETS: OverdueRange[] = [
  { fromDays: 0, toDays: 30 },
  { fromDays: 31, toDays: 60 },
  { fromDays: 61, toDays: 90 },
  { fromDays: 91, toDays: null },
];

export interface OutstandingFilter extends Omit<BillFilter, 'dueDates'> {
  today: CalendarDay;
  overdueRange?: OverdueRange;
}

export interface Ageing extends BillTotals {
  /** One total for each of `AGEING_BUCKETS`. */
  bucketTotals: Hundredths[];
}

export function getDaysOverdue(dueDate: CalendarDay, today: CalendarDay): number {
  return Math.max(countDaysBetween(dueDate, today), 0);
}

export function toBillFilter({
  today,
  overdueRange = ALL_DAYS,
  ...filter
}: OutstandingFilter): BillFilter {
  const { fromDays, toDays } = overdueRange;
  const dueDates = {
    from: toDays === null ? undefined : addDays(today, -toDays),
    // A bill that is not yet due is 0 days overdue, so a range from 0 has no latest due date.
    to: fromDays === 0 ? undefined : addDays(today, -fromDays),
  };
  return { ...filter, dueDates };
}

export async function readAgeing(
  reader: SnapshotReader,
  filter: OutstandingFilter,
): Promise<Ageing> {
  const ageing: Ageing = { billCount: 0, total: 0, bucketTotals: [] };
  for (const overdueRange of AGEING_BUCKETS) {
    const { billCount, total } = await getBillTotals(
      reader,
      toBillFilter({ ...filter, overdueRange }),
    );
    ageing.billCount += billCount;
    ageing.total += total;
    ageing.bucketTotals.push(total);
  }
  return ageing;
}

/** Returns whole percentages that sum to 100, or null if a total is negative or all are zero. */
export function getBucketPercentages(bucketTotals: Hundredths[]): number[] | null {
  const sum = bucketTotals.reduce((left, right) => left + right, 0);
  if (sum === 0 || bucketTotals.some((total) => total < 0)) return null;
  // Rounding the cumulative share keeps the rounding errors from adding up.
  const toPercent = (amount: Hundredths) => Math.round((amount / sum) * 100);
  let cumulative = 0;
  return bucketTotals.map((total) => {
    cumulative += total;
    return toPercent(cumulative) - toPercent(cumulative - total);
  });
}
