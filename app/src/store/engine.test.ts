import {
  DAY_MS,
  instantOf,
  LIMITS,
  MINUTE_MS,
  outstandingOf,
  QUEUE_HEAD,
  regularSessionId,
} from '@takhti/domain';
import { range } from 'es-toolkit';
import { openClassroom, TODAY, TUTOR } from '../../../test/fake/classroom';
import { loseReply } from '../../../test/fake/fakeLine';
import { keepSynced, selectCursor, selectOnline, selectToday, selectWaiting } from '.';

const pushesOf = (line) => line.requests.filter(({ method, path }) => method === 'POST' && path === '/sync');

test.each([
  [200, '<html>Log in to the Wi-Fi</html>', 'needsConnection'],
  [401, '<html>Log in to the Wi-Fi</html>', 'needsConnection'],
  [200, { welcome: true }, 'needsConnection'],
  [408, 'Request Timeout', 'needsConnection'],
  [413, 'Too large', 'tooLarge'],
  [422, '<html>Unprocessable</html>', 'needsConnection'],
  [429, 'Slow down', 'tooFast'],
  [503, 'Unavailable', 'serverFault'],
])('an answer of %i %j keeps the outbox and the session', async (status, body, code) => {
  const { line, phone, payment } = await openClassroom();
  line.mishaps.push(...Array(5).fill(() => ({ status, body })));
  for (const unsynced of [1, 2]) {
    await phone.save('payment.record', payment('100'));
    expect(await phone.client.sync()).toEqual({ ok: false, problem: { code } });
    expect([phone.unsynced, phone.attention, selectOnline(phone.state)]).toEqual([
      unsynced,
      [],
      code !== 'needsConnection',
    ]);
  }
  line.mishaps.length = 0;
  await phone.sync();
  expect(phone.unsynced).toBe(0);
});

test('a long outbox goes in order, in pushes that the server and a stricter proxy accept', async () => {
  const { api, line, phone, ishaan } = await openClassroom();
  for (const count of range(LIMITS.commandsPerPush + 20)) {
    await phone.save('student.update', { studentId: ishaan, parentName: `Parent ${count}` });
  }
  const proxy = (deliver, { body }) =>
    body.commands.length > 60 ? { status: 413, body: 'Too large' } : deliver();
  line.mishaps.push(...Array(20).fill(proxy));
  await phone.sync();
  expect(pushesOf(line).map(({ body }) => body.commands.length)).toEqual([100, 50, 50, 20]);
  expect(api.book.students.get(ishaan).parentName).toBe('Parent 119');
});

test('pushes are cut by bytes, of which a Hindi letter takes three', async () => {
  const { line, phone, batchId } = await openClassroom();
  const post = {
    type: 'notice',
    batchIds: [batchId],
    title: 'सूचना',
    body: 'क'.repeat(LIMITS.bodyLength),
  } as const;
  for (const _ of range(20)) await phone.save('post.create', post);
  await phone.sync();
  expect(pushesOf(line).map(({ body }) => body.commands.length)).toEqual([16, 4]);
});

test('administration needs a connection, follows the outbox, and is not doubled by a lost reply', async () => {
  const { api, line, phone, sheet } = await openClassroom();
  const batch = { name: 'Maths X', weekdays: [2], startTime: '16:00', endTime: '17:00' };
  await phone.save('sheet.save', sheet('absent'));
  line.mishaps.push((deliver) => deliver(), loseReply);
  expect(await phone.client.save('batch.create', batch)).toEqual({
    ok: false,
    problem: { code: 'needsConnection' },
  });
  expect([api.book.sessions.size, phone.unsynced, phone.book.batches.size]).toEqual([1, 0, 1]);

  const id = await phone.save('batch.create', batch);
  expect([api.book.batches.size, phone.book.batches.get(id).name]).toEqual([2, 'Maths X']);
});

test("edits go by the server's clock, and keep their order when the phone's is put back", async () => {
  const { api, phone, sheet, batchId, ishaan } = await openClassroom();
  const mark = () => api.book.sessions.get(regularSessionId(batchId, TODAY)).marks[ishaan];
  phone.skew = DAY_MS;
  await phone.sync();
  await phone.restart();
  expect(selectToday(phone.state)).toBe(TODAY);
  await phone.save('sheet.save', sheet('absent'));
  api.now += MINUTE_MS;
  api.do('sheet.save', sheet('late'));
  api.now += MINUTE_MS;
  await phone.sync();
  expect(mark()).toBe('late');

  await phone.save('sheet.save', sheet('absent'));
  phone.skew = 0;
  await phone.save('sheet.save', sheet('present'));
  await phone.sync();
  expect(mark()).toBe('present');
});

test('a fee can be taken offline on the 1st, before the phone has heard of the new dues', async () => {
  const { api, phone, payment, ishaan } = await openClassroom();
  api.goTo('2026-05-01', '09:00');
  await phone.restart();
  expect(outstandingOf(phone.book, ishaan)).toBe('4000.00');
  await phone.save('payment.record', payment('4000', '2026-05-01'));
  api.do('dues.generate', {});
  await phone.sync();
  expect([outstandingOf(api.book, ishaan), phone.book.monthTotals]).toEqual(['0.00', api.book.monthTotals]);
});

test('a cursor is not trusted with a table from another time', async () => {
  const { api, phone, payment } = await openClassroom();
  const stale = phone.disk.items.get('takhti.cache.dues');
  api.do('payment.record', payment('500'));
  await phone.sync();
  await phone.restart();
  expect(selectCursor(phone.state)).toBeDefined();
  phone.disk.items.set('takhti.cache.dues', stale);
  await phone.restart();
  await phone.sync();
  expect(phone.book.dues).toEqual(api.book.dues);
});

test('a session that could not be read is not overwritten, and a reinstall does not inherit one', async () => {
  const { phone } = await openClassroom();
  const { token } = phone.state.session;
  phone.disk.unreadable = () => true;
  await phone.restart();
  await phone.client.checkpoint();
  phone.disk.unreadable = () => false;
  await phone.restart();
  expect([phone.state.session.token, phone.book.students.size]).toEqual([token, 2]);

  phone.disk.items.clear();
  await phone.restart();
  expect(phone.state.session.token).toBeNull();
});

test('old sheets leave the cache, and can still be edited once fetched', async () => {
  const { api, phone, sheet, batchId, ishaan } = await openClassroom();
  const testId = api.do('test.create', { batchId, title: 'Optics', date: TODAY, maxMarks: 20 });
  api.do('sheet.save', { ...sheet('absent'), notify: false });
  await phone.sync();
  api.goTo('2026-06-01');
  await phone.sync();
  expect([phone.book.sessions.size, phone.book.tests.size]).toEqual([0, 0]);

  await phone.client.fetchHistory({ of: 'test', testId });
  await phone.save('scores.save', { testId, scores: { [ishaan]: 18 } });
  await phone.sync();
  expect(api.book.tests.get(testId).scores).toEqual({ [ishaan]: 18 });
});

test("a change in a tutor's batches replaces the cache and leaves the outbox", async () => {
  const { api, phone, sheet, tutorId } = await openClassroom(TUTOR);
  await phone.save('sheet.save', sheet('absent'));
  api.do('member.assign', { memberId: tutorId, batchIds: [api.batch({ name: 'Maths X' })] });
  await phone.sync();
  expect([[...phone.book.batches.values()].map(({ name }) => name), phone.book.students.size]).toEqual([
    ['Maths X'],
    0,
  ]);
  expect(phone.attention).toMatchObject([{ command: { type: 'sheet.save' }, problem: { code: 'notFound' } }]);
});

test('the head of a long queue is fetched afresh when it runs low', async () => {
  const { api, phone, sheet } = await openClassroom();
  api.do('sheet.save', sheet('absent'));
  const [alert] = api.book.messages.values();
  const withMessages = (rows) => ({ ...api.book, messages: new Map(rows.map((row) => [row.id, row])) });
  api.restore(withMessages(range(3 * QUEUE_HEAD).map((index) => ({ ...alert, id: String(index) }))));
  await phone.sync();
  const held = phone.book.messages;
  expect([held.size < 2 * QUEUE_HEAD, selectWaiting(phone.state)]).toEqual([true, 3 * QUEUE_HEAD]);

  api.book = withMessages(
    [...api.book.messages.values()].map((row) => (held.has(row.id) ? { ...row, status: 'withdrawn' } : row)),
  );
  await phone.sync();
  expect([phone.book.messages.size, selectWaiting(phone.state)]).toEqual([
    held.size,
    3 * QUEUE_HEAD - held.size,
  ]);
  expect([...phone.book.messages.values()].every(({ status }) => status === 'queued')).toBe(true);
});

describe('left to itself, the app', () => {
  let stop;
  async function running() {
    const room = await openClassroom();
    jest.useFakeTimers();
    stop = keepSynced(room.phone.client);
    await jest.advanceTimersByTimeAsync(10);
    room.line.requests.length = 0;
    return room;
  }
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test('pushes just after a save, and pulls each minute', async () => {
    const { line, phone, sheet } = await running();
    await phone.save('sheet.save', sheet('absent'));
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS + 1000);
    expect(line.requests.map(({ method }) => method)).toEqual(['POST', 'GET', 'GET']);
  });

  test('backs off while the server fails, to no more than a minute', async () => {
    const { line, phone, sheet } = await running();
    const times = [];
    line.mishaps.push(...Array(8).fill(() => (times.push(Date.now()), { status: 503, body: 'Unavailable' })));
    await phone.save('sheet.save', sheet('absent'));
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    const shares = [2, 4, 8, 16, 32, 60, 60].map(
      (seconds, index) => (times[index + 1] - times[index]) / seconds / 1000,
    );
    expect(shares.filter((share) => !(share > 0.74 && share <= 1))).toEqual([]);
    expect(phone.unsynced).toBe(0);
  });

  test('gives up on a silent server, and waits for a slow one', async () => {
    const { line, phone } = await running();
    const pause = () => new Promise((resolve) => setTimeout(resolve, 15_000));
    const trickle = (deliver, _, progress) =>
      pause().then(progress).then(pause).then(progress).then(pause).then(deliver);
    for (const [mishap, seconds, ok] of [
      [trickle, 45, true],
      [() => new Promise(() => {}), 20, false],
    ]) {
      line.mishaps.push(mishap);
      const result = phone.client.sync();
      await jest.advanceTimersByTimeAsync(seconds * 1000);
      expect(await result).toMatchObject({ ok });
    }
  });

  test('turns the day at midnight in India, offline too', async () => {
    const { api, line, phone } = await running();
    line.connected = false;
    api.now = instantOf('2026-04-16');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(selectToday(phone.state)).toBe('2026-04-16');
  });
});
