/** A date as YYYY-MM-DD, with no time zone. String order is chronological order. */
export type CalendarDay = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDay;
  to: CalendarDay;
}

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const MILLISECONDS_PER_DAY = 86_400_000;

function toUtcDay(epochMilliseconds: number): CalendarDay {
  return new Date(epochMilliseconds).toISOString().slice(0, 10);
}

/** `month` is 1 to 12. */
export function splitDay(day: CalendarDay): { year: number; month: number; dayOfMonth: number } {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  return toUtcDay(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY);
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(day: CalendarDay, monthCount: number): CalendarDay {
  const { year, month, dayOfMonth } = splitDay(day);
  const sameDayOfMonth = Date.UTC(year, month - 1 + monthCount, dayOfMonth);
  const endOfMonth = Date.UTC(year, month + monthCount, 0);
  return toUtcDay(Math.min(sameDayOfMonth, endOfMonth));
}

/** Returns `to` minus `from` in days, negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDay, to: CalendarDay): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

export function clampDay(day: CalendarDay, range: DateRange): CalendarDay {
  if (day < range.from) return range.from;
  return day > range.to ? range.to : day;
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function toLocalDay(instant: Date): CalendarDay {
  return toUtcDay(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

/** Returns noon of `day` in the device's time zone. Daylight saving can skip midnight. */
export function toLocalNoon(day: CalendarDay): Date {
  const { year, month, dayOfMonth } = splitDay(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

/** A comparator for chronological order. */
export function compareDays(a: CalendarDay, b: CalendarDay): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
