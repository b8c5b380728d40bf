import { lastBatchesOf, restoreStudent, type Book, type Student } from '@takhti/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, MultiChoiceField, Text } from '..';
import { useCommandForm, useSave } from '../../hooks';
import { DuesPreview } from './DuesPreview';
import { useBatchOptions } from './useBatchOptions';
import { useFeeEffect } from './useFeeEffect';

export function RestoreSheet({
  book,
  student,
  onClose,
}: {
  book: Book;
  student: Student;
  onClose: () => void;
}) {
  const { t } = useTranslation('people');
  const save = useSave();
  const batchOptions = useBatchOptions();
  const studentId = student.id;
  const form = useCommandForm({
    schema: restoreStudent.payload,
    guard: false,
    defaultValues: { studentId, batchIds: lastBatchesOf(book, studentId) },
    save: (values) => save('student.restore', values),
    onSaved: onClose,
  });
  const batchIds = useWatch({ control: form.control, name: 'batchIds' });
  const effect = useFeeEffect(book, 'student.restore', { studentId, batchIds });
  return (
    <BottomSheet
      title={student.name}
      onClose={onClose}
      footer={<Button label={t('detail.restore')} busy={form.busy} onPress={form.submit} />}
    >
      <Text>{t('detail.restoreHint')}</Text>
      {batchOptions.length > 0 && (
        <MultiChoiceField
          control={form.control}
          name="batchIds"
          label={t('batches')}
          options={batchOptions}
        />
      )}
      <DuesPreview effect={effect} />
    </BottomSheet>
  );
}
