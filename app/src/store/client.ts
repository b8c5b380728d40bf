import { bookOf, type HistoryQuery } from '@takhti/domain';
import { attempt, createApi, endpointsOf } from '../api';
import { createAccount } from './account';
import { historyFetched } from './cache';
import { createClock } from './clock';
import { createEngine } from './engine';
import { createReceiptBackup } from './receiptBackup';
import { createOutbox } from './outbox';
import type { Parts } from './parts';
import { KEY_PREFIX, type Ports } from './ports';
import { createSaving } from './saving';
import { selectMember } from './selectors';
import { openStore } from './store';

export const historyKey = (query: HistoryQuery): string => JSON.stringify(query);

/** iOS keeps the keychain when the app is removed, and a new install must not be signed in by it. */
async function isNewInstall({ storage }: Ports): Promise<boolean> {
  const keys = await storage.getAllKeys().catch(() => null);
  return !!keys && !keys.some((key) => key.startsWith(KEY_PREFIX));
}

/** The whole app but its screens and timers. It resolves once storage has been read, without the network. */
export async function openClient(ports: Ports) {
  const { store, persistor, flush } = await openStore(ports);
  const outbox = createOutbox(store, ports.storage);
  const clock = createClock(store, persistor, ports.now);
  const receiptBackup = createReceiptBackup(store, ports.storage, clock.now);
  const checkpoint = () => outbox.sweepAfter(flush);

  const api = createApi({
    baseURL: ports.apiUrl,
    adapter: ports.adapter,
    token: () => store.getState().session.token,
    async onProblem(problem, token) {
      if (!token || token !== store.getState().session.token) return;
      if (problem.code === 'signedOut') await expireSession(problem);
      if (problem.code === 'noInstitute') await account.refresh();
    },
  });
  const parts: Parts = { store, server: endpointsOf(api), outbox, receiptBackup, clock, checkpoint };
  const { clearSession, expireSession, ...account } = createAccount(parts);
  const engine = createEngine(parts);

  if (store.getState().session.token && (await isNewInstall(ports))) await clearSession();
  await Promise.all([outbox.load(), receiptBackup.pruneBackups()]);
  clock.tick();

  return {
    store,
    api,
    clock,
    checkpoint,
    sync: engine.sync,
    reloadOutbox: outbox.load,
    ...createSaving(parts, engine, ports.newId),
    ...account,

    /** Unsynced work goes first, as it can go nowhere afterwards. */
    async leaveInstitute() {
      const result = await engine.sync();
      return result.ok ? account.leaveInstitute() : result;
    },

    fetchHistory: (query: HistoryQuery) =>
      attempt(async () => {
        const memberId = selectMember(store.getState())?.id;
        const book = bookOf(await parts.server.history(query));
        if (memberId && memberId === selectMember(store.getState())?.id) {
          store.dispatch(historyFetched({ memberId, key: historyKey(query), book }));
        }
        return book;
      }),
  };
}

export type Client = Awaited<ReturnType<typeof openClient>>;
