import {
  isOverdue,
  openDuesOf,
  remainingOfAll,
  formatMoney,
  type Book,
  type Day,
  type Id,
} from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '..';

/** What a student owes, for the end of a row. */
export function Owed({ book, studentId, today }: { book: Book; studentId: Id; today: Day }) {
  const { t } = useTranslation('people');
  const dues = openDuesOf(book, studentId);
  if (!dues.length) return null;
  const overdue = dues.some((due) => isOverdue(due, today));
  const color = overdue ? 'danger' : 'warning';
  return (
    <Stack gap={0} align="flex-end">
      <Text variant="subheading" color={color}>
        {formatMoney(remainingOfAll(dues))}
      </Text>
      <Text variant="small" color={color}>
        {t(overdue ? 'students.overdue' : 'students.due')}
      </Text>
    </Stack>
  );
}
