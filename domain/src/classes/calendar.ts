import { pick, sortBy } from 'es-toolkit';
import {
  addDays,
  deriveId,
  earlier,
  read,
  weekdayOf,
  type Book,
  type Day,
  type Id,
  type Reader,
} from '../core';
import { NO_MARKS } from './marks';
import type { Batch, Holiday, Session, Timetable } from './rows';

export const timetableOf = (source: Timetable): Timetable =>
  pick(source, ['weekdays', 'startTime', 'endTime']);

export function timetableOn(batch: Batch, day: Day): Timetable | undefined {
  if (!batch.archived && day >= batch.timetableFrom) return batch;
  return batch.earlierTimetables.find(({ from, to }) => from <= day && day <= to);
}

export const meetsOn = (batch: Batch, day: Day): boolean =>
  timetableOn(batch, day)?.weekdays.includes(weekdayOf(day)) ?? false;

/** Files away what applied before `day`, so that whatever changes from then on leaves the past alone. */
export function closeTimetable(batch: Batch, day: Day): Pick<Batch, 'earlierTimetables' | 'timetableFrom'> {
  const lastDay = addDays(day, -1);
  const current = batch.archived ? [] : [{ ...timetableOf(batch), from: batch.timetableFrom, to: lastDay }];
  const earlierTimetables = [...batch.earlierTimetables, ...current]
    .map((period) => ({ ...period, to: earlier(period.to, lastDay) }))
    .filter(({ from, to }) => from <= to);
  return { earlierTimetables, timetableFrom: day };
}

export const closes = (holiday: Holiday, batchId: Id, day: Day): boolean =>
  (holiday.batchId ?? batchId) === batchId && holiday.date <= day && day <= holiday.endDate;

export function holidayOn(source: Book | Reader, batchId: Id, day: Day): Holiday | undefined {
  const find = (scope: Id | null) =>
    read(source)
      .where('holidays', 'batchId', scope)
      .find((holiday) => closes(holiday, batchId, day));
  return find(batchId) ?? find(null);
}

/** Two phones that mark the same class offline arrive at one session. */
export const regularSessionId = (batchId: Id, day: Day): Id => deriveId('session', batchId, day);

/** The regular class of a day, as it is before anybody has saved or cancelled it. */
export function plannedSession(source: Book | Reader, batch: Batch, day: Day): Session {
  const { startTime, endTime } = timetableOn(batch, day) ?? batch;
  const closed = holidayOn(source, batch.id, day) !== undefined;
  return {
    id: regularSessionId(batch.id, day),
    batchId: batch.id,
    date: day,
    startTime,
    endTime,
    extra: false,
    status: closed ? 'cancelled' : 'scheduled',
    cancelledBy: closed ? 'holiday' : null,
    marks: {},
    updatedAt: {},
    markedBy: null,
    soleSaveId: null,
    ...NO_MARKS,
  };
}

/** Classes that were arranged for after a batch's last day never happen. */
const outlivesBatch = (batch: Batch, { date, status }: Session): boolean =>
  batch.archived && date >= batch.timetableFrom && status !== 'held';

/** A batch's classes on a day, stored or merely planned, in time order. */
export function sessionsOn(source: Book | Reader, batch: Batch, day: Day): Session[] {
  const stored = read(source)
    .where('sessions', 'batchId', batch.id)
    .filter((session) => session.date === day && !outlivesBatch(batch, session));
  const planned =
    meetsOn(batch, day) && stored.every((session) => session.extra)
      ? [plannedSession(source, batch, day)]
      : [];
  return sortBy([...stored, ...planned], ['startTime']);
}
