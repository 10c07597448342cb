import { showErrorToast } from '../../components/toast';
import { reportFailure } from '../../features/runtime/failureHandling';
import { useRuntime } from '../../features/runtime/useRuntime';

const DEFAULT_FAILURE_MESSAGE =
  'This could not be saved. Check that the phone has free space and try again.';

/** Returns a function that runs a write to the phone's storage and shows its failure. */
export function useSaveAction() {
  const runtime = useRuntime();
  return async (
    save: () => Promise<void>,
    failureMessage = DEFAULT_FAILURE_MESSAGE,
  ): Promise<void> => {
    try {
      await save();
    } catch (error) {
      reportFailure(runtime, error, 'storage');
      showErrorToast(failureMessage);
    }
  };
}
