import type { BillKind } from '@carryfolio/contract/books';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ActionDock, ActionRow, type Action } from '../../components/actions';
import { FigureGroup, HeroFigure } from '../../components/figures';
import { Column } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { SplitLine } from '../../components/SplitLine';
import { formatCount, formatCountOf, formatMoney } from '../../core/format/numbers';
import { usePagedList } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { getDaysOverdue } from '../../features/outstanding/ageing';
import { createPartySource, type PartyOutstanding } from '../../features/outstanding/billSources';
import { BILL_KIND_LABELS } from '../../features/outstanding/outstandingLabels';
import {
  definePartyReport,
  describeOverdueSplit,
} from '../../features/outstanding/outstandingReports';
import { useToday } from '../../features/runtime/useRuntime';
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
  maxDaysOverdue: number;
}

function PartySummary({ kind, outstanding, maxDaysOverdue }: PartySummaryProps) {
  const { party, total, billCount } = outstanding;
  const navigation = useAppNavigation();
  const company = useOpenCompany();
  const { getCallAction } = useContactActions();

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
          {maxDaysOverdue > 0 && (
            <Pill tone="action" label={`Oldest ${formatCountOf('day', maxDaysOverdue, company)}`} />
          )}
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
  const maxDaysOverdue = getDaysOverdue(list.rows[0]?.dueDate ?? today, today);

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
            <PartySummary kind={kind} outstanding={outstanding} maxDaysOverdue={maxDaysOverdue} />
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
