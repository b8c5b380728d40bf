import { expect, it } from 'vitest';
import { FeeDesk } from '../testing/feeDesk';

/** In Maths since 16 April, after May was billed ahead in Physics. */
function movedWithMayBilled(paid = 0) {
  const desk = new FeeDesk();
  desk.billAhead('2026-05');
  if (paid) desk.pay(paid);
  desk.move(desk.physics, desk.maths, '2026-04-16');
  return desk;
}

it('credits the unused days in each month that overlaps', () => {
  const desk = movedWithMayBilled();
  expect(desk.billed('2026-04')).toEqual({ 'Physics XI': 2000, 'Maths XI': 200 });
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 2000, 'Maths XI': 400 });
  desk.open('2026-06-01');
  expect(desk.billed('2026-06')).toEqual({ 'Maths XI': 2400 });
});

it('never credits below zero', () => {
  const desk = new FeeDesk();
  desk.move(desk.physics, desk.batch({ name: 'Art', monthlyFee: '800' }), '2026-04-16');
  expect(desk.billed('2026-04')).toEqual({ 'Physics XI': 2000, Art: 0 });
});

it('bills a coming month that the two batches will share', () => {
  const desk = new FeeDesk();
  desk.move(desk.physics, desk.maths, '2026-06-16');
  expect(desk.billed('2026-06')).toEqual({ 'Physics XI': 2000, 'Maths XI': 200 });
});

it('bills nothing early for a move on the 1st of a coming month', () => {
  const desk = new FeeDesk();
  desk.move(desk.physics, desk.maths, '2026-07-01');
  expect(desk.owed).toBe(2000);
  desk.open('2026-07-01');
  expect(desk.owed).toBe(3 * 2000 + 2400);
});

it('passes credit on through a second move', () => {
  const desk = new FeeDesk();
  desk.move(desk.physics, desk.maths, '2026-04-11');
  desk.move(desk.maths, desk.batch({ name: 'JEE', monthlyFee: '3000' }), '2026-04-21');
  expect(desk.billed('2026-04')).toEqual({ 'Physics XI': 2000, 'Maths XI': 267, JEE: 200 });
});

it('counts unused days over the days billed, after a rejoining within the month', () => {
  const desk = new FeeDesk();
  desk.leave(desk.physics, '2026-04-05');
  desk.join(desk.physics, '2026-04-11');
  desk.move(desk.physics, desk.maths, '2026-04-16');
  expect(desk.billed('2026-04')).toEqual({ 'Physics XI': 2000, 'Maths XI': 200 });
});

it.each([0, 2500, 4000])('undoes a move that is reversed the same day, with ₹%i paid', (paid) => {
  const desk = movedWithMayBilled(paid);
  desk.move(desk.maths, desk.physics, '2026-04-16');
  expect(desk.billed('2026-04')).toEqual({ 'Physics XI': 2000, 'Maths XI': 0 });
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 2000, 'Maths XI': 0 });

  desk.move(desk.physics, desk.maths, '2026-04-21');
  expect(desk.billed('2026-04')).toEqual({ 'Physics XI': 2000, 'Maths XI': 133 });
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 2000, 'Maths XI': 400 });
});

it('bills nothing twice for a move back in the middle of a month that was paid ahead', () => {
  const desk = movedWithMayBilled(4000);
  desk.open('2026-05-16');
  desk.move(desk.maths, desk.physics, '2026-05-16');
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 2000, 'Maths XI': 400 });
});

it("waives the old batch's share of later months too when the student leaves", () => {
  const desk = movedWithMayBilled();
  desk.leave(desk.maths, '2026-04-25');
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 0, 'Maths XI': 0 });
});

it('does the same when the new batch is archived', () => {
  const desk = movedWithMayBilled();
  desk.goTo('2026-04-25');
  desk.do('batch.archive', { batchId: desk.maths });
  expect(desk.owed).toBe(2200);
});

it.each([
  [0, { 'Physics XI': 0, 'Maths XI': 2400 }],
  [2500, { 'Physics XI': 500, 'Maths XI': 1900 }],
  [4000, { 'Physics XI': 2000, 'Maths XI': 400 }],
])('on rejoining credits only what the old due still holds, with ₹%i paid', (paid, may) => {
  const desk = movedWithMayBilled(paid);
  desk.leave(desk.maths, '2026-04-25');
  desk.join(desk.maths, '2026-05-01');
  desk.open('2026-05-01');
  expect(desk.billed('2026-05')).toEqual(may);
});

it('takes the credit back when the student joins the old batch as well', () => {
  const desk = movedWithMayBilled(4000);
  desk.join(desk.physics, '2026-05-01');
  desk.open('2026-05-01');
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 2000, 'Maths XI': 2400 });
});

it('waives unpaid months ahead on a move to a batch without a fee', () => {
  const desk = new FeeDesk();
  desk.billAhead('2026-05');
  desk.move(desk.physics, desk.batch({ name: 'Doubts', monthlyFee: '' }), '2026-04-16');
  expect(desk.owed).toBe(2000);
});

it('skips a carried month with the batch that the student is in, and not with the one they left', () => {
  const desk = movedWithMayBilled();
  desk.skip('2026-05', { batchId: desk.physics });
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 2000, 'Maths XI': 400 });
  const skip = desk.skip('2026-05', { batchId: desk.maths });
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 0, 'Maths XI': 0 });
  desk.do('month.unskip', skip);
  expect(desk.billed('2026-05')).toEqual({ 'Physics XI': 2000, 'Maths XI': 400 });
});
