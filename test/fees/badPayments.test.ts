import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { TestServer } from '../support/testServer';

it('refuses bad payments on their field, saves nothing and spends no receipt number', async () => {
  const api = await TestServer.start({ day: '2027-01-02' });
  onTestFinished(() => api.stop());
  const owner = await api.owner();
  const studentId = await owner.student('2027-01-01', [await owner.batch()]);
  const pay = (fields) =>
    owner.request('POST', '/payments', {
      id: randomUUID(),
      studentId,
      amount: '500',
      date: '2027-01-02',
      mode: 'upi',
      ...fields,
    });
  const before = await api.book(owner);

  for (const [field, value, code] of [
    ['amount', '0', 'amountNotPositive'],
    ['amount', -500, 'amountNegative'],
    ['amount', '10.005', 'thirdDecimal'],
    ['amount', '2000.01', 'overpayment'],
    ['amount', '100001', 'paymentTooLarge'],
    ['date', '2027-01-03', 'paymentInFuture'],
  ]) {
    expect(await pay({ [field]: value })).toMatchObject({ status: 422, body: { problem: { code, field } } });
  }

  expect(await api.book(owner)).toEqual(before);
  expect((await pay({})).body.receiptNo).toBe('R-2027-0001');
  expect((await pay({ date: '2026-12-31' })).body.receiptNo).toBe('R-2026-0001');
});
