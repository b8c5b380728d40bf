import { addDays, eachDay, instantOf, isOverdue, queueOf, sessionsOn } from '@takhti/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDatabase } from '../../test/support/database';
import { startDevServer } from '../server/devServer';
import { TEST_LOGINS } from '../testLogins';
import { addDemoInstitute } from './addDemoInstitute';
import { signInTo } from './Staff';

// A new day, month and year in India, and still the old ones in UTC.
const TODAY = '2027-01-01';

let database, server, ownersBook, tutorsBook;

beforeAll(async () => {
  database = await createDatabase();
  server = await startDevServer({ databaseUrl: database.url });
  server.setClock(instantOf(TODAY, '00:30'));
  await addDemoInstitute(server);
  ownersBook = await (await signInTo(server, TEST_LOGINS.owner.email)).freshBook();
  tutorsBook = await (await signInTo(server, TEST_LOGINS.tutor.email)).freshBook();
}, 180_000);

afterAll(async () => {
  await server?.close();
  await database?.drop();
});

test('the owner and the tutor each have a class to mark, on every day of the week', () => {
  for (const book of [ownersBook, tutorsBook]) {
    for (const day of eachDay(TODAY, addDays(TODAY, 6))) {
      const sessions = [...book.batches.values()].flatMap((batch) => sessionsOn(book, batch, day));
      expect(
        sessions.map(({ status }) => status),
        day,
      ).toContain('scheduled');
    }
  }
  expect(tutorsBook.batches.size).toBeLessThan(ownersBook.batches.size);
});

test('this month is billed, and some families are in arrears', () => {
  const dues = [...ownersBook.dues.values()];
  expect(dues.filter(({ month }) => month === '2027-01').length).toBeGreaterThan(ownersBook.students.size);
  expect(dues.filter((due) => isOverdue(due, TODAY)).length).toBeGreaterThan(5);
});

test('there are marked tests and recent posts', () => {
  expect([...ownersBook.tests.values()].flatMap(({ scores }) => Object.keys(scores)).length).toBeGreaterThan(
    50,
  );
  expect(ownersBook.posts.size).toBeGreaterThan(5);
});

test('a few messages wait, not four months of them', () => {
  const { whatsApp, stuck } = queueOf(ownersBook, true);
  expect(whatsApp.length).toBeGreaterThan(0);
  expect(whatsApp.length).toBeLessThan(20);
  expect(stuck).toEqual([]);
});

test('its mail goes to example.com alone', () => {
  const domains = server.mail.inbox.flatMap(({ to }) => to).map((address) => address.split('@')[1]);
  expect(new Set(domains)).toEqual(new Set(['example.com']));
});
