import { memo } from 'react';
import { Amount } from '../../components/figures';
import { ListRow } from '../../components/ListItem';
import { Pill } from '../../components/Pill';
import { SplitLine } from '../../components/SplitLine';
import { formatDay } from '../../core/format/dates';
import { formatMoney } from '../../core/format/numbers';
import { joinDetails, joinSpoken } from '../../core/format/text';
import { useOpenCompany } from '../../features/companies/useCompany';
import { describeDueDate } from '../../features/outstanding/outstandingLabels';
import { useToday } from '../../features/runtime/useRuntime';
import type { BillRow } from '../../local-db/rows';

interface BillListRowProps {
  bill: BillRow;
  /** When given, the row leads with the party's name and opens that party. */
  onSelectParty?(ledgerId: string): void;
}

export const BillListRow = memo(function BillListRow({ bill, onSelectParty }: BillListRowProps) {
  const company = useOpenCompany();
  const amount = formatMoney(bill.pendingAmount, company);
  const dueStatus = describeDueDate(bill.dueDate, useToday(), company);
  const title = onSelectParty ? bill.partyName : bill.billNo || 'Bill';
  const origin = joinDetails(onSelectParty && bill.billNo, formatDay(bill.billDate));
  const due = `Due ${formatDay(bill.dueDate)}`;
  return (
    <ListRow
      label={joinSpoken(title, amount, origin, due, dueStatus.label)}
      onPress={onSelectParty && (() => onSelectParty(bill.ledgerId))}
    >
      <SplitLine text={title} variant="row">
        <Amount color={bill.pendingAmount < 0 ? 'info' : 'text'}>{amount}</Amount>
      </SplitLine>
      <SplitLine text={`${origin}\n${due}`} variant="detail" color="muted">
        <Pill {...dueStatus} />
      </SplitLine>
    </ListRow>
  );
});
