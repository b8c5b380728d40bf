import type { TableName } from '@takhti/domain';
import { getTableColumns } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import * as schema from '../db/schema';
import { INSTANT_TYPE } from '../db/schema/columns';

export interface ColumnLayout {
  field: string;
  /** Quoted. */
  name: string;
  type: string;
  definition: PgColumn;
}

export interface TableLayout {
  name: string;
  columns: ColumnLayout[];
  key: ColumnLayout[];
  /** The column that says whose row it is. */
  instituteColumn: string;
}

/** What generated SQL needs to know of a Drizzle table. */
export const layoutOf = memoize((table: PgTable): TableLayout => {
  const { name, primaryKeys } = getTableConfig(table);
  const keyFields = primaryKeys.flatMap((key) => key.columns.map((column) => column.name));
  const columns = Object.entries(getTableColumns(table)).map(([field, definition]) => ({
    field,
    name: `"${toSnakeCase(field)}"`,
    type: definition.getSQLType(),
    definition,
  }));
  return {
    name,
    columns,
    key: columns.filter(({ field, definition }) => definition.primary || keyFields.includes(field)),
    instituteColumn: table === schema.institutes ? 'id' : 'institute_id',
  };
});

export const tableOf = (name: TableName): PgTable => schema[name];

export function columnOf(table: TableName, field: string): ColumnLayout {
  const column = layoutOf(tableOf(table)).columns.find((it) => it.field === field);
  if (!column) throw new TypeError(`${table} has no column for ${field}`);
  return column;
}

export const isPartlyHidden = (table: TableName): boolean => 'tutorVersion' in tableOf(table);

const SERVER_FIELDS = [
  'instituteId',
  'version',
  'tutorVersion',
  'userId',
  'mailbox',
  'scopeVersion',
  'invitedAt',
];

/** The columns that are fields of the domain's row. */
export const rowColumnsOf = memoize((table: TableName): ColumnLayout[] =>
  layoutOf(tableOf(table)).columns.filter(({ field }) => !SERVER_FIELDS.includes(field)),
);

const epochMs = (timestamp: string): string => `(date_part('epoch', ${timestamp}) * 1000)::bigint`;

/** A stored value as the domain writes it. */
export function toDomain(value: string, type: string): string {
  if (type === INSTANT_TYPE) return epochMs(value);
  if (type === 'time') return `left(${value}::text, 5)`;
  return type.startsWith('numeric') ? `${value}::text` : value;
}

/** How to read a column from the domain's JSON: the type to parse, and the value to store. */
export const fromDomain = ({ field, type }: ColumnLayout): { parsed: string; stored: string } =>
  type === INSTANT_TYPE
    ? { parsed: `"${field}" float8`, stored: `to_timestamp("${field}" / 1000)` }
    : { parsed: `"${field}" ${type}`, stored: `"${field}"` };
