import type { Id } from '@takhti/domain';
import { command } from '../row';

const CONTENT = { title: 'Chapter 4', body: 'Questions 1 to 10', dueDate: '2026-04-22' };
const quiet = { quiet: true };

const naming = (id: Id, sourceId: Id, studentId: Id) => ({
  ids: [id],
  sourceIds: [sourceId],
  studentIds: [studentId],
});

export const rows = [
  command('post.create', 'teacher', ({ batchId }) => ({ type: 'homework', batchIds: [batchId], ...CONTENT })),
  command('post.update', 'teacher', ({ postId }) => ({ postId, ...CONTENT })),
  command('post.delete', 'teacher', ({ postId }) => ({ postId })),
  command('post.share', 'teacher', ({ noticeId, batchId }) => ({
    postId: noticeId,
    batchId,
    body: 'Shared',
  })),
  command('message.send', 'teacher', ({ studentId }) => ({ studentId, text: 'Please call' })),
  command('results.send', 'teacher', ({ testId }) => ({ testId })),
  command(
    'message.handOver',
    'teacher',
    ({ alertId, sessionId, studentId }) => ({
      status: 'sent',
      passages: [
        {
          ids: [alertId],
          body: 'Absent',
          alert: { sourceId: sessionId, studentId, recipient: 'parent', revision: 0, mark: 'absent' },
        },
      ],
    }),
    quiet,
  ),
  command(
    'message.handOver',
    'owner',
    ({ receiptId }) => ({ status: 'opened', passages: [{ ids: [receiptId], body: 'Paid' }] }),
    quiet,
  ),
  command('message.discard', 'teacher', (ids) => naming(ids.alertId, ids.sessionId, ids.studentId), quiet),
  command('message.discard', 'owner', (ids) => naming(ids.receiptId, ids.paymentId, ids.studentId), quiet),
  command('message.putBack', 'teacher', (ids) => naming(ids.sentId, ids.postId, ids.studentId), quiet),
  command('email.retry', 'teacher', (ids) => naming(ids.failedEmailId, ids.postId, ids.studentId), quiet),
  command(
    'email.toWhatsApp',
    'teacher',
    (ids) => naming(ids.failedEmailId, ids.postId, ids.studentId),
    quiet,
  ),
  command('receipt.send', 'owner', ({ studentId, paymentId }) => ({ studentId, paymentId })),
  command('reminders.send', 'owner', ({ sharedStudentId }) => ({ studentIds: [sharedStudentId] })),
  command('template.save', 'owner', () => ({ id: 'absent', text: '{student} was away on {date}.' })),
];
