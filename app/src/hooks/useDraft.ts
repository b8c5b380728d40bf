import { useMemo } from 'react';
import { drafts } from '../store';
import { useClient } from '../store/device/ClientProvider';
import { useActor } from './useBook';

export interface StoredDraft<Value> {
  /** What was left here when the screen opened. */
  initial: Value | undefined;
  write(value: Value): void;
  clear(): void;
}

/** Unsaved work, as plain JSON, that outlives the app being closed. Writing it redraws nothing. */
export function useDraft<Value>(name: string): StoredDraft<Value> {
  const { store, clock } = useClient();
  const key = `${useActor().memberId}/${name}`;
  return useMemo(
    () => ({
      initial: store.getState().drafts.byKey[key]?.value as Value | undefined,
      write: (value) => void store.dispatch(drafts.actions.written({ key, value, at: clock.now() })),
      clear: () => void store.dispatch(drafts.actions.cleared(key)),
    }),
    [store, clock, key],
  );
}
