import {
  TUTOR_FIELDS,
  tutorRows,
  type Condition,
  type Id,
  type Link,
  type Membership,
  type Selection,
  type TableName,
} from '@takhti/domain';
import { memoize } from 'es-toolkit';
import type { Statement } from '../db/statement';
import { conditionSql } from './conditions';
import { columnOf, layoutOf, rowColumnsOf, tableOf, toDomain, type ColumnLayout } from './layout';

/** A member, or the server itself, which sees all that an owner does. */
export type Viewer = Membership | { instituteId: Id; id?: undefined; role?: undefined };

interface AnyClause {
  top?: { count: number; by: string[]; descending?: true };
}

const formatSelectList = (columns: ColumnLayout[]) =>
  columns.map(({ field, name, type }) => `${toDomain(`t.${name}`, type)} as "${field}"`).join(', ');

const getOwnerSelectList = memoize((table: TableName) => formatSelectList(rowColumnsOf(table)));

const getTutorSelectList = memoize((table: TableName) => {
  const allowedFields: string[] = TUTOR_FIELDS[table] ?? [];
  return formatSelectList(rowColumnsOf(table).filter(({ field }) => allowedFields.includes(field)));
});

/** The SQL twin of the domain's `select`. For a tutor it selects from within their allow-list. */
export class Selector {
  private readonly steps = new Map<TableName, string>();

  private constructor(
    private readonly statement: Statement,
    /** The institute's id, as a bound value. */
    readonly institute: string,
    private readonly selection: Selection,
    private readonly allowed?: Selector,
  ) {}

  static for(statement: Statement, viewer: Viewer, selection: Selection): Selector {
    const institute = statement.bind(viewer.instituteId, 'uuid');
    const seesAll = viewer.id === undefined || viewer.role === 'owner';
    const allowed = seesAll ? undefined : new Selector(statement, institute, tutorRows(viewer.id));
    return new Selector(statement, institute, selection, allowed);
  }

  takesFrom(table: TableName): boolean {
    return this.getClauses(table).length > 0 && (this.allowed?.takesFrom(table) ?? true);
  }

  /** The name of the step that holds a table's selected rows. */
  taken(table: TableName): string {
    let step = this.steps.get(table);
    if (!step) {
      // Joined by OR, the clauses could not each use an index of their own.
      const parts = this.getClauses(table).map((clause) => `(${this.matching(table, clause)})`);
      const all = parts.join(' union all ');
      step = this.statement.step(parts.length > 1 ? `select distinct on (id) * from (${all}) t` : all);
      this.steps.set(table, step);
    }
    return step;
  }

  /** A query for the rows that meet one clause. */
  matching(table: TableName, clause: AnyClause): string {
    const { name, instituteColumn } = layoutOf(tableOf(table));
    const tests = [`t.${instituteColumn} = ${this.institute}`, this.test(table, clause)];
    if (this.allowed) tests.push(this.allowed.testAny(table));
    return `select * from ${name} t where ${tests.join(' and ')}${this.limit(table, clause)}`;
  }

  /** A table's selected rows in the domain's shape, as the text of a JSON array, or null if there are none. */
  selectJson(table: TableName): string {
    const selectList = this.allowed ? getTutorSelectList(table) : getOwnerSelectList(table);
    return `(select '[' || string_agg(row_to_json(r)::text, ',') || ']' from (select ${selectList} from ${this.taken(table)} t) r)`;
  }

  /** Omits clauses that link to an unselected table, since they cannot match a row. */
  private getClauses(table: TableName): AnyClause[] {
    const clauses: AnyClause[] = this.selection[table] ?? [];
    return clauses.filter((clause) => Object.values(clause).every((condition) => this.canMatch(condition)));
  }

  private canMatch(condition: Condition): boolean {
    if ('among' in condition) return this.takesFrom(condition.among.table);
    if ('fromLeast' in condition) return this.takesFrom(condition.fromLeast.table);
    return true;
  }

  private testAny(table: TableName): string {
    const tests = this.getClauses(table).map((clause) => this.test(table, clause));
    return `(${tests.join(' or ') || 'false'})`;
  }

  private test(table: TableName, { top: _, ...conditions }: AnyClause): string {
    const tests = Object.entries<Condition>(conditions).map(([field, condition]) =>
      conditionSql(this.statement, columnOf(table, field), condition, (link) => this.valuesOf(link)),
    );
    return tests.join(' and ') || 'true';
  }

  private valuesOf({ table, field }: Link): string {
    const { name, type } = columnOf(table, field);
    return `select ${type.endsWith('[]') ? `unnest(${name})` : name} as value from ${this.taken(table)}`;
  }

  private limit(table: TableName, { top }: AnyClause): string {
    if (!top) return '';
    const order = top.by.map((field) => {
      const { name, type } = columnOf(table, field);
      return `t.${name}${type === 'text' ? ' collate "C"' : ''}${top.descending ? ' desc' : ''}`;
    });
    return ` order by ${order.join(', ')} limit ${top.count}`;
  }
}
