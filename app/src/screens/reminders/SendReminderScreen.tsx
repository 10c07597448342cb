import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chips';
import { Amount } from '../../components/figures';
import { IconButton } from '../../components/IconButton';
import { InitialsAvatar } from '../../components/Avatar';
import { ListCard, ListRow } from '../../components/ListItem';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SplitLine } from '../../components/SplitLine';
import { formatCountOf } from '../../core/format/numbers';
import { joinDetails, joinSpoken } from '../../core/format/text';
import { useBooksQuery } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { readReminder, type Reminder } from '../../features/reminders/reminder';
import { fillTemplate } from '../../features/reminders/templateRules';
import { useTemplates } from '../../features/reminders/useTemplates';
import { useToday } from '../../features/runtime/useRuntime';
import type { ScreenProps } from '../routes';
import { ReadFallback } from '../shared/ReadFallback';
import { DataScreen } from '../shared/StackScreen';
import { MessagePreview } from './MessagePreview';
import { NoTemplates } from './NoTemplates';
import { SendButtons } from './SendButtons';

function Recipient({ reminder }: { reminder: Reminder }) {
  const { party, billCount } = reminder.outstanding;
  const { amount } = reminder.placeholderValues;
  const { problem } = reminder.recipient;
  const detail = joinDetails(
    `${formatCountOf('bill', billCount, useOpenCompany())} pending`,
    party.mobile?.display,
  );
  return (
    <>
      <ListCard>
        <ListRow
          label={joinSpoken(party.name, amount, detail)}
          leading={<InitialsAvatar name={party.name} tone="good" />}
        >
          <SplitLine text={party.name} variant="row">
            <Amount>{amount}</Amount>
          </SplitLine>
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        </ListRow>
      </ListCard>
      {!!problem && <Notice tone="amber" message={problem} />}
    </>
  );
}

export function SendReminderScreen({ route, navigation }: ScreenProps<'SendReminder'>) {
  const { ledgerId, templateId } = route.params;
  const company = useOpenCompany();
  const today = useToday();
  const templates = useTemplates();
  const query = useBooksQuery(['reminder', ledgerId, today], (reader) =>
    readReminder(reader, company, ledgerId, today),
  );
  const reminder = query.data;
  if (!reminder) {
    return (
      <DataScreen title="Send Reminder">
        <ScrollContent>
          <ReadFallback state={query} />
        </ScrollContent>
      </DataScreen>
    );
  }

  const template = templates.find(({ id }) => id === templateId) ?? templates[0];
  const text = template ? fillTemplate(template.body, reminder.placeholderValues) : null;
  const openEditor = () => navigation.navigate('TemplateEditor', { reminderLedgerId: ledgerId });

  return (
    <DataScreen
      title="Send Reminder"
      action={
        template && <IconButton icon="add-outline" label="New template" onPress={openEditor} />
      }
    >
      <ScrollContent>
        <Recipient reminder={reminder} />
        {today > company.fyEnd && (
          <Notice
            tone="amber"
            message="This financial year has ended. Check the current year for later payments before you send."
          />
        )}
        {text === null ? (
          <NoTemplates onCreate={openEditor} />
        ) : (
          <>
            <SectionTitle>Template</SectionTitle>
            <ChipGroup label="Template">
              {templates.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={id === template?.id}
                  onPress={() => navigation.setParams({ templateId: id })}
                />
              ))}
            </ChipGroup>
            <MessagePreview text={text} caption="MMS adds a picture of the pending bills" />
          </>
        )}
        <SendButtons reminder={reminder} text={text} />
      </ScrollContent>
    </DataScreen>
  );
}
