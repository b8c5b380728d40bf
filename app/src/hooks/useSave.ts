import { useCallback } from 'react';
import type { Failure } from '../api';
import { useToast } from '../components';
import { useProblemText } from '../locales';
import type { Save } from '../store';
import { useClient } from '../store/device/ClientProvider';

/** Daily work resolves once it is stored on the phone, and administration once the server has answered. */
export const useSave = (): Save => useClient().save;

/** Passes a result through, and shows its problem as a toast if it has one. */
export function useTell() {
  const toast = useToast();
  const problemText = useProblemText();
  return useCallback(
    <Outcome extends { ok: true } | Failure>(result: Outcome): Outcome => {
      if (!result.ok) toast.error(problemText(result.problem));
      return result;
    },
    [toast, problemText],
  );
}

/** `useSave` for a button with no form, where a refusal has no field to go on. */
export function useSaveOrTell(): Save {
  const save = useSave();
  const tell = useTell();
  return useCallback<Save>((type, payload, options) => save(type, payload, options).then(tell), [save, tell]);
}
