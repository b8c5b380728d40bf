import {
  addMoney,
  addTo,
  monthOf,
  NO_MONEY,
  subtractMoney,
  sumMoney,
  type Change,
  type Draft,
  type Money,
  type Month,
  type Row,
} from '../core';
import { expectedOf } from './dues';
import type { MonthTotal, Payment } from './rows';

export const emptyMonthTotal = (month: Month): MonthTotal => ({
  id: month,
  expected: NO_MONEY,
  collected: NO_MONEY,
  received: NO_MONEY,
});

export const receivedOf = (payment: Payment): Money =>
  payment.voided || payment.broughtForward ? NO_MONEY : payment.amount;

function carry<Name extends 'dues' | 'payments'>(
  draft: Draft,
  changes: Change<Name>[],
  figure: Exclude<keyof MonthTotal, 'id'>,
  entryOf: (row: Row<Name>) => [Month, Money],
): void {
  for (const [side, apply] of [
    ['after', addMoney],
    ['before', subtractMoney],
  ] as const) {
    const amounts = new Map<Month, Money[]>();
    for (const { [side]: row } of changes) if (row) addTo(amounts, ...entryOf(row));
    for (const [month, list] of amounts) {
      const total = draft.get('monthTotals', month) ?? emptyMonthTotal(month);
      draft.put('monthTotals', { ...total, [figure]: apply(total[figure], sumMoney(list)) });
    }
  }
}

/** Runs after every command, so that no rule can change a due or a payment and forget its month. */
export function keepMonthTotals(draft: Draft): void {
  const dues = draft.changesTo('dues');
  carry<'dues'>(draft, dues, 'expected', (due) => [due.month, expectedOf(due)]);
  carry<'dues'>(draft, dues, 'collected', (due) => [due.month, due.paid]);
  carry<'payments'>(draft, draft.changesTo('payments'), 'received', (payment) => [
    monthOf(payment.date),
    receivedOf(payment),
  ]);
}
