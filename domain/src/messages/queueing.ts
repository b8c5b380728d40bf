import { deriveId, type Context, type Draft, type Id } from '../core';
import { instituteOf } from '../institute/settings';
import type { Student } from '../people/rows';
import type { Message, Wording } from './rows';

export type Address = Pick<Message, 'recipient' | 'channel' | 'to'>;

/** What a message is about. */
export type Topic = Pick<Message, 'kind' | 'wording' | 'sourceId'> &
  Partial<Pick<Message, 'batchId' | 'revision' | 'date' | 'mark' | 'typed' | 'sendAfter'>>;

const ALSO_FOR_STUDENTS: Wording[] = ['absent', 'late', 'correction', 'notice', 'homework'];

export const isWaiting = ({ status }: Message): boolean => status === 'queued' || status === 'failed';
export const hasGone = ({ status }: Message): boolean => status === 'sent' || status === 'opened';

/** Where a recipient is reached on a channel today, if anywhere. */
function contactOf(student: Student, { recipient, channel }: Omit<Address, 'to'>): string | null {
  if (student.archived) return null;
  if (channel === 'email') return student.parentEmail;
  if (recipient === 'parent') return student.parentPhone;
  return student.phone === student.parentPhone ? null : student.phone;
}

export function addressesFor(student: Student, wording: Wording, messageStudents: boolean): Address[] {
  const routes: Omit<Address, 'to'>[] = [];
  if (student.channel !== 'email') routes.push({ recipient: 'parent', channel: 'whatsapp' });
  if (student.channel !== 'whatsapp') routes.push({ recipient: 'parent', channel: 'email' });
  if (messageStudents && ALSO_FOR_STUDENTS.includes(wording))
    routes.push({ recipient: 'student', channel: 'whatsapp' });
  return routes.flatMap((route) => {
    const to = contactOf(student, route);
    return to ? { ...route, to } : [];
  });
}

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
    body: null,
    status: 'queued',
    attempts: 0,
    error: null,
    createdAt: at,
    handledBy: null,
    handledAt: null,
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

export const withdrawAbout = (draft: Draft, sourceId: Id): void =>
  withdraw(draft, draft.where('messages', 'sourceId', sourceId));

/** Waiting messages follow a corrected contact, and are withdrawn when there is nobody left to reach. */
export function readdress(draft: Draft, student: Student): void {
  for (const message of draft.where('messages', 'studentId', student.id).filter(isWaiting)) {
    const to = contactOf(student, message);
    if (to) draft.put('messages', { ...message, to });
    else withdraw(draft, [message]);
  }
}
