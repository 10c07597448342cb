import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function NoTemplates({ onCreate }: { onCreate(): void }) {
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title="No templates yet"
      message="Write a reminder once. Carryfolio fills in each party’s name and amount."
    >
      <Button label="Create a template" icon="add-outline" onPress={onCreate} />
    </EmptyState>
  );
}
