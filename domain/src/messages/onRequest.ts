import { z } from 'zod';
import { requireTest, testRows } from '../assessments/tests';
import { teaches } from '../classes/access';
import { among, bodyField, combine, defineCommand, filled, idField, refuse, type Id } from '../core';
import type { Student } from '../people/rows';
import { lastHeard } from './alerts';
import {
  addressesFor,
  isWaiting,
  messagesAbout,
  newMessage,
  PARENT_WHATSAPP,
  queueMessages,
  withdraw,
} from './queueing';
import { writeText } from './texts';

const requireReachable = (student: Student): Student =>
  student.archived ? refuse('archivedGetsNoMessages') : student;

/** A phone may not hold a receipt's earlier sendings, so each is numbered from its command and not by counting. */
const revisionFrom = (commandId: Id) => 1 + parseInt(commandId.slice(-7), 16);

export const sendReceipt = defineCommand({
  access: 'owner',
  offline: true,
  payload: z.object({ studentId: idField, paymentId: idField }),
  needs: ({ studentId, paymentId }) => ({
    students: [{ id: [studentId] }],
    payments: [{ id: [paymentId] }],
    messages: [{ sourceId: [paymentId] }],
  }),
  run(draft, { studentId, paymentId }, context) {
    const payment = draft.require('payments', paymentId);
    if (payment.studentId !== studentId) refuse('notFound');
    if (payment.voided) refuse('paymentVoided');
    const { parentPhone } = requireReachable(draft.require('students', studentId));
    const message = newMessage(
      studentId,
      { kind: 'receipt', wording: 'receipt', sourceId: paymentId, revision: revisionFrom(context.id) },
      { ...PARENT_WHATSAPP, to: parentPhone },
      context,
    );
    if (draft.get('messages', message.id)) return;
    withdraw(draft, messagesAbout(draft, paymentId, studentId, PARENT_WHATSAPP));
    draft.put('messages', message);
  },
});

/** Each family hears its own child's marks, and hears again only if they have changed. */
export const sendResults = defineCommand({
  access: 'teaching',
  offline: true,
  payload: z.object({ testId: idField }),
  needs: (test) =>
    combine(testRows(test), {
      students: [{ id: among('enrolments', 'studentId') }],
      templates: [{ id: ['result'] }],
    }),
  run(draft, { testId }, context) {
    const { batchId, scores } = requireTest(draft, testId, context.actor);
    if (!Object.keys(scores).length) refuse('noResultsYet');
    for (const student of Object.keys(scores).flatMap((id) => draft.get('students', id) ?? [])) {
      for (const address of addressesFor(student, 'result', false)) {
        const thread = messagesAbout(draft, testId, student.id, address);
        const heard = lastHeard(thread);
        const revision = heard ? heard.revision + 1 : 0;
        const topic = { kind: 'report', wording: 'result', sourceId: testId, batchId, revision } as const;
        const message = newMessage(student.id, topic, address, context);
        const known = thread.some(isWaiting) || (heard && heard.body === writeText(draft, [message]));
        if (!known) draft.put('messages', message);
      }
    }
  },
});

export const messageForm = z.object({
  studentId: idField,
  text: filled(bodyField),
  kind: z.enum(['notice', 'report']).default('notice'),
});

export const sendMessage = defineCommand({
  access: 'teaching',
  offline: true,
  payload: messageForm,
  needs: ({ studentId }, { id }) => ({
    students: [{ id: [studentId] }],
    enrolments: [{ studentId: [studentId] }],
    batches: [{ id: among('enrolments', 'batchId') }],
    messages: [{ sourceId: [id] }],
  }),
  run(draft, { studentId, text, kind }, context) {
    const { id, actor } = context;
    const student = draft.require('students', studentId);
    const [taught] = draft
      .where('enrolments', 'studentId', studentId)
      .map(({ batchId }) => batchId)
      .filter((batchId) => teaches(actor, draft.get('batches', batchId)))
      .sort();
    // What an owner types may speak of fees or of other batches, so no tutor sees it.
    const batchId = actor.role === 'owner' ? null : (taught ?? refuse('notFound'));
    const topic = { kind, wording: 'custom', sourceId: id, batchId, typed: text } as const;
    queueMessages(draft, requireReachable(student), topic, context);
  },
});
