import { monthOf, type Month } from '@takhti/domain';
import { useHistory, useToday } from '../../hooks';

/** The book with all of a month's dues and payments. A phone holds them from this month on. */
export function useMonthHistory(month: Month | null) {
  const thisMonth = monthOf(useToday());
  return useHistory(month && month < thisMonth ? { of: 'month', month } : null);
}
