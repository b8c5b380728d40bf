import { eachDay } from '@takhti/domain';
import { expect, test } from './support';

test('10. Student report', async ({ page, app, owner }) => {
  const batchId = await owner.batch();
  const [id] = await owner.students(['Ishaan Verma'], [batchId], { joinDate: '2026-11-01' });
  for (const date of eachDay('2026-11-02', '2026-11-09')) {
    await owner.sheet(batchId, date < '2026-11-04' ? { [id]: 'absent' } : {}, { date, notify: false });
  }
  await owner.test(batchId, { [id]: 18 }, { title: 'Optics', date: '2026-11-05' });
  await owner.test(batchId, { [id]: 40 }, { title: 'Waves', maxMarks: 100 });

  await app.open(owner, `students/${id}`);
  await page.getByRole('button', { name: /report/i }).click();
  for (const text of ['75%', '6 of 8 classes', '18/20', '40/100', '48%']) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }

  const file = await app.download(() => page.getByRole('button', { name: 'Download/Share' }).click());
  expect(file.name).toMatch(/^Ishaan Verma 1 Nov 2026/);
  for (const text of ['75%', '18/20', '40/100']) expect(String(file.content)).toContain(text);
});
