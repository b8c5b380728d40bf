import type { Book, Skip } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '../FormSheet';

/** A student, a batch or, with neither, everyone. */
export type Payer = Pick<Skip, 'studentId' | 'batchId'>;

export type PayerSheetProps = SheetProps & { payer: Payer };

export function usePayerName(book: Book) {
  const { t } = useTranslation('fees');
  return ({ studentId, batchId }: Payer): string => {
    if (studentId) return book.students.get(studentId)?.name ?? t('left');
    return book.batches.get(batchId ?? '')?.name ?? t('plans.everyone');
  };
}
