import { escape } from 'es-toolkit';

/** Markup that is safe to place in a page as it is. */
export interface Html {
  readonly markup: string;
}

export type HtmlPart = Html | string | number | false | null | undefined | readonly HtmlPart[];

function write(part: HtmlPart): string {
  if (part === null || part === undefined || part === false) return '';
  if (typeof part !== 'object') return escape(String(part));
  return 'markup' in part ? part.markup : part.map(write).join('');
}

/** Escapes every value, except what another `html` made. Attribute values must be in quotes. */
export const html = (strings: TemplateStringsArray, ...parts: HtmlPart[]): Html => ({
  markup: strings.map((text, index) => text + write(parts[index])).join(''),
});
