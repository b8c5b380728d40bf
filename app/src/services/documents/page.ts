import type { HtmlDocument } from '../types';

export const PAGE_MARGIN_POINTS = 34;

/** Gives the page its paper size and margins. The rule comes first, so a document's own `@page` wins. */
export const withA4Page = ({ html, orientation = 'portrait' }: HtmlDocument): string =>
  html.replace('<head>', `<head><style>@page{size:A4 ${orientation};margin:${PAGE_MARGIN_POINTS}pt}</style>`);
