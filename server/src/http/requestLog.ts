import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { findCaller } from '../auth/caller';

/** Logs the route's pattern and never the address asked for, which is the sender's text. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('finish', () =>
      logger.info({
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - started),
        instituteId: findCaller(request)?.member?.instituteId,
      }),
    );
    next();
  };
