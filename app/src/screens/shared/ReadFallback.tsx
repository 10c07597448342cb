import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import type { ReadState } from '../../features/companies/useBooks';

/** Stands in for data that is loading, failed to load or no longer exists. */
export function ReadFallback({ state }: { state: ReadState }) {
  if (state.status === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title="This could not be loaded"
        message="Try again. If it keeps happening, clear the cached data in Settings."
      >
        <Button label="Try again" onPress={state.retry} />
      </EmptyState>
    );
  }
  if (state.status === 'missing') {
    return (
      <EmptyState
        icon="help-circle-outline"
        title="No longer in the books"
        message="This was removed in the desktop software. Go back to see the current list."
      />
    );
  }
  return <Skeleton />;
}
