import { deriveId, type Context, type Draft, type Id, type Reader } from '../core';
import { instituteOf } from '../institute/settings';
import type { Student } from '../people/rows';
import type { Message, Wording } from './rows';

export type Route = Pick<Message, 'recipient' | 'channel'>;
export type Address = Route & Pick<Message, 'to'>;

export const PARENT_WHATSAPP: Route = { recipient: 'parent', channel: 'whatsapp' };

/** What a message is about. */
export type Topic = Pick<Message, 'kind' | 'wording' | 'sourceId'> &
  Partial<Pick<Message, 'batchId' | 'revision' | 'date' | 'mark' | 'typed' | 'sendAfter'>>;

const ALSO_FOR_STUDENTS: Wording[] = ['absent', 'late', 'correction', 'notice', 'homework'];

export const isWaiting = ({ status }: Message): boolean => status === 'queued' || status === 'failed';
export const hasGone = ({ status }: Message): boolean => status === 'sent' || status === 'opened';

export const sameRoute = (a: Route, b: Route): boolean =>
  a.recipient === b.recipient && a.channel === b.channel;

/** Every message to a student's family about one thing, or only those by one route. */
export const messagesAbout = (rows: Reader, sourceId: Id, studentId: Id, route?: Route): Message[] =>
  rows
    .where('messages', 'sourceId', sourceId)
    .filter((message) => message.studentId === studentId && (!route || sameRoute(message, route)));

/** Where a recipient is reached on a channel today, if anywhere. */
export function contactOf(student: Student, { recipient, channel }: Route): string | null {
  if (student.archived) return null;
  if (channel === 'email') return student.parentEmail;
  if (recipient === 'parent') return student.parentPhone;
  return student.phone === student.parentPhone ? null : student.phone;
}

export function routesFor(student: Student, wording: Wording, messageStudents: boolean): Route[] {
  const routes: Route[] = [];
  if (student.channel !== 'email') routes.push(PARENT_WHATSAPP);
  if (student.channel !== 'whatsapp') routes.push({ recipient: 'parent', channel: 'email' });
  if (messageStudents && ALSO_FOR_STUDENTS.includes(wording))
    routes.push({ recipient: 'student', channel: 'whatsapp' });
  return routes;
}

export const addressesFor = (student: Student, wording: Wording, messageStudents: boolean): Address[] =>
  routesFor(student, wording, messageStudents).flatMap((route) => {
    const to = contactOf(student, route);
    return to ? { ...route, to } : [];
  });

export const UNSENT = {
  body: null,
  status: 'queued',
  attempts: 0,
  error: null,
  handledBy: null,
  handledAt: null,
} as const satisfies Partial<Message>;

/** Its id is derived, so a message handed over offline is the row that the server makes, and nobody hears twice. */
export function newMessage(studentId: Id, topic: Topic, address: Address, { at, today }: Context): Message {
  const { sourceId, revision = 0 } = topic;
  return {
    id: deriveId('message', sourceId, studentId, address.recipient, address.channel, revision),
    studentId,
    batchId: null,
    revision,
    date: today,
    mark: null,
    typed: null,
    sendAfter: at,
    ...topic,
    ...address,
    ...UNSENT,
    createdAt: at,
  };
}

/** One row for each recipient and channel. A row that already exists is left as it is. */
export function queueMessages(
  draft: Draft,
  student: Student,
  topic: Topic,
  context: Context,
  only?: Message['channel'],
): void {
  for (const address of addressesFor(student, topic.wording, instituteOf(draft).messageStudents)) {
    if (only && address.channel !== only) continue;
    const message = newMessage(student.id, topic, address, context);
    if (!draft.get('messages', message.id)) draft.put('messages', message);
  }
}

export function withdraw(draft: Draft, messages: readonly Message[]): void {
  for (const message of messages.filter(isWaiting))
    draft.put('messages', { ...message, status: 'withdrawn' });
}

/** A phone chooses the id of what it creates, so the id alone could also be a due's. */
export const withdrawAbout = (draft: Draft, kind: Message['kind'], sourceId: Id): void =>
  withdraw(
    draft,
    draft.where('messages', 'sourceId', sourceId).filter((message) => message.kind === kind),
  );

/** Waiting messages follow a corrected contact, and are withdrawn when there is nobody left to reach. */
export function readdress(draft: Draft, student: Student): void {
  for (const message of draft.where('messages', 'studentId', student.id).filter(isWaiting)) {
    const to = contactOf(student, message);
    if (!to) withdraw(draft, [message]);
    else if (to !== message.to) draft.put('messages', { ...message, ...UNSENT, to });
  }
}
