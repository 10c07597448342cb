// Lets this file import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import { parseReleaseServerUrl } from './src/core/config';
import { PALETTES } from './src/theme/tokens';

const APP_ID = 'com.carryfolio.app';
const BUILD_NUMBER = 1;

// Fails the build, rather than the installed app, when the address is missing or not HTTPS.
parseReleaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

const config: ExpoConfig = {
  name: 'Carryfolio',
  slug: 'carryfolio',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: PALETTES.light.action,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    // Expo's template and libraries request these by default.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 112,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/mark.png', backgroundColor: PALETTES.dark.background },
      },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
};

export default config;
