import {
  DUE_KINDS,
  DUE_STATUSES,
  PAYMENT_MODES,
  type Payment,
  type Reduction,
  type Signature,
} from '@takhti/domain';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { indexOn, instant, keyOf, listed, money, refers, synced } from './columns';
import { members, ofInstitute } from './institute';
import { batches, enrolments, students } from './roster';

export const skips = pgTable(
  'skips',
  {
    ...synced(),
    ...ofInstitute(),
    month: text().notNull(),
    studentId: uuid(),
    batchId: uuid(),
    reason: text().notNull(),
    createdBy: uuid(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.studentId, students),
    refers(t, t.batchId, batches),
    refers(t, t.createdBy, members),
  ],
);

export const dues = pgTable(
  'fee_dues',
  {
    ...synced(),
    studentId: uuid().notNull(),
    enrolmentId: uuid(),
    kind: text({ enum: DUE_KINDS }).notNull(),
    label: text().notNull(),
    month: text().notNull(),
    amount: money().notNull(),
    paid: money().notNull(),
    dueDate: date().notNull(),
    payBy: date().notNull(),
    status: text({ enum: DUE_STATUSES }).notNull(),
    reductions: json().$type<Reduction[]>().notNull(),
    createdBy: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.studentId, students),
    foreignKey({
      name: 'fee_dues_enrolment_id_fk',
      columns: [t.instituteId, t.studentId, t.enrolmentId],
      foreignColumns: [enrolments.instituteId, enrolments.studentId, enrolments.id],
    }),
    indexOn(t, t.studentId, t.month),
    indexOn(t, t.month),
    indexOn(t, t.status, t.payBy),
    indexOn(t, t.version),
    ...listed(t.kind, t.status),
    check('fee_dues_never_overpaid', sql`${t.paid} between 0 and ${t.amount}`),
    check('fee_dues_waived_is_unpaid', sql`${t.status} <> 'waived' or ${t.paid} = 0`),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...synced(),
    studentId: uuid().notNull(),
    amount: money().notNull(),
    date: date().notNull(),
    mode: text({ enum: PAYMENT_MODES }).notNull(),
    reference: text().notNull(),
    receiptNo: text(),
    broughtForward: boolean().notNull(),
    allocations: json().$type<Payment['allocations']>().notNull(),
    balanceAfter: money().notNull(),
    heading: json().$type<Payment['heading']>().notNull(),
    voided: json().$type<Signature>(),
    createdBy: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    refers(t, t.studentId, students),
    refers(t, t.createdBy, members),
    uniqueIndex('payments_receipt_no_once').on(t.instituteId, t.receiptNo).where(isNotNull(t.receiptNo)),
    indexOn(t, t.studentId),
    indexOn(t, t.date),
    indexOn(t, t.createdAt),
    indexOn(t, t.version),
    ...listed(t.mode),
    check('payments_amount_positive', sql`${t.amount} > 0`),
    check('payments_numbered_unless_brought_forward', sql`(${t.receiptNo} is null) = ${t.broughtForward}`),
  ],
);

export const paymentAllocations = pgTable(
  'payment_allocations',
  {
    instituteId: uuid().notNull(),
    paymentId: uuid().notNull(),
    dueId: uuid().notNull(),
    amount: money().notNull(),
  },
  (t) => [
    keyOf(t, t.paymentId, t.dueId),
    refers(t, t.paymentId, payments),
    refers(t, t.dueId, dues),
    indexOn(t, t.dueId),
    check('payment_allocations_amount_positive', sql`${t.amount} > 0`),
  ],
);

export const monthTotals = pgTable(
  'month_totals',
  {
    ...synced(),
    ...ofInstitute(),
    id: text().notNull(),
    expected: money().notNull(),
    collected: money().notNull(),
    received: money().notNull(),
  },
  (t) => [keyOf(t, t.id)],
);
