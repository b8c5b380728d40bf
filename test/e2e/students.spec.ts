import { expect, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const box = (page, name) => page.getByRole('textbox', { name });
const figure = (page, name) => page.getByRole('group', { name, exact: true });
const DUES = 'select month, amount from fee_dues order by month, amount';

test('an owner types in a class, and is asked once how far back to bill', async ({
  page,
  app,
  owner,
  sql,
}) => {
  await owner.batch();
  await app.open(owner, 'students');
  await expect(button(page, 'Import a spreadsheet')).toBeVisible();
  await button(page, 'Add student').click();
  await box(page, "Student's name").fill('Tara Rao');
  await box(page, "Parent's phone").fill('098765-43210');
  await page.getByRole('checkbox', { name: 'Physics XI' }).click();
  await expect(figure(page, 'Dues on saving')).toContainText('November 2026₹1,000');

  await page.getByLabel('Join date').fill('2026-09-16');
  await expect(figure(page, 'Dues on saving')).toContainText('Total₹5,000');
  await button(page, 'Save and add another').click();
  await button(page, 'From this month only: ₹2,000').click();

  await expect(box(page, "Student's name")).toBeEmpty();
  await expect(box(page, "Student's name")).toBeFocused();
  await page.keyboard.type('Dev Sen\n9876500000');
  await button(page, 'Set a different fee').click();
  await box(page, 'Monthly fee in Physics XI').fill('15oo');
  await button(page, 'Save').click();
  await expect(box(page, 'Monthly fee in Physics XI')).toHaveAttribute('aria-invalid', 'true');
  await box(page, 'Monthly fee in Physics XI').fill('1500');
  await button(page, 'Save').click();

  await expect(button(page, /Dev Sen.*₹1,500/)).toBeVisible();
  await expect
    .poll(() => sql(DUES))
    .toEqual([
      { month: '2026-11', amount: '1500.00' },
      { month: '2026-11', amount: '2000.00' },
    ]);
});

test("a known phone warns of a duplicate, or offers the sibling's parent", async ({
  page,
  app,
  owner,
  sql,
}) => {
  await owner.students(['Tara Rao'], [], {
    parentName: 'Meena Rao',
    parentEmail: 'meena@example.com',
    channel: 'both',
  });
  await app.open(owner, 'student-form');
  await box(page, "Student's name").fill('tara rao');
  await box(page, "Parent's phone").fill('90000 00001');
  await expect(page.getByText('Tara Rao is already here with this phone.')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Cancel').click();

  await box(page, "Student's name").fill('Dev Rao');
  await page.getByRole('radio', { name: 'Email' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Add an email address');
  await button(page, 'Copy details').click();
  await expect(box(page, "Parent's name")).toHaveValue('Meena Rao');
  await button(page, 'Save').click();
  await expect
    .poll(() =>
      sql(
        "select name from students where parent_email = 'meena@example.com' and channel = 'both' order by name",
      ),
    )
    .toEqual([{ name: 'Dev Rao' }, { name: 'Tara Rao' }]);
});

test("students are added and edited offline, and an edit leaves another's change alone", async ({
  page,
  app,
  owner,
  sql,
}) => {
  const [studentId] = await owner.students(['Tara Rao'], []);
  await app.open(owner, 'students');
  await expect(button(page, /Tara Rao/)).toBeVisible();
  await app.goOffline();
  await button(page, 'Add student').click();
  await box(page, "Student's name").fill('Dev Sen');
  await box(page, "Parent's phone").fill('9876500000');
  await button(page, 'Save').click();
  await expect(button(page, /Dev Sen.*Not synced/)).toBeVisible();

  await button(page, /Tara Rao/).click();
  await button(page, 'Edit student').click();
  await box(page, "Parent's name").fill('Meena Rao');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('status')).toContainText('2 unsynced items');

  await owner.do('student.update', { studentId, name: 'Tara R. Rao' });
  await app.goOnline();
  await expect
    .poll(() => sql('select name, parent_name from students order by name'))
    .toEqual([
      { name: 'Dev Sen', parent_name: '' },
      { name: 'Tara R. Rao', parent_name: 'Meena Rao' },
    ]);
});

test('the list is searched by name or phone, and filtered by batch and dues', async ({
  page,
  app,
  owner,
}) => {
  const [tara] = await owner.students(['Tara', 'Dev'], [await owner.batch()]);
  await owner.students(['Zoya'], [await owner.batch({ name: 'Maths X' })], { joinDate: '2026-11-01' });
  await owner.payment(tara, 1000);
  await app.open(owner, 'students');
  const rows = button(page, /90000/);
  async function filter(chip, choice) {
    await button(page, chip).click();
    await page.getByRole('radio', { name: choice }).click();
  }

  await expect(rows).toHaveText([/Dev/, /Tara/, /Zoya/]);
  await page.getByRole('searchbox').fill('zo');
  await expect(rows).toHaveText([/Zoya/]);
  await page.getByRole('searchbox').fill('+91 90000 00002');
  await expect(rows).toHaveText([/Dev/]);
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No match')).toBeVisible();
  await button(page, 'Clear').click();

  await filter(/^Dues:/, 'Overdue');
  await expect(rows).toHaveText([/Zoya/]);
  await filter(/^Dues:/, 'Paid up');
  await expect(rows).toHaveText([/Tara/]);
  await filter(/^Dues:/, 'Owing');
  await filter(/^Batch:/, 'Physics XI');
  await expect(rows).toHaveText([/Dev/]);
});

test("a student's page pools attendance and scores, and offline says what it leaves out", async ({
  page,
  app,
  owner,
}) => {
  const [physics, maths, english] = [
    await owner.batch(),
    await owner.batch({ name: 'Maths X' }),
    await owner.batch({ name: 'English' }),
  ];
  const [tara] = await owner.students(['Tara Rao', 'Dev Rao'], [physics, maths, english], {
    parentPhone: '9876543210',
    parentName: 'Meena',
  });
  await owner.sheet(physics, { [tara]: 'late' });
  await owner.sheet(maths, { [tara]: 'absent' });
  await owner.test(physics, { [tara]: 18 });
  await owner.test(maths, { [tara]: null });
  await owner.test(physics, { [tara]: 40 }, { maxMarks: 100, date: '2026-08-01' });
  await app.open(owner, 'students');
  await expect(button(page, /Tara Rao/)).toBeVisible();

  await app.goOffline();
  await button(page, /Tara Rao/).click();
  await expect(page.getByText('older tests are left out')).toBeVisible();
  await expect(figure(page, 'Recent tests')).toContainText('90%');
  await app.goOnline();
  await expect(figure(page, 'Test average')).toContainText('48%');
  await expect(figure(page, 'Attendance')).toContainText('50%');
  await expect(button(page, /Physics XI.*1 of 1 class/)).toContainText('100%');
  await expect(button(page, /English.*No classes yet/)).toContainText('–');
  await expect(button(page, /Dev Rao/)).toBeVisible();

  await button(page, /^Call Meena/).click();
  expect((await app.link()).url).toBe('tel:+919876543210');
  await page.getByRole('tab', { name: 'Scores' }).click();
  await expect(page.getByText('58 of 120 marks')).toBeVisible();
  await expect(page.getByText('2 of 3 tests taken')).toBeVisible();
});

test("a tutor sees their own students and their own batch's marks, and no fee", async ({
  page,
  app,
  owner,
}) => {
  const [physics, maths] = [await owner.batch(), await owner.batch({ name: 'Maths X' })];
  const [tara] = await owner.students(['Tara'], [physics, maths]);
  const [zoya] = await owner.students(['Zoya'], [maths]);
  await owner.test(physics, { [tara]: 18 }, { title: 'Optics' });
  await owner.test(maths, { [tara]: 4 }, { title: 'Limits' });
  await app.open(await owner.tutor([physics]), 'students');
  const screen = page.getByRole('main');
  const hidden = /₹|Fee|Dues|Owes|payment|Archive|Zoya|Maths|Limits/;

  await expect(button(page, /Tara/)).toBeVisible();
  await expect(screen).not.toContainText(hidden);
  await expect(button(page, 'Add student')).toHaveCount(0);
  await button(page, /Tara/).click();
  await expect(figure(page, 'Test average')).toContainText('90%');
  await expect(screen).not.toContainText(hidden);
  await page.getByRole('tab', { name: 'Scores' }).click();
  await expect(screen).toContainText('Optics');
  await expect(screen).not.toContainText(hidden);

  await app.goto(`students/${zoya}`);
  await expect(screen).toContainText('This student is not here');
  await expect(screen).not.toContainText('Zoya');
});

test('an archived student has no Message action', async ({ page, app, owner }) => {
  const [studentId] = await owner.students(['Tara'], [await owner.batch()]);
  await app.open(owner, `students/${studentId}`);
  await expect(button(page, 'Send message')).toBeVisible();

  await button(page, 'Archive student').click();
  await button(page, 'Archive').click();

  await expect(button(page, 'Restore')).toBeVisible();
  await expect(button(page, 'Send message')).toBeHidden();
});

test('an archived student keeps what they owe, and is restored without the gap', async ({
  page,
  app,
  owner,
  sql,
  setClock,
}) => {
  const [studentId] = await owner.students(['Tara'], [await owner.batch()]);
  await app.open(owner, 'students');
  await button(page, /Tara/).click();
  await button(page, 'Archive student').click();
  await expect(page.getByRole('dialog')).toContainText('The ₹1,000 that they owe can still be paid.');
  await button(page, 'Archive').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await expect(button(page, 'Record payment')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => sql('select archived from students')).toEqual([{ archived: true }]);

  await owner.payment(studentId, 1000);
  await setClock('2027-02-01');
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await button(page, /Tara.*Left/).click();
  await expect(button(page, /Physics XI.*Left on 16 Nov 2026/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(figure(page, 'Dues on saving')).toContainText('February 2027₹2,000');
  await button(page, 'Restore student').click();
  await expect
    .poll(() => sql(DUES))
    .toEqual([
      { month: '2026-11', amount: '1000.00' },
      { month: '2027-02', amount: '2000.00' },
    ]);
});

test('several students are enrolled in a batch at once', async ({ page, app, owner, sql }) => {
  const batchId = await owner.batch();
  await owner.students(['Zoya'], [batchId], { ownFees: { [batchId]: 0 } });
  await owner.students(['Tara', 'Dev', 'Kabir'], []);
  await app.open(owner, `enrol?batchId=${batchId}`);
  await expect(page.getByRole('checkbox')).toHaveText([/Dev/, /Kabir/, /Tara/]);
  await button(page, 'Tick all').click();
  await page.getByRole('checkbox', { name: 'Kabir' }).click();
  await button(page, 'Continue with 2 students').click();
  await page.getByLabel('Start date').fill('2026-10-01');
  await page.getByRole('radio', { name: 'From the start: ₹8,000' }).click();
  await button(page, 'Enrol 2 students').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect.poll(() => sql('select sum(amount) from fee_dues')).toEqual([{ sum: '8000.00' }]);
});

test('a student leaves a batch, and rejoins only after their last day', async ({ page, app, owner, sql }) => {
  const [studentId] = await owner.students(['Tara'], [await owner.batch()]);
  await app.open(owner, `students/${studentId}`);
  await button(page, 'Options for Physics XI').click();
  await button(page, 'Remove from Physics XI').click();
  await page.getByLabel('Last day in the batch').fill('2026-11-20');
  await button(page, 'Remove from the batch').click();
  await expect(button(page, /Last day 20 Nov 2026/)).toBeVisible();

  await button(page, 'Enrol').click();
  await button(page, /^Physics XI/).click();
  await button(page, 'Enrol 1 student').click();
  await expect(page.getByRole('alert')).toContainText('Tara is already in Physics XI on those days.');
  await page.getByLabel('Start date').fill('2026-11-25');
  await button(page, 'Enrol 1 student').click();
  await expect(button(page, /From 25 Nov 2026/)).toBeVisible();
  await expect.poll(() => sql('select id from enrolments')).toHaveLength(2);
  expect(await sql(DUES)).toEqual([{ month: '2026-11', amount: '1000.00' }]);
});
