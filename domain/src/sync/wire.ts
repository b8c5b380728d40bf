import { z } from 'zod';
import {
  idField,
  LIMITS,
  says,
  type Id,
  type Instant,
  type Problem,
  type RemovedIds,
  type Rows,
} from '../core';
import type { Role } from '../institute/rows';

export interface Membership {
  id: Id;
  instituteId: Id;
  role: Role;
}

export interface Account {
  user: { id: Id; email: string; name: string };
  member: Membership | null;
}

export const signInRequest = z.object({ idToken: z.string().min(1).max(8192) });

export interface SignInReply extends Account {
  token: string;
}

/** The type and payload are judged one command at a time, so that a bad one never blocks the rest. */
export const commandEnvelope = z.object({
  id: idField,
  type: z.string().max(LIMITS.nameLength),
  at: z.int().nonnegative(),
  payload: z.unknown(),
});
export type CommandEnvelope = z.output<typeof commandEnvelope>;

export const cursorField = z.string().max(LIMITS.lineLength);

export const pullRequest = z.object({ since: cursorField.optional() });

export const pushRequest = pullRequest.extend({
  commands: z.array(commandEnvelope).max(LIMITS.commandsPerPush, says('tooMany')),
});

export type Verdict = { id: Id; ok: true; receiptNo?: string } | { id: Id; ok: false; problem: Problem };

export interface PullReply {
  cursor: string;
  /** The rows are a whole working set, and replace what the phone holds. */
  reset: boolean;
  rows: Rows;
  removed: RemovedIds;
  member: Membership;
  serverTime: Instant;
  emailReady: boolean;
  /** How many messages wait in all, as a phone holds only the head of the queue. Absent when unchanged. */
  waitingMessages?: number;
}

/** With what changed since the push's cursor, so that a row never vanishes between outbox and cache. */
export interface PushReply extends PullReply {
  verdicts: Verdict[];
}

/** The other fields are the payment form's, and are judged as the command's payload. */
export const paymentRequest = commandEnvelope.pick({ id: true, at: true }).partial({ at: true }).loose();

export interface PaymentReply {
  id: Id;
  receiptNo: string;
}

/** The body of every answer that is not a 2xx. */
export interface ErrorReply {
  problem: Problem;
  message: string;
}
