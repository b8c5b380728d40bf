import { PREFERRED_CHANNELS, type Batch } from '@takhti/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, date, json, pgTable, smallint, text, time, unique, uuid } from 'drizzle-orm/pg-core';
import { indexOn, keyOf, listed, money, partlyHidden, refers, synced } from './columns';
import { ofInstitute } from './institute';

export const batches = pgTable(
  'batches',
  {
    ...synced(),
    ...ofInstitute(),
    ...partlyHidden(),
    name: text().notNull(),
    subject: text().notNull(),
    weekdays: smallint().array().notNull(),
    startTime: time().notNull(),
    endTime: time().notNull(),
    timetableFrom: date().notNull(),
    earlierTimetables: json().$type<Batch['earlierTimetables']>().notNull(),
    tutorIds: uuid().array().notNull(),
    archived: boolean().notNull(),
    monthlyFee: money(),
  },
  (t) => [
    keyOf(t, t.id),
    check('batches_end_after_start', sql`${t.endTime} > ${t.startTime}`),
    check('batches_fee_not_negative', sql`${t.monthlyFee} >= 0`),
  ],
);

export const students = pgTable(
  'students',
  {
    ...synced(),
    ...ofInstitute(),
    name: text().notNull(),
    phone: text(),
    parentName: text().notNull(),
    parentPhone: text().notNull(),
    parentEmail: text(),
    channel: text({ enum: PREFERRED_CHANNELS }).notNull(),
    joinDate: date().notNull(),
    archived: boolean().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    indexOn(t, t.version),
    ...listed(t.channel),
    check('students_parent_phone_is_mobile', sql`${t.parentPhone} ~ '^[+]91[6-9][0-9]{9}$'`),
  ],
);

export const enrolments = pgTable(
  'enrolments',
  {
    ...synced(),
    ...partlyHidden(),
    studentId: uuid().notNull(),
    batchId: uuid().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    feeOverride: money(),
    nextBillMonth: text(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.studentId, students),
    refers(t, t.batchId, batches),
    unique('enrolments_of_student').on(t.instituteId, t.studentId, t.id),
    indexOn(t, t.batchId),
    indexOn(t, t.version),
    indexOn(t, t.nextBillMonth),
    check('enrolments_end_not_before_start', sql`${t.endDate} >= ${t.startDate} - 1`),
    check('enrolments_fee_not_negative', sql`${t.feeOverride} >= 0`),
  ],
);
