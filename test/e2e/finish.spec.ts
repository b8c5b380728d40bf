import { chunk } from 'es-toolkit';
import { SCREENS, VIEWERS } from '../screens/screenList';
import { test } from '../screens/tour';
import { expect } from './support';
import { awkwardControls, seriousViolations, textLostWhenEnlarged } from './support/finish';

const WITHOUT_BACK = ['SignIn', 'CreateInstitute', 'Home', 'Batches', 'Students', 'Fees', 'Messages'];
const UNFILLED = /{{|\bundefined\b|\bNaN\b|\[object/;
const SCREENS_PER_TEST = 12;

for (const viewer of VIEWERS) {
  for (const names of chunk(Object.keys(SCREENS[viewer]), SCREENS_PER_TEST)) {
    const screens = `${viewer}, ${names[0]} to ${names.at(-1)}`;

    test(`${screens}: accessible on a phone, with large text and a way back`, async ({ page, tour }) => {
      await tour({ viewer, names }, async (name) => {
        expect.soft(await seriousViolations(page), `axe on ${name}`).toEqual([]);
        expect.soft(await awkwardControls(page), `controls on ${name}`).toEqual([]);
        const text = await page.getByRole('main').innerText();
        expect.soft(text, name).not.toMatch(UNFILLED);
        if (viewer === 'tutor') expect.soft(text, name).not.toContain('₹');
        expect.soft(await textLostWhenEnlarged(page, 1.3), `large text on ${name}`).toEqual([]);

        if (WITHOUT_BACK.includes(name)) return;
        await page.getByRole('button', { name: 'Back', exact: true }).press('Enter');
        await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
      });
    });

    // An owner's screens include all of a tutor's.
    if (viewer === 'tutor') continue;

    test(`${screens}: accessible on a wide, dark window, in Hindi`, async ({ page, tour }) => {
      await page.setViewportSize({ width: 1280, height: 820 });
      await tour({ viewer, names, theme: 'dark', language: 'hi' }, async (name) => {
        expect.soft(await seriousViolations(page), `axe on ${name}`).toEqual([]);
        const text = await page.getByRole('main').innerText();
        expect.soft(text, name).toMatch(/\p{Script=Devanagari}/u);
        expect.soft(text, name).not.toMatch(UNFILLED);
        await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
        await expect(page.getByRole('link', { name: 'होम' })).toHaveCount(viewer === 'owner' ? 1 : 0);
      });
    });
  }
}
