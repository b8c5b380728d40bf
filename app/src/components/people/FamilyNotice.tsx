import { familyOf, findNamesake, normalisePhone, type Book, type Id } from '@takhti/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import { useStack } from '../../navigation';
import type { StudentValues } from './StudentFields';

const PARENT_DETAILS = ['parentName', 'parentEmail', 'channel'] as const;

/** Once the parent's phone is a known one: a warning of a duplicate, or an offer of a sibling's details. */
export function FamilyNotice({ book, studentId }: { book: Book; studentId?: Id }) {
  const { t } = useTranslation('people');
  const stack = useStack();
  const { control, setValue, formState } = useFormContext<StudentValues>();
  const values = useWatch({ control });
  const parentPhone = normalisePhone(values.parentPhone ?? '');
  // While it saves, the new student is already in the book and would be their own duplicate.
  if (!parentPhone || formState.isSubmitting) return null;

  const namesake = findNamesake(book, { name: values.name ?? '', parentPhone }, studentId);
  if (namesake) {
    return (
      <Notice
        tone="warning"
        message={t(namesake.archived ? 'form.duplicateArchived' : 'form.duplicate', { name: namesake.name })}
        action={{
          label: t('form.openDuplicate'),
          onPress: () => stack.push('StudentDetail', { studentId: namesake.id }),
        }}
      />
    );
  }

  const siblings = familyOf(book, parentPhone).filter(({ id }) => id !== studentId);
  const source = siblings.find(({ parentName }) => parentName) ?? siblings[0];
  if (!source) return null;
  const offered = PARENT_DETAILS.filter((field) => source[field] && source[field] !== values[field]);
  const copy = () => offered.forEach((field) => setValue(field, source[field], { shouldDirty: true }));
  return (
    <Notice
      icon="people"
      message={t('form.family', { names: siblings.map(({ name }) => name).join(', ') })}
      action={offered.length ? { label: t('form.useParent'), onPress: copy } : undefined}
    />
  );
}
