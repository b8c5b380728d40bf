import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { memoize, range } from 'es-toolkit';

/** Milliseconds since the epoch. */
export type Instant = number;
/** `YYYY-MM-DD` in India. Days, months and clock times all compare as strings. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** `HH:MM`, 24-hour. */
export type ClockTime = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// India has no daylight saving, and Hermes cannot be trusted with named zones.
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

const wallClock = (instant: Instant) => new Date(instant + INDIA_OFFSET_MS).toISOString();
const toDay = (date: Date): Day => formatISO(date, { representation: 'date' });

export const dayOf = (instant: Instant): Day => wallClock(instant).slice(0, 10);
export const clockTimeOf = (instant: Instant): ClockTime => wallClock(instant).slice(11, 16);
export const hourOf = (instant: Instant): number => Number(wallClock(instant).slice(11, 13));
export const instantOf = (day: Day, time: ClockTime = '00:00'): Instant =>
  Date.parse(`${day}T${time}:00Z`) - INDIA_OFFSET_MS;

/** 0 is Sunday. */
export const weekdayOf = memoize((day: Day): number => parseISO(day).getDay());
export const addDays = (day: Day, days: number): Day => toDay(addDaysToDate(parseISO(day), days));
/** The same day of a later month, or that month's last day. */
export const addMonthsToDay = (day: Day, months: number): Day =>
  toDay(addMonthsToDate(parseISO(day), months));
/** Counts both ends. */
export const countDays = (from: Day, to: Day): number =>
  Math.max(0, differenceInCalendarDays(parseISO(to), parseISO(from)) + 1);
export const eachDay = (from: Day, to: Day): Day[] =>
  range(countDays(from, to)).map((offset) => addDays(from, offset));

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = memoize((month: Month): Day => toDay(lastDayOfMonth(parseISO(month))));
export const addMonths = (month: Month, months: number): Month =>
  monthOf(addMonthsToDay(firstDayOf(month), months));
export const monthAfter = memoize((month: Month): Month => addMonths(month, 1));

export const earlier = (a: string, b: string): string => (a < b ? a : b);
export const later = (a: string, b: string): string => (a > b ? a : b);
