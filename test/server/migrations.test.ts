import { mapValues } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { copyDatabase, createDatabase } from '../support/database';
import { TestServer } from '../support/testServer';

const KEPT = new URL('../fixtures/databases/', import.meta.url);

const SHAPE = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable) as part
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conname from pg_constraint where connamespace = 'public'::regnamespace
  order by 1`;

it.each(readdirSync(KEPT))('opens a database from version %s whole', async (version) => {
  const read = (file) => readFileSync(new URL(`${version}/${file}`, KEPT), 'utf8');
  const { day, token, account, cursor, command, verdicts, removed, rows } = JSON.parse(read('contents.json'));
  const [database, fresh] = [await copyDatabase('template0'), await createDatabase()];
  onTestFinished(async () => void (await Promise.all([database.drop(), fresh.drop()])));
  await database.query(read('dump.sql'));

  const api = await TestServer.start({ database, day });
  onTestFinished(() => api.stop());
  const owner = Object.assign(api.signedOut(), { token, account });

  expect(await database.query(SHAPE)).toEqual(await fresh.query(SHAPE));
  const book = await api.book(owner);
  expect(mapValues(rows, (list, table) => list.map(({ id }) => book[table].get(id)))).toMatchObject(rows);
  // The session, the cursor, the verdict and the receipt counter all carry over.
  expect(await owner.push([command], cursor)).toMatchObject({ reset: false, verdicts, removed });
  const next = await owner.ok('POST', '/payments', { ...command.payload, id: randomUUID(), amount: '1' });
  expect(next.receiptNo).toBe(`R-${day.slice(0, 4)}-000${rows.payments.length + 1}`);
});
