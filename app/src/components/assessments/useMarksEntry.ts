import { marksText, readMarks, type Id, type Test } from '@takhti/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDraft } from '../../hooks';

const NOTHING: Record<Id, string> = {};

/** What has been typed over a test's saved marks. It is kept as a draft until it is saved or discarded. */
export function useMarksEntry(test: Test) {
  const draft = useDraft<Record<Id, string>>(`marks/${test.id}`);
  const [typed, setTyped] = useState(draft.initial ?? NOTHING);
  const entry = useMemo(() => readMarks(test, typed), [test, typed]);
  const changes =
    Object.keys(entry.scores).length + entry.cleared.length + Object.keys(entry.problems).length;

  useEffect(() => {
    if (typed !== NOTHING) draft.write(typed);
  }, [draft, typed]);

  return {
    ...entry,
    changed: changes > 0,
    textOf: (studentId: Id) => typed[studentId] ?? marksText(test.scores[studentId]),
    type: useCallback(
      (studentId: Id, text: string) => setTyped((all) => ({ ...all, [studentId]: text })),
      [],
    ),
    discard() {
      draft.clear();
      setTyped(NOTHING);
    },
  };
}
