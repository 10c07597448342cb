import { createDatabaseFile } from '@carryfolio/app/src/core/device/databaseFile';
import { databaseKeyStore, tokenStore } from '@carryfolio/app/src/core/device/secureStore';
import { setItemAsync } from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

let calls;

beforeEach(async () => {
  calls = [];
  openDatabaseAsync.mockResolvedValue({
    execAsync: async (sql) => calls.push(sql),
    closeAsync: async () => calls.push('close'),
  });
  deleteDatabaseAsync.mockImplementation(async () => calls.push('delete'));
  await databaseKeyStore.deleteKey();
});

test('every start keys the database with the same 256 bits', async () => {
  await createDatabaseFile(databaseKeyStore).open();
  await createDatabaseFile(databaseKeyStore).open();
  expect(calls).toEqual([expect.stringMatching(/^PRAGMA key = "x'[0-9a-f]{64}'"$/), calls[0]]);
});

test('a deleted database is closed first and gets a new key', async () => {
  const databaseFile = createDatabaseFile(databaseKeyStore);
  await databaseFile.open();
  await databaseFile.delete();
  await databaseFile.open();
  expect(calls.slice(1)).toEqual(['close', 'delete', expect.not.stringContaining(calls[0])]);
});

test('the token and the key never leave the device', async () => {
  await tokenStore.writeToken('token');
  await databaseKeyStore.getOrCreateKey();
  expect(setItemAsync.mock.calls.map(([, , options]) => options.keychainAccessible)).toEqual([
    'this device only',
    'this device only',
  ]);
});

test('a connection whose keying failed is keyed before it is returned', async () => {
  const execAsync = jest.fn().mockRejectedValueOnce(new Error('I/O error'));
  openDatabaseAsync.mockResolvedValue({ execAsync });
  const databaseFile = createDatabaseFile(databaseKeyStore);
  await expect(databaseFile.open()).rejects.toThrow();
  await databaseFile.open();
  expect(execAsync).toHaveBeenCalledTimes(2);
});
