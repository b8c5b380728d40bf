import { z } from 'zod';
import { combine, defineCommand, idField, idsField, LIMITS, refuse, says } from '../core';
import { updateAlerts } from '../messages/alerts';
import { withdrawAbout } from '../messages/queueing';
import { enrolmentsIn, isEnrolledOn } from '../people/roster';
import { heldOf } from './marks';
import { MARKS } from './rows';
import { classRows, openSession, putSession, sessionRef } from './sessions';

export const saveSheet = defineCommand({
  access: 'teaching',
  offline: true,
  payload: sessionRef.extend({
    /** The marks that were tapped in this edit, by student id. */
    marks: z
      .record(idField, z.enum(MARKS))
      .refine((marks) => Object.keys(marks).length <= LIMITS.studentsPerCommand, says('tooMany')),
    /** Students left as they were shown. They become present only where they have no mark yet. */
    untouched: idsField(LIMITS.studentsPerCommand),
    notify: z.boolean().default(true),
  }),
  needs(sheet) {
    const studentIds = [...Object.keys(sheet.marks), ...sheet.untouched];
    return combine(classRows(sheet), {
      enrolments: [{ batchId: [sheet.batchId], studentId: studentIds }],
      students: [{ id: Object.keys(sheet.marks) }],
    });
  },
  run(draft, sheet, context) {
    const before = openSession(draft, sheet, context);
    if (sheet.date > context.today) refuse('sheetInFuture');
    const onRoster = (studentId: string) =>
      enrolmentsIn(draft, sheet.batchId, studentId).some((it) => isEnrolledOn(it, sheet.date));

    const marks = { ...before.marks };
    const updatedAt = { ...before.updatedAt };
    for (const studentId of sheet.untouched.filter(onRoster)) marks[studentId] ??= 'present';
    for (const [studentId, mark] of Object.entries(sheet.marks)) {
      // A chosen mark is kept even if the student was taken off the roster while the phone was offline.
      if (!enrolmentsIn(draft, sheet.batchId, studentId).length || context.at < (updatedAt[studentId] ?? 0))
        continue;
      marks[studentId] = mark;
      updatedAt[studentId] = context.at;
    }

    const isSoleSave = !heldOf(before) || before.soleSaveId === context.id;
    const session = putSession(draft, {
      ...before,
      marks,
      updatedAt,
      markedBy: context.actor.memberId,
      soleSaveId: isSoleSave ? context.id : null,
    });
    for (const studentId of Object.keys(sheet.marks)) {
      if (marks[studentId] === before.marks[studentId]) continue;
      updateAlerts(
        draft,
        session,
        draft.require('students', studentId),
        sheet.notify && onRoster(studentId),
        context,
      );
    }
  },
});

/** Leaves the class unmarked again, unless another save came before or after that one. */
export const undoSheet = defineCommand({
  access: 'teaching',
  offline: true,
  payload: sessionRef.extend({ saveId: idField }),
  needs: classRows,
  run(draft, { saveId, ...ref }, context) {
    const session = openSession(draft, ref, context);
    if (session.soleSaveId !== saveId) return;
    withdrawAbout(draft, 'absence_alert', session.id);
    putSession(draft, { ...session, marks: {}, updatedAt: {}, markedBy: null, soleSaveId: null });
  },
});
