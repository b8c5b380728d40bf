import { LIMITS, MINUTE_MS, refuse } from '@takhti/domain';
import { json, type RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { findCaller } from '../auth/caller';
import { sendProblem } from './problems';

/** Requests a minute, counted in each process. */
export interface RateLimits {
  perSession: number;
  /** For each address, over sign-ins and requests with no valid token. */
  signedOut: number;
}

export const RATE_LIMITS: RateLimits = { perSession: 600, signedOut: 300 };

/** A session has a count of its own, so nothing else at its address can lock it out. */
export const limitRate = (limits: RateLimits): RequestHandler =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: (request) => (findCaller(request) ? limits.perSession : limits.signedOut),
    keyGenerator: (request) => findCaller(request)?.tokenHash ?? ipKeyGenerator(request.ip ?? ''),
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, response) => sendProblem(response, { code: 'tooFast' }),
  });

const nestsDeeper = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1)));

export const jsonBody = (bytes: number): RequestHandler[] => [
  json({ limit: bytes }),
  (request, _response, next) => (nestsDeeper(request.body, LIMITS.nesting) ? refuse('tooDeep') : next()),
];
