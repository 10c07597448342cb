import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile } from '../services';

const DATABASE_NAME = 'carryfolio.db';

export interface DatabaseKeyStore {
  /** Returns 256 bits in hexadecimal. */
  getOrCreateKey(): Promise<string>;
  deleteKey(): Promise<void>;
}

export function createDatabaseFile(keyStore: DatabaseKeyStore): DatabaseFile {
  let database: SQLiteDatabase | null = null;
  let isKeyed = false;
  return {
    async open() {
      if (database && isKeyed) return database;
      const key = await keyStore.getOrCreateKey();
      database ??= await openDatabaseAsync(DATABASE_NAME);
      // SQLCipher needs this first. The x'…' form is a raw key and skips the slow key derivation.
      await database.execAsync(`PRAGMA key = "x'${key}'"`);
      isKeyed = true;
      return database;
    },

    async delete() {
      // deleteDatabaseAsync throws if the file is open or missing. Opening creates a missing one.
      const openDatabase = database ?? (await openDatabaseAsync(DATABASE_NAME));
      database = null;
      isKeyed = false;
      try {
        await openDatabase.closeAsync();
        await deleteDatabaseAsync(DATABASE_NAME);
      } finally {
        // Without its key, whatever remains of the file on flash storage is unreadable.
        await keyStore.deleteKey();
      }
    },
  };
}
