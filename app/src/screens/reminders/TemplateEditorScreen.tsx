import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { FixedContent, ScrollContent } from '../../components/Screen';
import { templateInputSchema, type TemplateInput } from '../../features/reminders/templateRules';
import {
  createTemplate,
  deleteTemplate,
  updateTemplate,
} from '../../features/reminders/templateActions';
import { useTemplates } from '../../features/reminders/useTemplates';
import { useRuntime } from '../../features/runtime/useRuntime';
import type { ScreenProps } from '../routes';
import { StackScreen } from '../shared/StackScreen';
import { useSaveAction } from '../shared/useSaveAction';
import { TemplateFields } from './TemplateFields';

export function TemplateEditorScreen({ route, navigation }: ScreenProps<'TemplateEditor'>) {
  const { templateId, reminderLedgerId } = route.params;
  const runtime = useRuntime();
  const runSave = useSaveAction();
  const template = useTemplates().find(({ id }) => id === templateId);
  const form = useForm({
    resolver: zodResolver(templateInputSchema),
    defaultValues: { name: template?.name ?? '', body: template?.body ?? '' },
  });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isFinishedRef = useRef(false);

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isFinishedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function closeEditor(savedId?: string) {
    isFinishedRef.current = true;
    if (reminderLedgerId)
      navigation.popTo('SendReminder', { ledgerId: reminderLedgerId, templateId: savedId });
    else navigation.goBack();
  }

  async function saveTemplate(input: TemplateInput) {
    if (templateId) await updateTemplate(runtime, templateId, input);
    closeEditor(templateId ?? (await createTemplate(runtime, input)));
  }

  async function confirmDelete(id: string) {
    setIsConfirmingDelete(false);
    await deleteTemplate(runtime, id);
    closeEditor();
  }

  return (
    <StackScreen
      title={templateId ? 'Edit template' : 'New template'}
      action={
        template && (
          <IconButton
            icon="trash-outline"
            label="Delete template"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
    >
      <ScrollContent>
        <TemplateFields form={form} />
      </ScrollContent>
      <FixedContent>
        <Button
          label="Save template"
          isLoading={form.formState.isSubmitting}
          onPress={() => runSave(form.handleSubmit(saveTemplate))}
        />
      </FixedContent>
      {isConfirmingDelete && template && (
        <ConfirmDialog
          icon="trash-outline"
          title="Delete this template?"
          message={`“${template.name}” cannot be brought back.`}
          confirmLabel="Delete"
          onConfirm={() => runSave(() => confirmDelete(template.id))}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
      {blockedAction && (
        <ConfirmDialog
          icon="create-outline"
          title="Discard your changes?"
          message="This template has changes that are not saved."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </StackScreen>
  );
}
