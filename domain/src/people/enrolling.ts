import { sortBy } from 'es-toolkit';
import { requireRunning } from '../classes/access';
import {
  addDays,
  addMonths,
  dayOf,
  deriveId,
  firstDayOf,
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
import { billEnrolment, monthlyDuesFrom, requireBillable } from '../fees/billing';
import { creditUnusedDays, waiveRest } from '../fees/reductions';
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

/** The month of leaving stays owed. Later months that nobody has paid for are waived. */
export function endEnrolment(draft: Draft, enrolment: Enrolment, lastDay: Day, context: Context): void {
  if (enrolment.endDate !== null && enrolment.endDate <= lastDay) return;
  setLastDay(draft, enrolment, lastDay, monthOf(context.today), context);
  const neverBegan = lastDay < enrolment.startDate;
  const firstFree = neverBegan ? monthOf(enrolment.startDate) : addMonths(monthOf(lastDay), 1);
  const otherSpells = enrolmentsIn(draft, enrolment.batchId, enrolment.studentId).filter(
    ({ id }) => id !== enrolment.id,
  );
  for (const due of monthlyDuesFrom(draft, enrolment, firstFree)) {
    const attended = otherSpells.some(
      (it) => monthOf(it.startDate) <= due.month && lastsUntil(it, firstDayOf(due.month)),
    );
    if (due.status === 'pending' && !attended) waiveRest(draft, due, { kind: 'leaving' }, context);
  }
}

/** The old dues stay, and their unused days are credited against the new ones in each month that overlaps. */
export function moveEnrolment(
  draft: Draft,
  old: Enrolment,
  to: Pick<Admission, 'batchId' | 'startDate' | 'feeOverride'>,
  context: Context,
): void {
  const firstMonth = requireBillable(monthOf(to.startDate), context, 'startDate');
  setLastDay(draft, old, addDays(to.startDate, -1), monthOf(context.today), context);
  // A month that the two batches share is billed now, or there would be nothing to credit.
  if (to.startDate > firstDayOf(firstMonth))
    billEnrolment(draft, draft.require('enrolments', old.id), firstMonth, context);

  const overlapping = monthlyDuesFrom(draft, old, firstMonth);
  const billedBefore = new Set(draft.where('dues', 'studentId', old.studentId));
  const moved = enrol(draft, { studentId: old.studentId, ...to }, context);
  billEnrolment(draft, moved, overlapping.map((due) => due.month).reduce(later, ''), context);
  for (const due of monthlyDuesFrom(draft, moved, firstMonth)) {
    const oldDue = overlapping.find(({ month }) => month === due.month);
    if (oldDue && !billedBefore.has(due))
      creditUnusedDays(draft, due, { oldDue, oldStart: old.startDate, movedOn: to.startDate }, context);
  }
}
