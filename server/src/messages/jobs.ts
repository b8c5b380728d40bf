import type { Job } from '../jobs/job';

export const messageJobs: Job[] = [];
