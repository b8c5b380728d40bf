import { expect, it } from 'vitest';
import { deriveId, instantOf, layOver, outstandingOf, select, tutorRows, workingSet } from '..';
import { TestInstitute } from '../testing/institute';

function offlineDay() {
  const institute = new TestInstitute('2026-04-16');
  const batchId = institute.batch();
  const studentId = deriveId('student');
  const commands = [
    {
      id: studentId,
      type: 'student.create',
      payload: { name: 'Tara', parentPhone: '9000000055', joinDate: '2026-04-16', batchIds: [batchId] },
    },
    {
      id: deriveId('too much'),
      type: 'payment.record',
      payload: { studentId, amount: '1001', date: '2026-04-16', mode: 'cash' },
    },
    {
      id: deriveId('payment'),
      type: 'payment.record',
      payload: { studentId, amount: '400', date: '2026-04-16', mode: 'cash' },
    },
    {
      id: deriveId('sheet'),
      type: 'sheet.save',
      payload: { batchId, date: '2026-04-16', marks: { [studentId]: 'absent' }, untouched: [] },
    },
  ].map((command) => ({ ...command, at: institute.now }));
  return {
    institute,
    batchId,
    studentId,
    lay: (book) => layOver(book, commands, institute.owner, institute.now),
  };
}

it('lays an outbox over a book, passing over what would be refused', () => {
  const { institute, batchId, studentId, lay } = offlineDay();
  const book = lay(institute.book);

  expect(outstandingOf(book, studentId)).toBe('600.00');
  expect(book.monthTotals.get('2026-04')).toMatchObject({
    expected: '1000.00',
    collected: '400.00',
    received: '400.00',
  });
  expect(book.tallies.get(batchId).counts[studentId]).toEqual({ present: 0, absent: 1, late: 0 });
  expect([...book.messages.values()]).toMatchObject([{ wording: 'absent', to: '+919000000055' }]);
  expect(book.batches).toBe(institute.book.batches);
  expect(institute.book.students.size).toBe(0);
});

it('adds nothing when the rows have arrived and the reply was lost', () => {
  const { institute, lay } = offlineDay();
  const once = lay(institute.book);
  expect(lay(once)).toBe(once);
});

it('keeps an archived student on the phone only while something is owed or recent', () => {
  const { institute, studentId, lay } = offlineDay();
  institute.book = lay(institute.book);
  institute.do('student.archive', { studentId });
  expect(select(institute.book, workingSet('2026-09-01')).students.size).toBe(1);

  institute.do('payment.record', { studentId, amount: '600', date: '2026-04-16', mode: 'cash' });
  const { students, sessions, dues, payments } = select(institute.book, workingSet('2026-09-01'));
  expect([students.size, sessions.size, dues.size, payments.size]).toEqual([0, 0, 0, 0]);
});

it("selects only an assigned tutor's own rows", () => {
  const { institute, batchId, lay } = offlineDay();
  const [assigned, other] = [institute.tutor([batchId]), institute.tutor([])];
  const sizes = (tutor) => {
    const { students, sessions, messages, dues } = select(lay(institute.book), tutorRows(tutor.memberId));
    return [students.size, sessions.size, messages.size, dues.size];
  };
  expect(sizes(assigned)).toEqual([1, 1, 1, 0]);
  expect(sizes(other)).toEqual([0, 0, 0, 0]);
});

it('does not let a clock that runs ahead win later conflicts', () => {
  const { institute, batchId } = offlineDay();
  const studentId = institute.student('2026-04-01', [batchId]);
  const sheet = (mark) => ({ batchId, date: '2026-04-16', marks: { [studentId]: mark }, untouched: [] });
  institute.do('sheet.save', sheet('absent'), { at: instantOf('2026-04-17', '17:00') });
  institute.goTo('2026-04-16', '17:30');
  institute.do('sheet.save', sheet('late'));
  expect([...institute.book.sessions.values()][0].marks).toEqual({ [studentId]: 'late' });
});

it("does not let a tutor reach a due's reminders by giving a test its id", () => {
  const { institute, batchId } = offlineDay();
  institute.student('2026-04-01', [batchId]);
  institute.do('reminders.send', {});
  const [actor, [id]] = [institute.tutor([batchId]), institute.book.dues.keys()];
  institute.do('test.create', { batchId, title: 'Quiz', date: '2026-04-16', maxMarks: 10 }, { actor, id });
  institute.do('test.delete', { testId: id }, { actor });
  expect([...institute.book.messages.values()]).toMatchObject([{ kind: 'fee_reminder', status: 'queued' }]);
});
