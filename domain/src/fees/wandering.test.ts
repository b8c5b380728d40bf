import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, dayOf, exceeds, expectedOf, ledgerOf } from '..';
import { FeeDesk } from '../testing/feeDesk';

const STEPS = ['join', 'leave', 'move', 'move', 'skip', 'unskip', 'billAhead', 'pay'] as const;

// The batches cost the same, so whatever happened in April, May costs one fee for each batch attended.
it('bills a month right after any mix of billing ahead, moving, leaving, rejoining and skipping', () => {
  const story = fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(2), fc.nat(2)), {
    minLength: 8,
    maxLength: 25,
  });
  fc.assert(
    fc.property(fc.noBias(story), (steps) => {
      const desk = new FeeDesk();
      const { studentId } = desk;
      const batches = [desk.physics, desk.batch({ name: 'Chemistry' }), desk.batch({ name: 'Biology' })];
      const unskip = () =>
        desk.book.skips.forEach(({ id, month }) => desk.do('month.unskip', { skipId: id, month }));
      desk.billAhead('2026-05');

      for (const [step, from, to] of steps) {
        const today = addDays(dayOf(desk.now), 1);
        const [seat, batchId] = [desk.seat(batches[from]), batches[to]];
        desk.goTo(today);
        ({
          join: () => desk.try('enrolment.add', { studentIds: [studentId], batchId, startDate: today }),
          leave: () => desk.try('enrolment.end', { ...seat, endDate: today }),
          move: () => desk.try('enrolment.move', { ...seat, batchId, startDate: today }),
          skip: () =>
            desk.try('month.skip', { batchId: from ? batchId : null, month: '2026-05', reason: 'Break' }),
          unskip,
          billAhead: () => desk.billAhead('2026-05'),
          pay: () =>
            desk.try('payment.record', {
              studentId,
              amount: desk.owed - 700 * to,
              date: today,
              mode: 'cash',
            }),
        })[step]();
        expect(desk.dues.filter((due) => exceeds(due.paid, expectedOf(due)))).toEqual([]);
        expect(Number(ledgerOf(desk.book, studentId).at(-1).balance)).toBe(desk.owed);
      }

      unskip();
      desk.open('2026-05-01');
      const fees = 2000 * batches.filter((id) => desk.seat(id).enrolmentId).length;
      const billed = sum(Object.values(desk.billed('2026-05')));
      // What was paid ahead for a batch that the student then left is not refunded by itself.
      const paid = Number(desk.book.monthTotals.get('2026-05').collected);
      expect(billed).toBeGreaterThanOrEqual(fees);
      expect(billed).toBeLessThanOrEqual(fees + paid);
    }),
    { seed: 11, numRuns: Number(process.env.RUNS ?? 150) },
  );
});
