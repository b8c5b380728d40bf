import { expect, test } from './support';
import { button, shown } from './support/classes';
import { expectFigures, field, ishaan, preview, sheet, storedDues } from './support/fees';

async function confirm(page, action) {
  await button(sheet(page), action).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test("a student's own fee, opening balance and months ahead", async ({ page, app, owner }) => {
  await ishaan(owner);
  await app.open(owner, 'fees');
  await button(page, 'Fee plans').click();
  await button(page, 'Student: Choose a student').click();
  await page.getByRole('radio', { name: 'Ishaan Verma' }).click();

  await button(page, 'Change fee: Physics XI').click();
  await expect(sheet(page)).toContainText('It applies from December 2026');
  await field(page, 'Own monthly fee').fill('1500');
  await confirm(page, 'Save fee');
  await expect(shown(page, '₹1,500 a month')).toBeVisible();

  await button(page, /^Add opening balance/).click();
  await field(page, 'Amount').fill('700');
  await confirm(page, 'Add opening balance');

  await button(page, /^Bill months ahead/).click();
  await button(sheet(page), 'Next month').click();
  await expect(preview(page)).toContainText('More to collect₹3,000');
  await confirm(page, 'Bill up to January 2027');

  await page.goBack();
  await expectFigures(page, { Expected: '₹2,000', 'Older dues': '₹700' });
  await button(page, 'Next month').click();
  await expectFigures(page, { Expected: '₹1,500' });
});

test('a charge in instalments for a batch is previewed first', async ({ page, app, owner }) => {
  const { batchId } = await ishaan(owner);
  await owner.students(['Tara Rao'], [batchId]);
  await app.open(owner, `fee-plans?batchId=${batchId}`);

  await button(page, /^Add a charge/).click();
  await field(page, 'What it is for').fill('Books');
  await field(page, 'Amount for each student').fill('900');
  await field(page, 'Monthly instalments').fill('3');
  await expect(preview(page)).toContainText('6 dues of 2 studentsMore to collect₹1,800');
  await confirm(page, 'Add charge');

  await expect.poll(() => storedDues(owner)).toContain('2027-01 Books (3/3) 300.00 pending');
  await app.goto('fees');
  await button(page, 'Collect from Ishaan Verma').click();
  await expect(field(page, 'Amount')).toHaveValue('2300');
});

test('a month is skipped for everyone, and taken back', async ({ page, app, owner }) => {
  const { batchId, studentId } = await ishaan(owner);
  await owner.students(['Tara Rao'], [batchId]);
  await owner.payment(studentId, 500);
  const before = await storedDues(owner);
  await app.open(owner, 'fee-plans');

  await page.getByRole('tab', { name: 'Everyone' }).click();
  await button(page, /^Skip a month/).click();
  await button(sheet(page), 'Previous month').click();
  await expect(preview(page)).toContainText('Less to collect₹2,500');
  await field(page, 'Reason').fill('Diwali break');
  await confirm(page, 'Skip November 2026');
  expect(await storedDues(owner)).toEqual([
    '2026-11 Physics XI 1000.00 waived',
    '2026-11 Physics XI 500.00 paid',
  ]);

  await button(page, 'Take back the skip of November 2026').click();
  await expect(preview(page)).toContainText('More to collect₹2,500');
  await confirm(page, 'Take back');
  expect(await storedDues(owner)).toEqual(before);
});

test('moving batch shows and gives the credit for unused days', async ({ page, app, owner }) => {
  const { studentId } = await ishaan(owner);
  await owner.batch({ name: 'Maths XI', monthlyFee: '2400' });
  await app.open(owner, `fee-plans?studentId=${studentId}`);

  await button(page, 'Move batch: Physics XI').click();
  await button(page, /^New batch/).click();
  await page.getByRole('radio', { name: 'Maths XI' }).click();
  await expect(preview(page)).toContainText('₹1,200 less ₹1,000 credit₹200');
  await button(page, 'Move to Maths XI').click();

  await expect(button(page, 'Move batch: Maths XI')).toBeVisible();
  await expect
    .poll(() => storedDues(owner))
    .toEqual(['2026-11 Maths XI 200.00 pending', '2026-11 Physics XI 2000.00 pending']);
});
