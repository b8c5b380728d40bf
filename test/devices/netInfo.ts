type Listener = (state: ReturnType<typeof currentState>) => void;

const listeners = new Set<Listener>();

/** What the phone believes of its connection. It says nothing of whether a request will get through. */
export const network = {
  connected: true,
  probeUrl: undefined as string | undefined,
  setConnected(connected: boolean) {
    network.connected = connected;
    listeners.forEach((listener) => listener(currentState()));
  },
  reset() {
    Object.assign(network, { connected: true, probeUrl: undefined });
    listeners.clear();
  },
};

function currentState() {
  if (!network.probeUrl) throw new Error('NetInfo would probe Google: configure reachabilityUrl first');
  const { connected } = network;
  return { type: connected ? 'cellular' : 'none', isConnected: connected, isInternetReachable: connected };
}

export const netInfoModule = {
  // As the library does, this drops whoever subscribed before it.
  configure({ reachabilityUrl }: { reachabilityUrl?: string }) {
    network.probeUrl = reachabilityUrl;
    listeners.clear();
  },
  fetch: async () => currentState(),
  refresh: async () => currentState(),
  addEventListener(listener: Listener) {
    listener(currentState());
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
