import type { BillKind } from '@carryfolio/contract/books';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ActionDock, ActionRow, type Action } from '../../components/actions';
import { FigureGroup, HeroFigure } from '../../components/figures';
import { Column } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { SplitLine } from '../../components/SplitLine';
import { formatCount, formatMoney } from '../../core/format/numbers';
import { usePagedList } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { createPartySource, type PartyOutstanding } from '../../features/outstanding/billSources';
import { BILL_KIND_LABELS, describeDueDate } from '../../features/outstanding/outstandingLabels';
import {
  definePartyReport,
  describeOverdueSplit,
} from '../../features/outstanding/outstandingReports';
import { useToday } from '../../features/runtime/useRuntime';
import type { BillRow } from '../../local-db/rows';
import { SPACING } from '../../theme/tokens';
import { useAppNavigation, type ScreenProps } from '../routes';
import { BooksList } from '../shared/BooksList';
import { NO_BILLS } from '../shared/emptyStates';
import { DataScreen } from '../shared/StackScreen';
import { useContactActions } from '../shared/useContactActions';
import { useSharing } from '../shared/useSharing';
import { AgeingBreakdown } from './AgeingBreakdown';
import { BillListRow } from './BillListRow';

interface PartySummaryProps {
  kind: BillKind;
  outstanding: PartyOutstanding;
  oldestBill: BillRow | undefined;
}

function PartySummary({ kind, outstanding, oldestBill }: PartySummaryProps) {
  const { party, total, billCount } = outstanding;
  const navigation = useAppNavigation();
  const company = useOpenCompany();
  const { getCallAction } = useContactActions();

  const today = useToday();
  const oldestStatus =
    oldestBill && oldestBill.dueDate < today && describeDueDate(oldestBill.dueDate, today, company);

  const links: Action[] = [];
  if (company.modules.includes('ledgers')) {
    links.push({
      icon: 'book-outline',
      label: 'Ledger statement',
      onPress: () => navigation.navigate('LedgerStatement', { ledgerId: party.ledgerId }),
    });
  }
  if (party.mobile || party.phone) links.push(getCallAction(party));

  return (
    <Column style={styles.summary}>
      <Card variant="hero">
        <SplitLine text={BILL_KIND_LABELS[kind].total} variant="detail" color="muted">
          {oldestStatus && <Pill tone={oldestStatus.tone} label={`Oldest ${oldestStatus.label}`} />}
        </SplitLine>
        <HeroFigure value={formatMoney(total, company)} />
        <FigureGroup
          figures={[
            ...describeOverdueSplit(outstanding, company),
            { label: 'Bills', value: formatCount(billCount, company) },
          ]}
        />
        <AgeingBreakdown ageing={outstanding} />
      </Card>
      {links.length > 0 && <ActionRow actions={links} />}
    </Column>
  );
}

export function PartyOutstandingScreen({ route, navigation }: ScreenProps<'PartyOutstanding'>) {
  const { kind, ledgerId } = route.params;
  const company = useOpenCompany();
  const today = useToday();
  const filter = { kind, ledgerId, today };
  const list = usePagedList(createPartySource(filter));
  const sharing = useSharing(definePartyReport(filter, company));
  const outstanding = list.summary;

  const actions = [...sharing.actions];
  if (kind === 'receivable' && company.modules.includes('sms')) {
    actions.push({
      icon: 'chatbubble-outline',
      label: 'Send SMS/MMS',
      onPress: () => navigation.navigate('SendReminder', { ledgerId }),
    });
  }

  return (
    <DataScreen
      title={outstanding?.party.name ?? 'Party Outstanding'}
      subtitle={BILL_KIND_LABELS[kind].singular}
    >
      <BooksList
        list={list}
        renderRow={(bill) => <BillListRow bill={bill} />}
        header={
          outstanding && (
            <PartySummary kind={kind} outstanding={outstanding} oldestBill={list.rows[0]} />
          )
        }
        emptyState={NO_BILLS}
      />
      {outstanding && <ActionDock actions={actions} />}
      {sharing.progressDialog}
    </DataScreen>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACING.gap } });
