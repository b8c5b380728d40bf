import type { ClockTime, Day, Id, Instant, Money } from '../core';

export interface Timetable {
  weekdays: number[];
  startTime: ClockTime;
  endTime: ClockTime;
}

export interface Batch extends Timetable {
  id: Id;
  name: string;
  subject: string;
  /** The day from which the batch's own weekdays and times apply. */
  timetableFrom: Day;
  earlierTimetables: (Timetable & { from: Day; to: Day })[];
  tutorIds: Id[];
  archived: boolean;
  monthlyFee?: Money | null;
}

export interface Holiday {
  id: Id;
  /** Null closes the whole institute. */
  batchId: Id | null;
  date: Day;
  /** Inclusive. The same as `date` for a single day. */
  endDate: Day;
  reason: string;
}

export const MARKS = ['present', 'absent', 'late'] as const;
export type Mark = (typeof MARKS)[number];
export type MarkCounts = Record<Mark, number>;

export const SESSION_STATUSES = ['scheduled', 'held', 'cancelled'] as const;
export const CANCEL_CAUSES = ['holiday', 'staff'] as const;

/** One class with its whole sheet. */
export interface Session extends MarkCounts {
  id: Id;
  batchId: Id;
  date: Day;
  startTime: ClockTime;
  endTime: ClockTime;
  extra: boolean;
  status: (typeof SESSION_STATUSES)[number];
  cancelledBy: (typeof CANCEL_CAUSES)[number] | null;
  /** By student id. */
  marks: Record<Id, Mark>;
  /** When each mark that somebody chose was chosen. An untouched "present" has no entry. */
  updatedAt: Record<Id, Instant>;
  /** The member who last saved the sheet. */
  markedBy: Id | null;
  /** The command that marked the sheet, until another save follows. Only that one can be undone. */
  soleSaveId: Id | null;
}

/** A batch's attendance since it began, so that a phone needs no old sheets for a percentage. */
export interface Tally {
  /** The batch's id. */
  id: Id;
  /** By student id, over held sessions. */
  counts: Record<Id, MarkCounts>;
}
