import { pick, sortBy } from 'es-toolkit';
import type { z } from 'zod';
import type { Test } from '../assessments/rows';
import { summariseScores, type ScoreSummary } from '../assessments/scores';
import { countMarks, poolCounts } from '../classes/marks';
import type { Batch, Mark, MarkCounts, Session } from '../classes/rows';
import { among, idField, read, refuse, withRange, type Book, type Day, type Selection } from '../core';
import { byName, lastsUntil } from '../people/roster';
import type { Student } from '../people/rows';

export const batchReportQuery = withRange({ batchId: idField });
export type BatchReportQuery = z.output<typeof batchReportQuery>;

export interface RegisterLine extends Pick<Student, 'id' | 'name' | 'parentName'> {
  /** One for each of the report's classes. Null where the student was not on that sheet. */
  marks: (Mark | null)[];
  attendance: MarkCounts;
  scores: ScoreSummary;
}

export interface BatchReport {
  from: Day;
  to: Day;
  batch: Pick<Batch, 'id' | 'name' | 'subject'>;
  /** The classes that were held, oldest first. */
  classes: Pick<Session, 'date' | 'startTime'>[];
  attendance: MarkCounts;
  /** The tests that have marks, oldest first. */
  tests: Test[];
  students: RegisterLine[];
}

export const batchReportRows = ({ batchId, from, to }: BatchReportQuery): Selection => ({
  batches: [{ id: [batchId] }],
  enrolments: [{ batchId: [batchId] }],
  students: [{ id: among('enrolments', 'studentId') }],
  sessions: [{ batchId: [batchId], date: { from, to } }],
  tests: [{ batchId: [batchId], date: { from, to } }],
});

export function batchReportOf(book: Book, { batchId, from, to }: BatchReportQuery): BatchReport {
  const rows = read(book);
  const batch = rows.get('batches', batchId) ?? refuse('notFound');
  const within = ({ date }: { date: Day }) => from <= date && date <= to;
  const held = rows.where('sessions', 'batchId', batchId).filter((it) => within(it) && it.status === 'held');
  const marked = rows
    .where('tests', 'batchId', batchId)
    .filter((it) => within(it) && Object.keys(it.scores).length);
  const sessions = sortBy(held, ['date', 'startTime', 'id']);
  const tests = sortBy(marked, ['date', 'title', 'id']);

  const lines = new Map<string, RegisterLine>();
  for (const enrolment of rows.where('enrolments', 'batchId', batchId)) {
    const { id, name, parentName } = rows.get('students', enrolment.studentId) ?? refuse('notFound');
    const marks = sessions.map((session) => session.marks[id] ?? null);
    const given = marks.filter((mark) => mark !== null);
    const scores = summariseScores(tests, id);
    const enrolled = enrolment.startDate <= to && lastsUntil(enrolment, from);
    if (enrolled || given.length || scores.set)
      lines.set(id, { id, name, parentName, marks, attendance: countMarks(given), scores });
  }

  return {
    from,
    to,
    batch: pick(batch, ['id', 'name', 'subject']),
    classes: sessions.map(({ date, startTime }) => ({ date, startTime })),
    attendance: poolCounts(sessions),
    tests,
    students: [...lines.values()].sort(byName),
  };
}
