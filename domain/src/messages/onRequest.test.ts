import { expect, it } from 'vitest';
import { TestDesk } from './testDesk';

it('writes a receipt whole, sends it again on request, and withdraws it when voided', () => {
  const desk = new TestDesk({ phone: '9000000012' });
  const receipt = { studentId: desk.ishaan, paymentId: desk.pay('500') };
  desk.do('receipt.send', receipt);
  desk.do('receipt.send', receipt);
  expect(desk.texts.map((text) => text.split('\n'))).toEqual([
    [
      'Thank you. We received ₹500 for Ishaan Verma on 1 Jun 2026 (UPI).',
      'Receipt: pending number',
      '• Physics XI, June 2026: ₹500',
      'Balance: ₹1,500',
      '– Sunrise Classes',
    ],
  ]);
  desk.sendAll();
  desk.do('receipt.send', receipt);
  expect(desk.texts).toHaveLength(1);
  desk.do('payment.void', { ...receipt, reason: 'Wrong student' });
  expect(desk.withStatus('queued')).toEqual([]);
  expect(desk.try('receipt.send', receipt).problem?.code).toBe('paymentVoided');
});

it("sends each family its own child's result, and again only when it changes", () => {
  const desk = new TestDesk();
  const [tara] = ['Tara', 'Kabir'].map((name, index) =>
    desk.student('2026-06-01', [desk.physics], { name, parentPhone: `900000002${index}` }),
  );
  const testId = desk.do('test.create', {
    batchId: desk.physics,
    title: 'Unit 1',
    date: '2026-06-01',
    maxMarks: 20,
  });
  expect(desk.try('results.send', { testId }).problem?.code).toBe('noResultsYet');
  desk.do('scores.save', { testId, scores: { [desk.ishaan]: 18, [tara!]: null } });
  desk.do('results.send', { testId });
  expect(desk.texts).toEqual([
    'Result of Ishaan Verma in Unit 1 (Physics XI, 1 Jun 2026): 18/20 (90%)\n– Sunrise Classes',
    'Result of Tara in Unit 1 (Physics XI, 1 Jun 2026): absent\n– Sunrise Classes',
  ]);
  desk.sendAll();
  desk.do('scores.save', { testId, scores: { [tara!]: 0 } });
  desk.do('results.send', { testId });
  expect(desk.texts).toEqual([expect.stringMatching(/Tara.*: 0\/20 \(0%\)/)]);
});

it("sends a typed text as typed, and keeps an owner's from tutors", () => {
  const desk = new TestDesk();
  const message = { studentId: desk.ishaan, text: 'Bring {amount} & a pen' };
  const stranger = desk.tutor([desk.batch({ name: 'Maths IX' })]);
  expect(desk.try('message.send', message, { actor: stranger }).problem?.code).toBe('notFound');
  desk.do('message.send', message);
  expect(desk.texts).toEqual([message.text]);
  desk.do('message.send', { ...message, kind: 'report' }, { actor: desk.tutor([desk.physics]) });
  expect(desk.messages).toMatchObject([{ batchId: null }, { batchId: desk.physics, kind: 'report' }]);
  desk.do('student.archive', { studentId: desk.ishaan });
  expect(desk.try('message.send', message).problem?.code).toBe('archivedGetsNoMessages');
});
