import { z } from 'zod';
import { among, defineCommand, moneyField, monthField, monthOf, optional } from '../core';
import { enrolmentRef, requireEnrolment } from '../people/enrolments';
import { studentAccounts, UNBILLED_MONTHS } from './accounts';
import { billEnrolment, requireBillable } from './billing';
import { oneOfThem, payerAccounts, payerEnrolments, payers } from './payers';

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
    for (const enrolment of payerEnrolments(draft, form)) billEnrolment(draft, enrolment, through, context);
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
