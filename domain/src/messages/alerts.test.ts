import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ALERT_HOLD_MS, instantOf, MARKS, MINUTE_MS } from '..';
import { TestDesk } from './testDesk';

const ABSENT =
  'Ishaan Verma was absent from Physics XI on Monday, 1 June. Please let us know if all is well.\n– Sunrise Classes';
const at = (time: string) => ({ at: instantOf('2026-06-01', time) });
const correction = (mark: string) =>
  expect.stringContaining(`Correction: Ishaan Verma was ${mark} for Physics XI`);

describe('an unsent alert', () => {
  it('is replaced when the mark changes, and withdrawn by Present', () => {
    const desk = new TestDesk();
    desk.mark('absent');
    expect(desk.texts).toEqual([ABSENT]);
    desk.mark('late');
    expect(desk.texts).toEqual([
      'Ishaan Verma came late to Physics XI on Monday, 1 June.\n– Sunrise Classes',
    ]);
    desk.mark('present');
    expect(desk.messages).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('has one row for each recipient and channel, and the email waits half an hour', () => {
    const desk = new TestDesk({ phone: '9000000012', parentEmail: 'verma@example.com', channel: 'both' });
    desk.mark('absent');
    expect(desk.messages.map(({ to, sendAfter }) => [to, sendAfter - desk.now])).toEqual([
      ['+919000000011', 0],
      ['verma@example.com', ALERT_HOLD_MS],
      ['+919000000012', 0],
    ]);
  });

  it('obeys the toggles', () => {
    const desk = new TestDesk({ phone: '9000000012' });
    desk.do('institute.setMessaging', { alertLate: false, messageStudents: false });
    desk.mark('late');
    expect(desk.texts).toEqual([]);
    desk.mark('absent');
    expect(desk.withStatus('queued')).toMatchObject([{ recipient: 'parent' }]);
  });

  it('follows a corrected number, and is withdrawn by archiving or cancelling', () => {
    const desk = new TestDesk();
    desk.mark('absent');
    desk.do('student.update', { studentId: desk.ishaan, parentPhone: '9000000099' });
    expect(desk.messages).toMatchObject([{ to: '+919000000099', status: 'queued' }]);
    const waiting = desk.book;
    desk.do('student.archive', { studentId: desk.ishaan });
    expect(desk.messages).toMatchObject([{ status: 'withdrawn' }]);
    desk.book = waiting;
    desk.do('class.cancel', { batchId: desk.physics, date: '2026-06-01' });
    expect(desk.messages).toMatchObject([{ status: 'withdrawn' }]);
  });
});

describe('an alert that has gone', () => {
  it('keeps its text and gets one correction, however often the mark then changes', () => {
    const desk = new TestDesk();
    desk.mark('absent');
    desk.sendAll();
    desk.mark('late');
    desk.mark('present');
    expect(desk.withStatus('sent')).toMatchObject([
      { body: ABSENT, handledBy: desk.owner.memberId, handledAt: desk.now },
    ]);
    expect(desk.texts).toEqual([correction('present')]);
    desk.mark('absent');
    expect(desk.texts).toEqual([]);
  });

  it('takes its correction with it when it turns out not to have gone', () => {
    const desk = new TestDesk();
    desk.mark('absent');
    desk.sendAll();
    desk.mark('present');
    desk.act('message.putBack', desk.withStatus('sent'));
    expect(desk.messages).toMatchObject([{ status: 'withdrawn' }, { status: 'withdrawn' }]);
  });

  it('is corrected even if the family has since chosen email', () => {
    const desk = new TestDesk();
    desk.mark('absent');
    desk.sendAll();
    desk.do('student.update', { studentId: desk.ishaan, channel: 'email', parentEmail: 'verma@example.com' });
    desk.mark('present');
    expect(desk.texts).toEqual([correction('present')]);
  });
});

describe('an alert handed over offline', () => {
  const phone = new TestDesk();
  phone.mark('absent');

  function afterSyncing(meanwhile: (server: TestDesk) => void, handedAt = '17:06') {
    const server = new TestDesk();
    server.goTo('2026-06-01', '19:00');
    meanwhile(server);
    server.mark('absent', at('17:05'));
    server.sendAll(at(handedAt), phone.book);
    const once = server.book;
    server.sendAll(at(handedAt), phone.book);
    expect(server.book).toBe(once);
    return server;
  }

  it('is the row that the server makes', () => {
    expect(afterSyncing(() => {}).messages).toMatchObject([{ id: phone.messages[0]!.id, status: 'sent' }]);
  });

  it.each(['present', 'late'] as const)('is corrected once when a newer mark of %s came first', (mark) => {
    const server = afterSyncing((it) => it.mark(mark, at('17:40')));
    expect(server.withStatus('sent')).toMatchObject([{ mark: 'absent', wording: 'absent', body: ABSENT }]);
    expect(server.texts).toEqual([correction(mark)]);
  });

  it('is corrected only if it reached the family after the newer alert did', () => {
    const sendLate = (server: TestDesk) => {
      server.mark('late', at('17:40'));
      server.sendAll(at('17:41'));
    };
    expect(afterSyncing(sendLate, '17:06').texts).toEqual([]);
    expect(afterSyncing(sendLate, '17:50').texts).toEqual([correction('late')]);
  });
});

it('leaves a family with the true mark, whatever is marked, sent and put back', () => {
  const steps = fc.array(fc.constantFrom(...MARKS, 'send', 'put back'), { maxLength: 12 });
  fc.assert(
    fc.property(steps, (story) => {
      const desk = new TestDesk();
      let mark = 'present';
      for (const step of [...story, 'send'] as const) {
        desk.now += MINUTE_MS;
        if (step === 'send') desk.sendAll();
        else if (step === 'put back') desk.act('message.putBack', desk.withStatus('sent').slice(-1));
        else desk.mark((mark = step));
        expect(desk.withStatus('queued').length).toBeLessThan(2);
      }
      const heard = ['present', ...desk.withStatus('sent').map((message) => message.mark)];
      expect(heard.at(-1)).toBe(mark);
      expect(heard.filter((told, index) => told === heard[index - 1])).toEqual([]);
    }),
    { seed: 5, numRuns: 150 },
  );
});
