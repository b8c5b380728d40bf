import {
  CHANNELS,
  MARKS,
  MESSAGE_KINDS,
  MESSAGE_STATUSES,
  POST_TYPES,
  RECIPIENTS,
  WORDINGS,
  type Template,
} from '@takhti/domain';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { indexOn, instant, keyOf, listed, refers, synced } from './columns';
import { members, ofInstitute } from './institute';
import { students } from './roster';

export const posts = pgTable(
  'posts',
  {
    ...synced(),
    ...ofInstitute(),
    type: text({ enum: POST_TYPES }).notNull(),
    batchIds: uuid().array().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    dueDate: date(),
    createdBy: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.createdBy, members),
    indexOn(t, t.createdAt),
    indexOn(t, t.dueDate),
    indexOn(t, t.version),
    ...listed(t.type),
  ],
);

export const templates = pgTable(
  'templates',
  { ...synced(), ...ofInstitute(), id: text().$type<Template['id']>().notNull(), text: text() },
  (t) => [keyOf(t, t.id)],
);

export const messages = pgTable(
  'messages',
  {
    ...synced(),
    studentId: uuid().notNull(),
    batchId: uuid(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    wording: text({ enum: WORDINGS }).notNull(),
    sourceId: uuid().notNull(),
    revision: integer().notNull(),
    date: date().notNull(),
    mark: text({ enum: MARKS }),
    channel: text({ enum: CHANNELS }).notNull(),
    recipient: text({ enum: RECIPIENTS }).notNull(),
    to: text().notNull(),
    typed: text(),
    body: text(),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    attempts: integer().notNull(),
    error: text(),
    sendAfter: instant().notNull(),
    createdAt: instant().notNull(),
    handledBy: uuid(),
    handledAt: instant(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.studentId, students),
    indexOn(t, t.studentId, t.status),
    indexOn(t, t.sourceId),
    indexOn(t, t.status),
    indexOn(t, t.handledAt),
    indexOn(t, t.version),
    index('messages_emails_to_send')
      .on(t.sendAfter)
      .where(sql`${t.channel} = 'email' and ${t.status} = 'queued'`),
    ...listed(t.kind, t.wording, t.mark, t.channel, t.recipient, t.status),
  ],
);
