import { groupBy, sortBy, uniq } from 'es-toolkit';
import type { Batch } from '../classes/rows';
import { later, read, type Book, type Day, type Id } from '../core';
import { byName, lastsUntil } from './roster';
import type { Enrolment } from './rows';

/** A student's standing in one batch, however often they left and rejoined it. */
export interface Place {
  batch: Batch;
  /** The spell that lasts longest. */
  enrolment: Enrolment;
  /** Whether they are in the batch, or about to be. */
  current: boolean;
}

const NEVER: Day = '9999-12-31';

/** Current places first, each group in name order. */
export function placesOf(book: Book, studentId: Id, today: Day): Place[] {
  const archived = book.students.get(studentId)?.archived;
  const spellsByBatch = groupBy(read(book).where('enrolments', 'studentId', studentId), (it) => it.batchId);
  return Object.entries(spellsByBatch)
    .flatMap(([batchId, spells]) => {
      const batch = book.batches.get(batchId);
      const [enrolment] = sortBy(spells, [
        (it) => lastsUntil(it, today),
        (it) => it.endDate ?? NEVER,
      ]).reverse();
      return batch && enrolment
        ? { batch, enrolment, current: !archived && lastsUntil(enrolment, today) }
        : [];
    })
    .sort((a, b) => Number(b.current) - Number(a.current) || byName(a.batch, b.batch));
}

export const currentBatchesOf = (book: Book, studentId: Id, today: Day): Batch[] =>
  placesOf(book, studentId, today).flatMap(({ batch, current }) => (current ? batch : []));

/** The batches that an archived student was in when they left, and that still run. */
export function lastBatchesOf(book: Book, studentId: Id): Id[] {
  const spells = read(book).where('enrolments', 'studentId', studentId);
  const lastDay = spells.map(({ endDate }) => endDate ?? '').reduce(later, '');
  return uniq(spells.filter(({ endDate }) => endDate === lastDay).map(({ batchId }) => batchId)).filter(
    (batchId) => !book.batches.get(batchId)?.archived,
  );
}
