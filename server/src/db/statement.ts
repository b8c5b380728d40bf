import type { QueryResultRow } from 'pg';
import { rethrowAsUnreachable, type Connection } from './database';

// Values are always bound, so there are only as many texts as the code has shapes of query.
const names = new Map<string, string>();

/** Each connection parses and plans a text once. */
export async function runPrepared<Row extends QueryResultRow>(
  connection: Connection,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  let name = names.get(text);
  if (!name) names.set(text, (name = `takhti_${names.size}`));
  const { rows } = await connection.query<Row>({ name, text, values }).catch(rethrowAsUnreachable);
  return rows;
}

/** Gathers many reads or writes into one statement, which is one round trip and one snapshot. */
export class Statement {
  private readonly values: unknown[] = [];
  private readonly steps: string[] = [];

  bind(value: unknown, type: string): string {
    return `$${this.values.push(value)}::${type}`;
  }

  /** Adds a common table expression and gives its name. */
  step(query: string): string {
    const name = `step${this.steps.length}`;
    this.steps.push(`${name} as (${query})`);
    return name;
  }

  /** Runs the steps, and gives one row with a column for each of these expressions. */
  async run<Row extends QueryResultRow>(
    connection: Connection,
    outputs: Record<keyof Row, string>,
  ): Promise<Row> {
    const steps = this.steps.length ? `with ${this.steps.join(',\n')}\n` : '';
    const columns = Object.entries(outputs).map(([name, expression]) => `${expression} as "${name}"`);
    const [row] = await runPrepared<Row>(connection, `${steps}select ${columns.join(',\n')}`, this.values);
    return row as Row;
  }
}
