import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { defineCommand, idsField, LIMITS, type Context, type Draft } from '../core';
import { updateAlert } from './alerts';
import { handledNow } from './handOver';
import {
  contactOf,
  hasGone,
  isWaiting,
  messagesAbout,
  newMessage,
  PARENT_WHATSAPP,
  UNSENT,
  withdraw,
} from './queueing';
import type { Message } from './rows';
import { isStillTrue, messageRows, ownMessages } from './sources';

const some = idsField(LIMITS.messagesPerCommand);

/** With their sources and students, by which the other messages about the same things are found. */
export const namingMessages = (messages: readonly Message[]) => ({
  ids: messages.map(({ id }) => id),
  sourceIds: uniq(messages.map(({ sourceId }) => sourceId)),
  studentIds: uniq(messages.map(({ studentId }) => studentId)),
});

const queueAction = (act: (draft: Draft, message: Message, context: Context) => void) =>
  defineCommand({
    access: 'teaching',
    offline: true,
    payload: z.object({ ids: some, sourceIds: some, studentIds: some }),
    needs: ({ sourceIds, studentIds }) => messageRows({ sourceId: sourceIds, studentId: studentIds }),
    run(draft, { ids }, context) {
      for (const { id } of ownMessages(draft, ids, context.actor))
        act(draft, draft.require('messages', id), context);
    },
  });

export const discardMessages = queueAction((draft, message, context) => {
  if (isWaiting(message)) draft.put('messages', { ...message, status: 'discarded', ...handledNow(context) });
});

/** Only a hand-over can fail unseen. An email that the mail server took has gone. */
export const canPutBack = (message: Message): boolean =>
  message.status === 'discarded' || (hasGone(message) && message.channel === 'whatsapp');

/** A message that did not go waits again if it is still true, and is withdrawn if not. */
export const putBack = queueAction((draft, message, context) => {
  if (!canPutBack(message)) return;
  const student = draft.require('students', message.studentId);
  const unsent = draft.put('messages', {
    ...message,
    ...UNSENT,
    to: contactOf(student, message) ?? message.to,
  });

  const session = draft.get('sessions', message.sourceId);
  if (session) return updateAlert(draft, session, student, message, true, context);
  const superseded = messagesAbout(draft, message.sourceId, student.id, message).some(
    (other) => other.createdAt > message.createdAt && (isWaiting(other) || hasGone(other)),
  );
  if (superseded || !isStillTrue(draft, message)) withdraw(draft, [unsent]);
});

export const retryEmail = queueAction((draft, message, { at }) => {
  if (message.status === 'failed') draft.put('messages', { ...message, ...UNSENT, sendAfter: at });
});

/** A parent who has had the same message on WhatsApp is not told twice. */
export const switchToWhatsApp = queueAction((draft, email, context) => {
  if (email.channel !== 'email' || !isWaiting(email)) return;
  withdraw(draft, [email]);
  const { kind, wording, sourceId, studentId, batchId, date, mark, typed, revision } = email;
  const student = draft.require('students', studentId);
  const session = draft.get('sessions', sourceId);
  const thread = messagesAbout(draft, sourceId, studentId, PARENT_WHATSAPP);
  if (session && thread.some(hasGone))
    return updateAlert(draft, session, student, PARENT_WHATSAPP, true, context);
  if (thread.some((it) => hasGone(it) && it.revision === revision) || thread.some(isWaiting)) return;

  const topic = { kind, wording, sourceId, batchId, date, mark, typed, revision };
  draft.put(
    'messages',
    newMessage(studentId, topic, { ...PARENT_WHATSAPP, to: student.parentPhone }, context),
  );
});
