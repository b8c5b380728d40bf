import { read, type Book, type Draft, type Id } from '../core';
import { heldOf, NO_MARKS, poolCounts } from './marks';
import type { MarkCounts, Session } from './rows';

function count(counts: Record<Id, MarkCounts>, session: Session | undefined, step: 1 | -1): void {
  if (session?.status !== 'held') return;
  for (const [studentId, mark] of Object.entries(session.marks)) {
    const before = counts[studentId] ?? NO_MARKS;
    counts[studentId] = { ...before, [mark]: before[mark] + step };
  }
}

/** Runs after every command, so that no rule can change a sheet and forget its batch's tally. */
export function keepTallies(draft: Draft): void {
  for (const { before, after } of draft.changesTo('sessions')) {
    const id = (after ?? before)?.batchId;
    if (!id || (before?.status !== 'held' && after?.status !== 'held')) continue;
    const counts = { ...draft.get('tallies', id)?.counts };
    count(counts, before, -1);
    count(counts, after, 1);
    draft.put('tallies', {
      id,
      counts: Object.fromEntries(Object.entries(counts).filter(([, it]) => heldOf(it))),
    });
  }
}

export const batchAttendanceOf = (book: Book, batchId: Id, studentId: Id): MarkCounts =>
  book.tallies.get(batchId)?.counts[studentId] ?? NO_MARKS;

/** Pooled over every batch in which the book has an enrolment of theirs. */
export function attendanceOf(book: Book, studentId: Id): MarkCounts {
  const batchIds = new Set(
    read(book)
      .where('enrolments', 'studentId', studentId)
      .map((it) => it.batchId),
  );
  return poolCounts([...batchIds].map((batchId) => batchAttendanceOf(book, batchId, studentId)));
}
