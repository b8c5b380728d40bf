import { expect, test } from './support';

test('a typed address signs in, and a bad one is refused on its field', async ({ page, app, sql }) => {
  await app.goto();
  const address = page.getByLabel('Any email address');
  await address.fill('asha');
  await address.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Type an email address');

  await address.fill('Asha.Rao@example.com');
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await expect(page.getByLabel('Institute name')).toBeVisible();
  expect(await sql('select email, name from users')).toEqual([
    { email: 'asha.rao@example.com', name: 'Asha Rao' },
  ]);
});

test('the clock moves the app and the server, runs the jobs, and outlives an offline restart', async ({
  page,
  app,
  owner,
  server,
  sql,
}) => {
  await owner.students(['Ishaan Verma'], [await owner.batch()]);
  server.controls.showStrip = true;
  await app.open(owner);
  const strip = page.getByRole('button', { name: 'Dev tools' });
  await strip.click();
  await page.getByLabel('Date', { exact: true }).fill('2026-12-01');
  await page.getByRole('button', { name: 'Set clock' }).click();

  await expect(strip).toContainText('1 Dec 2026');
  expect(await sql('select month from fee_dues order by month')).toEqual([
    { month: '2026-11' },
    { month: '2026-12' },
  ]);

  await app.goOffline();
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(strip).toContainText('1 Dec 2026');
  await app.goOnline();
  await expect(page.getByText('You are offline')).toBeHidden();
});

test("the local notifier tells the owner of an alert that a tutor's sheet queued", async ({
  page,
  app,
  owner,
  setClock,
}) => {
  const batchId = await owner.batch();
  const [ishaan] = await owner.students(['Ishaan Verma'], [batchId]);
  const tutor = await owner.tutor([batchId]);
  await app.open(owner);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await tutor.sheet(batchId, { [ishaan]: 'absent' });
  await setClock('2026-11-16', '18:00');
  await expect(page.getByText('1 new message to send')).toBeVisible();
});
