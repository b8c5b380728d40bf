import { expect, it } from 'vitest';
import {
  addMonths,
  addMonthsToDay,
  countDays,
  dayOf,
  eachDay,
  hourOf,
  instantOf,
  lastDayOf,
  weekdayOf,
} from './time';

it('counts 00:30 in India on 1 October as October', () => {
  const instant = Date.parse('2026-09-30T19:00:00Z');
  expect([dayOf(instant), hourOf(instant)]).toEqual(['2026-10-01', 0]);
  expect(instantOf('2026-10-01', '00:30')).toBe(instant);
});

it('does calendar arithmetic across months, years and leap days', () => {
  expect(weekdayOf('2026-11-01')).toBe(0);
  expect(lastDayOf('2028-02')).toBe('2028-02-29');
  expect(addMonths('2026-12', 1)).toBe('2027-01');
  expect(addMonthsToDay('2026-01-31', 1)).toBe('2026-02-28');
  expect(countDays('2026-04-16', '2026-04-30')).toBe(15);
  expect(eachDay('2026-12-31', '2027-01-01')).toEqual(['2026-12-31', '2027-01-01']);
});
