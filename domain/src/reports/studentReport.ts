import { pick, sortBy, uniq } from 'es-toolkit';
import type { z } from 'zod';
import type { Test } from '../assessments/rows';
import { batchStanding, summariseScores, type ScoreSummary } from '../assessments/scores';
import { poolCounts } from '../classes/marks';
import type { Mark, MarkCounts } from '../classes/rows';
import { among, idField, read, refuse, withRange, type Book, type Day, type Selection } from '../core';
import { byName } from '../people/roster';
import { batchReportOf, type BatchReport, type RegisterLine } from './batchReport';

export const studentReportQuery = withRange({ studentId: idField });
export type StudentReportQuery = z.output<typeof studentReportQuery>;

export interface TestResult extends Pick<Test, 'id' | 'title' | 'date' | 'maxMarks'> {
  batch: string;
  /** Null is absent. */
  marks: number | null;
  standing: ReturnType<typeof batchStanding>;
}

/** It goes to a family, so it holds nothing of another student and nothing of fees. */
export interface StudentReport {
  from: Day;
  to: Day;
  student: Pick<RegisterLine, 'id' | 'name' | 'parentName'>;
  attendance: MarkCounts;
  batches: (BatchReport['batch'] & { attendance: MarkCounts })[];
  classes: { date: Day; mark: Mark }[];
  tests: TestResult[];
  scores: ScoreSummary;
}

export const studentReportRows = ({ studentId, from, to }: StudentReportQuery): Selection => ({
  students: [{ id: [studentId] }],
  enrolments: [{ studentId: [studentId] }],
  batches: [{ id: among('enrolments', 'batchId') }],
  sessions: [{ batchId: among('batches'), date: { from, to } }],
  tests: [{ batchId: among('batches'), date: { from, to } }],
});

/** One student's share of some batches' reports over the same days. */
export function extractReport(
  student: StudentReport['student'],
  reports: readonly BatchReport[],
  { from, to }: { from: Day; to: Day },
): StudentReport {
  const parts = reports.flatMap((report) =>
    report.students.filter(({ id }) => id === student.id).map((line) => ({ ...report, line })),
  );
  const classes = parts.flatMap(({ classes, line }) =>
    classes.flatMap(({ date }, index) => {
      const mark = line.marks[index];
      return mark ? { date, mark } : [];
    }),
  );
  const tests = parts.flatMap(({ tests, batch }) =>
    tests.flatMap((test) => {
      const marks = test.scores[student.id];
      return marks === undefined
        ? []
        : {
            ...pick(test, ['id', 'title', 'date', 'maxMarks']),
            batch: batch.name,
            marks,
            standing: batchStanding(test),
          };
    }),
  );
  return {
    from,
    to,
    student: pick(student, ['id', 'name', 'parentName']),
    attendance: poolCounts(parts.map(({ line }) => line.attendance)),
    batches: parts.map(({ batch, line }) => ({ ...batch, attendance: line.attendance })).sort(byName),
    classes: sortBy(classes, ['date']),
    tests: sortBy(tests, ['date']),
    scores: summariseScores(
      parts.flatMap((part) => part.tests),
      student.id,
    ),
  };
}

export function studentReportOf(book: Book, { studentId, from, to }: StudentReportQuery): StudentReport {
  const student = book.students.get(studentId) ?? refuse('notFound');
  const batchIds = uniq(
    read(book)
      .where('enrolments', 'studentId', studentId)
      .map(({ batchId }) => batchId),
  ).sort();
  return extractReport(
    student,
    batchIds.map((batchId) => batchReportOf(book, { batchId, from, to })),
    { from, to },
  );
}

/** Each test that was taken, with the student's and the batch's marks out of 100. */
export const scoreTrendOf = ({ tests }: StudentReport) =>
  tests.flatMap(({ marks, maxMarks, standing, title, date }) => {
    const percentOf = (value: number) => Math.round((100 * value) / maxMarks);
    return marks === null
      ? []
      : { title, date, own: percentOf(marks), batch: standing && percentOf(standing.average) };
  });
