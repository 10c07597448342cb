import type { BillKind } from '@carryfolio/contract/books';
import type { Module } from '@carryfolio/contract/modules';
import { BILL_MODULES } from '@carryfolio/contract/visibility';
import type { IconName } from '../../components/Icon';
import { formatCount, formatCountOf, formatMoney } from '../../core/format/numbers';
import type { Overview } from '../../features/companies/overview';
import type { Ageing } from '../../features/outstanding/ageing';
import { BILL_KIND_LABELS } from '../../features/outstanding/outstandingLabels';
import type { CachedCompany } from '../../local-db/Cache';
import type { Tone } from '../../theme/tokens';
import type { useAppNavigation } from '../routes';

export interface Tile {
  module: Module;
  title: string;
  icon: IconName;
  tone: Tone;
  figure: string;
  caption: string;
  ageing?: Ageing;
  onPress(): void;
}

/** Returns the tiles that the user may see, most important first. */
export function listTiles(
  company: CachedCompany,
  overview: Overview,
  navigation: ReturnType<typeof useAppNavigation>,
): Tile[] {
  function describeBills(kind: BillKind, captionPrefix: string) {
    const ageing = overview[kind];
    return {
      module: BILL_MODULES[kind],
      title: BILL_KIND_LABELS[kind].title,
      figure: formatMoney(ageing.total, company),
      caption:
        ageing.partyCount === 0
          ? 'No pending bills'
          : `${captionPrefix} ${formatCountOf('party', ageing.partyCount, company)}`,
      ageing,
      onPress: () => navigation.navigate('BillList', { kind }),
    };
  }

  const tiles: Tile[] = [
    { ...describeBills('receivable', 'To collect from'), icon: 'arrow-down-outline', tone: 'good' },
    { ...describeBills('payable', 'To pay'), icon: 'arrow-up-outline', tone: 'bad' },
    {
      module: 'ledgers',
      title: 'Ledgers',
      icon: 'book-outline',
      tone: 'action',
      figure: formatCount(overview.ledgerCount, company),
      caption: 'Balances, statements',
      onPress: () => navigation.navigate('LedgerList'),
    },
    {
      module: 'products',
      title: 'Products',
      icon: 'cube-outline',
      tone: 'info',
      figure: formatCount(overview.productCount, company),
      caption: 'Stock and rates',
      onPress: () => navigation.navigate('ProductList'),
    },
    {
      module: 'addressBook',
      title: 'Address Book',
      icon: 'people-outline',
      tone: 'amber',
      figure: formatCount(overview.contactCount, company),
      caption: 'Numbers, addresses',
      onPress: () => navigation.navigate('AddressBook'),
    },
  ];
  return tiles.filter((tile) => company.modules.includes(tile.module));
}
