import { MONTH_NAMES, type CalendarDay } from '../calendarDay';
import { InvalidValueError } from './InvalidValueError';

const DATE_FORMATS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})[- ](?<month>[a-z]{3,9})[- ](?<year>\d{4})$/i,
  /^(?<month>[a-z]{3,9}) (?<day>\d{1,2}), (?<year>\d{4})$/i,
];
// A time with no zone, or midnight in any zone. Any other instant could mean either of two days.
const IGNORABLE_TIME =
  /[T ](?:[0-2]?\d:[0-5]\d(?::\d\d(?:\.\d+)?)?|00:00(?::00(?:\.0+)?)?(?:Z|[+-]\d\d:?\d\d))$/;
const MIN_YEAR = 1900;
const MAX_YEAR = 2999;

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  if (text.length <= 2) return Number(text);
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text.toLowerCase())) + 1;
}

export function parseDay(value: string | number): CalendarDay {
  const text = String(value).trim().replace(IGNORABLE_TIME, '');
  const fields = DATE_FORMATS.find((format) => format.test(text))?.exec(text)?.groups;
  if (!fields?.year || !fields.month || !fields.day) {
    throw new InvalidValueError('Ambiguous or unknown date format. Expected YYYY-MM-DD.');
  }
  const year = Number(fields.year);
  const month = parseMonth(fields.month);
  const isRealDate =
    new Date(Date.UTC(year, month - 1, Number(fields.day))).getUTCMonth() === month - 1;
  if (!isRealDate || year < MIN_YEAR || year > MAX_YEAR) {
    throw new InvalidValueError(`Expected a real date in the years ${MIN_YEAR} to ${MAX_YEAR}.`);
  }
  return `${year}-${String(month).padStart(2, '0')}-${fields.day.padStart(2, '0')}`;
}
