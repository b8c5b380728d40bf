import { difference, pickBy } from 'es-toolkit';
import type { z } from 'zod';
import type { Id } from '../core';
import type { Student } from './rows';
import type { updateStudent } from './students';

type Details = Omit<Student, 'id' | 'archived'> & { batchIds: Id[] };

/** `before` is what the form opened with, so that a change that arrived meanwhile is not sent back undone. */
export function studentEdit(
  studentId: Id,
  before: Details,
  { batchIds, ...details }: Details,
): z.output<typeof updateStudent.payload> {
  return {
    studentId,
    ...pickBy(details, (value, field) => field in before && value !== before[field]),
    joinBatchIds: difference(batchIds, before.batchIds),
    leaveBatchIds: difference(before.batchIds, batchIds),
  };
}
