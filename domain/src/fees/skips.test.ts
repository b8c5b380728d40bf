import { expect, it } from 'vitest';
import { monthFigures } from '..';
import { FeeDesk } from '../testing/feeDesk';

it('waives unpaid dues, lowers part-paid ones and leaves charges', () => {
  const desk = new FeeDesk();
  desk.pay(500);
  desk.join(desk.maths, '2026-04-01');
  desk.do('charge.add', { studentId: desk.studentId, label: 'Books', amount: 300, dueDate: '2026-04-20' });
  desk.skip('2026-04');
  expect(desk.dues).toMatchObject([
    { label: 'Books', status: 'pending' },
    { label: 'Maths XI', status: 'waived' },
    { label: 'Physics XI', status: 'paid', amount: '500.00' },
  ]);
  expect(monthFigures(desk.book, '2026-04')).toMatchObject({ expected: '800.00', pending: '300.00' });
});

it('reaches only its own student or batch, also in a month that is billed later', () => {
  const desk = new FeeDesk();
  desk.join(desk.maths, '2026-04-01');
  desk.skip('2026-05', { batchId: desk.maths });
  desk.skip('2026-05', { studentId: desk.student('2026-04-01', [desk.physics]) });
  desk.open('2026-05-01');
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 2000, 'Maths XI': 0 });
  expect(monthFigures(desk.book, '2026-05').expected).toBe('2000.00');
});

it('refuses a skip that another already covers', () => {
  const desk = new FeeDesk();
  desk.skip('2026-05');
  const { problem } = desk.try('month.skip', { batchId: desk.physics, month: '2026-05', reason: 'Exams' });
  expect(problem).toEqual({ code: 'alreadySkipped', field: 'month' });
});

it('restores a month that was billed ahead when its skip is taken back', () => {
  const desk = new FeeDesk();
  desk.billAhead('2026-05');
  desk.pay(2500);
  const before = desk.dues;
  desk.do('month.unskip', desk.skip('2026-05'));
  expect(desk.dues).toEqual(before);
  expect(desk.book.skips.size).toBe(0);
});

it('restores nothing that another skip covers', () => {
  const desk = new FeeDesk();
  const own = desk.skip('2026-04', { studentId: desk.studentId });
  const everyone = desk.skip('2026-04');
  desk.do('month.unskip', own);
  expect(desk.owed).toBe(0);
  desk.do('month.unskip', everyone);
  expect(desk.owed).toBe(2000);
});

it('restores nothing for a student who has left, until they come back', () => {
  const desk = new FeeDesk();
  desk.billAhead('2026-05');
  const skip = desk.skip('2026-05');
  desk.leave(desk.physics, '2026-04-20');
  desk.do('month.unskip', skip);
  expect(desk.owed).toBe(2000);
  desk.open('2026-05-01');
  desk.join(desk.physics, '2026-05-01');
  expect(desk.owed).toBe(4000);
});
