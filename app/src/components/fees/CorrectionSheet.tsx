import { giveConcession, remainingOf, type Due } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyField, Segments, TextField } from '..';
import { useCommandForm, useSave } from '../../hooks';
import { useFormat } from '../../locales';
import { FormSheet, useSheetEnding, type SheetProps } from './FormSheet';

export function CorrectionSheet({ due, ...sheet }: SheetProps & { due: Due }) {
  const { t } = useTranslation('fees');
  const rest = useFormat().money(remainingOf(due));
  const save = useSave();
  const [waiving, setWaiving] = useState(false);
  const form = useCommandForm({
    schema: giveConcession.payload,
    defaultValues: { studentId: due.studentId, dueId: due.id, amount: '', reason: '' },
    save: ({ amount, ...about }) =>
      waiving ? save('due.waive', about) : save('due.concede', { ...about, amount }),
    ...useSheetEnding(t('correction.done'), sheet),
  });
  return (
    <FormSheet
      {...sheet}
      title={t('correction.title')}
      form={form}
      action={waiving ? t('correction.confirmWaive', { amount: rest }) : t('correction.give')}
    >
      <Segments
        role="radio"
        label={t('correction.title')}
        options={[
          { value: false, label: t('correction.concession') },
          { value: true, label: t('correction.waive') },
        ]}
        value={waiving}
        onChange={(value) => {
          setWaiving(value);
          form.setValue('amount', value ? remainingOf(due) : '');
        }}
      />
      <DetailRow label={t('status.pending')} value={rest} />
      {!waiving && <MoneyField control={form.control} name="amount" label={t('correction.amount')} />}
      <TextField control={form.control} name="reason" label={t('reason')} onSubmit={form.submit} />
    </FormSheet>
  );
}
