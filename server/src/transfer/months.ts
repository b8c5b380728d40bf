import { earlier, firstDayOf, lastDayOf, later, type Day, type Id, type Month } from '@takhti/domain';
import { eq, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { monthTotals, sessions, tests } from '../db/schema';

export interface Span {
  from: Day;
  to: Day;
}

/** The range cut into months, oldest first, without those in which nothing happened. */
export async function busyMonths(db: Database, instituteId: Id, { from, to }: Span): Promise<Span[]> {
  const monthsIn = (table: typeof sessions | typeof tests) =>
    db
      .select({ month: sql<Month>`to_char(${table.date}, 'YYYY-MM')` })
      .from(table)
      .where(eq(table.instituteId, instituteId));
  const withFees = db
    .select({ month: monthTotals.id })
    .from(monthTotals)
    .where(eq(monthTotals.instituteId, instituteId));
  const months = (await union(withFees, monthsIn(sessions), monthsIn(tests)))
    .map(({ month }) => month)
    .sort();
  return months
    .map((month) => ({ from: later(from, firstDayOf(month)), to: earlier(to, lastDayOf(month)) }))
    .filter((span) => span.from <= span.to);
}
