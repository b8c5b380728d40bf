import {
  instituteOf,
  MINUTE_MS,
  type Actor,
  type Book,
  type Day,
  type Instant,
  type Institute,
} from '@takhti/domain';
import { selectActor, selectBook, selectCache, selectNow, selectToday, type State } from '../store';
import { useShown } from './useShown';

const selectInstitute = (state: State) => instituteOf(selectCache(state));
const selectMinute = (state: State) => selectNow(state) - (selectNow(state) % MINUTE_MS);

/** The phone's working set, with unsynced work laid over it. */
export const useBook = (): Book => useShown(selectBook);
export const useActor = (): Actor => useShown(selectActor);
export const useInstitute = (): Institute => useShown(selectInstitute);
/** The day in India, by the server's clock. */
export const useToday = (): Day => useShown(selectToday);
/** The start of this minute, by the server's clock. */
export const useNow = (): Instant => useShown(selectMinute);
