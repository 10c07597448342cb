import {
  countDaysBetween,
  MONTH_NAMES,
  splitDay,
  toLocalDay,
  type CalendarDay,
  type DateRange,
} from '@carryfolio/contract/calendarDay';
import { lightFormat } from 'date-fns/lightFormat';

/** Example: "7 Jan 2027". */
export function formatDay(day: CalendarDay): string {
  const { year, month, dayOfMonth } = splitDay(day);
  return `${dayOfMonth} ${MONTH_NAMES[month - 1]?.slice(0, 3)} ${year}`;
}

export function formatDateRange({ from, to }: DateRange): string {
  return `${formatDay(from)} – ${formatDay(to)}`;
}

function formatTime(epochMs: number): string {
  return lightFormat(epochMs, 'h:mm aaa');
}

/** Example: "7 Jan 2027, 9:40 am". */
export function formatDateTime(epochMs: number): string {
  return `${formatDay(toLocalDay(new Date(epochMs)))}, ${formatTime(epochMs)}`;
}

/** Like `formatDateTime`, with "today" or "yesterday" in place of those dates. */
export function formatRelativeDateTime(epochMs: number, today: CalendarDay): string {
  const relativeDay = ['today', 'yesterday'][
    countDaysBetween(toLocalDay(new Date(epochMs)), today)
  ];
  return relativeDay ? `${relativeDay}, ${formatTime(epochMs)}` : formatDateTime(epochMs);
}
