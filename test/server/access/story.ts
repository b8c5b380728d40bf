import {
  applyChanges,
  bookOf,
  deriveId,
  instantOf,
  mergeRows,
  monthlyDueId,
  newInstitute,
  newInstituteForm,
  planCommand,
  regularSessionId,
  type CommandType,
  type Id,
  type Message,
  type PayloadOf,
} from '@takhti/domain';

/** A Wednesday, on which both batches meet. */
export const TODAY = '2026-04-15';
export const CANCELLED_DAY = '2026-04-20';
export const TIMETABLE = { weekdays: [1, 3], startTime: '17:00', endTime: '18:00' };
export const STAFF = ['owner', 'partner', 'assigned', 'unassigned', 'removed'] as const;

const NOW = instantOf(TODAY, '17:00');

/**
 * An institute with one of everything, told in memory. Every text carries the institute's `name` and its
 * batch's subject, and every id derives from the name, so that a leak shows in any answer.
 */
export function tellStory(name: string) {
  const memberId = (who: (typeof STAFF)[number]) => deriveId(name, who);
  let book = bookOf({
    institutes: [newInstitute(deriveId(name), newInstituteForm.parse({ name }), NOW)],
    members: STAFF.map((who) => ({
      id: memberId(who),
      email: `${who}@${name.toLowerCase()}.example.com`,
      name: who,
      role: who === 'owner' || who === 'partner' ? 'owner' : 'tutor',
      status: 'active',
    })),
  });
  let sent = 0;

  function act<Type extends CommandType>(type: Type, payload: PayloadOf<Type>): Id {
    const id = deriveId(name, sent++);
    const outcome = planCommand(
      { id, type, at: NOW, payload },
      { memberId: memberId('owner'), role: 'owner' },
      NOW,
    ).run(book);
    if (!outcome.ok) throw new Error(`${type} was refused: ${JSON.stringify(outcome.problem)}`);
    book = applyChanges(book, outcome.changes);
    return id;
  }

  const messageAbout = (sourceId: Id, channel: Message['channel'] = 'whatsapp') =>
    [...book.messages.values()].find((it) => it.sourceId === sourceId && it.channel === channel)!;

  function runBatch(subject: string, tutorIds: Id[]) {
    const text = (what: string) => `${name} ${subject} ${what}`;
    const batchId = act('batch.create', { name: text('batch'), ...TIMETABLE, tutorIds });
    const studentId = act('student.create', {
      name: text('student'),
      parentPhone: '9000000011',
      parentEmail: 'parent@example.com',
      channel: 'both',
      joinDate: '2026-04-01',
      batchIds: [batchId],
    });
    const saveId = act('sheet.save', {
      batchId,
      date: TODAY,
      marks: { [studentId]: 'absent' },
      untouched: [],
    });
    act('class.cancel', { batchId, date: CANCELLED_DAY });
    const testId = act('test.create', { batchId, title: text('test'), date: TODAY, maxMarks: 20 });
    act('scores.save', { testId, scores: { [studentId]: 17.5 } });
    const postId = act('post.create', {
      type: 'homework',
      batchIds: [batchId],
      title: text('post'),
      body: 'Read',
    });
    const sentId = messageAbout(postId).id;
    act('message.handOver', { status: 'sent', passages: [{ ids: [sentId], body: text('sent') }] });
    const failed = {
      ...messageAbout(postId, 'email'),
      status: 'failed',
      attempts: 3,
      error: 'refused',
    } as const;
    book = mergeRows(book, { messages: [failed] });
    const sessionId = regularSessionId(batchId, TODAY);
    return {
      batchId,
      studentId,
      enrolmentId: [...book.enrolments.values()].find((it) => it.studentId === studentId)!.id,
      sessionId,
      saveId,
      testId,
      postId,
      noticeId: act('post.create', {
        type: 'notice',
        batchIds: [batchId],
        title: text('notice'),
        body: 'Note',
      }),
      alertId: messageAbout(sessionId).id,
      sentId,
      failedEmailId: failed.id,
      holidayId: act('holiday.add', {
        batchId,
        from: '2026-05-01',
        to: '2026-05-02',
        reason: text('holiday'),
      }),
    };
  }

  const physics = runBatch('Physics', [memberId('assigned'), memberId('removed')]);
  const maths = runBatch('Maths', [memberId('unassigned')]);
  const { batchId, studentId, enrolmentId } = physics;
  const sharedStudentId = act('student.create', {
    name: `${name} student of both`,
    parentPhone: '9000000022',
    joinDate: '2026-04-01',
    batchIds: [batchId, maths.batchId],
  });
  for (const { testId } of [physics, maths])
    act('scores.save', { testId, scores: { [sharedStudentId]: null } });
  const archivedStudentId = act('student.create', {
    name: `${name} leaver`,
    parentPhone: '9000000033',
    joinDate: TODAY,
  });
  act('student.archive', { studentId: archivedStudentId });
  const archivedBatchId = act('batch.create', { name: `${name} old batch`, ...TIMETABLE });
  act('batch.archive', { batchId: archivedBatchId });
  act('member.remove', { memberId: memberId('removed') });
  const withoutFees = book;

  // From here on, nothing may show to a tutor.
  act('batch.update', { batchId, ...book.batches.get(batchId)!, timetableFrom: null, monthlyFee: '2000' });
  act('fee.setOwn', { studentId, enrolmentId, feeOverride: '1800' });
  act('dues.billAhead', { studentId, through: '2026-05' });
  act('charge.add', { studentId, label: 'Books', amount: '900', dueDate: '2026-04-02' });
  act('charge.add', { studentId: sharedStudentId, label: 'Books', amount: '900', dueDate: '2026-04-02' });
  const paymentId = act('payment.record', { studentId, amount: '300.50', date: TODAY, mode: 'cash' });
  act('receipt.send', { studentId, paymentId });
  act('reminders.send', { studentIds: [studentId] });
  act('template.save', { id: 'reminder', text: 'Please pay {amount}.' });
  act('institute.update', { name, city: '', address: '', upiId: 'fees@bank' });
  act('institute.setMessaging', { reminderHour: 8, remindDaysBefore: [1, 5] });
  const skipId = act('month.skip', { month: '2026-07', reason: 'Summer' });
  const mistake = act('month.skip', { batchId, month: '2026-08', reason: 'Mistake' });
  const beforeDeletion = book;
  act('month.unskip', { skipId: mistake, month: '2026-08' });

  return {
    name,
    memberId,
    /** The states that it passes through. The first has no trace of fees. */
    books: [withoutFees, beforeDeletion, book],
    maths,
    ids: {
      ...physics,
      otherBatchId: maths.batchId,
      sharedStudentId,
      archivedStudentId,
      archivedBatchId,
      tutorId: memberId('unassigned'),
      dueId: monthlyDueId(physics, '2026-05'),
      paymentId,
      receiptId: messageAbout(paymentId).id,
      skipId,
    },
  };
}

export type Story = ReturnType<typeof tellStory>;
/** Unless its name says otherwise, each belongs to the assigned tutor's batch, Physics. */
export type Ids = Story['ids'];

export const OURS = tellStory('Sunrise');
export const THEIRS = tellStory('Moonlight');
