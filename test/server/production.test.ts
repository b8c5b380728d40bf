import { dayOf, formatReceiptNo, receiptYearOf } from '@takhti/domain';
import { range, sortBy } from 'es-toolkit';
import pg from 'pg';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { TEST_LOGINS, testTokenFor } from '../../dev/testLogins';
import { Device } from '../faults/device';
import { ApiUser } from '../support/apiUser';
import { copyDatabase } from '../support/database';
import { TestServer } from '../support/testServer';
import { buildProduction, run, WEB_BUNDLE, WEB_PAGE } from './production';

const build = await buildProduction();
afterAll(() => build.remove());

const TEST_EMAILS = [...Object.values(TEST_LOGINS).map(({ email }) => email), 'anyone@example.com'];
const TEST_TOKENS = [...TEST_EMAILS, ...TEST_EMAILS.map(testTokenFor)];

// The production server has only the real clock.
const today = dayOf(Date.now());
const receipt = (serial) => formatReceiptNo(receiptYearOf(today), serial);

async function emptyDatabase() {
  const database = await copyDatabase('template0');
  onTestFinished(() => database.drop());
  return database;
}

describe('starting', () => {
  it('names every wrong setting, or the database that it cannot open', async () => {
    await expect(build.runToEnd({ PORT: 'eighty' }, 'server/main.js')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/DATABASE_URL: .*\nGOOGLE_CLIENT_IDS: .*\nPORT: .*\n$/),
    });
    const env = {
      DATABASE_URL: (await emptyDatabase()).url.replace('_test_', '_missing_'),
      GOOGLE_CLIENT_IDS: 'a.apps.googleusercontent.com',
    };
    await expect(build.runToEnd(env, 'server/main.js')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/takhti_missing_.*\n$/),
    });
  });

  it('migrates once when two copies start together, serves the app, and takes no test login', async () => {
    const database = await emptyDatabase();
    const servers = await Promise.all([build.start(database.url), build.start(database.url)]);
    const migrations = await database.query(
      'select count(*)::int from drizzle.__drizzle_migrations group by hash',
    );
    expect(new Set(migrations.map(({ count }) => count))).toEqual(new Set([1]));

    for (const { url } of servers)
      expect(await new ApiUser(url, Date.now).ok('GET', '/health')).toEqual({ ok: true });
    const visitor = new ApiUser(servers[0].url, Date.now);
    for (const path of ['/', '/app', '/app/', '/app/students/17'])
      expect(String(await visitor.ok('GET', path))).toBe(WEB_PAGE);
    expect(Object.fromEntries((await visitor.request('GET', `/app/${WEB_BUNDLE}`)).headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect((await visitor.request('GET', '/app/gone.js')).status).toBe(404);

    for (const idToken of TEST_TOKENS) {
      const { status, body } = await visitor.request('POST', '/auth/google', { idToken });
      expect([status, body.problem.code]).toEqual([401, 'signInRejected']);
    }
    for (const route of [
      'GET /sync',
      'POST /sync',
      'POST /payments',
      'GET /reports/student',
      'GET /reports/batch',
      'GET /analytics',
      'GET /dev/clock',
    ])
      expect((await visitor.request(...route.split(' '))).status, route).toBe(401);

    expect(await Promise.all([servers[0].stop('SIGTERM'), servers[1].stop('SIGINT')])).toEqual([0, 0]);
  });
});

/** A phone on the production server. It signed in through a test server, as Google is out of reach. */
async function phoneAtTheDesk() {
  const api = await TestServer.start();
  onTestFinished(() => api.stop());
  api.now = Date.now();
  const owner = await api.owner('owner@example.com');
  const students = [await owner.student(today, []), await owner.student(today, [], { name: 'Meera Nair' })];
  for (const studentId of students) await owner.do('openingBalance.add', { studentId, amount: '1000' });
  const options = { apiUrl: api.url, now: Date.now };
  const phone = await Device.signedIn('owner@example.com', options);

  async function serveFrom(database) {
    const server = await build.start(database.url);
    options.apiUrl = server.url;
    await phone.restart();
    return server;
  }
  return {
    phone,
    students,
    serveFrom,
    database: api.database,
    server: await serveFrom(api.database),
    pay: (amount, studentId = students[0]) =>
      phone.save('payment.record', { studentId, amount, date: today, mode: 'cash' }),
  };
}

const receiptsOn = ({ book }) =>
  sortBy([...book.payments.values()], ['amount']).map((it) => [Number(it.amount), it.receiptNo]);
const receiptsIn = async ({ query }) =>
  (await query('select amount::int, receipt_no from payments order by 1')).map(Object.values);

describe('in the middle of a push', () => {
  const ALL_FIVE = range(1, 6).map((amount) => [amount, receipt(amount)]);

  /** Five payments are on their way. Two are in, and the third has its number and waits on a row that is held. */
  async function stalledPush() {
    const desk = await phoneAtTheDesk();
    const { phone, students, database, pay } = desk;
    for (const amount of range(1, 6)) await pay(amount, students[amount === 3 ? 1 : 0]);
    const holder = new pg.Client(database.url);
    await holder.connect();
    await holder.query('begin');
    await holder.query('select from fee_dues where student_id = $1 for update', [students[1]]);
    const pushed = phone.client.sync();
    const blocked = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => database.query(blocked), { timeout: 20_000 }).toHaveLength(1);
    expect(await receiptsIn(database)).toEqual(ALL_FIVE.slice(0, 2));
    return { ...desk, pushed, release: () => holder.end() };
  }

  async function expectEachOnce({ phone, database }) {
    expect([phone.unsynced, phone.attention]).toEqual([0, []]);
    expect(receiptsOn(phone)).toEqual(ALL_FIVE);
    expect(await receiptsIn(database)).toEqual(ALL_FIVE);
    expect(await database.query('select sum(paid) from fee_dues')).toEqual([{ sum: '15.00' }]);
  }

  it('loses and doubles nothing when the server is killed', async () => {
    const desk = await stalledPush();
    await desk.server.stop('SIGKILL');
    await desk.release();
    expect([(await desk.pushed).ok, desk.phone.unsynced]).toEqual([false, 5]);

    await desk.serveFrom(desk.database);
    await desk.phone.sync();
    await expectEachOnce(desk);
  });

  it('outlives its database connections being cut, and carries on when the database is back', async () => {
    const desk = await stalledPush();
    await desk.database.whileDown(async () => {
      expect([(await desk.pushed).ok, desk.phone.unsynced]).toEqual([false, 5]);
      expect([(await desk.phone.client.sync()).ok, desk.phone.unsynced]).toEqual([false, 5]);
      expect((await fetch(`${desk.server.url}/health`)).status).toBe(503);
    });
    await desk.release();

    await desk.phone.sync();
    await expectEachOnce(desk);
    expect(await desk.server.stop('SIGTERM')).toBe(0);
  });

  it('finishes the push before it stops when asked to', async () => {
    const desk = await stalledPush();
    const [stopping, exited] = [desk.server.logs('Stopping'), desk.server.stop('SIGTERM')];
    await stopping;
    await desk.release();
    expect([(await desk.pushed).ok, await exited]).toEqual([true, 0]);
    await expectEachOnce(desk);
  });
});

it('recovers from a restore: the lost payment needs attention, and its number is never issued again', async () => {
  const { phone, pay, server, database, serveFrom } = await phoneAtTheDesk();
  await pay(1);
  await phone.sync();
  const backup = await run('pg_dump', ['--format=custom', database.url], { encoding: 'buffer' });
  const lostId = await pay(2);
  await phone.sync();
  await server.stop('SIGKILL');
  await pay(3);

  const restored = await emptyDatabase();
  const restoring = run('pg_restore', ['--no-owner', '--single-transaction', '--dbname', restored.url]);
  restoring.child.stdin.end(backup.stdout);
  await restoring;
  await build.runToEnd({ DATABASE_URL: restored.url }, 'server/skipReceipts.js', '200');
  await serveFrom(restored);

  await phone.sync();
  expect(phone.attention).toMatchObject([
    { command: { id: lostId }, problem: { code: 'paymentLost', values: { receiptNo: receipt(2) } } },
  ]);
  await phone.client.retry(lostId);
  await phone.sync();
  const expected = [
    [1, receipt(1)],
    [2, receipt(203)],
    [3, receipt(202)],
  ];
  expect([receiptsOn(phone), await receiptsIn(restored), phone.attention]).toEqual([expected, expected, []]);
});
