import { describe, expect, it } from 'vitest';
import { formatReceiptNo, monthFigures } from '..';
import { FeeDesk } from '../testing/feeDesk';

describe('a payment', () => {
  it('clears the oldest due first, so Collected is not the cash taken', () => {
    const desk = new FeeDesk('2026-05-01');
    desk.pay(1300);
    desk.open('2026-06-05');
    const paymentId = desk.pay(1000);
    expect(desk.book.payments.get(paymentId)).toMatchObject({
      balanceAfter: '1700.00',
      allocations: [
        { month: '2026-05', amount: '700.00', remaining: '0.00' },
        { month: '2026-06', amount: '300.00', remaining: '1700.00' },
      ],
    });
    expect(desk.dues.map((due) => due.status)).toEqual(['paid', 'partial']);
    expect(monthFigures(desk.book, '2026-06')).toEqual({
      expected: '2000.00',
      collected: '300.00',
      pending: '1700.00',
      received: '1000.00',
      older: '0.00',
    });
  });

  it('goes by creation between dues of one date', () => {
    const desk = new FeeDesk();
    desk.goTo('2026-04-02');
    desk.join(desk.maths, '2026-04-01');
    desk.pay(2000);
    expect(desk.dues).toMatchObject([
      { label: 'Maths XI', status: 'pending' },
      { label: 'Physics XI', status: 'paid' },
    ]);
  });

  it.each([
    [{ amount: '0' }, 'amountNotPositive'],
    [{ amount: '-5' }, 'amountNegative'],
    [{ amount: '10.005' }, 'thirdDecimal'],
    [{ amount: '2000.01' }, 'overpayment'],
    [{ amount: '100000.01' }, 'paymentTooLarge'],
    [{ date: '2026-04-02' }, 'paymentInFuture'],
  ])('is refused with %o', (fields, code) => {
    const desk = new FeeDesk();
    const payment = { studentId: desk.studentId, amount: '500', date: '2026-04-01', mode: 'upi', ...fields };
    expect(desk.try('payment.record', payment).problem).toMatchObject({
      code,
      field: Object.keys(fields)[0],
    });
  });

  it('is refused to a tutor', () => {
    const desk = new FeeDesk();
    const payment = { studentId: desk.studentId, amount: '500', date: '2026-04-01', mode: 'upi' };
    expect(desk.try('payment.record', payment, { actor: desk.tutor([desk.physics]) }).problem.code).toBe(
      'ownersOnly',
    );
  });

  it('adds paise exactly', () => {
    const desk = new FeeDesk();
    for (const amount of [0.1, 0.2, 1999.7]) desk.pay(amount);
    expect(desk.dues[0].status).toBe('paid');
  });

  it('does not wait for the monthly job on the 1st', () => {
    const desk = new FeeDesk();
    desk.goTo('2026-05-01', '00:05');
    desk.pay(4000);
    expect(desk.dues.map((due) => due.status)).toEqual(['paid', 'paid']);
  });

  it('can be taken from a student who has left', () => {
    const desk = new FeeDesk();
    desk.do('student.archive', { studentId: desk.studentId });
    desk.open('2026-06-01');
    expect(desk.owed).toBe(2000);
    desk.pay(2000);
    expect(desk.owed).toBe(0);
  });

  it('keeps what its receipt showed', () => {
    const desk = new FeeDesk();
    const paymentId = desk.pay(500);
    const original = desk.book.payments.get(paymentId);
    desk.do('student.update', { studentId: desk.studentId, name: 'Ishaan V.' });
    desk.pay(1500);
    expect(desk.book.payments.get(paymentId)).toEqual(original);
  });

  it('has a number that widens past 9999', () => {
    expect([formatReceiptNo(2026, 7), formatReceiptNo(2026, 10_000)]).toEqual([
      'R-2026-0007',
      'R-2026-10000',
    ]);
  });
});

describe('a correction', () => {
  const about = (desk) => ({ studentId: desk.studentId, dueId: desk.dues[0].id, reason: 'Hardship' });

  it('voids a payment once, with who and why, and reopens its dues', () => {
    const desk = new FeeDesk();
    const paymentId = desk.pay(2000);
    desk.void(paymentId);
    expect(desk.book.payments.get(paymentId).voided).toEqual({
      by: desk.owner.memberId,
      at: desk.now,
      reason: 'Cheque bounced',
    });
    expect(desk.dues[0]).toMatchObject({ status: 'pending', paid: '0.00' });
    expect(monthFigures(desk.book, '2026-04')).toMatchObject({ collected: '0.00', received: '0.00' });
    expect(() => desk.void(paymentId)).toThrow('paymentVoided');
  });

  it('waives the rest of a part-paid due by lowering it', () => {
    const desk = new FeeDesk();
    desk.pay(500);
    desk.do('due.waive', about(desk));
    expect(desk.dues[0]).toMatchObject({ amount: '500.00', status: 'paid' });
    expect(desk.try('due.waive', about(desk)).problem.code).toBe('dueSettled');
  });

  it('takes a waived due out of Expected', () => {
    const desk = new FeeDesk();
    desk.do('due.waive', about(desk));
    expect(desk.dues[0].status).toBe('waived');
    expect(monthFigures(desk.book, '2026-04').expected).toBe('0.00');
  });

  it('needs a reason, and never goes below what is paid', () => {
    const desk = new FeeDesk();
    desk.pay(500);
    const concede = (fields) => desk.try('due.concede', { ...about(desk), ...fields }).problem;
    expect(concede({ amount: 1501 }).code).toBe('concessionTooLarge');
    expect(concede({ amount: 100, reason: ' ' })).toEqual({ code: 'required', field: 'reason' });
  });

  it('keeps a concession when the payment is voided', () => {
    const desk = new FeeDesk();
    const paymentId = desk.pay(1700);
    desk.do('due.concede', { ...about(desk), amount: 300 });
    desk.void(paymentId);
    expect(desk.dues[0]).toMatchObject({ amount: '1700.00', paid: '0.00', status: 'pending' });
  });
});
