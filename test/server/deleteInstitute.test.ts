import { jobKeyOf, JOBS } from '@takhti/server/jobs/jobs';
import { afterAll, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';
import { plant } from './access/planted';
import { OURS, STAFF, TODAY } from './access/story';

const api = await TestServer.start({ day: TODAY });
afterAll(() => api.stop());
const { query, tablesHolding } = api.database;

it('needs the name typed exactly', async () => {
  const { owner, book, read } = await plant(api, OURS);
  const { status, body } = await owner.request('DELETE', '/institute', { name: OURS.name.toLowerCase() });
  expect([status, body.problem]).toEqual([422, { code: 'instituteNameMismatch', field: 'name' }]);
  expect(await read()).toEqual(book);
});

it('leaves no row or queued job, ends its sessions, and spares a neighbour with the same ids', async () => {
  const [doomed, neighbour] = [await plant(api, OURS), await plant(api, OURS)];
  for (const { instituteId, owner } of [doomed, neighbour]) {
    await owner.batch();
    for (const job of JOBS)
      await query('select graphile_worker.add_job($1, $2, job_key := $3)', [
        job.name,
        { instituteId },
        jobKeyOf(job, instituteId),
      ]);
  }
  const scoped = await query(
    `select table_name from information_schema.columns where column_name = 'institute_id'`,
  );
  const everyTable = [...scoped.map((it) => it.table_name), 'institutes', '_private_jobs'].sort();
  expect(await tablesHolding(doomed.instituteId)).toEqual(everyTable);
  const spared = await neighbour.read();

  await doomed.owner.ok('DELETE', '/institute', { name: ` ${OURS.name} ` });

  expect(await tablesHolding(doomed.instituteId)).toEqual([]);
  const statuses = await Promise.all(
    STAFF.map(async (who) => [who, (await doomed[who].request('GET', '/account')).status]),
  );
  expect(Object.fromEntries(statuses)).toEqual({
    owner: 401,
    partner: 401,
    assigned: 401,
    unassigned: 401,
    removed: 200,
  });
  expect(await tablesHolding(neighbour.instituteId)).toEqual(everyTable);
  expect(await neighbour.read()).toEqual(spared);
  expect((await neighbour.owner.pull(neighbour.firstCursor)).reset).toBe(false);
});
