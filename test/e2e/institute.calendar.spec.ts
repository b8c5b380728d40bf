import { expect, test, TODAY } from './support';
import { button, physics, shown, storedMessages, storedSessions } from './support/classes';

test("an institute's holiday range is checked, announced, greyed out and removed", async ({
  page,
  app,
  owner,
}) => {
  const { batchId } = await physics(owner);
  await app.open(owner, `batches/${batchId}/holidays`);
  await button(page, 'Add holiday').click();
  await page.getByRole('radio', { name: 'Whole institute' }).click();
  await page.getByLabel('First day').fill('2026-11-18');
  await page.getByLabel('Last day').fill('2026-11-17');
  await page.getByLabel('Reason').fill('Chhath');
  await button(page, 'Save holiday').click();
  await expect(page.getByRole('alert')).toContainText('The last day cannot be before the first.');
  await page.getByLabel('Last day').fill('2026-11-23');
  await button(page, 'Save holiday').click();
  await expect(
    shown(page, 'There will be no classes from Wednesday, 18 November to Monday, 23 November.'),
  ).toBeVisible();
  await button(page, 'Not now').click();

  const wednesday = button(page, 'Cancel class: Wed, 18 Nov, 5:00 PM');
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByText('Holiday', { exact: true })).toHaveCount(2);
  await expect(wednesday).toBeHidden();

  await page.getByRole('tab', { name: 'Holidays' }).click();
  await button(page, 'Remove holiday: 18 Nov – 23 Nov 2026').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No holidays')).toBeVisible();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(wednesday).toBeVisible();
});

test("a tutor cancels and restores a class, with a notice in the institute's language", async ({
  page,
  app,
  owner,
  sql,
}) => {
  const { batchId } = await physics(owner);
  await sql(`update institutes set language = 'hi'`);
  await app.open(await owner.tutor([batchId]), `batches/${batchId}/schedule`);
  await button(page, 'Cancel class: Wed, 18 Nov, 5:00 PM').click();
  await button(page, 'Cancel class').click();
  await button(page, 'Restore class: Wed, 18 Nov, 5:00 PM').click();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ status: 'scheduled' }]);

  await button(page, 'Cancel class: Wed, 18 Nov, 5:00 PM').click();
  await button(page, 'Cancel and tell parents').click();
  await expect(page.getByLabel('Title')).toHaveValue('क्लास रद्द');
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ date: '2026-11-18', status: 'cancelled' }]);
});

test('an extra class is added and marked offline, beside the regular one', async ({ page, app, owner }) => {
  const { batchId } = await physics(owner);
  await app.open(owner, `batches/${batchId}/schedule`);
  await app.goOffline();
  await button(page, 'Add extra class').click();
  await page.getByLabel('Start time').fill('19:00');
  await button(page, 'Add class').click();
  await expect(page.getByRole('alert')).toContainText('The end time must be after the start time.');
  await page.getByLabel('End time').fill('20:00');
  await button(page, 'Add class').click();
  await button(page, 'Not now').click();
  await button(page, /Today · 7:00–8:00 PM.*Extra class/).click();
  await button(page, 'Save attendance').click();
  await expect(button(page, /7:00–8:00 PM.*3 present/)).toBeVisible();
  await expect(button(page, /5:00–6:00 PM.*Unmarked/)).toBeVisible();
  await app.goOnline();
  await expect
    .poll(() => storedSessions(owner))
    .toMatchObject([{ extra: true, startTime: '19:00', present: 3 }]);
});

test('a new timetable starts on its day and leaves the past alone', async ({
  page,
  app,
  owner,
  setClock,
}) => {
  const { batchId } = await physics(owner);
  await owner.sheet(batchId);
  await setClock('2026-11-18');
  await app.open(owner, `batches/${batchId}/schedule`);
  await button(page, 'Edit batch').click();
  for (const name of ['Mon', 'Wed', 'Tue']) await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('New timetable starts on').fill('2026-11-17');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('A new timetable can start today or later.');
  await page.getByLabel('New timetable starts on').fill('2026-11-20');
  await button(page, 'Save changes').click();

  await expect(button(page, /Cancel class: Tue, 24 Nov/)).toBeVisible();
  await expect(button(page, /Cancel class: (Mon|Wed)/)).toHaveAccessibleName(/18 Nov/);
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(button(page, /^16 Nov Mon.*3 present/)).toBeVisible();
  await expect(button(page, /Unmarked/)).toHaveCount(0);
});

test('after 23:59 a tutor can only read the sheet', async ({ page, app, owner, setClock }) => {
  const { batchId, tara } = await physics(owner);
  const tutor = await owner.tutor([batchId]);
  await tutor.sheet(batchId, { [tara]: 'absent' });
  await app.open(tutor, `attendance/${batchId}/${TODAY}`);
  await expect(button(page, 'Tara Rao, Absent')).toBeVisible();
  await setClock('2026-11-17', '00:00');
  await expect(shown(page, 'This sheet is locked')).toBeVisible();
  await expect(page.getByRole('group', { name: '1 absent' })).toBeVisible();
  await expect(button(page, /Save attendance|Tara Rao/)).toHaveCount(0);
});

test('forgotten sheets on Home are filled in, told or not, or called off', async ({
  page,
  app,
  owner,
  setClock,
}) => {
  const { meera } = await physics(owner);
  await setClock('2026-11-24');
  await app.open(owner);
  await button(page, 'Call off: Physics XI, Mon, 23 Nov').click();
  await button(page, /^16 Nov Physics XI/).click();
  await button(page, 'Tara Rao, Present').click();
  await button(page, 'Save attendance').click();
  await button(page, 'Save without telling').click();
  await expect(button(page, /^Call off:/)).toHaveCount(1);

  await button(page, /^18 Nov Physics XI/).click();
  await button(page, 'Meera Nair, Present').click();
  await button(page, 'Save attendance').click();
  await button(page, 'Save and tell parents').click();
  await expect.poll(() => storedMessages(owner)).toMatchObject([{ studentId: meera, date: '2026-11-18' }]);
});

test('an owner corrects a sheet older than the phone keeps, but not blind while offline', async ({
  page,
  app,
  owner,
  setClock,
  sql,
}) => {
  const { batchId, kabir, tara } = await physics(owner);
  await owner.sheet(batchId, { [kabir]: 'absent', [tara]: 'late' }, { notify: false });
  await setClock('2027-02-02');
  await app.open(owner, `batches/${batchId}/schedule`);
  await app.goOffline();
  await page.getByRole('radio', { name: 'Older' }).click();
  await page.getByLabel('Sheet of any date').fill(TODAY);
  await button(page, 'Open').click();
  await expect(page).toHaveURL(/attendance/);
  await expect(shown(page, 'Sheets older than 35 days need a connection.')).toBeVisible();
  await app.goOnline();
  await button(page, 'Tara Rao, Late').click();
  await button(page, 'Save attendance').click();
  await expect
    .poll(() => sql('select present, absent, late from sessions'))
    .toEqual([{ present: 2, absent: 1, late: 0 }]);
});
