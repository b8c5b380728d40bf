import type { Instant } from '@takhti/domain';
import type { Express } from 'express';
import type { Logger } from 'pino';
import type { MailSettings, ServerContext } from './context';
import { createPool, drizzleOn } from './db/database';
import { createApp, type HttpOptions } from './http/app';
import { listen, type Listener } from './http/listen';
import { createMessageClasses } from './http/messageClasses';
import { runDueJobs } from './jobs/jobs';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { migrate } from './migrate';
import { Writer } from './writes/writer';

export interface ServerDeps extends HttpOptions {
  databaseUrl: string;
  clock?: () => Instant;
  mail?: MailSettings;
  logger?: Logger;
  /** With false, jobs run only when `runDueJobs` is called. */
  worker?: boolean;
}

export interface TakhtiServer {
  app: Express;
  context: ServerContext;
  /** Gives the address that it listens on. Port 0 takes a free one. */
  listen(port: number, host: string): Promise<string>;
  /** Does now, and waits for, all the scheduled work that is due by the clock. */
  runDueJobs(): Promise<void>;
  /** Lets requests and jobs that are under way finish. */
  close(): Promise<void>;
}

/** Migrates the database, and starts the jobs. */
export async function createServer(deps: ServerDeps): Promise<TakhtiServer> {
  const { databaseUrl, clock = Date.now, logger = createLogger(), mail } = deps;
  const pool = createPool(databaseUrl, logger);
  const context = { pool, db: drizzleOn(pool), writer: new Writer(pool, clock, logger), clock, logger, mail };
  try {
    await migrate(pool, logger);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const app = createApp(context, deps);
  const worker = deps.worker === false ? undefined : await startWorker(context, databaseUrl);
  let listener: Listener | undefined;

  return {
    app,
    context,
    async listen(port, host) {
      listener = await listen(app, port, host, createMessageClasses(app));
      return listener.url;
    },
    runDueJobs: () => runDueJobs(context),
    async close() {
      await listener?.close();
      await worker?.stop();
      await pool.end();
    },
  };
}
