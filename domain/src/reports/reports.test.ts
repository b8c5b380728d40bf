import { describe, expect, it } from 'vitest';
import {
  attendancePercent,
  batchReportOf,
  calendarOf,
  eachDay,
  needsACall,
  studentReportOf,
  weeklyCounts,
} from '..';
import { TestInstitute } from '../testing/institute';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };

function classOf(size) {
  const institute = new TestInstitute('2026-04-01');
  const batchId = institute.batch();
  const ids = Array.from({ length: size }, (_, index) =>
    institute.student('2026-04-01', [batchId], { name: `Student ${index}` }),
  );
  institute.goTo('2026-04-30');
  return {
    institute,
    batchId,
    ids,
    sheet: (date, marks = {}, batch = batchId) =>
      institute.do('sheet.save', { batchId: batch, date, marks, untouched: ids }),
    test: (date, maxMarks, marks) => {
      const testId = institute.do('test.create', { batchId, title: `Test ${date}`, date, maxMarks });
      institute.do('scores.save', {
        testId,
        scores: Object.fromEntries(marks.map((value, index) => [ids[index], value])),
      });
    },
    report: (studentId = ids[0], range = APRIL) => studentReportOf(institute.book, { studentId, ...range }),
    calls: () =>
      needsACall(institute.book, '2026-04-30').map(({ student, concerns }) => [student.name, ...concerns]),
  };
}

describe("a student's report", () => {
  it('pools batches: 8 of 8 and 1 of 4 is 75%', () => {
    const { institute, ids, sheet, report } = classOf(1);
    const maths = institute.batch({ name: 'Maths' });
    institute.do('enrolment.add', { batchId: maths, studentIds: ids, startDate: '2026-04-01' });
    for (const date of eachDay('2026-04-01', '2026-04-08')) sheet(date);
    ['late', 'absent', 'absent', 'absent'].forEach((mark, day) =>
      sheet(`2026-04-0${day + 1}`, { [ids[0]]: mark }, maths),
    );

    expect(attendancePercent(report().attendance)).toBe(75);
    const [april] = calendarOf(report());
    expect(april.weeks[0].map(({ worst }) => worst)).toEqual([
      undefined,
      undefined,
      'late',
      'absent',
      'absent',
      'absent',
      'present',
    ]);
  });

  it('averages the tests taken: 18/20, 40/100 and an absence is 48%', () => {
    const { test, report } = classOf(1);
    test('2026-04-05', 20, [18]);
    test('2026-04-12', 100, [40]);
    test('2026-04-19', 50, [null]);
    expect(report().scores).toEqual({ scored: 58, outOf: 120, percent: 48, taken: 2, set: 3 });
  });

  it('compares with the batch only from five marks up, and holds nothing of another student', () => {
    const { ids, test, report } = classOf(5);
    test('2026-04-05', 20, [10, 12, 14, 16, null]);
    test('2026-04-12', 20, [10, 12, 14, 16, 19]);
    expect(report().tests.map(({ standing }) => standing)).toEqual([null, { average: 14.2, highest: 19 }]);
    expect(JSON.stringify(report())).not.toMatch(new RegExp([...ids.slice(1), 'Student [1-4]'].join('|')));
  });

  it('has no percentage for a range with no classes', () => {
    const { ids, sheet, report } = classOf(1);
    sheet('2026-04-01');
    expect(attendancePercent(report(ids[0], { from: '2026-04-02', to: '2026-04-30' }).attendance)).toBeNull();
  });
});

it('leaves a past report as it was when a student is archived', () => {
  const { institute, batchId, ids, sheet } = classOf(2);
  sheet('2026-04-01', { [ids[0]]: 'absent' });
  const before = batchReportOf(institute.book, { batchId, ...APRIL });
  institute.do('student.archive', { studentId: ids[0] });
  expect(before.students.map(({ marks }) => marks)).toEqual([['absent'], ['present']]);
  expect(batchReportOf(institute.book, { batchId, ...APRIL })).toEqual(before);
});

it('starts weeks on Monday, and leaves a closed week empty', () => {
  const day = (date) => ({ date, present: 3, absent: 1, late: 0 });
  const weeks = weeklyCounts([day('2026-04-13'), day('2026-04-19'), day('2026-04-27')], '2026-04-30');
  expect(weeks).toHaveLength(12);
  expect(weeks.slice(-3).map((week) => [week.monday, week.present, attendancePercent(week)])).toEqual([
    ['2026-04-13', 6, 75],
    ['2026-04-20', 0, null],
    ['2026-04-27', 3, 75],
  ]);
});

describe('who needs a call', () => {
  it('three absences in a row until the student is back, and low attendance once there is enough to judge', () => {
    const { ids, sheet, calls } = classOf(2);
    for (const date of ['2026-04-01', '2026-04-06']) sheet(date, { [ids[1]]: 'absent' });
    expect(calls()).toEqual([]);
    sheet('2026-04-08', { [ids[1]]: 'absent' });
    expect(calls()).toEqual([['Student 1', { kind: 'absences', batch: 'Physics XI', count: 3 }]]);
    sheet('2026-04-13', { [ids[0]]: 'absent', [ids[1]]: 'late' });
    expect(calls()).toEqual([['Student 1', { kind: 'attendance', percent: 25 }]]);
  });

  it('a latest test 20 points under the earlier ones, but not a missed test or somebody who has left', () => {
    const { institute, ids, test, calls } = classOf(4);
    test('2026-04-05', 50, [40, 40, 40, 40]);
    test('2026-04-19', 100, [60, 61, null, 10]);
    institute.do('student.archive', { studentId: ids[3] });
    expect(calls()).toEqual([['Student 0', { kind: 'marks', batch: 'Physics XI', before: 80, now: 60 }]]);
  });
});
