import { findNamesake, type Book, type Id, type Student } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useDialog } from '..';

/** Resolves to whether saving should go on. */
export function useDuplicateCheck(book: Book, studentId?: Id) {
  const { t } = useTranslation('people');
  const dialog = useDialog();
  return async (details: Pick<Student, 'name' | 'parentPhone'>) => {
    const namesake = findNamesake(book, details, studentId);
    if (!namesake) return true;
    return dialog.confirm({
      tone: 'warning',
      title: t('form.duplicateTitle'),
      message: t('form.duplicate', { name: namesake.name }),
      confirmLabel: t('form.saveAnyway'),
    });
  };
}
