import { groupBy, range } from 'es-toolkit';
import { poolCounts } from '../classes/marks';
import type { MarkCounts } from '../classes/rows';
import { addDays, addMonths, monthOf, type Book, type Day, type Id, type Money, type Month } from '../core';
import { emptyMonthTotal } from '../fees/monthTotals';
import type { MonthTotal } from '../fees/rows';
import type { Student } from '../people/rows';
import { mondayOf } from './calendar';

const TREND_WEEKS = 12;
const FEE_MONTHS = 6;
export const TOP_OVERDUE = 10;

export interface OverdueStudent extends Pick<Student, 'id' | 'name' | 'parentPhone' | 'archived'> {
  amount: Money;
  /** When the oldest of it should have been paid. */
  since: Day;
}

export interface Analytics {
  /** Oldest first. A week with no class has no marks, which is a gap and not 0%. */
  weeks: (MarkCounts & { monday: Day })[];
  /** Over the same weeks. */
  batches: (MarkCounts & { id: Id; name: string })[];
  /** A tutor is never sent this. */
  fees?: { months: MonthTotal[]; overdue: OverdueStudent[] };
}

export const trendFrom = (today: Day): Day => addDays(mondayOf(today), -7 * (TREND_WEEKS - 1));
export const feeMonthsFrom = (today: Day): Month => addMonths(monthOf(today), 1 - FEE_MONTHS);

export function weeklyCounts(days: (MarkCounts & { date: Day })[], today: Day): Analytics['weeks'] {
  const first = trendFrom(today);
  const mondays = range(TREND_WEEKS).map((week) => addDays(first, 7 * week));
  const byWeek = groupBy(days, ({ date }) => mondays.filter((monday) => monday <= date).length - 1);
  return mondays.map((monday, week) => ({ monday, ...poolCounts(byWeek[week] ?? []) }));
}

export const recentMonthTotals = ({ monthTotals }: Book, today: Day): MonthTotal[] =>
  range(FEE_MONTHS)
    .map((offset) => addMonths(feeMonthsFrom(today), offset))
    .map((month) => monthTotals.get(month) ?? emptyMonthTotal(month));
