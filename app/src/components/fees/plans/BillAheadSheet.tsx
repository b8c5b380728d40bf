import { addMonths, billAhead, LIMITS, monthAfter, monthOf } from '@takhti/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, MonthPicker } from '../..';
import { useBook, useCommandForm, useSave, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { EffectPreview } from '../EffectPreview';
import { FormSheet, useSheetEnding } from '../FormSheet';
import { usePreview } from '../usePreview';
import type { PayerSheetProps } from './payer';

export function BillAheadSheet({ payer, ...sheet }: PayerSheetProps) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const book = useBook();
  const save = useSave();
  const preview = usePreview();
  const thisMonth = monthOf(useToday());
  const form = useCommandForm({
    schema: billAhead.payload,
    defaultValues: { ...payer, through: monthAfter(thisMonth) },
    save: (values) => save('dues.billAhead', values),
    ...useSheetEnding(t('ahead.done'), sheet),
  });
  const through = useWatch({ control: form.control, name: 'through' });
  return (
    <FormSheet
      {...sheet}
      title={t('ahead.action')}
      form={form}
      action={t('ahead.confirm', { month: format.month(through) })}
    >
      <Field label={t('ahead.through')} error={form.formState.errors.through?.message}>
        <MonthPicker
          value={through}
          min={monthAfter(thisMonth)}
          max={addMonths(thisMonth, LIMITS.monthsAhead)}
          onChange={(month) => form.setValue('through', month)}
        />
      </Field>
      <EffectPreview outcome={preview(book, 'dues.billAhead', { ...payer, through })} />
    </FormSheet>
  );
}
