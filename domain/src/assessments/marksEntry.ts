import { uniq } from 'es-toolkit';
import type { Book, Day, Id, Problem } from '../core';
import { byName, rosterOn, studentsIn } from '../people/roster';
import type { Student } from '../people/rows';
import { problemOf } from '../problems';
import type { Test } from './rows';
import { scoreField } from './tests';

/** What a marks box holds for a student who missed the test. */
export const ABSENT_TEXT = 'A';

/** Later joiners are listed too, since a new institute enters last week's test for students typed in today. */
export const candidatesOf = (book: Book, test: Test, today: Day): Student[] =>
  uniq([
    ...rosterOn(book, test.batchId, test.date),
    ...studentsIn(book, test.batchId, today),
    ...Object.keys(test.scores).flatMap((id) => book.students.get(id) ?? []),
  ]).sort(byName);

/** How many of those who were in the batch on the day still have no mark. */
export const marksAwaited = (book: Book, test: Test): number =>
  rosterOn(book, test.batchId, test.date).filter(({ id, archived }) => !archived && !(id in test.scores))
    .length;

export const marksText = (marks: number | null | undefined): string =>
  marks === null ? ABSENT_TEXT : String(marks ?? '');

export interface MarksEntry {
  scores: Test['scores'];
  cleared: Id[];
  problems: Record<Id, Problem>;
}

/** Sorts what was typed, by student id, into marks that changed, marks rubbed out, and mistakes. */
export function readMarks(test: Test, typed: Record<Id, string>): MarksEntry {
  const entry: MarksEntry = { scores: {}, cleared: [], problems: {} };
  for (const [studentId, text] of Object.entries(typed)) {
    if (!text.trim()) {
      if (studentId in test.scores) entry.cleared.push(studentId);
      continue;
    }
    const { data: marks = null, error } = text === ABSENT_TEXT ? {} : scoreField.safeParse(text);
    if (error) entry.problems[studentId] = problemOf(error);
    else if ((marks ?? 0) > test.maxMarks)
      entry.problems[studentId] = { code: 'scoreAboveMax', values: { max: test.maxMarks } };
    else if (marks !== test.scores[studentId]) entry.scores[studentId] = marks;
  }
  return entry;
}
