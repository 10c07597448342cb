import { ConfirmDialog } from '../../components/Dialog';
import { useRuntime } from '../../features/runtime/useRuntime';
import { signOut } from '../../features/session/sessionActions';
import { useSaveAction } from '../shared/useSaveAction';

const FAILURE_MESSAGE =
  'Sign-out did not finish. Free some space, then restart the app and check that you are signed out.';

export function SignOutDialog({ onDismiss }: { onDismiss(): void }) {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  return (
    <ConfirmDialog
      icon="log-out-outline"
      title="Sign out?"
      message="The books are removed from this phone, and you need the internet to get them back. Your templates and settings stay."
      confirmLabel="Sign out"
      onConfirm={() => runSave(() => signOut(runtime), FAILURE_MESSAGE)}
      onDismiss={onDismiss}
    />
  );
}
