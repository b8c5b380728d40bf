import { describe, expect, it } from 'vitest';
import { contextOf, deriveId, leaveInstitute, mailboxOf, mergeRows, planRule, select, tutorRows } from '..';
import { TestInstitute } from '../testing/institute';

const TODAY = '2026-04-15';

it.each([
  [' Ravi.Kumar+maths@GMail.com ', 'ravikumar@gmail.com'],
  ['ravi.kumar@googlemail.com', 'ravikumar@gmail.com'],
  ['Ravi.Kumar+maths@school.in', 'ravi.kumar+maths@school.in'],
])('takes %j for the mailbox %s', (email, mailbox) => {
  expect(mailboxOf(email)).toBe(mailbox);
});

describe('an invite', () => {
  it('is refused on its field for a mailbox that is invited or a member', () => {
    const institute = new TestInstitute(TODAY);
    const invite = (email) => institute.try('member.invite', { email });
    const { id } = invite('ravi.kumar@gmail.com');
    expect(invite('RaviKumar+1@gmail.com').problem).toEqual({ code: 'alreadyInvited', field: 'email' });
    expect(invite('owner@example.com').problem).toEqual({ code: 'alreadyMember', field: 'email' });
    expect(invite('ravi').problem).toEqual({ code: 'emailInvalid', field: 'email' });

    institute.do('member.remove', { memberId: id });
    expect(invite('ravi.kumar@gmail.com').problem).toBeUndefined();
  });

  it('cannot name a batch that the institute lacks', () => {
    const invite = { email: 'ravi@example.com', batchIds: [deriveId('elsewhere')] };
    expect(new TestInstitute(TODAY).try('member.invite', invite).problem).toEqual({ code: 'notFound' });
  });
});

describe('a tutor', () => {
  it("sees a student's Physics marks and not her Maths, and follows a new assignment", () => {
    const institute = new TestInstitute(TODAY);
    const [physics, maths] = [institute.batch(), institute.batch({ name: 'Maths' })];
    institute.student(TODAY, [physics, maths]);
    institute.do('test.create', { batchId: physics, title: 'Optics', date: TODAY, maxMarks: 20 });
    institute.do('test.create', { batchId: maths, title: 'Limits', date: TODAY, maxMarks: 20 });
    const { memberId } = institute.tutor([physics]);
    const titles = () =>
      [...select(institute.book, tutorRows(memberId)).tests.values()].map((it) => it.title);

    expect(titles()).toEqual(['Optics']);
    institute.do('member.assign', { memberId, batchIds: [maths] });
    expect(titles()).toEqual(['Limits']);
  });

  it('loses their batches on removal, while the marks that they made stay', () => {
    const institute = new TestInstitute(TODAY);
    const batchId = institute.batch();
    const marks = { [institute.student(TODAY, [batchId])]: 'late' };
    const actor = institute.tutor([batchId]);
    institute.do('sheet.save', { batchId, date: TODAY, marks, untouched: [] }, { actor });
    institute.do('member.remove', actor);

    expect(institute.book.batches.get(batchId).tutorIds).toEqual([]);
    expect([...institute.book.sessions.values()]).toMatchObject([{ marks }]);
    expect(institute.try('member.assign', { ...actor, batchIds: [batchId] }).problem.code).toBe('notFound');
  });

  it.each(['member.invite', 'member.assign', 'member.remove', 'institute.update', 'institute.setMessaging'])(
    'cannot use %s',
    (type) => {
      const institute = new TestInstitute(TODAY);
      expect(institute.try(type, {}, { actor: institute.tutor([]) }).problem).toEqual({ code: 'ownersOnly' });
    },
  );
});

it('keeps the last owner until a second one has signed in', () => {
  const institute = new TestInstitute(TODAY);
  const { owner, now } = institute;
  const leave = () =>
    planRule(leaveInstitute, {}, contextOf({ id: deriveId('leave'), at: now }, owner, now)).run(
      institute.book,
    );
  const second = institute.do('member.invite', { email: 'partner@example.com', role: 'owner' });

  expect(leave().problem).toEqual({ code: 'lastOwner' });
  expect(institute.try('member.remove', owner).problem).toEqual({ code: 'lastOwner' });
  institute.book = mergeRows(institute.book, {
    members: [{ ...institute.book.members.get(second), status: 'active' }],
  });
  expect(leave().ok).toBe(true);
});
