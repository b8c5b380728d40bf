import { createLogger } from '@takhti/server/logger';
import { mapValues } from 'es-toolkit';
import { TestServer } from '../support/testServer';
import {
  checkEdits,
  checkMarks,
  checkMoneyAddsUp,
  checkNothingLost,
  checkPayments,
  checkPhonesAgree,
} from './checks';
import { mendStorage, restart, STEPS } from './steps';
import { FIRST_DAY, World } from './world';

const WEIGHTS = mapValues(STEPS, ({ weight }) => weight);

async function play(world: World, steps: number) {
  const { dice, phones, server } = world;
  for (; world.step < steps; world.step++) {
    server.now += 1000 * (1 + dice.below(120));
    for (const each of phones) {
      each.line.connected = each.offlineUntil <= world.step;
      if (!each.device.dead) continue;
      world.count('killed');
      await restart(each);
    }
    const name = dice.weighted(WEIGHTS);
    world.count(name);
    await STEPS[name].run(world, dice.pick(phones));
  }
}

/** Every fault ends, whatever was stuck arrives, and each phone syncs until it has heard from the others. */
async function calmDown({ phones, server }: World) {
  for (const phone of phones) {
    mendStorage(phone);
    Object.assign(phone.line, { connected: true, faultRate: 0 });
    if (phone.device.dead) await restart(phone);
    await phone.device.client.sync();
    if (!phone.device.state.session.token) await phone.device.signIn(phone.email);
  }
  for (const { line } of phones) for (const request of line.stuck) await line.deliver(request);
  await server.runDueJobs();
  for (const { device, email } of phones) {
    await device.client.sync();
    await (device.state.session.token ? device.sync() : device.signIn(email));
  }
}

async function check(world: World) {
  const book = await world.server.book(world.office);
  checkNothingLost(world);
  checkPayments(world, book);
  checkMoneyAddsUp(book);
  checkEdits(world, book);
  checkMarks(world, book);
  await checkPhonesAgree(world);
  // What the phones stored must tell the same story as what they held in memory.
  for (const phone of world.phones) await restart(phone);
  checkNothingLost(world);
  await checkPhonesAgree(world);
}

/**
 * Plays one seed on a database of its own, and gives how often each thing happened. `sabotage` breaks
 * something beforehand, to show that the checks notice.
 */
export async function runSeed(seed: number, steps: number, sabotage?: (world: World) => unknown) {
  const server = await TestServer.start({
    day: FIRST_DAY,
    logger: createLogger(sabotage ? 'silent' : 'error'),
  });
  try {
    const world = await World.create(server, seed);
    await sabotage?.(world);
    await play(world, steps);
    await calmDown(world);
    await check(world);
    return {
      ...world.counts,
      refused: [...world.arrivals.values()].filter(({ verdict }) => !verdict.ok).length,
    };
  } catch (cause) {
    const again = `npm run test:faults -- --from ${seed} --seeds 1 --steps ${steps}`;
    throw new Error(`Seed ${seed} failed. ${cause.message}\nPlay it again with: ${again}`, { cause });
  } finally {
    await server.stop();
  }
}
