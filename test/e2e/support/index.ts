import { test as base, expect } from '@playwright/test';
import { instantOf } from '@takhti/domain';
import { addDemoInstitute } from '../../../dev/demo/addDemoInstitute';
import { startDevServer, type DevServer } from '../../../dev/server/devServer';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { copyDatabase, createDatabase, type TestDatabase } from '../../support/database';
import { AppDriver } from './AppDriver';
import { Member } from './Member';
import { WEB_FOLDER } from './webExport';

export { expect };

/** Every test starts at 17:30 in India on this day: a Monday, and the 16th of a 30-day month. */
export const TODAY = '2026-11-16';
const START_TIME = '17:30';

type Fixtures = {
  /** Option: start from the demo institute instead of an empty database. */
  demo: boolean;
  /** Option: whether the server has a mail server. */
  email: boolean;
  database: TestDatabase;
  sql: TestDatabase['query'];
  server: DevServer;
  /** Of an empty institute, or of the demo institute. */
  owner: Member;
  signIn(email: string): Promise<Member>;
  phones: AppDriver[];
  /** Drives `page`. */
  app: AppDriver;
  newPhone(): Promise<AppDriver>;
  /** Moves the server and every phone to a day and time in India. It runs no jobs. */
  setClock(day: string, time?: string): Promise<void>;
};

async function makeDemoDatabase() {
  const database = await createDatabase();
  const server = await startDevServer({ databaseUrl: database.url });
  server.setClock(instantOf(TODAY, START_TIME));
  await addDemoInstitute(server).finally(server.close);
  return database;
}

export const test = base.extend<Fixtures, { demoDatabase(): Promise<TestDatabase> }>({
  demo: [false, { option: true }],
  email: [true, { option: true }],

  demoDatabase: [
    async ({}, use) => {
      let made: TestDatabase | undefined;
      await use(async () => (made ??= await makeDemoDatabase()));
      await made?.drop();
    },
    { scope: 'worker' },
  ],

  database: [
    async ({ demo, demoDatabase }, use) => {
      const database = demo ? await copyDatabase((await demoDatabase()).name) : await createDatabase();
      await use(database);
      await database.drop();
    },
    { timeout: 180_000 },
  ],

  sql: ({ database }, use) => use(database.query),

  async server({ database, email }, use) {
    const server = await startDevServer({ databaseUrl: database.url, webFolder: WEB_FOLDER, email });
    server.controls.showStrip = false;
    server.setClock(instantOf(TODAY, START_TIME));
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  signIn: ({ server }, use) => use((email) => Member.signedIn(server, email)),

  async owner({ signIn, demo }, use) {
    const owner = await signIn(TEST_LOGINS.owner.email);
    if (!demo)
      owner.account = await owner.ok('POST', '/institute', { name: 'Sunrise Classes', city: 'Pune' });
    await use(owner);
  },

  async phones({}, use) {
    const phones: AppDriver[] = [];
    await use(phones);
    expect(
      phones.flatMap((phone) => phone.errors),
      'errors on the page',
    ).toEqual([]);
  },

  app: [
    async ({ page, server, phones }, use) => {
      const app = await new AppDriver(page, server).watch();
      phones.push(app);
      await use(app);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    },
    { auto: true },
  ],

  async newPhone({ browser, server, phones, app }, use) {
    await use(async () => {
      const phone = await new AppDriver(await browser.newPage(), server).watch();
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) if (phone !== app) await phone.page.close();
  },

  setClock: ({ server, phones }, use) =>
    use(async (day, time = START_TIME) => {
      server.setClock(instantOf(day, time));
      for (const phone of phones) await phone.followControls();
    }),
});
