import { attendanceOf, bookOf, eachDay, weekdayOf } from '@takhti/domain';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';

const TODAY = '2026-04-15';
const RANGE = { from: '2026-02-10', to: '2026-04-05' };
const api = await TestServer.start({ day: '2026-01-05' });
afterAll(() => api.stop());

const dice = fc.sample(fc.noBias(fc.nat(99)), { seed: 6, numRuns: 5000 });
const roll = () => dice.pop();

const owner = await api.owner();
const batches = [await owner.batch(), await owner.batch({ name: 'Maths IX' })];
const students = [];
for (let index = 0; index < 14; index++) {
  const joined = index < 11 ? '2026-01-05' : '2026-03-02';
  students.push(
    await owner.student(joined, index % 3 ? [batches[index % 2]] : batches, { name: `Student ${index}` }),
  );
}

api.goTo(TODAY);
await owner.signIn(owner.account.user.email);
await api.runDueJobs();
for (const batchId of batches) {
  for (const date of eachDay('2026-01-05', TODAY).filter((day) => [1, 3].includes(weekdayOf(day)))) {
    const marks = Object.fromEntries(
      students.filter(() => roll() < 25).map((id) => [id, roll() < 70 ? 'absent' : 'late']),
    );
    await owner.do('sheet.save', { batchId, date, marks, untouched: students, notify: false });
    if (roll() < 8) await owner.do('class.cancel', { batchId, date });
    if (roll() > 20) continue;
    const testId = await owner.do('test.create', { batchId, title: 'Quiz', date, maxMarks: 50 + roll() });
    await owner.do('scores.save', {
      testId,
      scores: Object.fromEntries(students.map((id) => [id, roll() < 10 ? null : roll() / 2])),
    });
  }
}
await owner.do('holiday.add', { from: '2026-03-09', to: '2026-03-15', confirmed: true });
for (const studentId of students)
  await owner.do('payment.record', { studentId, amount: 1 + 30 * roll(), date: TODAY, mode: 'cash' });
await owner.do('student.archive', { studentId: students[3] });

const get = (user, path, query) => user.ok('GET', `${path}?${new URLSearchParams(query)}`);
const sql = api.database.query;
const countsWhere = async (condition, values) =>
  (
    await sql(
      `select count(*) filter (where mark = 'present')::int as present, count(*) filter (where mark = 'absent')::int as absent,
        count(*) filter (where mark = 'late')::int as late
      from attendance a join sessions s on s.id = a.session_id where s.cancelled_by is null and ${condition}`,
      values,
    )
  )[0];

it("agrees with SQL on each student's page and report", async () => {
  for (const studentId of students) {
    const { rows } = await get(owner, '/history', { of: 'student', studentId });
    expect(attendanceOf(bookOf(rows), studentId)).toEqual(await countsWhere('student_id = $1', [studentId]));

    const values = [studentId, RANGE.from, RANGE.to];
    const report = await get(owner, '/reports/student', { studentId, ...RANGE });
    expect(report.attendance).toEqual(
      await countsWhere('student_id = $1 and date between $2 and $3', values),
    );
    const [scores] = await sql(
      `select sum(marks)::float as scored, sum(max_marks) filter (where marks is not null)::int as "outOf", count(marks)::int as taken, count(*)::int as set
      from scores join tests on tests.id = test_id where student_id = $1 and date between $2 and $3`,
      values,
    );
    expect(report.scores).toMatchObject(scores);
  }
});

it("agrees with SQL on each batch's report", async () => {
  for (const batchId of batches) {
    const report = await get(owner, '/reports/batch', { batchId, ...RANGE });
    const [within, values] = ['batch_id = $1 and date between $2 and $3', [batchId, RANGE.from, RANGE.to]];
    expect(report.attendance).toEqual(await countsWhere(within, values));
    expect(report.students).toHaveLength(
      (await sql('select from enrolments where batch_id = $1', [batchId])).length,
    );
    for (const { id, attendance } of report.students)
      expect(attendance).toEqual(await countsWhere(`${within} and student_id = $4`, [...values, id]));
  }
});

it('agrees with SQL on the analytics', async () => {
  const { weeks, batches: byBatch, fees } = await get(owner, '/analytics');
  expect([weeks.length, weeks[0].monday, byBatch.length]).toEqual([12, '2026-01-26', 2]);
  for (const { monday, ...counts } of weeks)
    expect(counts).toEqual(await countsWhere("date_trunc('week', date)::date = $1", [monday]));
  for (const batch of byBatch)
    expect(batch).toMatchObject(await countsWhere("batch_id = $1 and date >= '2026-01-26'", [batch.id]));

  const dues =
    'select *, (select coalesce(sum(amount), 0.00) from payment_allocations where due_id = d.id) as got from fee_dues d';
  expect(fees.months.slice(-4)).toMatchObject(
    await sql(
      `select month as id, sum(amount) as expected, sum(got) as collected from (${dues}) d group by 1 order by 1`,
    ),
  );
  expect(fees.overdue).toMatchObject(
    await sql(
      `select student_id as id, sum(amount - got) as amount from (${dues}) d where pay_by < $1 group by 1 order by 2 desc, 1 limit 10`,
      [TODAY],
    ),
  );
});

it("gives a tutor only their own batch's share, and no fees", async () => {
  const tutor = await api.join(owner, [batches[0]]);
  const analytics = await get(tutor, '/analytics');
  expect(Object.keys(analytics)).toEqual(['weeks', 'batches']);
  expect(analytics.batches.map(({ name }) => name)).toEqual(['Physics XI']);
  const report = await get(tutor, '/reports/student', { studentId: students[0], ...RANGE });
  expect(
    new Set([...report.batches.map(({ name }) => name), ...report.tests.map(({ batch }) => batch)]),
  ).toEqual(new Set(['Physics XI']));
});
