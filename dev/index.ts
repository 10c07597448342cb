import { App } from '@carryfolio/app/App';
import { createDeviceServices } from '@carryfolio/app/deviceServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserStandIns } from './browser/standIns';

const launcherServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

function createBrowserServices() {
  // Browser tests share one export and pass each test's server in the query string.
  const serverUrl = new URLSearchParams(location.search).get('server') ?? launcherServerUrl;
  return { ...createDeviceServices({ serverUrl }), ...createBrowserStandIns() };
}

const services =
  Platform.OS === 'web'
    ? createBrowserServices()
    : createDeviceServices({ serverUrl: launcherServerUrl });

registerRootComponent(() => createElement(App, { services }));
