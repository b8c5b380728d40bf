import { addHoliday, type Batch, type PayloadOf } from '@takhti/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  ChoiceField,
  DateField,
  TextField,
  useDialog,
  useToast,
} from '../../../../components';
import { useCommandForm, useSave, useToday } from '../../../../hooks';
import { useNotices } from './useNotices';

/** The server counts the marked classes, since a phone holds only recent ones. */
function useSaveHoliday() {
  const { t } = useTranslation('classes');
  const save = useSave();
  const dialog = useDialog();
  return async (holiday: PayloadOf<'holiday.add'>) => {
    const result = await save('holiday.add', holiday);
    if (result.ok || result.problem.code !== 'holidayUnconfirmed') return result;
    const confirmed = await dialog.confirm({
      title: t('holidays.confirmTitle', { count: Number(result.problem.values?.sessions) }),
      message: t('holidays.confirmMessage'),
      tone: 'danger',
      confirmLabel: t('holidays.confirm'),
      cancelLabel: t('holidays.goBack'),
    });
    return confirmed ? save('holiday.add', { ...holiday, confirmed }) : undefined;
  };
}

export function HolidaySheet({ batch, onClose }: { batch: Batch; onClose: () => void }) {
  const { t } = useTranslation('classes');
  const today = useToday();
  const toast = useToast();
  const notices = useNotices(batch);
  const { control, formState, subscribe, getValues, setValue, submit, busy } = useCommandForm({
    schema: addHoliday.payload,
    defaultValues: { batchId: batch.id, from: today, to: today, reason: '' },
    guard: false,
    save: useSaveHoliday(),
    async onSaved(_, holiday) {
      const isOver = holiday.to < today;
      const notice = notices.holiday(holiday);
      const tell = !isOver && (await notices.offer(t('holidays.added'), notice));
      onClose();
      if (tell) notices.compose(notice);
      if (isOver) toast.success(t('holidays.added'));
    },
  });

  // A holiday of one day stays one day long when that day is changed.
  useEffect(() => {
    let firstDay = getValues('from');
    return subscribe({
      name: 'from',
      formState: { values: true },
      callback({ values: { from, to } }) {
        const follows = to === firstDay && from !== firstDay;
        firstDay = from;
        if (follows) setValue('to', from);
      },
    });
  }, [subscribe, getValues, setValue]);

  return (
    <BottomSheet
      title={t('holidays.title')}
      subtitle={t('holidays.feesStay')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('holidays.save')} busy={busy} onPress={submit} />}
    >
      <ChoiceField
        control={control}
        name="batchId"
        label={t('holidays.scope')}
        look="segments"
        options={[
          { value: batch.id, label: t('holidays.batch') },
          { value: null, label: t('holidays.institute') },
        ]}
      />
      <DateField control={control} name="from" label={t('holidays.from')} />
      <DateField control={control} name="to" label={t('holidays.to')} />
      <TextField
        control={control}
        name="reason"
        label={t('holidays.reason')}
        placeholder={t('holidays.reasonPlaceholder')}
        onSubmit={submit}
        optional
      />
    </BottomSheet>
  );
}
