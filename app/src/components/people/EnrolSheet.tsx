import { addEnrolments, formatMoney, NO_MONEY, type Batch, type Book, type Id } from '@takhti/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, DateField, MoneyField, useToast } from '..';
import { useCommandForm, useSave, useToday } from '../../hooks';
import { BillingChoice } from './DuesPreview';
import { useBilling, type Billing } from './useBilling';

const schema = addEnrolments.payload.pick({ startDate: true, feeOverride: true });

interface EnrolSheetProps {
  book: Book;
  batch: Batch;
  studentIds: Id[];
  onClose: () => void;
  onEnrolled: () => void;
}

export function EnrolSheet({ book, batch, studentIds, onClose, onEnrolled }: EnrolSheetProps) {
  const { t } = useTranslation('people');
  const toast = useToast();
  const save = useSave();
  const who = { batchId: batch.id, studentIds };
  const count = studentIds.length;
  const form = useCommandForm({
    schema,
    guard: false,
    defaultValues: { startDate: useToday(), feeOverride: '' },
    async save(values) {
      const billFrom = await billing.billFrom();
      return billFrom === undefined ? undefined : save('enrolment.add', { ...who, ...values, billFrom });
    },
    onSaved() {
      toast.success(t('enrol.done', { count, batch: batch.name }));
      onEnrolled();
    },
  });
  const { control } = form;
  const [startDate, feeOverride] = useWatch({ control, name: ['startDate', 'feeOverride'] });
  const billing: Billing = useBilling(book, 'enrolment.add', { ...who, startDate, feeOverride });

  return (
    <BottomSheet
      title={t('enrol.into', { batch: batch.name })}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('enrol.confirm', { count })} busy={form.busy} onPress={form.submit} />}
    >
      <DateField
        control={control}
        name="startDate"
        label={t('enrol.startDate')}
        hint={t('form.joinDateHint')}
      />
      <MoneyField
        control={control}
        name="feeOverride"
        label={t('form.ownFee')}
        hint={t('form.ownFeeHint', { fee: formatMoney(batch.monthlyFee ?? NO_MONEY) })}
        optional
      />
      <BillingChoice billing={billing} />
    </BottomSheet>
  );
}
