import { TABLES, type Field, type RemovedIds, type Row, type Rows, type TableName } from './rows';

export type Table<Name extends TableName> = ReadonlyMap<string, Row<Name>>;

/** An institute's rows, or some of them. It never changes, and untouched tables keep their identity. */
export type Book = { readonly [Name in TableName]: Table<Name> };

export const EMPTY_BOOK = Object.fromEntries(TABLES.map((name) => [name, new Map()])) as unknown as Book;

export function mergeRows(book: Book, rows: Rows, removed: RemovedIds = {}): Book {
  let merged = book;
  for (const name of TABLES) {
    if (!rows[name]?.length && !removed[name]?.length) continue;
    const table = new Map<string, Row<TableName>>(book[name]);
    for (const row of rows[name] ?? []) table.set(row.id, row);
    for (const id of removed[name] ?? []) table.delete(id);
    merged = { ...merged, [name]: table };
  }
  return merged;
}

export const bookOf = (rows: Rows): Book => mergeRows(EMPTY_BOOK, rows);

export const rowsOf = (book: Book): Rows =>
  Object.fromEntries(
    TABLES.filter((name) => book[name].size).map((name) => [name, [...book[name].values()]]),
  );

const indexes = new WeakMap<object, Map<string, Map<unknown, unknown[]>>>();

/** A table's rows grouped by one field. It is built once for each version of the table. */
export function indexBy<Name extends TableName, Key extends Field<Name>>(
  book: Book,
  name: Name,
  field: Key,
): ReadonlyMap<Row<Name>[Key], readonly Row<Name>[]> {
  const table: Table<Name> = book[name];
  let byField = indexes.get(table);
  if (!byField) indexes.set(table, (byField = new Map()));
  let index = byField.get(field);
  if (!index) {
    byField.set(field, (index = new Map()));
    for (const row of table.values()) addTo(index, row[field], row);
  }
  return index as Map<Row<Name>[Key], Row<Name>[]>;
}

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** What the rules read rows through: `read(book)`, or a draft with its changes. */
export interface Reader {
  get<Name extends TableName>(name: Name, id: string): Row<Name> | undefined;
  all<Name extends TableName>(name: Name): readonly Row<Name>[];
  where<Name extends TableName, Key extends Field<Name>>(
    name: Name,
    field: Key,
    value: Row<Name>[Key],
  ): readonly Row<Name>[];
}

const NO_ROWS: readonly never[] = [];

export function read(source: Book | Reader): Reader {
  if ('where' in source) return source;
  const table = <Name extends TableName>(name: Name): Table<Name> => source[name];
  return {
    get: (name, id) => table(name).get(id),
    all: (name) => [...table(name).values()],
    where: (name, field, value) => indexBy(source, name, field).get(value) ?? NO_ROWS,
  };
}
