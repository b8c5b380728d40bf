import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { dayOf, read, TABLES, WAITING_STATUSES, type Actor, type Book, type Id } from '@takhti/domain';
import { isEqual, sumBy, zipObject } from 'es-toolkit';
import { subjectOf, type AttentionItem } from './outboxItems';
import type { State } from './store';

/** Remembers the last result alone. The default keeps one for every value that an input ever had. */
export const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  // Selectors that merge rows return their input when there is nothing to merge.
  devModeChecks: { identityFunctionCheck: 'never' },
}).withTypes<State>();

export const selectMember = (state: State) => state.session.member;
export const selectNow = (state: State) => state.status.now;
export const selectToday = derive([selectNow], dayOf);
export const selectOnline = (state: State) => state.status.problem?.code !== 'needsConnection';

export const selectActor = derive(
  [(state) => selectMember(state)?.id, (state) => selectMember(state)?.role],
  (memberId, role): Actor => ({ memberId: memberId ?? null, role: role ?? 'tutor' }),
);

/** The server's rows, without the outbox. */
export const selectCache: (state: State) => Book = derive(
  TABLES.map((name) => (state: State) => state.tables[name].rows),
  (...tables) => zipObject([...TABLES], tables) as Book,
);

/** Whether every table has been pulled for this member. */
export const selectHasBook = ({ session: { member }, tables }: State) =>
  !!member && TABLES.every((name) => tables[name].memberId === member.id);

/** Keys are written one by one, so a cursor is trusted only with the very tables that it was written with. */
export function selectCursor(state: State): string | undefined {
  const { pull, tables } = state;
  const whole = selectHasBook(state) && TABLES.every((name) => tables[name].stamp === pull.stamps[name]);
  return (whole && pull.cursor) || undefined;
}

const selectItems = (state: State) => state.outbox.items;
const selectInstituteId = (state: State) => selectMember(state)?.instituteId;

export const selectPending = derive([selectItems, selectInstituteId], (items, instituteId) =>
  items.filter((item) => item.instituteId === instituteId && !item.problem),
);

export const selectAttention = derive([selectItems, selectInstituteId], (items, instituteId) =>
  items.filter((item): item is AttentionItem => item.instituteId === instituteId && !!item.problem),
);

/** Items for an institute that the user no longer belongs to. */
export const selectStranded = derive([selectItems, selectInstituteId], (items, instituteId) =>
  items.filter((item) => item.instituteId !== instituteId),
);

export const selectPendingIds = derive(
  [selectPending],
  (items): ReadonlySet<Id> => new Set(items.map(({ command }) => subjectOf(command))),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const countWaiting = (book: Book): number =>
  sumBy(WAITING_STATUSES, (status) => read(book).where('messages', 'status', status).length);
