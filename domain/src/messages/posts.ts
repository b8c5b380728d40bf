import { z } from 'zod';
import { requireRunning, requireTaught } from '../classes/access';
import {
  among,
  bodyField,
  dayField,
  dayOf,
  defineCommand,
  filled,
  idField,
  idsField,
  LIMITS,
  lineField,
  optional,
  refuse,
  says,
  type Actor,
  type Context,
  type Day,
  type Draft,
  type Id,
  type Selection,
} from '../core';
import { studentsIn } from '../people/roster';
import { handledNow, sentTextField } from './handOver';
import { isWaiting, queueMessages, withdrawAbout } from './queueing';
import { POST_TYPES, WAITING_STATUSES, type Post } from './rows';
import { ownMessages } from './sources';

const content = z.object({ title: filled(lineField), body: filled(bodyField), dueDate: optional(dayField) });

export const postForm = content.extend({
  type: z.enum(POST_TYPES),
  batchIds: idsField(LIMITS.batchesPerCommand).min(1, says('postNeedsBatch')),
});

const postRows = ({ postId }: { postId: Id }): Selection => ({
  posts: [{ id: [postId] }],
  batches: [{ id: among('posts', 'batchIds') }],
  messages: [{ sourceId: [postId], status: WAITING_STATUSES }],
});

const readers = (batchId: Id[], day: Day): Selection => ({
  enrolments: [
    { batchId, endDate: [null] },
    { batchId, endDate: { from: day } },
  ],
  students: [{ id: among('enrolments', 'studentId') }],
});

/** A tutor may change a post only if every batch that it went to is theirs. */
function requirePost(draft: Draft, postId: Id, actor: Actor): Post {
  const post = draft.require('posts', postId);
  for (const batchId of post.batchIds) requireTaught(draft, batchId, actor);
  return post;
}

function requireNotPast(dueDate: Day | null, { at }: Context): void {
  if (dueDate && dueDate < dayOf(at)) refuse('postDuePast', 'dueDate');
}

export const createPost = defineCommand({
  access: 'teaching',
  offline: true,
  payload: postForm,
  needs: ({ batchIds }, { id, at }) => ({
    ...readers(batchIds, dayOf(at)),
    batches: [{ id: batchIds }],
    posts: [{ id: [id] }],
  }),
  run(draft, form, context) {
    const { id, actor, at } = context;
    for (const batchId of form.batchIds) requireRunning(requireTaught(draft, batchId, actor));
    if (draft.get('posts', id)) return;
    requireNotPast(form.dueDate, context);
    draft.put('posts', { id, ...form, createdBy: actor.memberId, createdAt: at });
    for (const batchId of form.batchIds) {
      const topic = { kind: form.type, wording: form.type, sourceId: id, batchId };
      for (const student of studentsIn(draft, batchId, dayOf(at)))
        queueMessages(draft, student, topic, context);
    }
  },
});

export const updatePost = defineCommand({
  access: 'teaching',
  offline: true,
  payload: content.extend({ postId: idField }),
  needs: postRows,
  run(draft, { postId, ...form }, context) {
    const post = requirePost(draft, postId, context.actor);
    if (form.dueDate !== post.dueDate) requireNotPast(form.dueDate, context);
    draft.put('posts', { ...post, ...form });
  },
});

export const deletePost = defineCommand({
  access: 'teaching',
  offline: true,
  payload: z.object({ postId: idField }),
  needs: postRows,
  run(draft, { postId }, { actor }) {
    withdrawAbout(draft, requirePost(draft, postId, actor).type, postId);
    draft.remove('posts', postId);
  },
});

/** One hand-over to a batch's group chat stands for the WhatsApp message of everyone in that batch. */
export const sharePost = defineCommand({
  access: 'teaching',
  offline: true,
  payload: z.object({ postId: idField, batchId: idField, body: sentTextField }),
  needs: (share, { at }) => ({ ...postRows(share), ...readers([share.batchId], dayOf(at)) }),
  run(draft, { postId, batchId, body }, context) {
    if (!draft.require('posts', postId).batchIds.includes(batchId)) refuse('notFound');
    requireTaught(draft, batchId, context.actor);
    const inGroup = new Set(studentsIn(draft, batchId, dayOf(context.at)).map(({ id }) => id));
    const covered = draft
      .where('messages', 'sourceId', postId)
      .filter((it) => isWaiting(it) && it.channel === 'whatsapp')
      .filter((it) => it.batchId === batchId || inGroup.has(it.studentId))
      .map(({ id }) => id);
    for (const message of ownMessages(draft, covered, context.actor))
      draft.put('messages', { ...message, status: 'opened', body, ...handledNow(context) });
  },
});
