import {
  addDays,
  bookOf,
  EMPTY_BOOK,
  layOver,
  ledgerOf,
  mergeRows,
  monthFigures,
  monthlyDueId,
  outstandingOf,
  select,
  workingSet,
} from '@takhti/domain';
import { mapValues, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';
import { monthPlus, PaperLedger } from './paperLedger';

const FIRST_DAY = '2026-11-16';
const FEES = [2000_00, 2400_00, 1225_00, 999_50, 3100_00, 750_00];
const STUDENTS = 2;

const paise = (amount) => Number(amount.replace('.', ''));
const rupees = (amount) => (amount / 100).toFixed(2);

let api: TestServer;
beforeAll(async () => void (api = await TestServer.start()));
afterAll(() => api.stop());

/** An institute on the server, its owner's phone and the paper ledger, which all take the same steps. */
async function openInstitute() {
  api.goTo(FIRST_DAY);
  const owner = await api.owner();
  const batches = await Promise.all(
    FEES.map((fee) => owner.batch({ name: `At ${fee}`, monthlyFee: rupees(fee) })),
  );
  const students = await Promise.all(range(STUDENTS).map(() => owner.student(FIRST_DAY, [])));
  const paper = new PaperLedger(FIRST_DAY, (studentId, batchId, month) =>
    monthlyDueId({ studentId, batchId }, month),
  );
  const phone = { cache: EMPTY_BOOK, offline: EMPTY_BOOK, cursor: undefined };

  function take({ reset, rows, removed, cursor }) {
    const merged = reset ? bookOf(rows) : mergeRows(phone.cache, rows, removed);
    Object.assign(phone, { cache: select(merged, workingSet(paper.today)), cursor });
  }

  /** Says whether it was accepted, which the paper ledger must have foreseen. */
  async function send(type, payload, accepted = true, id = randomUUID()) {
    const command = owner.command(type, payload, { id });
    // Voiding is done from a receipt, online, so the phone shows only the server's answer.
    const shown =
      type !== 'payment.void' &&
      layOver(phone.cache, [command], { memberId: owner.member.id, role: 'owner' }, api.now);
    const reply = await owner.push([command], phone.cursor);
    expect(reply.verdicts[0]).toMatchObject({ ok: accepted });
    take(reply);
    phone.offline = shown || phone.cache;
    return accepted;
  }

  take(await owner.pull());

  const choose = (list, n) => list[n % list.length];
  const joined = new Set();
  const newBatch = (studentId, n) =>
    choose(
      batches.filter((id) => !joined.has(studentId + id)),
      n,
    );
  const refOf = ({ student, batch }) => ({
    studentId: student,
    enrolmentId: [...phone.cache.enrolments.values()].find(
      (it) => it.studentId === student && it.batchId === batch,
    ).id,
  });

  const steps = {
    enrol(n, size) {
      const studentId = choose(students, n);
      const batchId = newBatch(studentId, size);
      if (!batchId) return false;
      joined.add(studentId + batchId);
      const [startDate, ownFee] = [addDays(paper.today, -(size % 45)), n % 3 ? null : 500_00 + size];
      paper.enrol(studentId, batchId, ownFee ?? FEES[batches.indexOf(batchId)], startDate);
      return send('enrolment.add', {
        studentIds: [studentId],
        batchId,
        startDate,
        feeOverride: ownFee && rupees(ownFee),
      });
    },
    pay(n, size) {
      const [id, studentId] = [randomUUID(), choose(students, n)];
      const amount = size % 4 ? size : paper.balance(studentId) + (n % 3 ? 0 : 1) || 1;
      const payment = { studentId, amount: rupees(amount), date: paper.today, mode: 'cash' };
      return send('payment.record', payment, paper.pay(id, studentId, amount), id);
    },
    void(n) {
      const receipt = choose(paper.receipts, n);
      if (!receipt) return false;
      paper.void(receipt);
      return send('payment.void', { studentId: receipt.student, paymentId: receipt.id, reason: 'Mistake' });
    },
    concede(n, size) {
      const line = choose(
        students.flatMap((id) => paper.open(id)),
        n,
      );
      if (!line) return false;
      const amount = size % 5 ? Math.ceil(size / 3) : line.amount - line.paid;
      const concession = {
        studentId: line.student,
        dueId: line.id,
        amount: rupees(amount),
        reason: 'Sibling',
      };
      return send('due.concede', concession, paper.concede(line, amount));
    },
    move(n, size) {
      const seat = choose(paper.seats, n);
      const batchId = seat && newBatch(seat.student, size);
      if (!batchId) return false;
      joined.add(seat.student + batchId);
      paper.move(seat, batchId, FEES[batches.indexOf(batchId)]);
      return send('enrolment.move', { ...refOf(seat), batchId, startDate: paper.today });
    },
    leave(n) {
      const seat = choose(paper.seats, n);
      if (!seat) return false;
      paper.leave(seat);
      return send('enrolment.end', { ...refOf(seat), endDate: paper.today });
    },
    billAhead(n, size) {
      const [studentId, through] = [choose(students, n), monthPlus(paper.month, 1 + (size % 3))];
      for (const seat of paper.seats) if (seat.student === studentId) paper.bill(seat, through);
      return send('dues.billAhead', { studentId, through });
    },
    wait(_, size) {
      api.goTo((paper.today = addDays(paper.today, 1 + (size % 40))));
      for (const seat of paper.seats) paper.bill(seat);
      return send('dues.generate', {});
    },
  };
  return { owner, students, paper, phone, steps };
}

async function expectAgreement({ owner, students, paper, phone }) {
  const book = await api.book(owner);
  for (const id of students) {
    expect(paise(outstandingOf(book, id))).toBe(paper.balance(id));
    expect(paise(ledgerOf(book, id).at(-1)?.balance ?? '0')).toBe(paper.balance(id));
    expect(paise(outstandingOf(phone.offline, id))).toBe(paper.balance(id));
  }

  const live = [...book.payments.values()].filter(({ voided }) => !voided);
  for (const { amount, allocations } of live)
    expect(sumBy(allocations, (it) => paise(it.amount))).toBe(paise(amount));
  const allocations = live.flatMap((payment) => payment.allocations);
  for (const due of book.dues.values()) {
    expect(sumBy(allocations, (it) => (it.dueId === due.id ? paise(it.amount) : 0))).toBe(paise(due.paid));
    expect(paise(due.paid)).toBeLessThanOrEqual(due.status === 'waived' ? 0 : paise(due.amount));
  }

  for (const month of new Set([paper.month, ...paper.lines.map((line) => line.month)])) {
    const figures = monthFigures(book, month);
    expect(mapValues(figures, paise)).toEqual(paper.figures(month));
    expect(monthFigures(phone.cache, month)).toEqual(figures);
    expect(monthFigures(phone.offline, month)).toEqual(figures);
  }
}

it(
  'agrees with a paper ledger, on the server and on the phone, after every random step',
  { timeout: 180_000 },
  async () => {
    const kinds = 'enrol enrol pay pay pay void concede move move leave billAhead wait'.split(' ');
    const step = fc.noBias(
      fc.tuple(fc.constantFrom(...kinds), fc.nat(999), fc.integer({ min: 1, max: 4000_00 })),
    );
    const taken = new Set();

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 50 }), async (story) => {
        const institute = await openInstitute();
        for (const [kind, n, size] of story) {
          institute.paper.clock++;
          api.now += 1000;
          if (await institute.steps[kind](n, size)) taken.add(kind);
          await expectAgreement(institute);
        }
      }),
      { seed: Number(process.env.SEED ?? 3), numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true },
    );
    expect(taken).toEqual(new Set(kinds));
  },
);
