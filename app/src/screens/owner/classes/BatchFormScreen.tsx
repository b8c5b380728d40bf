import { batchEdit, later, monthAfter, monthOf, type Batch } from '@takhti/domain';
import { xor } from 'es-toolkit';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Notice, Screen, useDialog, useLeaveGuard, useToast } from '../../../components';
import { BatchFields, batchValues } from '../../../components/classes/BatchFields';
import { BatchGone } from '../../../components/classes/BatchGone';
import { useBook, useCommandForm, useSave, useSaveOrTell, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useParams, useStack } from '../../../navigation';

function ArchiveButton({ batch, onArchived }: { batch: Batch; onArchived: () => void }) {
  const { t } = useTranslation(['classes', 'common']);
  const save = useSaveOrTell();
  const dialog = useDialog();
  const toast = useToast();

  async function archive() {
    const confirmed = await dialog.confirm({
      title: t('form.archiveTitle', { batch: batch.name }),
      message: t('form.archiveMessage'),
      tone: 'danger',
      icon: 'archive',
      confirmLabel: t('common:archive'),
    });
    if (!confirmed || !(await save('batch.archive', { batchId: batch.id })).ok) return;
    toast.success(t('form.archived', { batch: batch.name }));
    onArchived();
  }

  return (
    <Button
      label={t('form.archive')}
      icon="archive-outline"
      variant="secondary"
      tone="danger"
      onPress={archive}
    />
  );
}

function BatchForm({ batch }: { batch?: Batch }) {
  const { t } = useTranslation(['classes', 'common']);
  const format = useFormat();
  const today = useToday();
  const save = useSave();
  const toast = useToast();
  const stack = useStack();
  const form = useCommandForm({
    schema: batchEdit,
    defaultValues: { ...batchValues(batch), timetableFrom: later(today, batch?.timetableFrom ?? today) },
    guard: false,
    save: (values) =>
      batch ? save('batch.update', { ...values, batchId: batch.id }) : save('batch.create', values),
    onSaved({ id }, { name }) {
      toast.success(batch ? t('common:saved') : t('form.created', { batch: name }));
      if (batch) stack.goBack();
      else stack.replace('BatchDetail', { batchId: id });
    },
  });
  const { control, formState } = form;
  const allowLeaving = useLeaveGuard(formState);
  const [weekdays, startTime, endTime] = useWatch({ control, name: ['weekdays', 'startTime', 'endTime'] });
  const isRetimed =
    batch &&
    (startTime !== batch.startTime || endTime !== batch.endTime || xor(weekdays, batch.weekdays).length > 0);
  const isRepriced = batch && formState.dirtyFields.monthlyFee;

  return (
    <Screen
      title={t(batch ? 'form.editTitle' : 'form.newTitle')}
      subtitle={batch?.name}
      width="form"
      footer={
        <Button label={t(batch ? 'form.save' : 'form.create')} busy={form.busy} onPress={form.submit} />
      }
    >
      <FormProvider {...form}>
        <BatchFields
          underTimetable={
            isRetimed && (
              <DateField
                control={control}
                name="timetableFrom"
                label={t('form.timetableFrom')}
                hint={t('form.timetableFromHint')}
                min={today}
              />
            )
          }
          underFee={
            isRepriced && (
              <Notice message={t('form.feeChanged', { month: format.month(monthAfter(monthOf(today))) })} />
            )
          }
        />
      </FormProvider>
      {batch && (
        <ArchiveButton
          batch={batch}
          onArchived={() => {
            allowLeaving();
            stack.goBack();
          }}
        />
      )}
    </Screen>
  );
}

export function BatchFormScreen() {
  const { batchId } = useParams<'BatchForm'>();
  const batch = useBook().batches.get(batchId ?? '');
  return batchId && !batch ? <BatchGone /> : <BatchForm batch={batch} />;
}
