import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { requireRunning } from '../classes/access';
import { batchForm, closeBatch, newBatchRows, openBatch } from '../classes/batches';
import {
  addDays,
  combine,
  dayField,
  defineCommand,
  idField,
  idsField,
  later,
  LIMITS,
  moneyField,
  monthField,
  optional,
  refuse,
  says,
  type Draft,
} from '../core';
import { batchAccounts, studentAccounts } from '../fees/accounts';
import { endEnrolment, enrol, moveEnrolment } from './enrolling';
import { enrolmentsIn, lastsUntil } from './roster';
import type { Enrolment } from './rows';

export const enrolmentRef = z.object({ studentId: idField, enrolmentId: idField });

export function requireEnrolment(
  draft: Draft,
  { studentId, enrolmentId }: z.output<typeof enrolmentRef>,
): Enrolment {
  const enrolment = draft.require('enrolments', enrolmentId);
  return enrolment.studentId === studentId ? enrolment : refuse('notFound');
}

export const addEnrolments = defineCommand({
  access: 'owner',
  offline: true,
  payload: z.object({
    batchId: idField,
    studentIds: idsField(LIMITS.studentsPerCommand).min(1, says('studentRequired')),
    startDate: dayField,
    feeOverride: optional(moneyField),
    billFrom: optional(monthField),
  }),
  needs: ({ studentIds, batchId }) => studentAccounts(studentIds, [batchId]),
  run(draft, { studentIds, ...admission }, context) {
    for (const studentId of studentIds) enrol(draft, { studentId, ...admission }, context);
  },
});

export const leaveBatch = defineCommand({
  access: 'owner',
  offline: true,
  payload: enrolmentRef.extend({ endDate: dayField }),
  needs: ({ studentId }) => studentAccounts([studentId]),
  run: (draft, { endDate, ...ref }, context) =>
    endEnrolment(draft, requireEnrolment(draft, ref), endDate, context),
});

export const moveBatch = defineCommand({
  access: 'owner',
  offline: true,
  payload: enrolmentRef.extend({ batchId: idField, startDate: dayField, feeOverride: optional(moneyField) }),
  needs: ({ studentId, batchId }) => studentAccounts([studentId], [batchId]),
  run(draft, { studentId, enrolmentId, ...to }, context) {
    const old = requireEnrolment(draft, { studentId, enrolmentId });
    if (old.batchId === to.batchId) refuse('sameBatch', 'batchId');
    if (to.startDate < old.startDate) refuse('beforeEnrolment', 'startDate');
    if (!lastsUntil(old, to.startDate)) refuse('enrolmentEnded', 'startDate');
    moveEnrolment(draft, old, to, context);
  },
});

/** Opens next year's batch with those who carry on. Arrears belong to the student, so they follow. */
export const promoteBatch = defineCommand({
  access: 'owner',
  offline: false,
  payload: batchForm.safeExtend({
    fromBatchId: idField,
    startDate: dayField,
    studentIds: idsField(LIMITS.studentsPerCommand),
    /** Whether a student's own fee, a free place included, carries over. */
    keepOwnFees: z.boolean().default(true),
  }),
  needs: ({ fromBatchId }, { id }) => combine(batchAccounts(fromBatchId), newBatchRows(id)),
  run(draft, { fromBatchId, startDate, studentIds, keepOwnFees, ...form }, context) {
    if (draft.get('batches', context.id)) return;
    const oldBatch = requireRunning(draft.require('batches', fromBatchId));
    const batch = openBatch(draft, context.id, form, later(startDate, context.today));
    const lastDay = addDays(startDate, -1);
    for (const studentId of studentIds) {
      const old =
        sortBy(enrolmentsIn(draft, fromBatchId, studentId), [
          (it) => lastsUntil(it, startDate),
          'startDate',
        ]).at(-1) ?? refuse('notFound');
      const feeOverride = (keepOwnFees && old.feeOverride) || null;
      const to = { batchId: batch.id, startDate: later(startDate, old.startDate), feeOverride };
      if (lastsUntil(old, startDate)) moveEnrolment(draft, old, to, context);
      else enrol(draft, { studentId, ...to }, context);
    }
    for (const old of draft
      .where('enrolments', 'batchId', fromBatchId)
      .filter((it) => lastsUntil(it, startDate)))
      endEnrolment(draft, old, lastDay, context);
    // A batch that still has classes to hold stays until the owner archives it.
    if (startDate <= context.today) closeBatch(draft, oldBatch, lastDay, context);
  },
});
