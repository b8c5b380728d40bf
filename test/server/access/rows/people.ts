import { command } from '../row';
import { TIMETABLE, TODAY } from '../story';

export const rows = [
  command('student.create', 'owner', ({ batchId }) => ({
    name: 'Tara',
    parentPhone: '9000000055',
    joinDate: TODAY,
    batchIds: [batchId],
    ownFees: { [batchId]: '1500' },
  })),
  command('student.update', 'owner', ({ studentId, batchId, otherBatchId }) => ({
    studentId,
    parentPhone: '9000000066',
    joinBatchIds: [otherBatchId],
    leaveBatchIds: [batchId],
  })),
  command('student.archive', 'owner', ({ studentId }) => ({ studentId })),
  command('student.restore', 'owner', ({ archivedStudentId, batchId }) => ({
    studentId: archivedStudentId,
    batchIds: [batchId],
  })),
  command('enrolment.add', 'owner', ({ studentId, otherBatchId }) => ({
    batchId: otherBatchId,
    studentIds: [studentId],
    startDate: TODAY,
  })),
  command('enrolment.end', 'owner', ({ studentId, enrolmentId }) => ({
    studentId,
    enrolmentId,
    endDate: TODAY,
  })),
  command('enrolment.move', 'owner', ({ studentId, enrolmentId, otherBatchId }) => ({
    studentId,
    enrolmentId,
    batchId: otherBatchId,
    startDate: '2026-05-16',
    feeOverride: '2400',
  })),
  command('batch.promote', 'owner', ({ batchId, studentId, tutorId }) => ({
    name: 'Next year',
    ...TIMETABLE,
    tutorIds: [tutorId],
    fromBatchId: batchId,
    startDate: '2026-06-01',
    studentIds: [studentId],
  })),
];
