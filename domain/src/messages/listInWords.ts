import { compact, uniq } from 'es-toolkit';
import type { Language } from '../core';
import { MESSAGE_WORDS } from './defaultTemplates';

/** "A, B and C", each name once. Hermes has no `Intl.ListFormat`. */
export function listInWords(names: (string | undefined)[], language: Language): string {
  const items = uniq(compact(names));
  return compact([items.slice(0, -1).join(', '), items.at(-1)]).join(` ${MESSAGE_WORDS[language].and} `);
}
