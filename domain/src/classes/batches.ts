import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import {
  addDays,
  combine,
  dayField,
  defineCommand,
  filled,
  idField,
  idsField,
  later,
  LIMITS,
  moneyField,
  monthOf,
  nameField,
  optional,
  refuse,
  says,
  timeField,
  type Context,
  type Day,
  type Draft,
  type Id,
  type Selection,
} from '../core';
import { batchAccounts } from '../fees/accounts';
import { billEnrolment } from '../fees/billing';
import { requireMember } from '../institute/members';
import { endEnrolment, rejoin } from '../people/enrolling';
import { requireRunning } from './access';
import { closeTimetable, meetsOn, timetableOf } from './calendar';
import { heldOf } from './marks';
import type { Batch } from './rows';
import { endsAfterStart } from './sessions';

export const batchForm = z
  .object({
    name: filled(nameField),
    subject: nameField.default(''),
    weekdays: z
      .array(z.int().min(0).max(6), says('weekdayRequired'))
      .min(1)
      .max(7, says('tooMany'))
      .overwrite((days) => [...new Set(days)].sort()),
    startTime: timeField,
    endTime: timeField,
    tutorIds: idsField(LIMITS.batchesPerCommand).default([]),
    monthlyFee: optional(moneyField),
  })
  .check(endsAfterStart);

export const batchEdit = batchForm.safeExtend({
  /** When changed weekdays or times begin. Today if left out. */
  timetableFrom: optional(dayField),
});

export function openBatch(draft: Draft, id: Id, form: z.output<typeof batchForm>, from: Day): Batch {
  for (const memberId of form.tutorIds) requireMember(draft, memberId);
  return draft.put('batches', { id, ...form, timetableFrom: from, earlierTimetables: [], archived: false });
}

/** Ends its timetable and its enrolments on `lastDay`. */
export function closeBatch(draft: Draft, batch: Batch, lastDay: Day, context: Context): void {
  for (const enrolment of draft.where('enrolments', 'batchId', batch.id))
    endEnrolment(draft, enrolment, lastDay, context);
  draft.put('batches', { ...batch, ...closeTimetable(batch, addDays(lastDay, 1)), archived: true });
}

export const newBatchRows = (id: Id): Selection => ({ batches: [{ id: [id] }], members: [{}] });

export const createBatch = defineCommand({
  access: 'owner',
  offline: false,
  payload: batchForm,
  needs: (_, { id }) => newBatchRows(id),
  run(draft, form, { id, today }) {
    if (!draft.get('batches', id)) openBatch(draft, id, form, today);
  },
});

/** A class that was once cancelled has a row, which would pin it to the old timetable. */
function retimeClasses(draft: Draft, batch: Batch): void {
  const { startTime, endTime } = batch;
  for (const session of draft.where('sessions', 'batchId', batch.id)) {
    if (session.date < batch.timetableFrom || session.extra || heldOf(session)) continue;
    if (meetsOn(batch, session.date)) draft.put('sessions', { ...session, startTime, endTime });
    else draft.remove('sessions', session.id);
  }
}

export const updateBatch = defineCommand({
  access: 'owner',
  offline: false,
  payload: batchEdit.safeExtend({ batchId: idField }),
  needs: ({ batchId }, { today }) =>
    combine(batchAccounts(batchId), {
      members: [{}],
      sessions: [{ batchId: [batchId], date: { from: today } }],
    }),
  run(draft, { batchId, timetableFrom, ...form }, context) {
    const batch = draft.require('batches', batchId);
    for (const memberId of form.tutorIds) requireMember(draft, memberId);
    // Whatever is owed up to this month is owed at the old fee.
    for (const enrolment of draft.where('enrolments', 'batchId', batchId)) {
      billEnrolment(draft, enrolment, monthOf(context.today), context);
    }
    draft.update('batches', batchId, form);
    if (isEqual(timetableOf(batch), timetableOf(form))) return;

    const from = timetableFrom ?? context.today;
    if (from < context.today) refuse('timetableInPast', 'timetableFrom');
    retimeClasses(draft, draft.update('batches', batchId, closeTimetable(requireRunning(batch), from)));
  },
});

export const archiveBatch = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ batchId: idField }),
  needs: ({ batchId }) => batchAccounts(batchId),
  run(draft, { batchId }, context) {
    const batch = draft.require('batches', batchId);
    if (!batch.archived) closeBatch(draft, batch, context.today, context);
  },
});

export const restoreBatch = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({
    batchId: idField,
    /** Enrols again, from today, those who were in it on its last day. */
    withStudents: z.boolean().default(false),
  }),
  needs: ({ batchId }) => batchAccounts(batchId),
  run(draft, { batchId, withStudents }, context) {
    const batch = draft.require('batches', batchId);
    if (!batch.archived) return;
    draft.put('batches', {
      ...batch,
      archived: false,
      timetableFrom: later(batch.timetableFrom, context.today),
    });
    const lastDay = addDays(batch.timetableFrom, -1);
    for (const { studentId, endDate } of withStudents ? draft.where('enrolments', 'batchId', batchId) : []) {
      const stayedToTheEnd = endDate !== null && endDate >= lastDay;
      if (stayedToTheEnd && !draft.require('students', studentId).archived)
        rejoin(draft, studentId, batchId, context);
    }
  },
});
