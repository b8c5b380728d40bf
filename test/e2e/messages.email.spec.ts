import { expect, test, TODAY } from './support';

test.beforeEach(async ({ owner }) => {
  const [studentId] = await owner.students(['Diya'], [await owner.batch()], {
    channel: 'email',
    parentEmail: 'rao@example.com',
  });
  await owner.do('message.send', { studentId, text: 'Please call us.' });
});

test('a failed email shows its reason, and Retry sends it', async ({
  page,
  app,
  owner,
  server,
  setClock,
  sql,
}) => {
  server.mail.refusing = true;
  for (const time of ['17:35', '17:40', '17:50']) {
    await setClock(TODAY, time);
    await server.runJobs();
  }
  server.mail.refusing = false;
  await app.open(owner, 'messages');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Failed after 3 attempts. The address was rejected.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send by WhatsApp' })).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => sql('select status from messages')).toEqual([{ status: 'queued' }]);
  await server.runJobs();
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('Emailed · 16 Nov')).toBeVisible();

  await page.goto('/dev/mail');
  await expect(page.getByText('Please call us.')).toBeVisible();
});

test.describe('with no mail server', () => {
  test.use({ email: false });

  test('an email is sent by WhatsApp instead', async ({ page, app, owner }) => {
    await app.open(owner, 'messages');
    await page.getByRole('tab', { name: 'Email' }).click();
    await expect(page.getByText('Email is not set up')).toBeVisible();
    await page.getByRole('button', { name: 'Send by WhatsApp' }).click();
    await page.getByRole('tab', { name: 'To send' }).click();
    await page.getByRole('button', { name: /^Send next/ }).click();
    expect(await app.link()).toMatchObject({ to: 'https://wa.me/919000000001', text: 'Please call us.' });
  });
});
