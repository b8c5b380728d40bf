import { describe, expect, it } from 'vitest';
import { isOverdue, isPayableOnJoining, monthFigures, proRate } from '..';
import { FeeDesk } from '../testing/feeDesk';

describe('monthly dues', () => {
  it.each([
    ['2000.00', '2026-04-16', '1000.00'],
    ['1225.00', '2026-04-16', '613.00'],
    ['2000.00', '2026-04-30', '67.00'],
    ['999.50', '2026-04-01', '999.50'],
    ['2900.00', '2028-02-29', '100.00'],
  ])('pro-rates %s from %s to %s', (fee, start, amount) => {
    expect(proRate(fee, start.slice(0, 7), start)).toBe(amount);
  });

  it('keeps the 10th for a late joiner, who is overdue only after seven days', () => {
    const [due] = new FeeDesk('2026-04-16').dues;
    expect(due).toMatchObject({ amount: '1000.00', dueDate: '2026-04-10', payBy: '2026-04-23' });
    expect(isPayableOnJoining(due)).toBe(true);
    expect([isOverdue(due, '2026-04-23'), isOverdue(due, '2026-04-24')]).toEqual([false, true]);
  });

  it('bills the new month at 00:30 India time on the 1st', () => {
    const desk = new FeeDesk('2026-09-01');
    desk.goTo('2026-10-01', '00:30');
    desk.do('dues.generate', {});
    expect(desk.billed('2026-10')).toEqual({ 'Physics XI': 2000 });
  });

  it('catches up after downtime, once', () => {
    const desk = new FeeDesk();
    desk.open('2026-07-03');
    desk.open('2026-07-04');
    expect(desk.dues.map((due) => due.month)).toEqual(['2026-04', '2026-05', '2026-06', '2026-07']);
  });

  it('bills a backdated enrolment from its start, or from this month in full', () => {
    const desk = new FeeDesk('2026-09-20', '2026-07-17');
    expect(desk.dues.map((due) => due.amount)).toEqual(['968.00', '2000.00', '2000.00']);
    const other = desk.student('2026-04-16', [desk.physics], { billFrom: '2026-09' });
    const theirs = [...desk.book.dues.values()].filter((due) => due.studentId === other);
    expect(theirs).toMatchObject([{ month: '2026-09', amount: '2000.00' }]);
  });

  it('applies an own fee from the next month, and never bills a free month later', () => {
    const desk = new FeeDesk();
    desk.do('fee.setOwn', { ...desk.seat(desk.physics), feeOverride: '0' });
    desk.goTo('2026-05-20');
    desk.do('fee.setOwn', { ...desk.seat(desk.physics), feeOverride: '1500' });
    desk.open('2026-06-01');
    expect(desk.dues.map((due) => [due.month, due.amount])).toEqual([
      ['2026-04', '2000.00'],
      ['2026-06', '1500.00'],
    ]);
  });

  it('makes no due for a batch without a fee', () => {
    const desk = new FeeDesk();
    desk.join(desk.batch({ name: 'Doubts', monthlyFee: '' }), '2026-04-01');
    expect(desk.billed('2026-04')).toEqual({ 'Physics XI': 2000 });
  });

  it('bills once when a student leaves and rejoins within a month', () => {
    const desk = new FeeDesk();
    desk.leave(desk.physics, '2026-04-05');
    desk.join(desk.physics, '2026-04-20');
    expect(desk.owed).toBe(2000);
  });

  it('never bills the gap of a restored student', () => {
    const desk = new FeeDesk();
    desk.do('student.archive', { studentId: desk.studentId });
    desk.open('2026-06-16');
    desk.do('student.restore', { studentId: desk.studentId, batchIds: [desk.physics] });
    expect(desk.dues.map((due) => [due.month, due.amount])).toEqual([
      ['2026-04', '2000.00'],
      ['2026-06', '1000.00'],
    ]);
  });

  it('bills at most twelve months ahead', () => {
    const desk = new FeeDesk();
    const ahead = (through) => desk.try('dues.billAhead', { batchId: desk.physics, through }).problem?.code;
    expect([ahead('2027-05'), ahead('2027-04')]).toEqual(['tooFarAhead', undefined]);
    expect(desk.owed).toBe(26_000);
  });
});

describe('leaving with months billed ahead', () => {
  it('keeps the month of leaving and what was paid, and waives the rest', () => {
    const desk = new FeeDesk();
    desk.billAhead('2026-06');
    desk.pay(2500);
    desk.leave(desk.physics, '2026-04-20');
    expect(desk.dues).toMatchObject([
      { status: 'paid', amount: '2000.00' },
      { status: 'paid', amount: '500.00' },
      { status: 'waived' },
    ]);
  });

  it('bills a waived month afresh on rejoining, and keeps its payment and concession', () => {
    const desk = new FeeDesk('2026-05-01');
    desk.billAhead('2026-06');
    desk.pay(2500);
    desk.do('due.concede', {
      studentId: desk.studentId,
      dueId: desk.dues[1].id,
      amount: 100,
      reason: 'Sibling',
    });
    desk.leave(desk.physics, '2026-05-20');
    desk.open('2026-06-16');
    desk.join(desk.physics, '2026-06-16');
    expect(desk.dues[1]).toMatchObject({ amount: '900.00', paid: '500.00', status: 'partial' });
  });

  it('waives an enrolment that ended before it began', () => {
    const desk = new FeeDesk('2026-04-01', '2026-04-16');
    desk.leave(desk.physics, '2026-04-02');
    expect(desk.owed).toBe(0);
    desk.join(desk.physics, '2026-04-01');
    expect(desk.owed).toBe(2000);
  });
});

describe('opening balances and charges', () => {
  it('files an opening balance before billing began, outside Expected, and clears it first', () => {
    const desk = new FeeDesk('2026-04-05', '2026-04-01');
    desk.do('openingBalance.add', { studentId: desk.studentId, amount: 700 });
    expect(desk.dues[0]).toMatchObject({ kind: 'opening', month: '2026-03', payBy: '2026-04-12' });
    expect(monthFigures(desk.book, '2026-04')).toMatchObject({ expected: '2000.00', older: '700.00' });
    desk.pay(700);
    expect(desk.dues.map((due) => due.status)).toEqual(['paid', 'pending']);
  });

  it('splits a charge into monthly instalments that add up, for each student of a batch', () => {
    const desk = new FeeDesk('2026-01-01');
    desk.student('2026-01-01', [desk.physics]);
    desk.do('charge.add', {
      batchId: desk.physics,
      label: 'Books',
      amount: 1000,
      instalments: 3,
      dueDate: '2026-01-31',
    });
    expect(desk.dues.filter((due) => due.kind === 'charge')).toMatchObject([
      { label: 'Books (1/3)', amount: '334.00', dueDate: '2026-01-31' },
      { label: 'Books (2/3)', amount: '333.00', dueDate: '2026-02-28' },
      { label: 'Books (3/3)', amount: '333.00', dueDate: '2026-03-31' },
    ]);
    expect(monthFigures(desk.book, '2026-02').expected).toBe('666.00');
  });

  it('refuses a charge that cannot be raised', () => {
    const desk = new FeeDesk();
    const charge = (fields) =>
      desk.try('charge.add', { label: 'Books', amount: 2, dueDate: '2026-04-10', ...fields }).problem?.code;
    expect(charge({})).toBe('payerRequired');
    expect(charge({ batchId: desk.maths })).toBe('batchEmpty');
    expect(charge({ batchId: desk.physics, instalments: 3 })).toBe('instalmentsInvalid');
    expect(charge({ batchId: desk.physics, dueDate: '2062-04-10' })).toBe('tooFarAhead');
  });
});
