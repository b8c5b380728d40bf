import { bookOf, TABLES, type Book, type Rows, type Selection } from '@takhti/domain';
import type { Connection } from '../db/database';
import { Statement } from '../db/statement';
import { Selector, type Viewer } from './selector';

/**
 * Reads a selection as the JSON text of its `Rows`, ready for the socket. `alongside` names further SQL
 * expressions to read in the same round trip and snapshot.
 */
export async function loadJson<Extras extends object = object>(
  connection: Connection,
  viewer: Viewer,
  selection: Selection,
  alongside?: (statement: Statement, selector: Selector) => Record<keyof Extras, string>,
): Promise<{ json: string; extras: Extras }> {
  const statement = new Statement();
  const selector = Selector.for(statement, viewer, selection);
  const tables = TABLES.filter((table) => selector.takesFrom(table));
  const row = await statement.run<Record<string, unknown>>(connection, {
    // PostgreSQL refuses a bound value that nothing uses, as in a selection of no tables.
    instituteId: selector.institute,
    ...Object.fromEntries(tables.map((table) => [table, selector.json(table)])),
    ...alongside?.(statement, selector),
  });
  const lists = tables.filter((table) => row[table]).map((table) => `"${table}":[${row[table]}]`);
  return { json: `{${lists.join(',')}}`, extras: row as Extras };
}

export const parseBook = (json: string): Book => bookOf(JSON.parse(json) as Rows);

/** A tutor's book holds only the rows and fields of their allow-list. */
export const loadBook = async (connection: Connection, viewer: Viewer, selection: Selection): Promise<Book> =>
  parseBook((await loadJson(connection, viewer, selection)).json);
