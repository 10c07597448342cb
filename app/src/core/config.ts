export interface AppConfig {
  /** Without a trailing slash. */
  serverUrl: string;
  sentryDsn?: string;
}

const HTTPS_URL = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

export function parseReleaseServerUrl(value: string | undefined): string {
  const serverUrl = value?.trim().replace(/\/+$/, '') ?? '';
  if (!HTTPS_URL.test(serverUrl)) {
    throw new Error(
      'A release build requires EXPO_PUBLIC_SERVER_URL to be an HTTPS URL, such as https://books.example.com.',
    );
  }
  return serverUrl;
}
