// The dev entry has no Google button, and other tests only record links. These run the two modules by themselves.
import { expect, test } from '@playwright/test';
import { securityHeaders } from '@takhti/server/http/headers';
import { listen } from '@takhti/server/http/listen';
import { build } from 'esbuild';
import express from 'express';
import { join } from 'node:path';
import { REPOSITORY } from '../../dev/server/expoCli';

const GOOGLE_SCRIPT = 'https://accounts.google.com/gsi/client';
const WHATSAPP_LINK = 'https://wa.me/919000000001?text=Hi';

const PAGE_SCRIPT = `
  import { createRoot } from 'react-dom/client';
  import { googleSignIn } from './google/googleSignIn.web';
  import { links } from './links.web';
  const show = (text) => (document.querySelector('output').textContent = text);
  const { SignIn } = googleSignIn({ webClientId: location.search.slice(1) });
  createRoot(document.querySelector('main')).render(
    <>
      <SignIn busy={false} onToken={show} onError={show} />
      <button onClick={() => links.openURL('${WHATSAPP_LINK}').catch(() => show('blocked'))}>Send</button>
    </>,
  );`;

// Written from Google's reference. It shows that our side and our headers fit that, not that Google agrees.
const GOOGLE_STAND_IN = `
  let settings;
  window.google = { accounts: { id: {
    initialize: (given) => (settings = given),
    renderButton: (parent) => parent.replaceChildren(Object.assign(document.createElement('button'), {
      textContent: 'Sign in with Google',
      onclick: () => settings.callback({ credential: 'token for ' + settings.client_id }),
    })),
  } } };`;

const serveGoogle = (page) =>
  page.route(GOOGLE_SCRIPT, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: GOOGLE_STAND_IN }),
  );

let site;

test.beforeAll(async () => {
  const { outputFiles } = await build({
    stdin: { contents: PAGE_SCRIPT, loader: 'tsx', resolveDir: join(REPOSITORY, 'app/src/services') },
    jsx: 'automatic',
    bundle: true,
    write: false,
  });
  const app = express()
    .use(securityHeaders())
    .get('/page.js', (_, response) => response.type('js').send(outputFiles[0].text))
    .get('/', (_, response) =>
      response.send('<main></main><output></output><script src="/page.js"></script>'),
    );
  site = await listen(app, 0, '127.0.0.1');
});

test.afterAll(() => site.close());

test("Google's button loads under the server's headers and hands back its token", async ({ page }) => {
  await serveGoogle(page);
  await page.goto(`${site.url}/?our-client`);
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await expect(page.getByRole('status')).toHaveText('token for our-client');
});

test('says when Google cannot be reached, and draws the button on reconnecting', async ({
  page,
  context,
}) => {
  await page.route(GOOGLE_SCRIPT, (route) => route.abort());
  await page.goto(`${site.url}/?our-client`);
  await expect(page.getByRole('status')).toHaveText('unavailable');
  await context.setOffline(true);
  await serveGoogle(page);
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Sign in with Google' })).toBeVisible();
});

test('says when the build has no client id', async ({ page }) => {
  await page.goto(site.url);
  await expect(page.getByRole('status')).toHaveText('notConfigured');
});

test('WhatsApp opens in a new tab that has no hold on the app', async ({ page, context }) => {
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: 'A stand-in for WhatsApp' }));
  await page.goto(site.url);
  const [tab] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('button', { name: 'Send' }).click(),
  ]);
  await expect(tab).toHaveURL(WHATSAPP_LINK);
  expect(await tab.evaluate('window.opener === null')).toBe(true);
  await expect(page).toHaveURL(site.url);
});

test('a blocked tab is a failure, so that no message is marked sent', async ({ page }) => {
  await page.addInitScript('window.open = () => null');
  await page.goto(site.url);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('status')).toHaveText('blocked');
});
