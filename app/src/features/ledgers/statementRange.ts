import {
  addDays,
  addMonths,
  clampDay,
  type CalendarDay,
  type DateRange,
} from '@carryfolio/contract/calendarDay';
import type { Company } from '@carryfolio/contract/phoneApi';

export const INVALID_RANGE_MESSAGE = 'Choose dates inside the financial year.';

type FinancialYear = Pick<Company, 'fyStart' | 'fyEnd'>;

export interface RangePreset {
  label: string;
  range: DateRange;
}

export function getYearRange({ fyStart, fyEnd }: FinancialYear): DateRange {
  return { from: fyStart, to: fyEnd };
}

export function isValidRange({ from, to }: DateRange, { fyStart, fyEnd }: FinancialYear): boolean {
  return fyStart <= from && from <= to && to <= fyEnd;
}

/** `note` explains an end date that differs from the one the setting asks for. */
export function getDefaultRange(
  company: FinancialYear & Pick<Company, 'lastEntryDate'>,
  ledgerEndIsToday: boolean,
  today: CalendarDay,
): { range: DateRange; note: string | null } {
  const from = company.fyStart;
  if (!ledgerEndIsToday) return { range: { from, to: company.lastEntryDate }, note: null };

  const to = clampDay(today, getYearRange(company));
  const nearestDay = today < to ? 'first' : 'last';
  const note = `Today is outside this financial year, so the statement ends on its ${nearestDay} day.`;
  return { range: { from, to }, note: to === today ? null : note };
}

function getMonthsRange(origin: CalendarDay, monthOffset: number, monthCount: number): DateRange {
  return {
    from: addMonths(origin, monthOffset),
    to: addDays(addMonths(origin, monthOffset + monthCount), -1),
  };
}

function listQuarters({ fyStart, fyEnd }: FinancialYear): RangePreset[] {
  const quarters: RangePreset[] = [];
  for (let index = 0; addMonths(fyStart, index * 3) <= fyEnd; index += 1) {
    quarters.push({ label: `Quarter ${index + 1}`, range: getMonthsRange(fyStart, index * 3, 3) });
  }
  return quarters;
}

/** A year that does not contain `today` offers all its quarters in place of "This quarter". */
export function listRangePresets(company: FinancialYear, today: CalendarDay): RangePreset[] {
  const year = getYearRange(company);
  const monthStart = `${today.slice(0, 7)}-01`;
  const quarters = listQuarters(company);
  const currentQuarter = quarters.find(({ range }) => range.from <= today && today <= range.to);
  return [
    { label: 'This month', range: getMonthsRange(monthStart, 0, 1) },
    { label: 'Last month', range: getMonthsRange(monthStart, -1, 1) },
    ...(currentQuarter ? [{ ...currentQuarter, label: 'This quarter' }] : quarters),
    { label: 'Full year', range: year },
  ]
    .filter(({ range }) => range.from <= year.to && range.to >= year.from)
    .map(({ label, range }) => ({
      label,
      range: { from: clampDay(range.from, year), to: clampDay(range.to, year) },
    }));
}
