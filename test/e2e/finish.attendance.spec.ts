import { expect, test } from './support';
import { button, physics, storedSessions } from './support/classes';

test('two absent and one late take five taps from Home', async ({ page, app, owner }) => {
  const { kabir, meera, tara } = await physics(owner);
  await app.open(owner);
  await button(page, 'Mark attendance: Physics XI').click();
  await button(page, 'Kabir Shah, Present').click();
  await button(page, 'Meera Nair, Present').click();
  await button(page, 'Tara Rao, Present').hover();
  await page.mouse.down();
  await expect(button(page, 'Tara Rao, Late')).toBeVisible();
  await page.mouse.up();
  await button(page, 'Save attendance').click();
  await expect
    .poll(() => storedSessions(owner))
    .toMatchObject([{ marks: { [kabir]: 'absent', [meera]: 'absent', [tara]: 'late' } }]);
});

test('a full class takes a tutor one tap from Home, with undo', async ({ page, app, owner }) => {
  const { batchId } = await physics(owner);
  await app.open(await owner.tutor([batchId]));
  await button(page, 'All present: Physics XI').click();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ status: 'held', present: 3 }]);
  await app.goOffline();
  await button(page, 'Undo').click();
  await expect(button(page, /Physics XI.*Unmarked/)).toBeVisible();
});
