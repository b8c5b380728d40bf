import { refuse, type Membership } from '@takhti/domain';
import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { isRevoked, resumeSession, type Caller } from './sessions';

const callers = new WeakMap<Request, Caller>();

const readBearerToken = (request: Request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Reads the user, role and institute afresh on every request, from the bearer token alone. */
export const identifyCaller =
  (context: ServerContext): RequestHandler =>
  async (request, _response, next) => {
    const token = readBearerToken(request);
    const caller = token && (await resumeSession(context, token));
    if (caller) callers.set(request, caller);
    next();
  };

export const findCaller = (request: Request): Caller | undefined => callers.get(request);

export const callerOf = (request: Request): Caller => findCaller(request) ?? refuse('signedOut');

/** A phone names the institute that its outbox was made in, as its user may have moved to another since. */
export function memberOf(request: Request): Membership {
  const member = callerOf(request).member ?? refuse('noInstitute');
  const { institute = member.instituteId } = request.query;
  return institute === member.instituteId ? member : refuse('noInstitute');
}

export function ownerOf(request: Request): Membership {
  const member = memberOf(request);
  return member.role === 'owner' ? member : refuse('ownersOnly');
}

export const requireCaller =
  (context: ServerContext): RequestHandler =>
  async (request, _response, next) => {
    if (findCaller(request)) return next();
    const token = readBearerToken(request);
    if (token && (await isRevoked(context, token))) refuse('signedOut', undefined, { reason: 'deleted' });
    refuse('signedOut');
  };
