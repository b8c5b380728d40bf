import { leaveBatch, type Book, type Place } from '@takhti/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, DateField } from '..';
import { useCommandForm, useSave, useToday } from '../../hooks';
import { DuesPreview } from './DuesPreview';
import { useFeeEffect } from './useFeeEffect';

export function LeaveBatchSheet({ book, place, onClose }: { book: Book; place: Place; onClose: () => void }) {
  const { t } = useTranslation('people');
  const save = useSave();
  const ref = { studentId: place.enrolment.studentId, enrolmentId: place.enrolment.id };
  const form = useCommandForm({
    schema: leaveBatch.payload,
    guard: false,
    defaultValues: { ...ref, endDate: useToday() },
    save: (values) => save('enrolment.end', values),
    onSaved: onClose,
  });
  const endDate = useWatch({ control: form.control, name: 'endDate' });
  const effect = useFeeEffect(book, 'enrolment.end', { ...ref, endDate });
  return (
    <BottomSheet
      title={t('detail.leaveBatch', { batch: place.batch.name })}
      onClose={onClose}
      footer={
        <Button variant="danger" label={t('detail.confirmLeave')} busy={form.busy} onPress={form.submit} />
      }
    >
      <DateField
        control={form.control}
        name="endDate"
        label={t('detail.lastDay')}
        hint={t(endDate < place.enrolment.startDate ? 'detail.neverJoined' : 'detail.lastDayHint')}
      />
      <DuesPreview effect={effect} />
    </BottomSheet>
  );
}
