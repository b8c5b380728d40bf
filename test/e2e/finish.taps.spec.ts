import { range } from 'es-toolkit';
import { expect, test } from './support';
import { button, physics, shown } from './support/classes';

const STATUSES = 'select status, count(*)::int from messages group by 1';

test('a full fee and its receipt number take three taps from Home', async ({ page, app, owner }) => {
  await physics(owner);
  await app.open(owner);
  await page.getByRole('tab', { name: 'Fees' }).click();
  await button(page, 'Collect from Kabir Shah').click();
  await button(page, 'Record ₹1,000').click();
  await expect(shown(page, 'R-2026-0001')).toBeVisible();
});

test('alerts take one tap for each phone number', async ({ page, app, owner, sql }) => {
  const { batchId, kabir } = await physics(owner);
  const [isha, om] = await owner.students(['Isha Jain', 'Om Jain'], [batchId], { parentPhone: '9000000099' });
  await owner.sheet(batchId, { [kabir]: 'absent', [isha]: 'absent', [om]: 'late' });
  await app.open(owner, 'messages');
  await button(page, /^Send next/).click();
  await button(page, 'Send next · 1 left').click();
  await expect.poll(() => sql(STATUSES)).toEqual([{ status: 'sent', count: 3 }]);
  expect(app.opened).toHaveLength(2);
});

test('homework from Home to a batch of 35 takes one hand-over', async ({ page, app, owner, sql }) => {
  await owner.students(
    range(35).map((number) => `Student ${number}`),
    [await owner.batch()],
  );
  await app.open(owner);
  await button(page, 'Compose').click();
  await page.getByRole('radio', { name: 'Homework' }).click();
  await page.getByRole('checkbox', { name: 'Physics XI' }).check();
  await page.getByLabel('Title').fill('Optics');
  await page.getByLabel('Details').fill('Questions 1 to 12');
  await button(page, 'Post to 35 students').click();
  await button(page, 'Share to batch group').click();
  await button(page, 'Yes, clear them').click();
  await expect.poll(() => sql(STATUSES)).toEqual([{ status: 'opened', count: 35 }]);
  expect(app.opened).toHaveLength(1);
});
