import type { LedgerGroup } from '@carryfolio/contract/books';
import { memo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chips';
import { Amount } from '../../components/figures';
import { InitialsAvatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListItem';
import { SearchField } from '../../components/SearchField';
import { SplitLine } from '../../components/SplitLine';
import { formatBalance } from '../../core/format/numbers';
import { joinSpoken } from '../../core/format/text';
import { usePagedList } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { explainBalance, LEDGER_GROUP_STYLES } from '../../features/ledgers/ledgerLabels';
import { defineLedgerListReport } from '../../features/ledgers/ledgerReports';
import { createLedgerSource } from '../../features/ledgers/ledgerSources';
import type { LedgerRow } from '../../local-db/rows';
import { useAppNavigation } from '../routes';
import { BooksList } from '../shared/BooksList';
import { NO_LEDGERS, NO_MATCH } from '../shared/emptyStates';
import { ShareButton } from '../shared/ShareButton';
import { DataScreen } from '../shared/StackScreen';

const GROUP_OPTIONS = [null, 'customer', 'supplier', 'expense'] as const;

const LedgerListRow = memo(function LedgerListRow({ ledger }: { ledger: LedgerRow }) {
  const navigation = useAppNavigation();
  const group = LEDGER_GROUP_STYLES[ledger.group];
  const balance = formatBalance(ledger.closingBalance, useOpenCompany());
  const meaning = explainBalance(ledger.group, ledger.closingBalance)?.label;
  return (
    <ListRow
      label={joinSpoken(ledger.name, group.label, balance, meaning)}
      leading={<InitialsAvatar name={ledger.name} tone={group.tone} />}
      onPress={() => navigation.navigate('LedgerStatement', { ledgerId: ledger.id })}
    >
      <SplitLine text={ledger.name} variant="row">
        <Amount>{balance}</Amount>
      </SplitLine>
      <SplitLine text={group.label} variant="detail" color="muted">
        <AppText variant="detail" color="muted">
          {meaning}
        </AppText>
      </SplitLine>
    </ListRow>
  );
});

export function LedgerListScreen() {
  const company = useOpenCompany();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<LedgerGroup | null>(null);
  const filter = { search, group };
  const list = usePagedList(createLedgerSource(filter));

  return (
    <DataScreen
      title="Ledgers"
      action={<ShareButton readReport={defineLedgerListReport(filter, company)} />}
    >
      <BooksList
        controls={
          <>
            <SearchField label="Search ledgers" value={search} onChange={setSearch} />
            <ChipGroup label="Ledger group" scrolls>
              {GROUP_OPTIONS.map((option) => (
                <Chip
                  key={option}
                  label={option ? LEDGER_GROUP_STYLES[option].pluralLabel : 'All'}
                  isSelected={option === group}
                  onPress={() => setGroup(option)}
                />
              ))}
            </ChipGroup>
          </>
        }
        list={list}
        renderRow={(ledger) => <LedgerListRow ledger={ledger} />}
        filterKey={JSON.stringify(filter)}
        emptyState={search || group ? NO_MATCH : NO_LEDGERS}
      />
    </DataScreen>
  );
}
