import { clockTimeOf, dayOf, eachDay, instantOf } from '@takhti/domain';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { createDatabase } from '../support/database';
import { TestServer } from '../support/testServer';

const TIMES = ['00:00', '09:59', '10:00', '15:30', '22:59', '23:00'];

/** Both servers are down from the first moment to just before the second. */
const OUTAGES = [
  ['2026-11-13 09:59', '2026-11-13 15:30'],
  ['2026-11-20 00:00', '2026-11-21 00:00'],
];

// New York leaves daylight saving on 1 November.
it.each(['UTC', 'America/New_York'])(
  'reminds at the hour in India for a month, on two workers in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const catcher = await startMailCatcher();
    const database = await createDatabase();
    await database.query(`alter database ${database.name} set timezone = '${zone}'`);
    let now = instantOf('2026-10-31', '12:00');
    expect(new Date(now).getTimezoneOffset()).toBe(zone === 'UTC' ? 0 : 240);

    const mail = { smtpUrl: catcher.url, from: 'mail@takhti.example' };
    const start = () => TestServer.start({ database, mail, clock: () => now });
    const desk = await start();
    let workers: TestServer[] = [];
    const stopWorkers = () => Promise.all(workers.splice(0).map((worker) => worker.stop()));
    onTestFinished(async () => {
      await Promise.all([stopWorkers(), desk.stop(), catcher.close()]);
      await database.drop();
      vi.unstubAllEnvs();
    });

    const payments = new Map<string, () => Promise<unknown>>();
    async function found(rules: object, families: Record<string, [when: string, amount: number] | null>) {
      desk.now = now;
      const owner = await desk.owner();
      await owner.do('institute.setMessaging', rules);
      const batchId = await owner.batch();
      for (const [name, payment] of Object.entries(families)) {
        const parentPhone = `900000001${Object.keys(families).indexOf(name)}`;
        const studentId = await owner.student('2026-10-01', [batchId], {
          name,
          parentPhone,
          channel: 'email',
          parentEmail: `${name}@example.com`,
        });
        const pay = (amount: number) =>
          owner.do('payment.record', { studentId, amount, date: dayOf(now), mode: 'cash' }, { at: now });
        await pay(2000);
        if (payment) payments.set(payment[0], () => pay(payment[1]));
      }
    }
    await found(
      {},
      {
        never: null,
        early: ['2026-11-07 09:59', 2000],
        prompted: ['2026-11-08 15:30', 2000],
        partly: ['2026-11-09 15:30', 500],
      },
    );
    await found({ reminderHour: 0, remindDaysBefore: [9, 0], remindDaysAfter: [10] }, { midnight: null });
    await found({ reminderHour: 23, remindDaysBefore: [], remindDaysAfter: [1, 20] }, { night: null });

    const heard: string[] = [];
    for (const moment of eachDay('2026-11-01', '2026-11-30').flatMap((day) =>
      TIMES.map((time) => instantOf(day, time)),
    )) {
      now = moment;
      const stamp = `${dayOf(now)} ${clockTimeOf(now)}`;
      await payments.get(stamp)?.();
      if (OUTAGES.some(([from, to]) => from <= stamp && stamp < to)) await stopWorkers();
      else if (!workers.length) workers = [await start(), await start()];
      await Promise.all(workers.map((worker) => worker.runDueJobs()));
      const reminders = catcher.inbox.splice(0).filter(({ text }) => text.includes('is pending'));
      heard.push(...reminders.map(({ to, text }) => `${stamp} ${to} ${/₹[\d,]+/.exec(text)}`).sort());
    }

    expect(heard).toEqual([
      '2026-11-01 00:00 midnight@example.com ₹2,000',
      '2026-11-07 10:00 never@example.com ₹2,000',
      '2026-11-07 10:00 partly@example.com ₹2,000',
      '2026-11-07 10:00 prompted@example.com ₹2,000',
      '2026-11-10 00:00 midnight@example.com ₹2,000',
      '2026-11-11 23:00 night@example.com ₹2,000',
      // The morning's outage is caught up. The 20th, lost whole, is not.
      '2026-11-13 15:30 never@example.com ₹2,000',
      '2026-11-13 15:30 partly@example.com ₹1,500',
      '2026-11-30 23:00 night@example.com ₹2,000',
    ]);
  },
);
