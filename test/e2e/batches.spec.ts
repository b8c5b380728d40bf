import { expect, test } from './support';
import { button, physics, shown } from './support/classes';

test('the batch form puts each fault on its field and keeps what was typed', async ({ page, app, owner }) => {
  await app.open(owner, 'batch-form');
  await page.getByLabel('Subject').fill('Physics');
  await page.getByLabel('Start time').fill('18:00');
  await page.getByLabel('End time').fill('17:00');
  await button(page, 'Create batch').click();
  await expect(page.getByRole('alert')).toContainText([
    'Fill this in.',
    'Choose at least one day.',
    'The end time must be after the start time.',
  ]);

  await page.getByLabel('Batch name').fill('Physics XI');
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await page.getByLabel('End time').fill('19:00');
  await page.getByLabel('Monthly fee').fill('two thousand');
  await expect(page.getByRole('alert')).toHaveText([/Enter an amount in rupees/]);
  await page.getByLabel('Monthly fee').fill('');
  await app.goOffline();
  await button(page, 'Create batch').click();
  await expect(page.getByRole('alert')).toContainText(['This needs a connection']);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await app.goOnline();
  await button(page, 'Create batch').click();
  await expect(shown(page, 'No students yet')).toBeVisible();
  expect([...(await owner.freshBook()).batches.values()]).toMatchObject([
    { subject: 'Physics', weekdays: [0], monthlyFee: null },
  ]);
});

test('editing assigns a tutor and says when a new fee applies', async ({ page, app, owner }) => {
  const { batchId } = await physics(owner);
  const tutor = await owner.tutor([]);
  await app.open(owner, `batches/${batchId}`);
  await button(page, 'Edit batch').click();
  await page.getByLabel('Monthly fee').fill('2400');
  await expect(shown(page, 'The new fee applies from December 2026')).toBeVisible();
  await page.getByRole('checkbox', { name: tutor.account.user.name }).click();
  await button(page, 'Save changes').click();
  await expect(shown(page, '₹2,400 a month')).toBeVisible();

  await app.open(tutor, `batches/${batchId}`);
  await expect(button(page, 'Reports')).toBeVisible();
  await expect(button(page, /Edit batch|Enrol|Add student|Fee plans|Promote/)).toHaveCount(0);
  await expect(page.getByText('₹')).toHaveCount(0);
});

test('a batch is archived, found again and restored with its students', async ({ page, app, owner }) => {
  await physics(owner);
  await owner.batch({ name: 'Board prep', subject: 'Maths' });
  await app.open(owner, 'batches');
  await button(page, /Physics XI.*3 students/).click();
  await button(page, 'Edit batch').click();
  await button(page, 'Archive batch').click();
  await button(page, 'Archive').click();
  await expect(shown(page, 'This batch is archived')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Board prep/)).toBeVisible();
  await expect(button(page, /Physics XI/)).toBeHidden();

  await page.getByRole('radio', { name: 'Archived' }).click();
  await page.getByRole('searchbox').fill('maths');
  await expect(shown(page, 'No match')).toBeVisible();
  await page.getByRole('searchbox').fill('phys');
  await button(page, /Physics XI/).click();
  await button(page, 'Restore').click();
  await button(page, 'Restore with its students').click();
  await expect(page.getByRole('heading', { name: '3 students' })).toBeVisible();
});
