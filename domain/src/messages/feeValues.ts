import { sortBy, uniq } from 'es-toolkit';
import {
  formatDay,
  formatMoney,
  formatMonth,
  sumMoney,
  type Language,
  type Money,
  type Reader,
} from '../core';
import { openDuesOf, remainingOf } from '../fees/dues';
import type { Due, Payment } from '../fees/rows';
import { instituteOf } from '../institute/settings';
import type { Student } from '../people/rows';
import { MESSAGE_WORDS } from './defaultTemplates';
import { listInWords } from './listInWords';
import type { PlaceholderValues } from './templates';

type Billed = Pick<Due, 'kind' | 'label' | 'month'>;

function describeDue({ kind, label, month }: Billed, language: Language): string {
  if (kind === 'opening') return MESSAGE_WORDS[language].opening;
  return kind === 'monthly' ? `${label}, ${formatMonth(month, language)}` : label;
}

const labelsOf = (dues: Billed[], language: Language) =>
  listInWords(
    dues.map(({ label }) => label),
    language,
  );
const item = (name: string, amount: Money) => `• ${name}: ${formatMoney(amount)}`;
const owedOn = (dues: Due[]) => sumMoney(dues.map(remainingOf));

/** What else the family owes from before the last of these dues, a sibling's arrears included. */
function olderDues(rows: Reader, students: Student[], dues: Due[]): Due[] {
  return uniq(students.map(({ parentPhone }) => parentPhone))
    .flatMap((phone) => rows.where('students', 'parentPhone', phone))
    .flatMap((student) => (student.archived ? [] : openDuesOf(rows, student.id)))
    .filter(
      (other) => dues.every(({ id }) => id !== other.id) && dues.some(({ payBy }) => other.payBy < payBy),
    );
}

/** `itemised` says that the amount alone would not tell the family all that it owes. */
export function reminderValues(
  rows: Reader,
  students: Student[],
  reminded: Due[],
): { values: PlaceholderValues; itemised: boolean } {
  const { language, upiId } = instituteOf(rows);
  const words = MESSAGE_WORDS[language];
  const nameOn = (due: Due) => rows.get('students', due.studentId)?.name ?? '';
  const dues = sortBy(reminded, [nameOn, 'payBy', 'label']);
  const older = olderDues(rows, students, dues);

  const lines = dues.map((due) => {
    const what = describeDue(due, language);
    return item(students.length > 1 ? `${nameOn(due)} (${what})` : what, remainingOf(due));
  });
  if (older.length) lines.push(item(words.olderDues, owedOn(older)));
  const itemised = lines.length > 1;
  if (itemised) lines.push(`${words.total}: ${formatMoney(owedOn([...dues, ...older]))}`);

  // Only by the last of their dates is the whole amount due.
  const payBy = dues
    .map((due) => due.payBy)
    .sort()
    .at(-1);
  const values = {
    amount: formatMoney(owedOn(dues)),
    due: payBy ? formatDay(payBy, language) : '',
    batch: labelsOf(dues, language),
    details: lines.join('\n'),
    upi: upiId ?? '',
  };
  return { values, itemised };
}

export function receiptValues(payment: Payment, language: Language): PlaceholderValues {
  const words = MESSAGE_WORDS[language];
  return {
    amount: formatMoney(payment.amount),
    date: formatDay(payment.date, language),
    mode: [words[payment.mode], payment.reference].filter(Boolean).join(', '),
    receipt: payment.receiptNo ?? (payment.broughtForward ? '' : words.pendingNumber),
    batch: labelsOf(payment.allocations, language),
    details: payment.allocations.map((it) => item(describeDue(it, language), it.amount)).join('\n'),
    balance: formatMoney(payment.balanceAfter),
  };
}
