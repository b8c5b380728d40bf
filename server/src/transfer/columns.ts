import { memberName, type Book, type Id } from '@takhti/domain';
import type { Column } from './xlsx';

const columnOf =
  (kind: Column<never>['kind'], usualWidth: number) =>
  <Item>(
    heading: string,
    value: Column<Item>['value'],
    width = Math.max(usualWidth, heading.length + 2),
  ): Column<Item> => ({ heading, kind, width, value });

export const text = columnOf('text', 14);
export const money = columnOf('money', 13);
export const number = columnOf('number', 8);
export const day = columnOf('day', 12);
export const month = columnOf('month', 10);

export const NAME_WIDTH = 24;

/** The ten digits, as an owner would type them. */
export const localPhone = (phone: string | null | undefined) => phone?.slice(-10);

export function nameOfMember({ members }: Book, memberId: Id | null | undefined): string | undefined {
  const member = members.get(memberId ?? '');
  return member && memberName(member);
}

/** The family's number tells namesakes apart. Under this heading, an import does not take the sheet for a roster. */
export const whose = <Item extends { studentId: Id }>({ students }: Book): Column<Item>[] => [
  text('Student', ({ studentId }) => students.get(studentId)?.name, NAME_WIDTH),
  text('Family', ({ studentId }) => localPhone(students.get(studentId)?.parentPhone)),
];

export const inBatch = <Item extends { batchId: Id }>({ batches }: Book): Column<Item> =>
  text('Batch', ({ batchId }) => batches.get(batchId)?.name, NAME_WIDTH);
