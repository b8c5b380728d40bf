import { addTo, read, sumMoney, type Book, type Day, type Id, type Money } from '../core';
import { nameKey } from '../people/roster';
import type { Payment, PaymentMode } from './rows';

const serialOf = ({ receiptNo }: Payment): number =>
  Number(receiptNo?.split('-')[2] ?? Number.MAX_SAFE_INTEGER);

export const newestPaymentFirst = (a: Payment, b: Payment): number =>
  a.date === b.date ? b.createdAt - a.createdAt || serialOf(b) - serialOf(a) : a.date < b.date ? 1 : -1;

/** The receipt book between two days, voids included. */
export const receiptsBetween = (book: Book, from: Day, to: Day): Payment[] =>
  read(book)
    .all('payments')
    .filter(({ date, broughtForward }) => from <= date && date <= to && !broughtForward)
    .sort(newestPaymentFirst);

/** By receipt number, reference, or the student's name as it was or is. */
export function searchReceipts(book: Book, payments: Payment[], search: string): Payment[] {
  const wanted = nameKey(search);
  if (!wanted) return payments;
  return payments.filter(({ receiptNo, reference, heading, studentId }) =>
    [receiptNo, reference, heading.student, heading.parent, book.students.get(studentId)?.name].some((text) =>
      text?.toLowerCase().includes(wanted),
    ),
  );
}

export interface RegisterTotals {
  total: Money;
  count: number;
  voids: number;
  byMode: Map<PaymentMode, Money>;
  byCollector: Map<Id | null, Money>;
}

export function registerTotals(payments: readonly Payment[]): RegisterTotals {
  const live = payments.filter(({ voided }) => !voided);
  function totalsBy<Key extends 'mode' | 'createdBy'>(key: Key) {
    const amounts = new Map<Payment[Key], Money[]>();
    for (const payment of live) addTo(amounts, payment[key], payment.amount);
    return new Map([...amounts].map(([value, list]) => [value, sumMoney(list)]));
  }
  const byMode = totalsBy('mode');
  return {
    total: sumMoney(byMode.values()),
    count: live.length,
    voids: payments.length - live.length,
    byMode,
    byCollector: totalsBy('createdBy'),
  };
}

/** An earlier payment that this one may be entering a second time. */
export const findRepeatedPayment = (
  book: Book,
  { studentId, amount, date }: Pick<Payment, 'studentId' | 'amount' | 'date'>,
): Payment | undefined =>
  read(book)
    .where('payments', 'studentId', studentId)
    .find((other) => !other.voided && other.amount === amount && other.date === date);
