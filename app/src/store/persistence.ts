import type { Reducer } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import { KEY_PREFIX, type KeyValues } from './ports';

export interface Codec<State> {
  encode(state: State): string;
  decode(text: string): State;
}

interface SliceOptions<State> {
  storage: KeyValues;
  /** What was stored under another version is left unread. */
  version: number;
  codec?: Codec<State>;
  /** Waits for `writeAll`, so that encoding a large slice never delays a tap. */
  deferred?: boolean;
}

/**
 * redux-persist writes every slice back as soon as it has read it, even when the read failed, and forgets a
 * write that failed. The storage that it gets here writes only real changes, and keeps them until they land.
 */
export function createPersistence() {
  const writers: (() => Promise<void>)[] = [];

  function persisted<State extends object>(
    key: string,
    reducer: Reducer<State>,
    options: SliceOptions<State>,
  ) {
    const { storage, version, deferred, codec = { encode: JSON.stringify, decode: JSON.parse } } = options;
    const initial = reducer(undefined, { type: '' });
    const fields = Object.keys(initial) as (keyof State)[];
    const same = (a: State, b: State) => fields.every((field) => a[field] === b[field]);
    const turn = new Mutex();
    let stored = initial;
    let latest = initial;

    async function writeLatest() {
      const state = latest;
      if (same(state, stored)) return;
      if (same(state, initial)) await storage.removeItem(KEY_PREFIX + key);
      else await storage.setItem(KEY_PREFIX + key, codec.encode(state));
      stored = state;
    }
    const write = () => turn.runExclusive(writeLatest).catch(noop);
    writers.push(write);

    const config: PersistConfig<State> & { deserialize: false } = {
      key,
      keyPrefix: KEY_PREFIX,
      version,
      migrate: async (state) => (state?._persist.version === version ? state : undefined),
      // By default a read that takes five seconds counts as an empty one.
      timeout: 0,
      serialize: false,
      deserialize: false,
      storage: {
        async getItem(name: string) {
          const text = await storage.getItem(name);
          return text && (stored = latest = codec.decode(text));
        },
        async setItem(_: string, state: State) {
          latest = { ...state };
          if (!deferred) await write();
        },
        removeItem: (name: string) => storage.removeItem(name),
      },
    };
    // redux-persist's types predate Redux 5.
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  async function writeAll() {
    for (const write of writers) await write();
  }

  return { persisted, writeAll };
}
