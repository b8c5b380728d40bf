import type { Notice, Notifier } from '@takhti/app/src/services/types';

export type LocalNotifier = Notifier & {
  /** Takes the queue's length before and after a sync. */
  synced(waitingBefore: number, waiting: number): void;
};

/** Stands in for a push provider: it tells of messages that a sync added to the queue. */
export function createLocalNotifier(): LocalNotifier {
  const handlers = new Set<(notice: Notice) => void>();
  let registered = false;

  return {
    async register() {
      registered = true;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    synced(waitingBefore, waiting) {
      const added = waiting - waitingBefore;
      if (!registered || added <= 0) return;
      const title = added === 1 ? '1 new message to send' : `${added} new messages to send`;
      handlers.forEach((handler) => handler({ title, body: `${waiting} waiting in the queue` }));
    },
  };
}
