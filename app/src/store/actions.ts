import { createAction } from '@reduxjs/toolkit';
import type { Account, Book, PullReply, TableName, Verdict } from '@takhti/domain';

// Events that several slices answer in one step, so that no screen sees half of one.

export const accountLearnt = createAction<Account & { token: string }>('accountLearnt');
export const signedOut = createAction<{ byServer: boolean }>('signedOut');

export interface Synced extends Omit<PullReply, 'rows'> {
  /** The cache with the reply's rows in it. */
  book: Book;
  changed: TableName[];
  verdicts: Verdict[];
}

export const synced = createAction<Synced>('synced');
