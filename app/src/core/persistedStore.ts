import PQueue from 'p-queue';
import { z, type ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseJson } from './parseJson';
import type { KeyValueStorage } from './services';

const envelopeSchema = z.object({ version: z.int().positive(), state: z.unknown() });

export interface StoreDefinition<State> {
  key: string;
  schema: ZodType<State>;
  defaults: State;
  /** `migrations[n]` converts version n + 1 to n + 2. The current version is `length + 1`. */
  migrations: ((state: unknown) => unknown)[];
}

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  load(): Promise<void>;
  /** Applies and saves a change. If saving fails, it rejects and by default reverts. */
  update(
    getChanges: (state: State) => Partial<State>,
    options?: { revertsOnFailure: boolean },
  ): Promise<void>;
}

/** zustand's `persist` is not used because, after a failed read, it overwrites the stored state. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  { key, schema, defaults, migrations }: StoreDefinition<State>,
): PersistedStore<State> {
  const { setState, ...readonlyStore } = createStore<State>(() => defaults);
  const version = migrations.length + 1;
  const queue = new PQueue({ concurrency: 1 });
  let isLoaded = false;

  function deserializeState(text: string): State | undefined {
    const envelope = parseJson(envelopeSchema, text);
    if (!envelope || envelope.version > version) return undefined;
    const migrated = migrations
      .slice(envelope.version - 1)
      .reduce((state, migrate) => migrate(state), envelope.state);
    return schema.safeParse(migrated).data;
  }

  async function ensureLoaded() {
    if (isLoaded) return;
    const text = await storage.getItem(key);
    if (text !== null) {
      const state = deserializeState(text);
      if (state) setState(state);
      else await storage.setItem(`${key}.unreadable`, text);
    }
    isLoaded = true;
  }

  return {
    ...readonlyStore,
    load: () => queue.add(ensureLoaded),
    update: (getChanges, options = { revertsOnFailure: true }) =>
      queue.add(async () => {
        await ensureLoaded();
        const previous = readonlyStore.getState();
        setState(getChanges(previous));
        try {
          await storage.setItem(key, JSON.stringify({ version, state: readonlyStore.getState() }));
        } catch (error) {
          if (options.revertsOnFailure) setState(previous);
          throw error;
        }
      }),
  };
}
