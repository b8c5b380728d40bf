import { z } from 'zod';
import { defineCommand, filled, idField, lineField, monthField, refuse, type Month } from '../core';
import { accounts } from './accounts';
import { covers, monthlyDueId, requireBillable, skipFor } from './billing';
import { carrierOf } from './moves';
import { notBoth, payerAccounts, payerEnrolments, payers } from './payers';
import { rework, skipDue, withCarried } from './reductions';

const everyAccount = (month: Month) => accounts({}, {}, [{ month: [month] }]);

/** Waives the month's fees, those billed later included. One-off charges stay. */
export const skipMonth = defineCommand({
  access: 'owner',
  offline: false,
  payload: payers.extend({ month: monthField, reason: filled(lineField) }).check(notBoth),
  needs: (form) => (form.studentId || form.batchId ? payerAccounts(form) : everyAccount(form.month)),
  run(draft, form, context) {
    requireBillable(form.month, context, 'month');
    if (draft.get('skips', context.id)) return;
    if (draft.where('skips', 'month', form.month).some((other) => covers(other, form)))
      refuse('alreadySkipped', 'month');
    const skip = draft.put('skips', { id: context.id, ...form, createdBy: context.actor.memberId });
    for (const seat of payerEnrolments(draft, form)) {
      const due = draft.get('dues', monthlyDueId(seat, skip.month));
      if (due && !carrierOf(draft, due)) skipDue(draft, due, skip, context);
    }
  },
});

/** What the skip waived is owed again, by those who are still in their batch and under no other skip. */
export const removeSkip = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ skipId: idField, month: monthField }),
  needs: ({ month }) => everyAccount(month),
  run(draft, { skipId, month }) {
    const skip = draft.require('skips', skipId);
    if (skip.month !== month) refuse('notFound');
    draft.remove('skips', skipId);
    for (const seat of draft.all('enrolments')) {
      if (!covers(skip, seat) || skipFor(draft, seat, month)) continue;
      const due = draft.get('dues', monthlyDueId(seat, month));
      if (!due || carrierOf(draft, due)) continue;
      for (const part of withCarried(draft, due))
        rework(
          draft,
          part,
          part.reductions.filter(({ kind }) => kind !== 'skip'),
        );
    }
  },
});
