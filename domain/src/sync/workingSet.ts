import { addDays, among, combine, firstDayOf, instantOf, monthOf, type Day, type Selection } from '../core';
import { OPEN_STATUSES } from '../fees/rows';
import { WAITING_STATUSES } from '../messages/rows';

export const RECENT_DAYS = 35;
export const QUEUE_HEAD = 1500;
const NEWEST_MESSAGES = 200;
const HANDLED_DAYS = 2;
const HANDLED_MESSAGES = 400;
const BACKDATED_PAYMENT_DAYS = 7;

/** The first day whose sheets, tests and posts a phone holds. */
export const recentFrom = (today: Day): Day => addDays(today, -RECENT_DAYS);

/** Rows that other rows need beside them. They travel with a change even when they have not changed. */
export const REFERENCED_ROWS: Selection = {
  students: [
    { id: among('enrolments', 'studentId') },
    { id: among('dues', 'studentId'), archived: [true] },
    { id: among('payments', 'studentId'), archived: [true] },
  ],
  tallies: [{ id: among('enrolments', 'batchId') }],
  payments: [{ id: among('messages', 'sourceId') }],
  posts: [{ id: among('messages', 'sourceId') }],
  tests: [{ id: among('messages', 'sourceId') }],
};

/** What a phone keeps: enough for daily work offline, and no more as the years pass. */
export function workingSet(today: Day): Selection {
  const recent = recentFrom(today);
  const daysAgo = (days: number) => instantOf(addDays(today, -days));
  return combine(
    {
      institutes: [{}],
      members: [{}],
      batches: [{}],
      holidays: [{}],
      skips: [{}],
      monthTotals: [{}],
      templates: [{}],
      students: [{ archived: [false] }],
      enrolments: [{ endDate: [null] }, { endDate: { from: recent } }],
      sessions: [{ date: { from: recent } }],
      tests: [{ date: { from: recent } }],
      posts: [{ createdAt: { from: instantOf(recent) } }, { dueDate: { from: today } }],
      dues: [{ status: OPEN_STATUSES }, { month: { from: monthOf(today) } }],
      payments: [
        { date: { from: firstDayOf(monthOf(today)) } },
        { createdAt: { from: daysAgo(BACKDATED_PAYMENT_DAYS) } },
      ],
      messages: [
        // By kind puts absences first, and by address keeps a family's rows together.
        { status: WAITING_STATUSES, top: { count: QUEUE_HEAD, by: ['kind', 'to', 'id'] } },
        // What was queued a moment ago is held even behind a long queue.
        {
          status: WAITING_STATUSES,
          top: { count: NEWEST_MESSAGES, by: ['createdAt', 'id'], descending: true },
        },
        {
          handledAt: { from: daysAgo(HANDLED_DAYS) },
          top: { count: HANDLED_MESSAGES, by: ['handledAt', 'id'], descending: true },
        },
      ],
    },
    REFERENCED_ROWS,
  );
}
