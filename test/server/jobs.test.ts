import { afterEach, beforeEach, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';

let api, owners;

beforeEach(async () => {
  api = await TestServer.start({ day: '2026-09-16' });
  owners = [await api.owner(), await api.owner()];
  for (const owner of owners) await owner.student('2026-09-16', [await owner.batch()]);
});
afterEach(() => api.stop());

async function duesOf(owner) {
  const { dues } = await api.book(owner);
  return [...dues.values()].map(({ month, amount }) => `${month} ${amount}`).sort();
}

it('bills every institute at midnight on the 1st in India, and only once', async () => {
  api.goTo('2026-09-30', '23:59');
  await api.runDueJobs();
  expect(await duesOf(owners[0])).toEqual(['2026-09 1000.00']);

  api.goTo('2026-10-01', '00:00');
  await Promise.all([api.runDueJobs(), api.runDueJobs()]);
  for (const owner of owners) expect(await duesOf(owner)).toEqual(['2026-09 1000.00', '2026-10 2000.00']);
});

it('catches up by itself on starting after downtime, in two processes at once', async () => {
  const start = () => TestServer.start({ database: api.database, day: '2026-11-03', worker: true });
  const processes = await Promise.all([start(), start()]);
  try {
    for (const owner of owners)
      await expect
        .poll(() => duesOf(owner), { timeout: 20_000 })
        .toEqual(['2026-09 1000.00', '2026-10 2000.00', '2026-11 2000.00']);
  } finally {
    await Promise.all(processes.map((it) => it.stop()));
  }
});
