import { countBy, sortBy } from 'es-toolkit';
import { Draft, read, SERVER_ACTOR, type Actor, type Book, type Day, type Id } from '../core';
import { updateAlerts } from '../messages/alerts';
import { isWaiting } from '../messages/queueing';
import { byName, isEnrolledOn, nameKey } from '../people/roster';
import type { Student } from '../people/rows';
import { isLockedFor } from './access';
import { heldOf } from './marks';
import type { Mark, Session } from './rows';
import { refOf } from './sessions';

/** The marks that somebody has tapped and not yet saved, by student id. */
export type TappedMarks = Readonly<Record<Id, Mark>>;

export interface SheetLine {
  student: Student;
  /** What the line shows before any tap. */
  mark: Mark | null;
  /** Another student on the sheet has the same name. */
  sharesName: boolean;
}

/** Who was enrolled that day, and whoever has a mark. A student archived on the day is not expected. */
export function studentsOnSheet(book: Book, { batchId, date, marks }: Session): Student[] {
  const expected = read(book)
    .where('enrolments', 'batchId', batchId)
    .filter(
      (it) => isEnrolledOn(it, date) && !(it.endDate === date && book.students.get(it.studentId)?.archived),
    );
  const ids = new Set([...expected.map(({ studentId }) => studentId), ...Object.keys(marks)]);
  return [...ids].flatMap((id) => book.students.get(id) ?? []);
}

/**
 * A sheet in name order, with everyone present until marked otherwise. On an earlier day's saved sheet a
 * gap stays a gap, so that correcting one child never invents a mark for a backdated enrolment.
 */
export function sheetLines(book: Book, session: Session, today: Day): SheetLine[] {
  const unmarked = session.date < today && heldOf(session) ? null : 'present';
  // By id first, so that namesakes stand in the same order on every phone.
  const students = sortBy(studentsOnSheet(book, session), ['id']).sort(byName);
  const bearers = countBy(students, ({ name }) => nameKey(name));
  return students.map((student) => ({
    student,
    mark: session.marks[student.id] ?? unmarked,
    sharesName: bearers[nameKey(student.name)] !== 1,
  }));
}

export type SheetBar = NonNullable<Session['cancelledBy']> | 'future' | 'locked' | 'nobody';

/** What keeps this person from marking the sheet today, if anything. */
export function sheetBar(
  session: Session,
  lines: readonly SheetLine[],
  actor: Actor,
  today: Day,
): SheetBar | null {
  if (session.cancelledBy) return session.cancelledBy;
  if (session.date > today) return 'future';
  if (isLockedFor(actor, session.date, today)) return 'locked';
  return lines.length ? null : 'nobody';
}

/** Present, absent, late, and round again. A line that began with no mark comes back to none. */
export function markAfterTap(line: SheetLine, shown: Mark | null): Mark | null {
  if (shown === 'late') return line.mark && 'present';
  if (shown === 'absent') return 'late';
  return shown ? 'absent' : 'present';
}

/** The payload of `sheet.save` for a sheet as it stands on the screen. */
export function sheetPayload(session: Session, lines: readonly SheetLine[], tapped: TappedMarks) {
  const marks: Record<Id, Mark> = {};
  const untouched: Id[] = [];
  for (const { student, mark } of lines) {
    const chosen = tapped[student.id];
    if (chosen) marks[student.id] = chosen;
    else if (mark) untouched.push(student.id);
  }
  return { ...refOf(session), marks, untouched };
}

/** Whether saving these marks would queue an alert or a correction for anybody. */
export function wouldAlert(book: Book, session: Session, tapped: TappedMarks): boolean {
  const trial = new Draft(book);
  const saved: Session = { ...session, status: 'held', marks: { ...session.marks, ...tapped } };
  const context = { id: session.id, actor: SERVER_ACTOR, at: 0, now: 0, today: session.date };
  for (const [studentId, mark] of Object.entries(tapped)) {
    if (mark !== session.marks[studentId])
      updateAlerts(trial, saved, trial.require('students', studentId), true, context);
  }
  return trial.changesTo('messages').some(({ after }) => after && isWaiting(after));
}
