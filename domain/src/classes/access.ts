import { refuse, type Actor, type Day, type Draft, type Id } from '../core';
import type { Batch } from './rows';

export const teaches = ({ role, memberId }: Actor, batch: Batch | undefined): boolean =>
  role === 'owner' || (memberId !== null && batch !== undefined && batch.tutorIds.includes(memberId));

/** Somebody else's batch is refused in the same words as one that does not exist. */
export function requireTaught(draft: Draft, batchId: Id, actor: Actor): Batch {
  const batch = draft.require('batches', batchId);
  return teaches(actor, batch) ? batch : refuse('notFound');
}

export const requireRunning = (batch: Batch): Batch => (batch.archived ? refuse('batchArchived') : batch);

/** A tutor has until 23:59 on the day of the class. */
export const isLockedFor = (actor: Actor, classDay: Day, editDay: Day): boolean =>
  actor.role !== 'owner' && editDay > classDay;
