import type { CalendarDay } from '@carryfolio/contract/calendarDay';
import { formatDay } from '../../core/format/dates';
import type { Report } from './Report';

/** Two parts of this many four-byte characters stay within a file system's 255 bytes. */
const MAX_PART_LENGTH = 25;

/** Keeps only characters that are safe in a path, in a URI and on a recipient's computer. */
function sanitizePart(text: string): string {
  const words = text
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
  const characters = [...words];
  if (characters.length <= MAX_PART_LENGTH) return words;
  return characters.slice(0, MAX_PART_LENGTH).join('').replace(/ \S*$/, '');
}

/** Example: "Ledger Statement - Anand Stores - Sunrise Distributors - 7 Jan 2027.pdf". */
export function buildFileName(
  report: Report,
  today: CalendarDay,
  extension: 'pdf' | 'png',
): string {
  const parts = [report.title, report.subject ?? '', report.companyName, formatDay(today)];
  return `${parts.map(sanitizePart).filter(Boolean).join(' - ')}.${extension}`;
}
