import { expect, test, TODAY } from './support';
import { button, physics, shown, storedMessages, storedSessions } from './support/classes';

test('1. New batch', async ({ page, app, owner, setClock }) => {
  await setClock('2026-11-15');
  await app.open(owner);
  await expect(shown(page, 'Create your first batch')).toBeVisible();
  await button(page, 'Create batch').click();
  await page.getByLabel('Batch name').fill('Physics XI');
  for (const name of ['Mon', 'Wed']) await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('Start time').fill('17:00');
  await page.getByLabel('End time').fill('18:00');
  await page.getByLabel('Monthly fee').fill('2000');
  await button(page, 'Create batch').click();
  await expect(shown(page, '₹2,000 a month')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Batches' }).click();
  await expect(button(page, /Physics XI.*0 students.*Next: Tomorrow, 5:00 PM/)).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(shown(page, 'No classes today')).toBeVisible();
  await setClock(TODAY);
  await expect(button(page, /5:00 PM Physics XI.*Unmarked/)).toBeVisible();
});

test('2. Absence alert', async ({ page, app, owner }) => {
  const { kabir, meera, tara } = await physics(owner);
  await app.open(owner);
  await button(page, 'Mark attendance: Physics XI').click();
  await button(page, 'Meera Nair, Present').click();
  await expect(button(page, 'Meera Nair, Absent')).toBeVisible();
  await button(page, 'Save attendance').click();

  await expect(shown(page, /Meera Nair was absent/)).toBeVisible();
  await expect
    .poll(() => storedSessions(owner))
    .toMatchObject([
      { date: TODAY, status: 'held', marks: { [kabir]: 'present', [meera]: 'absent', [tara]: 'present' } },
    ]);
  expect(await storedMessages(owner)).toMatchObject([
    { kind: 'absence_alert', status: 'queued', studentId: meera, to: '+919000000002' },
  ]);
});

test('9. Holiday on a marked session', async ({ page, app, owner, setClock }) => {
  const { batchId, tara } = await physics(owner);
  await owner.sheet(batchId, { [tara]: 'absent' });
  await setClock('2026-11-18');
  await owner.sheet(batchId);
  await app.open(owner, `batches/${batchId}`);
  await expect(button(page, /Tara Rao.* 50%/)).toBeVisible();

  await page.getByRole('tab', { name: 'Holidays' }).click();
  await button(page, 'Add holiday').click();
  await page.getByLabel('First day').fill(TODAY);
  await button(page, 'Save holiday').click();
  await button(page.getByRole('dialog', { name: 'Cancel 1 marked class?' }), 'Add holiday anyway').click();
  await expect(button(page, 'Remove holiday: 16 Nov 2026')).toBeVisible();

  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(button(page, /Tara Rao.* 100%/)).toBeVisible();
  const sessions = await storedSessions(owner);
  expect(sessions.find(({ date }) => date === TODAY)).toMatchObject({
    status: 'cancelled',
    marks: { [tara]: 'absent' },
  });
});
