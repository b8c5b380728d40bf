import { LANGUAGES, MEMBER_STATUSES, ROLES } from '@takhti/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, keyOf, listed, partlyHidden, synced, version } from './columns';

export const institutes = pgTable(
  'institutes',
  {
    id: uuid().primaryKey(),
    version: version(),
    ...partlyHidden(),
    name: text().notNull(),
    city: text().notNull(),
    currency: text({ enum: ['INR'] }).notNull(),
    address: text().notNull(),
    phone: text(),
    language: text({ enum: LANGUAGES }).notNull(),
    alertAbsent: boolean().notNull(),
    alertLate: boolean().notNull(),
    messageStudents: boolean().notNull(),
    reminderHour: smallint().notNull(),
    remindDaysBefore: smallint().array().notNull(),
    remindDaysAfter: smallint().array().notNull(),
    upiId: text(),
    createdAt: instant().notNull(),
  },
  (t) => [
    ...listed(t.currency, t.language),
    check('institutes_reminder_hour', sql`${t.reminderHour} between 0 and 23`),
  ],
);

/** For a table that no other reference ties to its institute. */
export const ofInstitute = () => ({
  instituteId: uuid()
    .notNull()
    .references(() => institutes.id),
});

export const ONE_INSTITUTE_AT_A_TIME = 'members_one_institute_at_a_time';

export const members = pgTable(
  'members',
  {
    ...synced(),
    ...ofInstitute(),
    email: text().notNull(),
    name: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The email as an invite is matched by it. */
    mailbox: text().notNull(),
    /** The version at which what this member may see last changed. An older cursor is reset. */
    scopeVersion: version().default(0),
    invitedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    keyOf(t, t.id),
    ...listed(t.role, t.status),
    index('members_user_id_index').on(t.userId),
    uniqueIndex(ONE_INSTITUTE_AT_A_TIME)
      .on(t.userId)
      .where(sql`${t.status} = 'active'`),
    uniqueIndex('members_one_per_mailbox')
      .on(t.mailbox, t.instituteId)
      .where(sql`${t.status} <> 'removed'`),
  ],
);
