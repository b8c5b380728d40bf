import { DAY_MS, regularSessionId } from '@takhti/domain';
import { openClassroom, TODAY, TUTOR } from '../../../test/fake/classroom';
import { OWNER } from '../../../test/fake/fakeApi';
import { loseReply } from '../../../test/fake/fakeLine';
import { Device } from '../../../test/faults/device';
import { idOf, selectHasBook, selectStranded } from '.';

const isOutboxKey = (key) => key.includes('.outbox.');
const storedItems = (phone) => [...phone.disk.items.keys()].filter(isOutboxKey);
const amounts = (book) => [...book.payments.values()].map(({ amount }) => amount).sort();

test('a sheet saved twice offline is one item, outlives a restart and reaches the server', async () => {
  const { api, line, phone, sheet, batchId, ishaan, meera } = await openClassroom(TUTOR);
  const marksIn = (book) => book.sessions.get(regularSessionId(batchId, TODAY))?.marks;
  line.connected = false;
  await phone.save('sheet.save', sheet('absent'));
  await phone.save('sheet.save', sheet('late'));
  await phone.restart();
  expect([phone.unsynced, marksIn(phone.book)]).toEqual([1, { [ishaan]: 'late', [meera]: 'present' }]);
  expect(marksIn(api.book)).toBeUndefined();

  api.now += DAY_MS;
  line.connected = true;
  await phone.sync();
  expect(marksIn(api.book)).toEqual({ [ishaan]: 'late', [meera]: 'present' });
  expect([phone.unsynced, storedItems(phone)]).toEqual([0, []]);
});

test('what the phone can tell is wrong is refused at once, and nothing is queued', async () => {
  const { phone, payment } = await openClassroom();
  await phone.save('payment.record', payment('500'));
  const refusals = [
    await phone.client.save('payment.record', payment('1600')),
    await phone.client.save('payment.record', payment('1.005')),
  ];
  expect(refusals).toMatchObject([
    { problem: { code: 'overpayment', field: 'amount' } },
    { problem: { code: 'thirdDecimal', field: 'amount' } },
  ]);
  expect(storedItems(phone)).toHaveLength(1);
});

test('nothing is called saved, or shown, when storage is full', async () => {
  const { phone, payment } = await openClassroom();
  phone.disk.full = true;
  expect(await phone.client.save('payment.record', payment('500'))).toEqual({
    ok: false,
    problem: { code: 'storageFailed' },
  });
  expect([phone.unsynced, amounts(phone.book)]).toEqual([0, []]);
});

test('an item that cannot be read is left alone, and sent once it can be', async () => {
  const { api, phone, payment } = await openClassroom();
  const first = await phone.save('payment.record', payment('100'));
  phone.disk.unreadable = (key) => key.endsWith(first);
  await phone.restart();
  await phone.save('payment.record', payment('200'));
  await phone.sync();
  expect([phone.state.outbox.unreadable, amounts(api.book)]).toEqual([true, ['200.00']]);

  phone.disk.unreadable = () => false;
  await phone.sync();
  expect([phone.state.outbox.unreadable, amounts(api.book)]).toEqual([false, ['100.00', '200.00']]);
});

test("two tabs keep each other's items, and both sending them records each once", async () => {
  const { api, phone, ports, payment } = await openClassroom();
  const tab = new Device({ ...ports, disk: phone.disk });
  await tab.restart();
  await Promise.all([
    phone.save('payment.record', payment('100')),
    tab.save('payment.record', payment('200')),
  ]);
  for (const each of [phone, tab]) await each.client.reloadOutbox();
  await phone.sync();
  await tab.client.reloadOutbox();
  expect(amounts(tab.book)).toEqual(['100.00', '200.00']);
  await tab.sync();
  expect([amounts(api.book), storedItems(phone)]).toEqual([['100.00', '200.00'], []]);
});

test('a lone payment goes by POST /payments, and a lost reply does not double it', async () => {
  const { api, line, phone, payment } = await openClassroom();
  const id = await phone.save('payment.record', payment('500'));
  line.mishaps.push(loseReply);
  await phone.client.sync();
  expect(line.requests.at(-1)).toMatchObject({ method: 'POST', path: '/payments', body: { id } });
  expect(phone.book.payments.get(id).receiptNo).toBeNull();
  await phone.sync();
  expect([phone.book.payments.get(id).receiptNo, amounts(api.book)]).toEqual(['R-2026-0001', ['500.00']]);
});

test('killed between any two writes after a sync, the app still shows the payment offline', async () => {
  for (let writes = 0, died = true; died; writes++) {
    const { api, phone, payment } = await openClassroom();
    await phone.save('payment.record', payment('500'));
    phone.disk.writesLeft = writes;
    await Promise.race([phone.sync(), phone.killed]);
    died = phone.dead;
    phone.disk.writesLeft = Infinity;
    await phone.restart();
    expect(amounts(phone.book)).toEqual(['500.00']);
    await phone.sync();
    expect(phone.book.dues).toEqual(api.book.dues);
  }
});

test('a 401 drops the token and the cache, and keeps the outbox for that user alone', async () => {
  const { api, phone, payment } = await openClassroom();
  await phone.save('payment.record', payment('500'));
  api.sessions.clear();
  await phone.client.sync();
  expect([phone.state.session.token, selectHasBook(phone.state), phone.disk.keychain.size]).toEqual([
    null,
    false,
    0,
  ]);
  expect([...phone.disk.items.keys()].filter((key) => key.includes('.cache.'))).toEqual([]);

  await phone.signIn(TUTOR);
  expect([phone.state.outbox.items, amounts(api.book)]).toEqual([[], []]);
  await phone.client.signOut();
  await phone.signIn(OWNER);
  expect(amounts(api.book)).toEqual(['500.00']);
});

test("a removed tutor's items are kept for showing, and never sent", async () => {
  const { api, phone, sheet, tutorId } = await openClassroom(TUTOR);
  const id = await phone.save('sheet.save', sheet('absent'));
  api.do('member.remove', { memberId: tutorId });
  await phone.client.sync();
  await phone.restart();
  expect([phone.state.session.member, phone.book.students.size, api.book.sessions.size]).toEqual([
    null,
    0,
    0,
  ]);
  expect(selectStranded(phone.state).map(({ names }) => Object.values(names))).toEqual([
    ['Physics XI', 'Ishaan Verma'],
  ]);
  await phone.client.dismiss(id);
  expect(storedItems(phone)).toEqual([]);
});

describe('a payment that the server refuses', () => {
  async function refusedPayment() {
    const room = await openClassroom();
    const id = await room.phone.save('payment.record', room.payment('2000'));
    await room.phone.save('sheet.save', room.sheet('absent'));
    const paymentId = room.api.do('payment.record', room.payment('500'));
    await room.phone.sync();
    await room.phone.restart();
    return { ...room, id, paymentId };
  }

  test('is rolled back, blocks nothing, and waits with its reason', async () => {
    const { api, phone, id } = await refusedPayment();
    expect(phone.attention).toMatchObject([{ command: { id }, problem: { code: 'overpayment' } }]);
    expect([amounts(phone.book), phone.unsynced, api.book.sessions.size]).toEqual([['500.00'], 0, 1]);
  });

  test('gives way to its correction', async () => {
    const { api, phone, payment, id } = await refusedPayment();
    await phone.client.save('payment.record', payment('1500'), { correcting: id });
    await phone.sync();
    expect([amounts(api.book), storedItems(phone)]).toEqual([['1500.00', '500.00'], []]);
  });

  test('is recorded once when two tabs send it again', async () => {
    const { api, phone, ports, ishaan, id, paymentId } = await refusedPayment();
    api.do('payment.void', { studentId: ishaan, paymentId, reason: 'Wrong student' });
    api.do('charge.add', { studentId: ishaan, label: 'Books', amount: '5000', dueDate: TODAY });
    const tab = new Device({ ...ports, disk: phone.disk });
    await tab.restart();
    for (const each of [phone, tab]) {
      await each.client.retry(id);
      await each.sync();
    }
    expect(amounts(api.book)).toEqual(['2000.00', '500.00']);
  });
});

test('a refused admission and the fee taken with it can both be sent again', async () => {
  const { api, phone, payment, batchId } = await openClassroom();
  const admission = { name: 'Kabir Shah', parentPhone: '9000000013', joinDate: TODAY, batchIds: [batchId] };
  const studentId = await phone.save('student.create', admission);
  await phone.save('payment.record', { ...payment('300'), studentId });
  api.do('batch.archive', { batchId });
  await phone.sync();
  expect(phone.attention.map(({ problem }) => problem.code)).toEqual(['batchArchived', 'notFound']);

  api.do('batch.restore', { batchId });
  for (const id of phone.attention.map(idOf)) {
    await phone.client.retry(id);
    await phone.sync();
  }
  expect([...api.book.payments.values()]).toMatchObject([
    { amount: '300.00', heading: { student: 'Kabir Shah' } },
  ]);
});
