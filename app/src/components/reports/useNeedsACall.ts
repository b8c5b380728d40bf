import { needsACall, trendFrom } from '@takhti/domain';
import { useMemo } from 'react';
import { useHistory, useToday } from '../../hooks';

/** The phone has the recent sheets already. Only earlier tests, to compare marks with, are fetched. */
export function useNeedsACall() {
  const today = useToday();
  const history = useHistory({ of: 'tests', from: trendFrom(today), to: today });
  const { data: book } = history;
  return { ...history, data: useMemo(() => book && needsACall(book, today), [book, today]) };
}
