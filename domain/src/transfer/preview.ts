import { countBy, isEqual, maxBy, pick } from 'es-toolkit';
import type { Batch } from '../classes/rows';
import {
  addTo,
  attempt,
  compareMoney,
  exceeds,
  formatMoney,
  monthOf,
  NO_MONEY,
  sumMoney,
  type Book,
  type Day,
  type Money,
  type Problem,
} from '../core';
import { proRate } from '../fees/billing';
import { nameKey } from '../people/roster';
import { readFee } from './cells';
import { batchesByName, isAlreadyHere, knownStudent, type RosterEntry } from './importRoster';
import { readLine, type Line, type Reading } from './lines';

export type NewLine = Line & Reading & { verdict: 'new' };
export type JudgedLine =
  NewLine | (Line & Reading & { verdict: 'known' }) | (Line & { verdict: 'held'; problem: Problem });

const personOf = ({ name, parentPhone }: RosterEntry) => `${parentPhone} ${nameKey(name)}`;
const batchOf = ({ batch }: RosterEntry) => nameKey(batch ?? '');
const moneyOf = (entry: RosterEntry) => pick(entry, ['fee', 'oldDues', 'monthDue', 'laterDues', 'paid']);

/** How a row stands with the earlier rows of the same student. */
function compareWith(earlier: readonly NewLine[], entry: RosterEntry): Problem | 'repeat' | null {
  for (const { entry: other, row } of earlier) {
    const addsNoBatch = !entry.batch || entry.archived || other.archived || batchOf(other) === batchOf(entry);
    if (addsNoBatch)
      return isEqual(moneyOf(other), moneyOf(entry)) && other.archived === entry.archived
        ? 'repeat'
        : { code: 'rowConflicts', values: { row } };
    // One balance written twice and two equal balances look the same.
    if (entry.oldDues !== NO_MONEY && entry.oldDues === other.oldDues)
      return { code: 'oldDuesRepeated', field: 'oldDues', values: { row } };
  }
  return null;
}

/** Gives each row its verdict against the book and against the rows above it. */
export function judgeLines(lines: readonly Line[], book: Book, today: Day): JudgedLine[] {
  const batches = batchesByName(book);
  const accepted = new Map<string, NewLine[]>();
  return lines.map((line): JudgedLine => {
    const held = (problem: Problem) => ({ ...line, verdict: 'held' as const, problem });
    const reading = readLine(line, today);
    if ('code' in reading) return held(reading);

    const { entry } = reading;
    const student = knownStudent(book, entry);
    const clash = compareWith(accepted.get(personOf(entry)) ?? [], entry);
    if (clash === 'repeat' || (student && isAlreadyHere(book, student, entry, batches.get(batchOf(entry))))) {
      return { ...line, ...reading, verdict: 'known' };
    }
    if (clash) return held(clash);
    if (student && entry.oldDues !== NO_MONEY)
      return held({ code: 'oldDuesForKnownStudent', field: 'oldDues' });
    if (!entry.batch && !entry.archived && exceeds(entry.fee ?? NO_MONEY, NO_MONEY))
      return held({ code: 'feeWithoutBatch', field: 'batch' });
    const judged = { ...line, ...reading, verdict: 'new' as const };
    addTo(accepted, personOf(entry), judged);
    return judged;
  });
}

export const isNewLine = (line: JudgedLine): line is NewLine => line.verdict === 'new';

/** A batch that the rows name and the institute lacks, with what the sheet says of it. Its times may be blank. */
export interface ProposedBatch extends Pick<
  Batch,
  'name' | 'subject' | 'weekdays' | 'startTime' | 'endTime'
> {
  key: string;
  monthlyFee: Money | null;
  students: number;
}

const WEEKDAY_NAMES = [/sun/i, /mon/i, /tue/i, /wed/i, /thu/i, /fri/i, /sat/i];

/** The fee that most of its students pay, and the higher of two that tie. The others get their own. */
function usualFee(lines: readonly NewLine[]): Money | null {
  const counts = Object.entries(
    countBy(
      lines.flatMap(({ entry }) => entry.fee ?? []),
      String,
    ),
  );
  return (
    maxBy(
      counts.sort(([a], [b]) => compareMoney(b, a)),
      ([, count]) => count,
    )?.[0] ?? null
  );
}

export function proposeBatches(lines: readonly JudgedLine[], book: Book): ProposedBatch[] {
  const batches = batchesByName(book);
  const groups = new Map<string, NewLine[]>();
  for (const line of lines.filter(isNewLine)) {
    const key = batchOf(line.entry);
    if (key && !line.entry.archived && batches.get(key)?.archived !== false) addTo(groups, key, line);
  }
  return [...groups].map(([key, members]) => {
    const { batch = '', subject = '', weekdays = '', times = '', batchFee = '' } = members[0]?.cells ?? {};
    // Only a list of days and 24-hour times are taken: "Mon-Fri" or "5-6" is left for the owner to give.
    const days = /-|to/i.test(weekdays)
      ? []
      : WEEKDAY_NAMES.flatMap((day, index) => (day.test(weekdays) ? index : []));
    const [, startTime = '', endTime = ''] = /^(\d\d:\d\d) ?[-–] ?(\d\d:\d\d)$/.exec(times) ?? [];
    const stated = attempt(() => readFee(batchFee));
    const fee = (stated.ok && stated.value) || usualFee(members);
    return {
      key,
      name: batch,
      subject,
      weekdays: days,
      startTime,
      endTime,
      monthlyFee: fee === NO_MONEY ? null : fee,
      students: members.length,
    };
  });
}

/** What a row will owe for this month, given its batch's fee. */
function monthDueOf(entry: RosterEntry, batchFee: Money | null, today: Day): Money {
  if (entry.monthDue !== null) return entry.monthDue;
  return entry.batch && !entry.archived
    ? proRate(entry.fee ?? batchFee ?? NO_MONEY, monthOf(today), entry.joinDate)
    : NO_MONEY;
}

export interface ImportTotals {
  students: number;
  families: number;
  batches: number;
  monthlyFees: Money;
  oldDues: Money;
  monthDue: Money;
  paid: Money;
}

/** Once the new batches have their fees: holds back rows that paid too much, and adds up the rest. */
export function priceLines(
  judged: readonly JudgedLine[],
  newBatches: readonly ProposedBatch[],
  book: Book,
  today: Day,
): { lines: JudgedLine[]; totals: ImportTotals } {
  const batches = new Map<string, Pick<Batch, 'monthlyFee'>>(batchesByName(book));
  for (const batch of newBatches) batches.set(batch.key, batch);
  const batchFee = (entry: RosterEntry) => batches.get(batchOf(entry))?.monthlyFee ?? null;
  const dueOf = (entry: RosterEntry) => monthDueOf(entry, batchFee(entry), today);
  const paidOf = (entry: RosterEntry) => (entry.paid === 'all' ? dueOf(entry) : entry.paid);
  const lines = judged.map((line): JudgedLine => {
    if (!isNewLine(line) || !exceeds(paidOf(line.entry), dueOf(line.entry))) return line;
    return {
      ...line,
      verdict: 'held',
      problem: { code: 'paidMoreThanDue', field: 'paid', values: { due: formatMoney(dueOf(line.entry)) } },
    };
  });
  const entries = lines.filter(isNewLine).map(({ entry }) => entry);
  const seated = entries.filter((entry) => entry.batch && !entry.archived);
  const totals = {
    students: new Set(entries.map(personOf)).size,
    families: new Set(entries.map((entry) => entry.parentPhone)).size,
    batches: new Set(seated.map(batchOf)).size,
    monthlyFees: sumMoney(seated.map((entry) => entry.fee ?? batchFee(entry) ?? NO_MONEY)),
    oldDues: sumMoney(entries.map((entry) => entry.oldDues)),
    monthDue: sumMoney(entries.map(dueOf)),
    paid: sumMoney(entries.map(paidOf)),
  };
  return { lines, totals };
}
