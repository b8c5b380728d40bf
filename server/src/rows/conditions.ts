import type { Condition, Link } from '@takhti/domain';
import pg from 'pg';
import type { Statement } from '../db/statement';
import type { ColumnLayout } from './layout';

function oneOf(
  statement: Statement,
  { name, type, definition }: ColumnLayout,
  values: (string | boolean)[],
): string {
  if (type.endsWith('[]')) return `t.${name} && ${statement.bind(values, type)}`;
  // Statuses and flags are spelt out, so that a plan that is made once knows how rare they are.
  const spelt = values.every((value) => typeof value === 'boolean' || definition.enumValues?.includes(value));
  if (spelt && values.length)
    return `t.${name} in (${values.map((value) => pg.escapeLiteral(String(value)))})`;
  return values.length === 1
    ? `t.${name} = ${statement.bind(values[0], type)}`
    : `t.${name} = any(${statement.bind(values, `${type}[]`)})`;
}

/** A test of the row `t`. `valuesOf` returns the subquery for a link. */
export function conditionSql(
  statement: Statement,
  layout: ColumnLayout,
  condition: Condition,
  valuesOf: (link: Link) => string,
): string {
  const { name, type, definition } = layout;
  const column = `t.${name}`;
  if ('length' in condition) {
    const test = oneOf(
      statement,
      layout,
      condition.filter((value) => value !== null),
    );
    return condition.includes(null) ? `(${test} or ${column} is null)` : test;
  }
  if ('among' in condition) {
    const values = valuesOf(condition.among);
    // An array becomes an index condition, whereas `in (subquery)` is planned as a join over the whole institute.
    return type.endsWith('[]') ? `${column} && array(${values})` : `${column} = any(array(${values}))`;
  }
  if ('fromLeast' in condition)
    return `${column} >= (select min(value) from (${valuesOf(condition.fromLeast)}) linked)`;
  const bound = (operator: string, value: unknown) =>
    value === undefined
      ? `${column} is not null`
      : `${column} ${operator} ${statement.bind(definition.mapToDriverValue(value), type)}`;
  return `${bound('>=', condition.from)} and ${bound('<=', condition.to)}`;
}
