import { commandEnvelope, refuse, type Id } from '@takhti/domain';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import { idOf, nextIdOf, outboxSlice, type OutboxItem } from './outboxItems';
import { KEY_PREFIX, type ListedKeyValues } from './ports';
import type { Store } from './store';

const VERSION = 1;

const storedItem = z.object({
  version: z.literal(VERSION),
  item: z.looseObject({ userId: z.string(), instituteId: z.string(), command: commandEnvelope }),
});

export const OUTBOX_PREFIX = `${KEY_PREFIX}outbox.`;
const prefixOf = (userId: Id) => `${OUTBOX_PREFIX}${userId}.`;
const keyOf = (item: OutboxItem) => prefixOf(item.userId) + idOf(item);

const { loaded, put, removed } = outboxSlice.actions;

/**
 * Keeps each item under a key of its own. No write touches another item, so neither a failed read nor a
 * second tab can overwrite one, and no key grows too large to read.
 */
export function createOutbox(store: Store, storage: ListedKeyValues) {
  const turn = new Mutex();
  /** Keys of items that are done with and still stored. */
  const spent = new Set<string>();
  /** Items whose refusal is not stored yet. */
  const unmarked = new Set<Id>();

  const write = (item: OutboxItem) =>
    storage.setItem(keyOf(item), JSON.stringify({ version: VERSION, item }));
  const isMine = (userId: Id) => store.getState().session.user?.id === userId;

  async function readAll(userId: Id) {
    const items = new Map<Id, OutboxItem>();
    const read = async (key: string) => {
      const text = await storage.getItem(key);
      if (text === null) return;
      const item = storedItem.parse(JSON.parse(text)).item as unknown as OutboxItem;
      items.set(idOf(item), item);
    };
    const keys = await storage.getAllKeys().catch(() => null);
    const reads = await Promise.allSettled(
      (keys ?? []).filter((key) => key.startsWith(prefixOf(userId))).map(read),
    );
    return { items, unreadable: !keys || reads.some(({ status }) => status === 'rejected') };
  }

  async function erase(key: string) {
    await storage.removeItem(key);
    spent.delete(key);
  }

  async function storeRefusals() {
    for (const item of store.getState().outbox.items) {
      if (unmarked.has(idOf(item))) await write(item).then(() => unmarked.delete(idOf(item)), noop);
    }
  }

  return {
    /** Takes in what storage holds for the signed-in user, which another tab may have changed. */
    load: () =>
      turn.runExclusive(async () => {
        const { user } = store.getState().session;
        if (!user) return;
        const { items, unreadable } = await readAll(user.id);
        if (!isMine(user.id)) return;
        for (const held of store.getState().outbox.items) {
          const stored = items.get(idOf(held));
          // An item that another tab has sent stays in view until this tab has its rows too.
          const stands = stored ? held.problem || !stored.problem : !held.problem || unreadable;
          if (stands) items.set(idOf(held), held);
        }
        for (const item of items.values()) {
          if (item.problem && nextIdOf(item) !== idOf(item) && items.has(nextIdOf(item)))
            spent.add(keyOf(item));
        }
        store.dispatch(
          loaded({ items: [...items.values()].filter((item) => !spent.has(keyOf(item))), unreadable }),
        );
      }),

    /** Resolves once the item is safely stored, and only then shows it. */
    add: (item: OutboxItem, replacing?: OutboxItem) =>
      turn.runExclusive(async () => {
        await write(item).catch(() => refuse('storageFailed'));
        spent.delete(keyOf(item));
        if (isMine(item.userId)) store.dispatch(put(item));
        if (!replacing || idOf(replacing) === idOf(item)) return;
        spent.add(keyOf(replacing));
        store.dispatch(removed(idOf(replacing)));
        await erase(keyOf(replacing)).catch(noop);
      }),

    remove: (items: readonly OutboxItem[]) =>
      turn.runExclusive(async () => {
        for (const item of items) {
          await erase(keyOf(item)).catch(() => refuse('storageFailed'));
          store.dispatch(removed(idOf(item)));
        }
      }),

    /** Records what the server made of these items. If this is lost, they go again and get the same verdicts. */
    settle(sent: readonly OutboxItem[]) {
      const left = new Set(store.getState().outbox.items.map(idOf));
      for (const item of sent) {
        if (left.has(idOf(item))) unmarked.add(idOf(item));
        else spent.add(keyOf(item));
      }
      return turn.runExclusive(storeRefusals);
    },

    /** Erases accepted items only after `keepRows`, so that a restart finds each in the outbox or the cache. */
    async sweepAfter(keepRows: () => Promise<void>) {
      const keys = [...spent];
      await keepRows();
      await turn.runExclusive(async () => {
        for (const key of keys) if (spent.has(key)) await erase(key).catch(noop);
        await storeRefusals();
      });
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
