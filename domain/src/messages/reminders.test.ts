import { describe, expect, it } from 'vitest';
import {
  applyChanges,
  contextOf,
  deriveId,
  eachDay,
  instituteOf,
  planRule,
  reminderRoundAt,
  scheduledReminders,
  select,
  SERVER_ACTOR,
} from '..';
import { TestDesk } from './testDesk';

function runRound(desk: TestDesk, day: string, time = '10:00') {
  desk.goTo(day, time);
  const round = reminderRoundAt(instituteOf(desk.book), desk.now);
  if (!round) return;
  const plan = planRule(
    scheduledReminders,
    round,
    contextOf({ id: deriveId('job'), at: desk.now }, SERVER_ACTOR, desk.now),
  );
  const outcome = plan.run(select(desk.book, plan.needs));
  if (outcome.ok) desk.book = applyChanges(desk.book, outcome.changes);
}

describe('scheduled reminders', () => {
  it('come at the hour on the chosen days, and a newer one supersedes an unsent one', () => {
    const desk = new TestDesk({ phone: '9000000012' });
    runRound(desk, '2026-06-07', '09:59');
    expect(desk.messages).toEqual([]);
    for (const day of eachDay('2026-06-07', '2026-06-30'))
      for (const time of ['10:00', '23:59']) runRound(desk, day, time);
    expect(desk.messages).toMatchObject([
      { date: '2026-06-07', status: 'withdrawn', recipient: 'parent', batchId: null },
      { date: '2026-06-13', status: 'queued', kind: 'fee_reminder' },
    ]);
  });

  it('come once a day for a due, even after a discard or a hand-over of an older one', () => {
    const desk = new TestDesk();
    runRound(desk, '2026-06-07');
    const waiting = desk.book;
    desk.act('message.discard', desk.messages);
    runRound(desk, '2026-06-07', '11:00');
    desk.do('reminders.send', { studentIds: [desk.ishaan] });
    expect(desk.texts).toEqual([]);

    desk.book = waiting;
    desk.goTo('2026-06-13', '09:00');
    desk.sendAll();
    runRound(desk, '2026-06-13');
    expect(desk.texts).toEqual([]);
  });

  it('leave out a student admitted after the hour, and give a late joiner seven days', () => {
    const desk = new TestDesk();
    desk.pay('2000');
    desk.goTo('2026-06-07', '15:00');
    const sameDay = desk.student('2026-06-07', [desk.physics], { name: 'Tara' });
    runRound(desk, '2026-06-07', '16:00');
    desk.pay('1600', sameDay);
    desk.goTo('2026-06-16');
    desk.student('2026-06-16', [desk.physics], { name: 'Kabir' });
    for (const day of eachDay('2026-06-17', '2026-06-30')) runRound(desk, day);
    expect(desk.messages.map(({ date }) => date)).toEqual(['2026-06-20', '2026-06-26']);
  });
});

describe('a waiting reminder', () => {
  it('asks for what remains, and is withdrawn by payment', () => {
    const desk = new TestDesk();
    runRound(desk, '2026-06-07');
    desk.pay('500');
    expect(desk.texts).toEqual([
      'Dear parent, a fee of ₹1,500 is pending for Ishaan Verma. Due date: 10 Jun 2026.\n• Physics XI, June 2026: ₹1,500\n– Sunrise Classes',
    ]);
    desk.pay('1500');
    runRound(desk, '2026-06-13');
    expect(desk.messages).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('is one text for a family, with each child, older dues, the total and the UPI ID', () => {
    const desk = new TestDesk();
    desk.do('institute.update', { name: 'Sunrise Classes', city: '', address: '', upiId: 'sunrise@upi' });
    desk.pay('1300');
    desk.goTo('2026-07-01');
    desk.do('dues.generate', {});
    desk.student('2026-07-01', [desk.batch({ name: 'Maths IX', monthlyFee: '1200' })], {
      name: 'Diya Verma',
    });
    runRound(desk, '2026-07-07');
    expect(desk.withStatus('queued')).toHaveLength(2);
    expect(desk.texts.map((text) => text.split('\n'))).toEqual([
      [
        'Dear parent, a fee of ₹3,200 is pending for Diya Verma and Ishaan Verma. Due date: 10 Jul 2026.',
        '• Diya Verma (Maths IX, July 2026): ₹1,200',
        '• Ishaan Verma (Physics XI, July 2026): ₹2,000',
        '• Older dues: ₹700',
        'Total: ₹3,900',
        'You can pay by UPI to sunrise@upi',
        '– Sunrise Classes',
      ],
    ]);
    desk.do('template.save', { id: 'reminder', text: 'Please pay {amount}.' });
    expect(desk.texts[0]).toMatch(/^Please pay ₹3,200\.\n• Diya[^]*Total: ₹3,900$/);
  });

  it('is not put back once it is paid or superseded', () => {
    const desk = new TestDesk();
    runRound(desk, '2026-06-07');
    desk.sendAll();
    const [sent, first] = [desk.book, desk.messages];
    runRound(desk, '2026-06-13');
    desk.act('message.putBack', first);
    expect(desk.withStatus('queued')).toMatchObject([{ date: '2026-06-13' }]);
    desk.book = sent;
    desk.pay('2000');
    desk.act('message.putBack', first);
    expect(desk.messages).toMatchObject([{ status: 'withdrawn' }]);
  });
});

it('reminds everyone who is overdue, and nobody else, on request', () => {
  const desk = new TestDesk();
  const left = desk.student('2026-06-01', [desk.physics], { parentPhone: '9000000022' });
  desk.do('student.archive', { studentId: left });
  desk.goTo('2026-06-10');
  desk.do('reminders.send', {});
  expect(desk.messages).toEqual([]);
  desk.goTo('2026-06-11');
  desk.do('reminders.send', {});
  expect(desk.messages).toMatchObject([{ studentId: desk.ishaan }]);
});
