import { memberName, type Batch, type PayloadOf } from '@takhti/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Grid, MoneyField, MultiChoiceField, TextField, TimeField, WeekdaysField } from '..';
import { useBook } from '../../hooks';

export const batchValues = (batch?: Batch) =>
  ({
    name: batch?.name ?? '',
    subject: batch?.subject ?? '',
    weekdays: batch?.weekdays ?? [],
    startTime: batch?.startTime ?? '',
    endTime: batch?.endTime ?? '',
    tutorIds: batch?.tutorIds ?? [],
    monthlyFee: batch?.monthlyFee?.replace(/\.00$/, '') ?? '',
  }) satisfies PayloadOf<'batch.create'>;

interface BatchFieldsProps {
  underTimetable?: ReactNode;
  underFee?: ReactNode;
}

/** Reads its form from a FormProvider. */
export function BatchFields({ underTimetable, underFee }: BatchFieldsProps) {
  const { t } = useTranslation('classes');
  const { control } = useFormContext<PayloadOf<'batch.create'>>();
  const staff = [...useBook().members.values()].filter(({ status }) => status !== 'removed');
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="subject"
          label={t('form.subject')}
          autoCapitalize="words"
          optional
        />
      </Card>
      <Card>
        <WeekdaysField control={control} name="weekdays" label={t('form.weekdays')} />
        <Grid>
          <TimeField control={control} name="startTime" label={t('form.startTime')} />
          <TimeField control={control} name="endTime" label={t('form.endTime')} />
        </Grid>
        {underTimetable}
      </Card>
      <Card>
        <MoneyField
          control={control}
          name="monthlyFee"
          label={t('form.fee')}
          hint={t('form.feeHint')}
          optional
        />
        {underFee}
        {staff.length > 1 && (
          <MultiChoiceField
            control={control}
            name="tutorIds"
            label={t('form.tutors')}
            hint={t('form.tutorsHint')}
            options={staff.map((member) => ({ value: member.id, label: memberName(member) }))}
            optional
          />
        )}
      </Card>
    </>
  );
}
