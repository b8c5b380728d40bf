import type { Id } from '@takhti/domain';
import { partition } from 'es-toolkit';
import { makeWorkerUtils, type Task } from 'graphile-worker';
import { z } from 'zod';
import { pruneSessions } from '../auth/sessions';
import type { ServerContext } from '../context';
import { createPool } from '../db/database';
import { pruneCursors } from '../sync/prune';
import type { Job } from './job';
import { jobKeyOf, JOBS, JOBS_AT_ONCE, runJob, slotsOf } from './jobs';
import { keepRunning } from './keepRunning';
import { workerLogger } from './workerLogger';

// In UTC: 21:30 is 03:00 in India.
const CRONTAB = `
* * * * * sweep ?max=1&jobKey=sweep
30 21 * * * prune ?max=1&jobKey=prune&fill=1d`;

// New jobs are announced by NOTIFY. Polling only covers one that was missed.
const POLL_MS = 15_000;

const jobPayload = z.object({ instituteId: z.string() });

/** Runs the jobs on graphile-worker, which shares them out among however many processes there are. */
export async function startWorker(
  context: ServerContext,
  databaseUrl: string,
): Promise<{ stop(): Promise<void> }> {
  const { logger } = context;
  // A pool of its own, as each runner holds one connection for good and must not wait behind requests.
  const pgPool = createPool(databaseUrl, logger, Math.max(...JOBS.map(slotsOf)));
  const options = { pgPool, logger: workerLogger(logger), pollInterval: POLL_MS };
  const queue = await makeWorkerUtils(options);
  const stopping = new AbortController();

  // The worker would store and log a thrown error's message. The next sweep is the retry.
  const logFailure = (job: string, work: Promise<unknown>) =>
    work.then(
      () => {},
      (err: unknown) => logger.error({ err, job }, 'A job failed'),
    );

  const enqueue = (job: Job, instituteIds: Id[]) =>
    queue.addJobs(
      instituteIds.map((instituteId) => ({
        identifier: job.name,
        payload: { instituteId },
        jobKey: jobKeyOf(job, instituteId),
        maxAttempts: 1,
      })),
    );

  async function sweep(): Promise<void> {
    for (const job of JOBS) {
      await logFailure(
        job.name,
        job.due(context).then((due) => (due.length ? enqueue(job, due) : [])),
      );
    }
  }

  async function prune(): Promise<void> {
    await pruneSessions(context);
    await pruneCursors(context);
    await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  }

  const taskOf =
    (job: Job): Task =>
    (payload) =>
      logFailure(job.name, runJob(context, job, jobPayload.parse(payload).instituteId, stopping.signal));

  const tasksOf = (jobs: Job[]) => Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)]));

  const [apart, together] = partition(JOBS, (job) => job.ownSlots !== undefined);
  const runners = [
    {
      concurrency: JOBS_AT_ONCE,
      crontab: CRONTAB,
      taskList: { ...tasksOf(together), sweep, prune: () => logFailure('prune', prune()) },
    },
    ...apart.map((job) => ({ concurrency: job.ownSlots, parsedCronItems: [], taskList: tasksOf([job]) })),
  ].map((runner) => keepRunning({ ...options, ...runner }, stopping.signal, logger));

  context.writer.afterCommit((instituteId, changes) => {
    for (const job of JOBS)
      if (job.wakesOn?.(changes, context)) void logFailure(job.name, enqueue(job, [instituteId]));
  });
  await sweep();

  return {
    async stop() {
      stopping.abort();
      await Promise.all(runners);
      await queue.release();
      await pgPool.end();
    },
  };
}
