import type { Id, Instant, Row, TableName } from '@takhti/domain';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import { attendance, paymentAllocations, scores } from '../db/schema';
import { epochMs } from './layout';

/** Who made a change, and when they did. */
export interface Stamp {
  by: Id | null;
  at: Instant;
}

/** A table whose rows the domain nests inside their parent. */
export interface Children<Parent> {
  table: PgTable;
  parentColumn: string;
  /** The parent's nested fields, each as an aggregate over its child rows `c`. */
  fields: Record<string, string>;
  /** By what tells them apart within the parent. */
  rowsOf(parent: Parent, stamp: Stamp): Record<Id, object>;
}

const CHILDREN: { [Name in TableName]?: Children<Row<Name>> } = {
  sessions: {
    table: attendance,
    parentColumn: 'session_id',
    fields: {
      marks: `coalesce(json_object_agg(c.student_id, c.mark), '{}')`,
      updatedAt: `coalesce(json_object_agg(c.student_id, ${epochMs('c.updated_at')}) filter (where c.chosen), '{}')`,
    },
    rowsOf: ({ id, marks, updatedAt }, { by, at }) =>
      mapValues(marks, (mark, studentId) => ({
        sessionId: id,
        studentId,
        mark,
        chosen: studentId in updatedAt,
        markedBy: by,
        updatedAt: updatedAt[studentId] ?? at,
      })),
  },
  tests: {
    table: scores,
    parentColumn: 'test_id',
    fields: { scores: `coalesce(json_object_agg(c.student_id, trim_scale(c.marks)), '{}')` },
    rowsOf: (test) => mapValues(test.scores, (marks, studentId) => ({ testId: test.id, studentId, marks })),
  },
  payments: {
    table: paymentAllocations,
    parentColumn: 'payment_id',
    fields: {
      allocations: `coalesce(json_agg(json_build_object(
        'dueId', c.due_id, 'kind', c.kind, 'label', c.label, 'month', c.month,
        'amount', c.amount::text, 'remaining', c.remaining::text) order by c.position), '[]')`,
    },
    rowsOf: ({ id, allocations }) =>
      Object.fromEntries(allocations.map((it, position) => [it.dueId, { paymentId: id, position, ...it }])),
  },
};

export const childrenOf = (table: TableName): Children<Row<TableName>> | undefined => CHILDREN[table];
