import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dock } from '../../components/Dock';
import { Row } from '../../components/layout';
import { SearchField } from '../../components/SearchField';
import { TitleBlock } from '../../components/TitleBlock';
import { formatCountOf, formatMoney } from '../../core/format/numbers';
import { joinDetails, joinSpoken } from '../../core/format/text';
import { usePagedList } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { ALL_DAYS } from '../../features/outstanding/ageing';
import { createBillSource, type BillSummary } from '../../features/outstanding/billSources';
import { BILL_KIND_LABELS, formatOverdueRange } from '../../features/outstanding/outstandingLabels';
import { defineBillListReport } from '../../features/outstanding/outstandingReports';
import { useToday } from '../../features/runtime/useRuntime';
import type { ScreenProps } from '../routes';
import { BooksList } from '../shared/BooksList';
import { NO_BILLS, NO_BILLS_IN_RANGE, NO_MATCH } from '../shared/emptyStates';
import { ShareButton } from '../shared/ShareButton';
import { DataScreen } from '../shared/StackScreen';
import { BillListRow } from './BillListRow';
import { OverdueChips } from './OverdueChips';

function TotalDock({ summary }: { summary: BillSummary }) {
  const { billCount, overdueRange } = summary;
  const company = useOpenCompany();
  const total = formatMoney(summary.total, company);
  const scope = joinDetails(
    formatCountOf('bill', billCount, company),
    overdueRange !== ALL_DAYS && `${formatOverdueRange(overdueRange)} days`,
  );
  return (
    <Dock>
      <Row
        accessible
        role="group"
        aria-label={joinSpoken('Total', total, scope)}
        gap={4}
        wraps
        style={styles.total}
      >
        <TitleBlock title="Total" detail={scope} />
        <AppText variant="total" isFigure maxFontSizeMultiplier={1.1}>
          {total}
        </AppText>
      </Row>
    </Dock>
  );
}

export function BillListScreen({ route, navigation }: ScreenProps<'BillList'>) {
  const { kind } = route.params;
  const company = useOpenCompany();
  const [search, setSearch] = useState('');
  const [overdueRange, setOverdueRange] = useState(ALL_DAYS);
  const filter = { kind, search, overdueRange, today: useToday() };
  const list = usePagedList(createBillSource(filter));
  const openParty = useCallback(
    (ledgerId: string) => navigation.navigate('PartyOutstanding', { kind, ledgerId }),
    [kind, navigation],
  );
  const emptyState = overdueRange === ALL_DAYS ? NO_BILLS : NO_BILLS_IN_RANGE;

  return (
    <DataScreen
      title={BILL_KIND_LABELS[kind].title}
      action={<ShareButton readReport={defineBillListReport(filter, company)} />}
    >
      <BooksList
        controls={
          <>
            <SearchField label="Search party or bill" value={search} onChange={setSearch} />
            <OverdueChips range={overdueRange} onChange={setOverdueRange} />
          </>
        }
        list={list}
        renderRow={(bill) => <BillListRow bill={bill} onSelectParty={openParty} />}
        filterKey={JSON.stringify(filter)}
        emptyState={search ? NO_MATCH : emptyState}
      />
      {list.summary && <TotalDock summary={list.summary} />}
    </DataScreen>
  );
}

const styles = StyleSheet.create({
  total: { justifyContent: 'space-between', paddingVertical: 4 },
});
