import { orderBy } from 'es-toolkit';
import { EMPTY_BOOK, type Book, type Table } from './book';
import { TABLES, type Field, type TableName } from './rows';

/** The values of one field, in the rows that the same selection takes from another table. */
export interface Link {
  table: TableName;
  field: string;
}

/** A list field meets `values` and `among` when any of its items does. */
export type Condition =
  | readonly (string | boolean | null)[]
  | { among: Link }
  | { fromLeast: Link }
  | { from?: string | number; to?: string | number };

/** Rows that meet every condition. `{}` is all rows. */
export type Clause<Name extends TableName> = { [Key in Field<Name>]?: Condition } & {
  /** Only the first rows, ordered by the text or number in these fields. */
  top?: { count: number; by: Field<Name>[]; descending?: true };
};

/**
 * Names rows as data: from each table, those that meet any of its clauses. The server turns it into one
 * SQL statement and the phone applies it in memory, so what they hold is defined once.
 */
export type Selection = { [Name in TableName]?: Clause<Name>[] };

export const among = <Name extends TableName>(table: Name, field: Field<Name> | 'id' = 'id'): Condition => ({
  among: { table, field },
});

export function combine(...selections: Selection[]): Selection {
  const clausesByTable: Record<string, object[]> = {};
  for (const selection of selections) {
    for (const [table, clauses = []] of Object.entries(selection)) {
      if (clauses.length) (clausesByTable[table] ??= []).push(...clauses);
    }
  }
  return clausesByTable;
}

type Comparable = string | number;
type AnyRow = Record<string, unknown> & { id: string };

/** A table that loses no row keeps its identity. */
export function select(book: Book, selection: Selection): Book {
  const taken = new Map<TableName, ReadonlyMap<string, AnyRow>>();
  const valuesOf = ({ table, field }: Link) => [...take(table).values()].flatMap((row) => row[field] ?? []);

  function testOf(condition: Condition): (value: unknown) => boolean {
    if ('length' in condition || 'among' in condition) {
      const wanted = new Set<unknown>('among' in condition ? valuesOf(condition.among) : condition);
      return (value) => (Array.isArray(value) ? value.some((item) => wanted.has(item)) : wanted.has(value));
    }
    if ('fromLeast' in condition) {
      const values = valuesOf(condition.fromLeast) as Comparable[];
      return testOf(values.length ? { from: values.reduce((a, b) => (b < a ? b : a)) } : []);
    }
    const { from, to } = condition;
    return (value) =>
      value !== null &&
      (from === undefined || (value as Comparable) >= from) &&
      (to === undefined || (value as Comparable) <= to);
  }

  function take(name: TableName): ReadonlyMap<string, AnyRow> {
    let result = taken.get(name);
    if (result) return result;
    const table = book[name] as Table<TableName> as ReadonlyMap<string, unknown> as ReadonlyMap<
      string,
      AnyRow
    >;
    const chosen = new Map<string, AnyRow>();
    for (const { top, ...conditions } of selection[name] ?? []) {
      const tests = Object.entries<Condition>(conditions).map(([field, it]) => [field, testOf(it)] as const);
      let rows = [...table.values()].filter((row) => tests.every(([field, test]) => test(row[field])));
      if (top && rows.length > top.count) {
        rows = orderBy(rows, top.by, [top.descending ? 'desc' : 'asc']).slice(0, top.count);
      }
      for (const row of rows) chosen.set(row.id, row);
    }
    taken.set(name, (result = chosen.size === table.size ? table : chosen));
    return result;
  }

  return { ...EMPTY_BOOK, ...Object.fromEntries(TABLES.map((name) => [name, take(name)])) };
}
