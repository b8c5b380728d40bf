import type { z } from 'zod';
import { keepTallies } from '../classes/tallies';
import {
  applyChanges,
  attempt,
  combine,
  dayOf,
  Draft,
  type Actor,
  type Book,
  type Changes,
  type CommandRule,
  type Context,
  type Instant,
  type Problem,
  type Reader,
  type Selection,
} from '../core';
import { keepMonthTotals } from '../fees/monthTotals';
import { problemOf } from '../problems';
import { COMMANDS, isCommandType } from './commands';
import type { CommandEnvelope } from './wire';

export type Outcome = { ok: true; changes: Changes } | { ok: false; problem: Problem };

/** A write that is ready to run, once the rows that it needs have been loaded. */
export interface Plan {
  needs: Selection;
  run(rows: Book | Reader): Outcome;
}

export const contextOf = (
  { id, at }: Pick<CommandEnvelope, 'id' | 'at'>,
  actor: Actor,
  now: Instant,
): Context => ({
  id,
  actor,
  // A phone whose clock runs ahead must not win every conflict.
  at: Math.min(at, now),
  now,
  today: dayOf(now),
});

const refused = (problem: Problem): Plan => ({ needs: {}, run: () => ({ ok: false, problem }) });

/** Also serves rules that no phone may send, such as a job's. */
export function planRule<Schema extends z.ZodType>(
  rule: CommandRule<Schema>,
  payload: unknown,
  context: Context,
): Plan {
  if (rule.access === 'owner' && context.actor.role !== 'owner') return refused({ code: 'ownersOnly' });
  const parsed = rule.payload.safeParse(payload);
  if (!parsed.success) return refused(problemOf(parsed.error));
  return {
    needs: combine({ institutes: [{}] }, rule.needs(parsed.data, context)),
    run(rows) {
      const draft = new Draft(rows);
      const result = attempt(() => rule.run(draft, parsed.data, context));
      if (!result.ok) return result;
      keepTallies(draft);
      keepMonthTotals(draft);
      return { ok: true, changes: draft.changes() };
    },
  };
}

export function planCommand(command: CommandEnvelope, actor: Actor, now: Instant): Plan {
  if (!isCommandType(command.type)) return refused({ code: 'unknownCommand' });
  return planRule<z.ZodType>(COMMANDS[command.type], command.payload, contextOf(command, actor, now));
}

/** The book as it would be after these commands. One that would be refused leaves no trace. */
export function layOver(book: Book, commands: readonly CommandEnvelope[], actor: Actor, now: Instant): Book {
  const draft = new Draft(book);
  for (const command of commands) {
    const outcome = planCommand(command, actor, now).run(draft);
    if (outcome.ok) draft.absorb(outcome.changes);
  }
  return applyChanges(book, draft.changes());
}
