import {
  describeProblem,
  problemOf,
  Refusal,
  type ErrorReply,
  type Outcome,
  type Changes,
  type Problem,
  type ProblemCode,
} from '@takhti/domain';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { DatabaseUnreachable } from '../db/database';

const STATUSES: Partial<Record<ProblemCode, number>> = {
  signedOut: 401,
  signInRejected: 401,
  noInstitute: 403,
  ownersOnly: 403,
  notFound: 404,
  tooLarge: 413,
  tooFast: 429,
  signInUnavailable: 503,
};

export function sendProblem(
  response: Response,
  problem: Problem,
  status = STATUSES[problem.code] ?? 422,
): void {
  response.status(status).json({ problem, message: describeProblem(problem) } satisfies ErrorReply);
}

/** Refuses the request with the first thing that the schema finds wrong. */
export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal(problemOf(parsed.error));
  return parsed.data;
}

/** Refuses the request if the rule refused. */
export function changesOf(outcome: Outcome): Changes {
  if (!outcome.ok) throw new Refusal(outcome.problem);
  return outcome.changes;
}

/** Express and its parsers put a 4xx status on errors that are the sender's. */
function senderFaultOf(error: unknown): number | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : undefined;
}

export const answerErrors =
  (logger: Logger): ErrorRequestHandler =>
  (err: unknown, _request, response, _next) => {
    const status = senderFaultOf(err);
    if (!status && !(err instanceof Refusal)) logger.error({ err }, 'A request failed');
    // Cutting the connection is the only way left to say that the answer is not whole.
    if (response.headersSent) response.destroy();
    else if (err instanceof Refusal) sendProblem(response, err.problem);
    else if (status)
      sendProblem(response, { code: status === 413 ? 'tooLarge' : 'unreadableRequest' }, status);
    else sendProblem(response, { code: 'serverFault' }, err instanceof DatabaseUnreachable ? 503 : 500);
  };
