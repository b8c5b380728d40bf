import { chunk, groupBy, uniq } from 'es-toolkit';
import type { Mark } from '../classes/rows';
import { addDays, eachDay, firstDayOf, lastDayOf, monthOf, weekdayOf, type Day, type Month } from '../core';
import type { StudentReport } from './studentReport';

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const mondayOf = (day: Day): Day => addDays(day, -WEEK_FROM_MONDAY.indexOf(weekdayOf(day)));

export interface CalendarDay {
  date: Day;
  /** False for the days that only fill out the first and last weeks. */
  inMonth: boolean;
  marks: Mark[];
  /** Of several classes on one day, the mark that a parent would most want to see. */
  worst: Mark | undefined;
}

const WORST_FIRST: Mark[] = ['absent', 'late', 'present'];

/** Whole weeks of each month in which the student had a class. */
export function calendarOf({ classes }: StudentReport): { month: Month; weeks: CalendarDay[][] }[] {
  const byDay: Partial<Record<Day, typeof classes>> = groupBy(classes, ({ date }) => date);
  return uniq(classes.map(({ date }) => monthOf(date))).map((month) => {
    const days = eachDay(mondayOf(firstDayOf(month)), addDays(mondayOf(lastDayOf(month)), 6)).map((date) => {
      const inMonth = monthOf(date) === month;
      const marks = (inMonth && byDay[date]?.map(({ mark }) => mark)) || [];
      return { date, inMonth, marks, worst: WORST_FIRST.find((mark) => marks.includes(mark)) };
    });
    return { month, weeks: chunk(days, 7) };
  });
}
