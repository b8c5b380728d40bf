import { addExtraClass, type Batch } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, DateField, Grid, TimeField } from '../../../../components';
import { useActor, useCommandForm, useSave, useToday } from '../../../../hooks';
import { useStack } from '../../../../navigation';
import { useNotices } from './useNotices';

export function ExtraClassSheet({ batch, onClose }: { batch: Batch; onClose: () => void }) {
  const { t } = useTranslation('classes');
  const today = useToday();
  const save = useSave();
  const stack = useStack();
  const notices = useNotices(batch);
  const isOwner = useActor().role === 'owner';
  const { control, formState, submit, busy } = useCommandForm({
    schema: addExtraClass.payload,
    defaultValues: { batchId: batch.id, date: today, startTime: batch.startTime, endTime: batch.endTime },
    guard: false,
    save: (extra) => save('class.addExtra', extra),
    async onSaved({ id }, extra) {
      const isPast = extra.date < today;
      const notice = notices.extra(extra);
      const tell = !isPast && (await notices.offer(t('schedule.added'), notice));
      onClose();
      if (tell) notices.compose(notice);
      if (isPast) stack.navigate('AttendanceSheet', { batchId: batch.id, date: extra.date, sessionId: id });
    },
  });
  return (
    <BottomSheet
      title={t('status.extra')}
      subtitle={batch.name}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('schedule.addClass')} busy={busy} onPress={submit} />}
    >
      <DateField control={control} name="date" label={t('schedule.date')} min={isOwner ? undefined : today} />
      <Grid>
        <TimeField control={control} name="startTime" label={t('form.startTime')} />
        <TimeField control={control} name="endTime" label={t('form.endTime')} />
      </Grid>
    </BottomSheet>
  );
}
