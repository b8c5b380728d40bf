import { pick } from 'es-toolkit';
import { z } from 'zod';
import { teaches } from '../classes/access';
import { MARKS } from '../classes/rows';
import {
  among,
  defineCommand,
  idField,
  idsField,
  LIMITS,
  says,
  textField,
  type Context,
  type Draft,
  type Selection,
} from '../core';
import { alertTopic, lastHeard, updateAlert } from './alerts';
import { contactOf, hasGone, messagesAbout, newMessage } from './queueing';
import { GONE_STATUSES, RECIPIENTS, type Message } from './rows';
import { ownMessages } from './sources';
import type { Passage } from './texts';

export const sentTextField = textField(LIMITS.sentTextLength, 'sentTextTooLong');

const MOST_CORRECTIONS = 1000;

/** Enough to make the row, which the server never did if a newer mark had reached it first. */
const toldAlert = z.object({
  sourceId: idField,
  studentId: idField,
  recipient: z.enum(RECIPIENTS),
  revision: z.int().min(0).max(MOST_CORRECTIONS),
  mark: z.enum(MARKS),
});

/** Each row keeps only its own passage, as a tutor may read an alert that went with a fee reminder. */
export const sentPassages = z
  .array(
    z.object({ ids: idsField(LIMITS.messagesPerCommand), body: sentTextField, alert: toldAlert.optional() }),
  )
  .refine(
    (passages) =>
      passages.reduce((rows, { ids }) => rows + (ids.length || 1), 0) <= LIMITS.messagesPerCommand,
    says('tooMany'),
  );
export type SentPassage = z.output<typeof sentPassages>[number];

export const asSent = (passages: readonly Passage[]): SentPassage[] =>
  passages.map(({ messages, text }) => {
    const [first] = messages;
    const told = pick(first, ['sourceId', 'studentId', 'recipient', 'revision']);
    return {
      ids: messages.map(({ id }) => id),
      body: text,
      ...(first.mark && { alert: { ...told, mark: first.mark } }),
    };
  });

export const handledNow = ({ actor, at }: Context) => ({ handledBy: actor.memberId, handledAt: at });

type Departure = Pick<Message, 'channel' | 'status' | 'body' | 'error' | 'handledBy' | 'handledAt'>;

function recordAlert(
  draft: Draft,
  told: z.output<typeof toldAlert>,
  departure: Departure,
  context: Context,
): void {
  const session = draft.get('sessions', told.sourceId);
  const student = draft.get('students', told.studentId);
  if (!student || !session?.marks[student.id]) return;
  if (!teaches(context.actor, draft.get('batches', session.batchId))) return;

  const route = { recipient: told.recipient, channel: departure.channel };
  const thread = messagesAbout(draft, session.id, student.id, route);
  const heard = lastHeard(thread);
  // Two phones can each hand over their own mark. The family believes whichever came last.
  const overtaken = heard !== undefined && heard.revision >= told.revision;
  if (overtaken && (heard.mark === told.mark || context.at <= (heard.handledAt ?? 0))) return;

  const revision = overtaken ? heard.revision + 1 : told.revision;
  const existing = thread.find((it) => it.revision === revision);
  const to = existing?.to ?? contactOf(student, route);
  const wording = told.revision ? 'correction' : told.mark;
  if (!to || wording === 'present') return;
  const topic = { ...alertTopic(session), mark: told.mark, wording, revision } as const;
  const message = existing ?? newMessage(student.id, topic, { ...route, to }, context);
  draft.put('messages', { ...message, ...topic, ...departure });
  updateAlert(draft, session, student, route, true, context);
}

export function sentRows(passages: SentPassage[]): Selection {
  const alerts = passages.flatMap(({ alert }) => alert ?? []);
  const sourceId = alerts.map((alert) => alert.sourceId);
  const studentId = alerts.map((alert) => alert.studentId);
  return {
    messages: [{ id: passages.flatMap(({ ids }) => ids) }, { sourceId, studentId }],
    sessions: [{ id: sourceId }],
    students: [{ id: studentId }],
    batches: [{ id: among('messages', 'batchId') }, { id: among('sessions', 'batchId') }],
  };
}

/** What has gone is recorded even if it was withdrawn meanwhile, and a mark that has since changed is corrected. */
export function recordSent(
  draft: Draft,
  passages: SentPassage[],
  way: Pick<Message, 'channel' | 'status'>,
  context: Context,
): void {
  for (const { ids, body, alert } of passages) {
    const departure = { ...way, body, error: null, ...handledNow(context) };
    if (alert && draft.get('sessions', alert.sourceId)) {
      recordAlert(draft, alert, departure, context);
      continue;
    }
    for (const message of ownMessages(draft, ids, context.actor)) {
      if (message.channel === way.channel && !hasGone(message))
        draft.put('messages', { ...message, ...departure });
    }
  }
}

/** WhatsApp makes a message `sent`. The SMS composer and the clipboard make it `opened`. */
export const handOver = defineCommand({
  access: 'teaching',
  offline: true,
  payload: z.object({ status: z.enum(GONE_STATUSES), passages: sentPassages }),
  needs: ({ passages }) => sentRows(passages),
  run: (draft, { status, passages }, context) =>
    recordSent(draft, passages, { channel: 'whatsapp', status }, context),
});
