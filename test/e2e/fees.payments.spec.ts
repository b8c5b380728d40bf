import { expect, test, TODAY } from './support';
import { button, shown } from './support/classes';
import { expectFigures, field, figure, ishaan, sheet, storedDues, storedPayments } from './support/fees';

test('a full fee takes the student off the list', async ({ page, app, owner }) => {
  await ishaan(owner);
  await app.open(owner, 'fees');

  await button(page, 'Collect from Ishaan Verma').click();
  await button(page, 'Record ₹2,000').click();

  await expect(shown(page, 'R-2026-0001')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Everyone has paid')).toBeVisible();
});

test('offline, a payment changes every figure at once and gets its number later', async ({
  page,
  app,
  owner,
}) => {
  const { studentId } = await ishaan(owner, '2026-10-01');
  await owner.payment(studentId, 1300, { date: '2026-10-20' });
  await app.open(owner, 'fees');
  await expectFigures(page, { 'Older dues': '₹700' });
  await app.goOffline();

  await button(page, 'Collect from Ishaan Verma').click();
  await expect(field(page, 'Amount')).toHaveValue('2700');
  await field(page, 'Amount').fill('1000');
  await expect(page.getByRole('listitem')).toHaveText([
    /Oct 2026In full₹700$/,
    /Nov 2026₹1,700 will remain₹300$/,
  ]);
  await button(page, 'Record ₹1,000').click();
  await expect(shown(page, 'Pending number')).toBeVisible();
  await button(page, 'Back').click();

  const figures = {
    Expected: '₹2,000',
    Collected: '₹300',
    Pending: '₹1,700',
    'Received this month': '₹1,000',
  };
  await expectFigures(page, { ...figures, 'Older dues': '₹0' });
  for (const [name, value] of Object.entries(figures)) {
    await figure(page, name).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expect(button(page, /^Ishaan Verma/)).toContainText(value);
    await button(page, 'Back').click();
  }

  await button(page, 'Previous month').click();
  await expectFigures(page, { Collected: '₹2,000', 'Received this month': '₹1,300' });
  await figure(page, 'Collected').click();
  await expect(shown(page, 'The rows of an earlier month need a connection')).toBeVisible();
  await app.goOnline();
  await button(page, /^Ishaan Verma/).click();
  await expect(shown(page, 'R-2026-0002')).toBeVisible();
});

test('bad input is refused on its field, and nothing is saved', async ({ page, app, owner }) => {
  const { studentId } = await ishaan(owner);
  await app.open(owner, `students/${studentId}/pay`);

  for (const [amount, date, message] of [
    ['0', TODAY, 'above ₹0'],
    ['-50', TODAY, 'cannot be negative'],
    ['10.005', TODAY, 'two decimal places'],
    ['100001', TODAY, 'at most ₹1,00,000'],
    ['500', '2026-11-17', 'cannot be dated after today'],
  ]) {
    await page.getByLabel('Date').fill(date);
    await field(page, 'Amount').fill(amount);
    await button(page, /^Record/).click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  expect(await storedPayments(owner)).toEqual([]);
});

test('UPI shows a QR code that follows the amount', async ({ page, app, owner }) => {
  const { studentId } = await ishaan(owner);
  await owner.do('institute.update', {
    name: 'Sunrise Classes',
    city: 'Pune',
    address: '',
    upiId: 'sunrise@okhdfc',
  });
  await app.open(owner, `students/${studentId}/pay`);

  await page.getByRole('radio', { name: 'UPI' }).click();
  const full = await page.getByRole('img', { name: 'UPI QR code for ₹2,000' }).innerHTML();
  await page.getByRole('radio', { name: 'Half ₹1,000' }).click();

  expect(await page.getByRole('img', { name: 'UPI QR code for ₹1,000' }).innerHTML()).not.toBe(full);
  await expect(shown(page, 'sunrise@okhdfc')).toBeVisible();
});

test('the same amount on the same day asks first', async ({ page, app, owner }) => {
  const { studentId } = await ishaan(owner);
  await owner.payment(studentId, 1000);
  await app.open(owner, `students/${studentId}/pay`);

  await button(page, 'Record ₹1,000').click();
  await expect(sheet(page)).toContainText('R-2026-0001');
  await button(page, 'Cancel').click();
  expect(await storedPayments(owner)).toHaveLength(1);

  await button(page, 'Record ₹1,000').click();
  await button(page, 'Record another').click();
  await expect(shown(page, 'R-2026-0002')).toBeVisible();
});

test('an advance bills the coming months only when its payment is taken', async ({ page, app, owner }) => {
  const { studentId } = await ishaan(owner);
  await owner.payment(studentId, 2000);
  await app.open(owner, `students/${studentId}/pay`);

  await button(page, 'Advance: No advance').click();
  await page.getByRole('radio', { name: 'Up to January 2027' }).click();
  await expect(field(page, 'Amount')).toHaveValue('4000');
  await field(page, 'Amount').fill('4001');
  await button(page, 'Record payment').click();
  await expect(page.getByRole('alert')).toContainText('₹4,000 outstanding');
  expect(await storedDues(owner)).toHaveLength(1);

  await page.getByRole('radio', { name: 'Full ₹4,000' }).click();
  await button(page, 'Record ₹4,000').click();
  await expect(shown(page, 'R-2026-0002')).toBeVisible();
  expect(await storedDues(owner)).toEqual(
    ['2026-11', '2026-12', '2027-01'].map((month) => `${month} Physics XI 2000.00 paid`),
  );
});

test('an offline payment that the server refuses is kept until it is corrected', async ({
  page,
  app,
  owner,
}) => {
  const { studentId } = await ishaan(owner);
  await app.open(owner, `students/${studentId}/pay`);
  await expect(field(page, 'Amount')).toHaveValue('2000');
  await app.goOffline();
  await field(page, 'Reference').fill('From his uncle');
  await button(page, 'Record ₹2,000').click();
  await expect(shown(page, 'Pending number')).toBeVisible();
  await owner.payment(studentId, 500);
  await app.goOnline();

  await expect(shown(page, '1 item needs attention')).toBeVisible();
  await button(page, 'Correct it').click();
  await expect(field(page, 'Reference')).toHaveValue('From his uncle');
  await button(page, 'Advance: No advance').click();
  await page.getByRole('radio', { name: 'Up to December 2026' }).click();
  await button(page, 'Record ₹2,000').click();

  await expect(shown(page, 'R-2026-0002')).toBeVisible();
  await expect(shown(page, 'needs attention')).toHaveCount(0);
});

test('the list finds students by name, by being overdue and by having left', async ({ page, app, owner }) => {
  const { batchId } = await ishaan(owner);
  const [, kabir] = await owner.students(['Tara Rao', 'Kabir Shah'], [batchId]);
  await owner.do('student.archive', { studentId: kabir });
  await app.open(owner, 'fees');
  const rows = button(page, /^Collect from/);
  await expect(rows).toHaveCount(3);

  await page.getByRole('searchbox').fill('tara');
  await expect(rows).toHaveCount(1);
  await expect(rows).toHaveAccessibleName(/Tara/);
  await page.getByRole('searchbox').fill('');
  for (const [filter, name] of [
    ['Left', 'Kabir Shah'],
    ['Overdue', 'Ishaan Verma'],
  ]) {
    await page.getByRole('radio', { name: filter }).click();
    await expect(button(page, `Collect from ${name}`)).toBeVisible();
    await expect(rows).toHaveCount(1);
  }

  await button(page, 'Remind the family of Ishaan Verma').click();
  await expect(shown(page, /Ishaan Verma[^]*₹2,000|₹2,000[^]*Ishaan Verma/)).toBeVisible();
  await expect(page).toHaveURL(/remind/);
});

test('dues catch up after the server was down over two month ends', async ({
  page,
  app,
  owner,
  server,
  setClock,
}) => {
  await ishaan(owner);
  await setClock('2027-01-03');
  await server.runJobs();
  await app.open(owner, 'fees');
  await expectFigures(page, { Expected: '₹2,000', 'Older dues': '₹4,000' });
});
