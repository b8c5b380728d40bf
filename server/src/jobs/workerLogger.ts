import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** The worker reports every job that it finishes, which is detail here. */
export const workerLogger = (logger: Logger): WorkerLogger =>
  new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
