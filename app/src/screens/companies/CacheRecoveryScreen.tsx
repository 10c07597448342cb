import { Button } from '../../components/Button';
import { reopenCache, replaceCache } from '../../features/companies/companyActions';
import { runBestEffort } from '../../features/runtime/failureHandling';
import { useRuntime } from '../../features/runtime/useRuntime';
import { SignOutButton } from '../session/SignOutButton';
import { MessageScreen } from '../shared/MessageScreen';
import { useSaveAction } from '../shared/useSaveAction';

export function CacheRecoveryScreen() {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  return (
    <MessageScreen
      icon="cloud-download-outline"
      title="The saved data cannot be read"
      message="Connect to the internet and download it again. Your templates and settings are safe."
    >
      <Button label="Download again" onPress={() => runSave(() => replaceCache(runtime))} />
      <Button
        label="Try again"
        variant="secondary"
        onPress={() => runBestEffort(runtime, () => reopenCache(runtime))}
      />
      <SignOutButton />
    </MessageScreen>
  );
}
