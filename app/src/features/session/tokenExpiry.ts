import { MILLISECONDS_PER_DAY } from '@carryfolio/contract/calendarDay';
import { jwtDecode } from 'jwt-decode';

const WARNING_PERIOD_MS = 2 * MILLISECONDS_PER_DAY;

/** Drives a notice only. An expired token still opens the cache until the server rejects it. */
export function isTokenExpiring(token: string, now: number): boolean {
  const { exp = Infinity } = jwtDecode(token);
  return exp * 1000 - now < WARNING_PERIOD_MS;
}
