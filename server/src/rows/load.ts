import { bookOf, TABLES, type Book, type Selection, type TableName } from '@takhti/domain';
import type { Connection } from '../db/database';
import { Statement } from '../db/statement';
import { Selector, type Viewer } from './selector';

/** One table's rows, as the JSON array that PostgreSQL serialized. */
export interface TableJson {
  table: TableName;
  json: string;
}

interface LoadOptions<Extras> {
  /** The tables to return, of those that the selection takes from. */
  tables?: readonly TableName[];
  /** Further SQL expressions to read in the same round trip and snapshot. */
  selectExtras?(statement: Statement, selector: Selector): Record<keyof Extras, string>;
}

/** Tables with no selected rows are omitted from `tableJsons`. */
export async function loadTables<Extras extends object = object>(
  connection: Connection,
  viewer: Viewer,
  selection: Selection,
  { tables = TABLES, selectExtras }: LoadOptions<Extras> = {},
): Promise<{ tableJsons: TableJson[]; extras: Extras }> {
  const statement = new Statement();
  const selector = Selector.for(statement, viewer, selection);
  const selectedTables = tables.filter((table) => selector.takesFrom(table));
  const row = await statement.run<Record<string, unknown>>(connection, {
    // PostgreSQL refuses a bound value that nothing uses, as in a selection of no tables.
    instituteId: selector.institute,
    ...Object.fromEntries(selectedTables.map((table) => [table, selector.selectJson(table)])),
    ...selectExtras?.(statement, selector),
  });
  const tableJsons = selectedTables
    .filter((table) => row[table])
    .map((table) => ({ table, json: row[table] as string }));
  return { tableJsons, extras: row as Extras };
}

/** Serializes `{ rows, ...otherFields }` without parsing the rows. */
export function serializeRows(tableJsons: TableJson[], otherFields: object = {}): Buffer {
  const head = JSON.stringify({ ...otherFields, rows: {} }).slice(0, -'}}'.length);
  const members = tableJsons.flatMap(({ table, json }, index) => [`${index ? ',' : ''}"${table}":`, json]);
  // Concatenating strings first would widen every table to UTF-16 if any name is not Latin-1.
  return Buffer.concat([head, ...members, '}}'].map((chunk) => Buffer.from(chunk)));
}

export const parseBook = (tableJsons: TableJson[]): Book =>
  bookOf(Object.fromEntries(tableJsons.map(({ table, json }) => [table, JSON.parse(json)])));

/** A tutor's book holds only the rows and fields of their allow-list. */
export const loadBook = async (connection: Connection, viewer: Viewer, selection: Selection): Promise<Book> =>
  parseBook((await loadTables(connection, viewer, selection)).tableJsons);
