import { addDays, dayOf, eachDay, instantOf, type Day } from '@takhti/domain';
import type { DevServer } from '../server/devServer';
import { TEST_LOGINS } from '../testLogins';
import { signInTo, type Order, type Staff } from './Staff';
import * as work from './dailyWork';
import { BATCHES, INSTITUTE } from './roster';

const DAYS_OF_HISTORY = 120;

/** Each round is one push, and sees what the rounds before it did. */
const ROUNDS = [
  [work.admissions, work.departures],
  [work.sheets, work.payments, work.tests, work.scores, work.posts],
  [work.groupShares],
  [work.handOvers],
];

async function openInstitute(server: DevServer, today: Day): Promise<Staff> {
  const owner = await signInTo(server, TEST_LOGINS.owner.email);
  await owner.ok('POST', '/institute', INSTITUTE);
  const tutorId = await owner.do('member.invite', { email: TEST_LOGINS.tutor.email });
  await owner.doAll([
    ['institute.update', INSTITUTE],
    ...BATCHES.map(({ tutored, topics, ...form }): Order => [
      'batch.create',
      { ...form, tutorIds: tutored ? [tutorId] : [] },
    ]),
    ['holiday.add', { from: addDays(today, -26), to: addDays(today, -24), reason: 'Term break' }],
    ['holiday.add', { from: addDays(today, 9), to: addDays(today, 10), reason: 'School exams' }],
  ]);
  await signInTo(server, TEST_LOGINS.tutor.email);
  return owner;
}

/** Lives through the four months up to the server's yesterday, by the commands that a phone would send. */
export async function addDemoInstitute(server: DevServer): Promise<void> {
  const { clockOffsetMs } = server.controls;
  const today = dayOf(server.now());
  const firstDay = addDays(today, -DAYS_OF_HISTORY);

  server.setClock(instantOf(firstDay, '09:00'));
  const owner = await openInstitute(server, today);

  for (const [number, day] of eachDay(firstDay, addDays(today, -1)).entries()) {
    server.setClock(instantOf(day, '18:30'));
    await server.runJobs();
    await owner.freshBook();
    for (const round of ROUNDS) {
      const on = { book: owner.book, day, number, daysAgo: DAYS_OF_HISTORY - number };
      await owner.doAll(round.flatMap((task) => task(on)));
    }
  }

  server.controls.clockOffsetMs = clockOffsetMs;
  await server.runJobs();
}
