import { SCREENS, VIEWERS } from './screenList';
import { test } from './tour';

const WINDOWS = [
  { width: 360, height: 780 },
  { width: 1280, height: 820 },
];
const LOOKS = ['light', 'dark'].flatMap((theme) => ['en', 'hi'].map((language) => ({ theme, language })));
const TALLEST = 2400;
const wanted = process.env.SCREENS?.split(',');

/** How much of the open screen is scrolled out of sight. */
const hiddenHeight = (main: Element) =>
  Math.max(
    0,
    ...[...main.querySelectorAll('div')]
      .filter((view) => /auto|scroll/.test(getComputedStyle(view).overflowY))
      .map((view) => view.scrollHeight - view.clientHeight),
  );

for (const viewer of VIEWERS) {
  const names = Object.keys(SCREENS[viewer]).filter((name) => wanted?.includes(name) ?? true);
  if (names.length === 0) continue;

  for (const window of WINDOWS) {
    for (const look of LOOKS) {
      const folder = [viewer, window.width, look.theme, look.language].join('-');

      test(folder, async ({ page, app, tour }) => {
        await page.setViewportSize(window);
        await tour({ viewer, names, ...look }, async (name) => {
          await app.screenshot(`${folder}/${name}`);
          const hidden = await page.getByRole('main').evaluate(hiddenHeight);
          if (hidden === 0) return;
          await page.setViewportSize({ ...window, height: Math.min(window.height + hidden, TALLEST) });
          await app.screenshot(`${folder}/whole/${name}`);
          await page.setViewportSize(window);
        });
      });
    }
  }
}
