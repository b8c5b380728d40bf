import type { z } from 'zod';
import type { Role } from '../institute/rows';
import type { Draft } from './draft';
import type { Id } from './ids';
import type { Selection } from './selection';
import type { Day, Instant } from './time';

export interface Actor {
  /** Null when the server acts by itself. */
  memberId: Id | null;
  role: Role;
}

export const SERVER_ACTOR: Actor = { memberId: null, role: 'owner' };

export interface Context {
  /** The command's id. A row that the command creates takes it, or derives its own from it. */
  id: Id;
  actor: Actor;
  /** When the user acted, which may be days before `now`, and is never after it. */
  at: Instant;
  now: Instant;
  today: Day;
}

export interface CommandRule<Schema extends z.ZodType = z.ZodType> {
  /** A `teaching` command checks for itself that a tutor stays within their batches. */
  access: 'owner' | 'teaching';
  /** Daily work waits in the outbox. Administration needs a connection. */
  offline: boolean;
  payload: Schema;
  /** Every row that `run` may read or write. The institute's own row is always there. */
  needs(payload: z.output<Schema>, context: Context): Selection;
  /** Run again over its own result, it must add nothing: a phone does that after a lost reply. */
  run(draft: Draft, payload: z.output<Schema>, context: Context): void;
}

export const defineCommand = <Schema extends z.ZodType>(rule: CommandRule<Schema>) => rule;
