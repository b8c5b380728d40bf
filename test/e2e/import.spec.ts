import readXlsxFile from 'read-excel-file/node';
import { rosterRows, rosterText, workbookOf } from '../transfer/rosters';
import { expect, test } from './support';

const FORMATS = {
  csv: async (name) => Buffer.from(rosterText(name)),
  xlsx: (name) => workbookOf({ Sheet1: rosterRows(name) }),
};

const press = (page, name) => page.getByRole('button', { name }).click();

async function choose(page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function setTimetables(page, names) {
  for (const name of names) {
    const sheet = page.getByRole('dialog', { name });
    await sheet.getByRole('checkbox', { name: /^Mon/ }).click();
    await sheet.getByLabel(/^Start/).fill('17:00');
    await sheet.getByLabel(/^End/).fill('18:00');
    await press(sheet, 'Set timetable');
  }
}

const SEATS = `select s.name, s.parent_phone as phone, s.join_date::text as joined, b.name as batch, b.monthly_fee as fee, e.fee_override as own
  from enrolments e join students s on s.id = e.student_id join batches b on b.id = e.batch_id order by s.join_date, s.parent_phone, b.name`;
const seats = async (sql) => (await sql(SEATS)).map(Object.values);

for (const [extension, contentOf] of Object.entries(FORMATS)) {
  for (const name of ['clean', 'register']) {
    test(`${name}.${extension} becomes five students in two batches`, async ({ page, app, owner, sql }) => {
      await app.open(owner);
      await page
        .getByRole('button', { name: /import/i })
        .first()
        .click();
      await choose(page, `${name}.${extension}`, await contentOf(name));
      await press(page, 'Check the rows');
      await expect(page.getByText('5 students · 4 families · 2 batches')).toBeVisible();
      await expect(page.getByText('₹8,200')).toBeVisible();
      await expect(page.getByText('₹1,04,700')).toBeVisible();
      const leftOut = 'Left out: 1 title row, 2 empty rows, 1 total row, column “S.No.”, column “Aadhaar”.';
      await expect(page.getByText(/^Left out/)).toHaveText(name === 'register' ? [leftOut] : []);

      await press(page, 'Continue');
      await press(page, 'Import 5 students');
      await setTimetables(page, ['Physics XI', 'Maths IX']);
      await page.getByRole('radio', { name: 'No, not yet' }).click();
      await press(page, 'Import 5 students');
      await press(page, 'See students');
      await expect(page.getByText('क्षितिज जोशी')).toBeVisible();

      expect(await seats(sql)).toEqual([
        ['Ishaan Verma', '+919000000011', '2026-04-03', 'Physics XI', '2000.00', null],
        ['क्षितिज जोशी', '+919100000022', '2026-04-25', 'Physics XI', '2000.00', null],
        ['Meher Verma', '+919000000011', '2026-06-15', 'Maths IX', '1500.00', '1200.00'],
        ["Anne D'Souza", '+917000000033', '2026-07-01', 'Maths IX', '1500.00', null],
        ['Farhan', '+916000000044', '2026-11-12', 'Maths IX', '1500.00', null],
      ]);
      expect(await sql("select sum(amount) from fee_dues where kind = 'opening'")).toEqual([
        { sum: '104700.00' },
      ]);
      expect(await sql('select * from messages')).toEqual([]);
    });
  }

  test(`problems.${extension} holds rows back with their causes, and one is fixed in place`, async ({
    page,
    app,
    owner,
    sql,
  }) => {
    await owner.batch();
    await owner.batch({ name: 'Maths IX' });
    await page.setViewportSize({ width: 360, height: 1700 });
    await app.open(owner, 'import');
    await choose(page, `problems.${extension}`, await contentOf('problems'));
    await press(page, 'Check the rows');
    for (const cause of [
      /9\.00E\+09.*rounded number/,
      /12345.*not an Indian mobile/,
      /31\/02\/2026.*no such date/,
      /1500 bal 500.*never guessed/,
      /Left out: 9000000088/,
    ]) {
      await expect(page.getByText(cause)).toBeVisible();
    }

    await press(page, /Noor Ali/);
    const phone = page.getByRole('dialog').getByLabel("Parent's phone");
    await phone.fill('90000');
    await press(page, 'Use these values');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('not an Indian mobile');
    await phone.fill('90000 00044');
    await press(page, 'Use these values');
    await press(page, 'Continue');
    await expect(page.getByText('3 rows are held back')).toBeVisible();
    await page.getByRole('radio', { name: 'No, not yet' }).click();
    await press(page, 'Import 4 students');
    await expect(page.getByText('4 students imported')).toBeVisible();

    expect((await seats(sql)).map(([name, phone, , batch]) => [name, phone, batch])).toEqual([
      ['=1+1', '+919000000010', 'Physics XI'],
      ['Noor Ali', '+919000000044', 'Physics XI'],
      ['Tara Nair', '+919000000055', 'Maths IX'],
      ['Tara Nair', '+919000000055', 'Physics XI'],
      ['Zoya Khan', '+919000000077', 'Physics XI'],
    ]);
  });
}

test('pasted rows: a changed mapping, who has paid, a failed try, and a repeat that adds nothing', async ({
  page,
  app,
  owner,
  sql,
}) => {
  await owner.batch();
  await app.open(owner, 'import');
  const paste = async () => {
    await page
      .getByLabel('Or paste rows')
      .fill('Student\tMobile\tBalance\nTara Nair\t9000000055\t700\nDev Rao\t9000000066\t0');
    await press(page, 'Read pasted rows');
    await page.getByLabel('Batch for these students').fill('physics xi');
  };
  await paste();
  await expect(page.getByText('This looks like money')).toBeVisible();
  await press(page, 'Balance: Leave out');
  await page.getByRole('dialog').getByText('Old dues').click();
  await press(page, 'Check the rows');
  await press(page, 'Continue');

  await press(page, 'Import 2 students');
  await expect(page.getByRole('alert')).toContainText('Choose one before importing');
  await page.getByRole('radio', { name: 'Yes, they are paid' }).click();
  await press(page, /^Except these, who have not paid/);
  await page.getByRole('checkbox', { name: /Dev Rao/ }).click();
  await press(page.getByRole('dialog'), /Done/);

  await app.goOffline();
  await press(page, 'Import 2 students');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await app.goOnline();
  await press(page, 'Import 2 students');
  await press(page, 'Import another file');
  expect(
    await sql(
      'select s.name, d.kind, d.status from fee_dues d join students s on s.id = d.student_id order by 1, 2',
    ),
  ).toEqual([
    { name: 'Dev Rao', kind: 'monthly', status: 'pending' },
    { name: 'Tara Nair', kind: 'monthly', status: 'paid' },
    { name: 'Tara Nair', kind: 'opening', status: 'pending' },
  ]);

  await paste();
  await press(page, 'Check the rows');
  await expect(page.getByRole('button', { name: /Already here/ })).toHaveCount(2);
  await press(page, 'Continue');
  await expect(page.getByText('Nothing new to import')).toBeVisible();
});

test('a file that cannot be read says why and what to do', async ({ page, app, owner }) => {
  await app.open(owner, 'import');
  await choose(page, 'register.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByRole('alert')).toContainText('Save As, pick .xlsx');
  await choose(page, 'register.jpg', Buffer.from('ffd8ffe0', 'hex'));
  await expect(page.getByRole('alert')).toContainText('This is a photo');
  await choose(page, 'register.csv', Buffer.alloc(6_000_000, 'a'));
  await expect(page.getByRole('alert')).toContainText('over 5 MB');
});

test('the workbook, the dues list and the receipt register download', async ({ page, app, owner }) => {
  const [studentId] = await owner.students(['=1+1'], [await owner.batch()]);
  await owner.payment(studentId, 400);
  const download = async (button) => readXlsxFile((await app.download(() => press(page, button))).content);

  await app.open(owner, 'export');
  const [students, ...others] = await download('Download workbook');
  expect(students.data[1].slice(0, 3)).toEqual(['=1+1', null, '9000000001']);
  expect(others).toHaveLength(5);

  await app.goto('fees');
  expect((await download('Export to Excel'))[0].data[1].at(-1)).toBe(600);
  await app.goto('receipts');
  expect((await download('Export to Excel'))[0].data[1][0]).toBe('R-2026-0001');
});
