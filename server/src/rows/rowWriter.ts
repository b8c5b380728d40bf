import type { Id } from '@takhti/domain';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Statement } from '../db/statement';
import { fromDomain, layoutOf, type ColumnLayout } from './layout';

/** Adds writes of one institute's rows to a statement. However many rows there are, they bind as one value. */
export class RowWriter {
  /** Bound values, by the field that they fill in every row. */
  readonly shared: { instituteId: string; version: string };

  constructor(
    readonly statement: Statement,
    instituteId: Id,
    readonly version: number,
  ) {
    this.shared = {
      instituteId: statement.bind(instituteId, 'uuid'),
      version: statement.bind(version, 'bigint'),
    };
    // PostgreSQL refuses a bound value that nothing uses.
    statement.step(`select ${this.shared.instituteId}, ${this.shared.version}`);
  }

  /** Fails on a row that exists, so a rule that did not load one can never overwrite it. */
  insert(table: PgTable, rows: object[]): void {
    this.write(table, rows, () => '');
  }

  /** Goes by the primary key, where an UPDATE joined to the rows would be at the planner's mercy. */
  upsert(table: PgTable, rows: object[]): void {
    const { key } = layoutOf(table);
    this.write(table, rows, (columns) => {
      const updates = columns
        .filter((it) => !key.includes(it))
        .map(({ name }) => `${name} = excluded.${name}`);
      return ` on conflict (${namesOf(key)}) do update set ${updates.join(', ')}`;
    });
  }

  delete(table: PgTable, rows: object[]): void {
    if (!rows.length) return;
    const { name, key } = layoutOf(table);
    this.statement.step(`delete from ${name} where (${namesOf(key)}) in (${this.query(key, rows)})`);
  }

  private write(table: PgTable, rows: object[], ending: (columns: ColumnLayout[]) => string): void {
    if (!rows.length) return;
    const layout = layoutOf(table);
    const columns = layout.columns.filter(
      ({ field }) => this.isShared(field) || rows.some((row) => field in row),
    );
    this.statement.step(
      `insert into ${layout.name} (${namesOf(columns)}) ${this.query(columns, rows)}${ending(columns)}`,
    );
  }

  private query(columns: ColumnLayout[], rows: object[]): string {
    const values = columns.map((it) =>
      this.isShared(it.field) ? this.shared[it.field] : fromDomain(it).stored,
    );
    const parsed = columns.filter(({ field }) => !this.isShared(field)).map((it) => fromDomain(it).parsed);
    const json = this.statement.bind(JSON.stringify(rows), 'json');
    return `select ${values.join(', ')} from json_to_recordset(${json}) as given(${parsed.join(', ')})`;
  }

  private isShared(field: string): field is keyof RowWriter['shared'] {
    return Object.hasOwn(this.shared, field);
  }
}

const namesOf = (columns: ColumnLayout[]) => columns.map(({ name }) => name).join(', ');
