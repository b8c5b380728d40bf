import { CANCEL_CAUSES, MARKS, SESSION_STATUSES, type Session, type Tally, type Test } from '@takhti/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  integer,
  json,
  numeric,
  pgTable,
  text,
  time,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { indexOn, instant, keyOf, listed, refers, synced } from './columns';
import { ofInstitute } from './institute';
import { batches, students } from './roster';

export const holidays = pgTable(
  'holidays',
  {
    ...synced(),
    ...ofInstitute(),
    batchId: uuid(),
    date: date().notNull(),
    endDate: date().notNull(),
    reason: text().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.batchId, batches),
    check('holidays_end_not_before_start', sql`${t.endDate} >= ${t.date}`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    ...synced(),
    batchId: uuid().notNull(),
    date: date().notNull(),
    startTime: time().notNull(),
    endTime: time().notNull(),
    extra: boolean().notNull(),
    status: text({ enum: SESSION_STATUSES }).notNull(),
    cancelledBy: text({ enum: CANCEL_CAUSES }),
    marks: json().$type<Session['marks']>().notNull(),
    updatedAt: json().$type<Session['updatedAt']>().notNull(),
    markedBy: uuid(),
    soleSaveId: uuid(),
    present: integer().notNull(),
    absent: integer().notNull(),
    late: integer().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.batchId, batches),
    indexOn(t, t.batchId, t.date),
    indexOn(t, t.date),
    indexOn(t, t.version),
    uniqueIndex('sessions_one_regular_a_day')
      .on(t.instituteId, t.batchId, t.date)
      .where(sql`not ${t.extra}`),
    ...listed(t.status, t.cancelledBy),
  ],
);

/** Written with `sessions.marks` in one statement, where per-row foreign key checks would dominate the cost. */
export const attendance = pgTable(
  'attendance',
  {
    instituteId: uuid().notNull(),
    sessionId: uuid().notNull(),
    studentId: uuid().notNull(),
    mark: text({ enum: MARKS }).notNull(),
    /** False for a "present" that nobody touched, which any chosen mark replaces. */
    chosen: boolean().notNull(),
    markedBy: uuid(),
    updatedAt: instant().notNull(),
  },
  (t) => [keyOf(t, t.sessionId, t.studentId), ...listed(t.mark)],
);

export const tallies = pgTable(
  'tallies',
  { ...synced(), counts: json().$type<Tally['counts']>().notNull() },
  (t) => [keyOf(t, t.id), refers(t, t.id, batches)],
);

export const tests = pgTable(
  'tests',
  {
    ...synced(),
    batchId: uuid().notNull(),
    title: text().notNull(),
    date: date().notNull(),
    maxMarks: integer().notNull(),
    scores: json().$type<Test['scores']>().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.batchId, batches),
    indexOn(t, t.batchId, t.date),
    indexOn(t, t.date),
    indexOn(t, t.version),
    check('tests_max_marks_positive', sql`${t.maxMarks} > 0`),
  ],
);

export const scores = pgTable(
  'scores',
  {
    instituteId: uuid().notNull(),
    testId: uuid().notNull(),
    studentId: uuid().notNull(),
    /** Null is absent. */
    marks: numeric({ precision: 6, scale: 2, mode: 'number' }),
  },
  (t) => [
    keyOf(t, t.testId, t.studentId),
    refers(t, t.testId, tests),
    refers(t, t.studentId, students),
    indexOn(t, t.studentId),
    check('scores_not_negative', sql`${t.marks} >= 0`),
  ],
);
