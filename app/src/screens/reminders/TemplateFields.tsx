import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chips';
import { FormField } from '../../components/FormField';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useOpenCompany } from '../../features/companies/useCompany';
import { buildPlaceholderValues } from '../../features/reminders/reminder';
import {
  countCharacters,
  fillTemplate,
  findUnknownPlaceholder,
  MAX_BODY_LENGTH,
  MAX_NAME_LENGTH,
  PLACEHOLDERS,
  type TemplateInput,
} from '../../features/reminders/templateRules';
import { useToday } from '../../features/runtime/useRuntime';
import { MessagePreview } from './MessagePreview';

const EXAMPLE_PARTY = 'Example Traders';
const EXAMPLE_AMOUNT = 2_500_00;

function CharacterCount({ text, maxLength }: { text: string; maxLength: number }) {
  const count = countCharacters(text);
  return (
    <AppText variant="detail" color={count > maxLength ? 'bad' : 'muted'} isFigure>
      {count} of {maxLength}
    </AppText>
  );
}

export function TemplateFields({ form }: { form: UseFormReturn<TemplateInput> }) {
  const { control, setValue } = form;
  const [name, body] = useWatch({ control, name: ['name', 'body'] });
  const exampleValues = buildPlaceholderValues(
    EXAMPLE_PARTY,
    EXAMPLE_AMOUNT,
    useOpenCompany(),
    useToday(),
  );
  const unknownPlaceholder = findUnknownPlaceholder(body);
  const selectionRef = useRef<{ start: number; end: number } | null>(null);

  function insertText(text: string) {
    const { start, end } = selectionRef.current ?? { start: body.length, end: body.length };
    selectionRef.current = { start: start + text.length, end: start + text.length };
    setValue('body', body.slice(0, start) + text + body.slice(end), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        labelAccessory={<CharacterCount text={name} maxLength={MAX_NAME_LENGTH} />}
        placeholder="Gentle reminder"
      />
      <FormField
        control={control}
        name="body"
        label="Message"
        labelAccessory={<CharacterCount text={body} maxLength={MAX_BODY_LENGTH} />}
        placeholder="Dear {party}, {amount} is due."
        multiline
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
        }}
      />
      <AppText variant="detail" color="muted">
        Tap to insert. Each one is filled in when you send.
      </AppText>
      <Row gap={6} wraps>
        {PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            label={`{${placeholder}}`}
            onPress={() => insertText(`{${placeholder}}`)}
          />
        ))}
      </Row>
      {!!unknownPlaceholder && (
        <Notice
          tone="amber"
          message={`${unknownPlaceholder} is not a placeholder, so it would be sent as typed.`}
        />
      )}
      {body.trim() !== '' && (
        <MessagePreview
          text={fillTemplate(body, exampleValues)}
          caption="With an example name and amount"
        />
      )}
    </>
  );
}
