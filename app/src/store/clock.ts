import type { Instant } from '@takhti/domain';
import type { Persistor } from 'redux-persist';
import { selectPending } from './selectors';
import { device, status } from './slices';
import type { Store } from './store';

/** The server's time, as well as the phone can tell it. */
export function createClock(store: Store, persistor: Persistor, deviceNow: () => Instant) {
  function now(): Instant {
    const { clockOffset, syncedAt } = store.getState().device;
    return Math.round(Math.max(deviceNow() + clockOffset, syncedAt));
  }

  return {
    now,
    tick: () => void store.dispatch(status.actions.ticked(now())),
    async compareWith(serverTime: Instant) {
      store.dispatch(device.actions.clockCompared({ serverTime, deviceTime: deviceNow() }));
      await persistor.flush();
    },
    /** Later than every edit made here before, even if the phone's clock has been put back since. */
    stamp: (): Instant => Math.max(now(), (selectPending(store.getState()).at(-1)?.command.at ?? 0) + 1),
  };
}

export type Clock = ReturnType<typeof createClock>;
