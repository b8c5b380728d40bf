import { LIMITS, refuse } from '@takhti/domain';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { constants } from 'node:zlib';
import { identifyCaller, requireCaller } from '../auth/caller';
import type { TokenVerifier } from '../auth/identity';
import { accountRoutes, signInRoutes } from '../auth/routes';
import type { ServerContext } from '../context';
import { DatabaseUnreachable } from '../db/database';
import { feeRoutes } from '../fees/routes';
import { instituteRoutes } from '../institute/routes';
import { reportRoutes } from '../reports/routes';
import { syncRoutes } from '../sync/routes';
import { transferRoutes } from '../transfer/routes';
import { noStore, securityHeaders } from './headers';
import { jsonBody, limitRate, RATE_LIMITS, type RateLimits } from './limits';
import { answerErrors } from './problems';
import { logRequests } from './requestLog';
import { webApp } from './webApp';

export interface HttpOptions {
  verifyToken: TokenVerifier;
  /** The exported web app, to serve under /app/. */
  webFolder?: string;
  /** Origins other than the server's own whose pages may call it. True allows any. */
  allowedOrigins?: (string | RegExp)[] | true;
  /** False lifts them. */
  rateLimits?: RateLimits | false;
  /** How many proxies stand in front, whose word on a caller's address is taken. */
  proxies?: number;
}

const CHUNK_BYTES = 128 * 1024;

// Ids are random, so harder compression takes several times as long and saves little.
const QUICK_COMPRESSION = {
  // A smaller answer fits TCP's first window, and would arrive no sooner.
  threshold: 12_000,
  chunkSize: CHUNK_BYTES,
  level: constants.Z_BEST_SPEED,
  brotli: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

export function createApp(context: ServerContext, options: HttpOptions): Express {
  const { verifyToken, webFolder, allowedOrigins, rateLimits = RATE_LIMITS, proxies = 0 } = options;
  const app = express().set('etag', false).set('trust proxy', proxies);

  app.use(logRequests(context.logger), securityHeaders());
  if (allowedOrigins)
    app.use(
      cors({ origin: allowedOrigins, maxAge: 7200, exposedHeaders: ['Retry-After', 'Content-Disposition'] }),
    );
  if (webFolder) app.use('/app', compression()).use(webApp(webFolder));

  app.use(noStore, compression(QUICK_COMPRESSION));
  app.get('/health', async (_request, response) => {
    await context.pool.query('select 1').catch((cause: unknown) => {
      throw new DatabaseUnreachable(undefined, { cause });
    });
    response.json({ ok: true });
  });

  app.use(identifyCaller(context));
  if (rateLimits) app.use(limitRate(rateLimits));
  app.use(signInRoutes(context, verifyToken));

  // From here on a caller is signed in, before any body is read.
  app.use(requireCaller(context), transferRoutes(context), jsonBody(LIMITS.pushBytes));
  app.use(syncRoutes(context), feeRoutes(context), reportRoutes(context));
  app.use(accountRoutes(context), instituteRoutes(context));

  app.use(() => refuse('notFound'));
  app.use(answerErrors(context.logger));
  return app;
}
