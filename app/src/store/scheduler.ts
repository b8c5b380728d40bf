import { MINUTE_MS } from '@takhti/domain';
import { debounce } from 'es-toolkit';
import type { Client } from './client';
import { selectHasBook, selectMember, selectPending } from './selectors';

const FIRST_RETRY_MS = 2000;
/** Lets the screen answer the tap first. */
const PUSH_DELAY_MS = 50;
/** Packing a large cache holds up taps, so it waits for a lull. Going into the background stores it too. */
const LULL_MS = 10_000;
const FIRST_CHECKPOINT_MS = 1000;

/** Doubles up to a minute, and is spread so that phones do not all return at once. */
const retryDelay = (failures: number): number =>
  Math.min(MINUTE_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

/** Syncs now, after each save, each minute, and sooner after a failure. Returns the function that stops it. */
export function keepSynced({ store, sync, checkpoint, clock }: Client): () => void {
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let clockTimer: ReturnType<typeof setTimeout> | undefined;
  const checkpointInLull = debounce(checkpoint, LULL_MS);
  const checkpointSoon = debounce(checkpoint, FIRST_CHECKPOINT_MS);

  function syncIn(delay: number) {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(() => selectMember(store.getState()) && sync(), delay);
  }

  function tick() {
    clock.tick();
    clockTimer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
  }

  let seen = store.getState();
  const unsubscribe = store.subscribe(() => {
    const [before, state] = [seen, store.getState()];
    seen = state;
    const { syncing, failures } = state.status;
    const pending = selectPending(state);
    if (before.status.syncing && !syncing) {
      const behind = pending.length > 0 || !selectHasBook(state);
      syncIn(failures ? retryDelay(failures) : behind ? PUSH_DELAY_MS : MINUTE_MS);
      checkpointInLull();
    }
    if (selectHasBook(state) && !selectHasBook(before)) checkpointSoon();
    if (selectMember(state)?.id !== selectMember(before)?.id) syncIn(0);
    else if (pending.length > selectPending(before).length) syncIn(PUSH_DELAY_MS);
  });

  tick();
  syncIn(0);
  return () => {
    unsubscribe();
    clearTimeout(syncTimer);
    clearTimeout(clockTimer);
    checkpointSoon.cancel();
    checkpointInLull.cancel();
    void checkpoint();
  };
}
