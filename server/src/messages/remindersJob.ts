import {
  dayOf,
  hourOf,
  instituteOf,
  OPEN_STATUSES,
  reminderRoundAt,
  scheduledReminders,
} from '@takhti/domain';
import { and, eq, inArray, lte, notExists, sql } from 'drizzle-orm';
import { dues, institutes, messages, students } from '../db/schema';
import type { Job } from '../jobs/job';
import { applyRule } from '../writes/writer';

export const remindersJob: Job = {
  name: 'reminders',
  // Only a sieve, which spares most institutes the lock. The rule decides who is reminded.
  async due({ db, clock }) {
    const now = clock();
    const daysLeft = sql`(${dues.payBy} - ${dayOf(now)}::date)`;
    const todaysReminder = db
      .select({ id: messages.id })
      .from(messages)
      .where(
        and(
          eq(messages.instituteId, dues.instituteId),
          eq(messages.sourceId, dues.id),
          eq(messages.date, dayOf(now)),
        ),
      );
    const rows = await db
      .selectDistinct({ id: institutes.id })
      .from(institutes)
      .innerJoin(dues, eq(dues.instituteId, institutes.id))
      .innerJoin(students, and(eq(students.instituteId, dues.instituteId), eq(students.id, dues.studentId)))
      .where(
        and(
          lte(institutes.reminderHour, hourOf(now)),
          inArray(dues.status, OPEN_STATUSES),
          sql`(${daysLeft} = any(${institutes.remindDaysBefore}) or -${daysLeft} = any(${institutes.remindDaysAfter}))`,
          eq(students.archived, false),
          notExists(todaysReminder),
        ),
      );
    return rows.map(({ id }) => id);
  },
  run: ({ writer }, instituteId) =>
    writer.locked(instituteId, async (locked) => {
      const round = reminderRoundAt(instituteOf(await locked.load({ institutes: [{}] })), locked.now);
      if (round) await applyRule(locked, { instituteId }, scheduledReminders, round);
    }),
};
