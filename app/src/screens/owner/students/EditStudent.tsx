import { placesOf, studentEdit, studentForm, type Book, type Student } from '@takhti/domain';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateField,
  MultiChoiceField,
  Screen,
  SectionHeading,
  useToast,
} from '../../../components';
import { useCommandForm, useSave, useToday } from '../../../hooks';
import { useStack } from '../../../navigation';
import { DuesPreview } from '../../../components/people/DuesPreview';
import { StudentFields } from '../../../components/people/StudentFields';
import { useBatchOptions } from '../../../components/people/useBatchOptions';
import { useDuplicateCheck } from '../../../components/people/useDuplicateCheck';
import { useFeeEffect } from '../../../components/people/useFeeEffect';

export function EditStudent({ book, student }: { book: Book; student: Student }) {
  const { t } = useTranslation(['people', 'common']);
  const stack = useStack();
  const toast = useToast();
  const save = useSave();
  const today = useToday();
  const batchOptions = useBatchOptions();
  const acceptDuplicate = useDuplicateCheck(book, student.id);
  const [before] = useState(() => ({
    ...student,
    batchIds: placesOf(book, student.id, today).flatMap(({ batch, enrolment }) =>
      enrolment.endDate ? [] : batch.id,
    ),
  }));

  const form = useCommandForm({
    schema: studentForm,
    defaultValues: before,
    async save(values) {
      const edit = studentEdit(student.id, before, values);
      if ((edit.name ?? edit.parentPhone) && !(await acceptDuplicate(values))) return;
      return save('student.update', edit);
    },
    onSaved() {
      toast.success(t('common:saved'));
      stack.goBack();
    },
  });
  const { control } = form;
  const batchIds = useWatch({ control, name: 'batchIds' }) ?? [];
  const effect = useFeeEffect(
    book,
    'student.update',
    studentEdit(student.id, before, { ...before, batchIds }),
  );

  return (
    <Screen
      title={t('form.edit')}
      subtitle={student.name}
      width="form"
      footer={
        <Button
          label={t('saveChanges')}
          busy={form.busy}
          onPress={form.formState.isDirty ? form.submit : stack.goBack}
        />
      }
    >
      <FormProvider {...form}>
        <StudentFields book={book} studentId={student.id}>
          <SectionHeading title={t('form.admission')} />
          <Card>
            {!student.archived && batchOptions.length > 0 && (
              <MultiChoiceField
                control={control}
                name="batchIds"
                label={t('batches')}
                hint={t('form.batchesFromToday')}
                options={batchOptions}
              />
            )}
            <DateField
              control={control}
              name="joinDate"
              label={t('form.joinDate')}
              hint={t('form.joinDateOnly')}
            />
          </Card>
          <DuesPreview effect={effect} />
        </StudentFields>
      </FormProvider>
    </Screen>
  );
}
