import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services';
import type { DatabaseKeyStore } from './databaseFile';

const TOKEN_ITEM = 'carryfolio.token';
const DATABASE_KEY_ITEM = 'carryfolio.databaseKey';
const DATABASE_KEY_BYTES = 32;

// Items stay out of backups, so a restored copy of the cache cannot be decrypted on another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_ITEM, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_ITEM, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_ITEM, OPTIONS),
};

export const databaseKeyStore: DatabaseKeyStore = {
  async getOrCreateKey() {
    const storedKey = await SecureStore.getItemAsync(DATABASE_KEY_ITEM, OPTIONS);
    if (storedKey !== null) return storedKey;
    const bytes = getRandomValues(new Uint8Array(DATABASE_KEY_BYTES));
    const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await SecureStore.setItemAsync(DATABASE_KEY_ITEM, key, OPTIONS);
    return key;
  },
  deleteKey: () => SecureStore.deleteItemAsync(DATABASE_KEY_ITEM, OPTIONS),
};
