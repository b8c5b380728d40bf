import { maxBy, uniqWith } from 'es-toolkit';
import type { Mark, Session } from '../classes/rows';
import { MINUTE_MS, type Context, type Draft } from '../core';
import type { Institute } from '../institute/rows';
import { instituteOf } from '../institute/settings';
import type { Student } from '../people/rows';
import {
  contactOf,
  hasGone,
  isWaiting,
  messagesAbout,
  newMessage,
  routesFor,
  sameRoute,
  withdraw,
  type Route,
} from './queueing';
import type { Message, Wording } from './rows';

/** An email cannot be called back, so it waits while a mark is still likely to be corrected. */
export const ALERT_HOLD_MS = 30 * MINUTE_MS;

export const lastHeard = (thread: readonly Message[]): Message | undefined =>
  maxBy(thread.filter(hasGone), ({ revision }) => revision);

export const alertTopic = ({ id, batchId, date }: Session) =>
  ({ kind: 'absence_alert', sourceId: id, batchId, date }) as const;

function wordingFor(mark: Mark, told: Mark | null, { alertAbsent, alertLate }: Institute): Wording | null {
  if (told) return told === mark ? null : 'correction';
  if (mark === 'absent') return alertAbsent ? mark : null;
  return mark === 'late' && alertLate ? mark : null;
}

/** Leaves one recipient with at most one waiting alert about a class, and only a true one. */
export function updateAlert(
  draft: Draft,
  session: Session,
  student: Student,
  { recipient, channel }: Route,
  notify: boolean,
  context: Context,
): void {
  const route = { recipient, channel };
  const thread = messagesAbout(draft, session.id, student.id, route);
  const waiting = thread.filter(isWaiting);
  const heard = lastHeard(thread);
  const mark = session.status === 'held' && session.marks[student.id];
  const wording = mark && wordingFor(mark, heard?.mark ?? null, instituteOf(draft));
  const to = contactOf(student, route);
  withdraw(draft, waiting);
  if (!mark || !wording || !to || !(notify || waiting.length)) return;

  const revision = heard ? heard.revision + 1 : 0;
  const sendAfter = context.at + (channel === 'email' ? ALERT_HOLD_MS : 0);
  const topic = { ...alertTopic(session), wording, mark, revision, sendAfter };
  const unchanged = waiting.find((it) => it.revision === revision && it.mark === mark);
  draft.put('messages', unchanged ?? newMessage(student.id, topic, { ...route, to }, context));
}

/** After a mark has changed. Whoever heard the old one is put right, by the way that they heard it. */
export function updateAlerts(
  draft: Draft,
  session: Session,
  student: Student,
  notify: boolean,
  context: Context,
): void {
  const routes = [
    ...routesFor(student, 'absent', instituteOf(draft).messageStudents),
    ...messagesAbout(draft, session.id, student.id).filter((it) => hasGone(it) || isWaiting(it)),
  ];
  for (const route of uniqWith(routes, sameRoute))
    updateAlert(draft, session, student, route, notify, context);
}
