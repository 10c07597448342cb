import { memo, useState } from 'react';
import { ActionRow } from '../../components/actions';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { InitialsAvatar } from '../../components/Avatar';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListItem';
import { SearchField } from '../../components/SearchField';
import { TitleBlock } from '../../components/TitleBlock';
import { joinDetails, joinSpoken } from '../../core/format/text';
import { usePagedList } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { createContactSource } from '../../features/contacts/contactSource';
import { LEDGER_GROUP_STYLES } from '../../features/ledgers/ledgerLabels';
import type { ContactRow } from '../../local-db/rows';
import { BooksList } from '../shared/BooksList';
import { NO_CONTACTS, NO_MATCH } from '../shared/emptyStates';
import { DataScreen } from '../shared/StackScreen';
import { useContactActions } from '../shared/useContactActions';

function listDetails({ mobile, phone, email, address }: ContactRow) {
  const details: { icon: IconName; label: string; value?: string | null }[] = [
    { icon: 'phone-portrait-outline', label: 'Mobile', value: mobile?.display },
    { icon: 'call-outline', label: 'Phone', value: phone?.display },
    { icon: 'mail-outline', label: 'Email', value: email },
    { icon: 'location-outline', label: 'Address', value: address },
  ];
  return details.filter((detail) => detail.value);
}

const ContactListRow = memo(function ContactListRow({ contact }: { contact: ContactRow }) {
  const { modules } = useOpenCompany();
  const { getCallAction, getSmsAction, getEmailAction } = useContactActions();
  const group = LEDGER_GROUP_STYLES[contact.ledgerGroup];
  const ledger = joinDetails(
    contact.ledgerName !== contact.name && contact.ledgerName,
    group.label,
  );
  const details = listDetails(contact);
  const spokenDetails = details.map(({ label, value }) => `${label} ${value}`);
  const smsActions = modules.includes('sms') ? [getSmsAction(contact)] : [];

  return (
    <ListRow>
      <Column gap={10}>
        <Column
          accessible
          role="group"
          aria-label={joinSpoken(contact.name, ledger, ...spokenDetails)}
          gap={6}
        >
          <Row>
            <InitialsAvatar name={contact.name} tone={group.tone} />
            <TitleBlock title={contact.name} detail={ledger} isFlexible />
          </Row>
          {details.map(({ icon, label, value }) => (
            <Row key={label} gap={8}>
              <Icon name={icon} color="muted" size={15} />
              <Column isFlexible>
                <AppText variant="detail">{value}</AppText>
              </Column>
            </Row>
          ))}
        </Column>
        <ActionRow
          subject={contact.name}
          actions={[getCallAction(contact), ...smsActions, getEmailAction(contact.email)]}
        />
      </Column>
    </ListRow>
  );
});

export function AddressBookScreen() {
  const [search, setSearch] = useState('');
  const list = usePagedList(createContactSource(search));
  return (
    <DataScreen title="Address Book">
      <BooksList
        controls={
          <SearchField label="Search name, number, address" value={search} onChange={setSearch} />
        }
        list={list}
        renderRow={(contact) => <ContactListRow contact={contact} />}
        filterKey={search}
        emptyState={search ? NO_MATCH : NO_CONTACTS}
      />
    </DataScreen>
  );
}
