import { omit } from 'es-toolkit';
import { z } from 'zod';
import { requireTaught } from '../classes/access';
import {
  among,
  dayField,
  defineCommand,
  filled,
  idField,
  idsField,
  LIMITS,
  nameField,
  numberField,
  refuse,
  says,
  type Actor,
  type Draft,
  type Id,
  type Selection,
} from '../core';
import { withdraw, withdrawAbout } from '../messages/queueing';
import { enrolmentsIn } from '../people/roster';
import type { Test } from './rows';
import { marksIn } from './scores';

const details = z.object({
  title: filled(nameField),
  date: dayField,
  maxMarks: numberField(z.int(says('maxMarksInvalid')).min(1).max(9999)),
});

export const scoreField = numberField(
  z.number(says('scoreInvalid')).min(0).multipleOf(0.01, says('thirdDecimal')),
);

export const testRows = ({ testId }: { testId: Id }): Selection => ({
  tests: [{ id: [testId] }],
  batches: [{ id: among('tests', 'batchId') }],
  enrolments: [{ batchId: among('tests', 'batchId') }],
  messages: [{ sourceId: [testId] }],
});

export function requireTest(draft: Draft, testId: Id, actor: Actor): Test {
  const test = draft.require('tests', testId);
  requireTaught(draft, test.batchId, actor);
  return test;
}

export const createTest = defineCommand({
  access: 'teaching',
  offline: true,
  payload: details.extend({ batchId: idField }),
  needs: ({ batchId }, { id }) => ({ batches: [{ id: [batchId] }], tests: [{ id: [id] }] }),
  run(draft, form, { id, actor }) {
    requireTaught(draft, form.batchId, actor);
    if (!draft.get('tests', id)) draft.put('tests', { id, ...form, scores: {} });
  },
});

export const updateTest = defineCommand({
  access: 'teaching',
  offline: true,
  payload: details.extend({ testId: idField }),
  needs: testRows,
  run(draft, { testId, ...form }, { actor }) {
    const highest = Math.max(0, ...marksIn(requireTest(draft, testId, actor)));
    if (highest > form.maxMarks) refuse('maxBelowScore', 'maxMarks', { highest });
    draft.update('tests', testId, form);
  },
});

export const deleteTest = defineCommand({
  access: 'teaching',
  offline: false,
  payload: z.object({ testId: idField }),
  needs: testRows,
  run(draft, { testId }, { actor }) {
    draft.remove('tests', requireTest(draft, testId, actor).id);
    withdrawAbout(draft, 'report', testId);
  },
});

export const saveScores = defineCommand({
  access: 'teaching',
  offline: true,
  payload: z.object({
    testId: idField,
    /** Only the marks that changed, by student id. Null is absent. */
    scores: z
      .record(idField, scoreField.nullable())
      .refine((it) => Object.keys(it).length <= LIMITS.studentsPerCommand, says('tooMany')),
    /** Students whose mark was rubbed out. */
    cleared: idsField(LIMITS.studentsPerCommand).default([]),
  }),
  needs: testRows,
  run(draft, { testId, scores, cleared }, { actor }) {
    const test = requireTest(draft, testId, actor);
    const entered = Object.entries(scores).filter(
      ([studentId]) => enrolmentsIn(draft, test.batchId, studentId).length,
    );
    if (entered.some(([, marks]) => (marks ?? 0) > test.maxMarks))
      refuse('scoreAboveMax', 'scores', { max: test.maxMarks });
    draft.put('tests', {
      ...test,
      scores: { ...omit(test.scores, cleared), ...Object.fromEntries(entered) },
    });
    withdraw(
      draft,
      draft.where('messages', 'sourceId', testId).filter(({ studentId }) => cleared.includes(studentId)),
    );
  },
});
