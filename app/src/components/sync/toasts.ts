import { differenceBy, noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '..';
import { useAttention, useServices } from '../../hooks';
import { dotted, useProblemText } from '../../locales';
import { idOf, type AttentionItem } from '../../store';
import { useItemWords } from './useItemWords';

/** Shows the error of an item at the moment that it is rolled back. */
export function useRefusalToasts() {
  const { t } = useTranslation('account');
  const toast = useToast();
  const problemText = useProblemText();
  const wordsFor = useItemWords();
  const { items } = useAttention();
  const known = useRef(items);

  const announce = useEffectEvent((item: AttentionItem) => {
    const { title, amount, about } = wordsFor(item);
    const what = dotted(title, amount, about);
    toast.error(t('attention.notSaved', { what }), { message: problemText(item.problem) });
  });

  useEffect(() => {
    const [fresh] = differenceBy(items, known.current, idOf);
    known.current = items;
    if (fresh) announce(fresh);
  }, [items]);
}

export function useNotices() {
  const { notifier } = useServices();
  const toast = useToast();
  useEffect(() => {
    // The app works the same without notices.
    void notifier?.register().catch(noop);
    return notifier?.onMessage(({ title, body }) => toast.info(title, { message: body }));
  }, [notifier, toast]);
}
