import { AppState } from 'react-native';
import type { AppLifecycle } from '../services';

export const appLifecycle: AppLifecycle = {
  subscribeToResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
