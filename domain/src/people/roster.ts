import { read, type Book, type Day, type Id, type Reader } from '../core';
import type { Enrolment, Student } from './rows';

export const isEnrolledOn = ({ startDate, endDate }: Enrolment, day: Day): boolean =>
  startDate <= day && (endDate === null || day <= endDate);

/** Whether it has any day left from `day` on. One that starts later has. */
export const lastsUntil = ({ startDate, endDate }: Enrolment, day: Day): boolean =>
  endDate === null || (day <= endDate && startDate <= endDate);

export const enrolmentsIn = (source: Book | Reader, batchId: Id, studentId: Id): Enrolment[] =>
  read(source)
    .where('enrolments', 'studentId', studentId)
    .filter((enrolment) => enrolment.batchId === batchId);

/** Whether they are in the batch with no last day set. */
export const isStayingIn = (book: Book, batchId: Id, studentId: Id): boolean =>
  enrolmentsIn(book, batchId, studentId).some(({ endDate }) => endDate === null);

const nameOrder = new Intl.Collator('en-IN', { numeric: true });
export const byName = (a: { name: string }, b: { name: string }): number => nameOrder.compare(a.name, b.name);

function studentsOf(
  source: Book | Reader,
  batchId: Id,
  counts: (enrolment: Enrolment) => boolean,
): Student[] {
  const rows = read(source);
  const ids = new Set(
    rows
      .where('enrolments', 'batchId', batchId)
      .filter(counts)
      .map((it) => it.studentId),
  );
  return [...ids].flatMap((id) => rows.get('students', id) ?? []);
}

/** Who belongs on a day's sheet, in no particular order. */
export const rosterOn = (source: Book | Reader, batchId: Id, day: Day): Student[] =>
  studentsOf(source, batchId, (enrolment) => isEnrolledOn(enrolment, day));

/** Who is in the batch or about to join it, in no particular order. */
export const studentsIn = (source: Book | Reader, batchId: Id, today: Day): Student[] =>
  studentsOf(source, batchId, (enrolment) => lastsUntil(enrolment, today)).filter(
    (student) => !student.archived,
  );

/** What two spellings of one name have in common. */
export const nameKey = (name: string): string =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();

/** Students who share a parent's phone. */
export const familyOf = (book: Book, parentPhone: string): readonly Student[] =>
  read(book).where('students', 'parentPhone', parentPhone);

export const findNamesake = (
  book: Book,
  { name, parentPhone }: Pick<Student, 'name' | 'parentPhone'>,
  exceptId?: Id,
): Student | undefined =>
  familyOf(book, parentPhone).find(
    (student) => student.id !== exceptId && nameKey(student.name) === nameKey(name),
  );
