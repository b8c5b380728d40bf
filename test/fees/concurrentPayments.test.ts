import { monthFigures } from '@takhti/domain';
import { countBy, range } from 'es-toolkit';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { ApiUser } from '../support/apiUser';
import { TestServer } from '../support/testServer';

const TODAY = '2026-04-15';

async function startProcess(databaseUrl) {
  const child = fork(new URL('serverProcess.ts', import.meta.url), [databaseUrl], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    if (child.connected) child.disconnect();
    await exited;
  });
  const [url] = await Promise.race([once(child, 'message'), exited]);
  expect(url).toMatch(/^http/);
  return url;
}

it('records exactly 150 of 300 concurrent payments, each sent to both of two server processes', async () => {
  const api = await TestServer.start({ day: TODAY });
  onTestFinished(() => api.stop());
  const owner = await api.owner();
  const batchId = await owner.batch();
  const students = await Promise.all(range(30).map(() => owner.student('2026-04-01', [batchId])));
  const urls = await Promise.all([startProcess(api.database.url), startProcess(api.database.url)]);
  const desks = urls.map((url) => Object.assign(new ApiUser(url, () => api.now), { token: owner.token }));

  // One copy goes to POST /payments of one process, and the other to POST /sync of the other.
  const answers = await Promise.all(
    range(300).map(async (n) => {
      const id = randomUUID();
      const payment = { studentId: students[Math.floor(n / 10)], amount: '400', date: TODAY, mode: 'cash' };
      const [direct, pushed] = await Promise.all([
        desks[n % 2].request('POST', '/payments', { id, ...payment }),
        desks[1 - (n % 2)].try('payment.record', payment, { id }),
      ]);
      const answer = pushed.ok ? pushed.receiptNo : pushed.problem.code;
      expect(direct.body.receiptNo ?? direct.body.problem.code).toBe(answer);
      return answer;
    }),
  );

  const numbers = range(1, 151).map((serial) => `R-2026-${String(serial).padStart(4, '0')}`);
  expect(answers.sort()).toEqual([...numbers, ...Array(150).fill('overpayment')]);
  const book = await api.book(owner);
  const payments = [...book.payments.values()];
  expect(payments.map(({ receiptNo }) => receiptNo).sort()).toEqual(numbers);
  expect(Object.values(countBy(payments, ({ studentId }) => studentId))).toEqual(Array(30).fill(5));
  expect(countBy([...book.dues.values()], ({ status, paid }) => `${status} ${paid}`)).toEqual({
    'paid 2000.00': 30,
  });
  expect(monthFigures(book, '2026-04')).toMatchObject({
    collected: '60000.00',
    received: '60000.00',
    pending: '0.00',
  });
});
