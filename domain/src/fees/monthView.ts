import {
  addTo,
  NO_MONEY,
  read,
  subtractMoney,
  type Book,
  type Day,
  type Id,
  type Money,
  type Month,
} from '../core';
import { directoryOf, type Listing } from '../people/directory';
import { expectedOf, isOpen, remainingOf, remainingOfAll } from './dues';
import { emptyMonthTotal } from './monthTotals';
import type { Due } from './rows';

export const FEE_FIGURES = ['expected', 'collected', 'pending', 'received', 'older'] as const;
export type FeeFigure = (typeof FEE_FIGURES)[number];
export type DueFigure = Exclude<FeeFigure, 'received'>;

const COUNTS_IN: Record<DueFigure, (due: Due, month: Month) => boolean> = {
  expected: (due, month) => due.month === month && due.status !== 'waived',
  collected: (due, month) => due.month === month && due.paid !== NO_MONEY,
  pending: (due, month) => due.month === month && isOpen(due),
  older: (due, month) => isOpen(due) && due.month < month,
};

/** What one due adds to each figure. */
export const SHARE_IN: Record<DueFigure, (due: Due) => Money> = {
  expected: expectedOf,
  collected: (due) => due.paid,
  pending: remainingOf,
  older: remainingOf,
};

export const duesBehind = (book: Book, month: Month, figure: DueFigure): Due[] =>
  read(book)
    .all('dues')
    .filter((due) => COUNTS_IN[figure](due, month));

/** Right for any month on a phone, which holds every month's totals and every open due. */
export function monthFigures(book: Book, month: Month): Record<FeeFigure, Money> {
  const { expected, collected, received } = book.monthTotals.get(month) ?? emptyMonthTotal(month);
  const older = remainingOfAll(duesBehind(book, month, 'older'));
  return { expected, collected, pending: subtractMoney(expected, collected), received, older };
}

export interface Debtor extends Listing {
  /** Open, and of the month or before it. */
  dues: Due[];
  /** The one of them that was to be paid first. */
  oldest: Due;
}

/** Those who have owed longest come first, and then by name. Sums are left to the rows on the screen. */
export function debtorsOf(book: Book, month: Month): Debtor[] {
  const owed = new Map<Id, Due[]>();
  for (const due of book.dues.values())
    if (isOpen(due) && due.month <= month) addTo(owed, due.studentId, due);

  const byDay = new Map<Day, Debtor[]>();
  for (const listing of directoryOf(book.students)) {
    const dues = owed.get(listing.student.id);
    if (!dues) continue;
    const oldest = dues.reduce((a, b) => (b.payBy < a.payBy ? b : a));
    addTo(byDay, oldest.payBy, { ...listing, dues, oldest });
  }
  return [...byDay.keys()].sort().flatMap((day) => byDay.get(day) ?? []);
}
