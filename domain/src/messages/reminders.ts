import { z } from 'zod';
import {
  addDays,
  among,
  countDays,
  dayField,
  dayOf,
  defineCommand,
  idsField,
  instantOf,
  lastDayOf,
  LIMITS,
  MINUTE_MS,
  monthOf,
  read,
  type Book,
  type Clause,
  type Context,
  type Day,
  type Draft,
  type Id,
  type Instant,
  type Reader,
  type Selection,
} from '../core';
import { isOpen, isOverdue, openDuesOf } from '../fees/dues';
import { OPEN_STATUSES, type Due } from '../fees/rows';
import type { Institute } from '../institute/rows';
import { DEFAULT_REMINDER_HOUR } from '../institute/settings';
import { hasGone, queueMessages, withdraw } from './queueing';

/** A reminder's revision is its day, so every phone and worker makes the same row for a due on that day. */
const revisionOn = (day: Day) => countDays('2000-01-01', day);

const reminderRows = (dues: Clause<'dues'>): Selection => ({
  dues: [{ ...dues, status: OPEN_STATUSES }],
  students: [{ id: among('dues', 'studentId') }],
  messages: [{ sourceId: among('dues') }],
});

function remind(draft: Draft, dues: readonly Due[], context: Context): void {
  const date = dayOf(context.at);
  const revision = revisionOn(date);
  const midnight = instantOf(date);
  for (const due of dues) {
    const student = draft.get('students', due.studentId);
    const earlier = draft.where('messages', 'sourceId', due.id);
    const remindedToday = earlier.some(
      (it) => it.revision >= revision || (hasGone(it) && (it.handledAt ?? 0) >= midnight),
    );
    if (!student || remindedToday) continue;
    withdraw(draft, earlier);
    queueMessages(
      draft,
      student,
      { kind: 'fee_reminder', wording: 'reminder', sourceId: due.id, date, revision },
      context,
    );
  }
}

/** These students' dues up to the end of this month or, with none named, everyone's that are overdue. */
export function duesToChase(source: Book | Reader, studentIds: readonly Id[] | undefined, today: Day): Due[] {
  if (!studentIds)
    return read(source)
      .all('dues')
      .filter((due) => isOverdue(due, today));
  const monthEnd = lastDayOf(monthOf(today));
  return studentIds.flatMap((id) => openDuesOf(source, id)).filter(({ dueDate }) => dueDate <= monthEnd);
}

export const remindNow = defineCommand({
  access: 'owner',
  offline: true,
  payload: z.object({ studentIds: idsField(LIMITS.studentsPerCommand).optional() }),
  needs: ({ studentIds }, { at }) =>
    reminderRows(studentIds ? { studentId: studentIds } : { payBy: { to: dayOf(at) } }),
  run: (draft, { studentIds }, context) =>
    remind(draft, duesToChase(draft, studentIds, dayOf(context.at)), context),
});

const reminderRound = z.object({ payBy: z.array(dayField), startsAt: z.int() });

/** The dues that an institute chases on the day of `now`. Null before its hour, and with reminders off. */
export function reminderRoundAt(
  rules: Pick<Institute, 'reminderHour' | 'remindDaysBefore' | 'remindDaysAfter'>,
  now: Instant,
): z.output<typeof reminderRound> | null {
  const { reminderHour = DEFAULT_REMINDER_HOUR, remindDaysBefore = [], remindDaysAfter = [] } = rules;
  const today = dayOf(now);
  const startsAt = instantOf(today) + reminderHour * 60 * MINUTE_MS;
  const offsets = [...remindDaysBefore, ...remindDaysAfter.map((days) => -days)];
  if (now < startsAt || !offsets.length) return null;
  return { payBy: offsets.map((days) => addDays(today, days)), startsAt };
}

/** The server's own rule. Run again later in the day it catches up, but not on dues that staff have entered since the hour. */
export const scheduledReminders = defineCommand({
  access: 'owner',
  offline: false,
  payload: reminderRound,
  needs: ({ payBy }) => reminderRows({ payBy }),
  run(draft, { payBy, startsAt }, context) {
    const isChased = (due: Due) =>
      isOpen(due) && payBy.includes(due.payBy) && (due.createdBy === null || due.createdAt <= startsAt);
    remind(draft, draft.all('dues').filter(isChased), context);
  },
});
