import type { Hundredths } from '@carryfolio/contract/amount';
import type { CalendarDay } from '@carryfolio/contract/calendarDay';
import type { Company } from '@carryfolio/contract/phoneApi';
import { formatDay } from '../../core/format/dates';
import { formatMoney } from '../../core/format/numbers';
import { isolateDirection } from '../../core/format/text';
import type { CachedCompany, SnapshotReader } from '../../local-db/Cache';
import { getSmsTarget, type ContactTarget } from '../contacts/contactTargets';
import {
  createPartySource,
  type PartyFilter,
  type PartyOutstanding,
} from '../outstanding/billSources';
import { definePartyReport } from '../outstanding/outstandingReports';
import type { Report } from '../sharing/Report';
import type { PlaceholderValues } from './templateRules';

/** A taller view can be captured blank on iOS, and carriers shrink large MMS images. */
const MAX_IMAGE_ROW_COUNT = 15;

export interface Reminder {
  outstanding: PartyOutstanding;
  recipient: ContactTarget;
  placeholderValues: PlaceholderValues;
  imageReport: Report;
}

export function buildPlaceholderValues(
  partyName: string,
  total: Hundredths,
  company: Company,
  today: CalendarDay,
): PlaceholderValues {
  return {
    party: isolateDirection(partyName),
    amount: formatMoney(total, company),
    company: isolateDirection(company.name),
    date: formatDay(today),
  };
}

export async function readReminder(
  reader: SnapshotReader,
  company: CachedCompany,
  ledgerId: string,
  today: CalendarDay,
): Promise<Reminder | null> {
  const filter: PartyFilter = { kind: 'receivable', ledgerId, today };
  const outstanding = await createPartySource(filter).readSummary(reader);
  if (!outstanding) return null;
  const { party, total } = outstanding;
  return {
    outstanding,
    recipient:
      total > 0
        ? getSmsTarget(party)
        : { problem: 'Nothing is due, so there is nothing to remind of' },
    placeholderValues: buildPlaceholderValues(party.name, total, company, today),
    imageReport: await definePartyReport(filter, company)(reader, MAX_IMAGE_ROW_COUNT),
  };
}
