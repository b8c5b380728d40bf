import { formatMoney, NO_MONEY, type Batch } from '@takhti/domain';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, MoneyField } from '..';
import type { StudentValues } from './StudentFields';

/** Folded away at first, since most students pay the batch's fee. */
export function OwnFees({ batches }: { batches: Batch[] }) {
  const { t } = useTranslation('people');
  const { control } = useFormContext<StudentValues>();
  const [open, setOpen] = useState(false);
  if (!batches.length) return null;
  if (!open)
    return (
      <Button
        small
        variant="secondary"
        icon="pricetag-outline"
        label={t('form.setOwnFee')}
        onPress={() => setOpen(true)}
      />
    );
  return batches.map(({ id, name, monthlyFee }) => (
    <MoneyField
      key={id}
      control={control}
      name={`ownFees.${id}`}
      label={t('form.ownFeeIn', { batch: name })}
      hint={t('form.ownFeeHint', { fee: formatMoney(monthlyFee ?? NO_MONEY) })}
      optional
    />
  ));
}
