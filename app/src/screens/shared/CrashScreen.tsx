import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { MessageScreen } from './MessageScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <MessageScreen
      icon="warning-outline"
      tone="bad"
      title="Something went wrong"
      message="Your books are safe. Carryfolio only reads them and changed nothing."
    >
      <Button label="Start again" onPress={resetErrorBoundary} />
    </MessageScreen>
  );
}
