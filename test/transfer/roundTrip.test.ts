import { monthlyFeeOf, outstandingOf } from '@takhti/domain';
import { omit, pick, sortBy } from 'es-toolkit';
import readXlsxFile from 'read-excel-file/node';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';
import { preview, TODAY } from './preview';
import { fileOf, rosterText } from './rosters';

const api = await TestServer.start();
afterAll(() => api.stop());
beforeEach(() => api.goTo(TODAY));

const send = (owner, roster) => owner.request('POST', '/import', roster);
const all = (book, table) => [...book[table].values()];

describe('an import', () => {
  it('bills this month in full, files old dues under last month and sends no message', async () => {
    const owner = await api.owner();
    expect((await send(owner, (await preview(rosterText('register'))).roster)).body).toEqual({
      students: 5,
      enrolments: 5,
      batches: 2,
    });
    const book = await api.book(owner);
    expect(book.monthTotals.get('2027-01').expected).toBe('8200.00');
    expect(book.monthTotals.get('2026-12').expected).toBe('104700.00');
    expect(all(book, 'enrolments').flatMap((it) => it.feeOverride ?? [])).toEqual(['1200.00']);
    expect(book.messages.size).toBe(0);
  });

  it('adds nothing when repeated, not even somebody who has left since', async () => {
    const owner = await api.owner();
    const { roster } = await preview(rosterText('clean'));
    await send(owner, roster);
    await owner.do('student.archive', { studentId: all(await api.book(owner), 'students')[0].id });
    const before = await api.book(owner);

    expect((await send(owner, roster)).body).toEqual({ students: 0, enrolments: 0, batches: 0 });
    expect(await api.book(owner)).toEqual(before);
    expect((await preview(rosterText('register'), before)).verdicts.map(([, verdict]) => verdict)).toEqual(
      Array(5).fill('known'),
    );
  });

  it("brings forward what is paid: to this month's due, not as money received, and with no reminder", async () => {
    const owner = await api.owner();
    const rows =
      'Name,Mobile,Batch,Fee,Old dues,Paid this month\nTara,9000000055,Maths,900,700,yes\nDev,9000000066,Maths,900,,400';
    api.goTo(TODAY, '09:00');
    await send(owner, (await preview(rows)).roster);
    api.goTo(TODAY, '10:00');
    await api.runDueJobs();

    const book = await api.book(owner);
    expect(book.monthTotals.get('2027-01')).toMatchObject({
      expected: '1800.00',
      collected: '1300.00',
      received: '0.00',
    });
    expect(book.monthTotals.get('2026-12').collected).toBe('0.00');
    expect(all(book, 'payments').map((payment) => payment.receiptNo)).toEqual([null, null]);
    expect(all(book, 'messages')).toMatchObject([{ kind: 'fee_reminder', to: '+919000000066' }]);
  });

  it('stores nothing if its last row is refused', async () => {
    const owner = await api.owner();
    const before = await api.book(owner);
    const { roster } = await preview(rosterText('clean'));
    roster.entries.at(-1).paid = '1501';
    expect(await send(owner, roster)).toMatchObject({
      status: 422,
      body: { problem: { code: 'paidMoreThanDue' } },
    });
    expect(await api.book(owner)).toEqual(before);
  });
});

async function busyInstitute() {
  api.goTo('2026-12-02');
  const owner = await api.owner();
  const physics = await owner.batch({ subject: 'Physics' });
  const maths = await owner.batch({
    name: 'गणित <IX> & _x000D_',
    weekdays: [0, 2, 6],
    startTime: '07:30',
    monthlyFee: '1500',
  });
  const free = await owner.batch({ name: 'Doubts', monthlyFee: null });
  const join = (name, parentPhone, batchIds, fields) =>
    owner.student('2026-11-16', batchIds, { name, parentPhone, ...fields });
  const ishaan = await join('Ishaan Verma', '9000000011', [physics, maths, free], {
    phone: '8000000011',
    parentEmail: 'sunil@example.com',
    channel: 'both',
  });
  const formula = await join('=1+1', '9000000011', [maths], {
    ownFees: { [maths]: '1200.50' },
    parentName: '@SUM(A1)',
  });
  const leaver = await join('Anne D’Souza', '7000000033', [physics]);
  const advance = await join('Farhan', '6000000044', [physics]);
  await join('No batch yet', '6000000055', []);

  await owner.do('sheet.save', {
    batchId: physics,
    date: '2026-12-02',
    marks: { [ishaan]: 'late', [leaver]: 'absent' },
    untouched: [advance],
  });
  const testId = await owner.do('test.create', {
    batchId: physics,
    title: 'Optics',
    date: '2026-12-02',
    maxMarks: 20,
  });
  await owner.do('scores.save', { testId, scores: { [ishaan]: 17.5, [leaver]: null } });
  await owner.do('student.archive', { studentId: leaver });

  api.goTo(TODAY);
  await owner.do('dues.generate', {});
  await owner.student('2027-01-05', [maths], { name: 'Late joiner', parentPhone: '6000000066' });
  const pay = (studentId, amount) =>
    owner.do('payment.record', { studentId, amount, date: TODAY, mode: 'upi' });
  await owner.do('charge.add', {
    studentId: ishaan,
    label: 'Books',
    amount: '1000',
    instalments: 3,
    dueDate: '2027-01-20',
  });
  await pay(ishaan, '6000');
  await owner.do('payment.void', {
    studentId: formula,
    paymentId: await pay(formula, '100'),
    reason: 'Wrong child',
  });
  await owner.do('month.skip', { studentId: formula, month: '2027-01', reason: 'Away' });
  await owner.do('dues.billAhead', { studentId: advance, through: '2027-03' });
  await pay(advance, '7500');
  return owner;
}

const sheetsOf = async (owner, query) => {
  const sheets = await readXlsxFile(await owner.ok('GET', `/export?${new URLSearchParams(query)}`));
  const records = ([header, ...rows]) =>
    rows.map((row) => Object.fromEntries(header.map((heading, index) => [heading, row[index]])));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, records(data)]));
};

describe('an export', async () => {
  const owner = await busyInstitute();

  it('has every sheet, with text as text and amounts and dates typed', async () => {
    const sheets = await sheetsOf(owner, { of: 'everything' });
    expect(Object.keys(sheets)).toEqual([
      'Students',
      'Enrolments',
      'Dues',
      'Payments',
      'Attendance',
      'Marks',
    ]);
    expect(sheets.Students.find((row) => row.Name === '=1+1')).toMatchObject({
      'Parent name': '@SUM(A1)',
      'Parent phone': '9000000011',
      Batch: 'गणित <IX> & _x000D_',
      'Join date': new Date('2026-11-16'),
      'Monthly fee': 1200.5,
      'Old dues': 1800.5,
      'Billed this month': 0,
    });
    expect(sheets.Dues).toHaveLength((await api.book(owner)).dues.size);
    expect(sheets.Attendance).toMatchObject([
      { Student: 'Anne D’Souza', Month: new Date('2026-12-01'), 2: 'A', 'Attendance %': 0 },
      { Student: 'Farhan', 2: 'P' },
      { Student: 'Ishaan Verma', 2: 'L', Late: 1, 'Attendance %': 100 },
    ]);
    expect(sheets.Marks).toMatchObject([
      { Marks: null, Note: 'Absent' },
      { Marks: 17.5, 'Out of': 20 },
    ]);
  });

  it('keeps to a range', async () => {
    const sheets = await sheetsOf(owner, { of: 'range', from: '2026-12-03', to: '2026-12-31' });
    expect([sheets.Attendance, sheets.Marks, sheets.Payments]).toEqual([[], [], []]);
    expect(sheets.Dues.map((due) => due.Month)).toEqual(Array(5).fill(new Date('2026-12-01')));
  });

  it('gives the receipt register, in which a void is no money received', async () => {
    const { Payments } = await sheetsOf(owner, { of: 'receipts', from: TODAY, to: TODAY });
    expect(Payments).toMatchObject([
      { Receipt: 'R-2027-0001', Received: 6000 },
      { Receipt: 'R-2027-0002', Amount: 100, Received: 0, 'Why voided': 'Wrong child' },
      { Receipt: 'R-2027-0003', Received: 7500 },
    ]);
  });

  it("gives the dues list, with old dues and this month's apart", async () => {
    const { 'Dues 2027-01': rows } = await sheetsOf(owner, { of: 'dues', month: '2027-01' });
    expect(rows.map((row) => [row.Name, row['Old dues'], row['Pending this month']])).toEqual([
      ['=1+1', 1800.5, 0],
      ['Anne D’Souza', 3000, 0],
      ['Ishaan Verma', 0, 3084],
      ['Late joiner', 0, 1306],
    ]);
  });

  it('imports into an empty institute as the same students, batches and balances, which stay the same next month', async () => {
    const copy = await api.owner();
    const { roster } = await preview(fileOf('takhti.xlsx', await owner.ok('GET', '/export?of=everything')));
    expect((await send(copy, roster)).status).toBe(200);

    const standing = async (user) => {
      const book = await api.book(user);
      const seatsOf = ({ id }) =>
        all(book, 'enrolments')
          .filter((it) => it.studentId === id && !it.endDate)
          .map((it) => {
            const batch = book.batches.get(it.batchId);
            return {
              ...pick(batch, ['name', 'subject', 'weekdays', 'startTime', 'endTime', 'monthlyFee']),
              fee: monthlyFeeOf(it, batch),
            };
          });
      return sortBy(all(book, 'students'), ['name']).map((student) => ({
        ...omit(student, ['id']),
        seats: sortBy(seatsOf(student), ['name']),
        owes: outstandingOf(book, student.id),
      }));
    };
    expect(await standing(copy)).toHaveLength(6);
    expect(await standing(copy)).toEqual(await standing(owner));
    api.goTo('2027-02-01');
    await api.runDueJobs();
    expect(await standing(copy)).toEqual(await standing(owner));
  });
});
