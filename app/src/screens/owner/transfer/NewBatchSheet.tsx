import { batchForm, type ProposedBatch } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Grid, MoneyField, TimeField, WeekdaysField } from '../../../components';
import { useCommandForm } from '../../../hooks';

interface NewBatchSheetProps {
  batch: ProposedBatch;
  onSet: (fields: Partial<ProposedBatch>) => void;
  onClose: () => void;
}

export function NewBatchSheet({ batch, onSet, onClose }: NewBatchSheetProps) {
  const { t } = useTranslation(['transfer', 'classes']);
  const { control, formState, submit } = useCommandForm({
    schema: batchForm,
    defaultValues: { ...batch, monthlyFee: batch.monthlyFee?.replace(/\.00$/, '') },
    guard: false,
    save: async () => ({ ok: true }),
    onSaved: (_, fields) => onSet(fields),
  });
  return (
    <BottomSheet
      title={batch.name}
      subtitle={t('totals.students', { count: batch.students })}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('confirm.setTimetable')} onPress={submit} />}
    >
      <WeekdaysField control={control} name="weekdays" label={t('classes:form.weekdays')} />
      <Grid>
        <TimeField control={control} name="startTime" label={t('classes:form.startTime')} />
        <TimeField control={control} name="endTime" label={t('classes:form.endTime')} />
      </Grid>
      <MoneyField
        control={control}
        name="monthlyFee"
        label={t('classes:form.fee')}
        hint={t('confirm.feeHint')}
        optional
      />
    </BottomSheet>
  );
}
