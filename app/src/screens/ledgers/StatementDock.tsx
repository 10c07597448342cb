import { ActionDock, type Action } from '../../components/actions';
import { useOpenCompany } from '../../features/companies/useCompany';
import { isPartyGroup } from '../../features/ledgers/ledgerLabels';
import { defineStatementReport } from '../../features/ledgers/ledgerReports';
import type { Statement } from '../../features/ledgers/ledgerSources';
import { useAppNavigation } from '../routes';
import { useContactActions } from '../shared/useContactActions';
import { useSharing } from '../shared/useSharing';

export function StatementDock({ statement }: { statement: Statement }) {
  const { party, range, receivableTotal } = statement;
  const { ledgerId } = party;
  const navigation = useAppNavigation();
  const company = useOpenCompany();
  const { getCallAction, getSmsAction } = useContactActions();
  const sharing = useSharing(defineStatementReport({ ledgerId, ...range }, company));

  function listContactActions(): Action[] {
    if (!isPartyGroup(party.group) && !party.phone && !party.mobile) return [];
    const callAction = getCallAction(party);
    if (!company.modules.includes('sms')) return [callAction];

    const smsAction = getSmsAction(party);
    if (!company.modules.includes('receivables') || receivableTotal <= 0)
      return [callAction, smsAction];
    const openReminder = () => navigation.navigate('SendReminder', { ledgerId });
    return [callAction, { ...smsAction, disabledReason: undefined, onPress: openReminder }];
  }

  return (
    <>
      <ActionDock actions={[...sharing.actions, ...listContactActions()]} />
      {sharing.progressDialog}
    </>
  );
}
