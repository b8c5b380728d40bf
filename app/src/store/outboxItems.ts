import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { deriveId, sessionIdOf, type Command, type Id, type Problem } from '@takhti/domain';
import { signedOut, synced } from './actions';

/** Stored as it is, so every later version of the app must be able to read it. */
export interface OutboxItem {
  userId: Id;
  instituteId: Id;
  command: Command;
  /** What the ids in the payload were called, for when their rows are gone. */
  names: Record<Id, string>;
  /** Set once the item needs attention. It is then neither sent nor laid over the cache. */
  problem?: Problem;
}

export type AttentionItem = OutboxItem & { problem: Problem };

export const idOf = (item: OutboxItem): Id => item.command.id;

/** What a person would count as one thing: a sheet is one, however often it was saved. */
export const subjectOf = (command: Command): Id =>
  command.type === 'sheet.save' || command.type === 'sheet.undo' ? sessionIdOf(command.payload) : command.id;

/**
 * The id under which an item goes again. The server remembers a refusal, so a refused one needs another
 * id. That id is derived, so that a second tab or a second tap cannot enter the item twice.
 */
export const nextIdOf = ({ command, problem }: OutboxItem): Id =>
  problem?.code === 'paymentLost' ? command.id : deriveId('again', command.id);

const inOrder = (items: OutboxItem[]) => [...items].sort((a, b) => a.command.at - b.command.at);

export interface OutboxState {
  /** The signed-in user's items, oldest first. */
  items: OutboxItem[];
  /** Whether storage may hold more, which it failed to hand over. */
  unreadable: boolean;
}

const EMPTY: OutboxState = { items: [], unreadable: false };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: EMPTY,
  reducers: {
    loaded: (_, { payload }: PayloadAction<OutboxState>) => ({ ...payload, items: inOrder(payload.items) }),
    put(state, { payload }: PayloadAction<OutboxItem>) {
      state.items = inOrder([...state.items.filter((item) => idOf(item) !== idOf(payload)), payload]);
    },
    removed(state, { payload: id }: PayloadAction<Id>) {
      state.items = state.items.filter((item) => idOf(item) !== id);
    },
  },
  extraReducers: (on) =>
    on
      .addCase(signedOut, () => EMPTY)
      .addCase(synced, ({ items }, { payload }) => {
        for (const verdict of payload.verdicts) {
          const index = items.findIndex((item) => idOf(item) === verdict.id);
          const item = items[index];
          if (!item) continue;
          if (verdict.ok) items.splice(index, 1);
          else item.problem = verdict.problem;
        }
      }),
});
