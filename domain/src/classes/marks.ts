import type { Mark, MarkCounts } from './rows';

export const NO_MARKS: Readonly<MarkCounts> = { present: 0, absent: 0, late: 0 };

export function countMarks(marks: Iterable<Mark>): MarkCounts {
  const counts = { ...NO_MARKS };
  for (const mark of marks) counts[mark] += 1;
  return counts;
}

export const poolCounts = (all: readonly MarkCounts[]): MarkCounts =>
  all.reduce(
    (sum, it) => ({
      present: sum.present + it.present,
      absent: sum.absent + it.absent,
      late: sum.late + it.late,
    }),
    NO_MARKS,
  );

export const attendedOf = ({ present, late }: MarkCounts): number => present + late;
export const heldOf = (counts: MarkCounts): number => attendedOf(counts) + counts.absent;

/** A whole percentage. Null when there were no classes, which is not the same as 0%. */
export const attendancePercent = (counts: MarkCounts): number | null =>
  heldOf(counts) ? Math.round((100 * attendedOf(counts)) / heldOf(counts)) : null;
