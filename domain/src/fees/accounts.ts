import { among, combine, type Clause, type Id, type Selection } from '../core';
import { WAITING_STATUSES } from '../messages/rows';

/** Everything that billing these students reads or changes. `dues` narrows which of their dues. */
export function accounts(
  students: Clause<'students'>,
  enrolments: Clause<'enrolments'>,
  dues: Clause<'dues'>[] = [{}],
): Selection {
  const theirs = { ...(students.id && { studentId: students.id }) };
  return {
    students: [students],
    enrolments: [enrolments],
    batches: [{ id: among('enrolments', 'batchId') }],
    dues: dues.map((clause) => ({ ...theirs, ...clause })),
    messages: [{ ...theirs, status: WAITING_STATUSES }],
    skips: [{}],
    monthTotals: [{}],
  };
}

/** The dues that billing the selected enrolments could run into. */
export const UNBILLED_MONTHS: Clause<'dues'> = {
  month: { fromLeast: { table: 'enrolments', field: 'nextBillMonth' } },
};

/** With the batches that they are about to join. */
export const studentAccounts = (studentIds: Id[], batchIds: Id[] = []): Selection =>
  combine(accounts({ id: studentIds }, { studentId: studentIds }), { batches: [{ id: batchIds }] });

export const batchAccounts = (batchId: Id): Selection => ({
  ...accounts({ id: among('enrolments', 'studentId') }, { batchId: [batchId] }),
  batches: [{ id: [batchId] }],
});
