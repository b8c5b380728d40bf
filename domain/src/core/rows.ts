import type { Test } from '../assessments/rows';
import type { Batch, Holiday, Session, Tally } from '../classes/rows';
import type { Due, MonthTotal, Payment, Skip } from '../fees/rows';
import type { Institute, Member } from '../institute/rows';
import type { Message, Post, Template } from '../messages/rows';
import type { Enrolment, Student } from '../people/rows';

interface RowOfTable {
  institutes: Institute;
  members: Member;
  batches: Batch;
  holidays: Holiday;
  students: Student;
  enrolments: Enrolment;
  sessions: Session;
  tallies: Tally;
  tests: Test;
  skips: Skip;
  dues: Due;
  payments: Payment;
  monthTotals: MonthTotal;
  posts: Post;
  templates: Template;
  messages: Message;
}

export type TableName = keyof RowOfTable;
export type Row<Table extends TableName> = RowOfTable[Table];
export type Field<Table extends TableName> = keyof Row<Table> & string;

/** A table comes after those that it refers to. */
export const TABLES = [
  'institutes',
  'members',
  'batches',
  'holidays',
  'students',
  'enrolments',
  'sessions',
  'tallies',
  'tests',
  'skips',
  'dues',
  'payments',
  'monthTotals',
  'posts',
  'templates',
  'messages',
] as const satisfies readonly TableName[];

/** Rows as they travel. */
export type Rows = { [Table in TableName]?: Row<Table>[] };
export type RemovedIds = { [Table in TableName]?: string[] };
