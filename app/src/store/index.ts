export { historyKey, openClient, type Client } from './client';
export { idOf, type AttentionItem, type OutboxItem } from './outboxItems';
export type { KeyValues, ListedKeyValues, Ports } from './ports';
export type { Save, SaveResult } from './saving';
export { keepSynced } from './scheduler';
export {
  selectActor,
  selectAttention,
  selectCache,
  selectCursor,
  selectHasBook,
  selectMember,
  selectNow,
  selectOnline,
  selectPendingIds,
  selectStranded,
  selectToday,
} from './selectors';
export { drafts, preferences, type Preferences } from './slices';
export type { State } from './store';
export { bookWith, selectBook, selectWaiting } from './view';
