import { noop } from 'es-toolkit';
import { run, type RunnerOptions } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';

const RESTART_MS = 5000;

/** A runner shuts itself down when the database is away as a job ends, so it is started again until `signal`. */
export async function keepRunning(
  options: RunnerOptions,
  signal: AbortSignal,
  logger: Logger,
): Promise<void> {
  const stopping = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await run({ ...options, noHandleSignals: true });
      await Promise.race([runner.promise, stopping]);
      if (signal.aborted) await runner.stop();
    } catch (err) {
      logger.error({ err }, 'The job runner stopped');
    }
    await delay(RESTART_MS, null, { signal }).catch(noop);
  }
}
