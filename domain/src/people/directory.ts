import { partition, sortBy } from 'es-toolkit';
import { read, toAsciiDigits, type Book, type Day, type Id, type Table } from '../core';
import { isOpen, isOverdue } from '../fees/dues';
import { lastsUntil, nameKey } from './roster';
import type { Student } from './rows';

/** A student with the text that a search reads. Each word of `name` has a space before it. */
export interface Listing {
  student: Student;
  name: string;
  parentName: string;
  phones: string;
}

const directories = new WeakMap<object, readonly Listing[]>();

/** Every student in name order. It is built once for each version of the table, and never on a keystroke. */
export function directoryOf(students: Table<'students'>): readonly Listing[] {
  let directory = directories.get(students);
  if (!directory) {
    const listings = [...students.values()].map((student) => ({
      student,
      name: ` ${nameKey(student.name)}`,
      parentName: nameKey(student.parentName),
      phones: `${student.parentPhone.slice(3)} ${student.phone?.slice(3) ?? ''}`,
    }));
    directories.set(students, (directory = sortBy(listings, ['name'])));
  }
  return directory;
}

const PHONE_LIKE = /^\+?[\d\s()-]*$/;
// A bare 91 is a country code only when ten digits follow, as 91987 65432 is a number too.
const DIALLING_PREFIX = /^\+(91?)?|^(91|0)(?=\d{10}$)/;

/** By any part of a phone number, a name or a parent's name. Names that start as typed come first. */
export function searchDirectory<Item extends Listing>(
  directory: readonly Item[],
  typed: string,
): readonly Item[] {
  const query = nameKey(toAsciiDigits(typed));
  if (!query) return directory;
  if (PHONE_LIKE.test(query)) {
    const digits = query.replace(/[^+\d]/g, '').replace(DIALLING_PREFIX, '');
    return directory.filter(({ phones, name }) => phones.includes(digits) || name.includes(query));
  }
  const words = query.split(' ');
  const matches = directory.filter(({ name, parentName }) =>
    words.every((word) => name.includes(word) || parentName.includes(word)),
  );
  const wordStart = ` ${query}`;
  const [best, others] = partition(matches, ({ name }) => name.includes(wordStart));
  return best.concat(others);
}

export const DUES_FILTERS = ['owing', 'overdue', 'clear'] as const;

export interface StudentFilter {
  archived?: boolean;
  /** Leaves out those who are in no batch. */
  enrolled?: boolean;
  batchId?: Id | null;
  dues?: (typeof DUES_FILTERS)[number] | null;
}

export function filterDirectory(book: Book, filter: StudentFilter, today: Day): readonly Listing[] {
  const { archived = false, batchId, enrolled, dues } = filter;
  const rows = read(book);
  const isEnrolled = (id: Id) =>
    rows
      .where('enrolments', 'studentId', id)
      .some((it) => (!batchId || it.batchId === batchId) && lastsUntil(it, today));
  const hasSuchDues = (id: Id) => {
    const theirs = rows.where('dues', 'studentId', id);
    if (dues === 'overdue') return theirs.some((due) => isOverdue(due, today));
    return theirs.some(isOpen) === (dues === 'owing');
  };
  return directoryOf(book.students).filter(
    ({ student }) =>
      student.archived === archived &&
      (!(batchId || enrolled) || isEnrolled(student.id)) &&
      (!dues || hasSuchDues(student.id)),
  );
}
