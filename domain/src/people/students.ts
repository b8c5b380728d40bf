import { z } from 'zod';
import {
  dayField,
  dayOf,
  defineCommand,
  emailField,
  filled,
  idField,
  idsField,
  LIMITS,
  moneyField,
  monthField,
  nameField,
  optional,
  phoneField,
  refuse,
  says,
} from '../core';
import { studentAccounts } from '../fees/accounts';
import { readdress } from '../messages/queueing';
import { endEnrolment, enrol, rejoin } from './enrolling';
import { PREFERRED_CHANNELS, type Student } from './rows';

const details = {
  name: filled(nameField),
  phone: optional(phoneField),
  parentName: nameField,
  parentPhone: phoneField,
  parentEmail: optional(emailField),
  channel: z.enum(PREFERRED_CHANNELS),
  joinDate: dayField,
};

const batchIds = idsField(LIMITS.batchesPerStudent).default([]);

const canBeReached = ({ channel, parentEmail }: Pick<Student, 'channel' | 'parentEmail'>) =>
  channel === 'whatsapp' || parentEmail !== null;

export const studentForm = z
  .object({
    ...details,
    parentName: details.parentName.default(''),
    channel: details.channel.default('whatsapp'),
    batchIds,
    /** The student's own fee, by batch id. */
    ownFees: z.record(idField, optional(moneyField)).default({}),
    /** The first month to bill. The month of joining if left out. */
    billFrom: optional(monthField),
  })
  .refine(canBeReached, says('emailNeeded', 'parentEmail'));

export const createStudent = defineCommand({
  access: 'owner',
  offline: true,
  payload: studentForm,
  needs: ({ batchIds }, { id }) => studentAccounts([id], batchIds),
  run(draft, { batchIds, ownFees, billFrom, ...fields }, context) {
    if (draft.get('students', context.id)) return;
    const student = draft.put('students', { id: context.id, ...fields, archived: false });
    for (const batchId of batchIds) {
      const feeOverride = ownFees[batchId] ?? null;
      enrol(
        draft,
        { studentId: student.id, batchId, startDate: student.joinDate, feeOverride, billFrom },
        context,
      );
    }
  },
});

/** Carries only what changed, so that two people who edit different fields both keep their work. */
export const updateStudent = defineCommand({
  access: 'owner',
  offline: true,
  payload: z.object({
    studentId: idField,
    name: details.name.exactOptional(),
    phone: phoneField.nullable().exactOptional(),
    parentName: details.parentName.exactOptional(),
    parentPhone: details.parentPhone.exactOptional(),
    parentEmail: emailField.nullable().exactOptional(),
    channel: details.channel.exactOptional(),
    joinDate: details.joinDate.exactOptional(),
    joinBatchIds: batchIds,
    leaveBatchIds: batchIds,
  }),
  needs: ({ studentId, joinBatchIds }) => studentAccounts([studentId], joinBatchIds),
  run(draft, { studentId, joinBatchIds, leaveBatchIds, ...fields }, context) {
    const student = draft.update('students', studentId, fields);
    if (!canBeReached(student)) refuse('emailNeeded', 'parentEmail');
    readdress(draft, student);
    for (const enrolment of draft.where('enrolments', 'studentId', studentId)) {
      if (leaveBatchIds.includes(enrolment.batchId))
        endEnrolment(draft, enrolment, dayOf(context.at), context);
    }
    for (const batchId of joinBatchIds) rejoin(draft, studentId, batchId, context);
  },
});

export const archiveStudent = defineCommand({
  access: 'owner',
  offline: true,
  payload: z.object({ studentId: idField }),
  needs: ({ studentId }) => studentAccounts([studentId]),
  run(draft, { studentId }, context) {
    for (const enrolment of draft.where('enrolments', 'studentId', studentId)) {
      endEnrolment(draft, enrolment, dayOf(context.at), context);
    }
    readdress(draft, draft.update('students', studentId, { archived: true }));
  },
});

export const restoreStudent = defineCommand({
  access: 'owner',
  offline: true,
  payload: z.object({ studentId: idField, batchIds }),
  needs: ({ studentId, batchIds }) => studentAccounts([studentId], batchIds),
  run(draft, { studentId, batchIds }, context) {
    draft.update('students', studentId, { archived: false });
    for (const batchId of batchIds) rejoin(draft, studentId, batchId, context);
  },
});
