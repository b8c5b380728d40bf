import type { Id, Instant, Row, TableName } from '@takhti/domain';
import type { PgTable } from 'drizzle-orm/pg-core';
import { keyBy, mapValues } from 'es-toolkit';
import { attendance, paymentAllocations, scores } from '../db/schema';

/** Who made a change, and when they did. */
export interface Stamp {
  by: Id | null;
  at: Instant;
}

/**
 * The normalized form of a JSON column of the parent, written in the same statement. Reads use the JSON
 * column, because aggregating child rows dominated the cost of pulls and reports.
 */
export interface Children<Parent> {
  table: PgTable;
  /** By what tells them apart within the parent. */
  rowsOf(parent: Parent, stamp: Stamp): Record<Id, object>;
}

const CHILDREN: { [Name in TableName]?: Children<Row<Name>> } = {
  sessions: {
    table: attendance,
    rowsOf: ({ id, marks, updatedAt }, { by, at }) =>
      mapValues(marks, (mark, studentId) => ({
        sessionId: id,
        studentId,
        mark,
        markedBy: by,
        updatedAt: updatedAt[studentId] ?? at,
        chosen: studentId in updatedAt,
      })),
  },
  tests: {
    table: scores,
    rowsOf: (test) => mapValues(test.scores, (marks, studentId) => ({ testId: test.id, studentId, marks })),
  },
  payments: {
    table: paymentAllocations,
    rowsOf: ({ id, allocations }) =>
      keyBy(
        allocations.map(({ dueId, amount }) => ({ paymentId: id, dueId, amount })),
        ({ dueId }) => dueId,
      ),
  },
};

export const childrenOf = (table: TableName): Children<Row<TableName>> | undefined => CHILDREN[table];
