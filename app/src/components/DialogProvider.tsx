import { noop } from 'es-toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogButton, type DialogProps, type DialogWords } from './Dialog';

type Ask = (question: Omit<DialogProps, 'onAnswer'>) => Promise<number | undefined>;

interface Outlets {
  question?: DialogProps;
  topmost?: string;
  register: (id: string) => () => void;
}

const AskContext = createContext<Ask>(() => Promise.reject(new Error('useDialog needs a DialogProvider')));
const OutletsContext = createContext<Outlets>({ register: () => noop });

export function DialogProvider({ children }: { children: ReactNode }) {
  const [[question], setQuestions] = useState<DialogProps[]>([]);
  const [[topmost], setOutlets] = useState<string[]>([]);

  const ask = useCallback<Ask>(
    (words) =>
      new Promise((resolve) => {
        const asked: DialogProps = {
          ...words,
          onAnswer(index) {
            setQuestions((waiting) => waiting.filter((other) => other !== asked));
            resolve(index);
          },
        };
        setQuestions((waiting) => [...waiting, asked]);
      }),
    [],
  );
  const register = useCallback((id: string) => {
    setOutlets((ids) => [id, ...ids]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, []);
  const outlets = useMemo(() => ({ question, topmost, register }), [question, topmost, register]);

  return (
    <AskContext value={ask}>
      <OutletsContext value={outlets}>{children}</OutletsContext>
      {question && !topmost && <Dialog {...question} />}
    </AskContext>
  );
}

/** iOS shows a second modal only from inside the first, so an open sheet draws the dialog. */
export function DialogOutlet() {
  const id = useId();
  const { question, topmost, register } = useContext(OutletsContext);
  useEffect(() => register(id), [id, register]);
  return question && topmost === id ? <Dialog {...question} /> : null;
}

export function useDialog() {
  const { t } = useTranslation();
  const ask = useContext(AskContext);
  return useMemo(() => {
    /** Resolves to false on cancelling. `confirmLabel` says what will happen. */
    async function confirm({ confirmLabel, ...words }: DialogWords & { confirmLabel: string }) {
      const variant = words.tone === 'danger' ? 'danger' : 'primary';
      return (await ask({ ...words, buttons: [{ label: confirmLabel, variant }] })) === 0;
    }
    return {
      confirm,
      confirmDiscard: () =>
        confirm({
          title: t('leave.title'),
          message: t('leave.message'),
          tone: 'danger',
          confirmLabel: t('leave.discard'),
          cancelLabel: t('leave.stay'),
        }),
      /** Resolves to the chosen value, or to undefined on cancelling. */
      async choose<const Value>({
        options,
        ...words
      }: DialogWords & { options: readonly (DialogButton & { value: Value })[] }) {
        const index = await ask({ ...words, buttons: options });
        return index === undefined ? undefined : options[index]?.value;
      },
      async alert(words: DialogWords) {
        await ask({ ...words, cancelLabel: null, buttons: [{ label: t('ok') }] });
      },
    };
  }, [ask, t]);
}
