import { isEqual } from 'es-toolkit';
import { addTo, mergeRows, read, type Book, type Reader } from './book';
import { refuse } from './problem';
import type { Field, Row, TableName } from './rows';

/** No `before` is an insert, and no `after` is a deletion. */
export interface Change<Name extends TableName = TableName> {
  id: string;
  before: Row<Name> | undefined;
  after: Row<Name> | undefined;
}

export type Changes = { [Name in TableName]?: Change<Name>[] };

export const eachTable = (changes: Changes) => Object.entries(changes) as [TableName, Change[]][];

interface TableEdits {
  changes: Map<string, Change>;
  /** Ids of inserted rows by field and value, so that a large import never scans what it has added. */
  inserted: Map<string, Map<unknown, string[]>>;
}

/** Collects a command's writes over rows that it leaves untouched. */
export class Draft implements Reader {
  private readonly base: Reader;
  private readonly edits = new Map<TableName, TableEdits>();

  constructor(base: Book | Reader) {
    this.base = read(base);
  }

  get<Name extends TableName>(name: Name, id: string): Row<Name> | undefined {
    const change = this.edits.get(name)?.changes.get(id);
    return change ? (change.after as Row<Name> | undefined) : this.base.get(name, id);
  }

  require<Name extends TableName>(name: Name, id: string): Row<Name> {
    return this.get(name, id) ?? refuse('notFound');
  }

  all<Name extends TableName>(name: Name): Row<Name>[] {
    const inserted = this.changesTo(name).filter((change) => !change.before);
    return this.current(
      name,
      [...this.base.all(name), ...inserted].map((row) => row.id),
    );
  }

  /** For fields that never change once a row exists, such as the ids that it refers to. */
  where<Name extends TableName, Key extends Field<Name>>(
    name: Name,
    field: Key,
    value: Row<Name>[Key],
  ): Row<Name>[] {
    const { inserted } = this.editsOf(name);
    let index = inserted.get(field);
    if (!index) {
      inserted.set(field, (index = new Map()));
      for (const { id, before, after } of this.changesTo(name))
        if (after && !before) addTo(index, after[field], id);
    }
    const existing = this.base.where(name, field, value).map((row) => row.id);
    return this.current(name, [...existing, ...(index.get(value) ?? [])]);
  }

  put<Name extends TableName>(name: Name, row: Row<Name>): Row<Name> {
    if (!this.get(name, row.id)) {
      for (const [field, index] of this.editsOf(name).inserted)
        addTo(index, row[field as Field<Name>], row.id);
    }
    this.record(name, row.id, row);
    return row;
  }

  update<Name extends TableName>(name: Name, id: string, fields: Partial<Row<Name>>): Row<Name> {
    return this.put(name, { ...this.require(name, id), ...fields });
  }

  remove(name: TableName, id: string): void {
    this.record(name, id, undefined);
  }

  absorb(changes: Changes): void {
    for (const [name, list] of eachTable(changes)) {
      for (const { id, after } of list) {
        if (after) this.put(name, after);
        else this.remove(name, id);
      }
    }
  }

  changesTo<Name extends TableName>(name: Name): Change<Name>[] {
    return [...(this.edits.get(name)?.changes.values() ?? [])] as Change<Name>[];
  }

  /** Leaves out rows that were written back as they were. */
  changes(): Changes {
    const tables = [...this.edits.keys()].map(
      (name) => [name, this.changesTo(name).filter(({ before, after }) => !isEqual(before, after))] as const,
    );
    return Object.fromEntries(tables.filter(([, list]) => list.length));
  }

  private current<Name extends TableName>(name: Name, ids: string[]): Row<Name>[] {
    return ids.map((id) => this.get(name, id)).filter((row) => row !== undefined);
  }

  private record(name: TableName, id: string, after: Row<TableName> | undefined): void {
    this.editsOf(name).changes.set(id, { id, before: this.base.get(name, id), after });
  }

  private editsOf(name: TableName): TableEdits {
    let edits = this.edits.get(name);
    if (!edits) this.edits.set(name, (edits = { changes: new Map(), inserted: new Map() }));
    return edits;
  }
}

export function applyChanges(book: Book, changes: Changes): Book {
  const tables = eachTable(changes);
  return mergeRows(
    book,
    Object.fromEntries(tables.map(([name, list]) => [name, list.flatMap(({ after }) => after ?? [])])),
    Object.fromEntries(
      tables.map(([name, list]) => [name, list.flatMap(({ id, after }) => (after ? [] : id))]),
    ),
  );
}
