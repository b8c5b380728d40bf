import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { newId } from '../../services/newId';
import { useServices } from '../../services/ServicesProvider';
import { openClient, type Client } from '../client';
import { keepSynced } from '../scheduler';
import { selectMember } from '../selectors';
import { watchOtherTabs } from './otherTabs';
import { secrets } from './secrets';

const ClientContext = createContext<Client | null>(null);

/** What the device says of its connection is a reason to try, never a reason not to. */
function watchDevice({ store, sync, clock, checkpoint }: Client, apiUrl: string) {
  const trySync = () => selectMember(store.getState()) && sync();

  // Left alone, NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ ok }) => ok,
  });
  let wasConnected: boolean | undefined;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const connected = isConnected !== false && isInternetReachable !== false;
    if (connected !== (wasConnected ?? connected)) void trySync();
    wasConnected = connected;
  });

  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return void checkpoint();
    clock.tick();
    void trySync();
  });

  return () => {
    stopNetInfo();
    appState.remove();
  };
}

/** Opens the store on this device and keeps it in sync. It draws nothing until storage has been read. */
export function ClientProvider({ children }: { children: ReactNode }) {
  const { apiUrl, now } = useServices();
  const [client, setClient] = useState<Client>();

  useEffect(() => {
    void openClient({ apiUrl, now, newId, storage: AsyncStorage, secrets }).then(setClient);
  }, [apiUrl, now]);

  useEffect(() => {
    if (!client) return;
    const stops = [keepSynced(client), watchDevice(client, apiUrl), watchOtherTabs(client)];
    return () => stops.forEach((stop) => stop());
  }, [client, apiUrl]);

  if (!client) return null;
  return (
    <ClientContext value={client}>
      <Provider store={client.store}>{children}</Provider>
    </ClientContext>
  );
}

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient needs a ClientProvider above it');
  return client;
}
