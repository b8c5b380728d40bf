import { expect, test } from './support';
import { button, shown } from './support/classes';
import { expectFigures, field, figure, ishaan, storedDues, storedPayments } from './support/fees';

test('4. Pro-rated fee', async ({ page, app, owner, setClock }) => {
  // Admitted the month before, so that nothing is billed until due generation runs.
  await setClock('2026-10-25');
  await ishaan(owner, '2026-11-16');
  await setClock('2026-11-16');
  await app.open(owner, 'fees');
  expect(await storedDues(owner)).toEqual([]);

  await button(page, 'Generate dues').click();

  await expect(shown(page, 'Dues are up to date')).toBeVisible();
  await expectFigures(page, { Expected: '₹1,000', Pending: '₹1,000' });
  await expect(shown(page, 'Payable on joining')).toBeVisible();
  expect(await storedDues(owner)).toEqual(['2026-11 Physics XI 1000.00 pending']);
});

test('5. Partial payment', async ({ page, app, owner }) => {
  const { batchId } = await ishaan(owner);
  const [tara] = await owner.students(['Tara Rao'], [batchId]);
  await owner.payment(tara, 1000);
  await app.open(owner, 'fees');
  await expectFigures(page, { Pending: '₹2,000' });

  await button(page, 'Collect from Ishaan Verma').click();
  await field(page, 'Amount').fill('500');
  await page.getByRole('radio', { name: 'UPI' }).click();
  await button(page, 'Record ₹500').click();

  await expect(shown(page, 'R-2026-0002')).toBeVisible();
  await button(page, 'Back').click();
  await expectFigures(page, { Pending: '₹1,500' });
  await figure(page, 'Pending').click();
  await expect(button(page, /^Ishaan Verma/)).toContainText('Partial');
  expect(await storedDues(owner)).toContain('2026-11 Physics XI 2000.00 partial');
  expect(await storedPayments(owner)).toContainEqual(
    expect.objectContaining({ amount: '500.00', mode: 'upi', receiptNo: 'R-2026-0002' }),
  );
});

test('6. Overpayment refused', async ({ page, app, owner }) => {
  const { studentId } = await ishaan(owner);
  await owner.payment(studentId, 500);
  await app.open(owner, 'fees');

  await button(page, 'Collect from Ishaan Verma').click();
  await field(page, 'Amount').fill('2000');
  await button(page, 'Record payment').click();

  await expect(page.getByRole('alert')).toContainText('That is more than the ₹1,500 outstanding.');
  await expect(field(page, 'Amount')).toHaveValue('2000');
  expect(await storedPayments(owner)).toHaveLength(1);
});
