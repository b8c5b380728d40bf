import { nameKey } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** A list this long gets a search box. */
export const SEARCH_FROM = 9;

/** `box` goes to a SearchBox. */
export function useSearch() {
  const [value, onChange] = useState('');
  const wanted = nameKey(value);
  return {
    box: { value, onChange },
    matches: (...texts: string[]) => !wanted || nameKey(texts.join(' ')).includes(wanted),
  };
}

export function NoMatch() {
  const { t } = useTranslation();
  return <EmptyState compact icon="search" title={t('noMatch')} message={t('noMatchHint')} />;
}
