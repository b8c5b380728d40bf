import { expect, test } from './support';

test('a sheet saved offline leads to its alerts, and the queue keeps its place over a restart', async ({
  page,
  app,
  owner,
  sql,
}) => {
  await owner.students(['Aarav', 'Diya', 'Kabir'], [await owner.batch()]);
  await app.open(owner);
  await page.getByRole('button', { name: /^Mark/ }).click();
  await app.goOffline();
  for (const name of [/Aarav/, /Diya/]) await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: /^Save/ }).click();

  await page.getByRole('button', { name: 'Send next · 2 left' }).click();
  expect(await app.link()).toMatchObject({
    to: 'https://wa.me/919000000001',
    text: expect.stringMatching(/^Aarav was absent/),
  });
  await expect(page.getByText('1 of 2 done')).toBeVisible();

  await app.goto('messages');
  const sendNext = page.getByRole('button', { name: 'Send next · 1 left' });
  const [button, tab] = [
    await sendNext.boundingBox(),
    await page.getByRole('tab', { name: 'Home' }).boundingBox(),
  ];
  expect(button!.y + button!.height).toBeLessThan(tab!.y);
  await sendNext.click();
  expect((await app.link(1)).text).toMatch(/^Diya was absent/);

  await app.goOnline();
  await expect
    .poll(() => sql('select status from messages'))
    .toEqual([{ status: 'sent' }, { status: 'sent' }]);
});

test('Home counts the queue, which bundles a family and puts absences first', async ({
  page,
  app,
  owner,
}) => {
  const batchId = await owner.batch();
  const [kabir] = await owner.students(['Kabir'], [batchId]);
  const [diya, aarav] = await owner.students(['Diya', 'Aarav'], [batchId], { parentPhone: '9000000077' });
  await owner.do('reminders.send', { studentIds: [kabir] });
  await owner.sheet(batchId, { [diya]: 'absent', [aarav]: 'late' });
  await app.open(owner);

  await page
    .getByRole('button', { name: /3 messages waiting.*2 attendance alerts · 1 fee reminder/ })
    .click();
  await page.getByRole('button', { name: 'Send next · 2 left' }).click();
  const { to, text } = await app.link();
  expect(to).toBe('https://wa.me/919000000077');
  expect(text).toMatch(/^Diya was absent.*\n\nAarav came late.*\n– Sunrise Classes$/);
});

test('a message is put back, discarded, copied or sent by SMS', async ({
  page,
  app,
  owner,
  sql,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const batchId = await owner.batch();
  const [diya] = await owner.students(['Diya'], [batchId]);
  await owner.sheet(batchId, { [diya]: 'absent' });
  await app.open(owner, 'messages');
  async function pressFor(status: string, ...names: (string | RegExp)[]) {
    for (const name of names) await page.getByRole('button', { name }).click();
    await expect.poll(() => sql('select status from messages')).toEqual([{ status }]);
  }

  await pressFor('sent', /^Send to Diya/);
  await pressFor('queued', "Didn't go? Put back");
  await pressFor('discarded', /^More for Diya/, 'Discard');
  await pressFor('queued', 'Undo');
  await pressFor('opened', /^More for Diya/, 'Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe((await app.link()).text);
  await pressFor('queued', "Didn't go? Put back");
  await pressFor('opened', /^More for Diya/, 'Send by SMS');
  expect((await app.link(1)).to).toBe('sms:+919000000001');
  await expect(page.getByText('WhatsApp is not installed')).toBeHidden();

  await page.getByRole('tab', { name: 'Sent' }).click();
  await expect(page.getByText(`Handed over · 16 Nov`)).toContainText(owner.account.user.name);
});

test("a tutor's queue pulls when opened, and holds neither fees nor other batches", async ({
  page,
  app,
  owner,
}) => {
  const [physics, maths] = [await owner.batch(), await owner.batch({ name: 'Maths IX' })];
  const [diya] = await owner.students(['Diya'], [physics, maths]);
  await app.open(await owner.tutor([physics]));
  await expect(page.getByText('No messages waiting')).toBeVisible();
  for (const batchId of [physics, maths]) await owner.sheet(batchId, { [diya]: 'absent' });
  await owner.do('reminders.send', { studentIds: [diya] });

  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('1 new message to send')).toBeVisible();
  await page.getByRole('button', { name: /^Send next/ }).click();
  const { text } = await app.link();
  expect(text).toContain('Physics XI');
  expect(text).not.toMatch(/Maths|₹/);
  await expect(page.getByRole('button', { name: 'Message settings' })).toBeHidden();
});

test('old messages are discarded together', async ({ page, app, owner, setClock }) => {
  const batchId = await owner.batch();
  const [aarav, diya, kabir] = await owner.students(['Aarav', 'Diya', 'Kabir'], [batchId]);
  await owner.sheet(batchId, { [aarav]: 'absent', [diya]: 'late' });
  await setClock('2026-11-23');
  await owner.sheet(batchId, { [kabir]: 'absent' });
  await app.open(owner, 'messages');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page
    .getByRole('dialog', { name: 'Discard 2 old messages?' })
    .getByRole('button', { name: 'Discard' })
    .click();
  await page.getByRole('button', { name: 'Send next · 1 left' }).click();
  expect((await app.link()).text).toMatch(/^Kabir/);
});
