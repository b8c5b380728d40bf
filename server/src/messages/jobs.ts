import type { Job } from '../jobs/job';
import { emailJob } from './emailJob';
import { remindersJob } from './remindersJob';

export const messageJobs: Job[] = [remindersJob, emailJob];
