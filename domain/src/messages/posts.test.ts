import { expect, it } from 'vitest';
import { handledBundles, writeForGroup } from '..';
import { TestDesk } from './testDesk';

const homework = {
  type: 'homework',
  title: 'Optics',
  body: 'Q1 & Q2\nPage #4',
  dueDate: '2026-06-03',
} as const;

it('tells a family once, however many children and batches it has', () => {
  const desk = new TestDesk();
  const maths = desk.batch({ name: 'Maths IX' });
  desk.student('2026-06-01', [desk.physics, maths], { name: 'Diya' });
  desk.student('2026-06-01', [maths], { name: 'Tara' });
  desk.do('post.create', { ...homework, batchIds: [desk.physics, maths] });
  expect(desk.messages).toHaveLength(3);
  expect(desk.texts).toEqual([
    'Homework for Maths IX and Physics XI\nOptics\nQ1 & Q2\nPage #4\nDue on Wednesday, 3 June\n– Sunrise Classes',
  ]);
});

it("clears a batch's WhatsApp rows in one share, and leaves email and other batches", () => {
  const desk = new TestDesk({ phone: '9000000012', parentEmail: 'verma@example.com', channel: 'both' });
  const maths = desk.batch({ name: 'Maths IX' });
  desk.student('2026-06-01', [maths], { parentPhone: '9000000022' });
  const postId = desk.do('post.create', { ...homework, batchIds: [desk.physics, maths] });
  const body = writeForGroup(desk.book, desk.book.posts.get(postId)!, desk.physics);
  desk.do('post.share', { postId, batchId: desk.physics, body });
  expect(desk.withStatus('queued').map(({ to }) => to)).toEqual(['verma@example.com', '+919000000022']);
  expect(handledBundles(desk.messages)).toMatchObject([{ messages: [{ body, status: 'opened' }, { body }] }]);
});

it('follows an edit and is withdrawn by a deletion', () => {
  const desk = new TestDesk();
  const postId = desk.do('post.create', { ...homework, batchIds: [desk.physics] });
  desk.do('post.update', { postId, title: 'Waves', body: 'Q3' });
  expect(desk.texts).toEqual(['Homework for Physics XI\nWaves\nQ3\n– Sunrise Classes']);
  desk.do('post.delete', { postId });
  expect(desk.messages).toMatchObject([{ status: 'withdrawn' }]);
});

it("refuses no batch, a past date and another tutor's batch", () => {
  const desk = new TestDesk();
  const maths = desk.batch({ name: 'Maths IX' });
  const actor = desk.tutor([maths]);
  const both = { ...homework, batchIds: [desk.physics, maths] };
  expect(desk.try('post.create', { ...both, batchIds: [] }).problem).toEqual({
    code: 'postNeedsBatch',
    field: 'batchIds',
  });
  expect(desk.try('post.create', { ...both, dueDate: '2026-05-31' }).problem?.field).toBe('dueDate');
  expect(desk.try('post.create', both, { actor }).problem?.code).toBe('notFound');
  const postId = desk.do('post.create', both);
  expect(desk.try('post.delete', { postId }, { actor }).problem?.code).toBe('notFound');
  expect(desk.try('post.share', { postId, batchId: desk.physics, body: '' }, { actor }).problem?.code).toBe(
    'notFound',
  );
});
