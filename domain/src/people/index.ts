import { addEnrolments, leaveBatch, moveBatch, promoteBatch } from './enrolments';
import { archiveStudent, createStudent, restoreStudent, updateStudent } from './students';

export * from './directory';
export * from './edits';
export * from './enrolling';
export * from './enrolments';
export * from './places';
export * from './roster';
export * from './rows';
export * from './students';

export const peopleCommands = {
  'student.create': createStudent,
  'student.update': updateStudent,
  'student.archive': archiveStudent,
  'student.restore': restoreStudent,
  'enrolment.add': addEnrolments,
  'enrolment.end': leaveBatch,
  'enrolment.move': moveBatch,
  'batch.promote': promoteBatch,
};
