import type { CalendarDay } from '@carryfolio/contract/calendarDay';
import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { ApiClient } from './api/ApiClient';

export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's database that the cache uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** The cache's single database file. */
export interface DatabaseFile {
  /** Returns the open connection, opening it first if needed. */
  open(): Promise<SqlConnection>;
  /** Closes the connection, if open, and deletes the file, if present. */
  delete(): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The subset of AsyncStorage that persists the session, settings and templates. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
}

export type ErrorSource = 'render' | 'sync' | 'storage' | 'sharing';

export interface CrashReporter {
  /** Reports the type and stack of `error`, never its message. Does not throw. */
  reportError(error: unknown, source: ErrorSource): void;
}

/** Base64 TrueType files. A print engine cannot read the app's assets, so HTML inlines them. */
export interface PrintFonts {
  regular: string;
  semiBold: string;
}

export interface PdfPrinter {
  loadFonts(): Promise<PrintFonts>;
  /** Prints `html` on A4 pages to a temporary file named `fileName` and returns its URI. */
  printToFile(html: string, fileName: string): Promise<string>;
}

export interface ViewCapture {
  /** Draws `view` to a temporary PNG file named `fileName` and returns its URI. */
  captureToFile(view: View, fileName: string): Promise<string>;
}

/** The files written by `PdfPrinter` and `ViewCapture`. */
export interface TemporaryFiles {
  /** Deletes the files that are old enough for the receiving app to have read them. */
  deleteExpired(): Promise<void>;
  deleteFile(fileUri: string): Promise<void>;
  deleteAll(): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string, title: string): Promise<void>;
  sharePdf(fileUri: string, title: string): Promise<void>;
}

export interface MessageDraft {
  /** In E.164 format. */
  phoneNumber: string;
  text: string;
  /** A URI from `ViewCapture`. It makes the message an MMS. */
  imageUri?: string;
}

export interface MessageComposer {
  /** Rejects when the device cannot open a composer. */
  openComposer(draft: MessageDraft): Promise<void>;
}

export interface LinkOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

/** A date picker is open while it is mounted. It calls exactly one of its callbacks. */
export interface DatePickerProps {
  title: string;
  value: CalendarDay;
  onSelect(day: CalendarDay): void;
  onDismiss(): void;
}

/** Everything outside the JavaScript runtime. The entry point passes these to `App`. */
export interface Services {
  apiClient: ApiClient;
  databaseFile: DatabaseFile;
  tokenStore: TokenStore;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  crashReporter: CrashReporter;
  pdfPrinter: PdfPrinter;
  viewCapture: ViewCapture;
  temporaryFiles: TemporaryFiles;
  shareSheet: ShareSheet;
  messageComposer: MessageComposer;
  linkOpener: LinkOpener;
  DatePicker: ComponentType<DatePickerProps>;
}
