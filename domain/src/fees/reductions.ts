import {
  addMoney,
  countDays,
  firstDayOf,
  lastDayOf,
  later,
  lesserMoney,
  NO_MONEY,
  shareOf,
  subtractMoney,
  sumMoney,
  type Context,
  type Day,
  type Draft,
  type Money,
} from '../core';
import { expectedOf, remainingOf, restateDue } from './dues';
import type { Due, Reduction } from './rows';

type Cause = Pick<Reduction, 'kind'> & Partial<Pick<Reduction, 'reason' | 'by'>>;

/** Never below what is paid. A due that is wiped out with nothing paid on it becomes waived. */
export function reduceDue(draft: Draft, due: Due, wanted: Money, cause: Cause, { actor, at }: Context): void {
  const amount = lesserMoney(wanted, remainingOf(due));
  if (amount === NO_MONEY) return;
  const reductions = [...due.reductions, { reason: '', by: actor.memberId, ...cause, amount, at }];
  const result: Partial<Due> =
    amount === due.amount ? { status: 'waived' } : { amount: subtractMoney(due.amount, amount) };
  restateDue(draft, { ...due, reductions, ...result });
}

export const waiveRest = (draft: Draft, due: Due, cause: Cause, context: Context): void =>
  reduceDue(draft, due, due.amount, cause, context);

export function creditUnusedDays(
  draft: Draft,
  due: Due,
  { oldDue, oldStart, movedOn }: { oldDue: Due; oldStart: Day; movedOn: Day },
  context: Context,
): void {
  const daysFrom = (day: Day) => countDays(later(day, firstDayOf(due.month)), lastDayOf(due.month));
  // Credit carried in by an earlier move paid for these days too.
  const carried = sumMoney(
    oldDue.reductions.filter(({ kind }) => kind === 'move').map(({ amount }) => amount),
  );
  const credit = shareOf(addMoney(expectedOf(oldDue), carried), daysFrom(movedOn), daysFrom(oldStart));
  reduceDue(draft, due, credit, { kind: 'move', reason: oldDue.label }, context);
}
