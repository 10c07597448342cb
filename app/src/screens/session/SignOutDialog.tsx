import { ConfirmDialog } from '../../components/Dialog';
import { useRuntime } from '../../features/runtime/useRuntime';
import { signOut } from '../../features/session/sessionActions';

export function SignOutDialog({ onDismiss }: { onDismiss(): void }) {
  const runtime = useRuntime();
  return (
    <ConfirmDialog
      icon="log-out-outline"
      title="Sign out?"
      message="The books are removed from this phone, and you need the internet to get them back. Your templates and settings stay."
      confirmLabel="Sign out"
      onConfirm={() => signOut(runtime)}
      onDismiss={onDismiss}
    />
  );
}
