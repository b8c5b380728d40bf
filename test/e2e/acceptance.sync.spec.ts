import { expect, test } from './support';
import { button, physics, shown, storedSessions } from './support/classes';

test('3. Offline attendance', async ({ page, app, owner }) => {
  const { kabir, meera, tara } = await physics(owner);
  await app.open(owner);
  await expect(button(page, 'Mark attendance: Physics XI')).toBeVisible();
  await app.goOffline();

  await button(page, 'Mark attendance: Physics XI').click();
  await button(page, 'Meera Nair, Present').click();
  await button(page, 'Save attendance').click();
  await expect(shown(page, '1 unsynced item')).toBeVisible();
  expect(await storedSessions(owner)).toEqual([]);

  await app.goOnline();
  await expect(shown(page, /unsynced|offline/i)).toHaveCount(0);
  expect(await storedSessions(owner)).toMatchObject([
    { marks: { [kabir]: 'present', [meera]: 'absent', [tara]: 'present' } },
  ]);
});
