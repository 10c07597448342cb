import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

const SAVED = '{"version":1,"state":{"names":["saved"]}}';

function createStoreOver(storedText, migrations = []) {
  const items = new Map([['key', storedText]]);
  const storage = {
    getItem: vi.fn(async (key) => items.get(key)),
    setItem: vi.fn(async (key, value) => items.set(key, value)),
  };
  const schema = z.object({ names: z.array(z.string()) });
  const store = createPersistedStore(storage, {
    key: 'key',
    schema,
    defaults: { names: [] },
    migrations,
  });
  const addName = () => store.update(({ names }) => ({ names: [...names, 'added'] }));
  return { items, storage, store, addName };
}

test('an older version is migrated', async () => {
  const { items, addName } = createStoreOver('{"version":1,"state":{"name":"old"}}', [
    ({ name }) => ({ names: [name] }),
  ]);
  await addName();
  expect(items.get('key')).toBe('{"version":2,"state":{"names":["old","added"]}}');
});

test('an update after a failed read keeps the stored state', async () => {
  const { storage, store, addName } = createStoreOver(SAVED);
  storage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  await expect(store.load()).rejects.toThrow();
  await addName();
  expect(store.getState().names).toEqual(['saved', 'added']);
});

test('a failed write rejects and restores the state', async () => {
  const { storage, store, addName } = createStoreOver(SAVED);
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(addName()).rejects.toThrow('Disk full');
  expect(store.getState().names).toEqual(['saved']);
});

test('unreadable text is kept under another key', async () => {
  const { items, addName } = createStoreOver('{truncated');
  await addName();
  expect(items.get('key.unreadable')).toBe('{truncated');
});
