import { openClassroom, TUTOR } from '../../../test/fake/classroom';
import { OWNER } from '../../../test/fake/fakeApi';

/** Syncs two payments, and then restores the server to its state between them. */
async function loseSecondPayment() {
  const { api, phone, payment } = await openClassroom();
  await phone.save('payment.record', payment('100'));
  await phone.sync();
  const backup = api.book;
  const lostPaymentId = await phone.save('payment.record', payment('200'));
  await phone.sync();
  api.restore(backup);
  return { api, phone, lostPaymentId };
}

test('after a restore, a lost payment comes back with its number, and one that only aged does not', async () => {
  const { api, phone, lostPaymentId: id } = await loseSecondPayment();
  api.goTo('2026-05-20');
  await phone.sync();
  expect(phone.attention).toMatchObject([
    { command: { id }, problem: { code: 'paymentLost', values: { receiptNo: 'R-2026-0002' } } },
  ]);

  await phone.client.retry(id);
  await phone.sync();
  expect([api.book.payments.get(id).amount, phone.attention]).toEqual(['200.00', []]);
});

describe('after a database restore that lost the session', () => {
  const dumpStorage = (phone) => [...phone.disk.items.values()].join();
  async function restoreWithoutSession() {
    const { api, phone, lostPaymentId } = await loseSecondPayment();
    api.sessions.clear();
    await phone.client.sync();
    await phone.restart();
    return { api, phone, lostPaymentId };
  }

  test('the 401 signs the user out and backs up the receipts', async () => {
    const { phone } = await restoreWithoutSession();
    expect(phone.state.session.token).toBeNull();
    expect(dumpStorage(phone)).toContain('R-2026-0002');
  });

  test('the same owner is shown the lost payment with its receipt number', async () => {
    const { phone, lostPaymentId } = await restoreWithoutSession();
    await phone.signIn(OWNER);
    expect(phone.attention).toMatchObject([
      { command: { id: lostPaymentId }, problem: { values: { receiptNo: 'R-2026-0002' } } },
    ]);
  });

  test('another user is not shown the lost payment', async () => {
    const { phone } = await restoreWithoutSession();
    await phone.signIn(TUTOR);
    expect(phone.attention).toEqual([]);
  });

  test('retrying the lost payment records it again', async () => {
    const { api, phone, lostPaymentId } = await restoreWithoutSession();
    await phone.signIn(OWNER);
    await phone.client.retry(lostPaymentId);
    await phone.sync();
    expect(api.book.payments.get(lostPaymentId).amount).toBe('200.00');
  });

  test('the backup is removed after the owner has pulled', async () => {
    const { phone } = await restoreWithoutSession();
    await phone.signIn(OWNER);
    expect([...phone.disk.items.keys()].join()).not.toContain('.receipts.');
  });

  test('the backup is removed if the membership no longer exists', async () => {
    const { api, phone } = await restoreWithoutSession();
    api.book = { ...api.book, members: new Map() };
    await phone.client.signIn(OWNER);
    expect(dumpStorage(phone)).not.toContain('R-2026-0002');
  });

  test('the backup is removed after its retention period', async () => {
    const { api, phone } = await restoreWithoutSession();
    api.goTo('2026-06-01');
    await phone.restart();
    expect(dumpStorage(phone)).not.toContain('R-2026-0002');
  });
});
