import { expect, test } from './support';

test('7. Reminder stops after payment', async ({ page, app, owner, server, setClock, sql }) => {
  await setClock('2026-12-01');
  const [studentId] = await owner.students(['Ishaan Verma'], [await owner.batch()]);
  await app.open(owner, 'messages');
  async function remindersAt(day: string, time: string) {
    await setClock(day, time);
    await server.runJobs();
    await page.getByRole('button', { name: 'Refresh' }).click();
    return sql("select status from messages where kind = 'fee_reminder'");
  }

  expect(await remindersAt('2026-12-07', '09:55')).toEqual([]);
  expect(await remindersAt('2026-12-07', '10:00')).toEqual([{ status: 'queued' }]);
  await expect(page.getByRole('button', { name: /^Send to Ishaan Verma/ })).toContainText('₹2,000');

  await owner.payment(studentId, 2000);
  expect(await remindersAt('2026-12-13', '10:00')).toEqual([{ status: 'withdrawn' }]);
  await expect(page.getByText('Nothing to send')).toBeVisible();
});

test('11. No WhatsApp', async ({ page, app, owner, sql }) => {
  const batchId = await owner.batch();
  const [studentId] = await owner.students(['Ishaan Verma'], [batchId]);
  await owner.sheet(batchId, { [studentId]: 'absent' });
  await app.open(owner, 'messages');
  await app.uninstallWhatsApp();

  await page.getByRole('button', { name: /^Send to Ishaan Verma/ }).click();

  expect(await app.link()).toMatchObject({
    to: 'sms:+919000000001',
    text: expect.stringContaining('Ishaan Verma was absent from Physics XI on Monday, 16 November.'),
  });
  await expect(page.getByText('WhatsApp is not installed, so the message opened as an SMS')).toBeVisible();
  await expect.poll(() => sql('select status from messages')).toEqual([{ status: 'opened' }]);
});
