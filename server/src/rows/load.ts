import { bookOf, TABLES, type Book, type Rows, type Selection, type TableName } from '@takhti/domain';
import type { Connection } from '../db/database';
import { Statement } from '../db/statement';
import { Selector, type Viewer } from './selector';

/** The members of a `Rows` object, each as the JSON text that PostgreSQL wrote. */
export type RowLists = string[];

interface LoadOptions<Extras> {
  /** The tables to return, of those that the selection takes from. */
  tables?: readonly TableName[];
  /** Further SQL expressions to read in the same round trip and snapshot. */
  alongside?(statement: Statement, selector: Selector): Record<keyof Extras, string>;
}

export async function loadLists<Extras extends object = object>(
  connection: Connection,
  viewer: Viewer,
  selection: Selection,
  { tables = TABLES, alongside }: LoadOptions<Extras> = {},
): Promise<{ lists: RowLists; extras: Extras }> {
  const statement = new Statement();
  const selector = Selector.for(statement, viewer, selection);
  const taken = tables.filter((table) => selector.takesFrom(table));
  const row = await statement.run<Record<string, unknown>>(connection, {
    // PostgreSQL refuses a bound value that nothing uses, as in a selection of no tables.
    instituteId: selector.institute,
    ...Object.fromEntries(taken.map((table) => [table, selector.json(table)])),
    ...alongside?.(statement, selector),
  });
  const lists = taken.filter((table) => row[table]).map((table) => `"${table}":[${row[table]}]`);
  return { lists, extras: row as Extras };
}

export const jsonOf = (lists: RowLists): string => `{${lists.join(',')}}`;

/** Reads a selection as the JSON text of its `Rows`, ready for the socket. */
export async function loadJson<Extras extends object = object>(
  connection: Connection,
  viewer: Viewer,
  selection: Selection,
  alongside?: LoadOptions<Extras>['alongside'],
): Promise<{ json: string; extras: Extras }> {
  const { lists, extras } = await loadLists<Extras>(connection, viewer, selection, { alongside });
  return { json: jsonOf(lists), extras };
}

export const parseBook = (json: string): Book => bookOf(JSON.parse(json) as Rows);

/** A tutor's book holds only the rows and fields of their allow-list. */
export const loadBook = async (connection: Connection, viewer: Viewer, selection: Selection): Promise<Book> =>
  parseBook((await loadJson(connection, viewer, selection)).json);
