import { command } from '../row';
import { TODAY } from '../story';

const DETAILS = { title: 'Unit test', date: TODAY, maxMarks: 50 };

export const rows = [
  command('test.create', 'teacher', ({ batchId }) => ({ batchId, ...DETAILS })),
  command('test.update', 'teacher', ({ testId }) => ({ testId, ...DETAILS })),
  command('test.delete', 'teacher', ({ testId }) => ({ testId })),
  command('scores.save', 'teacher', ({ testId, studentId, sharedStudentId }) => ({
    testId,
    scores: { [studentId]: 0 },
    cleared: [sharedStudentId],
  })),
];
