import { currentBatchesOf, formatPhone, type Book, type Day, type Id, type Student } from '@takhti/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Pill } from '..';
import { Owed } from './Owed';

interface StudentRowProps {
  student: Student;
  book: Book;
  today: Day;
  unsynced?: boolean;
  plain?: boolean;
  onOpen: (studentId: Id) => void;
}

export const StudentRow = memo(function StudentRow({
  student,
  book,
  today,
  unsynced,
  plain,
  onOpen,
}: StudentRowProps) {
  const { t } = useTranslation('people');
  const batches = currentBatchesOf(book, student.id, today).map(({ name }) => name);
  const standing = student.archived ? t('students.left') : batches.join(', ') || t('students.noBatch');
  return (
    <ListRow
      plain={plain}
      title={student.name}
      subtitle={`${formatPhone(student.parentPhone)}\n${standing}`}
      leading={<Avatar name={student.name} tone={student.archived ? 'neutral' : undefined} />}
      trailing={<Owed book={book} studentId={student.id} today={today} />}
      onPress={() => onOpen(student.id)}
    >
      {unsynced && <Pill tone="warning" icon="cloud-upload-outline" label={t('notSynced')} />}
    </ListRow>
  );
});
