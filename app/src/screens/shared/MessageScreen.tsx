import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';

export function MessageScreen(props: EmptyStateProps) {
  return (
    <Screen>
      <ScrollContent isCentered>
        <EmptyState {...props} />
      </ScrollContent>
    </Screen>
  );
}
