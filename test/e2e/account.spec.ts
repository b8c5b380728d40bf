import { expect, test } from './support';
import { button, physics, shown } from './support/classes';

async function signInAs(page, email) {
  await page.getByLabel('Any email address').fill(email);
  await button(page, 'Go').click();
}

test('a new user creates an institute, and a bad name is refused on its field', async ({
  page,
  app,
  sql,
}) => {
  await app.goto();
  await signInAs(page, 'asha@example.com');
  await page.getByLabel('Institute name').fill('A');
  await page.getByLabel('City').fill('Kota');
  await button(page, 'Create institute').click();
  await expect(page.getByLabel('Institute name')).toHaveAttribute('aria-invalid', 'true');

  await page.getByLabel('Institute name').fill('Asha Classes');
  await app.goOffline();
  await button(page, 'Create institute').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection');
  await app.goOnline();
  await button(page, 'Create institute').click();

  await expect(shown(page, 'Create your first batch')).toBeVisible();
  expect(await sql('select name, city, reminder_hour from institutes')).toEqual([
    { name: 'Asha Classes', city: 'Kota', reminder_hour: 10 },
  ]);
});

test('a tutor who signed in too early checks again once invited', async ({ page, app, owner }) => {
  const { batchId } = await physics(owner);
  await app.goto();
  await signInAs(page, 'ravi@example.com');
  await expect(shown(page, 'Joining as a tutor? Ask for an invite to ravi@example.com')).toBeVisible();
  await button(page, 'Check again').click();
  await expect(page.getByRole('alert')).toContainText('No invite yet');

  await owner.do('member.invite', { email: 'ravi@example.com', batchIds: [batchId] });
  await button(page, 'Check again').click();
  await expect(button(page, 'Mark attendance: Physics XI')).toBeVisible();
});

test('somebody with no institute can sign out, or delete their account', async ({ page, app, sql }) => {
  await app.goto();
  await signInAs(page, 'asha@example.com');
  await button(page, 'Sign out').click();
  await expect.poll(() => sql('select from session_tokens')).toEqual([]);

  await signInAs(page, 'asha@example.com');
  await button(page, 'Delete my account').click();
  await button(page.getByRole('dialog'), 'Delete my account').click();
  await expect(page.getByLabel('Any email address')).toBeVisible();
  expect(await sql('select from users')).toEqual([]);
});

test('sign-in keeps its language and theme, and says when there is no connection', async ({ page, app }) => {
  await app.goto();
  await button(page, 'Use the dark theme').click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await app.goOffline();
  await signInAs(page, 'asha@example.com');
  await expect(page.getByRole('alert')).toContainText('इसके लिए इंटरनेट चाहिए');
  await page.reload();
  await expect(button(page, 'हल्की थीम लगाएँ')).toBeVisible();
});

test('a first pull that fails says so, and is tried again', async ({ page, app, owner }) => {
  await page.route(/\/sync\b/, (route) => route.fulfill({ status: 503, body: 'Unavailable' }));
  await app.open(owner);
  await expect(shown(page, 'The server had a problem')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unroute(/\/sync\b/);
  await expect(shown(page, 'Create your first batch')).toBeVisible();
});
