import { createCrashReporter } from '@carryfolio/app/src/core/device/crashReporter';
import { CacheError } from '@carryfolio/app/src/local-db/CacheError';
import * as Sentry from '@sentry/react-native';

const mockSend = jest.fn(async () => ({}));

// The real SDK builds the events. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const actual = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  return {
    ...actual,
    init: jest.fn((options) => actual.init({ ...options, transport, enableNative: false })),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const MARKED_TEXT = 'MARKER Stores\n    at MARKER Road (₹7,771.00)';

async function captureEnvelopes(causeError) {
  causeError(createCrashReporter(DSN));
  await Sentry.flush();
  return JSON.stringify(mockSend.mock.calls);
}

afterEach(Sentry.close);

test('a sync failure is sent with its kind and without marked data', async () => {
  const envelopes = await captureEnvelopes(({ reportError }) => {
    Sentry.addBreadcrumb({ message: MARKED_TEXT });
    reportError(new CacheError('diskFull', { cause: new Error(MARKED_TEXT) }), 'sync');
  });
  expect(envelopes).toContain('kind=diskFull');
  expect(envelopes).not.toMatch(/MARKER|7,771/);
});

test.each([
  ['an error', new TypeError(MARKED_TEXT)],
  ['a string', MARKED_TEXT],
  ['a row', { name: MARKED_TEXT }],
])('%s that is thrown is sent without marked data', async (_name, thrown) => {
  const envelopes = await captureEnvelopes(() => Sentry.captureException(thrown));
  expect(envelopes).toContain('[removed]');
  expect(envelopes).not.toMatch(/MARKER|7,771/);
});

test('unhandled errors are captured', () => {
  createCrashReporter(DSN);
  expect(Sentry.getClient().getIntegrationByName('ReactNativeErrorHandlers')).toBeDefined();
});

test('an unreachable Sentry does not throw', async () => {
  mockSend.mockRejectedValueOnce(new Error('Network request failed'));
  await expect(
    captureEnvelopes(({ reportError }) => reportError(new Error(), 'sync')),
  ).resolves.toContain('"source":"sync"');
});

test('without a DSN, Sentry is not started', () => {
  createCrashReporter(undefined).reportError(new Error(), 'sync');
  expect(Sentry.init).not.toHaveBeenCalled();
});
