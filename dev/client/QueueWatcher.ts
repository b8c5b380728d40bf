import { selectWaiting } from '@takhti/app/src/store';
import { useClient } from '@takhti/app/src/store/device/ClientProvider';
import { useEffect } from 'react';
import type { LocalNotifier } from './localNotifier';

/** Gives the notifier the queue's counts whenever a sync brings changes. The first pull is not news. */
export function QueueWatcher({ notifier }: { notifier: LocalNotifier }): null {
  const { store } = useClient();
  useEffect(() => {
    let latest = store.getState();
    return store.subscribe(() => {
      const before = latest;
      latest = store.getState();
      if (before.pull.cursor && latest.pull.cursor && before.pull.cursor !== latest.pull.cursor) {
        notifier.synced(selectWaiting(before), selectWaiting(latest));
      }
    });
  }, [store, notifier]);
  return null;
}
