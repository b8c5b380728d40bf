import { expect, test } from './support';

test('8. Tutor access', async ({ page, app, owner }) => {
  const physics = await owner.batch();
  const maths = await owner.batch({ name: 'Maths X' });
  await owner.students(['Tara Rao'], [physics, maths]);
  await app.open(await owner.tutor([physics]));

  const screen = page.getByRole('main');
  await expect(screen).toContainText('Physics XI');
  await expect(screen).not.toContainText(/Maths X|₹|Expected|Collected|Pending/i);
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Batches/, /Students/, /Messages/]);

  await page.getByRole('tab', { name: 'Batches' }).click();
  await expect(page.getByRole('heading', { name: 'Batches', level: 1 })).toBeVisible();
  await expect(screen).toContainText('Physics XI');
  await expect(screen).not.toContainText(/Maths X|₹/);
});

test('12. Invalid parent phone', async ({ page, app, owner, sql }) => {
  await app.open(owner, 'students');
  await page.getByRole('button', { name: 'Add student' }).click();
  await page.getByLabel("Student's name").fill('Tara Rao');
  const phone = page.getByLabel("Parent's phone");
  await phone.fill('12345');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('alert')).toContainText('Enter a 10-digit Indian mobile number');
  await expect(phone).toHaveAttribute('aria-invalid', 'true');
  await expect(phone).toBeFocused();
  await expect(phone).toHaveValue('12345');
  expect(await sql('select id from students')).toEqual([]);
});
