import { addMonths, LIMITS, monthAfter, monthOf, skipMonth } from '@takhti/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, MonthPicker, Remote, TextField } from '../..';
import { useCommandForm, useSave, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { EffectPreview } from '../EffectPreview';
import { FormSheet, useSheetEnding } from '../FormSheet';
import { useMonthHistory } from '../useMonthHistory';
import { usePreview } from '../usePreview';
import type { PayerSheetProps } from './payer';

export function SkipSheet({ payer, ...sheet }: PayerSheetProps) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const save = useSave();
  const preview = usePreview();
  const thisMonth = monthOf(useToday());
  const form = useCommandForm({
    schema: skipMonth.payload,
    defaultValues: { ...payer, month: monthAfter(thisMonth), reason: '' },
    save: (values) => save('month.skip', values),
    ...useSheetEnding(t('skip.done'), sheet),
  });
  const month = useWatch({ control: form.control, name: 'month' });
  const history = useMonthHistory(month);
  // The sums do not depend on the reason, so they show before one is typed.
  const outcome = useMemo(
    () => preview(history.book, 'month.skip', { ...payer, month, reason: month }),
    [preview, history.book, payer, month],
  );
  return (
    <FormSheet
      {...sheet}
      title={t('skip.action')}
      form={form}
      action={t('skip.confirm', { month: format.month(month) })}
    >
      <Field label={t('skip.month')} hint={t('skip.explain')} error={form.formState.errors.month?.message}>
        <MonthPicker
          value={month}
          max={addMonths(thisMonth, LIMITS.monthsAhead)}
          onChange={(value) => form.setValue('month', value, { shouldValidate: true })}
        />
      </Field>
      <TextField control={form.control} name="reason" label={t('reason')} />
      <Remote compact state={history}>
        {() => <EffectPreview outcome={outcome} />}
      </Remote>
    </FormSheet>
  );
}
