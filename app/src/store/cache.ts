import { createAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_BOOK, mergeRows, type Book, type Id, type Table, type TableName } from '@takhti/domain';
import { accountLearnt, signedOut, synced } from './actions';

// The server's rows. These are plain reducers, as immer would walk and freeze every row.

/** Rows are never shown to anyone but the member who was sent them. */
const changesHands = (action: UnknownAction, memberId: Id | null) =>
  signedOut.match(action) || (accountLearnt.match(action) && action.payload.member?.id !== memberId);

export interface TableState {
  memberId: Id | null;
  /** The cursor at which the rows last changed. */
  stamp: string | null;
  rows: Table<TableName>;
}

export function tableReducer(name: TableName): Reducer<TableState> {
  const empty: TableState = { memberId: null, stamp: null, rows: EMPTY_BOOK[name] };
  return (state = empty, action) => {
    if (changesHands(action, state.memberId)) return empty;
    if (!synced.match(action) || !action.payload.changed.includes(name)) return state;
    const { member, cursor, book } = action.payload;
    return { memberId: member.id, stamp: cursor, rows: book[name] };
  };
}

export interface PullState {
  memberId: Id | null;
  cursor: string | null;
  /** The stamp that each table must bear for the cursor to be trusted. */
  stamps: Partial<Record<TableName, string>>;
  emailReady: boolean;
  waitingMessages: number;
}

const NEVER_PULLED: PullState = {
  memberId: null,
  cursor: null,
  stamps: {},
  emailReady: false,
  waitingMessages: 0,
};

export const pullReducer: Reducer<PullState> = (state = NEVER_PULLED, action) => {
  if (changesHands(action, state.memberId)) return NEVER_PULLED;
  if (!synced.match(action)) return state;
  const { member, cursor, changed, emailReady, waitingMessages = state.waitingMessages } = action.payload;
  const stamps = changed.reduce((all, name) => ({ ...all, [name]: cursor }), state.stamps);
  return { memberId: member.id, cursor, stamps, emailReady, waitingMessages };
};

export const historyFetched = createAction<{ memberId: Id; key: string; book: Book }>('historyFetched');

/** The latest answers about older rows, newest first. They are never stored. */
export interface HistoryState {
  memberId: Id | null;
  answers: { key: string; book: Book }[];
}

const ANSWERS_KEPT = 12;
const NO_HISTORY: HistoryState = { memberId: null, answers: [] };

export const historyReducer: Reducer<HistoryState> = (state = NO_HISTORY, action) => {
  if (changesHands(action, state.memberId)) return NO_HISTORY;
  if (historyFetched.match(action)) {
    const { memberId, key, book } = action.payload;
    const others = state.answers.filter((answer) => answer.key !== key);
    return { memberId, answers: [{ key, book }, ...others].slice(0, ANSWERS_KEPT) };
  }
  if (!synced.match(action)) return state;
  const { reset, removed } = action.payload;
  if (reset) return NO_HISTORY;
  return {
    ...state,
    answers: state.answers.map(({ key, book }) => ({ key, book: mergeRows(book, {}, removed) })),
  };
};
