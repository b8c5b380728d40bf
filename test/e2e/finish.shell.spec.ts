import { range } from 'es-toolkit';
import { expect, test } from './support';
import { button, physics, storedSessions } from './support/classes';
import { awkwardControls, seriousViolations } from './support/finish';

const title = (page) => page.getByRole('heading', { level: 1 });

test('from 768 wide a collapsible sidebar replaces the tab bar, and stays beside inner screens', async ({
  page,
  app,
  owner,
}) => {
  await physics(owner);
  await page.setViewportSize({ width: 767, height: 820 });
  await app.open(owner);
  const menu = page.getByRole('navigation', { name: 'Main menu' });
  await expect(menu.getByRole('tab')).toContainText(['Home', 'Batches', 'Students', 'Fees', 'Messages']);

  await page.setViewportSize({ width: 768, height: 820 });
  await expect(menu.getByRole('tab')).toHaveCount(0);
  const students = menu.getByRole('link', { name: 'Students' });
  await students.press('Enter');
  await button(page, /^Meera Nair/).click();
  await expect(title(page)).toHaveText('Meera Nair');
  await expect(students).toHaveAttribute('aria-current', 'page');

  await button(page, 'Collapse the menu').click();
  await expect(menu).toHaveCSS('width', '74px');
  await menu.getByRole('link', { name: 'Settings' }).click();
  await expect(title(page)).toHaveText('Settings');
});

test("a tutor's sidebar has no money in it, and an owner's address leads Home", async ({
  page,
  app,
  owner,
}) => {
  const { batchId } = await physics(owner);
  await page.setViewportSize({ width: 1280, height: 820 });
  await app.open(await owner.tutor([batchId]), 'receipts');
  await expect(page.getByRole('link', { name: 'Home' })).toHaveAttribute('aria-current', 'page');
  await expect(page.getByRole('link', { name: /Fee|Receipts|Import|Export/ })).toHaveCount(0);
});

test("the browser's Back keeps a list's place, and Tab follows its recycled rows", async ({
  page,
  app,
  owner,
}) => {
  await owner.students(
    range(10, 50).map((n) => `Student ${n}`),
    [],
  );
  await app.open(owner, 'students');
  await button(page, /^Student 10/).hover();
  await page.mouse.wheel(0, 20_000);
  const last = button(page, /^Student 49/);
  await last.click();
  await expect(title(page)).toHaveText('Student 49');

  await page.goBack();
  await expect(last).toBeInViewport();
  await expect(button(page, /^Student 10/)).toHaveCount(0);
  await last.focus();
  for (const number of range(48, 30, -1)) {
    await expect(button(page, new RegExp(`^Student ${number}`))).toBeAttached();
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator(':focus')).toContainText(`Student ${number}`);
  }
  await page.goForward();
  await expect(title(page)).toHaveText('Student 49');
});

test("a form works by keyboard, and the browser's Back asks before dropping it", async ({
  page,
  app,
  owner,
}) => {
  await owner.batch();
  await app.open(owner, 'batches');
  await button(page, 'Add batch').press('Enter');
  const [name, subject] = [0, 1].map((index) => page.getByRole('textbox').nth(index));
  await name.fill('Maths X');
  await page.keyboard.press('Enter');
  await expect(subject).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(page.getByRole('checkbox', { name: 'Mon' })).toBeChecked();

  await page.goBack();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  expect([...(await seriousViolations(page)), ...(await awkwardControls(page))]).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(name).toHaveValue('Maths X');
  await expect(page).toHaveURL('/app/batch-form');

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(title(page)).toHaveText('Batches');
});

test('a pressed control shrinks, unless the system asks for reduced motion', async ({ page, app, owner }) => {
  await app.open(owner);
  const tab = page.getByRole('tab', { name: 'Batches' });
  await tab.hover();
  await page.mouse.down();
  await expect(tab).toHaveCSS('opacity', '0.8');
  await expect(tab).toHaveCSS('transform', 'none');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect(tab).toHaveCSS('transform', /^matrix\(0\.98/);
});

test('a crash shows a way back and keeps the outbox', async ({ page, app, owner }) => {
  await physics(owner);
  await app.open(owner);
  await page.route('/sync*', (route) => route.abort());
  await page.route('/analytics*', (route) => route.fulfill({ json: { unexpected: true } }));
  await button(page, 'All present: Physics XI').click();
  await button(page, 'Analytics').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  expect(app.errors.splice(0)).not.toEqual([]);

  await button(page, 'Go back').click();
  await expect(page.getByRole('status')).toContainText('1 unsynced item');
  await page.unroute('/sync*');
  await page.reload();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ present: 3 }]);
});
