import { later, monthAfter, monthOf, NO_MONEY, setOwnFee, type Batch, type Enrolment } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { MoneyField, Notice } from '../..';
import { useCommandForm, useSave, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { asTyped } from '../fields';
import { FormSheet, useSheetEnding, type SheetProps } from '../FormSheet';

export function OwnFeeSheet({
  enrolment,
  batch,
  ...sheet
}: SheetProps & { enrolment: Enrolment; batch: Batch }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const save = useSave();
  const firstMonth = later(monthAfter(monthOf(useToday())), enrolment.nextBillMonth ?? '');
  const form = useCommandForm({
    schema: setOwnFee.payload,
    defaultValues: {
      studentId: enrolment.studentId,
      enrolmentId: enrolment.id,
      feeOverride: asTyped(enrolment.feeOverride ?? ''),
    },
    save: (values) => save('fee.setOwn', values),
    ...useSheetEnding(t('ownFee.done'), sheet),
  });
  return (
    <FormSheet {...sheet} title={t('ownFee.title')} form={form} action={t('ownFee.save')}>
      <MoneyField
        control={form.control}
        name="feeOverride"
        label={t('ownFee.field')}
        hint={t('ownFee.hint', { amount: format.money(batch.monthlyFee ?? NO_MONEY) })}
        onSubmit={form.submit}
      />
      <Notice message={t('ownFee.from', { month: format.month(firstMonth) })} />
    </FormSheet>
  );
}
