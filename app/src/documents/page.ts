import type { Language } from '@takhti/domain';
import type { HtmlDocument } from '../services/types';
import { html, type Html } from './html';

/** A document as its builder describes it. `useDocument` adds the fonts and hands it over. */
export interface Page extends Omit<HtmlDocument, 'html'> {
  language: Language;
  /** The document's own rules. Never users' text. */
  css: string;
  body: Html;
}

// Black on white, to spare a desk printer's ink.
const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 11pt/1.45 Inter, 'Noto Sans Devanagari', sans-serif; color: black; background: white; overflow-wrap: anywhere; }
  @media screen { body { max-width: 210mm; margin: auto; padding: 16px; } }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: .45em .6em; text-align: left; vertical-align: top; border-bottom: .5pt solid silver; }
  th:first-child, td:first-child { padding-left: 0; }
  th:last-child, td:last-child { padding-right: 0; }
  tr { break-inside: avoid; }
  thead th { border-bottom: 1pt solid black; }
  thead th, .capital { font-size: .78em; font-weight: 700; color: dimgray; }
  :lang(en) thead th, :lang(en) .capital { letter-spacing: .06em; text-transform: uppercase; }
  .muted { color: dimgray; }
  .figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .letterhead { display: flex; align-items: center; gap: .9em; padding-bottom: .9em; border-bottom: 2pt solid black; }
  .letterhead h1 { font-size: 1.5em; line-height: 1.25; }
  .monogram { flex: none; width: 2em; height: 2em; display: flex; align-items: center; justify-content: center;
    font-size: 1.6em; font-weight: 700; border: 1.5pt solid black; border-radius: .55em; }
`;

const keepPhoneWhole = (text: string) => text.replace(/(\d{5}) (\d{5})/, '$1\u00a0$2');

export const letterhead = (institute: string, contact: string): Html =>
  html`<header class="letterhead">
    <div class="monogram" aria-hidden="true">${[...institute][0]?.toUpperCase()}</div>
    <div>
      <h1>${institute}</h1>
      <p class="muted">${keepPhoneWhole(contact)}</p>
    </div>
  </header>`;

/** A whole page that loads nothing. */
export const renderPage = ({ name, language, css, body }: Page, fontCss: string): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${{ markup: `<style>${fontCss}${BASE_CSS}${css}</style>` }}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
