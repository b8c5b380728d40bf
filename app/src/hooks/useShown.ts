import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo, useSyncExternalStore, type ContextType } from 'react';
import { selectHasBook, type Client, type State } from '../store';
import { useClient } from '../store/device/ClientProvider';

function watch<Value>(
  store: Client['store'],
  screen: ContextType<typeof NavigationContext>,
  selector: (state: State) => Value,
) {
  let shown = selector(store.getState());
  return {
    read() {
      const state = store.getState();
      // Signing out empties the cache a moment before the screens are gone.
      if (selectHasBook(state) && (screen?.isFocused() ?? true)) shown = selector(state);
      return shown;
    },
    subscribe(onChange: () => void) {
      const stops = [store.subscribe(onChange), screen?.addListener('focus', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
  };
}

/** `useSelector` that holds still while its screen is out of focus. The selector must keep its identity. */
export function useShown<Value>(selector: (state: State) => Value): Value {
  const { store } = useClient();
  const screen = useContext(NavigationContext);
  const { subscribe, read } = useMemo(() => watch(store, screen, selector), [store, screen, selector]);
  return useSyncExternalStore(subscribe, read);
}
