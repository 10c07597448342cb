import { getSide } from '@carryfolio/contract/amount';
import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { BalanceLine } from '../../components/BalanceLine';
import { Card } from '../../components/Card';
import { FigureGroup, HeroFigure } from '../../components/figures';
import { Pill } from '../../components/Pill';
import { SplitLine } from '../../components/SplitLine';
import { formatDay } from '../../core/format/dates';
import { formatBalance, formatMoney } from '../../core/format/numbers';
import { useOpenCompany } from '../../features/companies/useCompany';
import { describeLaterEntries, explainBalance } from '../../features/ledgers/ledgerLabels';
import type { Statement } from '../../features/ledgers/ledgerSources';

export const StatementHero = memo(function StatementHero({ statement }: { statement: Statement }) {
  const company = useOpenCompany();
  const { closingBalance } = statement;
  const laterEntriesNote = describeLaterEntries(statement, company);
  const meaning = explainBalance(statement.party.group, closingBalance);
  const endDate = formatDay(statement.range.to);
  return (
    <Card variant="hero">
      <SplitLine text={`Closing balance on ${endDate}`} variant="detail" color="muted">
        {meaning && <Pill {...meaning} />}
      </SplitLine>
      <HeroFigure
        value={formatMoney(Math.abs(closingBalance), company)}
        suffix={getSide(closingBalance)}
      />
      {statement.rowCount > 0 && <BalanceLine points={statement.balancePoints} />}
      <FigureGroup
        figures={[
          { label: 'Opening', value: formatBalance(statement.openingBalance, company) },
          { label: 'Debit', value: formatMoney(statement.totalDebit, company) },
          { label: 'Credit', value: formatMoney(statement.totalCredit, company) },
        ]}
      />
      {laterEntriesNote !== null && (
        <AppText variant="detail" color="info">
          {laterEntriesNote}
        </AppText>
      )}
    </Card>
  );
});
