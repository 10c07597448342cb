import { toLocalDay } from '@carryfolio/contract/calendarDay';
import { expect, test, vi } from 'vitest';
import { getDefaultRange, isValidRange, listRangePresets } from './statementRange';

const COMPANY = { fyStart: '2026-04-01', fyEnd: '2027-03-31', lastEntryDate: '2026-09-30' };

const describePresets = (company, today) =>
  listRangePresets(company, today).map(({ label, range }) => `${label}: ${range.from} ${range.to}`);

test('with the setting off, a statement ends on the last entry date', () => {
  expect(getDefaultRange(COMPANY, false, '2026-10-15')).toEqual({
    range: { from: '2026-04-01', to: '2026-09-30' },
    note: null,
  });
});

test('with the setting on, it ends on the local day, even just after midnight', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  const today = toLocalDay(new Date('2026-10-15T00:30:00+05:30'));
  expect(getDefaultRange(COMPANY, true, today).range.to).toBe('2026-10-15');
});

test.each([
  ['2027-04-01', '2027-03-31', 'last day'],
  ['2026-03-31', '2026-04-01', 'first day'],
])('on %s, outside the year, it ends on %s and says why', (today, to, reason) => {
  expect(getDefaultRange(COMPANY, true, today)).toMatchObject({
    range: { to },
    note: expect.stringContaining(reason),
  });
});

test.each([
  ['2026-04-01', '2027-03-31', true],
  ['2026-05-01', '2026-05-01', true],
  ['2026-03-31', '2026-05-01', false],
  ['2026-05-01', '2027-04-01', false],
  ['2026-05-02', '2026-05-01', false],
])('the validity of %s to %s is %s', (from, to, expected) => {
  expect(isValidRange({ from, to }, COMPANY)).toBe(expected);
});

test('presets stay inside a year that starts mid-month', () => {
  expect(describePresets({ fyStart: '2026-04-06', fyEnd: '2027-04-05' }, '2026-04-20')).toEqual([
    'This month: 2026-04-06 2026-04-30',
    'This quarter: 2026-04-06 2026-07-05',
    'Full year: 2026-04-06 2027-04-05',
  ]);
});

test('a past year offers its own quarters', () => {
  expect(describePresets({ fyStart: '2017-08-01', fyEnd: '2017-12-31' }, '2026-10-15')).toEqual([
    'Quarter 1: 2017-08-01 2017-10-31',
    'Quarter 2: 2017-11-01 2017-12-31',
    'Full year: 2017-08-01 2017-12-31',
  ]);
});
