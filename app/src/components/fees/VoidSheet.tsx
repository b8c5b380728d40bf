import { voidPayment, type Payment } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Notice, TextField } from '..';
import { useCommandForm, useSave } from '../../hooks';
import { useFormat } from '../../locales';
import { FormSheet, useSheetEnding, type SheetProps } from './FormSheet';

export function VoidSheet({ payment, ...sheet }: SheetProps & { payment: Payment }) {
  const { t } = useTranslation('fees');
  const amount = useFormat().money(payment.amount);
  const save = useSave();
  const form = useCommandForm({
    schema: voidPayment.payload,
    defaultValues: { studentId: payment.studentId, paymentId: payment.id, reason: '' },
    save: (values) => save('payment.void', values),
    ...useSheetEnding(t('voiding.done'), sheet),
  });
  return (
    <FormSheet
      {...sheet}
      title={t('voiding.action')}
      form={form}
      action={t('voiding.confirm', { amount })}
      danger
    >
      <Notice tone="warning" message={t('voiding.warning', { amount })} />
      <TextField control={form.control} name="reason" label={t('reason')} onSubmit={form.submit} />
    </FormSheet>
  );
}
