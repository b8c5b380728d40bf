import { lesserMoney, NO_MONEY, subtractMoney, type Context, type Draft, type Money } from '../core';
import { billedOf, remainingOf, restateDue } from './dues';
import type { Due, Reduction, Skip } from './rows';

type Cause = Pick<Reduction, 'kind'> & Partial<Pick<Reduction, 'reason' | 'by' | 'carries'>>;

/** These take whatever is unpaid, and last only while the student is away or the month is skipped. */
export const isLapse = ({ kind }: Reduction): boolean => kind === 'leaving' || kind === 'skip';

/** Never below what is paid. A due that is wiped out with nothing paid on it becomes waived. */
function reduced(due: Due, reduction: Reduction): Due {
  const amount = isLapse(reduction) ? remainingOf(due) : lesserMoney(reduction.amount, remainingOf(due));
  // A lapse is noted even when it takes nothing, so that working the due out again does not revive it.
  const isNews = isLapse(reduction) && !due.reductions.some(({ kind }) => kind === reduction.kind);
  if (amount === NO_MONEY && !isNews) return due;
  const result: Partial<Due> =
    amount === due.amount ? { status: 'waived' } : { amount: subtractMoney(due.amount, amount) };
  return { ...due, reductions: [...due.reductions, { ...reduction, amount }], ...result };
}

export function reduceDue(draft: Draft, due: Due, amount: Money, cause: Cause, { actor, at }: Context): void {
  const after = reduced(due, { reason: '', by: actor.memberId, ...cause, amount, at });
  if (after !== due) restateDue(draft, after);
}

export const waiveRest = (draft: Draft, due: Due, cause: Cause, context: Context): void =>
  reduceDue(draft, due, due.amount, cause, context);

/** Works a due out again from what it is billed at, with only these reductions. */
export function rework(draft: Draft, due: Due, reductions: Reduction[], billed = billedOf(due)): void {
  const unreduced: Due = { ...due, amount: billed, status: 'pending', reductions: [] };
  restateDue(draft, reductions.reduce(reduced, unreduced));
}

/** A month's due in a batch, with the dues of earlier batches that moves have carried into it. */
export const withCarried = (draft: Draft, due: Due): Due[] => [
  due,
  ...due.reductions.flatMap(({ carries }) => {
    const carried = carries && draft.get('dues', carries);
    return carried ? withCarried(draft, carried) : [];
  }),
];

export function waiveMonth(draft: Draft, due: Due, cause: Cause, context: Context): void {
  for (const part of withCarried(draft, due)) waiveRest(draft, part, cause, context);
}

export const skipDue = (draft: Draft, due: Due, { reason, createdBy }: Skip, context: Context): void =>
  waiveMonth(draft, due, { kind: 'skip', reason, by: createdBy }, context);
