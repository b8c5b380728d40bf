import type { Id } from '@takhti/domain';
import { useCallback } from 'react';
import { useStack } from '../../navigation';

/** Shows the count and a sample for one student's family, or for all who are overdue, and goes on to sending. */
export function useRemind() {
  const stack = useStack();
  return useCallback(
    (studentId?: Id) => stack.navigate('Remind', studentId ? { studentId } : undefined),
    [stack],
  );
}
