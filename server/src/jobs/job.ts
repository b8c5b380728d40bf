import type { Changes, Id } from '@takhti/domain';
import type { ServerContext } from '../context';

/**
 * Scheduled work, done one institute at a time. What is due is read from the rows and the clock every minute,
 * so a job that failed, or was missed while the server was down, is simply found again.
 */
export interface Job {
  name: string;
  /** For work that waits on another server: it runs this many at once, apart from the other jobs. */
  ownSlots?: number;
  /** The institutes that have this work to do now. */
  due(context: ServerContext): Promise<Id[]>;
  /** May run twice, and in two processes at once. Long work should break off once the server is `stopping`. */
  run(context: ServerContext, instituteId: Id, stopping?: AbortSignal): Promise<unknown>;
  /** Whether a committed write should start it without waiting for the next minute. */
  wakesOn?(changes: Changes, context: ServerContext): boolean;
}
