import {
  addDays,
  asSent,
  lesserMoney,
  MARKS,
  outstandingOf,
  writePassages,
  queueOf,
  rosterOn,
  type Book,
  type Day,
} from '@takhti/domain';
import { mapValues, partition, pickBy, sortBy } from 'es-toolkit';
import { selectHasBook, selectToday } from '../../app/src/store';
import { nextIdOf } from '../../app/src/store/outboxItems';
import type { Dice } from './dice';
import { untilKilled, type Phone, type World } from './world';

interface Desk {
  book: Book;
  today: Day;
  dice: Dice;
  /** A row of that table, as the phone shows it. */
  any(table: keyof Book);
}

/** What people do, how often, and whether a tutor may. Each gives a payload, or nothing if it cannot be done now. */
const WORK: Record<string, { weight: number; teaching?: true; payload(desk: Desk) }> = {
  'sheet.save': {
    weight: 10,
    teaching: true,
    payload({ book, today, dice, any }) {
      const batchId = any('batches')?.id;
      const date = dice.percent(15) ? addDays(today, -1) : today;
      const [tapped, untouched] = partition(
        rosterOn(book, batchId, date)
          .map(({ id }) => id)
          .sort(),
        () => dice.percent(50),
      );
      return (
        batchId && {
          batchId,
          date,
          marks: Object.fromEntries(tapped.map((id) => [id, dice.pick(MARKS)])),
          untouched,
        }
      );
    },
  },
  'payment.record': {
    weight: 10,
    payload({ book, today, dice, any }) {
      const studentId = any('students').id;
      const owed = outstandingOf(book, studentId);
      const amount = dice.percent(20) ? owed : lesserMoney(owed, dice.pick(['100.00', '250.50', '500.00']));
      return { studentId, amount, date: today, mode: dice.pick(['cash', 'upi']) };
    },
  },
  'payment.void': {
    weight: 2,
    payload({ any }) {
      const payment = any('payments');
      return payment && { studentId: payment.studentId, paymentId: payment.id, reason: 'Entered twice' };
    },
  },
  'charge.add': {
    weight: 2,
    payload: ({ today, any }) => ({
      studentId: any('students').id,
      label: 'Books',
      amount: '1000',
      instalments: 3,
      dueDate: today,
    }),
  },
  'student.create': {
    weight: 2,
    payload: ({ today, dice, any }) => ({
      name: `Newcomer ${dice.below(1000)}`,
      parentPhone: `91000000${10 + dice.below(90)}`,
      joinDate: today,
      batchIds: [any('batches').id],
    }),
  },
  'student.update': {
    weight: 4,
    payload: ({ dice, any }) => ({
      studentId: any('students').id,
      parentName: `Parent ${dice.below(10_000)}`,
    }),
  },
  'student.archive': {
    weight: 1,
    payload: ({ dice, any }) => dice.percent(50) && { studentId: any('students').id },
  },
  'enrolment.add': {
    weight: 1,
    payload: ({ today, any }) => ({
      batchId: any('batches').id,
      studentIds: [any('students').id],
      startDate: today,
    }),
  },
  'enrolment.move': {
    weight: 1,
    payload({ today, any }) {
      const { id, studentId } = any('enrolments');
      return { studentId, enrolmentId: id, batchId: any('batches').id, startDate: today };
    },
  },
  'class.cancel': {
    weight: 1,
    teaching: true,
    payload: ({ today, any }) => ({ batchId: any('batches')?.id, date: today }),
  },
  'test.create': {
    weight: 1,
    teaching: true,
    payload: ({ today, any }) => ({ batchId: any('batches')?.id, title: 'Quiz', date: today, maxMarks: 100 }),
  },
  'scores.save': {
    weight: 3,
    teaching: true,
    payload({ book, dice, any }) {
      const test = any('tests');
      const studentId =
        test &&
        dice.pick(
          rosterOn(book, test.batchId, test.date)
            .map(({ id }) => id)
            .sort(),
        );
      return studentId && { testId: test.id, scores: { [studentId]: dice.below(101) } };
    },
  },
  'post.create': {
    weight: 1,
    teaching: true,
    payload: ({ any }) => ({
      type: 'homework',
      batchIds: [any('batches')?.id],
      title: 'Optics',
      body: 'Exercises 1 to 10',
    }),
  },
  'post.delete': { weight: 1, teaching: true, payload: ({ any }) => ({ postId: any('posts')?.id }) },
  'message.handOver': {
    weight: 3,
    teaching: true,
    payload({ book, dice }) {
      const chat = dice.pick(sortBy(queueOf(book, false).whatsApp, ['key']));
      return chat && { status: 'sent', passages: asSent(writePassages(book, chat.messages)) };
    },
  },
};

/** Somebody saves something, going by what their phone shows. */
export async function doWork(world: World, phone: Phone): Promise<void> {
  const { dice } = world;
  const { device } = phone;
  if (device.dead || !selectHasBook(device.state)) return;
  device.client.clock.tick();
  const { book, state } = device;
  const allowed = pickBy(WORK, ({ teaching }) => teaching || state.session.member.role === 'owner');
  const type = dice.weighted(mapValues(allowed, ({ weight }) => weight));
  const any = (table) => book[table].get(dice.pick([...book[table].keys()].sort()));
  const payload = WORK[type].payload({ book, today: selectToday(state), dice, any });
  const result = payload && (await untilKilled(phone, device.client.save(type, payload)));
  if (!result?.ok) return;
  world.promised.set(result.id, { phone, type, payload });
  world.count('saved');
}

/** Somebody deals with an item under Needs attention. */
export async function attend(world: World, phone: Phone): Promise<void> {
  const { client, attention } = phone.device;
  const item = world.dice.pick(attention);
  if (!item) return;
  const { id, type, payload } = item.command;
  const retrying = world.dice.percent(70);
  if (retrying) world.attempted.add(nextIdOf(item));
  const result = await untilKilled(phone, retrying ? client.retry(id) : client.dismiss(id));
  // Killed in the middle, the app said nothing, so a dismissal may or may not have gone through.
  if (result?.ok || (!result && !retrying)) world.promised.delete(id);
  if (result?.ok && retrying) world.promised.set(nextIdOf(item), { phone, type, payload });
}
