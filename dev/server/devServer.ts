import { refuse, type Instant } from '@takhti/domain';
import type { TokenVerifier } from '@takhti/server/auth/identity';
import { createServer, type ServerDeps } from '@takhti/server/createServer';
import { listen } from '@takhti/server/http/listen';
import { createLogger } from '@takhti/server/logger';
import cors from 'cors';
import express from 'express';
import { z } from 'zod';
import { DEFAULT_CONTROLS } from '../controls';
import { userOfTestToken } from '../testLogins';
import { startMailCatcher } from './mailCatcher';
import { mailPage } from './mailPage';

const verifyTestToken: TokenVerifier = async (token) => {
  const user = userOfTestToken(token) ?? refuse('signInRejected');
  return { provider: 'test', subject: user.email, ...user };
};

const controlsChange = z
  .object({ clockOffsetMs: z.int(), whatsAppInstalled: z.boolean(), showStrip: z.boolean() })
  .partial();

type Options = Pick<ServerDeps, 'databaseUrl' | 'webFolder' | 'allowedOrigins' | 'worker'> & {
  host?: string;
  port?: number;
  /** With false, the server is one that has no mail server set up. */
  email?: boolean;
};

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** The real server, handed test logins, a mail catcher and a clock that can be set. */
export async function startDevServer({ host = '127.0.0.1', port = 0, email = true, ...deps }: Options) {
  const controls = { ...DEFAULT_CONTROLS };
  const now = (): Instant => Date.now() + controls.clockOffsetMs;
  const mail = await startMailCatcher();
  const server = await createServer({
    verifyToken: verifyTestToken,
    clock: now,
    mail: email ? { smtpUrl: mail.url, from: 'takhti@example.com' } : undefined,
    logger: createLogger('warn'),
    rateLimits: false,
    worker: false,
    ...deps,
  });

  const tools = express
    .Router()
    .use(cors({ origin: deps.allowedOrigins ?? false }), express.json())
    .get('/mail', (_request, response) => response.send(mailPage(mail.inbox)))
    .get('/controls', (_request, response) => response.json(controls))
    .patch('/controls', async (request, response) => {
      const { data: change } = controlsChange.safeParse(request.body);
      if (!change) return response.sendStatus(400);
      Object.assign(controls, change);
      await server.runDueJobs();
      return response.json(controls);
    });
  const listener = await listen(express().use('/dev', tools).use(server.app), port, host);

  return {
    url: listener.url,
    context: server.context,
    controls,
    mail,
    now,
    /** The clock runs on from there. */
    setClock: (instant: Instant) => void (controls.clockOffsetMs = instant - Date.now()),
    runJobs: server.runDueJobs,
    async close() {
      await listener.close();
      await server.close();
      await mail.close();
    },
  };
}
