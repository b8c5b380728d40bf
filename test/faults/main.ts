import { mergeWith, range } from 'es-toolkit';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runSeed } from './runSeed';

const DEFAULTS = { from: 1, seeds: 500, steps: 200, jobs: availableParallelism() };

const { values } = parseArgs({
  options: Object.fromEntries(
    Object.entries(DEFAULTS).map(([name, value]) => [name, { type: 'string', default: String(value) }]),
  ),
});
const [from, seeds, steps, jobs] = Object.keys(DEFAULTS).map((name) => {
  if (!/^[1-9]\d*$/.test(values[name])) throw new Error(`--${name} takes a whole number above 0`);
  return Number(values[name]);
});

async function playSeed(seed) {
  const report = (error) => console.error(error.cause?.code === 'ERR_ASSERTION' ? error.message : error);
  process.send({ counts: await runSeed(seed, steps).catch(report) });
}

/** Deals the seeds out to copies of this program. */
async function playAll() {
  const waiting = range(from, from + seeds);
  const totals = {};
  let passed = 0;

  function startWorker() {
    const worker = fork(process.argv[1], process.argv.slice(2)).on('message', ({ counts }) => {
      mergeWith(totals, counts ?? {}, (sum = 0, count) => sum + count);
      if (counts && ++passed % 25 === 0) console.log(`${passed} seeds passed`);
      if (waiting.length) worker.send(waiting.shift());
      else worker.disconnect();
    });
    return once(worker, 'exit');
  }

  await Promise.all(range(Math.min(jobs, seeds)).map(startWorker));
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  console.log(`${passed} of ${seeds} seeds of ${steps} steps passed.`);
  process.exitCode = passed === seeds ? 0 : 1;
}

if (process.send) process.on('message', playSeed).send({});
else await playAll();
