import { expect, test } from './support';

test('all who are overdue are reminded after a count and a sample, once a day', async ({
  page,
  app,
  owner,
  setClock,
}) => {
  const batchId = await owner.batch();
  await owner.do('institute.update', {
    name: 'Sunrise Classes',
    city: '',
    address: '',
    upiId: 'sunrise@upi',
  });
  await owner.students(['Aarav', 'Diya'], [batchId], { parentPhone: '9000000000' });
  const [, tara] = await owner.students(['Kabir', 'Tara'], [batchId]);
  await owner.payment(tara, 1000);
  await setClock('2026-11-25');
  await app.open(owner, 'fees');

  await page.getByRole('button', { name: /^Remind now/ }).click();
  await expect(page.getByText('You can pay by UPI to sunrise@upi')).toBeVisible();
  await page.getByRole('button', { name: 'Remind 2 families' }).click();
  for (const left of [2, 1]) await page.getByRole('button', { name: `Send next · ${left} left` }).click();
  expect((await app.link()).text).toMatch(/• Aarav .*₹1,000\n• Diya .*₹1,000\nTotal: ₹2,000\n.*sunrise@upi/);

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Remind now/ }).click();
  await expect(page.getByText('Already reminded today')).toBeVisible();
});

test("one family's reminder asks for what remains after an unsynced payment", async ({
  page,
  app,
  owner,
}) => {
  const [diya] = await owner.students(['Diya', 'Kabir'], [await owner.batch()]);
  await app.open(owner, `messages/remind?studentId=${diya}`);
  await page.getByRole('button', { name: 'Remind 1 family' }).click();
  await expect(page.getByRole('button', { name: /^Send to Diya/ })).toContainText('a fee of ₹1,000');
  await page.getByRole('button', { name: 'Back' }).click();

  await app.goOffline();
  await page.getByRole('tab', { name: 'Fees' }).click();
  await page.getByRole('button', { name: 'Collect from Diya' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('400');
  await page.getByRole('button', { name: /^Record ₹400/ }).click();
  await page.getByRole('button', { name: 'Send to parent' }).click();
  await page.getByRole('button', { name: 'Send next · 1 left' }).click();
  expect((await app.link()).text).toMatch(/received ₹400[^]*pending number[^]*a fee of ₹600 is pending/);
});

test("a typed message and a result join the student's history", async ({ page, app, owner }) => {
  const batchId = await owner.batch();
  const [diya, kabir] = await owner.students(['Diya', 'Kabir'], [batchId]);
  await owner.do('results.send', { testId: await owner.test(batchId, { [diya]: 18, [kabir]: 7 }) });
  await app.open(owner, `students/${diya}`);

  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Well done & keep it up 🎉');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Send next · 1 left' }).click();
  const { text } = await app.link();
  expect(text).toMatch(/^Result of Diya.*18\/20[^]*Well done & keep it up 🎉$/);
  expect(text).not.toContain('Kabir');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('Parent: Sent by WhatsApp')).toHaveCount(2);
  await expect(page.getByText('Well done & keep it up 🎉')).toBeVisible();
});
