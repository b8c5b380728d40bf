import { z } from 'zod';
import {
  addDays,
  addMonths,
  addMonthsToDay,
  among,
  dayField,
  defineCommand,
  deriveId,
  earlier,
  filled,
  idField,
  LIMITS,
  lineField,
  moneyField,
  monthField,
  monthOf,
  nameField,
  NO_MONEY,
  numberField,
  optional,
  positiveMoneyField,
  refuse,
  says,
  splitMoney,
  type Context,
  type Day,
  type Draft,
  type Id,
  type Money,
  type Selection,
} from '../core';
import { enrolmentRef, requireEnrolment } from '../people/enrolments';
import { requireActive } from '../people/enrolling';
import { studentsIn } from '../people/roster';
import type { Enrolment } from '../people/rows';
import { accounts, batchAccounts, studentAccounts, UNBILLED_MONTHS } from './accounts';
import { billEnrolment, monthlyDueId, requireBillable } from './billing';
import { dueDateOf, GRACE_DAYS, issueDue } from './dues';
import { waiveRest } from './reductions';

/** A student, a batch or, where a command allows neither, everyone. */
const payers = z.object({ studentId: optional(idField), batchId: optional(idField) });
type Payers = z.output<typeof payers>;

const oneOfThem = z.refine<Payers>(
  ({ studentId, batchId }) => !studentId !== !batchId,
  says('payerRequired', 'studentId'),
);
const notBoth = z.refine<Payers>(
  ({ studentId, batchId }) => !studentId || !batchId,
  says('payerRequired', 'studentId'),
);

const payerAccounts = ({ studentId, batchId }: Payers): Selection =>
  batchId ? batchAccounts(batchId) : studentAccounts(studentId ? [studentId] : []);

function enrolmentsOf(draft: Draft, { studentId, batchId }: Payers): Enrolment[] {
  if (studentId) return draft.where('enrolments', 'studentId', draft.require('students', studentId).id);
  if (batchId) return draft.where('enrolments', 'batchId', draft.require('batches', batchId).id);
  return draft.all('enrolments');
}

/** Bills every enrolment up to this month: on the 1st, after downtime, or when an owner asks. */
export const generateDues = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({}),
  needs: (_, { today }) => ({
    enrolments: [{ nextBillMonth: { to: monthOf(today) } }],
    batches: [{ id: among('enrolments', 'batchId') }],
    dues: [UNBILLED_MONTHS],
    skips: [{}],
    monthTotals: [{}],
  }),
  run(draft, _, context) {
    const thisMonth = monthOf(context.today);
    for (const enrolment of draft.all('enrolments')) {
      if (enrolment.nextBillMonth && enrolment.nextBillMonth <= thisMonth)
        billEnrolment(draft, enrolment, thisMonth, context);
    }
  },
});

export const billAhead = defineCommand({
  access: 'owner',
  offline: true,
  payload: payers.extend({ through: monthField }).check(oneOfThem),
  needs: payerAccounts,
  run(draft, form, context) {
    const through = requireBillable(form.through, context, 'through');
    for (const enrolment of enrolmentsOf(draft, form)) billEnrolment(draft, enrolment, through, context);
  },
});

/** Applies from the first month that has not been billed. */
export const setOwnFee = defineCommand({
  access: 'owner',
  offline: true,
  payload: enrolmentRef.extend({ feeOverride: optional(moneyField) }),
  needs: ({ studentId }) => studentAccounts([studentId]),
  run(draft, { feeOverride, ...ref }, context) {
    const billed = billEnrolment(draft, requireEnrolment(draft, ref), monthOf(context.today), context);
    draft.put('enrolments', { ...billed, feeOverride });
  },
});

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

/** Waives the month's fees, those billed later included. One-off charges stay. */
export const skipMonth = defineCommand({
  access: 'owner',
  offline: false,
  payload: payers.extend({ month: monthField, reason: filled(lineField) }).check(notBoth),
  needs: (form) =>
    form.studentId || form.batchId ? payerAccounts(form) : accounts({}, {}, [{ month: [form.month] }]),
  run(draft, form, context) {
    requireBillable(form.month, context, 'month');
    if (draft.get('skips', context.id)) return;
    for (const enrolment of enrolmentsOf(draft, form)) {
      const due = draft.get('dues', monthlyDueId(enrolment, form.month));
      if (due) waiveRest(draft, due, { kind: 'skip', reason: form.reason }, context);
    }
    draft.put('skips', { id: context.id, ...form, createdBy: context.actor.memberId });
  },
});

export const removeSkip = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ skipId: idField }),
  needs: ({ skipId }) => ({ skips: [{ id: [skipId] }] }),
  run(draft, { skipId }, { today }) {
    if (draft.require('skips', skipId).month <= monthOf(today)) refuse('skipBegun');
    draft.remove('skips', skipId);
  },
});
