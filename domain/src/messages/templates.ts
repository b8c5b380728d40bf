import { z } from 'zod';
import {
  bodyField,
  defineCommand,
  filled,
  read,
  Refusal,
  type Book,
  type Problem,
  type Reader,
} from '../core';
import { instituteOf } from '../institute/settings';
import { DEFAULT_TEMPLATES } from './defaultTemplates';
import { TEMPLATE_IDS, type TemplateId } from './rows';

const ABOUT_A_CLASS = ['student', 'batch', 'date', 'institute'] as const;
const OF_A_POST = ['title', 'body', 'due', ...ABOUT_A_CLASS] as const;

export const PLACEHOLDERS = {
  absent: ABOUT_A_CLASS,
  late: ABOUT_A_CLASS,
  correction: ['mark', ...ABOUT_A_CLASS],
  reminder: ['student', 'amount', 'due', 'details', 'upi', 'batch', 'date', 'institute'],
  receipt: ['student', 'amount', 'date', 'mode', 'receipt', 'details', 'balance', 'batch', 'institute'],
  notice: OF_A_POST,
  homework: OF_A_POST,
  result: ['marks', 'title', ...ABOUT_A_CLASS],
} as const satisfies Record<TemplateId, readonly string[]>;

export type Placeholder = (typeof PLACEHOLDERS)[TemplateId][number];
export type PlaceholderValues = Partial<Record<Placeholder, string>>;

/** Without these, a message would leave out the very thing that it is sent for. */
const ESSENTIAL: Partial<Record<TemplateId, Placeholder>> = {
  correction: 'mark',
  notice: 'body',
  homework: 'body',
  result: 'marks',
};

const PLACEHOLDER = /\{([^{}\n]*)\}/g;
const placeholdersIn = (text: string) => (text.match(PLACEHOLDER) ?? []).map((found) => found.slice(1, -1));

/** One pass, so braces inside a value stay as typed. A line whose placeholders are all empty is left out. */
export function fillTemplate(template: string, values: PlaceholderValues): string {
  const valueOf = (name: string) => values[name as Placeholder] ?? '';
  return template
    .split('\n')
    .filter((line) => {
      const names = placeholdersIn(line);
      return !names.length || names.some(valueOf);
    })
    .join('\n')
    .replace(PLACEHOLDER, (_, name: string) => valueOf(name))
    .trim();
}

export const templateText = (source: Book | Reader, id: TemplateId): string =>
  read(source).get('templates', id)?.text ?? DEFAULT_TEMPLATES[instituteOf(source).language][id];

export function templateProblem(id: TemplateId, text: string): Problem | null {
  const known: readonly string[] = PLACEHOLDERS[id];
  const used = placeholdersIn(text);
  const unknown = used.find((name) => !known.includes(name));
  if (unknown !== undefined)
    return { code: 'placeholderUnknown', field: 'text', values: { name: `{${unknown}}` } };
  const essential = ESSENTIAL[id];
  if (essential && used.filter((name) => name === essential).length !== 1)
    return { code: 'placeholderNeeded', field: 'text', values: { name: `{${essential}}` } };
  return null;
}

/** A null text goes back to the default. */
export const saveTemplate = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ id: z.enum(TEMPLATE_IDS), text: filled(bodyField).nullable() }),
  needs: ({ id }) => ({ templates: [{ id: [id] }] }),
  run(draft, { id, text }) {
    const problem = text && templateProblem(id, text);
    if (problem) throw new Refusal(problem);
    // A default that was saved unchanged still follows the institute's language.
    const isDefault = text === DEFAULT_TEMPLATES[instituteOf(draft).language][id];
    draft.put('templates', { id, text: isDefault ? null : text });
  },
});
