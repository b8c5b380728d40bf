import {
  bookOf,
  dayOf,
  formatReceiptNo,
  monthOf,
  select,
  sumMoney,
  TABLES,
  workingSet,
  type Book,
} from '@takhti/domain';
import { groupBy, pick } from 'es-toolkit';
import assert from 'node:assert/strict';
import { idOf } from '../../app/src/store';
import { OUTBOX_PREFIX } from '../../app/src/store/outbox';
import { nextIdOf } from '../../app/src/store/outboxItems';
import type { World } from './world';

const accepted = ({ arrivals }: World, type: string) =>
  [...arrivals.values()].filter(({ command, verdict }) => verdict.ok && command.type === type);

/** Whatever the app called saved was accepted, or is on show with its reason. */
export function checkNothingLost({ promised, arrivals, crashes }: World): void {
  assert.deepEqual(crashes, [], 'Crashed: the server answered with a 5xx');
  for (const { command, verdict } of arrivals.values()) {
    assert.notEqual(verdict.problem?.code, 'commandFailed', `Crashed: ${JSON.stringify(command)}`);
  }
  for (const [id, { phone, type }] of promised) {
    const shown = phone.device.attention.map(idOf);
    // The app may have been killed just as it sent a refused item again.
    const accountedFor = (it) =>
      arrivals.has(it) &&
      (arrivals.get(it).verdict.ok || shown.includes(it) || accountedFor(nextIdOf({ command: { id: it } })));
    assert(accountedFor(id), `Lost: ${type} ${id}, saved by ${phone.email}`);
  }
}

/** The server has each accepted payment once, as it was entered, and no other. */
export function checkPayments(world: World, { payments }: Book): void {
  const expected = accepted(world, 'payment.record');
  for (const id of payments.keys()) {
    assert(world.attempted.has(id), `Doubled: nobody entered payment ${id}`);
    assert(
      world.arrivals.get(id).verdict.ok,
      `Doubled: payment ${id} was refused, and then recorded on a repeat`,
    );
  }
  for (const { command, verdict } of expected) {
    const entered = world.promised.get(command.id)?.payload ?? command.payload;
    const recorded = pick(payments.get(command.id) ?? {}, [...Object.keys(entered), 'receiptNo']);
    assert.deepEqual(
      recorded,
      { ...entered, receiptNo: verdict.receiptNo },
      `Lost: payment ${command.id} is not as entered`,
    );
  }
  for (const [year, list] of Object.entries(
    groupBy([...payments.values()], ({ date }) => date.slice(0, 4)),
  )) {
    const numbers = list.map((_, index) => formatReceiptNo(Number(year), index + 1));
    assert.deepEqual(
      list.map(({ receiptNo }) => receiptNo).sort(),
      numbers,
      'Receipt numbers have a gap or a repeat',
    );
  }
}

export function checkMoneyAddsUp({ payments, dues, monthTotals }: Book): void {
  const total = (rows, field = 'amount') => sumMoney(rows.map((row) => row[field]));
  const live = [...payments.values()].filter(({ voided }) => !voided);
  const allocations = live.flatMap((payment) => payment.allocations);
  for (const payment of live)
    assert.equal(total(payment.allocations), payment.amount, `Payment ${payment.id} is not all allocated`);
  for (const due of dues.values()) {
    assert.equal(
      due.paid,
      total(allocations.filter(({ dueId }) => dueId === due.id)),
      `Due ${due.id} disagrees with its payments`,
    );
    assert(Number(due.paid) <= Number(due.amount), `Due ${due.id} is overpaid`);
  }
  assert.equal(
    total([...monthTotals.values()], 'received'),
    total(live),
    'The months do not add up to the payments',
  );
  for (const { id: month, ...figures } of monthTotals.values()) {
    const billed = [...dues.values()].filter((due) => due.month === month && due.status !== 'waived');
    const received = total(live.filter(({ date }) => monthOf(date) === month));
    assert.deepEqual(
      figures,
      { expected: total(billed), collected: total(billed, 'paid'), received },
      `${month} does not add up`,
    );
  }
}

/** Each student's mark is the one chosen last, and an untouched student has one too. */
export function checkMarks(world: World, { sessions }: Book): void {
  const latest = new Map<string, { mark: string; at: number }>();
  for (const { command, at: arrivedAt } of accepted(world, 'sheet.save')) {
    const { batchId, date, marks, untouched } = command.payload;
    const note = (studentId, mark, at) => {
      const key = `${batchId}/${date}/${studentId}`;
      if (at >= (latest.get(key)?.at ?? 0)) latest.set(key, { mark, at });
    };
    for (const [studentId, mark] of Object.entries(marks))
      note(studentId, mark, Math.min(command.at, arrivedAt));
    for (const studentId of untouched) note(studentId, 'present', 0);
  }
  const stored = new Map(
    [...sessions.values()].flatMap(({ batchId, date, marks }) =>
      Object.entries(marks).map(([studentId, mark]) => [`${batchId}/${date}/${studentId}`, mark]),
    ),
  );
  const leavers = ['student.archive', 'enrolment.move']
    .flatMap((type) => accepted(world, type))
    .map(({ command }) => command.payload.studentId);
  for (const [key, { mark, at }] of latest) {
    const offRoster = !at && !stored.has(key) && leavers.some((id) => key.endsWith(id));
    if (!offRoster)
      assert.equal(stored.get(key), mark, `Lost: the mark for ${key} is ${stored.get(key)}, not ${mark}`);
  }
}

/** Where the last edit to arrive wins, a repeat of an earlier one has not undone it. */
export function checkEdits(world: World, { students, tests }: Book): void {
  const parents = new Map(
    accepted(world, 'student.update').map(({ command: { payload } }) => [
      payload.studentId,
      payload.parentName,
    ]),
  );
  for (const [id, name] of parents)
    assert.equal(students.get(id).parentName, name, `Doubled: an old edit of student ${id} came back`);
  for (const [id, saves] of Object.entries(
    groupBy(accepted(world, 'scores.save'), ({ command }) => command.payload.testId),
  )) {
    const scores = Object.assign({}, ...saves.map(({ command }) => command.payload.scores));
    assert.deepEqual(tests.get(id).scores, scores, `Doubled: old scores of test ${id} came back`);
  }
}

/** Each phone shows what a new phone would be sent, and has nothing left to send. */
export async function checkPhonesAgree({ phones, server, now }: World): Promise<void> {
  const current = (book: Book) => select(book, workingSet(dayOf(now)));
  for (const { email, device } of phones) {
    const fresh = current(bookOf((await (await server.signIn(email)).pull()).rows));
    const shown = current(device.book);
    for (const table of TABLES) {
      for (const id of new Set([...fresh[table].keys(), ...shown[table].keys()])) {
        const [held, sent] = [shown[table].get(id), fresh[table].get(id)];
        assert.deepEqual(
          held,
          sent,
          `Diverged: in ${table}, ${email} has ${JSON.stringify(held)} and the server ${JSON.stringify(sent)}`,
        );
      }
    }
    const stored = [...device.disk.items.keys()].filter((key) => key.startsWith(OUTBOX_PREFIX));
    assert.deepEqual(
      [device.unsynced, stored.length],
      [0, device.attention.length],
      `${email} has items left over`,
    );
  }
}
