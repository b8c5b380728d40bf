import { z } from 'zod';
import {
  addMoney,
  among,
  combine,
  dayField,
  defineCommand,
  exceeds,
  filled,
  formatMoney,
  formatPhone,
  idField,
  lesserMoney,
  LIMITS,
  lineField,
  monthOf,
  nameField,
  NO_MONEY,
  positiveMoneyField,
  refuse,
  says,
  subtractMoney,
  type Context,
  type Day,
  type Draft,
  type Money,
} from '../core';
import type { Institute } from '../institute/rows';
import { instituteOf } from '../institute/settings';
import { queueMessages, withdrawAbout } from '../messages/queueing';
import { accounts, studentAccounts, UNBILLED_MONTHS } from './accounts';
import { billEnrolment } from './billing';
import { openDuesOf, outstandingOf, remainingOf, restateDue } from './dues';
import { OPEN_STATUSES, PAYMENT_MODES, type Allocation, type Due, type Payment } from './rows';

export const receiptYearOf = (paymentDate: Day): number => Number(paymentDate.slice(0, 4));
export const formatReceiptNo = (year: number, serial: number): string =>
  `R-${year}-${String(serial).padStart(4, '0')}`;

/** The line under the institute's name on a letterhead. */
export const contactLineOf = ({
  address,
  city,
  phone,
}: Pick<Institute, 'address' | 'city' | 'phone'>): string =>
  [address, city, phone && formatPhone(phone)].filter(Boolean).join(' · ');

/** What an amount clears, taking the dues in the order given. */
export function allocate(dues: readonly Due[], amount: Money): Allocation[] {
  const allocations: Allocation[] = [];
  let left = amount;
  for (const due of dues) {
    if (left === NO_MONEY) break;
    const share = lesserMoney(left, remainingOf(due));
    const remaining = subtractMoney(remainingOf(due), share);
    allocations.push({
      dueId: due.id,
      kind: due.kind,
      label: due.label,
      month: due.month,
      amount: share,
      remaining,
    });
    left = subtractMoney(left, share);
  }
  return allocations;
}

function moveAllocations(draft: Draft, allocations: Allocation[], move: typeof addMoney): void {
  for (const { dueId, amount } of allocations) {
    const due = draft.require('dues', dueId);
    restateDue(draft, { ...due, paid: move(due.paid, amount) });
  }
}

type NewPayment = Pick<
  Payment,
  'id' | 'studentId' | 'amount' | 'date' | 'mode' | 'reference' | 'broughtForward'
>;

/** Enters a payment against these dues, which must be able to take all of it. */
export function enterPayment(
  draft: Draft,
  payment: NewPayment,
  dues: readonly Due[],
  { actor, at }: Context,
): Payment {
  const student = draft.require('students', payment.studentId);
  const institute = instituteOf(draft);
  const allocations = allocate(dues, payment.amount);
  moveAllocations(draft, allocations, addMoney);
  return draft.put('payments', {
    ...payment,
    receiptNo: null,
    allocations,
    balanceAfter: outstandingOf(draft, student.id),
    heading: {
      institute: institute.name,
      contact: contactLineOf(institute),
      student: student.name,
      parent: student.parentName,
    },
    voided: null,
    createdBy: actor.memberId,
    createdAt: at,
  });
}

export const paymentForm = z.object({
  studentId: idField,
  amount: positiveMoneyField.pipe(
    z.string().refine((amount) => !exceeds(amount, LIMITS.payment), says('paymentTooLarge')),
  ),
  date: dayField,
  mode: z.enum(PAYMENT_MODES),
  reference: nameField.default(''),
});

/** The command's id is the payment's id. */
export const recordPayment = defineCommand({
  access: 'owner',
  offline: true,
  payload: paymentForm,
  needs: ({ studentId }, { id }) => ({
    ...accounts({ id: [studentId] }, { studentId: [studentId] }, [
      { status: OPEN_STATUSES },
      UNBILLED_MONTHS,
    ]),
    // Selected by due, so that the query's cost does not depend on the length of the message queue.
    messages: [{ sourceId: among('dues') }],
    payments: [{ id: [id] }],
  }),
  run(draft, form, context) {
    if (draft.get('payments', context.id)) return;
    const student = draft.require('students', form.studentId);
    if (form.date > context.today) refuse('paymentInFuture', 'date');
    // A fee taken just after midnight on the 1st must not wait for the monthly job.
    for (const enrolment of draft.where('enrolments', 'studentId', student.id)) {
      billEnrolment(draft, enrolment, monthOf(context.today), context);
    }
    const outstanding = outstandingOf(draft, student.id);
    if (exceeds(form.amount, outstanding))
      refuse('overpayment', 'amount', { outstanding: formatMoney(outstanding) });
    enterPayment(
      draft,
      { id: context.id, ...form, broughtForward: false },
      openDuesOf(draft, student.id),
      context,
    );
    // An email costs nobody a tap. A WhatsApp receipt is queued when somebody asks for it.
    queueMessages(
      draft,
      student,
      { kind: 'receipt', wording: 'receipt', sourceId: context.id },
      context,
      'email',
    );
  },
});

export const voidPayment = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ studentId: idField, paymentId: idField, reason: filled(lineField) }),
  needs: ({ studentId, paymentId }) =>
    combine(studentAccounts([studentId]), { payments: [{ id: [paymentId] }] }),
  run(draft, { studentId, paymentId, reason }, { actor, at }) {
    const payment = draft.require('payments', paymentId);
    if (payment.studentId !== studentId) refuse('notFound');
    if (payment.voided) refuse('paymentVoided');
    moveAllocations(draft, payment.allocations, subtractMoney);
    draft.put('payments', { ...payment, voided: { by: actor.memberId, at, reason } });
    withdrawAbout(draft, 'receipt', paymentId);
  },
});
