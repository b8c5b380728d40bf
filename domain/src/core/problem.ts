import type { ProblemCode } from '../problems';
import type { Language } from './format';

/** Why something was refused. `values` fill the `{{placeholders}}` of the code's text. */
export interface Problem {
  code: ProblemCode;
  field?: string;
  values?: Record<string, string | number>;
}

export type ProblemTexts = Record<string, Record<Language, string>>;

export class Refusal extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.code);
    this.problem = problem;
  }
}

export function refuse(code: ProblemCode, field?: string, values?: Problem['values']): never {
  throw new Refusal({ code, ...(field && { field }), ...(values && { values }) });
}

/** Turns a refusal into a value. Any other error is a fault, and goes on up. */
export function attempt<Value>(
  work: () => Value,
): { ok: true; value: Value } | { ok: false; problem: Problem } {
  try {
    return { ok: true, value: work() };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, problem: error.problem };
    throw error;
  }
}
