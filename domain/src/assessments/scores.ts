import { mean, orderBy, round, sum, uniq } from 'es-toolkit';
import { read, type Book, type Id } from '../core';
import type { Test } from './rows';

// With fewer, a parent could work out another child's marks from the batch's figures.
const FEWEST_TO_COMPARE = 5;

export const marksIn = (test: Test): number[] => Object.values(test.scores).filter((marks) => marks !== null);

export interface ScoreSummary {
  scored: number;
  outOf: number;
  /** Null until a test has been taken. */
  percent: number | null;
  taken: number;
  /** Tests taken or missed. One with no mark entered counts nowhere. */
  set: number;
}

export function summariseScores(tests: readonly Test[], studentId: Id): ScoreSummary {
  const set = tests.filter((test) => test.scores[studentId] !== undefined);
  const taken = set.filter((test) => test.scores[studentId] !== null);
  const scored = round(sum(taken.map((test) => test.scores[studentId] ?? 0)), 2);
  const outOf = sum(taken.map((test) => test.maxMarks));
  return {
    scored,
    outOf,
    percent: outOf ? Math.round((100 * scored) / outOf) : null,
    taken: taken.length,
    set: set.length,
  };
}

/** The tests in which a student has a mark or an absence, newest first. */
export function testsOf(book: Book, studentId: Id): Test[] {
  const rows = read(book);
  const batchIds = uniq(rows.where('enrolments', 'studentId', studentId).map(({ batchId }) => batchId));
  const tests = batchIds.flatMap((batchId) => rows.where('tests', 'batchId', batchId));
  return orderBy(
    tests.filter(({ scores }) => studentId in scores),
    ['date'],
    ['desc'],
  );
}

/** Null until somebody has a mark. */
export function standingOf(test: Test): { average: number; highest: number } | null {
  const marks = marksIn(test);
  return marks.length ? { average: round(mean(marks), 1), highest: Math.max(...marks) } : null;
}

/** The batch's figures as a family may see them. */
export const batchStanding = (test: Test) =>
  marksIn(test).length < FEWEST_TO_COMPARE ? null : standingOf(test);
