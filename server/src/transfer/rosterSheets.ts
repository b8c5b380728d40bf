import {
  addDays,
  addMonths,
  byName,
  expectedOf,
  formatWeekday,
  lastDayOf,
  lastsUntil,
  monthlyDueId,
  monthlyFeeOf,
  monthOf,
  NO_MONEY,
  read,
  remainingOf,
  sumMoney,
  type Batch,
  type Book,
  type Day,
  type Due,
  type Enrolment,
  type Money,
  type Month,
  type Student,
} from '@takhti/domain';
import { sortBy } from 'es-toolkit';
import { day, inBatch, localPhone, money, NAME_WIDTH, text, whose } from './columns';
import { sheetOf, type Column, type Sheet } from './xlsx';

interface Account {
  student: Student;
  dues: readonly Due[];
}

interface Seat extends Account {
  enrolment?: Enrolment;
  batch?: Batch;
}

const total = (figure: (due: Due) => Money, counts: (month: Month) => boolean) => (account: Account) =>
  sumMoney(account.dues.filter((due) => counts(due.month)).map(figure));

const balances = (month: Month): Column<Account>[] => [
  money(
    'Old dues',
    total(remainingOf, (it) => it < month),
  ),
  money(
    'Billed this month',
    total(expectedOf, (it) => it === month),
  ),
  money(
    'Paid this month',
    total(
      (due) => due.paid,
      (it) => it === month,
    ),
  ),
];

const contact: Column<Account>[] = [
  text('Name', ({ student }) => student.name, NAME_WIDTH),
  text('Parent name', ({ student }) => student.parentName, NAME_WIDTH),
  text('Parent phone', ({ student }) => localPhone(student.parentPhone)),
  text('Status', ({ student }) => (student.archived ? 'Left' : 'Active'), 8),
];

const accountsOf = (book: Book): Account[] =>
  [...book.students.values()]
    .sort(byName)
    .map((student) => ({ student, dues: read(book).where('dues', 'studentId', student.id) }));

/** A row for each batch that a student is in. Each due is on one row only, so a column adds up to the books. */
function seatsOf(book: Book, { student, dues }: Account, today: Day): Seat[] {
  const running = read(book)
    .where('enrolments', 'studentId', student.id)
    .filter((it) => lastsUntil(it, addDays(today, 1)));
  const [first, ...others] = sortBy(running, ['startDate', 'id']).map((enrolment) => {
    const ownDue = monthlyDueId(enrolment, monthOf(today));
    return {
      student,
      enrolment,
      batch: book.batches.get(enrolment.batchId),
      dues: dues.filter(({ id }) => id === ownDue),
    };
  });
  const elsewhere = others.flatMap((seat) => seat.dues);
  return [{ ...first, student, dues: dues.filter((due) => !elsewhere.includes(due)) }, ...others];
}

/** As things stand today. It has all that an import needs to give the same students, batches and balances. */
export function studentsSheet(book: Book, today: Day): Sheet {
  const thisMonth = monthOf(today);
  const billedThrough = ({ enrolment }: Seat) => {
    const last = enrolment?.nextBillMonth && addMonths(enrolment.nextBillMonth, -1);
    return last && last > thisMonth ? lastDayOf(last) : null;
  };
  const columns: Column<Seat>[] = [
    ...contact,
    text('Student phone', ({ student }) => localPhone(student.phone)),
    text('Parent email', ({ student }) => student.parentEmail, NAME_WIDTH),
    text('Channel', ({ student }) => student.channel),
    day('Join date', ({ student }) => student.joinDate),
    text('Batch', ({ batch }) => batch?.name, NAME_WIDTH),
    money('Monthly fee', ({ enrolment, batch }) => enrolment && batch && monthlyFeeOf(enrolment, batch)),
    ...balances(thisMonth),
    money(
      'Later dues',
      total(remainingOf, (it) => it > thisMonth),
    ),
    day('Billed through', billedThrough),
    money('Batch fee', ({ batch }) => batch && (batch.monthlyFee ?? NO_MONEY)),
    text('Subject', ({ batch }) => batch?.subject),
    text('Batch days', ({ batch }) => batch?.weekdays.map((it) => formatWeekday(it, 'en')).join(', ')),
    text('Batch time', ({ batch }) => batch && `${batch.startTime}-${batch.endTime}`),
  ];
  return sheetOf('Students', columns, [accountsOf(book).flatMap((account) => seatsOf(book, account, today))]);
}

export function enrolmentsSheet(book: Book, from: Day, to: Day): Sheet {
  const within = [...book.enrolments.values()].filter((it) => it.startDate <= to && lastsUntil(it, from));
  const columns: Column<Enrolment>[] = [
    ...whose(book),
    inBatch(book),
    day('From', (it) => it.startDate),
    day('Until', (it) => it.endDate),
    money('Own fee', (it) => it.feeOverride),
  ];
  return sheetOf('Enrolments', columns, [sortBy(within, ['batchId', 'startDate'])]);
}

/** Everyone who owes something for this month or an earlier one. */
export function duesListSheet(book: Book, month: Month): Sheet {
  const owed = total(remainingOf, (it) => it <= month);
  const columns = [
    ...contact,
    ...balances(month),
    money(
      'Pending this month',
      total(remainingOf, (it) => it === month),
    ),
    money('Total owed', owed),
  ];
  return sheetOf(`Dues ${month}`, columns, [
    accountsOf(book).filter((account) => owed(account) !== NO_MONEY),
  ]);
}
