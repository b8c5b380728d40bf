import type { Instant } from '@takhti/domain';
import { getTableColumns, getTableName, isNotNull, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  bigint,
  check,
  customType,
  foreignKey,
  index,
  numeric,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgColumn,
} from 'drizzle-orm/pg-core';

export const money = () => numeric({ precision: 12, scale: 2 });

export const INSTANT_TYPE = 'timestamp (3) with time zone';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (text) => new Date(text).getTime(),
});

export const version = () => bigint({ mode: 'number' }).notNull();

/** What every row that travels to phones has. `version` is the institute's when the row last changed. */
export const synced = () => ({ instituteId: uuid().notNull(), id: uuid().notNull(), version: version() });

/** For a row with fields that tutors never see: when one of the others last changed. */
export const partlyHidden = () => ({ tutorVersion: version().default(0) });

interface Scoped<Column = ExtraConfigColumn> {
  instituteId: Column;
}

const nameFor = ({ table }: PgColumn, columns: PgColumn[], suffix: string) =>
  [getTableName(table), ...columns.map(({ name }) => toSnakeCase(name)), suffix].join('_');

/** Keys, indexes and references all begin with the institute, so an id never reaches into another one. */
export const keyOf = ({ instituteId }: Scoped, ...columns: PgColumn[]) =>
  primaryKey({ name: nameFor(instituteId, [], 'pk'), columns: [instituteId, ...columns] });

/**
 * The condition keeps the index for queries that name its column. With stale statistics the planner would also
 * take it to look up an id, and read the whole institute for each one.
 */
export const indexOn = ({ instituteId }: Scoped, first: ExtraConfigColumn, ...rest: ExtraConfigColumn[]) =>
  index(nameFor(instituteId, [first, ...rest], 'index'))
    .on(instituteId, first, ...rest)
    .where(isNotNull(first));

export const refers = ({ instituteId }: Scoped, column: PgColumn, to: Scoped<PgColumn> & { id: PgColumn }) =>
  foreignKey({
    name: nameFor(instituteId, [column], 'fk'),
    columns: [instituteId, column],
    foreignColumns: [to.instituteId, to.id],
  });

/** Holds text columns to their declared values. Unlike an enum type, they still sort as text does. */
export const listed = (...columns: PgColumn[]) =>
  columns.map((column) => {
    const values = getTableColumns(column.table)[column.name]?.enumValues;
    return check(nameFor(column, [column], 'listed'), sql`${column} in ${values}`.inlineParams());
  });
