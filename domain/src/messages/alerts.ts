import { maxBy } from 'es-toolkit';
import type { Mark, Session } from '../classes/rows';
import { MINUTE_MS, type Context, type Draft } from '../core';
import type { Institute } from '../institute/rows';
import { instituteOf } from '../institute/settings';
import type { Student } from '../people/rows';
import { addressesFor, hasGone, isWaiting, newMessage, withdraw } from './queueing';
import type { Wording } from './rows';

/** An email cannot be called back, so it waits while a mark is still likely to be corrected. */
export const ALERT_HOLD_MS = 30 * MINUTE_MS;

function wordingFor(mark: Mark, told: Mark | null, { alertAbsent, alertLate }: Institute): Wording | null {
  if (told) return told === mark ? null : 'correction';
  if (mark === 'absent') return alertAbsent ? mark : null;
  return mark === 'late' && alertLate ? mark : null;
}

/** Leaves each recipient with at most one waiting alert about a class, and only a true one. */
export function updateAlerts(
  draft: Draft,
  session: Session,
  student: Student,
  notify: boolean,
  context: Context,
): void {
  const institute = instituteOf(draft);
  const earlier = draft
    .where('messages', 'sourceId', session.id)
    .filter(({ studentId }) => studentId === student.id);
  withdraw(draft, earlier);
  const mark = session.marks[student.id];
  if (!mark || session.status !== 'held') return;

  for (const address of addressesFor(student, 'absent', institute.messageStudents)) {
    const theirs = earlier.filter(
      ({ recipient, channel }) => recipient === address.recipient && channel === address.channel,
    );
    const lastHeard = maxBy(theirs.filter(hasGone), ({ revision }) => revision);
    const wording = wordingFor(mark, lastHeard?.mark ?? null, institute);
    if (!wording || !(notify || theirs.some(isWaiting))) continue;
    const topic = {
      kind: 'absence_alert',
      wording,
      sourceId: session.id,
      batchId: session.batchId,
      date: session.date,
      mark,
      revision: lastHeard ? lastHeard.revision + 1 : 0,
      sendAfter: context.at + (address.channel === 'email' ? ALERT_HOLD_MS : 0),
    } as const;
    draft.put('messages', newMessage(student.id, topic, address, context));
  }
}
