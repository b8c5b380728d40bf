import { addOpeningBalance } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '../..';
import { useCommandForm, useSave } from '../../../hooks';
import { FormSheet, useSheetEnding } from '../FormSheet';
import type { PayerSheetProps } from './payer';

export function OpeningBalanceSheet({ payer, ...sheet }: PayerSheetProps) {
  const { t } = useTranslation('fees');
  const save = useSave();
  const form = useCommandForm({
    schema: addOpeningBalance.payload,
    defaultValues: { studentId: payer.studentId ?? '', amount: '' },
    save: (values) => save('openingBalance.add', values),
    ...useSheetEnding(t('opening.done'), sheet),
  });
  return (
    <FormSheet {...sheet} title={t('openingBalance')} form={form} action={t('opening.action')}>
      <MoneyField
        control={form.control}
        name="amount"
        label={t('amount')}
        hint={t('opening.explain')}
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
