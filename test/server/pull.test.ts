import { DAY_MS, EMPTY_BOOK, mergeRows, regularSessionId } from '@takhti/domain';
import { pruneCursors } from '@takhti/server/sync/prune';
import { pullChanges } from '@takhti/server/sync/pullChanges';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';
import { plant } from './access/planted';
import { OURS, TIMETABLE, TODAY } from './access/story';

const api = await TestServer.start();
const secondProcess = await TestServer.start({ database: api.database });
afterAll(() => secondProcess.stop().then(() => api.stop()));
beforeEach(() => api.goTo(TODAY));

const { ids, maths } = OURS;

/** Keeps a copy up to date by pulls alone. */
async function follow(user) {
  const phone = {
    book: EMPTY_BOOK,
    async pull() {
      const reply = await user.pull(phone.cursor);
      phone.book = mergeRows(reply.reset ? EMPTY_BOOK : phone.book, reply.rows, reply.removed);
      phone.cursor = reply.cursor;
      return reply;
    },
  };
  await phone.pull();
  return phone;
}

it('answers an up-to-date phone with nothing, also after a refusal and an idle job', async () => {
  const { owner } = await plant(api, OURS);
  const { cursor } = await owner.pull();
  await owner.try('payment.record', { studentId: ids.studentId, amount: '99999', date: TODAY, mode: 'cash' });
  await owner.do('dues.generate', {});
  expect(await owner.pull(cursor)).toEqual({
    cursor,
    reset: false,
    rows: {},
    removed: {},
    member: owner.member,
    serverTime: api.now,
    emailReady: false,
  });
});

it("resets a cursor that is unknown, or is another institute's", async () => {
  const [ours, theirs] = [await plant(api, OURS), await plant(api, OURS)];
  for (const cursor of ['17.nonsense', theirs.firstCursor])
    expect((await ours.owner.pull(cursor)).reset).toBe(true);
});

it('sends a changed row with those that it needs, and counts the queue only when that changed', async () => {
  const { owner, assigned } = await plant(api, OURS);
  const phone = await follow(assigned);
  const waiting = [...phone.book.messages.values()].filter(({ status }) => status !== 'sent').length;
  await owner.do('enrolment.add', { batchId: ids.batchId, studentIds: [maths.studentId], startDate: TODAY });
  const joined = await phone.pull();
  expect(joined).toMatchObject({ reset: false, rows: { students: [{ id: maths.studentId }] } });
  expect(joined).not.toHaveProperty('waitingMessages');

  await assigned.do('message.send', { studentId: ids.sharedStudentId, text: 'Well done' });
  expect((await phone.pull()).waitingMessages).toBe(waiting + 1);
});

it('includes a changed table that is not among the expected tables', async () => {
  const owner = await api.owner();
  const [{ version }] = await api.database.query(
    'select version from institute_versions where institute_id = $1',
    [owner.member.instituteId],
  );
  await owner.batch();

  const result = await pullChanges(api.server.context, owner.member, Number(version), ['students']);

  expect(result).toMatchObject({ reset: false, tableJsons: [{ table: 'batches' }] });
});

it('tells each member only of the deletions that they could see', async () => {
  const { owner, assigned } = await plant(api, OURS);
  const holidayId = await owner.do('holiday.add', { from: '2026-08-15', to: '2026-08-15' });
  const [desk, phone] = [await follow(owner), await follow(assigned)];
  for (const { testId } of [ids, maths]) await owner.do('test.delete', { testId });
  await owner.do('post.delete', { postId: maths.postId });
  await owner.do('holiday.remove', { holidayId });
  await owner.do('month.unskip', { skipId: ids.skipId, month: '2026-07' });

  expect((await phone.pull()).removed).toEqual({ tests: [ids.testId], holidays: [holidayId] });
  expect((await desk.pull()).removed).toEqual({
    tests: [ids.testId, maths.testId].sort(),
    posts: [maths.postId],
    holidays: [holidayId],
    skips: [ids.skipId],
  });
});

it('does not bury a class that was deleted and then made again', async () => {
  const owner = await api.owner();
  const ref = { batchId: await owner.batch(), date: '2026-04-20' };
  await owner.do('class.cancel', ref);
  const [early, late] = [await follow(owner), await follow(owner)];
  await owner.do('batch.update', { batchId: ref.batchId, name: 'Later', ...TIMETABLE, weekdays: [2] });
  expect((await early.pull()).removed).toEqual({ sessions: [regularSessionId(ref.batchId, ref.date)] });
  await owner.do('batch.update', { batchId: ref.batchId, name: 'Later', ...TIMETABLE, endTime: '19:00' });
  await owner.do('class.cancel', ref);

  await late.pull();
  expect([...late.book.sessions.values()]).toMatchObject([{ status: 'cancelled', endTime: '19:00' }]);
});

it.each([
  [
    'gains a batch',
    'member.assign',
    { memberId: OURS.memberId('assigned'), batchIds: [ids.batchId, maths.batchId] },
    true,
  ],
  ['loses a batch', 'member.assign', { memberId: OURS.memberId('assigned'), batchIds: [] }, true],
  ['gains a colleague', 'member.assign', { memberId: ids.tutorId, batchIds: [ids.batchId] }, true],
  ['loses an owner', 'member.remove', { memberId: OURS.memberId('partner') }, true],
  ['is not affected', 'member.assign', { memberId: ids.tutorId, batchIds: [] }, false],
])('keeps the copy right of a tutor who %s', async (_, type, payload, reset) => {
  const { owner, assigned } = await plant(api, OURS);
  const [desk, phone] = [await follow(owner), await follow(assigned)];
  await owner.do(type, payload);
  expect([(await desk.pull()).reset, (await phone.pull()).reset]).toEqual([false, reset]);
  expect(phone.book).toEqual((await follow(assigned)).book);

  await owner.batch();
  expect((await phone.pull()).reset).toBe(false);
});

it('delivers every row while eight writers in two processes race a reader', async () => {
  const owner = await api.owner('racer@example.com');
  const writers = [owner, await secondProcess.signIn('racer@example.com')];
  const batchId = await owner.batch();
  const phone = await follow(owner);
  let writing = true;
  const writes = Promise.all(
    range(8).map(async (writer) => {
      for (const _ of range(10)) await writers[writer % 2].student(TODAY, [batchId]);
    }),
  ).finally(() => (writing = false));
  while (writing) {
    expect((await phone.pull()).reset).toBe(false);
    // A first pull is read in parts, which must all show the same moment.
    const { students, dues } = (await follow(owner)).book;
    expect(dues.size).toBe(students.size);
  }
  await writes;
  await phone.pull();
  expect(phone.book.students.size).toBe(80);
});

it('forgets cursors after 30 days, with the tombstones that only they needed', async () => {
  const { owner, firstCursor, instituteId } = await plant(api, OURS);
  const quiet = await plant(api, OURS);
  const quietPhone = await follow(quiet.owner);
  api.now += 10 * DAY_MS;
  await owner.batch();
  const recent = await follow(owner);
  await owner.do('test.delete', { testId: ids.testId });
  api.now += 21 * DAY_MS;
  await pruneCursors(api.server.context);

  expect((await owner.pull(firstCursor)).reset).toBe(true);
  expect(await recent.pull()).toMatchObject({ reset: false, removed: { tests: [ids.testId] } });
  expect(
    await api.database.query('select id from tombstones where institute_id = $1', [instituteId]),
  ).toEqual([{ id: ids.testId }]);
  await quiet.owner.batch();
  expect((await quietPhone.pull()).reset).toBe(false);
});
