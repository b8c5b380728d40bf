import { sortBy } from 'es-toolkit';
import { requireRunning } from '../classes/access';
import {
  addDays,
  addMonths,
  dayOf,
  deriveId,
  later,
  LIMITS,
  monthOf,
  refuse,
  type Context,
  type Day,
  type Draft,
  type Id,
  type Money,
  type Month,
} from '../core';
import { attendsIn, billEnrolment, monthlyDueId, monthlyDuesFrom, requireBillable } from '../fees/billing';
import { carrierOf, creditUnusedDays, settleCredit } from '../fees/moves';
import { waiveMonth, withCarried } from '../fees/reductions';
import { enrolmentsIn, lastsUntil } from './roster';
import type { Enrolment, Student } from './rows';

export interface Admission {
  studentId: Id;
  batchId: Id;
  startDate: Day;
  feeOverride: Money | null;
  /** The first month to bill, where that is later than the start. */
  billFrom?: Month | null;
}

export const requireActive = (student: Student): Student =>
  student.archived ? refuse('studentArchived', undefined, { student: student.name }) : student;

/** Enrols a student and bills them up to this month. */
export function enrol(draft: Draft, { billFrom, ...admission }: Admission, context: Context): Enrolment {
  const { studentId, batchId, startDate } = admission;
  const id = deriveId('enrolment', context.id, studentId, batchId);
  const done = draft.get('enrolments', id);
  if (done) return done;

  const student = requireActive(draft.require('students', studentId));
  const batch = requireRunning(draft.require('batches', batchId));
  if (enrolmentsIn(draft, batchId, studentId).some((other) => lastsUntil(other, startDate))) {
    refuse('enrolmentOverlaps', 'startDate', { student: student.name, batch: batch.name });
  }
  const thisMonth = monthOf(context.today);
  const nextBillMonth = later(monthOf(startDate), billFrom ?? '');
  if (nextBillMonth < thisMonth && nextBillMonth < addMonths(thisMonth, -LIMITS.monthsBack))
    refuse('billedTooFarBack');
  const enrolment = draft.put('enrolments', { id, ...admission, endDate: null, nextBillMonth });
  return billEnrolment(draft, enrolment, thisMonth, context);
}

/** Enrols from the day of the edit, at the fee that the student last had there. The gap is never billed. */
export function rejoin(draft: Draft, studentId: Id, batchId: Id, context: Context): void {
  const earlierSpells = sortBy(enrolmentsIn(draft, batchId, studentId), ['startDate']);
  let startDate = dayOf(context.at);
  for (const spell of earlierSpells) {
    if (spell.endDate === null) return;
    if (lastsUntil(spell, startDate)) startDate = addDays(spell.endDate, 1);
  }
  enrol(
    draft,
    { studentId, batchId, startDate, feeOverride: earlierSpells.at(-1)?.feeOverride ?? null },
    context,
  );
}

function setLastDay(
  draft: Draft,
  enrolment: Enrolment,
  lastDay: Day,
  billThrough: Month,
  context: Context,
): Enrolment {
  const endDate = later(lastDay, addDays(enrolment.startDate, -1));
  return billEnrolment(draft, { ...enrolment, endDate }, billThrough, context);
}

/** The month of leaving stays owed. What is unpaid of later months is waived. */
export function endEnrolment(draft: Draft, enrolment: Enrolment, lastDay: Day, context: Context): void {
  if (enrolment.endDate !== null && enrolment.endDate <= lastDay) return;
  setLastDay(draft, enrolment, lastDay, monthOf(context.today), context);
  for (const due of monthlyDuesFrom(draft, enrolment, monthOf(later(lastDay, enrolment.startDate)))) {
    if (!attendsIn(draft, enrolment, due.month)) waiveMonth(draft, due, { kind: 'leaving' }, context);
  }
}

/** The old dues stay, and their unused days are credited against the new ones in each month that overlaps. */
export function moveEnrolment(
  draft: Draft,
  old: Enrolment,
  to: Pick<Admission, 'batchId' | 'startDate' | 'feeOverride'>,
  context: Context,
): void {
  const { studentId } = old;
  const firstMonth = requireBillable(monthOf(to.startDate), context, 'startDate');
  // A month that the two batches share is billed now, or there would be nothing to credit.
  const lastDay = addDays(to.startDate, -1);
  const billThrough = monthOf(lastDay) === firstMonth ? later(lastDay, context.today) : context.today;
  setLastDay(draft, old, lastDay, monthOf(billThrough), context);

  const overlaps = monthlyDuesFrom(draft, old, firstMonth).map((oldDue) => {
    const { id, month } = oldDue;
    const newId = monthlyDueId({ studentId, ...to }, month);
    const shared = attendsIn(draft, old, month);
    if (shared) settleCredit(draft, oldDue);
    // Going back to the batch whose due this one stands on undoes the first move.
    else if (withCarried(draft, oldDue).some((due) => due.id === newId))
      waiveMonth(draft, oldDue, { kind: 'leaving' }, context);
    return { id, month, newId, shared, billedBefore: draft.get('dues', newId) };
  });

  const moved = enrol(draft, { studentId, ...to }, context);
  billEnrolment(draft, moved, overlaps.map(({ month }) => month).reduce(later, ''), context);

  for (const { id, newId, shared, billedBefore } of overlaps) {
    const [oldDue, due] = [draft.require('dues', id), draft.get('dues', newId)];
    if (due && due !== billedBefore)
      creditUnusedDays(draft, due, oldDue, shared ? to.startDate : null, context);
    // A month ahead that nothing took over is one that the student has simply left.
    if (!shared && !carrierOf(draft, oldDue)) waiveMonth(draft, oldDue, { kind: 'leaving' }, context);
  }
}
