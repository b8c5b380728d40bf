import type { Id, Mark, SheetLine, TappedMarks } from '@takhti/domain';
import { omit } from 'es-toolkit';
import { useMemo } from 'react';
import { useDraft, useHasDraft, type StoredDraft } from '../../hooks';

const draftName = (sessionId: Id) => `sheet/${sessionId}`;

function createTaps(stored: StoredDraft<TappedMarks>) {
  let marks = stored.initial ?? {};
  const listeners = new Set<() => void>();
  const any = () => Object.keys(marks).length > 0;

  function replace(next: TappedMarks) {
    marks = next;
    if (any()) stored.write(marks);
    else stored.clear();
    for (const listener of listeners) listener();
  }

  return {
    any,
    all: () => marks,
    /** Whether the sheet opened with marks that were never saved. */
    wasResumed: any(),
    /** A line brought back to how it began counts as untouched, and overrules nobody. */
    set: ({ student, mark: before }: SheetLine, mark: Mark | null) =>
      replace(mark && mark !== before ? { ...marks, [student.id]: mark } : omit(marks, [student.id])),
    clear: () => replace({}),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Taps = ReturnType<typeof createTaps>;

/** A sheet's unsaved marks. They live outside React, so that a tap redraws only what listens for it. */
export function useTaps(sessionId: Id): Taps {
  const stored = useDraft<TappedMarks>(draftName(sessionId));
  return useMemo(() => createTaps(stored), [stored]);
}

export const useHasUnsavedMarks = (sessionId: Id) => useHasDraft(draftName(sessionId));
