import { expect, onTestFinished, test } from 'vitest';
import { copyDatabase } from '../../test/support/database';
import { ensureDatabase } from './ensureDatabase';

test('creates a missing database, and leaves one that exists as it is', async () => {
  const database = await copyDatabase('template0');
  onTestFinished(database.drop);
  await database.drop();

  await ensureDatabase(database.url);
  await database.query('create table kept as select 1 as one');
  await ensureDatabase(database.url);
  expect(await database.query('select * from kept')).toEqual([{ one: 1 }]);
});
