import { dayOf, generateDues, monthOf } from '@takhti/domain';
import { eq, lte, min, sql } from 'drizzle-orm';
import { enrolments, institutes } from '../db/schema';
import type { Job } from '../jobs/job';

/** Bills an institute as soon as one of its enrolments has an unbilled month, which is on the 1st in India. */
export const duesJob: Job = {
  name: 'dues',
  async due({ db, clock }) {
    const firstUnbilled = db
      .select({ month: min(enrolments.nextBillMonth) })
      .from(enrolments)
      .where(eq(enrolments.instituteId, institutes.id));
    const rows = await db
      .select({ id: institutes.id })
      .from(institutes)
      .where(lte(sql`${firstUnbilled}`, monthOf(dayOf(clock()))));
    return rows.map(({ id }) => id);
  },
  run: ({ writer }, instituteId) => writer.rule({ instituteId }, generateDues, {}),
};
