import type { Books } from '@carryfolio/contract/books';
import { addDays, addMonths, clampDay, type CalendarDay } from '@carryfolio/contract/calendarDay';
import { buildBooks } from '../fixtures/buildBooks';
import { GENERAL_LEDGERS, generateContacts, generateParties, generateProducts } from './masterData';
import type { BusinessProfile } from './profiles';
import { createRandom } from './random';
import { generateTransactions } from './transactions';

export interface BooksSize {
  ledgerCount: number;
  entryCount: number;
  productCount: number;
  billCount: number;
}

interface GeneratorOptions extends BooksSize {
  seed: number;
  profile: BusinessProfile;
  name: string;
  fyStart: CalendarDay;
  /** No entry is dated later. */
  today: CalendarDay;
  /** Its party and bank balances become the opening balances. */
  previousYear?: Books;
}

export function generateBooks(options: GeneratorOptions): Books {
  const { profile, name, fyStart, previousYear, entryCount, billCount } = options;
  const random = createRandom(options.seed);
  const fyEnd = addDays(addMonths(fyStart, 12), -1);
  const period = { from: fyStart, to: clampDay(options.today, { from: fyStart, to: fyEnd }) };

  const partyCount = options.ledgerCount - GENERAL_LEDGERS.length;
  const suppliers = generateParties(profile, 'supplier', Math.ceil(partyCount / 5));
  const customers = generateParties(profile, 'customer', partyCount - suppliers.length);
  const openingBalances = new Map(
    previousYear?.ledgers
      .filter(({ group }) => group !== 'expense' && group !== 'other')
      .map(({ id, closingBalance, closingSide }) => [
        id,
        { openingBalance: closingBalance, openingSide: closingSide },
      ]),
  );

  return buildBooks({
    company: { name, fyStart, fyEnd, currency: profile.currency, country: profile.country },
    ledgers: [...GENERAL_LEDGERS, ...customers, ...suppliers].map((ledger) => ({
      ...ledger,
      ...openingBalances.get(ledger.id),
    })),
    contacts: generateContacts(profile, random, [...customers, ...suppliers]),
    products: generateProducts(profile, random, options.productCount, period.to),
    ...generateTransactions({
      profile,
      random,
      period,
      entryCount,
      billCount,
      parties: { receivable: customers, payable: suppliers },
      openingBills: previousYear?.bills ?? [],
    }),
  });
}
