import { addMoney, monthAfter, NO_MONEY, type Month } from '../core';
import type { Allocation } from './rows';

export type ReceiptLine = Allocation & { through: Month };

/** A run of months cleared in one batch is one line, so that a year's advance fits on the page. */
export function receiptLines(allocations: readonly Allocation[]): ReceiptLine[] {
  const lines: ReceiptLine[] = [];
  const clearsMonth = ({ kind, remaining }: Allocation) => kind === 'monthly' && remaining === NO_MONEY;
  for (const next of allocations) {
    const run = lines.find(
      (line) => clearsMonth(line) && line.label === next.label && monthAfter(line.through) === next.month,
    );
    if (run && clearsMonth(next))
      Object.assign(run, { through: next.month, amount: addMoney(run.amount, next.amount) });
    else lines.push({ ...next, through: next.month });
  }
  return lines;
}
