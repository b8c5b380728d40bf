import { expect, test } from './support';
import { button, shown } from './support/classes';
import { expectOutstanding, field, ishaan, sheet, storedDues } from './support/fees';

test('a receipt is downloaded, printed two-up and sent as text', async ({ page, app, owner }) => {
  const name = 'आर्या <b>शर्मा</b>';
  const [studentId] = await owner.students([name], [await owner.batch()], { joinDate: '2026-10-01' });
  const paymentId = await owner.payment(studentId, 2500);
  await app.open(owner, `students/${studentId}/receipts/${paymentId}`);

  const file = await app.download(() => button(page, 'Download').click());
  await button(page, 'Print').click();
  expect(await app.printed()).toMatch(/Office copy[^]*Parent&#39;s copy/);
  await button(page, 'Send to parent').click();
  await button(page, /^Send next/).click();
  expect((await app.link()).text).toMatch(/R-2026-0001/);

  expect(file.name).toMatch(/^Receipt R-2026-0001/);
  const paper = await page.context().newPage();
  await paper.setContent(String(file.content));
  await expect(paper.getByRole('heading')).toHaveText('Sunrise Classes');
  await expect(paper.getByRole('row')).toHaveText([
    /Towards/,
    /Oct 2026\s*Cleared\s*₹2,000/,
    /Nov 2026\s*₹1,500\s*₹500/,
  ]);
  for (const text of [name, 'Two Thousand Five Hundred Rupees Only'])
    await expect(paper.getByText(text)).toBeVisible();
  const fonts = await paper.evaluate(async () =>
    [...(await document.fonts.ready)].filter(({ status }) => status === 'loaded').map(({ family }) => family),
  );
  expect(fonts.join()).toMatch(/Inter.*Noto Sans Devanagari/);
});

test('a void keeps its number, reopens its dues and shows in the ledger with who and why', async ({
  page,
  app,
  owner,
}) => {
  const { studentId } = await ishaan(owner);
  await owner.payment(studentId, 2000, { mode: 'cheque' });
  await app.open(owner, `students/${studentId}/ledger`);
  await expectOutstanding(page, '₹0');

  await button(page, /^Payment R-2026-0001/).click();
  await button(page, /^Void payment/).click();
  await button(page, 'Void ₹2,000').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Fill this in');
  await field(page, 'Reason').fill('Cheque bounced');
  await button(page, 'Void ₹2,000').click();
  await expect(shown(page, /^Voided by/)).toBeVisible();
  await button(page, /^Open ledger/).click();

  await expectOutstanding(page, '₹2,000');
  await expect(button(page, /^Payment voided/)).toHaveText(
    new RegExp(`R-2026-0001.*Cheque bounced.*${owner.account.user.name}.*Balance ₹2,000`),
  );
});

test('a concession lowers a due, and waiving the rest settles it', async ({ page, app, owner }) => {
  const { studentId } = await ishaan(owner);
  await owner.payment(studentId, 500);
  await app.open(owner, `students/${studentId}/ledger`);

  await button(page, /^Adjust Physics XI/).click();
  await field(page, 'Lower it by').fill('1600');
  await field(page, 'Reason').fill('Sibling');
  await button(page, 'Give concession').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Only ₹1,500 is pending');
  await field(page, 'Lower it by').fill('200');
  await button(page, 'Give concession').click();
  await expectOutstanding(page, '₹1,300');

  await button(page, /^Adjust Physics XI/).click();
  await page.getByRole('radio', { name: 'Waive the rest' }).click();
  await field(page, 'Reason').fill('Hardship');
  await button(page, 'Waive ₹1,300').click();
  await expectOutstanding(page, '₹0');
  await expect(shown(page, 'Hardship')).toBeVisible();
  expect(await storedDues(owner)).toEqual(['2026-11 Physics XI 500.00 paid']);
});

test('the register totals any days by mode and by who took the money, and shows voids', async ({
  page,
  app,
  owner,
}) => {
  const { studentId } = await ishaan(owner, '2026-09-01');
  const partner = await owner.tutor([], { role: 'owner' });
  await owner.payment(studentId, 2000, { date: '2026-09-05' });
  await owner.payment(studentId, 700);
  await partner.payment(studentId, 450, { mode: 'upi', reference: 'UTR991' });
  await owner.do('payment.void', {
    studentId,
    paymentId: await owner.payment(studentId, 900),
    reason: 'Typo',
  });
  await app.open(owner, 'receipts');
  const totals = page.getByRole('group', { name: 'Total received' });

  await expect(totals).toContainText('₹1,1502 receipts · 1 void');
  for (const part of ['Cash₹700', 'UPI₹450', `${partner.account.user.name}₹450`])
    await expect(totals).toContainText(part);
  await expect(button(page, /R-2026-0004/)).toContainText('Void');

  await app.goOffline();
  await page.getByLabel('From', { exact: true }).fill('2026-09-01');
  await expect(shown(page, 'Receipts from before this month need a connection.')).toBeVisible();
  await expect(totals).toBeHidden();
  await app.goOnline();
  await expect(totals).toContainText('₹3,150');

  await page.getByRole('searchbox').fill('utr9');
  await expect(button(page, /R-2026/)).toHaveText([/R-2026-0003/]);
});
