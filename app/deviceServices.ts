import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeDatePicker } from './src/components/NativeDatePicker';
import { createHttpApiClient } from './src/core/api/httpApiClient';
import type { AppConfig } from './src/core/config';
import { appLifecycle } from './src/core/device/appLifecycle';
import { createCrashReporter } from './src/core/device/crashReporter';
import { createDatabaseFile } from './src/core/device/databaseFile';
import { linkOpener, messageComposer } from './src/core/device/messaging';
import { createNetworkMonitor } from './src/core/device/networkMonitor';
import { createPdfPrinter } from './src/core/device/pdfPrinter';
import { databaseKeyStore, tokenStore } from './src/core/device/secureStore';
import { shareSheet } from './src/core/device/shareSheet';
import { temporaryFiles } from './src/core/device/temporaryFiles';
import { viewCapture } from './src/core/device/viewCapture';
import type { Services } from './src/core/services';
import { PRINT_FONT_FILES } from './src/theme/fontFiles';

export function createDeviceServices({ serverUrl, sentryDsn }: AppConfig): Services {
  return {
    crashReporter: createCrashReporter(sentryDsn),
    apiClient: createHttpApiClient(serverUrl),
    databaseFile: createDatabaseFile(databaseKeyStore),
    tokenStore,
    keyValueStorage: AsyncStorage,
    clock: Date,
    networkMonitor: createNetworkMonitor(serverUrl),
    appLifecycle,
    pdfPrinter: createPdfPrinter(PRINT_FONT_FILES),
    viewCapture,
    temporaryFiles,
    shareSheet,
    messageComposer,
    linkOpener,
    DatePicker: NativeDatePicker,
  };
}
