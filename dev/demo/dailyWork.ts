import {
  addDays,
  asSent,
  deriveId,
  holidayOn,
  meetsOn,
  NO_MONEY,
  outstandingOf,
  queueOf,
  regularSessionId,
  rosterOn,
  shareOf,
  weekdayOf,
  writeForGroup,
  writePassages,
  type Batch,
  type Book,
  type Day,
  type Mark,
} from '@takhti/domain';
import type { Order } from './Staff';
import { BATCHES, cycle, STUDENTS } from './roster';

export type DemoDay = {
  book: Book;
  day: Day;
  /** Counted from the institute's first day. */
  number: number;
  daysAgo: number;
};

/** From 0 to 1, and always the same for the same words. */
const chance = (...words: (string | number)[]) => parseInt(deriveId(...words).slice(0, 8), 16) / 2 ** 32;

const habitsOf = (name: string) =>
  STUDENTS.find(({ details }) => details.name === name) ?? cycle(STUDENTS, 0);
const topicOf = (batch: Batch, dayNumber: number) =>
  cycle(BATCHES.find(({ name }) => name === batch.name)?.topics ?? [], Math.floor(dayNumber / 21));

const classesOn = ({ book, day }: DemoDay) =>
  [...book.batches.values()].filter((batch) => meetsOn(batch, day) && !holidayOn(book, batch.id, day));
const firstClassesOfWeek = (on: DemoDay) =>
  classesOn(on).filter(({ weekdays }) => weekdays[0] === weekdayOf(on.day));

export function admissions({ book, day, number }: DemoDay): Order[] {
  return STUDENTS.filter(({ joinsOnDay }) => joinsOnDay === number).map(({ details, courses }) => {
    const names = courses.map((course) => cycle(BATCHES, course).name);
    const batchIds = [...book.batches.values()]
      .filter(({ name }) => names.includes(name))
      .map(({ id }) => id);
    return ['student.create', { ...details, joinDate: day, batchIds }];
  });
}

export const departures = ({ book, number }: DemoDay): Order[] =>
  [...book.students.values()]
    .filter(({ name }) => habitsOf(name).leavesOnDay === number)
    .map(({ id }) => ['student.archive', { studentId: id }]);

export function sheets(on: DemoDay): Order[] {
  return classesOn(on).map((batch) => {
    const marks: Record<string, Mark> = {};
    const untouched: string[] = [];
    for (const { id, name } of rosterOn(on.book, batch.id, on.day)) {
      const luck = chance(name, batch.name, on.number);
      if (luck < habitsOf(name).absenceRate) marks[id] = 'absent';
      else if (luck > 0.96) marks[id] = 'late';
      else untouched.push(id);
    }
    return ['sheet.save', { batchId: batch.id, date: on.day, marks, untouched, notify: on.daysAgo <= 14 }];
  });
}

export function payments({ book, day, number, daysAgo }: DemoDay): Order[] {
  return [...book.students.values()].flatMap(({ id, name }): Order[] => {
    const { paysOn, daysBehind } = habitsOf(name);
    if (Number(day.slice(8)) !== paysOn || daysAgo < daysBehind) return [];
    const owed = outstandingOf(book, id);
    if (owed === NO_MONEY) return [];
    const luck = chance(name, 'pays', number);
    const mode = cycle(
      ['upi', 'cash', 'upi', 'cash', 'upi', 'bank', 'cheque'] as const,
      Math.floor(chance(name) * 7),
    );
    const reference = mode === 'cash' ? '' : luck.toFixed(mode === 'cheque' ? 6 : 12).slice(2);
    const amount = luck < 0.12 ? shareOf(owed, 1, 2) : owed;
    return [['payment.record', { studentId: id, amount, date: day, mode, reference }]];
  });
}

/** Every third week. */
export const tests = (on: DemoDay): Order[] =>
  (on.number % 21 >= 14 ? firstClassesOfWeek(on) : []).map((batch) => [
    'test.create',
    {
      batchId: batch.id,
      title: topicOf(batch, on.number),
      date: on.day,
      maxMarks: cycle([25, 50, 40, 20], on.number),
    },
  ]);

/** Papers come back two days after a test. */
export function scores({ book, day, number }: DemoDay): Order[] {
  return [...book.tests.values()]
    .filter(({ date }) => date === addDays(day, -2))
    .map(({ id: testId, batchId, date, maxMarks }) => {
      const session = book.sessions.get(regularSessionId(batchId, date));
      const entries = rosterOn(book, batchId, date).map(({ id, name }) => {
        const share = habitsOf(name).ability + (chance(name, 'scores', number) - 0.5) / 5;
        return [id, session?.marks[id] === 'absent' ? null : Math.round(maxMarks * share)];
      });
      return ['scores.save', { testId, scores: Object.fromEntries(entries) }];
    });
}

export function posts(on: DemoDay): Order[] {
  const homework = (on.daysAgo <= 14 ? firstClassesOfWeek(on) : []).map((batch): Order => [
    'post.create',
    {
      type: 'homework',
      batchIds: [batch.id],
      title: `${topicOf(batch, on.number)}, worksheet ${1 + (Math.floor(on.number / 7) % 3)}`,
      body: 'Do questions 1 to 12 in your notebook, with all the steps. Bring your doubts to the next class.',
      dueDate: addDays(on.day, 7),
    },
  ]);
  const meeting: Order = [
    'post.create',
    {
      type: 'notice',
      batchIds: [...on.book.batches.keys()],
      title: "Parents' meeting",
      body: "Please come next Sunday at 12:30 to talk over your child's tests and attendance.",
    },
  ];
  return on.daysAgo === 4 ? [...homework, meeting] : homework;
}

/** Posts go to each batch's group. */
export const groupShares = ({ book }: DemoDay): Order[] =>
  [...book.posts.values()]
    .filter(({ id }) =>
      [...book.messages.values()].some(
        (it) => it.sourceId === id && it.channel === 'whatsapp' && it.status === 'queued',
      ),
    )
    .flatMap((post) =>
      post.batchIds.map((batchId): Order => [
        'post.share',
        { postId: post.id, batchId, body: writeForGroup(book, post, batchId) },
      ]),
    );

/** The last few days' alerts are left waiting in the queue. */
export function handOvers({ book, daysAgo }: DemoDay): Order[] {
  const passages = queueOf(book, true).whatsApp.flatMap(({ messages }) =>
    asSent(writePassages(book, messages)),
  );
  return daysAgo > 2 && passages.length > 0 ? [['message.handOver', { status: 'sent', passages }]] : [];
}
