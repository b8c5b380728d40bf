import { z } from 'zod';
import {
  addDays,
  addMonths,
  addMonthsToDay,
  dayField,
  defineCommand,
  deriveId,
  earlier,
  filled,
  idField,
  LIMITS,
  monthOf,
  nameField,
  NO_MONEY,
  numberField,
  positiveMoneyField,
  refuse,
  says,
  splitMoney,
  type Context,
  type Day,
  type Draft,
  type Id,
  type Money,
} from '../core';
import { requireActive } from '../people/enrolling';
import { studentsIn } from '../people/roster';
import { studentAccounts } from './accounts';
import { requireBillable } from './billing';
import { dueDateOf, GRACE_DAYS, issueDue } from './dues';
import { oneOfThem, payerAccounts, payers } from './payers';

/** Filed under the month before billing began, so that it is cleared first and is no part of this month. */
export function issueOpeningBalance(draft: Draft, studentId: Id, amount: Money, context: Context): void {
  const id = deriveId('opening', context.id, studentId);
  if (draft.get('dues', id)) return;
  const billed = draft.where('dues', 'studentId', studentId).filter((due) => due.kind === 'monthly');
  const month = addMonths(billed.map((due) => due.month).reduce(earlier, monthOf(context.today)), -1);
  const payBy = addDays(context.today, GRACE_DAYS);
  issueDue(
    draft,
    {
      id,
      studentId,
      enrolmentId: null,
      kind: 'opening',
      label: '',
      month,
      amount,
      dueDate: dueDateOf(month),
      payBy,
    },
    context,
  );
}

export const addOpeningBalance = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ studentId: idField, amount: positiveMoneyField }),
  needs: ({ studentId }) => studentAccounts([studentId]),
  run: (draft, { studentId, amount }, context) =>
    issueOpeningBalance(draft, draft.require('students', studentId).id, amount, context),
});

export interface ChargePlan {
  amount: Money;
  instalments: number;
  dueDate: Day;
}

/** A month apart, from the first due date. */
export const instalmentsOf = ({
  amount,
  instalments,
  dueDate,
}: ChargePlan): { amount: Money; dueDate: Day }[] =>
  splitMoney(amount, instalments).map((part, index) => ({
    amount: part,
    dueDate: addMonthsToDay(dueDate, index),
  }));

export const addCharge = defineCommand({
  access: 'owner',
  offline: true,
  payload: payers
    .extend({
      label: filled(nameField),
      /** The whole charge for each student. */
      amount: positiveMoneyField,
      instalments: numberField(z.int(says('instalmentsInvalid')).min(1).max(LIMITS.instalments)).default(1),
      dueDate: dayField,
    })
    .check(oneOfThem),
  needs: payerAccounts,
  run(draft, { studentId, batchId, label, ...plan }, context) {
    requireBillable(monthOf(plan.dueDate), context, 'dueDate');
    const parts = instalmentsOf(plan);
    if (parts.some(({ amount }) => amount === NO_MONEY)) refuse('instalmentsInvalid', 'instalments');
    const students = batchId
      ? studentsIn(draft, draft.require('batches', batchId).id, context.today)
      : [requireActive(draft.require('students', studentId ?? ''))];
    if (!students.length) refuse('batchEmpty', 'batchId');
    for (const student of students) {
      for (const [index, { amount, dueDate }] of parts.entries()) {
        const id = deriveId('charge', context.id, student.id, index);
        if (draft.get('dues', id)) continue;
        const numbered = parts.length > 1 ? `${label} (${index + 1}/${parts.length})` : label;
        issueDue(
          draft,
          {
            id,
            studentId: student.id,
            enrolmentId: null,
            kind: 'charge',
            label: numbered,
            month: monthOf(dueDate),
            amount,
            dueDate,
            payBy: dueDate,
          },
          context,
        );
      }
    }
  },
});
