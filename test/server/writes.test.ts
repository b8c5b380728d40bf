import { defineCommand, formatReceiptNo, MINUTE_MS, outstandingOf } from '@takhti/domain';
import { createLogger } from '@takhti/server/logger';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { TestServer } from '../support/testServer';

const TODAY = '2026-04-15';

const api = await TestServer.start({ logger: createLogger('silent') });
const secondProcess = await TestServer.start({ database: api.database });
afterAll(() => secondProcess.stop().then(() => api.stop()));

const { query } = api.database;
const { writer } = api.server.context;
let owner, elsewhere, batchId, studentId;

beforeEach(async () => {
  api.goTo(TODAY);
  owner = await api.owner();
  elsewhere = await secondProcess.signIn(owner.account.user.email);
  batchId = await owner.batch();
  studentId = await owner.student('2026-04-01', [batchId]);
});

const payment = (amount, date = TODAY) => ({ studentId, amount, date, mode: 'cash' });
const pay = (user, body) => user.request('POST', '/payments', { id: randomUUID(), ...body });
const inBothProcesses = (times, send) =>
  Promise.all(range(times).map((turn) => send(turn % 2 ? owner : elsewhere)));
const outstanding = async () => outstandingOf(await api.book(owner), studentId);

describe('replays', () => {
  it('charges once for a payment that is sent many times, at once, by both routes', async () => {
    const id = randomUUID();
    const [direct, pushed] = await Promise.all([
      inBothProcesses(4, (user) => pay(user, { id, ...payment('500') })),
      inBothProcesses(4, (user) => user.try('payment.record', payment('500'), { id })),
    ]);
    for (const reply of [...direct.map(({ body }) => body), ...pushed])
      expect(reply).toMatchObject({ id, receiptNo: 'R-2026-0001' });
    expect(await outstanding()).toBe('1500.00');
  });

  it('repeats a refusal even when the command would now pass, and lets the rest of the push through', async () => {
    const commands = ['2500', '100'].map((amount) => owner.command('payment.record', payment(amount)));
    const { verdicts } = await owner.push(commands);
    expect(verdicts).toMatchObject([
      { ok: false, problem: { code: 'overpayment', field: 'amount' } },
      { ok: true },
    ]);

    await owner.do('dues.billAhead', { studentId, through: '2026-05' });
    expect((await owner.push(commands)).verdicts).toEqual(verdicts);
    expect(await pay(owner, { id: commands[0].id, ...payment('2500') })).toMatchObject({
      status: 422,
      body: { problem: verdicts[0].problem },
    });
    expect(await outstanding()).toBe('3900.00');
  });

  it('does not let a repeated edit undo a later one', async () => {
    const rename = owner.command('student.update', { studentId, name: 'First' });
    await owner.push([rename, owner.command('student.update', { studentId, name: 'Second' }), rename]);
    expect((await api.book(owner)).students.get(studentId).name).toBe('Second');
  });

  it("keeps a verdict from another member, and one kind of command's id from passing as a payment", async () => {
    const id = await owner.do('payment.record', payment('500'));
    const tutor = await api.join(owner, [batchId]);
    expect(await tutor.try('class.cancel', { batchId, date: TODAY }, { id })).toEqual({
      id,
      ok: false,
      problem: { code: 'idTaken' },
    });
    expect(await pay(owner, { ...payment('1'), id: batchId })).toMatchObject({
      status: 422,
      body: { problem: { code: 'idTaken' } },
    });
  });
});

describe('receipt numbers', () => {
  it('has no gap, repeat or overpayment when two processes take fees at once', async () => {
    const replies = await inBothProcesses(14, (user) => pay(user, payment('200')));
    const numbers = replies.flatMap(({ body }) => body.receiptNo ?? []);
    expect(numbers.sort()).toEqual(range(1, 11).map((serial) => formatReceiptNo(2026, serial)));
    expect(await outstanding()).toBe('0.00');
  });

  it("counts by the year of the payment's date, and widens past 9999", async () => {
    await query('update institute_versions set receipt_serials = $2 where institute_id = $1', [
      owner.member.instituteId,
      { 2026: 9999 },
    ]);
    const numbers = [];
    for (const date of [TODAY, '2025-12-31', TODAY])
      numbers.push((await pay(owner, payment('1', date))).body.receiptNo);
    expect(numbers).toEqual(['R-2026-10000', 'R-2025-0001', 'R-2026-10001']);
  });
});

describe('a command that makes the server throw', () => {
  async function withFailingPayments(sqlState, work) {
    await query(`
      create function fail() returns trigger language plpgsql as $$ begin raise sqlstate '${sqlState}'; end $$;
      create trigger fail before insert on payments for each row when (new.amount = 13) execute function fail()`);
    return work().finally(() => query('drop function fail cascade'));
  }
  const unluckyThenGood = () =>
    ['13', '100'].map((amount) => owner.command('payment.record', payment(amount)));

  it('is refused for good if it would always throw, and takes no receipt number', async () => {
    const commands = unluckyThenGood();
    const { verdicts } = await withFailingPayments('23514', () => owner.push(commands));
    expect(verdicts).toMatchObject([
      { ok: false, problem: { code: 'commandFailed' } },
      { receiptNo: 'R-2026-0001' },
    ]);
    expect((await owner.push(commands)).verdicts).toEqual(verdicts);
    expect(await outstanding()).toBe('1900.00');
  });

  it('gets no verdict while the disk is full, and goes in later', async () => {
    const commands = unluckyThenGood();
    const { status } = await withFailingPayments('53100', () => owner.request('POST', '/sync', { commands }));
    expect(status).toBe(500);
    await owner.push(commands);
    expect(await outstanding()).toBe('1887.00');
  });

  it('never overwrites a row that its rule forgot to load', async () => {
    const student = (await api.book(owner)).students.get(studentId);
    const careless = defineCommand({
      access: 'owner',
      payload: z.null(),
      needs: () => ({}),
      run: (draft) => draft.put('students', { ...student, name: 'Overwritten' }),
    });
    await expect(writer.rule(owner.member, careless, null)).rejects.toMatchObject({
      constraint: 'students_pk',
    });
  });
});

it('records who gave each mark and when, and rewrites only the marks that changed', async () => {
  const classmate = await owner.student('2026-04-01', [batchId]);
  const tutor = await api.join(owner, [batchId]);
  const sheet = { batchId, date: TODAY };
  const savedAt = api.now - 5 * MINUTE_MS + 123;
  await tutor.do('sheet.save', { ...sheet, marks: {}, untouched: [studentId, classmate] }, { at: savedAt });
  await owner.do(
    'sheet.save',
    { ...sheet, marks: { [studentId]: 'late' }, untouched: [classmate] },
    { at: api.now + 1e9 },
  );

  expect(await query('select mark, marked_by, updated_at from attendance order by mark')).toEqual([
    { mark: 'late', marked_by: owner.member.id, updated_at: new Date(api.now) },
    { mark: 'present', marked_by: tutor.member.id, updated_at: new Date(savedAt) },
  ]);
});

it('serves other institutes while one has more writers waiting than there are connections', async () => {
  const neighbour = await api.owner();
  let waiting;
  await writer.locked(owner.member.instituteId, async () => {
    waiting = Promise.all(
      range(20).map(() => writer.applyCommand(owner.member, owner.command('payment.record', payment('1')))),
    );
    expect(await neighbour.try('dues.generate', {})).toMatchObject({ ok: true });
    expect(await outstanding()).toBe('2000.00');
  });
  await waiting;
  expect(await outstanding()).toBe('1980.00');
});
