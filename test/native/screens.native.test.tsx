import 'react-native-gesture-handler/jestSetup';
import { App } from '@carryfolio/app/App';
import { createFixtureBackend } from '@carryfolio/dev/fixtures/fixtureBackend';
import { createMemoryServices } from '@carryfolio/dev/fixtures/memoryServices';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { CREDENTIALS, grantModules, pushBooks } from '../support/accounts';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no layout, and FlashList renders no row without one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

const WAIT_OPTIONS = { timeout: 20_000 };
const BOOKS = {
  entries: [{ debit: 500_00 }],
  products: [{ code: '', unit: '' }],
  bills: [{ billNo: '' }],
  contacts: [{ mobile: '9876543210' }],
};

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

async function pressButtons(...names) {
  for (const name of names) {
    const [button] = await screen.findAllByRole('button', { name }, WAIT_OPTIONS);
    await act(async () => fireEvent.press(button));
  }
}

async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), value);
  }
}

async function openHome(serviceOverrides = {}) {
  const { apiClient, desktop } = createFixtureBackend();
  await pushBooks(desktop, BOOKS);
  await grantModules(desktop);
  const { services, device } = createMemoryServices(apiClient);
  render(<App services={{ ...services, ...serviceOverrides }} />);
  await fillFields({ 'User ID': CREDENTIALS.userId, Password: CREDENTIALS.password });
  await pressButtons('Sign in', /^Sunrise/);
  return device;
}

test.each([
  ['an entry', [/^Ledgers/, /^Anand/, /Sales/], 'Balance after'],
  ['a product', [/^Products/, /^Product 1/], 'Last movement'],
  ['empty payables', [/^Payables/], 'Everything is settled. New bills appear here after a sync.'],
  ['the address book', [/^Address Book/], '+91 98765 43210'],
  ['the templates', ['Menu', /SMS Templates/], 'No templates yet'],
  ['the settings', ['Menu', /Settings/, /Clear cached data/], 'Clear cached data?'],
])('%s renders with native components', async (_name, path, text) => {
  await openHome();
  await pressButtons(...path);
  expect(await findText(text)).toBeOnTheScreen();
});

test('a composer that rejects shows that messaging is unavailable', async () => {
  await openHome({ messageComposer: { openComposer: () => Promise.reject(new Error('No app')) } });
  await pressButtons(/^Receivables/, /^Anand/, /Send SMS\/MMS/, 'Create a template');
  await fillFields({ Name: 'Gentle', Message: 'Please pay.' });
  await pressButtons('Save template', 'Send MMS');
  expect(await findText('Messaging is not available on this device.')).toBeOnTheScreen();
});

test('a crash is reported and offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockReturnValue();
  const crash = new Error('The picker crashed.');
  const device = await openHome({
    DatePicker() {
      throw crash;
    },
  });
  await pressButtons(/^Ledgers/, /^Anand/, /^From/, 'Start again');
  consoleError.mockRestore();
  expect(await findText('Receivables')).toBeOnTheScreen();
  expect(device.reportedErrors).toEqual([crash]);
});

test('the dock hides while the keyboard is open', async () => {
  await openHome();
  await pressButtons(/^Receivables/);
  await findText('Total');
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }),
  );
  expect(screen.queryByText('Total')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet before its screen', async () => {
    const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await openHome();
    await pressButtons(/^Ledgers/, 'Share');
    await findText('Share view');

    await pressBackButton();
    await waitFor(() => expect(screen.queryByText('Share view')).toBeNull());
    expect(await findText('Anand Stores')).toBeOnTheScreen();

    await pressBackButton();
    expect(await findText('Receivables')).toBeOnTheScreen();
  });
}
