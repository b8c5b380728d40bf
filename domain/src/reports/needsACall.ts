import { orderBy, sortBy, takeRightWhile } from 'es-toolkit';
import { summariseScores } from '../assessments/scores';
import { attendancePercent, heldOf } from '../classes/marks';
import type { Batch } from '../classes/rows';
import { attendanceOf } from '../classes/tallies';
import { addTo, read, type Book, type Day, type Id } from '../core';
import { byName, studentsIn } from '../people/roster';
import type { Student } from '../people/rows';

export const LOW_ATTENDANCE = 75;
const ABSENCES_IN_A_ROW = 3;
// With fewer, a single absence would put a new student on the list.
const CLASSES_TO_JUDGE = 4;
const SHARP_FALL = 20;
const TESTS_TO_COMPARE = 3;

export type Concern =
  | { kind: 'absences'; batch: string; count: number }
  | { kind: 'attendance'; percent: number }
  | { kind: 'marks'; batch: string; before: number; now: number };

const URGENCY: Record<Concern['kind'], number> = { absences: 4, marks: 2, attendance: 1 };

function concernsIn(book: Book, { id: batchId, name: batch }: Batch): (studentId: Id) => Concern[] {
  const rows = read(book);
  const sessions = sortBy(
    rows.where('sessions', 'batchId', batchId).filter(({ status }) => status === 'held'),
    ['date', 'startTime'],
  );
  const tests = sortBy(rows.where('tests', 'batchId', batchId), ['date']);
  return (studentId) => {
    const concerns: Concern[] = [];
    const count = takeRightWhile(
      sessions.flatMap(({ marks }) => marks[studentId] ?? []),
      (mark) => mark === 'absent',
    ).length;
    if (count >= ABSENCES_IN_A_ROW) concerns.push({ kind: 'absences', batch, count });

    const taken = tests.filter(({ scores }) => typeof scores[studentId] === 'number');
    const before = summariseScores(taken.slice(-1 - TESTS_TO_COMPARE, -1), studentId).percent;
    const now = summariseScores(taken.slice(-1), studentId).percent;
    if (before !== null && now !== null && before - now >= SHARP_FALL)
      concerns.push({ kind: 'marks', batch, before, now });
    return concerns;
  };
}

/** Current students whose families should hear from somebody, the most pressing first. */
export function needsACall(book: Book, today: Day): { student: Student; concerns: Concern[] }[] {
  const found = new Map<Student, Concern[]>();
  const current = new Set<Student>();
  for (const batch of book.batches.values()) {
    const concernsOf = concernsIn(book, batch);
    for (const student of studentsIn(book, batch.id, today)) {
      current.add(student);
      for (const concern of concernsOf(student.id)) addTo(found, student, concern);
    }
  }
  for (const student of current) {
    const counts = attendanceOf(book, student.id);
    const percent = attendancePercent(counts);
    if (percent !== null && percent < LOW_ATTENDANCE && heldOf(counts) >= CLASSES_TO_JUDGE)
      addTo<Student, Concern>(found, student, { kind: 'attendance', percent });
  }
  const named = [...found]
    .map(([student, concerns]) => ({ student, concerns }))
    .sort((a, b) => byName(a.student, b.student));
  return orderBy(
    named,
    [({ concerns }) => concerns.reduce((sum, { kind }) => sum + URGENCY[kind], 0)],
    ['desc'],
  );
}
