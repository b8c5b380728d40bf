import { z } from 'zod';
import {
  defineCommand,
  exceeds,
  filled,
  formatMoney,
  idField,
  lineField,
  positiveMoneyField,
  refuse,
  type Draft,
} from '../core';
import { studentAccounts } from './accounts';
import { isOpen, remainingOf } from './dues';
import { reduceDue, waiveRest } from './reductions';
import type { Due } from './rows';

const correction = z.object({ studentId: idField, dueId: idField, reason: filled(lineField) });

function requireOpenDue(draft: Draft, { studentId, dueId }: z.output<typeof correction>): Due {
  const due = draft.require('dues', dueId);
  if (due.studentId !== studentId) refuse('notFound');
  return isOpen(due) ? due : refuse('dueSettled');
}

export const giveConcession = defineCommand({
  access: 'owner',
  offline: false,
  payload: correction.extend({ amount: positiveMoneyField }),
  needs: ({ studentId }) => studentAccounts([studentId]),
  run(draft, form, context) {
    const due = requireOpenDue(draft, form);
    if (exceeds(form.amount, remainingOf(due)))
      refuse('concessionTooLarge', 'amount', { remaining: formatMoney(remainingOf(due)) });
    reduceDue(draft, due, form.amount, { kind: 'concession', reason: form.reason }, context);
  },
});

export const waiveDue = defineCommand({
  access: 'owner',
  offline: false,
  payload: correction,
  needs: ({ studentId }) => studentAccounts([studentId]),
  run: (draft, form, context) =>
    waiveRest(draft, requireOpenDue(draft, form), { kind: 'waiver', reason: form.reason }, context),
});
