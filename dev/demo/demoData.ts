import type { Books } from '@carryfolio/contract/books';
import { addMonths, splitDay, type CalendarDay } from '@carryfolio/contract/calendarDay';
import { MODULES } from '@carryfolio/contract/modules';
import type { UserPush } from '@carryfolio/contract/push/schemas';
import type { DesktopClient } from '../desktop/desktopClient';
import { toCompanyPush } from '../fixtures/buildBooks';
import { generateBooks } from './generateBooks';
import { AMERICAN_WHOLESALER, INDIAN_DISTRIBUTOR } from './profiles';

export const DEMO_PASSWORD = 'sunrise-demo';

export const DEMO_USERS: (UserPush & { userId: string; description: string })[] = [
  {
    userId: 'meera',
    displayName: 'Meera Shah',
    description: 'owner: three companies, every module',
    permissions: ['sunrise', 'sunrise-previous', 'cascade'].map((companyId) => ({
      companyId,
      modules: [...MODULES],
    })),
  },
  {
    userId: 'arjun',
    displayName: 'Arjun Nair',
    description: 'salesperson: one company, no payables',
    permissions: [
      { companyId: 'sunrise', modules: MODULES.filter((module) => module !== 'payables') },
    ],
  },
  { userId: 'tara', displayName: 'Tara Menon', description: 'no company', permissions: [] },
];

/** Returns the demo books by company id. */
export function generateDemoBooks(today: CalendarDay): Record<string, Books> {
  const { year, month } = splitDay(today);
  const fyStart = `${month >= 4 ? year : year - 1}-04-01`;
  const distributor = {
    profile: INDIAN_DISTRIBUTOR,
    name: 'Sunrise Distributors',
    today,
    ledgerCount: 84,
    entryCount: 4_000,
    productCount: 99,
    billCount: 130,
  };
  const previousYear = generateBooks({ ...distributor, seed: 1, fyStart: addMonths(fyStart, -12) });
  return {
    sunrise: generateBooks({ ...distributor, seed: 1, fyStart, previousYear, entryCount: 3_600 }),
    'sunrise-previous': previousYear,
    cascade: generateBooks({
      seed: 2,
      profile: AMERICAN_WHOLESALER,
      name: 'Cascade Hardware Supply',
      fyStart: `${month >= 7 ? year : year - 1}-07-01`,
      today,
      ledgerCount: 42,
      entryCount: 1_200,
      productCount: 35,
      billCount: 48,
    }),
  };
}

export async function pushDemoData(desktop: DesktopClient, today: CalendarDay): Promise<void> {
  await Promise.all(
    Object.entries(generateDemoBooks(today)).map(([companyId, books]) =>
      desktop.putCompany(companyId, toCompanyPush(books)),
    ),
  );
  for (const { userId, displayName, permissions } of DEMO_USERS) {
    await desktop.putUser(userId, { displayName, password: DEMO_PASSWORD, permissions });
  }
}
