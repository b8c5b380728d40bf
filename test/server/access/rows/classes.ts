import { command } from '../row';
import { CANCELLED_DAY, TIMETABLE, TODAY } from '../story';

export const rows = [
  command('batch.create', 'owner', ({ tutorId }) => ({
    name: 'Chemistry',
    ...TIMETABLE,
    tutorIds: [tutorId],
    monthlyFee: '1200',
  })),
  command('batch.update', 'owner', ({ batchId, tutorId }) => ({
    batchId,
    name: 'Renamed',
    ...TIMETABLE,
    weekdays: [2],
    timetableFrom: '2026-05-01',
    tutorIds: [tutorId],
  })),
  command('batch.archive', 'owner', ({ batchId }) => ({ batchId })),
  command('batch.restore', 'owner', ({ archivedBatchId }) => ({
    batchId: archivedBatchId,
    withStudents: true,
  })),
  command('holiday.add', 'owner', ({ batchId }) => ({
    batchId,
    from: TODAY,
    to: TODAY,
    reason: 'Rain',
    confirmed: true,
  })),
  command('holiday.remove', 'owner', ({ holidayId }) => ({ holidayId })),
  command('class.addExtra', 'teacher', ({ batchId }) => ({
    batchId,
    date: TODAY,
    startTime: '07:00',
    endTime: '08:00',
  })),
  command('class.cancel', 'teacher', ({ batchId, sessionId }) => ({ batchId, sessionId, date: TODAY })),
  command('class.restore', 'teacher', ({ batchId }) => ({ batchId, date: CANCELLED_DAY })),
  command('sheet.save', 'teacher', ({ batchId, sessionId, studentId, sharedStudentId }) => ({
    batchId,
    sessionId,
    date: TODAY,
    marks: { [studentId]: 'late' },
    untouched: [sharedStudentId],
  })),
  command('sheet.undo', 'teacher', ({ batchId, saveId }) => ({ batchId, date: TODAY, saveId })),
];
