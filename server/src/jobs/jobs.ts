import { Refusal, type Id } from '@takhti/domain';
import { Semaphore } from 'async-mutex';
import type { ServerContext } from '../context';
import type { Connection } from '../db/database';
import { duesJob } from '../fees/duesJob';
import { messageJobs } from '../messages/jobs';
import type { Job } from './job';

/** In the order in which one makes work for the next. */
export const JOBS: Job[] = [duesJob, ...messageJobs];

export const JOBS_AT_ONCE = 4;
export const slotsOf = (job: Job): number => job.ownSlots ?? JOBS_AT_ONCE;

/** The queue holds a job for an institute at most once. */
export const jobKeyOf = (job: Job, instituteId: Id): string => `${job.name}:${instituteId}`;

export async function runJob(
  context: ServerContext,
  job: Job,
  instituteId: Id,
  stopping?: AbortSignal,
): Promise<void> {
  try {
    await job.run(context, instituteId, stopping);
  } catch (error) {
    const deletedMeanwhile = error instanceof Refusal && error.problem.code === 'noInstitute';
    if (!deletedMeanwhile) throw error;
  }
}

export async function runDueJobs(context: ServerContext): Promise<void> {
  for (const job of JOBS) {
    const slots = new Semaphore(slotsOf(job));
    const instituteIds = await job.due(context);
    await Promise.all(instituteIds.map((id) => slots.runExclusive(() => runJob(context, job, id))));
  }
}

export async function removeQueuedJobs(connection: Connection, instituteId: Id): Promise<void> {
  const keys = JOBS.map((job) => jobKeyOf(job, instituteId));
  await connection.query('select graphile_worker.remove_job(key) from unnest($1::text[]) key', [keys]);
}
