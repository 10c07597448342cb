import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OverlayHost } from './src/components/Overlay';
import { ToastHost } from './src/components/toast';
import type { Services } from './src/core/services';
import { restoreState, startBackgroundWork } from './src/features/runtime/lifecycle';
import { createRuntime } from './src/features/runtime/Runtime';
import { RuntimeContext } from './src/features/runtime/useRuntime';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashScreen } from './src/screens/shared/CrashScreen';
import { FONT_FILES } from './src/theme/fontFiles';
import { ThemeProvider } from './src/theme/ThemeProvider';

interface AppProps {
  services: Services;
  /** Called when the first screen is rendered. */
  onReady?(): void;
}

export function App({ services, onReady }: AppProps) {
  const [runtime] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const themePreference = useStore(runtime.settingsStore, (settings) => settings.theme);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreState(runtime).then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => {
    if (!isReady) return;
    onReady?.();
    return startBackgroundWork(runtime);
  }, [isReady, onReady, runtime]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <ThemeProvider preference={themePreference}>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.crashReporter.reportError(error, 'render')}
              >
                <OverlayHost>
                  <AppNavigator />
                </OverlayHost>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
