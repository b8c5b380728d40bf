import { monthOf, NO_MONEY, type Book, type Month, type PayloadOf } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '..';
import { useToday } from '../../hooks';
import { useFormat } from '../../locales';
import { useFeeEffect } from './useFeeEffect';

const STARTS = ['start', 'thisMonth'] as const;

/** The dues of an admission, and the question that one dated before this month raises. */
export function useBilling<Type extends 'student.create' | 'enrolment.add'>(
  book: Book,
  type: Type,
  payload: PayloadOf<Type>,
) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const dialog = useDialog();
  const [choice, choose] = useState<(typeof STARTS)[number]>();
  const firstMonths = { start: null, thisMonth: monthOf(useToday()) };
  const effects = {
    start: useFeeEffect(book, type, { ...payload, billFrom: firstMonths.start }),
    thisMonth: useFeeEffect(book, type, { ...payload, billFrom: firstMonths.thisMonth }),
  };
  const asks = !!effects.thisMonth && effects.start?.total !== effects.thisMonth.total;
  const options = STARTS.filter((start) => asks && effects[start]).map((value) => ({
    value,
    label: t(`billing.${value}`, { amount: format.money(effects[value]?.total ?? NO_MONEY) }),
  }));

  /** The first month to bill, asked for now if it has not been chosen. Undefined when the owner backs out. */
  async function billFrom(): Promise<Month | null | undefined> {
    if (!asks) return null;
    const answer =
      choice ?? (await dialog.choose({ title: t('billing.question'), message: t('billing.why'), options }));
    choose(answer);
    return answer && firstMonths[answer];
  }

  return { effect: effects[choice ?? 'start'] ?? effects.thisMonth, options, choice, choose, billFrom };
}

export type Billing = ReturnType<typeof useBilling>;
