import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';

const api = await TestServer.start({ day: '2026-04-20' });
afterAll(() => api.stop());

it('runs a working day: batch, student, sheet, alert, fee and the next month', async () => {
  const owner = await api.owner();
  const batchId = await owner.batch();
  const studentId = await owner.student('2026-04-16', [batchId]);
  const tutor = await api.join(owner, [batchId]);
  await tutor.do('sheet.save', {
    batchId,
    date: '2026-04-20',
    marks: { [studentId]: 'absent' },
    untouched: [],
  });
  const id = randomUUID();
  const payment = { id, studentId, amount: '400', date: '2026-04-20', mode: 'upi' };
  expect(await owner.ok('POST', '/payments', payment)).toEqual({ id, receiptNo: 'R-2026-0001' });

  const { rows, cursor, waitingMessages } = await owner.pull();
  expect(rows.sessions).toMatchObject([{ startTime: '17:00', marks: { [studentId]: 'absent' }, absent: 1 }]);
  expect(rows.messages).toMatchObject([{ kind: 'absence_alert', to: '+919000000011', createdAt: api.now }]);
  expect(rows.dues).toMatchObject([{ amount: '1000.00', paid: '400.00', status: 'partial' }]);
  expect(waitingMessages).toBe(1);
  expect((await tutor.pull()).rows).not.toHaveProperty('dues');

  api.goTo('2026-05-01', '00:01');
  await api.runDueJobs();
  expect((await owner.pull(cursor)).rows.dues).toMatchObject([{ month: '2026-05', amount: '2000.00' }]);
});
