import type { TableName, Verdict } from '@takhti/domain';
import { json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { indexOn, instant, keyOf, version } from './columns';
import { ofInstitute } from './institute';

/** The institute version at which each table last changed, so that a pull can skip unchanged tables. */
export type TableVersions = Partial<Record<TableName, number>>;

/** The last receipt serial issued in each year. Unlike a sequence it rolls back, so numbers have no gaps. */
export type ReceiptSerials = Record<number, number>;

/** Every writer locks its institute's row here, so versions are committed in the order of their numbers. */
export const instituteVersions = pgTable('institute_versions', {
  instituteId: uuid().primaryKey(),
  version: version().default(0),
  cursor: uuid(),
  tableVersions: json().$type<TableVersions>().notNull().default({}),
  receiptSerials: json().$type<ReceiptSerials>().notNull().default({}),
});

/** A phone names a version by its random token, which a restored database will not know. */
export const cursors = pgTable(
  'cursors',
  { ...ofInstitute(), token: uuid().notNull(), version: version(), createdAt: instant().notNull() },
  (t) => [keyOf(t, t.token)],
);

export const tombstones = pgTable(
  'tombstones',
  {
    ...ofInstitute(),
    tableName: text().$type<TableName>().notNull(),
    id: text().notNull(),
    /** The batches whose tutors are told. Null is every tutor. */
    batchIds: uuid().array(),
    version: version(),
  },
  (t) => [keyOf(t, t.tableName, t.id), indexOn(t, t.version)],
);

export const verdicts = pgTable(
  'verdicts',
  {
    ...ofInstitute(),
    /** The command's id. */
    id: uuid().notNull(),
    /** Who sent it. Nobody else is told the verdict. */
    userId: uuid(),
    verdict: json().$type<Verdict>().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [keyOf(t, t.id)],
);
