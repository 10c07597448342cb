import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { FigureRow } from '../../components/figures';
import { Column } from '../../components/layout';
import { ListItem, ListRow } from '../../components/ListItem';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/Screen';
import { formatDateRange } from '../../core/format/dates';
import { formatBalance } from '../../core/format/numbers';
import { joinDetails } from '../../core/format/text';
import { usePagedList } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { LEDGER_GROUP_STYLES } from '../../features/ledgers/ledgerLabels';
import { createStatementSource, type Statement } from '../../features/ledgers/ledgerSources';
import {
  getDefaultRange,
  getYearRange,
  INVALID_RANGE_MESSAGE,
  isValidRange,
} from '../../features/ledgers/statementRange';
import { useToday } from '../../features/runtime/useRuntime';
import { useSetting } from '../../features/settings/useSetting';
import type { Party } from '../../local-db/rows';
import type { ScreenProps } from '../routes';
import { BooksList } from '../shared/BooksList';
import { DataScreen } from '../shared/StackScreen';
import { EntryRow, EntrySheet } from './EntryRow';
import { RangeControls, type RangeSelection } from './RangeControls';
import { StatementDock } from './StatementDock';
import { StatementHero } from './StatementHero';

/** The number tells apart two parties with the same name. */
function describeParty({ group, mobile, phone }: Party): string {
  return joinDetails(LEDGER_GROUP_STYLES[group].label, (mobile ?? phone)?.display);
}

function StatementFooter({ statement }: { statement: Statement }) {
  const company = useOpenCompany();
  return (
    <>
      {statement.rowCount === 0 && (
        <ListItem>
          <ListRow>
            <AppText color="muted">No entries on these dates.</AppText>
          </ListRow>
        </ListItem>
      )}
      <ListItem isLast>
        <FigureRow
          label="Closing balance"
          value={formatBalance(statement.closingBalance, company)}
        />
      </ListItem>
    </>
  );
}

export function LedgerStatementScreen({ route }: ScreenProps<'LedgerStatement'>) {
  const company = useOpenCompany();
  const defaults = getDefaultRange(company, useSetting('ledgerEndIsToday'), useToday());
  const [selection, setSelection] = useState<RangeSelection>({});
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);

  const range = {
    from: selection.from ?? defaults.range.from,
    to: selection.to ?? defaults.range.to,
  };
  const isValid = isValidRange(range, company);
  // With an invalid range, only the ledger's name is shown from this read.
  const list = usePagedList(
    createStatementSource({ ...route.params, ...(isValid ? range : defaults.range) }),
  );
  const statement = list.summary;
  const openEntry = list.rows.find((entry) => entry.id === openEntryId);

  const heading = {
    title: statement?.party.name ?? 'Ledger Statement',
    subtitle: statement ? describeParty(statement.party) : undefined,
  };
  const rangeControls = (
    <RangeControls range={range} selection={selection} onChange={setSelection} />
  );

  if (!isValid) {
    return (
      <DataScreen {...heading}>
        <ScrollContent>
          {rangeControls}
          <Notice tone="bad" message={INVALID_RANGE_MESSAGE} />
          <AppText variant="detail" color="muted">
            The year is {formatDateRange(getYearRange(company))}, and From cannot be after To.
          </AppText>
        </ScrollContent>
      </DataScreen>
    );
  }

  const header = statement && (
    <Column>
      <StatementHero statement={statement} />
      {rangeControls}
      {defaults.note !== null && !selection.to && (
        <AppText variant="detail" color="muted">
          {defaults.note}
        </AppText>
      )}
      <ListItem isFirst>
        <FigureRow
          label="Opening balance"
          value={formatBalance(statement.openingBalance, company)}
        />
      </ListItem>
    </Column>
  );

  return (
    <DataScreen {...heading}>
      <BooksList
        list={list}
        renderRow={(entry) => <EntryRow entry={entry} onSelect={setOpenEntryId} />}
        header={header}
        footer={statement && <StatementFooter statement={statement} />}
        isEnclosed
      />
      {statement && <StatementDock statement={statement} />}
      {openEntry && <EntrySheet entry={openEntry} onDismiss={() => setOpenEntryId(null)} />}
    </DataScreen>
  );
}
