import { DAY_MS, MINUTE_MS } from '@takhti/domain';
import { setTimeout as sleep } from 'node:timers/promises';
import { Dice } from './dice';
import { attend, doWork } from './work';
import { untilKilled, type Phone, type World } from './world';

const SLOW_STORAGE_MS = 2;

export function mendStorage({ device: { disk } }: Phone): void {
  Object.assign(disk, { full: false, unreadable: () => false, delay: async () => {}, writesLeft: Infinity });
}

export async function restart(phone: Phone): Promise<void> {
  do await untilKilled(phone, phone.device.restart());
  while (phone.device.dead);
}

/** Signs in if need be and syncs. As in the app, the cache is stored a little later, if the app lives that long. */
async function sync({ dice }: World, phone: Phone): Promise<void> {
  const { client, state, dead } = phone.device;
  if (dead) return;
  if (!state.session.token) await untilKilled(phone, client.signIn(phone.email));
  await untilKilled(phone, client.sync());
  if (dice.percent(75)) await untilKilled(phone, client.checkpoint());
}

async function passTime(world: World, duration: number): Promise<void> {
  world.server.now += duration;
  if (world.dice.percent(60)) await world.server.runDueJobs();
}

export const STEPS: Record<string, { weight: number; run(world: World, phone: Phone): unknown }> = {
  work: { weight: 90, run: doWork },
  sync: { weight: 40, run: sync },
  attend: { weight: 6, run: attend },
  restart: { weight: 6, run: (_, phone) => restart(phone) },
  hoursPass: { weight: 3, run: (world) => passTime(world, world.dice.below(12 * 60) * MINUTE_MS) },

  workDuringSync: {
    weight: 10,
    async run(world, phone) {
      const other = world.dice.pick(world.phones.filter((it) => it !== phone));
      let own: Promise<void> | undefined;
      phone.line.meanwhile = async () => {
        await doWork(world, other);
        await sync(world, other);
        // Not awaited here, since administration waits for the sync that is under way.
        own = doWork(world, phone);
      };
      await untilKilled(phone, phone.device.client.sync());
      phone.line.meanwhile = undefined;
      await own;
    },
  },
  stuckRequestArrives: {
    weight: 8,
    async run({ dice }, { line }) {
      const [request] = line.stuck.splice(dice.below(line.stuck.length || 1), 1);
      if (request) await line.deliver(request);
    },
  },

  killBetweenWrites: { weight: 8, run: ({ dice }, { device }) => (device.disk.writesLeft = dice.below(12)) },
  storageFull: { weight: 2, run: (_, { device }) => (device.disk.full = true) },
  storageSlow: { weight: 1, run: (_, { device }) => (device.disk.delay = () => sleep(SLOW_STORAGE_MS)) },
  storageUnreadable: {
    weight: 3,
    async run({ dice, step }, phone) {
      const share = dice.pick([10, 30, 100]);
      phone.device.disk.unreadable = (key) => new Dice(`${step}/${key.split('.').at(-1)}`).percent(share);
      await restart(phone);
    },
  },
  storageMends: { weight: 14, run: (_, phone) => mendStorage(phone) },

  clockADayOff: { weight: 3, run: ({ dice }, { device }) => (device.skew = dice.pick([-DAY_MS, 0, DAY_MS])) },
  sessionRevoked: {
    weight: 3,
    run: ({ server }, { email }) =>
      server.server.context.pool.query(
        'delete from session_tokens where user_id in (select id from users where email = $1)',
        [email],
      ),
  },
  signOut: { weight: 1, run: (_, phone) => untilKilled(phone, phone.device.client.signOut()) },
  assignmentChanged: {
    weight: 2,
    run: ({ office, tutorId, batchIds, dice }) =>
      office.do('member.assign', { memberId: tutorId, batchIds: batchIds.filter(() => dice.percent(65)) }),
  },
  signalLost: { weight: 4, run: ({ step, dice }, phone) => (phone.offlineUntil = step + dice.below(30)) },
  weekOffline: {
    weight: 1,
    async run(world, phone) {
      phone.line.connected = false;
      for (let day = 0; day < 7; day++) {
        for (const each of world.phones) {
          await doWork(world, each);
          await sync(world, each);
        }
        await passTime(world, DAY_MS);
      }
    },
  },
};
