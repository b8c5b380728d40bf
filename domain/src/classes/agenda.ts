import { orderBy, sortBy } from 'es-toolkit';
import { addDays, eachDay, LIMITS, read, type Book, type ClockTime, type Day, type Id } from '../core';
import { byName, isEnrolledOn } from '../people/roster';
import { holidayOn, meetsOn, sessionsOn, timetableOn } from './calendar';
import type { Batch, Holiday, Session } from './rows';
import { refOf, type SessionRef } from './sessions';

export interface BatchClass {
  batch: Batch;
  session: Session;
}

/** Every batch's classes on a day, in time order. An archived batch shows only what it held. */
export const classesOn = (book: Book, day: Day): BatchClass[] =>
  sortBy(
    [...book.batches.values()]
      .flatMap((batch) => sessionsOn(book, batch, day).map((session) => ({ batch, session })))
      .filter(({ batch, session }) => !batch.archived || session.status === 'held')
      .sort((a, b) => byName(a.batch, b.batch)),
    [({ session }) => session.startTime],
  );

/** A run of a day's classes: the last one to have ended by `time`, and those that follow it. */
export function classesAround(classes: BatchClass[], time: ClockTime, count: number): BatchClass[] {
  const unfinished = classes.findIndex(({ session }) => session.endTime > time);
  const lastEnded = (unfinished < 0 ? classes.length : unfinished) - 1;
  const first = Math.max(0, Math.min(lastEnded, classes.length - count));
  return classes.slice(first, first + count);
}

/** A batch's classes between two days, cancelled ones included. */
export const scheduleOf = (book: Book, batch: Batch, from: Day, to: Day): Session[] =>
  eachDay(from, to).flatMap((day) => sessionsOn(book, batch, day));

/** The first class from today on that is neither marked nor cancelled. */
export function nextClassOf(book: Book, batch: Batch, today: Day): Session | undefined {
  if (batch.archived) return undefined;
  for (let ahead = 0; ahead <= LIMITS.holidayDays + 7; ahead++) {
    const next = sessionsOn(book, batch, addDays(today, ahead)).find(({ status }) => status === 'scheduled');
    if (next) return next;
  }
  return undefined;
}

export interface ForgottenClass {
  batch: Batch;
  ref: SessionRef;
  startTime: ClockTime;
}

// Builds no sessions, since deriving thousands of ids would hold up Home.
function forgottenIn(book: Book, batch: Batch, days: ReadonlySet<Day>): ForgottenClass[] {
  const stored = read(book).where('sessions', 'batchId', batch.id);
  const storedDays = new Set(stored.filter(({ extra }) => !extra).map(({ date }) => date));
  const untouched = [...days]
    .filter((day) => !storedDays.has(day) && meetsOn(batch, day) && !holidayOn(book, batch.id, day))
    .map((date) => ({
      batch,
      ref: { batchId: batch.id, date },
      startTime: (timetableOn(batch, date) ?? batch).startTime,
    }));
  const unsaved = stored
    .filter(({ status, date }) => status === 'scheduled' && days.has(date))
    .map((session) => ({ batch, ref: refOf(session), startTime: session.startTime }));
  const enrolments = read(book).where('enrolments', 'batchId', batch.id);
  return [...untouched, ...unsaved].filter(({ ref }) => enrolments.some((it) => isEnrolledOn(it, ref.date)));
}

/** Running batches' classes before today that had students and that nobody marked, latest first. */
export function forgottenClasses(book: Book, from: Day, today: Day): ForgottenClass[] {
  const days = new Set(eachDay(from, addDays(today, -1)));
  return orderBy(
    [...book.batches.values()].flatMap((batch) => (batch.archived ? [] : forgottenIn(book, batch, days))),
    [({ ref }) => ref.date, 'startTime'],
    ['desc', 'desc'],
  );
}

/** The batch's own holidays and the institute's, in date order. */
export const holidaysOf = (book: Book, batchId: Id): Holiday[] =>
  sortBy(
    [batchId, null].flatMap((scope) => read(book).where('holidays', 'batchId', scope)),
    ['date'],
  );
