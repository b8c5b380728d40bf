import { addCharge } from '@takhti/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, MoneyField, NumberField, TextField } from '../..';
import { useBook, useCommandForm, useSave, useToday } from '../../../hooks';
import { EffectPreview } from '../EffectPreview';
import { FormSheet, useSheetEnding } from '../FormSheet';
import { usePreview } from '../usePreview';
import type { PayerSheetProps } from './payer';

export function ChargeSheet({ payer, ...sheet }: PayerSheetProps) {
  const { t } = useTranslation('fees');
  const book = useBook();
  const save = useSave();
  const preview = usePreview();
  const { control, ...form } = useCommandForm({
    schema: addCharge.payload,
    defaultValues: { ...payer, label: '', amount: '', instalments: 1, dueDate: useToday() },
    save: (values) => save('charge.add', values),
    ...useSheetEnding(t('charge.done'), sheet),
  });
  const values = useWatch({ control });
  return (
    <FormSheet {...sheet} title={t('charge.action')} form={form} action={t('charge.confirm')}>
      <TextField control={control} name="label" label={t('charge.label')} />
      <MoneyField control={control} name="amount" label={t(payer.batchId ? 'charge.amount' : 'amount')} />
      <NumberField control={control} name="instalments" label={t('charge.instalments')} />
      <DateField control={control} name="dueDate" label={t('charge.dueDate')} />
      <EffectPreview outcome={preview(book, 'charge.add', values)} />
    </FormSheet>
  );
}
