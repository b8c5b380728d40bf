import { z } from 'zod';
import {
  among,
  firstDayOf,
  idField,
  instantOf,
  addDays,
  lastDayOf,
  monthField,
  withRange,
  type Selection,
} from '../core';

const MESSAGES_SHOWN = 200;

/** What a phone can ask for beyond its working set. */
export const historyQuery = z.discriminatedUnion('of', [
  z.object({ of: z.literal('student'), studentId: idField }),
  z.object({ of: z.literal('archived') }),
  z.object({ of: z.literal('month'), month: monthField }),
  z.object({ of: z.literal('test'), testId: idField }),
  withRange({ of: z.literal('payments') }),
  withRange({ of: z.literal('tests') }),
  withRange({ of: z.literal('batch'), batchId: idField }),
]);
export type HistoryQuery = z.output<typeof historyQuery>;

export function historyRows(query: HistoryQuery): Selection {
  switch (query.of) {
    case 'student': {
      const studentId = [query.studentId];
      return {
        students: [{ id: studentId }],
        enrolments: [{ studentId }],
        tallies: [{ id: among('enrolments', 'batchId') }],
        tests: [{ batchId: among('enrolments', 'batchId') }],
        dues: [{ studentId }],
        payments: [{ studentId }],
        messages: [{ studentId, top: { count: MESSAGES_SHOWN, by: ['createdAt', 'id'], descending: true } }],
        posts: [{ id: among('messages', 'sourceId') }],
      };
    }
    case 'archived':
      return { students: [{ archived: [true] }] };
    case 'month':
      return {
        dues: [{ month: [query.month] }],
        payments: [{ date: { from: firstDayOf(query.month), to: lastDayOf(query.month) } }],
        students: [
          { id: among('dues', 'studentId'), archived: [true] },
          { id: among('payments', 'studentId'), archived: [true] },
        ],
      };
    case 'payments':
      return {
        payments: [{ date: { from: query.from, to: query.to } }],
        students: [{ id: among('payments', 'studentId'), archived: [true] }],
      };
    case 'tests':
      return { tests: [{ date: { from: query.from, to: query.to } }] };
    case 'test':
      return {
        tests: [{ id: [query.testId] }],
        enrolments: [{ batchId: among('tests', 'batchId') }],
        students: [{ id: among('enrolments', 'studentId') }],
      };
    case 'batch': {
      const { from, to } = query;
      const batchId = [query.batchId];
      return {
        sessions: [{ batchId, date: { from, to } }],
        tests: [{ batchId, date: { from, to } }],
        posts: [
          { batchIds: batchId, createdAt: { from: instantOf(from), to: instantOf(addDays(to, 1)) - 1 } },
        ],
        enrolments: [{ batchId }],
        students: [{ id: among('enrolments', 'studentId') }],
      };
    }
  }
}
