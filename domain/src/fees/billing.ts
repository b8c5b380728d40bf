import type { Batch } from '../classes/rows';
import {
  addDays,
  addMonths,
  countDays,
  deriveId,
  earlier,
  firstDayOf,
  lastDayOf,
  LIMITS,
  monthAfter,
  monthOf,
  NO_MONEY,
  refuse,
  shareOf,
  type Context,
  type Day,
  type Draft,
  type Id,
  type Money,
  type Month,
} from '../core';
import { enrolmentsIn, lastsUntil } from '../people/roster';
import type { Enrolment } from '../people/rows';
import { dueDateOf, GRACE_DAYS, issueDue } from './dues';
import { carrierOf, reissueDue } from './moves';
import { skipDue } from './reductions';
import type { Due, Skip } from './rows';

type Seat = Pick<Enrolment, 'studentId' | 'batchId'>;

/** One a month for a student in a batch, however often they leave and rejoin, and whichever phone bills it. */
export const monthlyDueId = ({ studentId, batchId }: Seat, month: Month): Id =>
  deriveId('due', studentId, batchId, month);

/** Leaves out any that now pays for another batch. */
export const monthlyDuesFrom = (draft: Draft, seat: Seat, month: Month): Due[] =>
  draft
    .where('dues', 'studentId', seat.studentId)
    .filter(
      (due) => due.month >= month && due.id === monthlyDueId(seat, due.month) && !carrierOf(draft, due),
    );

/** Whether any spell in the batch has a day in the month. */
export const attendsIn = (draft: Draft, { batchId, studentId }: Seat, month: Month): boolean =>
  enrolmentsIn(draft, batchId, studentId).some(
    (spell) => monthOf(spell.startDate) <= month && lastsUntil(spell, firstDayOf(month)),
  );

export const monthlyFeeOf = (enrolment: Enrolment, batch: Batch): Money =>
  enrolment.feeOverride ?? batch.monthlyFee ?? NO_MONEY;

/** The day of joining is paid for. */
export function proRate(fee: Money, month: Month, startDate: Day): Money {
  if (startDate <= firstDayOf(month)) return fee;
  const lastDay = lastDayOf(month);
  return shareOf(fee, countDays(startDate, lastDay), countDays(firstDayOf(month), lastDay));
}

export const covers = (skip: Skip, { studentId, batchId }: Pick<Skip, keyof Seat>): boolean =>
  (skip.studentId ?? studentId) === studentId && (skip.batchId ?? batchId) === batchId;

export const requireBillable = (month: Month, { today }: Context, field: string): Month =>
  month > addMonths(monthOf(today), LIMITS.monthsAhead) ? refuse('tooFarAhead', field) : month;

export const skipFor = (draft: Draft, seat: Seat, month: Month): Skip | undefined =>
  draft.where('skips', 'month', month).find((skip) => covers(skip, seat));

function billMonth(draft: Draft, enrolment: Enrolment, month: Month, context: Context): void {
  const { studentId, startDate } = enrolment;
  const batch = draft.require('batches', enrolment.batchId);
  const amount = proRate(monthlyFeeOf(enrolment, batch), month, startDate);
  if (amount === NO_MONEY) return;

  const id = monthlyDueId(enrolment, month);
  const dueDate = dueDateOf(month);
  const payBy = startDate > dueDate ? addDays(startDate, GRACE_DAYS) : dueDate;
  const terms = { enrolmentId: enrolment.id, label: batch.name, amount, payBy };
  const existing = draft.get('dues', id);
  if (!existing) issueDue(draft, { id, studentId, kind: 'monthly', month, dueDate, ...terms }, context);
  else if (!reissueDue(draft, existing, terms)) return;

  const skip = skipFor(draft, enrolment, month);
  if (skip) skipDue(draft, draft.require('dues', id), skip, context);
}

/** The one generator of monthly dues. It stores the enrolment with how far it has got, so a free month stays free. */
export function billEnrolment(
  draft: Draft,
  enrolment: Enrolment,
  through: Month,
  context: Context,
): Enrolment {
  const { startDate, endDate } = enrolment;
  let month = endDate !== null && endDate < startDate ? null : (enrolment.nextBillMonth ?? null);
  const last = endDate === null ? through : earlier(through, monthOf(endDate));
  for (; month !== null && month <= last; month = monthAfter(month))
    billMonth(draft, enrolment, month, context);
  const finished = month !== null && endDate !== null && month > monthOf(endDate);
  return draft.put('enrolments', { ...enrolment, nextBillMonth: finished ? null : month });
}
