import { range } from 'es-toolkit';
import { expect, test, TODAY } from './support';
import { button, physics, shown, storedSessions } from './support/classes';

test('"All present" is undone after it has synced, and while offline', async ({ page, app, owner }) => {
  await physics(owner);
  await app.open(owner);
  const allPresent = button(page, 'All present: Physics XI');
  await allPresent.click();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ status: 'held', present: 3 }]);
  await button(page, 'Undo').click();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ status: 'scheduled', present: 0 }]);

  await app.goOffline();
  await allPresent.click();
  await button(page, 'Undo').click();
  await expect(allPresent).toBeVisible();
  await expect(shown(page, '1 unsynced item')).toBeVisible();
  await app.goOnline();
  await expect(shown(page, '1 unsynced item')).toBeHidden();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ status: 'scheduled', present: 0 }]);
});

test('Undo keeps a sheet that a tutor saved meanwhile', async ({ page, app, owner }) => {
  const { batchId, tara } = await physics(owner);
  const tutor = await owner.tutor([batchId]);
  await app.open(owner);
  await app.goOffline();
  await button(page, 'All present: Physics XI').click();
  await button(page, 'Undo').click();
  await tutor.sheet(batchId, { [tara]: 'absent' });
  await app.goOnline();
  await expect(page.getByRole('group', { name: '1 absent' })).toBeVisible();
  expect(await storedSessions(owner)).toMatchObject([{ status: 'held', present: 2, absent: 1 }]);
});

test('a tap cycles a mark with live counts, and search keeps the marks that it hides', async ({
  page,
  app,
  owner,
}) => {
  const batchId = await owner.batch();
  await owner.students(
    range(10).map((n) => `Student ${n}`),
    [batchId],
  );
  await app.open(owner, `attendance/${batchId}/${TODAY}`);
  for (const [mark, counter] of [
    ['Present', '1 absent'],
    ['Absent', '1 late'],
    ['Late', '10 present'],
    ['Present', '9 present'],
  ]) {
    await button(page, `Student 0, ${mark}`).click();
    await expect(page.getByRole('group', { name: counter })).toBeVisible();
  }
  await page.getByRole('searchbox').fill('nobody');
  await expect(shown(page, 'No match')).toBeVisible();
  await page.getByRole('searchbox').fill('ent 9');
  await expect(button(page, /^Student \d/)).toHaveCount(1);
  await button(page, 'Student 9, Present').click();
  await button(page, 'Save attendance').click();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ present: 8, absent: 2 }]);
});

test('unsaved marks outlive the app, and leaving them asks first', async ({ page, app, owner }) => {
  await physics(owner);
  await app.open(owner);
  await button(page, 'Mark attendance: Physics XI').click();
  await button(page, 'Tara Rao, Present').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('/sheet/');
  await app.goto();

  await expect(button(page, /Physics XI.*Not saved/)).toBeVisible();
  await button(page, 'Finish marking').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Tara Rao, Absent')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'All present: Physics XI')).toBeVisible();
  expect(await storedSessions(owner)).toEqual([]);
});

test('a future sheet and a broken address offer no Save', async ({ page, app, owner }) => {
  const { batchId } = await physics(owner);
  await app.open(owner, `attendance/${batchId}/2026-11-18`);
  await expect(shown(page, 'This class is still to come')).toBeVisible();
  await expect(button(page, 'Save attendance')).toBeHidden();
  await app.goto(`attendance/${batchId}/someday`);
  await expect(shown(page, 'not found')).toBeVisible();
});

test("a busy Home keeps the month's fees on the first screen and every class in reach", async ({
  page,
  app,
  owner,
}) => {
  const { tara } = await physics(owner);
  await owner.payment(tara, 400);
  for (const hour of range(10, 22))
    await owner.batch({ name: `Batch ${hour}`, startTime: `${hour}:05`, endTime: `${hour}:50` });
  await app.open(owner);
  await expect(button(page, 'All present: Physics XI')).toBeInViewport();
  for (const tile of [/Expected ₹3,000/, /Collected ₹400/, /Pending ₹2,600/])
    await expect(button(page, tile)).toBeInViewport({ ratio: 1 });
  await button(page, 'See all 13 classes').click();
  await expect(button(page, /Batch 10/)).toBeVisible();
});
