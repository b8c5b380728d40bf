import { earlier, later, type Payment, type Rows } from '@takhti/domain';
import { differenceBy, pick } from 'es-toolkit';
import type { Endpoints } from '../api';
import type { OutboxItem } from './outboxItems';

const without = (payments: Payment[], rows: Rows) =>
  differenceBy(payments, rows.payments ?? [], ({ id }) => id);

/** A payment is never deleted, so one that the server lacks was lost when its database was restored. */
export async function findLostPayments(
  held: Payment[],
  snapshot: Rows,
  server: Endpoints,
): Promise<Payment[]> {
  const missing = without(held, snapshot).filter(({ receiptNo, voided }) => receiptNo && !voided);
  if (!missing.length) return [];
  // It may only have grown too old for the working set.
  const dates = missing.map(({ date }) => date);
  return without(
    missing,
    await server.history({ of: 'payments', from: dates.reduce(earlier), to: dates.reduce(later) }),
  );
}

export const lostItem = (payment: Payment): Pick<OutboxItem, 'command' | 'names' | 'problem'> => ({
  command: {
    id: payment.id,
    type: 'payment.record',
    at: payment.createdAt,
    payload: pick(payment, ['studentId', 'amount', 'date', 'mode', 'reference']),
  },
  names: { [payment.studentId]: payment.heading.student },
  problem: { code: 'paymentLost', values: { receiptNo: payment.receiptNo ?? '' } },
});
