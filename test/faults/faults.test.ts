import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { OUTBOX_PREFIX } from '../../app/src/store/outbox';
import { runSeed } from './runSeed';

const STEPS = 200;

vi.setConfig({ testTimeout: 240_000 });

async function playSome(sabotage) {
  for (const seed of range(1, 6)) await runSeed(seed, STEPS, sabotage);
}

test.each([1, 2, 3])('nothing is lost or doubled under seed %i', async (seed) => {
  const counts = await runSeed(seed, STEPS);
  expect(counts.saved).toBeGreaterThan(20);
});

test('the run catches a server that does not recognise a replay', async () => {
  const forgetVerdicts = ({ server }) =>
    server.database.query(`
      create function forget() returns trigger language plpgsql as 'begin return null; end';
      create trigger forget before insert on verdicts for each row execute function forget()`);
  await expect(playSome(forgetVerdicts)).rejects.toThrow(/^Seed \d failed\. Doubled/);
});

test('the run catches an outbox that does not survive a 401', async () => {
  const wipeAtSignOut = ({ phones }) => {
    for (const { line, device } of phones) {
      const { items } = device.disk;
      line.onSignedOut = () => items.forEach((_, key) => key.startsWith(OUTBOX_PREFIX) && items.delete(key));
    }
  };
  await expect(playSome(wipeAtSignOut)).rejects.toThrow(/^Seed \d failed\. Lost/);
});
