import { z } from 'zod';
import { idField, optional, says, type Draft, type Selection } from '../core';
import type { Enrolment } from '../people/rows';
import { batchAccounts, studentAccounts } from './accounts';

/** A student, a batch or, where a command allows neither, everyone. */
export const payers = z.object({ studentId: optional(idField), batchId: optional(idField) });
export type Payers = z.output<typeof payers>;

export const oneOfThem = z.refine<Payers>(
  ({ studentId, batchId }) => !studentId !== !batchId,
  says('payerRequired', 'studentId'),
);
export const notBoth = z.refine<Payers>(
  ({ studentId, batchId }) => !studentId || !batchId,
  says('payerRequired', 'studentId'),
);

export const payerAccounts = ({ studentId, batchId }: Payers): Selection =>
  batchId ? batchAccounts(batchId) : studentAccounts(studentId ? [studentId] : []);

export function payerEnrolments(draft: Draft, { studentId, batchId }: Payers): Enrolment[] {
  if (studentId) return draft.where('enrolments', 'studentId', draft.require('students', studentId).id);
  if (batchId) return draft.where('enrolments', 'batchId', draft.require('batches', batchId).id);
  return draft.all('enrolments');
}
