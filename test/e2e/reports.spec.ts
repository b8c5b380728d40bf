import { execFileSync } from 'node:child_process';
import { eachDay, weekdayOf } from '@takhti/domain';
import { expect, test, TODAY } from './support';

const press = (scope, name) => scope.getByRole('button', { name }).click();
const shown = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Presses PDF, prints what the app hands over, and gives the text of each page. */
async function pdfPages(page, app, name) {
  const before = (await page.locator('#print-frame').count()) && (await app.printed());
  await press(page, 'PDF');
  await expect.poll(() => app.printed()).not.toBe(before);
  const paper = await page.context().newPage();
  await paper.setContent(await app.printed());
  const pdf = await paper.pdf({ preferCSSPageSize: true, path: test.info().outputPath(`${name}.pdf`) });
  await paper.close();
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}

test("a student's report: its range, remark, PDF and summary", async ({ page, app, owner, sql }) => {
  const batchId = await owner.batch();
  const ids = await owner.students(['Tara <b>Nair</b>', 'Dev', 'Noor', 'Kabir', 'Zoya'], [batchId], {
    joinDate: '2026-11-01',
  });
  await owner.sheet(batchId, { [ids[0]]: 'late' }, { notify: false });
  await owner.test(batchId, Object.fromEntries(ids.map((id, index) => [id, 12 + index])));

  await app.open(owner, 'reports');
  await press(page, /^Student: /);
  await page.getByRole('dialog').getByText('Tara <b>Nair</b>').click();
  await expect(page.getByRole('img', { name: '16 Nov: Late' })).toBeVisible();
  await shown(page, 'batch average 14, highest 16');

  await page.getByRole('radio', { name: 'Last month' }).click();
  await shown(page, 'No classes in this period');
  await expect(page.getByText('0%')).toHaveCount(0);
  await page.getByLabel('To', { exact: true }).fill('2026-09-01');
  await expect(page.getByRole('alert')).toContainText('cannot be before the first');
  await expect(page.getByRole('button', { name: 'Download/Share' })).toHaveCount(0);

  await page.getByRole('radio', { name: 'This month' }).click();
  await page.getByLabel('Remark').fill('Revise <i>optics</i> & waves');
  const pages = await pdfPages(page, app, 'student');
  expect(pages).toHaveLength(1);
  for (const text of ['Tara <b>Nair</b>', '100%', '12/20', 'Revise <i>optics</i> & waves'])
    expect(pages[0]).toContain(text);
  expect(pages[0]).not.toMatch(/Dev|Noor|Kabir|Zoya|₹/);

  await press(page, 'Send summary as a message');
  await expect
    .poll(() => sql('select kind, typed from messages'))
    .toEqual([
      {
        kind: 'report',
        typed: expect.stringContaining(
          'Attendance: 100% (1 of 1 class)\nTest average: 60% (1 of 1 test taken)',
        ),
      },
    ]);
});

test("a batch of 60 over three months: the register, and a page each for a parents' meeting", async ({
  page,
  app,
  owner,
}) => {
  const batchId = await owner.batch();
  const names = [
    'Venkata Naga Sai Lakshmi Narasimha Subrahmanyam Chandrasekhar Krishnamurthy',
    'क्षितिज श्रीवास्तव',
    ...Array.from({ length: 58 }, (_, index) => `Pupil ${index + 1}`),
  ];
  await owner.ok('POST', '/import', {
    batches: [],
    entries: names.map((name) => ({
      name,
      parentName: 'अनीता जोशी',
      parentPhone: '9000000001',
      joinDate: '2026-09-01',
      batch: 'Physics XI',
    })),
  });
  const ids = [...(await owner.freshBook()).students.keys()];
  const classDays = eachDay('2026-09-01', TODAY).filter((day) => weekdayOf(day) % 2);
  for (const [day, date] of classDays.entries()) {
    const marks = Object.fromEntries(
      ids.filter((_, index) => (index + day) % 9 === 0).map((id) => [id, day % 3 ? 'absent' : 'late']),
    );
    await owner.sheet(batchId, marks, { date, notify: false });
    if (day % 6 === 5)
      await owner.test(
        batchId,
        Object.fromEntries(ids.map((id, index) => [id, marks[id] ? null : 8 + ((index * day) % 13)])),
        { date },
      );
  }

  await app.open(owner, `reports?batchId=${batchId}`);
  await page.getByRole('radio', { name: 'Last 3 months' }).click();
  await shown(page, `${classDays.length} classes held`);
  const register = await pdfPages(page, app, 'register');
  expect(register.length).toBeGreaterThan(3);
  for (const text of register) expect(text).toMatch(/Physics XI · Staff copy[^]*Student/);

  await page.getByRole('radio', { name: /Parents' meeting/ }).click();
  const meeting = await pdfPages(page, app, 'meeting');
  expect(meeting).toHaveLength(60);
  expect(meeting.flatMap((text) => text.match(/Pupil \d+/g) ?? [])).toEqual(names.slice(2));
});

test('analytics lead to a call, a reminder and a payment, and a tutor sees no money', async ({
  page,
  app,
  owner,
  newPhone,
}) => {
  const [physics, maths] = [await owner.batch(), await owner.batch({ name: 'Maths IX', monthlyFee: null })];
  const [tara] = await owner.students(['Tara Nair'], [physics], { joinDate: '2026-10-01' });
  const [dev] = await owner.students(['Dev Rao'], [maths], { joinDate: '2026-10-01' });
  await owner.payment(tara, 500);
  await owner.sheet(maths, {}, { date: '2026-10-26' });
  for (const date of ['2026-10-26', '2026-11-09', TODAY])
    await owner.sheet(physics, { [tara]: 'absent' }, { date, notify: false });
  await owner.test(maths, { [dev]: 18 }, { date: '2026-10-02' });
  await owner.test(maths, { [dev]: 9 });

  await app.open(owner, 'analytics');
  const trend = page.getByRole('group', { name: 'Attendance trend' });
  await expect(trend.getByRole('status')).toContainText('Week of 16 Nov');
  const plot = await trend.locator('svg').boundingBox();
  await page.mouse.click(plot.x + (plot.width * 8.5) / 12, plot.y + 50);
  await expect(trend.getByRole('status')).toContainText(/Week of 26 Oct.*50% \(1 of 2\)/);
  await press(trend, 'Show as a table');
  await expect(trend).toContainText('Week of 2 NovNo classes');
  await expect(
    page.getByRole('img', { name: /October 2026: Collected ₹500, Expected ₹2,000/ }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Attendance by batch' })).toContainText(
    'Physics XI0%Maths IX100%',
  );
  await expect(page.getByRole('group', { name: 'Needs a call' })).toContainText(
    /Absent 3 times in a row in Physics XI.*Marks fell from 90% to 45% in Maths IX/,
  );

  const overdue = page.getByRole('group', { name: 'Most overdue' });
  await expect(overdue).toContainText('₹3,500');
  await press(overdue, 'Call the parent of Tara Nair');
  expect((await app.link()).url).toBe('tel:+919000000001');
  await press(overdue, 'Remind Tara Nair');
  await shown(page, /₹3,500[^]*Tara Nair|Tara Nair[^]*₹3,500/);
  await press(page, 'Back');
  await press(overdue, 'Collect from Tara Nair');
  await press(page, /^Record ₹3,500/);
  await shown(page, 'R-2026-0002');
  await press(page, 'Back');
  await expect(overdue).toContainText('Nobody is overdue');

  const other = await newPhone();
  await other.open(await owner.tutor([physics]), 'analytics');
  await shown(other.page, 'Absent 3 times in a row');
  await expect(other.page.getByRole('main')).not.toContainText(/₹|Maths|Dev Rao|overdue/i);
});

test('offline, reports and analytics say that they need a connection', async ({ page, app, owner }) => {
  const batchId = await owner.batch();
  await app.open(owner);
  await shown(page, 'Physics XI');
  await app.goOffline();
  await press(page, 'Analytics');
  await shown(page, 'Analytics need a connection');
  await app.goto(`reports?batchId=${batchId}`);
  await shown(page, 'Reports need a connection');
  await app.goOnline();
  await shown(page, 'No classes in this period');
});

test.describe('on months of history', () => {
  test.use({ demo: true });

  test("Student Detail and the student's report show the percentage that SQL counts", async ({
    page,
    app,
    owner,
    sql,
  }) => {
    const [{ id, percent }] =
      await sql(`select student_id as id, round(100.0 * count(*) filter (where mark <> 'absent') / count(*)) as percent
      from attendance join sessions s on s.id = session_id where s.status = 'held' group by 1 order by count(*) desc, 2 limit 1`);
    await app.open(owner, `students/${id}`);
    await shown(page, `${percent}%`);
    await press(page, /report/i);
    await page.getByRole('radio', { name: 'Since April' }).click();
    await expect(page.getByRole('progressbar', { name: 'Attendance', exact: true })).toHaveAttribute(
      'aria-valuenow',
      percent,
    );
  });
});
