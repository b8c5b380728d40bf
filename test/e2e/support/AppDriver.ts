import { expect, type Page, type Route } from '@playwright/test';
import { mapValues } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { DevServer } from '../../../dev/server/devServer';
import { REPOSITORY } from '../../../dev/server/expoCli';
import type { ApiUser } from '../../support/apiUser';

const APP_FILES = '**/app/**';
const serveAnyway = async (route: Route) => route.fulfill({ response: await route.fetch() });

/** One phone: what a test does to the app that a user could not do through its screens. */
export class AppDriver {
  /** Every link that the app handed to WhatsApp, the SMS composer or the dialler. */
  readonly opened: string[] = [];
  /** Uncaught errors, and errors that the app logged. Any that is left fails the test. */
  readonly errors: string[] = [];
  readonly page: Page;
  private readonly server: DevServer;

  constructor(page: Page, server: DevServer) {
    this.page = page;
    this.server = server;
  }

  async watch() {
    const { page } = this;
    page.on('pageerror', (error) => this.errors.push(error.stack || error.message));
    page.on('console', (message) => {
      // Refused and offline requests are part of normal work, and Playwright's own scripts are
      // stopped by the sandbox of the frame that prints.
      const expected = /^(Failed to load resource|Blocked script execution)/.test(message.text());
      if (message.type() === 'error' && !expected) this.errors.push(message.text());
    });
    await page.exposeFunction('recordLink', (url: string) => this.opened.push(url));
    await page.addInitScript('window.open = (url) => (recordLink(url), {})');
    return this;
  }

  /** Starts the app with `user` signed in, at a screen's path under /app/, and waits for its first pull. */
  async open(user: ApiUser, path = '', { theme = 'system', language = 'en' } = {}) {
    const slices = {
      'takhti.session': { token: user.token, ...user.account },
      'takhti.preferences': { theme, language },
    };
    const items = mapValues(slices, (state) => JSON.stringify({ ...state, _persist: { version: 1 } }));
    await this.page.goto(`${this.server.url}/dev/mail`);
    await this.page.evaluate((items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    }, items);
    const pulled = user.account.member && this.page.waitForResponse(/\/sync\b/, { timeout: 45_000 });
    await Promise.all([pulled, this.goto(path)]);
  }

  /** Starts the app afresh, with whatever it has stored. With nothing stored, that is signed out. */
  async goto(path = '') {
    await this.page.goto(`${this.server.url}/app/${path}`);
  }

  /** The app's own files still load, as on a phone, so `page.reload()` is closing and reopening it. */
  async goOffline() {
    await this.page.route(APP_FILES, serveAnyway);
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
    await this.page.unroute(APP_FILES, serveAnyway);
  }

  /** Tells a running app of the server's clock and switches, which also makes it sync. */
  async followControls() {
    await this.page.evaluate((controls) => globalThis.applyDevControls?.(controls), this.server.controls);
  }

  async uninstallWhatsApp() {
    this.server.controls.whatsAppInstalled = false;
    await this.followControls();
  }

  /** Waits for the nth link that the app opened, and takes it apart. */
  async link(index = 0) {
    await expect.poll(() => this.opened.length).toBeGreaterThan(index);
    const url = this.opened[index];
    const [to, text = ''] = url.split(/[?&](?:text|body)=/);
    return { url, to, text: decodeURIComponent(text) };
  }

  /** The file that `act` makes the browser download. */
  async download(act: () => Promise<unknown>) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), act()]);
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }

  /** The HTML that was last sent to the print dialog. */
  async printed() {
    return (await this.page.locator('#print-frame').getAttribute('srcdoc')) ?? '';
  }

  /** Saves `screens/<name>.png`, which git ignores. */
  async screenshot(name: string) {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.screenshot({ path: join(REPOSITORY, 'screens', `${name}.png`), animations: 'disabled' });
  }
}
