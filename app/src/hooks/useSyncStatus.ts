import { selectAttention, selectOnline, selectPendingIds, selectWaiting, type State } from '../store';
import { useClient } from '../store/device/ClientProvider';
import { useShown } from './useShown';

const selectEmailReady = (state: State) => state.pull.emailReady;

/** Whether the last try reached the server. */
export const useOnline = () => useShown(selectOnline);
/** Of unsynced commands, which are also those of the rows that they create. A sheet's is its session's. */
export const usePendingIds = () => useShown(selectPendingIds);
export const useEmailReady = () => useShown(selectEmailReady);
/** All the messages that wait, those beyond the phone's head of the queue included. */
export const useWaiting = () => useShown(selectWaiting);
export const useSyncNow = () => useClient().sync;

/** What the server refused or lost, oldest first. */
export function useAttention() {
  const { retry, dismiss } = useClient();
  return { items: useShown(selectAttention), retry, dismiss };
}
