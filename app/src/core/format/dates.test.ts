import { toLocalDay, toLocalNoon } from '@carryfolio/contract/calendarDay';
import { expect, test, vi } from 'vitest';
import { formatDay, formatRelativeDateTime } from './dates';

test.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
  'a day picked in %s stays the same day',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDay(toLocalDay(toLocalNoon('2026-04-01')))).toBe('1 Apr 2026');
  },
);

test.each([
  ['2026-10-15T00:05', 'today, 12:05 am'],
  ['2026-10-14T23:55', 'yesterday, 11:55 pm'],
  ['2025-10-15T09:40', '15 Oct 2025, 9:40 am'],
])('on 15 October 2026, %s is "%s"', (localTime, expected) => {
  expect(formatRelativeDateTime(Date.parse(localTime), '2026-10-15')).toBe(expected);
});
