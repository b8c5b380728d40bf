import type { Day, Id } from '../core';

export interface Test {
  id: Id;
  batchId: Id;
  title: string;
  date: Day;
  maxMarks: number;
  /** By student id. No entry is "not entered", null is absent, and 0 is zero. */
  scores: Record<Id, number | null>;
}
