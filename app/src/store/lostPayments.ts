import { earlier, later, type Book, type Payment, type Rows } from '@takhti/domain';
import { differenceBy, pick } from 'es-toolkit';
import type { Endpoints } from '../api';
import type { OutboxItem } from './outboxItems';

const RECEIPT_FIELDS = ['id', 'createdAt', 'studentId', 'amount', 'date', 'mode', 'reference'] as const;

/** The fields of a numbered payment that are needed to record it again. */
export type Receipt = Pick<Payment, (typeof RECEIPT_FIELDS)[number]> & { receiptNo: string; student: string };

export const listReceipts = ({ payments }: Book): Receipt[] =>
  [...payments.values()].flatMap(({ receiptNo, voided, heading, ...rest }) =>
    receiptNo && !voided ? { ...pick(rest, RECEIPT_FIELDS), receiptNo, student: heading.student } : [],
  );

const excludeStored = (receipts: Receipt[], rows: Rows) =>
  differenceBy(receipts, rows.payments ?? [], ({ id }) => id);

/** A payment is never deleted, so one that the server lacks was lost when its database was restored. */
export async function findLostPayments(
  receipts: Receipt[],
  snapshot: Rows,
  server: Endpoints,
): Promise<Receipt[]> {
  const missing = excludeStored(receipts, snapshot);
  if (!missing.length) return [];
  // It may only have grown too old for the working set.
  const dates = missing.map(({ date }) => date);
  const range = { from: dates.reduce(earlier), to: dates.reduce(later) };
  return excludeStored(missing, await server.history({ of: 'payments', ...range }));
}

export function createLostPaymentItem(receipt: Receipt): Pick<OutboxItem, 'command' | 'names' | 'problem'> {
  const { id, createdAt, receiptNo, student, ...payload } = receipt;
  return {
    command: { id, type: 'payment.record', at: createdAt, payload },
    names: { [payload.studentId]: student },
    problem: { code: 'paymentLost', values: { receiptNo } },
  };
}
