import { expect, it } from 'vitest';
import { queueOf, sentText } from '..';
import { TestDesk } from './testDesk';

it('bundles by number with absences first, and signs once', () => {
  const desk = new TestDesk();
  const tara = desk.student('2026-06-01', [desk.physics], { name: 'Tara', parentPhone: '9000000022' });
  desk.do('post.create', { type: 'notice', batchIds: [desk.physics], title: 'Test', body: 'On Friday.' });
  desk.goTo('2026-06-01', '17:30');
  desk.mark('absent', {}, tara);
  expect(desk.texts).toEqual([
    'Tara was absent from Physics XI on Monday, 1 June. Please let us know if all is well.\n\nNotice for Physics XI\nTest\nOn Friday.\n– Sunrise Classes',
    'Notice for Physics XI\nTest\nOn Friday.\n– Sunrise Classes',
  ]);
});

it('keeps the fees out of an alert that went with a reminder', () => {
  const desk = new TestDesk();
  desk.mark('absent');
  desk.do('reminders.send', { studentIds: [desk.ishaan] });
  const [whole] = desk.texts;
  desk.sendAll();
  expect(desk.messages.map(({ body }) => body?.includes('₹'))).toEqual([false, true]);
  expect(sentText(desk.messages)).toBe(whole);
});

it("passes over fee messages and other batches' for a tutor, as it does unknown ones", () => {
  const desk = new TestDesk({ channel: 'both', parentEmail: 'verma@example.com' });
  const [own, stranger] = [desk.tutor([desk.physics]), desk.tutor([desk.batch({ name: 'Maths IX' })])];
  const tryEverything = (actor: typeof own) => {
    const before = desk.book;
    desk.sendAll({ actor });
    for (const type of ['message.discard', 'message.putBack', 'email.retry', 'email.toWhatsApp'] as const)
      desk.act(type, desk.messages, { actor });
    expect(desk.book).toBe(before);
  };
  desk.do('reminders.send', { studentIds: [desk.ishaan] });
  tryEverything(own);
  desk.sendAll();
  tryEverything(own);
  desk.mark('absent');
  tryEverything(stranger);
  desk.sendAll({ actor: own });
  expect(desk.withStatus('sent')).toMatchObject([{ kind: 'fee_reminder' }, { handledBy: own.memberId }]);
});

it('puts a discarded or sent message back', () => {
  const desk = new TestDesk();
  desk.mark('absent');
  const waiting = desk.messages;
  desk.act('message.discard', waiting);
  expect(desk.texts).toEqual([]);
  desk.act('message.putBack', waiting);
  desk.sendAll();
  desk.act('message.putBack', waiting);
  expect(desk.messages).toEqual(waiting);
});

it('offers WhatsApp for an email that no server will take, and corrects it there', () => {
  const desk = new TestDesk({ channel: 'email', parentEmail: 'verma@example.com' });
  desk.mark('absent');
  expect(queueOf(desk.book, true)).toMatchObject({ stuck: [], mailing: [{ key: 'verma@example.com' }] });
  desk.act('email.toWhatsApp', queueOf(desk.book, false).stuck[0]!.messages);
  expect(queueOf(desk.book, false)).toMatchObject({ stuck: [], whatsApp: [{ key: '+919000000011' }] });
  desk.sendAll();
  desk.mark('present');
  expect(desk.withStatus('queued')).toMatchObject([{ wording: 'correction', channel: 'whatsapp' }]);
});

it('does not repeat on WhatsApp what went there already', () => {
  const desk = new TestDesk({ channel: 'both', parentEmail: 'verma@example.com' });
  desk.mark('absent');
  desk.do('reminders.send', { studentIds: [desk.ishaan] });
  desk.sendAll();
  desk.act('email.toWhatsApp', desk.withStatus('queued'));
  expect(desk.withStatus('queued')).toEqual([]);
});
