import type { Day, Id, Instant, Money, Month } from '../core';

export const DUE_KINDS = ['monthly', 'opening', 'charge'] as const;
export const DUE_STATUSES = ['pending', 'partial', 'paid', 'waived'] as const;
export const OPEN_STATUSES = ['pending', 'partial'] as const;

/** Who did something to the books, when and why. `by` is null for the server. */
export interface Signature {
  by: Id | null;
  at: Instant;
  reason: string;
}

export interface Reduction extends Signature {
  kind: 'concession' | 'waiver' | 'skip' | 'move' | 'leaving';
  amount: Money;
  /** On a move's credit for a whole month: the old batch's due, which now pays for the new batch. */
  carries?: Id;
}

export interface Due {
  id: Id;
  studentId: Id;
  enrolmentId: Id | null;
  kind: (typeof DUE_KINDS)[number];
  /** The batch's name when it was billed, or what a charge is for. Empty on an opening balance. */
  label: string;
  month: Month;
  /** After reductions. A waived due keeps its last amount and counts for nothing. */
  amount: Money;
  /** The sum of live payments' allocations. */
  paid: Money;
  dueDate: Day;
  /** The day that reminders and overdue lists go by: later than `dueDate` for a late joiner. */
  payBy: Day;
  status: (typeof DUE_STATUSES)[number];
  reductions: Reduction[];
  createdBy: Id | null;
  createdAt: Instant;
}

export const PAYMENT_MODES = ['cash', 'upi', 'bank', 'cheque'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

/** With what the due was called and what it still needed, so that a reprint never changes. */
export interface Allocation extends Pick<Due, 'kind' | 'label' | 'month'> {
  dueId: Id;
  amount: Money;
  remaining: Money;
}

export interface Payment {
  id: Id;
  studentId: Id;
  amount: Money;
  date: Day;
  mode: PaymentMode;
  reference: string;
  /** Null until the server has numbered it, and always on a brought-forward payment. */
  receiptNo: string | null;
  /** Paid before the institute moved in: it counts as collected, not as received. */
  broughtForward: boolean;
  allocations: Allocation[];
  balanceAfter: Money;
  /** The names on the receipt, as they stood. */
  heading: { institute: string; contact: string; student: string; parent: string };
  voided: Signature | null;
  createdBy: Id | null;
  createdAt: Instant;
}

/** A month without fees for a student, a batch or, with neither, everyone. */
export interface Skip {
  id: Id;
  month: Month;
  studentId: Id | null;
  batchId: Id | null;
  reason: string;
  createdBy: Id | null;
}

/** Running totals, so that a phone has any month's figures without its rows. */
export interface MonthTotal {
  id: Month;
  expected: Money;
  collected: Money;
  received: Money;
}
