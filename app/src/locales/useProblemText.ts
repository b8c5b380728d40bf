import { isProblemCode, type Problem } from '@takhti/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Words a problem or a bare code. Any other text is taken as worded already. */
export function useProblemText() {
  const { t } = useTranslation('problems');
  return useCallback(
    (problem: Problem | string): string => {
      if (typeof problem !== 'string') return t(problem.code, { replace: problem.values });
      return isProblemCode(problem) ? t(problem) : problem;
    },
    [t],
  );
}
