import { expect, test } from './support';

test("an owner sets the reminders' hour and days, the alerts and the language", async ({
  page,
  app,
  owner,
  sql,
}) => {
  await app.open(owner, 'messages');
  await page.getByRole('button', { name: 'Message settings' }).click();
  await expect(page.getByText('Email is set up')).toBeVisible();

  await page.getByRole('button', { name: /^Reminder hour/ }).click();
  await page.getByRole('radio', { name: '6:00 AM' }).click();
  await page.getByRole('button', { name: /^Before the due date/ }).click();
  await page.getByRole('checkbox', { name: 'On the day' }).click();
  await page.getByRole('button', { name: /^Done/ }).click();
  await page.getByRole('switch', { name: 'Late alerts' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => sql('select reminder_hour, remind_days_before, alert_late, language from institutes'))
    .toEqual([{ reminder_hour: 6, remind_days_before: [0, 3], alert_late: false, language: 'hi' }]);
  await page.getByRole('button', { name: /^Absent/ }).click();
  await expect(page.getByText('आरव शर्मा की अनुपस्थिति दर्ज हुई है')).toBeVisible();
});

test('a template is previewed as it is typed, refuses an unknown placeholder and rewrites the queue', async ({
  page,
  app,
  owner,
}) => {
  const batchId = await owner.batch();
  const [diya] = await owner.students(['Diya {date} & Co'], [batchId]);
  await owner.sheet(batchId, { [diya]: 'absent' });
  await app.open(owner, 'settings/messages/absent');
  const template = page.getByRole('textbox', { name: 'Template' });
  const save = page.getByRole('button', { name: 'Save template' });

  await template.fill('{child} missed class');
  await save.click();
  await expect(page.getByRole('alert').filter({ hasText: '{child} is not a placeholder' })).toBeVisible();
  await expect(template).toHaveValue('{child} missed class');

  await template.fill('{student} missed ');
  await page.getByRole('button', { name: '{batch}' }).click();
  await expect(page.getByText('Aarav Sharma missed Maths X')).toBeVisible();
  await save.click();

  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: /^Send next/ }).click();
  expect((await app.link()).text).toBe('Diya {date} & Co missed Physics XI');
});
