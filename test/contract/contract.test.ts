import { dayOf, deriveId, MINUTE_MS, regularSessionId } from '@takhti/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { FakeApi, OWNER } from '../fake/fakeApi';
import { ApiUser } from '../support/apiUser';
import { TestServer } from '../support/testServer';

const TODAY = '2026-04-15';

class FakeUser extends ApiUser {
  constructor(private readonly api: FakeApi) {
    super('https://takhti.test', () => api.now);
  }

  override async request(method, path, body?) {
    const { pathname, searchParams } = new URL(path, this.url);
    const query = Object.fromEntries(searchParams);
    const reply = this.api.answer({ method, path: pathname, query, body, token: this.token });
    return JSON.parse(JSON.stringify(reply));
  }
}

let server: TestServer;
beforeAll(async () => void (server = await TestServer.start({ day: TODAY })));
afterAll(() => server.stop());

const implementations = {
  async 'the real server'() {
    return { owner: await server.owner(), stranger: () => server.signedOut(), now: server.now };
  },
  async 'the fake'() {
    const api = new FakeApi(TODAY);
    return { owner: await new FakeUser(api).signIn(OWNER), stranger: () => new FakeUser(api), now: api.now };
  },
};

describe.each(Object.entries(implementations))('%s', (_, open) => {
  let owner, stranger, now, batchId, studentId;
  let invited = 0;

  beforeEach(async () => {
    ({ owner, stranger, now } = await open());
    batchId = await owner.batch();
    studentId = await owner.student('2026-04-01', [batchId]);
  });

  const payment = (amount) => ({ studentId, amount, date: dayOf(now), mode: 'cash' });
  const sheet = (mark, date = TODAY) => ({ batchId, date, marks: { [studentId]: mark }, untouched: [] });
  const failed = (status, code) => ({ status, body: { problem: { code }, message: expect.any(String) } });

  async function tutorOf(batchIds) {
    const email = `tutor${++invited}@example.com`;
    await owner.do('member.invite', { email, batchIds });
    return stranger().signIn(email);
  }

  test('a token is needed, and stops working at sign-out', async () => {
    expect(await stranger().request('GET', '/sync')).toMatchObject(failed(401, 'signedOut'));
    expect(await owner.ok('GET', '/account')).toEqual(owner.account);
    expect(await owner.request('POST', '/auth/sign-out')).toMatchObject({ status: 204 });
    expect(await owner.request('GET', '/sync')).toMatchObject(failed(401, 'signedOut'));
  });

  test('somebody in no institute, or no longer in it, is told so', async () => {
    const newcomer = await stranger().signIn('newcomer@example.com');
    expect(newcomer.account).toMatchObject({ user: { email: 'newcomer@example.com' }, member: null });
    const tutor = await tutorOf([batchId]);
    expect(tutor.member).toMatchObject({ role: 'tutor', instituteId: owner.member.instituteId });
    await owner.do('member.remove', { memberId: tutor.member.id });
    for (const user of [newcomer, tutor])
      expect(await user.request('GET', '/sync')).toMatchObject(failed(403, 'noInstitute'));
  });

  test('a push meant for another institute changes nothing', async () => {
    const commands = [owner.command('payment.record', payment('500'))];
    const reply = await owner.request('POST', `/sync?institute=${deriveId('elsewhere')}`, { commands });
    expect(reply).toMatchObject(failed(403, 'noInstitute'));
    expect((await owner.pull()).rows.payments).toBeUndefined();
  });

  test('a pull gives a working set, then only what changed', async () => {
    const first = await owner.pull();
    expect(first).toMatchObject({
      reset: true,
      member: owner.member,
      serverTime: now,
      emailReady: false,
      waitingMessages: 0,
    });
    expect(first.rows.dues).toMatchObject([{ studentId, amount: '2000.00', status: 'pending' }]);

    const quiet = await owner.pull(first.cursor);
    expect([quiet.cursor, quiet.reset, quiet.rows, quiet.waitingMessages]).toEqual([
      first.cursor,
      false,
      {},
      undefined,
    ]);

    await owner.do('sheet.save', sheet('absent'));
    const next = await owner.pull(first.cursor);
    expect(next).toMatchObject({ reset: false, waitingMessages: 1 });
    expect(Object.keys(next.rows).sort()).toEqual(['messages', 'sessions', 'tallies']);
  });

  test('an unknown cursor gets a reset, and a deletion a tombstone', async () => {
    const testId = await owner.do('test.create', { batchId, title: 'Optics', date: TODAY, maxMarks: 20 });
    const { cursor, reset } = await owner.pull(deriveId('unknown'));
    expect(reset).toBe(true);
    await owner.do('test.delete', { testId });
    expect((await owner.pull(cursor)).removed).toEqual({ tests: [testId] });
  });

  test('one refusal blocks nothing, and a replay gets the same verdicts', async () => {
    const commands = ['500', '9000', '700'].map((amount) => owner.command('payment.record', payment(amount)));
    const { verdicts } = await owner.push(commands);
    expect(verdicts).toMatchObject([
      { ok: true, receiptNo: 'R-2026-0001' },
      { ok: false, problem: { code: 'overpayment', field: 'amount' } },
      { ok: true, receiptNo: 'R-2026-0002' },
    ]);
    const replay = await owner.push(commands);
    expect(replay.verdicts).toEqual(verdicts);
    expect(replay.rows.dues).toMatchObject([{ paid: '1200.00' }]);
  });

  test('POST /payments shares its verdicts with POST /sync', async () => {
    const command = owner.command('payment.record', payment('500'));
    const { id } = command;
    expect(await owner.ok('POST', '/payments', { id, ...command.payload })).toEqual({
      id,
      receiptNo: 'R-2026-0001',
    });
    expect((await owner.push([command])).verdicts).toEqual([{ id, ok: true, receiptNo: 'R-2026-0001' }]);
    const tooMuch = { id: deriveId('too much', id), ...payment('1600') };
    expect(await owner.request('POST', '/payments', tooMuch)).toMatchObject(failed(422, 'overpayment'));
  });

  test('the later mark wins, whichever arrives last', async () => {
    await owner.do('sheet.save', sheet('late'), { at: now - MINUTE_MS });
    await owner.do('sheet.save', sheet('absent'), { at: now - 2 * MINUTE_MS });
    expect((await owner.pull()).rows.sessions).toMatchObject([{ marks: { [studentId]: 'late' } }]);
  });

  test('a tutor gets their own batches without fees, and a reset when those change', async () => {
    const other = await owner.batch({ name: 'Maths X' });
    const tutor = await tutorOf([batchId]);
    const { rows, cursor } = await tutor.pull();
    expect(rows.batches).toMatchObject([{ id: batchId }]);
    expect(JSON.stringify(rows)).not.toMatch(/2000\.00|"dues"|monthlyFee|feeOverride/);
    const paying = await tutor.request('POST', '/payments', {
      id: deriveId('by tutor', other),
      ...payment('1'),
    });
    expect(paying).toMatchObject(failed(403, 'ownersOnly'));

    await owner.do('member.assign', { memberId: tutor.member.id, batchIds: [other] });
    expect(await tutor.pull(cursor)).toMatchObject({ reset: true, rows: { batches: [{ id: other }] } });
    expect(await tutor.try('sheet.save', sheet('absent'))).toMatchObject({ problem: { code: 'notFound' } });
  });

  test('history has what the working set leaves out', async () => {
    const old = { batchId, title: 'Entrance', date: '2026-01-05', maxMarks: 50 };
    await owner.do('test.create', old);
    await owner.do('sheet.save', sheet('absent'));
    expect((await owner.pull()).rows.tests).toBeUndefined();
    const { rows } = await owner.ok(
      'GET',
      `/history?of=batch&batchId=${batchId}&from=2026-01-01&to=${TODAY}`,
    );
    expect(rows).toMatchObject({ tests: [old], sessions: [{ id: regularSessionId(batchId, TODAY) }] });
  });
});
