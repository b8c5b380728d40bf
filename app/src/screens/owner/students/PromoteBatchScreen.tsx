import {
  addDays,
  filterDirectory,
  firstDayOf,
  isStayingIn,
  monthAfter,
  monthOf,
  promoteBatch,
  type Batch,
} from '@takhti/domain';
import { difference } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateField,
  EmptyState,
  Notice,
  Screen,
  SwitchField,
  useDialog,
  useLeaveGuard,
  useToast,
} from '../../../components';
import { BatchFields, batchValues } from '../../../components/classes/BatchFields';
import { BatchGone } from '../../../components/classes/BatchGone';
import { StudentChecklist } from '../../../components/people/StudentChecklist';
import { useBook, useCommandForm, useSave, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useParams, useStack } from '../../../navigation';

function Promotion({ batch }: { batch: Batch }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const stack = useStack();
  const dialog = useDialog();
  const toast = useToast();
  const save = useSave();
  const book = useBook();
  const today = useToday();
  const [step, setStep] = useState<'students' | 'batch'>('students');
  const listings = useMemo(
    () => filterDirectory(book, { batchId: batch.id }, today),
    [book, batch.id, today],
  );
  const everyone = listings.map(({ student }) => student.id);
  const [leaverIds, setLeaverIds] = useState(() => everyone.filter((id) => !isStayingIn(book, batch.id, id)));
  const [ticksChanged, setTicksChanged] = useState(false);
  const studentIds = difference(everyone, leaverIds);
  const counts = { staying: studentIds.length, leaving: everyone.length - studentIds.length };
  const comingFirst = firstDayOf(monthAfter(monthOf(addDays(today, -1))));

  const form = useCommandForm({
    schema: promoteBatch.payload,
    guard: false,
    defaultValues: {
      ...batchValues(batch),
      name: '',
      fromBatchId: batch.id,
      startDate: comingFirst,
      studentIds: [],
      keepOwnFees: true,
    },
    async save(values) {
      const recap = t('promote.recap', { ...counts, date: format.day(values.startDate) });
      const sure = await dialog.confirm({
        title: t('promote.question', { from: batch.name, to: values.name }),
        message:
          values.startDate > today ? `${recap} ${t('promote.archiveLater', { batch: batch.name })}` : recap,
        confirmLabel: t('promote.confirm'),
      });
      return sure ? save('batch.promote', { ...values, studentIds }) : undefined;
    },
    onSaved({ id }, { name }) {
      toast.success(t('promote.done', { batch: name }));
      stack.popTo('BatchDetail', { batchId: id });
    },
  });
  useLeaveGuard({ isDirty: form.formState.isDirty || ticksChanged, isSubmitting: form.busy });
  const frame = {
    title: t('promote.title', { batch: batch.name }),
    subtitle: t(`promote.steps.${step}`),
    width: 'form',
  } as const;

  if (step === 'students') {
    return (
      <Screen
        {...frame}
        scroll={false}
        footer={
          <Button label={t('enrol.next', { count: studentIds.length })} onPress={() => setStep('batch')} />
        }
      >
        <StudentChecklist
          listings={listings}
          chosen={studentIds}
          onChange={(chosen) => {
            setLeaverIds(difference(everyone, chosen));
            setTicksChanged(true);
          }}
          header={<Notice message={t('promote.untick')} />}
          empty={
            <EmptyState icon="people-outline" title={t('promote.nobody')} message={t('promote.nobodyHint')} />
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      onBack={() => setStep('students')}
      footer={
        <Button
          label={t('promote.submit', { count: studentIds.length })}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <FormProvider {...form}>
        <BatchFields />
      </FormProvider>
      <Card>
        <DateField
          control={form.control}
          name="startDate"
          label={t('promote.startDate')}
          hint={t('promote.startDateHint', { batch: batch.name })}
        />
        <SwitchField
          control={form.control}
          name="keepOwnFees"
          label={t('promote.keepOwnFees')}
          hint={t('promote.keepOwnFeesHint')}
        />
      </Card>
    </Screen>
  );
}

export function PromoteBatchScreen() {
  const batch = useBook().batches.get(useParams<'PromoteBatch'>().batchId);
  return batch ? <Promotion batch={batch} /> : <BatchGone />;
}
