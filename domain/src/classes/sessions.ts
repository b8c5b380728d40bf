import { z } from 'zod';
import {
  among,
  dayField,
  dayOf,
  defineCommand,
  idField,
  read,
  refuse,
  says,
  timeField,
  type Book,
  type Clause,
  type Context,
  type Draft,
  type Reader,
  type Selection,
} from '../core';
import { withdrawAbout } from '../messages/queueing';
import { isLockedFor, requireRunning, requireTaught } from './access';
import { holidayOn, plannedSession, regularSessionId } from './calendar';
import { countMarks, heldOf } from './marks';
import type { Batch, Session, Timetable } from './rows';

/** A regular class is named by its batch and day. Only an extra class needs its id. */
export const sessionRef = z.object({ batchId: idField, date: dayField, sessionId: idField.optional() });
export type SessionRef = z.output<typeof sessionRef>;

export const sessionIdOf = ({ batchId, date, sessionId }: SessionRef) =>
  sessionId ?? regularSessionId(batchId, date);

export const endsAfterStart = z.refine<Pick<Timetable, 'startTime' | 'endTime'>>(
  ({ startTime, endTime }) => endTime > startTime,
  says('endBeforeStart', 'endTime'),
);

/** Sessions, with the rows that change when they do. */
export const sessionRows = (...sessions: Clause<'sessions'>[]): Selection => ({
  sessions,
  tallies: [{ id: among('sessions', 'batchId') }],
  messages: [{ sourceId: among('sessions') }],
});

export const classRows = (ref: SessionRef): Selection => ({
  ...sessionRows({ id: [sessionIdOf(ref)] }),
  batches: [{ id: [ref.batchId] }],
  tallies: [{ id: [ref.batchId] }],
  holidays: [{ date: { to: ref.date }, endDate: { from: ref.date } }],
});

/** The shortest name of a class, for a command or a link. */
export const refOf = ({ id, batchId, date, extra }: Session): SessionRef =>
  extra ? { batchId, date, sessionId: id } : { batchId, date };

/** The class as stored or, where nobody has touched it, as planned. */
export function findSession(source: Book | Reader, batch: Batch, ref: SessionRef): Session | undefined {
  const id = sessionIdOf(ref);
  const session = read(source).get('sessions', id) ?? plannedSession(source, batch, ref.date);
  return session.id === id && session.batchId === batch.id && session.date === ref.date ? session : undefined;
}

/** The lock goes by when the edit was made, so a sheet saved in time may sync days later. */
export function openSession(draft: Draft, ref: SessionRef, { actor, at }: Context): Session {
  const batch = requireTaught(draft, ref.batchId, actor);
  if (isLockedFor(actor, ref.date, dayOf(at))) refuse('sheetLocked', 'date');
  return findSession(draft, batch, ref) ?? refuse('notFound');
}

/** Stores a session with the status and counts that follow from it. A cancelled one keeps its marks. */
export function putSession(draft: Draft, session: Session): Session {
  const counts = countMarks(Object.values(session.marks));
  const status = session.cancelledBy ? 'cancelled' : heldOf(counts) ? 'held' : 'scheduled';
  if (status === 'cancelled') withdrawAbout(draft, 'absence_alert', session.id);
  return draft.put('sessions', { ...session, ...counts, status });
}

export const addExtraClass = defineCommand({
  access: 'teaching',
  offline: true,
  payload: z
    .object({ batchId: idField, date: dayField, startTime: timeField, endTime: timeField })
    .check(endsAfterStart),
  needs: ({ batchId }, { id }) => ({ batches: [{ id: [batchId] }], sessions: [{ id: [id] }] }),
  run(draft, { batchId, date, startTime, endTime }, { id, actor, at }) {
    const batch = requireRunning(requireTaught(draft, batchId, actor));
    if (isLockedFor(actor, date, dayOf(at))) refuse('sheetLocked', 'date');
    if (draft.get('sessions', id)) return;
    // An extra class set on a holiday is meant to happen.
    putSession(draft, {
      ...plannedSession(draft, batch, date),
      id,
      startTime,
      endTime,
      extra: true,
      cancelledBy: null,
    });
  },
});

export const cancelClass = defineCommand({
  access: 'teaching',
  offline: true,
  payload: sessionRef,
  needs: classRows,
  run: (draft, ref, context) =>
    putSession(draft, { ...openSession(draft, ref, context), cancelledBy: 'staff' }),
});

export const restoreClass = defineCommand({
  access: 'teaching',
  offline: true,
  payload: sessionRef,
  needs: classRows,
  run(draft, ref, context) {
    const session = openSession(draft, ref, context);
    if (session.cancelledBy !== 'staff') return;
    const closed = !session.extra && holidayOn(draft, session.batchId, session.date);
    putSession(draft, { ...session, cancelledBy: closed ? 'holiday' : null });
  },
});
