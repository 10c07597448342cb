import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListItem';
import { MenuRow } from '../../components/MenuRow';
import { ScrollContent } from '../../components/Screen';
import { useTemplates } from '../../features/reminders/useTemplates';
import type { ScreenProps } from '../routes';
import { StackScreen } from '../shared/StackScreen';
import { NoTemplates } from './NoTemplates';

export function TemplateListScreen({ navigation }: ScreenProps<'TemplateList'>) {
  const templates = useTemplates();
  const openEditor = (templateId?: string) => navigation.navigate('TemplateEditor', { templateId });
  return (
    <StackScreen
      title="SMS Templates"
      action={<IconButton icon="add-outline" label="New template" onPress={() => openEditor()} />}
    >
      <ScrollContent>
        {templates.length === 0 && <NoTemplates onCreate={() => openEditor()} />}
        <ListCard>
          {templates.map(({ id, name, body }) => (
            <MenuRow
              key={id}
              icon="chatbubble-ellipses-outline"
              label={name}
              detail={body}
              onPress={() => openEditor(id)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </StackScreen>
  );
}
