import { useCallback, useMemo } from 'react';
import { drafts, type State } from '../store';
import { useClient } from '../store/device/ClientProvider';
import { useActor } from './useBook';
import { useShown } from './useShown';

export interface StoredDraft<Value> {
  /** What was left here when the screen opened. */
  initial: Value | undefined;
  write(value: Value): void;
  clear(): void;
}

const useKey = (name: string) => `${useActor().memberId}/${name}`;

export function useHasDraft(name: string): boolean {
  const key = useKey(name);
  return useShown(useCallback((state: State) => key in state.drafts.byKey, [key]));
}

/** Unsaved work, as plain JSON, that outlives the app being closed. Writing it redraws nothing. */
export function useDraft<Value>(name: string): StoredDraft<Value> {
  const { store, clock } = useClient();
  const key = useKey(name);
  return useMemo(
    () => ({
      initial: store.getState().drafts.byKey[key]?.value as Value | undefined,
      write: (value) => void store.dispatch(drafts.actions.written({ key, value, at: clock.now() })),
      clear: () => void store.dispatch(drafts.actions.cleared(key)),
    }),
    [store, clock, key],
  );
}
