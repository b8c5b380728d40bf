import { z } from 'zod';
import {
  combine,
  countDays,
  defineCommand,
  idField,
  LIMITS,
  nameField,
  optional,
  refuse,
  says,
  withRange,
} from '../core';
import { closes, holidayOn } from './calendar';
import { putSession, sessionRows } from './sessions';

export const addHoliday = defineCommand({
  access: 'owner',
  offline: false,
  payload: withRange({
    batchId: optional(idField),
    reason: nameField.default(''),
    /** Without it, a holiday over marked classes is refused with their count. */
    confirmed: z.boolean().default(false),
  }).refine(({ from, to }) => countDays(from, to) <= LIMITS.holidayDays, says('holidayTooLong', 'to')),
  needs: ({ batchId, from, to }, { id }) =>
    combine(sessionRows({ date: { from, to }, ...(batchId && { batchId: [batchId] }) }), {
      batches: [{ id: [batchId] }],
      holidays: [{ id: [id] }],
    }),
  run(draft, { batchId, from, to, reason, confirmed }, { id }) {
    if (batchId) draft.require('batches', batchId);
    if (draft.get('holidays', id)) return;
    const holiday = draft.put('holidays', { id, batchId, date: from, endDate: to, reason });
    const closed = draft
      .all('sessions')
      .filter((it) => !it.cancelledBy && closes(holiday, it.batchId, it.date));
    const marked = closed.filter((session) => session.status === 'held').length;
    if (marked && !confirmed) refuse('holidayUnconfirmed', undefined, { sessions: marked });
    for (const session of closed) putSession(draft, { ...session, cancelledBy: 'holiday' });
  },
});

export const removeHoliday = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ holidayId: idField }),
  needs: () => ({ ...sessionRows({ cancelledBy: ['holiday'] }), holidays: [{}] }),
  run(draft, { holidayId }) {
    const holiday = draft.require('holidays', holidayId);
    draft.remove('holidays', holidayId);
    for (const session of draft.all('sessions')) {
      const { batchId, date, cancelledBy } = session;
      const reopened =
        cancelledBy === 'holiday' && closes(holiday, batchId, date) && !holidayOn(draft, batchId, date);
      if (reopened) putSession(draft, { ...session, cancelledBy: null });
    }
  },
});
