import { escape } from 'es-toolkit';
import type { CaughtMail } from './mailCatcher';

const article = ({ from, to, subject, text }: CaughtMail) => `
  <article>
    <h2>${escape(subject)}</h2>
    <small>From ${escape(from)} to ${escape(to.join(', '))}</small>
    <p>${escape(text)}</p>
  </article>`;

export const mailPage = (inbox: CaughtMail[]): string => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width">
  <title>Caught mail</title>
  <style>
    :root { color-scheme: light dark; font: 15px/1.5 system-ui }
    body { max-width: 40rem; margin: auto; padding: 1rem }
    article { border-top: 1px solid GrayText }
    h2 { font-size: 1rem; margin-bottom: 0 }
    p { white-space: pre-wrap }
  </style>
  <h1>Caught mail</h1>
  <p>${inbox.length} since the dev server started, newest first. None has left this machine.</p>
  ${inbox.map(article).reverse().join('')}`;
