import { sortBy } from 'es-toolkit';
import {
  addMoney,
  NO_MONEY,
  read,
  subtractMoney,
  sumMoney,
  type Book,
  type Id,
  type Instant,
  type Money,
} from '../core';
import { billedOf, expectedOf } from './dues';
import type { Due, Payment, Reduction } from './rows';

type LedgerEvent = { id: string; at: Instant; by: Id | null; amount: Money; reason?: string } & (
  { kind: 'billed' | Reduction['kind']; due: Due } | { kind: 'payment' | 'void'; payment: Payment }
);

export type LedgerEntry = LedgerEvent & { balance: Money };

export const raisesBalance = ({ kind }: LedgerEvent): boolean => kind === 'billed' || kind === 'void';

const dueEvents = (due: Due): LedgerEvent[] => [
  { id: due.id, kind: 'billed', due, amount: billedOf(due), at: due.createdAt, by: due.createdBy },
  ...due.reductions.map((reduction, index) => ({ id: `${due.id}/${index}`, due, ...reduction })),
];

function paymentEvents(payment: Payment): LedgerEvent[] {
  const { id, amount, createdAt, createdBy, voided } = payment;
  const paid: LedgerEvent = { id, kind: 'payment', payment, amount, at: createdAt, by: createdBy };
  return voided ? [paid, { ...paid, id: `${id}/void`, kind: 'void', ...voided }] : [paid];
}

/** All that changed a student's balance, oldest first. The book must hold their whole history. */
export function ledgerOf(book: Book, studentId: Id): LedgerEntry[] {
  const rows = read(book);
  const events = [
    ...sortBy(rows.where('dues', 'studentId', studentId), ['dueDate', 'id']).flatMap(dueEvents),
    ...sortBy(rows.where('payments', 'studentId', studentId), ['receiptNo']).flatMap(paymentEvents),
  ].filter(({ amount }) => amount !== NO_MONEY);
  let balance = NO_MONEY;
  return sortBy(events, ['at']).map((event) => {
    balance = (raisesBalance(event) ? addMoney : subtractMoney)(balance, event.amount);
    return { ...event, balance };
  });
}

/** The book must hold the student's whole history. */
export function accountTotals(book: Book, studentId: Id): Record<'billed' | 'paid', Money> {
  const dues = read(book).where('dues', 'studentId', studentId);
  return { billed: sumMoney(dues.map(expectedOf)), paid: sumMoney(dues.map((due) => due.paid)) };
}
