import { Refusal, type Problem } from '@takhti/domain';

export type Failure = { ok: false; problem: Problem };
export type Result<Value = unknown> = { ok: true; value: Value } | Failure;

/** Turns a refusal into a value. Anything else that is thrown is a bug, and stays thrown. */
export async function attempt<Value>(work: () => Promise<Value>): Promise<Result<Value>> {
  try {
    return { ok: true, value: await work() };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, problem: error.problem };
    throw error;
  }
}
