import { describe, expect, it } from 'vitest';
import {
  familyOf,
  findNamesake,
  lastBatchesOf,
  layOver,
  nameKey,
  outstandingOf,
  placesOf,
  rosterOn,
  studentEdit,
  studentForm,
} from '..';
import { TestInstitute } from '../testing/institute';

const TODAY = '2026-04-15';
const tara = { name: 'Tara Rao', parentPhone: '9876543210', joinDate: '2026-04-01' };

function setUp() {
  const institute = new TestInstitute(TODAY);
  const batchId = institute.batch();
  const studentId = institute.student('2026-04-01', [batchId], tara);
  const markAbsent = () =>
    institute.do('sheet.save', { batchId, date: TODAY, marks: { [studentId]: 'absent' }, untouched: [] });
  const all = (table) => [...institute.book[table].values()];
  return { institute, batchId, studentId, markAbsent, all };
}

describe('the student form', () => {
  it.each([
    ['98765 43210', '+919876543210'],
    ['098765-43210', '+919876543210'],
    ['919876543210', '+919876543210'],
    ['+91 98765 43210', '+919876543210'],
    ['9198765432', '+919198765432'],
  ])('reads %s as %s', (parentPhone, stored) => {
    expect(studentForm.parse({ ...tara, parentPhone }).parentPhone).toBe(stored);
  });

  it('defaults to WhatsApp, and stores blank contacts as null', () => {
    expect(studentForm.parse({ ...tara, phone: ' ', parentEmail: '' })).toMatchObject({
      channel: 'whatsapp',
      phone: null,
      parentEmail: null,
    });
  });

  it.each([
    [{ parentPhone: '12345' }, 'phoneInvalid', 'parentPhone'],
    [{ parentPhone: '5876543210' }, 'phoneInvalid', 'parentPhone'],
    [{ parentPhone: '' }, 'required', 'parentPhone'],
    [{ phone: '98765' }, 'phoneInvalid', 'phone'],
    [{ name: '  ' }, 'required', 'name'],
    [{ name: 'x'.repeat(81) }, 'nameTooLong', 'name'],
    [{ parentEmail: 'rao@' }, 'emailInvalid', 'parentEmail'],
    [{ channel: 'email' }, 'emailNeeded', 'parentEmail'],
    [{ channel: 'both' }, 'emailNeeded', 'parentEmail'],
    [{ joinDate: '2026-02-30' }, 'dayInvalid', 'joinDate'],
  ])('refuses %j on its field', (fields, code, field) => {
    const institute = new TestInstitute(TODAY);
    expect(institute.try('student.create', { ...tara, ...fields }).problem).toEqual({ code, field });
  });
});

describe('admitting a student', () => {
  it('bills each batch at their own fee where they have one, and nothing for a free place', () => {
    const institute = new TestInstitute(TODAY);
    const [full, reduced, free] = [institute.batch(), institute.batch(), institute.batch()];
    const ownFees = { [full]: '', [reduced]: '1,500', [free]: '0' };
    institute.student('2026-04-01', [full, reduced, free], { ownFees });
    expect([...institute.book.dues.values()].map((due) => due.amount)).toEqual(['2000.00', '1500.00']);
  });

  it('bills an earlier joiner from the start, or from this month only', () => {
    const { institute, batchId } = setUp();
    const fromStart = institute.student('2026-02-15', [batchId]);
    const fromNow = institute.student('2026-02-15', [batchId], { billFrom: '2026-04' });
    expect(outstandingOf(institute.book, fromStart)).toBe('5000.00');
    expect(outstandingOf(institute.book, fromNow)).toBe('2000.00');
  });

  it('finds a family by phone, and a duplicate by phone and name', () => {
    const { institute, studentId } = setUp();
    institute.student(TODAY, [], { name: 'Dev Rao', parentPhone: '098765-43210' });
    const parentPhone = '+919876543210';
    expect(familyOf(institute.book, parentPhone).map(({ name }) => name)).toEqual(['Tara Rao', 'Dev Rao']);
    expect(findNamesake(institute.book, { name: ' tara  RAO', parentPhone }).id).toBe(studentId);
    expect(findNamesake(institute.book, { name: 'Tara Rao', parentPhone: '+919000000001' })).toBeUndefined();
  });
});

it('takes a curly apostrophe and a straight one for the same name', () => {
  expect(nameKey('Ann D’Souza')).toBe(nameKey("ann d'souza"));
});

describe('editing a student', () => {
  it('keeps the work of two people who changed different fields', () => {
    const { institute, batchId, studentId } = setUp();
    const before = { ...institute.book.students.get(studentId), batchIds: [batchId] };
    const edit = (fields) => studentEdit(studentId, before, studentForm.parse({ ...before, ...fields }));

    const renamed = edit({ name: 'Tara R. Rao', parentPhone: '98765 43210' });
    expect(renamed).toEqual({ studentId, name: 'Tara R. Rao', joinBatchIds: [], leaveBatchIds: [] });
    institute.do('student.update', edit({ parentName: 'Meena Rao' }));
    institute.do('student.update', renamed);
    expect(institute.book.students.get(studentId)).toMatchObject({
      name: 'Tara R. Rao',
      parentName: 'Meena Rao',
    });
  });

  it('joins and leaves batches on the day of the edit, and only once when it is replayed', () => {
    const { institute, batchId, studentId } = setUp();
    const maths = institute.batch({ name: 'Maths' });
    const payload = { studentId, joinBatchIds: [maths], leaveBatchIds: [batchId] };
    const id = institute.do('student.update', payload);
    const { book, owner, now } = institute;
    expect(placesOf(book, studentId, '2026-04-16')).toMatchObject([
      { current: true, enrolment: { batchId: maths, startDate: TODAY } },
      { current: false, enrolment: { batchId, endDate: TODAY } },
    ]);
    expect(layOver(book, [{ id, type: 'student.update', at: now, payload }], owner, now)).toBe(book);
  });

  it('re-addresses queued messages when a number is corrected', () => {
    const { institute, studentId, markAbsent, all } = setUp();
    markAbsent();
    institute.do('student.update', { studentId, parentPhone: '9000000099' });
    expect(all('messages')).toMatchObject([{ status: 'queued', to: '+919000000099' }]);
  });

  it('does not take the address away from the email channel', () => {
    const { institute, studentId } = setUp();
    institute.do('student.update', { studentId, channel: 'email', parentEmail: 'rao@example.com' });
    expect(institute.try('student.update', { studentId, parentEmail: null }).problem.code).toBe(
      'emailNeeded',
    );
  });
});

describe('archiving a student', () => {
  it('stops dues and messages, and leaves what is owed payable', () => {
    const { institute, batchId, studentId, markAbsent, all } = setUp();
    markAbsent();
    institute.do('student.archive', { studentId });
    institute.goTo('2026-05-04');
    institute.do('dues.generate', {});

    expect(rosterOn(institute.book, batchId, '2026-05-04')).toEqual([]);
    expect(all('messages')).toMatchObject([{ status: 'withdrawn' }]);
    expect(all('sessions')[0].marks).toEqual({ [studentId]: 'absent' });
    expect(outstandingOf(institute.book, studentId)).toBe('2000.00');
    institute.do('payment.record', { studentId, amount: '2000', date: '2026-05-04', mode: 'cash' });
    expect(outstandingOf(institute.book, studentId)).toBe('0.00');
  });

  it('never bills the gap on restoring', () => {
    const { institute, batchId, studentId, all } = setUp();
    institute.do('student.archive', { studentId });
    institute.goTo('2026-09-16');
    expect(lastBatchesOf(institute.book, studentId)).toEqual([batchId]);
    institute.do('student.restore', { studentId, batchIds: [batchId] });
    expect(all('dues').map(({ month, amount }) => [month, amount])).toEqual([
      ['2026-04', '2000.00'],
      ['2026-09', '1000.00'],
    ]);
  });

  it('is undone on the same day with no second due and no day off the roster', () => {
    const { institute, batchId, studentId } = setUp();
    institute.do('student.archive', { studentId });
    expect(placesOf(institute.book, studentId, TODAY)).toMatchObject([{ current: false }]);
    institute.do('student.restore', { studentId, batchIds: [batchId] });

    expect(outstandingOf(institute.book, studentId)).toBe('2000.00');
    expect(placesOf(institute.book, studentId, TODAY)).toMatchObject([
      { current: true, enrolment: { endDate: null } },
    ]);
    for (const day of [TODAY, '2026-04-16']) expect(rosterOn(institute.book, batchId, day)).toHaveLength(1);
  });
});

it("is all an owner's work", () => {
  const { institute, batchId, studentId } = setUp();
  const actor = institute.tutor([batchId]);
  for (const type of ['student.create', 'student.update', 'student.archive', 'student.restore'])
    expect(institute.try(type, { ...tara, studentId }, { actor }).problem).toEqual({ code: 'ownersOnly' });
});
