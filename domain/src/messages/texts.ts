import { groupBy, sortBy, uniq } from 'es-toolkit';
import { summariseScores } from '../assessments/scores';
import type { Test } from '../assessments/rows';
import { dayOf, formatDay, read, type Book, type Id, type Language, type Reader } from '../core';
import { instituteOf } from '../institute/settings';
import { MESSAGE_WORDS } from './defaultTemplates';
import { receiptValues, reminderValues } from './feeValues';
import { listInWords } from './listInWords';
import { WORDINGS, type Message, type Post } from './rows';
import { fillTemplate, templateText, type PlaceholderValues } from './templates';

export type SomeMessages = [Message, ...Message[]];

/** One paragraph of what an address is sent, and the rows that it speaks for. */
export interface Passage {
  messages: SomeMessages;
  text: string;
}

export const groupMessages = (messages: readonly Message[], keyOf: (message: Message) => string) =>
  Object.values(groupBy(messages, keyOf)) as SomeMessages[];

/** Absences come first. */
export const urgencyOf = ({ wording }: Message): number => WORDINGS.indexOf(wording);

type PostContent = Omit<Post, 'id' | 'batchIds' | 'createdBy'>;

const postValues = (post: PostContent, language: Language): PlaceholderValues => ({
  title: post.title,
  body: post.body,
  date: formatDay(dayOf(post.createdAt), language, 'long'),
  due: post.dueDate ? formatDay(post.dueDate, language, 'long') : '',
});

function resultValues(test: Test, studentId: Id, language: Language): PlaceholderValues {
  const { scored, outOf, percent, taken } = summariseScores([test], studentId);
  return {
    title: test.title,
    date: formatDay(test.date, language),
    marks: taken ? `${scored}/${outOf} (${percent}%)` : MESSAGE_WORDS[language].absent,
  };
}

function writePassage(rows: Reader, messages: SomeMessages): string {
  const [{ wording, sourceId, studentId, date, mark, typed }] = messages;
  if (wording === 'custom') return typed ?? '';

  const { name, language } = instituteOf(rows);
  const students = uniq(messages.flatMap((it) => rows.get('students', it.studentId) ?? []));
  const batches = messages.flatMap(({ batchId }) => (batchId && rows.get('batches', batchId)) || []);
  const namesOf = (named: { name: string }[]) => listInWords(named.map((it) => it.name).sort(), language);
  const template = templateText(rows, wording);
  const fill = (values: PlaceholderValues = {}, text = template) =>
    fillTemplate(text, {
      institute: name,
      student: namesOf(students),
      batch: namesOf(batches),
      date: formatDay(date, language, 'long'),
      ...values,
    });

  switch (wording) {
    case 'reminder': {
      const dues = uniq(messages.flatMap((it) => rows.get('dues', it.sourceId) ?? []));
      const { values, itemised } = reminderValues(rows, students, dues);
      return fill(values, itemised && !template.includes('{details}') ? `${template}\n{details}` : template);
    }
    case 'receipt': {
      const payment = rows.get('payments', sourceId);
      return fill(payment && receiptValues(payment, language));
    }
    case 'notice':
    case 'homework': {
      const post = rows.get('posts', sourceId);
      return fill(post && postValues(post, language));
    }
    case 'result': {
      const test = rows.get('tests', sourceId);
      return fill(test && resultValues(test, studentId, language));
    }
    default:
      return fill({ mark: mark ? MESSAGE_WORDS[language][mark] : '' });
  }
}

/** A family's reminders make one passage, and so does a post that reaches siblings. */
function passageKey({ id, wording, sourceId }: Message): string {
  if (wording === 'reminder') return wording;
  return wording === 'notice' || wording === 'homework' ? sourceId : id;
}

/** Writes one address's waiting messages afresh from their sources. */
export function writePassages(source: Book | Reader, messages: readonly Message[]): Passage[] {
  const ordered = sortBy(messages, [urgencyOf, 'date', 'createdAt', 'id']);
  return groupMessages(ordered, passageKey).map((group) => ({
    messages: group,
    text: writePassage(read(source), group),
  }));
}

/** A closing line that the texts share, such as the institute's name, is said once at the end. */
export function joinTexts(texts: readonly string[]): string {
  const closing = `\n${texts.at(-1)?.split('\n').at(-1)}`;
  return texts
    .map((text, index) =>
      index < texts.length - 1 && text.endsWith(closing) ? text.slice(0, -closing.length).trimEnd() : text,
    )
    .join('\n\n');
}

export const writeText = (source: Book | Reader, messages: readonly Message[]): string =>
  joinTexts(writePassages(source, messages).map(({ text }) => text));

/** A post as it goes to a batch's group chat. */
export function writeForGroup(source: Book | Reader, post: PostContent, batchId: Id): string {
  const { name, language } = instituteOf(source);
  return fillTemplate(templateText(source, post.type), {
    institute: name,
    student: MESSAGE_WORDS[language].students,
    batch: read(source).get('batches', batchId)?.name ?? '',
    ...postValues(post, language),
  });
}
