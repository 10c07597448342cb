import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './deviceServices';
import { parseReleaseServerUrl } from './src/core/config';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices({
  serverUrl: parseReleaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
