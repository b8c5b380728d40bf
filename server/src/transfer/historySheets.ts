import {
  attendancePercent,
  billedOf,
  expectedOf,
  monthOf,
  NO_MARKS,
  receivedOf,
  remainingOf,
  type Book,
  type Due,
  type Id,
  type MarkCounts,
  type Month,
  type Payment,
  type Selection,
  type Test,
} from '@takhti/domain';
import { range, sortBy } from 'es-toolkit';
import { day, inBatch, money, month, NAME_WIDTH, nameOfMember, number, text, whose } from './columns';
import type { Span } from './months';
import { sheetOf, type Column, type Sheet } from './xlsx';

/** Loads one month's rows at a time, so that memory does not grow with the years. */
export type ByMonth = <Item>(
  select: (span: Span) => Selection,
  itemsOf: (page: Book) => Item[],
) => AsyncIterable<Item[]>;

const purposeOf = ({ kind, label }: Pick<Due, 'kind' | 'label'>) =>
  kind === 'opening' ? 'Opening balance' : label;

const byStudent = (book: Book) => (item: { studentId: Id }) => book.students.get(item.studentId)?.name;
const byBatch = (book: Book) => (item: { batchId: Id }) => book.batches.get(item.batchId)?.name;

export function duesSheet(book: Book, byMonth: ByMonth): Sheet {
  const columns: Column<Due>[] = [
    ...whose(book),
    month('Month', (due) => due.month),
    text('For', purposeOf, NAME_WIDTH),
    day('Due date', (due) => due.dueDate),
    money('Billed', billedOf),
    money('After concessions', expectedOf),
    money('Collected', (due) => due.paid),
    money('Pending', remainingOf),
    text('State', (due) => due.status),
    text('Reasons', (due) => due.reductions.map(({ kind, reason }) => reason || kind).join('; '), NAME_WIDTH),
  ];
  const pages = byMonth(
    ({ from }) => ({ dues: [{ month: [monthOf(from)] }] }),
    ({ dues }) => sortBy([...dues.values()], [byStudent(book), 'label']),
  );
  return sheetOf('Dues', columns, pages);
}

export function paymentsSheet(book: Book, byMonth: ByMonth, only: { broughtForward?: [false] } = {}): Sheet {
  const columns: Column<Payment>[] = [
    text('Receipt', (it) => (it.broughtForward ? 'Brought forward' : it.receiptNo), 16),
    day('Date', (it) => it.date),
    ...whose(book),
    money('Amount', (it) => it.amount),
    money('Received', receivedOf),
    text('Mode', (it) => (it.broughtForward ? null : it.mode), 8),
    text('Reference', (it) => it.reference),
    text('Towards', (it) => it.allocations.map((due) => `${purposeOf(due)} ${due.month}`).join('; '), 32),
    text('Taken by', (it) => nameOfMember(book, it.createdBy), NAME_WIDTH),
    text('Voided by', (it) => nameOfMember(book, it.voided?.by), NAME_WIDTH),
    text('Why voided', (it) => it.voided?.reason, NAME_WIDTH),
  ];
  const pages = byMonth(
    (date) => ({ payments: [{ date, ...only }] }),
    ({ payments }) => sortBy([...payments.values()], ['date', 'createdAt', 'receiptNo']),
  );
  return sheetOf('Payments', columns, pages);
}

/** One student's month in one batch. A row for each mark would pass the million rows that a sheet can hold. */
interface RegisterRow extends MarkCounts {
  studentId: Id;
  batchId: Id;
  month: Month;
  /** P, A or L for each class of a day, by day of the month. */
  days: string[];
}

function registerOf({ sessions }: Book): RegisterRow[] {
  const rows = new Map<string, RegisterRow>();
  for (const { batchId, date, marks } of sortBy([...sessions.values()], ['startTime'])) {
    const dayOfMonth = Number(date.slice(8));
    for (const [studentId, mark] of Object.entries(marks)) {
      const row = rows.get(batchId + studentId) ?? {
        studentId,
        batchId,
        month: monthOf(date),
        days: [],
        ...NO_MARKS,
      };
      rows.set(batchId + studentId, row);
      row.days[dayOfMonth] = (row.days[dayOfMonth] ?? '') + mark.charAt(0).toUpperCase();
      row[mark] += 1;
    }
  }
  return [...rows.values()];
}

export function attendanceSheet(book: Book, byMonth: ByMonth): Sheet {
  const columns: Column<RegisterRow>[] = [
    ...whose(book),
    inBatch(book),
    month('Month', (row) => row.month),
    ...range(1, 32).map((date) => text(String(date), (row: RegisterRow) => row.days[date], 3.5)),
    number('Present', (row) => row.present),
    number('Late', (row) => row.late),
    number('Absent', (row) => row.absent),
    number('Attendance %', attendancePercent),
  ];
  const pages = byMonth(
    (date) => ({ sessions: [{ date, status: ['held'] }] }),
    (page) => sortBy(registerOf(page), [byBatch(book), byStudent(book)]),
  );
  return sheetOf('Attendance', columns, pages);
}

export function marksSheet(book: Book, byMonth: ByMonth): Sheet {
  const columns: Column<Test & { studentId: Id; marks: number | null }>[] = [
    ...whose(book),
    inBatch(book),
    text('Test', (it) => it.title, NAME_WIDTH),
    day('Date', (it) => it.date),
    number('Marks', (it) => it.marks),
    number('Out of', (it) => it.maxMarks),
    text('Note', (it) => (it.marks === null ? 'Absent' : null)),
  ];
  const scoresOf = (test: Test) =>
    sortBy(
      Object.entries(test.scores).map(([studentId, marks]) => ({ ...test, studentId, marks })),
      [byStudent(book)],
    );
  const pages = byMonth(
    (date) => ({ tests: [{ date }] }),
    ({ tests }) => sortBy([...tests.values()], ['date', byBatch(book)]).flatMap(scoresOf),
  );
  return sheetOf('Marks', columns, pages);
}
