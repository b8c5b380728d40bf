import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { batchForm, openBatch } from '../classes/batches';
import type { Batch } from '../classes/rows';
import {
  defineCommand,
  deriveId,
  exceeds,
  formatMoney,
  later,
  LIMITS,
  moneyField,
  monthAfter,
  monthField,
  monthOf,
  nameField,
  NO_MONEY,
  optional,
  read,
  refuse,
  says,
  subtractMoney,
  sumMoney,
  type Book,
  type Context,
  type Draft,
  type Id,
  type Money,
  type Month,
  type Reader,
} from '../core';
import { monthlyDueId } from '../fees/billing';
import { dueDateOf, issueDue, remainingOf } from '../fees/dues';
import { enterPayment } from '../fees/payments';
import { issueOpeningBalance } from '../fees/charges';
import { reduceDue } from '../fees/reductions';
import { OPEN_STATUSES, type Due } from '../fees/rows';
import { enrol } from '../people/enrolling';
import { enrolmentsIn, nameKey } from '../people/roster';
import type { Student } from '../people/rows';
import { studentForm } from '../people/students';
import { IMPORT_LIMITS } from './limits';

const { name, phone, parentName, parentPhone, parentEmail, channel, joinDate } = studentForm.shape;

/** A student in one batch, with that row's money. */
export const rosterEntry = z
  .object({
    name,
    phone,
    parentName,
    parentPhone,
    parentEmail,
    channel,
    joinDate,
    archived: z.boolean().default(false),
    /** A batch's name, in any letter case. */
    batch: optional(nameField),
    /** Null is the batch's fee. */
    fee: optional(moneyField),
    oldDues: moneyField.default(NO_MONEY),
    /** What was billed for this month, where that is not simply the fee. */
    monthDue: optional(moneyField),
    /** Towards this month. */
    paid: z.union([z.literal('all'), moneyField]).default(NO_MONEY),
    /** Unpaid instalments and months billed ahead. */
    laterDues: moneyField.default(NO_MONEY),
    billedThrough: optional(monthField),
  })
  .refine(
    (entry) => entry.channel === 'whatsapp' || entry.parentEmail !== null,
    says('emailNeeded', 'parentEmail'),
  );
export type RosterEntry = z.output<typeof rosterEntry>;

/** By `nameKey`. A running batch wins over an archived one of the same name. */
export const batchesByName = (source: Book | Reader): Map<string, Batch> =>
  new Map(
    sortBy(read(source).all('batches'), [(batch) => !batch.archived]).map((batch) => [
      nameKey(batch.name),
      batch,
    ]),
  );

export const knownStudent = (source: Book | Reader, entry: RosterEntry): Student | undefined =>
  read(source)
    .where('students', 'parentPhone', entry.parentPhone)
    .find((student) => nameKey(student.name) === nameKey(entry.name));

/** Somebody who has since left, the institute or this batch, is not brought back by an old sheet. */
export const isAlreadyHere = (
  source: Book | Reader,
  student: Student,
  entry: RosterEntry,
  batch: Batch | undefined,
): boolean =>
  student.archived ||
  entry.archived ||
  !entry.batch ||
  (batch !== undefined && enrolmentsIn(source, batch.id, student.id).length > 0);

function carryCharge(draft: Draft, studentId: Id, month: Month, amount: Money, context: Context): Due[] {
  if (!exceeds(amount, NO_MONEY)) return [];
  const id = deriveId('carried', context.id, month);
  const dueDate = dueDateOf(month);
  const label = 'Brought forward';
  return [
    issueDue(
      draft,
      { id, studentId, enrolmentId: null, kind: 'charge', label, month, amount, dueDate, payBy: dueDate },
      context,
    ),
  ];
}

/** Billing starts this month, however long ago the student joined. Gives this month's due, if there is one. */
function seat(
  draft: Draft,
  studentId: Id,
  batch: Batch,
  entry: RosterEntry,
  context: Context,
): Due | undefined {
  const billFrom = monthOf(context.today);
  const feeOverride = entry.fee === (batch.monthlyFee ?? null) ? null : entry.fee;
  const enrolment = enrol(
    draft,
    { studentId, batchId: batch.id, startDate: entry.joinDate, feeOverride, billFrom },
    context,
  );
  if (entry.billedThrough) {
    draft.put('enrolments', {
      ...enrolment,
      nextBillMonth: later(enrolment.nextBillMonth ?? '', monthAfter(entry.billedThrough)),
    });
  }
  return draft.get('dues', monthlyDueId(enrolment, billFrom));
}

function bringMoney(
  draft: Draft,
  studentId: Id,
  monthly: Due | undefined,
  entry: RosterEntry,
  context: Context,
): void {
  const thisMonth = monthOf(context.today);
  if (entry.oldDues !== NO_MONEY) issueOpeningBalance(draft, studentId, entry.oldDues, context);
  carryCharge(draft, studentId, monthAfter(thisMonth), entry.laterDues, context);

  const fee = monthly ? remainingOf(monthly) : NO_MONEY;
  const owed = entry.monthDue ?? fee;
  if (monthly && exceeds(fee, owed))
    reduceDue(draft, monthly, subtractMoney(fee, owed), { kind: 'concession' }, context);
  const dues = [
    ...(monthly ? [draft.require('dues', monthly.id)] : []),
    ...carryCharge(draft, studentId, thisMonth, subtractMoney(owed, fee), context),
  ].filter((due) => remainingOf(due) !== NO_MONEY);

  const amount = entry.paid === 'all' ? sumMoney(dues.map(remainingOf)) : entry.paid;
  if (exceeds(amount, owed)) refuse('paidMoreThanDue', 'entries', { due: formatMoney(owed) });
  if (amount === NO_MONEY) return;
  enterPayment(
    draft,
    {
      id: context.id,
      studentId,
      amount,
      date: context.today,
      mode: 'cash',
      reference: '',
      broughtForward: true,
    },
    dues,
    context,
  );
}

/** All or nothing. It queues no message, and adds nothing for a row that is already here. */
export const importRoster = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({
    batches: z.array(batchForm).max(LIMITS.batchesPerCommand, says('tooMany')),
    entries: z.array(z.unknown()).max(IMPORT_LIMITS.rows, says('tooManyRows')).pipe(z.array(rosterEntry)),
  }),
  needs: (_, { today }) => ({
    members: [{}],
    batches: [{}],
    students: [{}],
    enrolments: [{}],
    dues: [{ status: OPEN_STATUSES }, { month: { from: monthOf(today) } }],
    skips: [{}],
    monthTotals: [{}],
  }),
  run(draft, { batches: forms, entries }, context) {
    const batches = batchesByName(draft);
    for (const form of forms) {
      const key = nameKey(form.name);
      if (batches.get(key)?.archived !== false)
        batches.set(key, openBatch(draft, deriveId('batch', context.id, key), form, context.today));
    }
    entries.forEach((entry, index) => {
      // Each row acts as a command of its own, so that the ids derived from it are distinct.
      const rowContext = { ...context, id: deriveId('entry', context.id, index) };
      const batch = entry.batch ? batches.get(nameKey(entry.batch)) : undefined;
      const known = knownStudent(draft, entry);
      if (known && isAlreadyHere(draft, known, entry, batch)) return;

      const { name, phone, parentName, parentPhone, parentEmail, channel, joinDate, archived } = entry;
      const student =
        known ??
        draft.put('students', {
          id: rowContext.id,
          name,
          phone,
          parentName,
          parentPhone,
          parentEmail,
          channel,
          joinDate,
          archived,
        });
      const monthly =
        entry.batch && !archived
          ? seat(draft, student.id, batch ?? refuse('notFound', 'batches'), entry, rowContext)
          : undefined;
      bringMoney(draft, student.id, monthly, entry, rowContext);
    });
  },
});

export type Roster = z.input<typeof importRoster.payload>;

/** How many of each were added. */
export type ImportReply = Record<'students' | 'enrolments' | 'batches', number>;
