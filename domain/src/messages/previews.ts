import { uniq } from 'es-toolkit';
import {
  dayOf,
  Draft,
  SERVER_ACTOR,
  sumMoney,
  type Book,
  type Day,
  type Id,
  type Instant,
  type Money,
} from '../core';
import { remainingOf } from '../fees/dues';
import { instituteOf } from '../institute/settings';
import { studentsIn } from '../people/roster';
import { addressesFor, type Address } from './queueing';
import { duesToChase, remindNow } from './reminders';
import { writeText } from './texts';

/** How many phone numbers and email addresses a bulk send comes to. */
export interface Reach {
  chats: number;
  emails: number;
}

function reachOf(addresses: readonly Address[]): Reach {
  const on = (channel: Address['channel']) =>
    new Set(addresses.filter((it) => it.channel === channel).map(({ to }) => to)).size;
  return { chats: on('whatsapp'), emails: on('email') };
}

export function audienceOf(book: Book, batchIds: readonly Id[], today: Day): Reach & { students: number } {
  const { messageStudents } = instituteOf(book);
  const students = uniq(batchIds.flatMap((batchId) => studentsIn(book, batchId, today)));
  const addresses = students.flatMap((student) => addressesFor(student, 'notice', messageStudents));
  return { ...reachOf(addresses), students: students.length };
}

export interface ReminderPreview extends Reach {
  families: number;
  /** Families that owe, but have had today's reminder. */
  remindedToday: number;
  amount: Money;
  /** The first family's text, or empty with nobody to remind. */
  sample: string;
}

/** What "Remind now" would do, found by running it on a draft that is then thrown away. */
export function previewReminders(book: Book, studentIds: Id[] | undefined, now: Instant): ReminderPreview {
  const today = dayOf(now);
  const draft = new Draft(book);
  remindNow.run(draft, { studentIds }, { id: '', actor: SERVER_ACTOR, at: now, now, today });
  const queued = draft.changesTo('messages').flatMap(({ before, after }) => (!before && after) || []);

  const familiesOf = (rows: readonly { studentId: Id }[]) =>
    new Set(
      rows
        .flatMap(({ studentId }) => book.students.get(studentId) ?? [])
        .flatMap(({ archived, parentPhone }) => (archived ? [] : parentPhone)),
    ).size;
  const families = familiesOf(queued);
  return {
    ...reachOf(queued),
    families,
    remindedToday: familiesOf(duesToChase(book, studentIds, today)) - families,
    amount: sumMoney(uniq(queued.flatMap(({ sourceId }) => book.dues.get(sourceId) ?? [])).map(remainingOf)),
    sample: writeText(
      book,
      queued.filter(({ to }) => to === queued[0]?.to),
    ),
  };
}
