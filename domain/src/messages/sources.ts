import { teaches } from '../classes/access';
import {
  among,
  read,
  type Actor,
  type Book,
  type Clause,
  type Id,
  type Reader,
  type Selection,
} from '../core';
import { isOpen } from '../fees/dues';
import { contactOf } from './queueing';
import { TEACHING_KINDS, type Message } from './rows';

/** Messages with whom and what they are about. */
export function messageRows(...messages: Clause<'messages'>[]): Selection {
  const sources = [{ id: among('messages', 'sourceId') }];
  return {
    messages,
    students: [{ id: among('messages', 'studentId') }],
    batches: [{ id: among('messages', 'batchId') }],
    sessions: sources,
    dues: sources,
    payments: sources,
    posts: sources,
    tests: sources,
  };
}

/** Those of these messages that the actor may touch. Any other is passed over like an id that does not exist. */
export const ownMessages = (rows: Reader, ids: readonly Id[], actor: Actor): Message[] =>
  ids
    .flatMap((id) => rows.get('messages', id) ?? [])
    .filter(
      ({ kind, batchId }) =>
        actor.role === 'owner' ||
        (TEACHING_KINDS.includes(kind) && batchId !== null && teaches(actor, rows.get('batches', batchId))),
    );

/** Whether there is still somebody to tell, and this is still the thing to tell them. */
export function isStillTrue(source: Book | Reader, message: Message): boolean {
  const rows = read(source);
  const { wording, sourceId, studentId } = message;
  const student = rows.get('students', studentId);
  if (!student || !contactOf(student, message)) return false;
  switch (wording) {
    case 'custom':
      return true;
    case 'reminder': {
      const due = rows.get('dues', sourceId);
      return due !== undefined && isOpen(due);
    }
    case 'receipt':
      return rows.get('payments', sourceId)?.voided === null;
    case 'notice':
    case 'homework':
      return rows.get('posts', sourceId) !== undefined;
    case 'result':
      return rows.get('tests', sourceId)?.scores[studentId] !== undefined;
    default: {
      // A phone holds no old sheets. The server, which does, has the last word.
      const session = rows.get('sessions', sourceId);
      return !session || (session.status === 'held' && session.marks[studentId] === message.mark);
    }
  }
}
