import { PREFERRED_CHANNELS, type Book, type Id, type studentForm } from '@takhti/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Card, ChoiceField, EmailField, PhoneField, SectionHeading, TextField } from '..';
import { FamilyNotice } from './FamilyNotice';

export type StudentValues = z.input<typeof studentForm>;

interface StudentFieldsProps {
  book: Book;
  /** The student being edited. */
  studentId?: Id;
  /** The batches and their dues, which stand between the needed contacts and the optional ones. */
  children: ReactNode;
}

export function StudentFields({ book, studentId, children }: StudentFieldsProps) {
  const { t } = useTranslation('people');
  const { control } = useFormContext<StudentValues>();
  const aName = { control, autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;
  return (
    <>
      <Card>
        <TextField {...aName} name="name" label={t('form.name')} autoFocus={!studentId} />
        <PhoneField control={control} name="parentPhone" label={t('form.parentPhone')} />
        <FamilyNotice book={book} studentId={studentId} />
        <TextField {...aName} name="parentName" label={t('form.parentName')} optional />
      </Card>
      {children}
      <SectionHeading title={t('form.reaching')} />
      <Card>
        <ChoiceField
          control={control}
          name="channel"
          look="segments"
          label={t('form.channel')}
          options={PREFERRED_CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
        />
        <EmailField
          control={control}
          name="parentEmail"
          label={t('form.parentEmail')}
          autoComplete="off"
          optional
          nullable
        />
        <PhoneField
          control={control}
          name="phone"
          label={t('form.phone')}
          hint={t('form.phoneHint')}
          optional
          nullable
        />
      </Card>
    </>
  );
}
