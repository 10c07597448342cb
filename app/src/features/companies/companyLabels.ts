import type { Company } from '@carryfolio/contract/phoneApi';
import { joinDetails } from '../../core/format/text';

/** Examples: "2026", "2026–27". */
function formatFinancialYear({ fyStart, fyEnd }: Company): string {
  const firstYear = fyStart.slice(0, 4);
  return fyEnd.startsWith(firstYear) ? firstYear : `${firstYear}–${fyEnd.slice(2, 4)}`;
}

/** The year comes first, so that truncation never hides it. Two years can share one name. */
export function prefixFinancialYear(company: Company, text = company.name): string {
  return joinDetails(formatFinancialYear(company), text);
}
