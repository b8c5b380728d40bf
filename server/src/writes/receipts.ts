import { formatReceiptNo, receiptYearOf, type Changes } from '@takhti/domain';
import type { ReceiptSerials } from '../db/schema';

/** Returns `changes` with the next receipt numbers on new payments, and increments `lastSerials` in place. */
export function numberReceipts(changes: Changes, lastSerials: ReceiptSerials): Changes {
  if (!changes.payments) return changes;
  const payments = changes.payments.map((change) => {
    const { before, after } = change;
    if (before || !after || after.broughtForward) return change;
    const year = receiptYearOf(after.date);
    const serial = (lastSerials[year] ?? 0) + 1;
    lastSerials[year] = serial;
    return { ...change, after: { ...after, receiptNo: formatReceiptNo(year, serial) } };
  });
  return { ...changes, payments };
}
