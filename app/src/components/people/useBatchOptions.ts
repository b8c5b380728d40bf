import { byName } from '@takhti/domain';
import { useMemo } from 'react';
import { useBook } from '../../hooks';

/** The running batches, as choices. */
export function useBatchOptions() {
  const { batches } = useBook();
  return useMemo(
    () =>
      [...batches.values()]
        .filter((batch) => !batch.archived)
        .sort(byName)
        .map(({ id, name, subject }) => ({ value: id, label: name, hint: subject })),
    [batches],
  );
}
