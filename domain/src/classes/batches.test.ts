import { describe, expect, it } from 'vitest';
import { classesOn, forgottenClasses, scheduleOf, studentsIn } from '..';
import { MONDAY, physics, TUESDAY, WEDNESDAY } from './testing/physics';

const FORM = {
  name: 'Physics XI',
  weekdays: [1, 3],
  startTime: '17:00',
  endTime: '18:00',
  monthlyFee: '2000',
};
const TUESDAY_MORNINGS = { ...FORM, weekdays: [2], startTime: '07:00', endTime: '08:00' };

const timesOf = ({ institute, batch }, to) =>
  scheduleOf(institute.book, batch(), '2026-04-01', to).map(
    ({ date, startTime }) => `${date.slice(8)} ${startTime}`,
  );

it.each([
  [{ name: ' ' }, 'required', 'name'],
  [{ weekdays: [] }, 'weekdayRequired', 'weekdays'],
  [{ endTime: '17:00' }, 'endBeforeStart', 'endTime'],
  [{ startTime: '' }, 'timeInvalid', 'startTime'],
  [{ monthlyFee: '-5' }, 'amountNegative', 'monthlyFee'],
])('refuses a batch with %o', (fault, code, field) => {
  expect(physics().institute.try('batch.create', { ...FORM, ...fault }).problem).toEqual({ code, field });
});

it('takes weekday 0 as Sunday', () => {
  const { institute } = physics();
  institute.batch({ name: 'Sunday tests', weekdays: [0] });
  expect(classesOn(institute.book, '2026-04-12')).toMatchObject([{ batch: { name: 'Sunday tests' } }]);
});

it('bills a changed fee from the next month', () => {
  const { institute, batchId, tara } = physics();
  institute.goTo('2026-05-01', '00:30');
  institute.do('batch.update', { ...FORM, batchId, monthlyFee: '2500' });
  institute.goTo('2026-06-01');
  institute.do('dues.generate', {});
  const dues = [...institute.book.dues.values()].filter(({ studentId }) => studentId === tara);
  expect(dues.map(({ amount }) => amount)).toEqual(['1667.00', '2000.00', '2500.00']);
});

describe('a timetable change', () => {
  it('moves no earlier class and turns no past day unmarked', () => {
    const world = physics();
    const { institute, batchId, save } = world;
    institute.goTo('2026-04-09');
    save(MONDAY);
    save(WEDNESDAY);
    institute.do('batch.update', { ...TUESDAY_MORNINGS, batchId, timetableFrom: '2026-04-14' });
    expect(timesOf(world, '2026-04-22')).toEqual([
      '06 17:00',
      '08 17:00',
      '13 17:00',
      '14 07:00',
      '21 07:00',
    ]);
    expect(forgottenClasses(institute.book, '2026-03-01', '2026-04-09')).toEqual([]);
  });

  it('cannot start in the past', () => {
    const { institute, batchId } = physics();
    institute.goTo(TUESDAY);
    const { problem } = institute.try('batch.update', {
      ...TUESDAY_MORNINGS,
      batchId,
      timetableFrom: MONDAY,
    });
    expect(problem).toEqual({ code: 'timetableInPast', field: 'timetableFrom' });
  });

  it("replaces a change that has not begun, and keeps today's marked class", () => {
    const world = physics();
    const { institute, batchId, save } = world;
    save(MONDAY);
    institute.do('batch.update', { ...FORM, weekdays: [5], batchId, timetableFrom: '2026-04-13' });
    institute.do('batch.update', { ...TUESDAY_MORNINGS, batchId });
    expect(timesOf(world, '2026-04-19')).toEqual(['06 17:00', '07 07:00', '14 07:00']);
  });

  it('keeps a cancellation on a day that still meets, and drops one on a day that does not', () => {
    const { institute, batchId, session } = physics();
    for (const date of [WEDNESDAY, '2026-04-13']) institute.do('class.cancel', { batchId, date });
    institute.do('batch.update', { ...TUESDAY_MORNINGS, weekdays: [3], batchId });
    expect(session(WEDNESDAY)).toMatchObject({ status: 'cancelled', startTime: '07:00' });
    expect(session('2026-04-13')).toBeUndefined();
  });
});

describe('archiving', () => {
  it('ends the enrolments and every later class, extra ones too', () => {
    const world = physics();
    const { institute, batchId } = world;
    institute.do('class.addExtra', { batchId, date: TUESDAY, startTime: '08:00', endTime: '09:00' });
    institute.do('batch.archive', { batchId });
    expect(studentsIn(institute.book, batchId, TUESDAY)).toEqual([]);
    expect(timesOf(world, '2026-04-30')).toEqual(['06 17:00']);
    expect(classesOn(institute.book, MONDAY)).toEqual([]);
  });

  it('is undone with no classes in the gap, and with the students who stayed to the end', () => {
    const world = physics();
    const { institute, batchId, tara } = world;
    institute.do('student.archive', { studentId: tara });
    institute.do('batch.archive', { batchId });
    institute.goTo('2026-04-21');
    institute.do('batch.restore', { batchId, withStudents: true });
    expect(timesOf(world, '2026-04-27')).toEqual(['06 17:00', '22 17:00', '27 17:00']);
    expect(studentsIn(institute.book, batchId, '2026-04-21').map(({ name }) => name)).toEqual([
      'Kabir',
      'Meera',
    ]);
  });
});
