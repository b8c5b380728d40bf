import { omit } from 'es-toolkit';
import {
  countDays,
  exceeds,
  firstDayOf,
  lastDayOf,
  later,
  lesserMoney,
  shareOf,
  sumMoney,
  type Context,
  type Day,
  type Draft,
  type Money,
} from '../core';
import { expectedOf } from './dues';
import { isLapse, reduceDue, rework, withCarried } from './reductions';
import type { Due, Reduction } from './rows';

/** The due of another batch that this one has been carried into. */
export const carrierOf = (draft: Draft, { id, studentId }: Due): Due | undefined =>
  draft
    .where('dues', 'studentId', studentId)
    .find((due) => due.reductions.some(({ carries }) => carries === id));

/** A credit for a whole month is worth no more than what the old dues still ask for. */
function creditOf(draft: Draft, { amount, carries }: Reduction): Money {
  const carried = carries && draft.get('dues', carries);
  return carried ? lesserMoney(amount, worthOf(draft, carried)) : amount;
}

/** What a due's days cost. Credit brought in by an earlier move paid for them too. */
function worthOf(draft: Draft, due: Due): Money {
  const credits = due.reductions.filter(({ kind }) => kind === 'move');
  return sumMoney([expectedOf(due), ...credits.map((credit) => creditOf(draft, credit))]);
}

/** `movedOn` is null when the old batch has no day in the month, so that its whole due is carried. */
export function creditUnusedDays(
  draft: Draft,
  due: Due,
  oldDue: Due,
  movedOn: Day | null,
  context: Context,
): void {
  const cause = { kind: 'move', reason: oldDue.label } as const;
  const worth = worthOf(draft, oldDue);
  if (movedOn === null) return reduceDue(draft, due, worth, { ...cause, carries: oldDue.id }, context);

  // The spell that was billed, which is not the current one after a rejoining within the month.
  const billedFrom = draft.get('enrolments', oldDue.enrolmentId ?? '')?.startDate ?? '';
  const daysFrom = (day: Day) => countDays(later(day, firstDayOf(due.month)), lastDayOf(due.month));
  const credit = shareOf(worth, daysFrom(later(movedOn, billedFrom)), daysFrom(billedFrom));
  reduceDue(draft, due, credit, cause, context);
}

/** Once a batch has been left part-way through a month, the credit that it got for that month is final. */
export function settleCredit(draft: Draft, due: Due): void {
  for (const part of withCarried(draft, due))
    draft.put('dues', { ...part, reductions: part.reductions.map((it) => omit(it, ['carries'])) });
}

/**
 * A month is billed once, unless its due was waived on leaving or carried into another batch. Then a student
 * who comes back is billed afresh, and keeps what they paid and were conceded. Says whether that happened.
 */
export function reissueDue(
  draft: Draft,
  due: Due,
  { amount, ...terms }: Pick<Due, 'enrolmentId' | 'label' | 'amount' | 'payBy'>,
): boolean {
  const carrier = carrierOf(draft, due);
  if (!carrier && !due.reductions.some(({ kind }) => kind === 'leaving')) return false;

  if (carrier)
    rework(
      draft,
      carrier,
      carrier.reductions.filter(({ carries }) => carries !== due.id),
    );
  const kept = due.reductions
    .filter((it) => !isLapse(it) && (it.kind !== 'move' || it.carries))
    .map((it) => ({ ...it, amount: creditOf(draft, it) }));
  rework(draft, { ...due, ...terms }, kept, exceeds(due.paid, amount) ? due.paid : amount);
  return true;
}
