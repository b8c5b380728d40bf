import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { TABLES, type Row, type TableName } from '@takhti/domain';
import { persistStore, type Persistor } from 'redux-persist';
import { historyReducer, pullReducer, tableReducer, type TableState } from './cache';
import { outboxSlice } from './outboxItems';
import { pack, unpack } from './pack';
import { createPersistence, type Codec } from './persistence';
import type { Ports } from './ports';
import { device, drafts, preferences, session, status } from './slices';

/** Raise it when a row changes shape: phones then drop their cache and pull everything. */
const CACHE_VERSION = 1;

const tableCodec: Codec<TableState> = {
  encode: ({ rows, ...rest }) => JSON.stringify({ ...rest, rows: pack([...rows.values()]) }),
  decode(text) {
    const { rows, ...rest } = JSON.parse(text);
    return { ...rest, rows: new Map((unpack(rows) as Row<TableName>[]).map((row) => [row.id, row])) };
  },
};

/** Resolves once everything that redux-persist keeps has been read. */
export async function openStore({ storage, secrets }: Pick<Ports, 'storage' | 'secrets'>) {
  const { persisted, writeAll } = createPersistence();
  const small = { storage, version: 1 };
  const cached = { storage, version: CACHE_VERSION, deferred: true };
  const table = (name: TableName) =>
    persisted(`cache.${name}`, tableReducer(name), { ...cached, codec: tableCodec });

  const reducer = combineReducers({
    device: persisted('device', device.reducer, small),
    session: persisted('session', session.reducer, { ...small, storage: secrets }),
    preferences: persisted('preferences', preferences.reducer, small),
    drafts: persisted('drafts', drafts.reducer, small),
    tables: combineReducers(
      Object.fromEntries(TABLES.map((name) => [name, table(name)])),
    ) as unknown as Reducer<Record<TableName, TableState>>,
    pull: persisted('cache.pull', pullReducer, cached),
    history: historyReducer,
    outbox: outboxSlice.reducer,
    status: status.reducer,
  });
  const store = configureStore({
    reducer,
    // These would walk every cached row on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const started: Persistor = persistStore(store, null, () => resolve(started));
  });

  async function flush() {
    await persistor.flush();
    await writeAll();
  }

  return { store, persistor, flush };
}

export type Store = Awaited<ReturnType<typeof openStore>>['store'];
export type State = ReturnType<Store['getState']>;
