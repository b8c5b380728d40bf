import { sortBy } from 'es-toolkit';
import {
  later,
  NO_MONEY,
  read,
  subtractMoney,
  sumMoney,
  type Book,
  type Context,
  type Day,
  type Draft,
  type Id,
  type Money,
  type Month,
  type Reader,
} from '../core';
import { withdrawAbout } from '../messages/queueing';
import type { Due } from './rows';

/** How long a late joiner, or a newly entered balance, has before it counts as due. */
export const GRACE_DAYS = 7;

export const dueDateOf = (month: Month): Day => `${month}-10`;

export const isOpen = ({ status }: Due): boolean => status === 'pending' || status === 'partial';
export const isOverdue = (due: Due, today: Day): boolean => isOpen(due) && due.payBy < today;
export const expectedOf = (due: Due): Money => (due.status === 'waived' ? NO_MONEY : due.amount);
/** Before any reduction. */
export const billedOf = (due: Due): Money =>
  sumMoney([expectedOf(due), ...due.reductions.map(({ amount }) => amount)]);
export const isPayableOnJoining = (due: Due): boolean => due.kind === 'monthly' && due.payBy > due.dueDate;
export const remainingOf = (due: Due): Money =>
  isOpen(due) ? subtractMoney(due.amount, due.paid) : NO_MONEY;

/** In the order in which a payment clears them. */
export const openDuesOf = (source: Book | Reader, studentId: Id): Due[] =>
  sortBy(read(source).where('dues', 'studentId', studentId).filter(isOpen), ['dueDate', 'createdAt', 'id']);

export const remainingOfAll = (openDues: readonly Due[]): Money =>
  subtractMoney(sumMoney(openDues.map((due) => due.amount)), sumMoney(openDues.map((due) => due.paid)));

export const outstandingOf = (source: Book | Reader, studentId: Id): Money =>
  remainingOfAll(openDuesOf(source, studentId));

/** What a parent at the desk most likely pays: all up to the month or, with that paid, the next month owed. */
export function usualAmountOf(openDues: readonly Due[], month: Month): Money {
  const through = later(month, openDues[0]?.month ?? month);
  return remainingOfAll(openDues.filter((due) => due.month <= through));
}

export type NewDue = Pick<
  Due,
  'id' | 'studentId' | 'enrolmentId' | 'kind' | 'label' | 'month' | 'amount' | 'dueDate' | 'payBy'
>;

export const issueDue = (draft: Draft, due: NewDue, { actor, at }: Context): Due =>
  draft.put('dues', {
    ...due,
    paid: NO_MONEY,
    status: 'pending',
    reductions: [],
    createdBy: actor.memberId,
    createdAt: at,
  });

/** Stores a due with the status that its figures give. One that is settled is no longer chased. */
export function restateDue(draft: Draft, due: Due): Due {
  const progress = due.paid === due.amount ? 'paid' : due.paid === NO_MONEY ? 'pending' : 'partial';
  const restated = draft.put('dues', { ...due, status: due.status === 'waived' ? 'waived' : progress });
  if (!isOpen(restated)) withdrawAbout(draft, 'fee_reminder', due.id);
  return restated;
}
