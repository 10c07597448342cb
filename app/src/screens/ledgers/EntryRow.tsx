import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Amount, DetailRow } from '../../components/figures';
import { ListCard, ListRow } from '../../components/ListItem';
import { SplitLine } from '../../components/SplitLine';
import { formatDay } from '../../core/format/dates';
import { formatBalance, formatMoney, type MoneyLocale } from '../../core/format/numbers';
import { joinDetails, joinSpoken } from '../../core/format/text';
import { useOpenCompany } from '../../features/companies/useCompany';
import type { StatementRow } from '../../local-db/rows';

/** An entry can have both a debit and a credit. One with neither shows a zero debit. */
function listAmounts({ debit, credit }: StatementRow, locale: MoneyLocale) {
  const debitAmount = { label: 'Debit', value: formatMoney(debit, locale), color: 'text' } as const;
  if (credit === 0) return [debitAmount];
  const creditAmount = {
    label: 'Credit',
    value: formatMoney(credit, locale),
    color: 'info',
  } as const;
  return debit === 0 ? [creditAmount] : [debitAmount, creditAmount];
}

function getVoucherTitle(entry: StatementRow): string {
  return joinDetails(entry.voucherType, entry.voucherNo) || 'Entry';
}

interface EntryRowProps {
  entry: StatementRow;
  onSelect(entryId: string): void;
}

export const EntryRow = memo(function EntryRow({ entry, onSelect }: EntryRowProps) {
  const company = useOpenCompany();
  const title = getVoucherTitle(entry);
  const date = formatDay(entry.date);
  const amounts = listAmounts(entry, company);
  const balance = formatBalance(entry.runningBalance, company);
  const spokenAmounts = amounts.map(({ label, value }) => `${label} ${value}`);
  return (
    <ListRow
      label={joinSpoken(date, title, entry.narration, ...spokenAmounts, `Balance ${balance}`)}
      onPress={() => onSelect(entry.id)}
    >
      <SplitLine text={title} variant="row">
        {amounts.map(({ label, value, color }) => (
          <AppText key={label} variant="detail" color={color}>
            {label} <Amount color={color}>{value}</Amount>
          </AppText>
        ))}
      </SplitLine>
      <SplitLine
        text={joinDetails(date, entry.narration)}
        variant="detail"
        color="muted"
        numberOfLines={2}
      >
        <AppText variant="detail" color="muted" isFigure>
          {balance}
        </AppText>
      </SplitLine>
    </ListRow>
  );
});

export function EntrySheet({ entry, onDismiss }: { entry: StatementRow; onDismiss(): void }) {
  const company = useOpenCompany();
  return (
    <BottomSheet title={getVoucherTitle(entry)} onDismiss={onDismiss}>
      <ListCard>
        <DetailRow label="Date" value={formatDay(entry.date)} />
        {listAmounts(entry, company).map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
        <DetailRow label="Balance after" value={formatBalance(entry.runningBalance, company)} />
        <ListRow>
          <AppText color="muted">Narration</AppText>
          <AppText selectable>{entry.narration || 'None'}</AppText>
        </ListRow>
      </ListCard>
    </BottomSheet>
  );
}
