import type { Contact, Ledger, Product } from '@carryfolio/contract/books';
import { addDays, type CalendarDay } from '@carryfolio/contract/calendarDay';
import type { BusinessProfile } from './profiles';
import { getCyclicItem, type Random } from './random';

export type LedgerIdentity = Pick<Ledger, 'id' | 'name' | 'group'>;

export const EXPENSE_LEDGERS = [
  'Freight Charges',
  'Packing Material',
  'Vehicle Fuel',
  'Repairs',
  'Office Supplies',
].map((name, index): LedgerIdentity => ({ id: `X${index + 1}`, name, group: 'expense' }));

export const BANK_LEDGERS: LedgerIdentity[] = [
  { id: 'bank-1', name: 'Current Account', group: 'bank' },
  { id: 'bank-2', name: 'Business Savings Account', group: 'bank' },
];

export const GENERAL_LEDGERS: LedgerIdentity[] = [
  { id: 'sales', name: 'Sales', group: 'other' },
  { id: 'purchases', name: 'Purchases', group: 'expense' },
  ...BANK_LEDGERS,
  ...EXPENSE_LEDGERS,
];

/** Combines one word of each list, and adds a number once the combinations run out. */
function combineWords(firstWords: string[], secondWords: string[], index: number): string {
  const round = Math.floor(index / (firstWords.length * secondWords.length));
  const name = `${getCyclicItem(firstWords, index)} ${getCyclicItem(secondWords, index)}`;
  return round === 0 ? name : `${name} ${round + 1}`;
}

export function generateParties(
  profile: BusinessProfile,
  group: 'customer' | 'supplier',
  count: number,
): LedgerIdentity[] {
  const [idPrefix, suffixes] =
    group === 'customer' ? ['C', profile.customerSuffixes] : ['S', profile.supplierSuffixes];
  return Array.from({ length: count }, (_, index) => ({
    id: `${idPrefix}${index + 1}`,
    name: combineWords(profile.partyNames, suffixes, index),
    group,
  }));
}

export function generateContacts(
  profile: BusinessProfile,
  random: Random,
  parties: LedgerIdentity[],
): Omit<Contact, 'id'>[] {
  const { pickItem, nextInteger } = random;
  return parties.map((party, index) => {
    const serial = String((index + 10) % 100).padStart(2, '0');
    return {
      ledgerId: party.id,
      name: `${pickItem(profile.givenNames)} ${pickItem(profile.familyNames)}`,
      phone: index % 3 === 0 ? profile.formatPhone(serial) : null,
      mobile: index % 11 === 6 ? null : profile.formatMobile(serial),
      email:
        index % 4 === 3 ? null : `accounts@${party.name.toLowerCase().replaceAll(' ', '')}.example`,
      address: `${nextInteger(1, 240)} ${pickItem(profile.streets)}, ${pickItem(profile.towns)}`,
    };
  });
}

function generateStock(random: Random, unit: string): string {
  const draw = random.nextFraction();
  if (draw < 0.08) return '0';
  if (draw < 0.11) return `-${random.nextInteger(1, 12)}`;
  return `${random.nextInteger(4, 900)}${unit === 'kg' ? random.pickItem(['', '.5', '.25']) : ''}`;
}

export function generateProducts(
  profile: BusinessProfile,
  random: Random,
  count: number,
  lastDay: CalendarDay,
): Omit<Product, 'id'>[] {
  const goodsNames = profile.goods.map((goods) => goods.name);
  return Array.from({ length: count }, (_, index) => {
    const { group, unit } = getCyclicItem(profile.goods, index);
    const rateStep = random.nextInteger(50, 200) * profile.priceScale;
    return {
      code: `${group[0]}-${index + 1}`,
      name: combineWords(profile.brands, goodsNames, index),
      group,
      unit,
      stockQty: generateStock(random, unit),
      purchaseRate: rateStep * 20,
      saleRate: rateStep * 23,
      mrp: rateStep * 25,
      lastMovement: addDays(lastDay, -random.nextInteger(0, 45)),
    };
  });
}
