import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { showErrorToast } from '../../components/toast';
import { useAppNavigation } from '../routes';
import { MessageScreen } from './MessageScreen';

const MESSAGE = 'You no longer have access to that screen. Ask your administrator if you need it.';

/** Closes itself. It stays only if a form above it has unsaved changes. */
export function NoPermissionScreen() {
  const navigation = useAppNavigation();
  useEffect(() => {
    showErrorToast(MESSAGE);
    navigation.popTo('Home');
  }, [navigation]);

  return (
    <MessageScreen icon="lock-closed-outline" title="No access" message={MESSAGE}>
      <Button label="Go to Home" onPress={() => navigation.popTo('Home')} />
    </MessageScreen>
  );
}
