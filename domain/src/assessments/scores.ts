import { round, sum } from 'es-toolkit';
import type { Id } from '../core';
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

/** The batch's figures as a family may see them. */
export function batchStanding(test: Test): { average: number; highest: number } | null {
  const marks = marksIn(test);
  if (marks.length < FEWEST_TO_COMPARE) return null;
  return { average: round(sum(marks) / marks.length, 1), highest: Math.max(...marks) };
}
