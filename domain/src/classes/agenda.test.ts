import { expect, it } from 'vitest';
import { classesAround, classesOn, forgottenClasses, holidaysOf, nextClassOf } from '..';
import { MONDAY, physics, TUESDAY, WEDNESDAY } from './testing/physics';

it("orders a day's classes by time, and picks those around the hour", () => {
  const { institute } = physics();
  for (const hour of [19, 10, 12, 14]) institute.batch({ startTime: `${hour}:00`, endTime: `${hour}:45` });
  const around = (time) =>
    classesAround(classesOn(institute.book, MONDAY), time, 3).map(({ session }) => session.startTime);
  expect(around('06:00')).toEqual(['10:00', '12:00', '14:00']);
  expect(around('14:10')).toEqual(['12:00', '14:00', '17:00']);
  expect(around('22:00')).toEqual(['14:00', '17:00', '19:00']);
  expect(classesOn(institute.book, TUESDAY)).toEqual([]);
});

it('finds the next class past marked ones, cancelled ones and holidays', () => {
  const { institute, batchId, batch, save } = physics();
  const next = () => nextClassOf(institute.book, batch(), MONDAY)?.date;
  expect(next()).toBe(MONDAY);
  save(MONDAY);
  institute.do('class.cancel', { batchId, date: WEDNESDAY });
  institute.do('holiday.add', { from: '2026-04-10', to: '2026-06-01' });
  expect(next()).toBe('2026-06-03');
  institute.do('class.addExtra', { batchId, date: TUESDAY, startTime: '08:00', endTime: '09:00' });
  expect(next()).toBe(TUESDAY);
  institute.do('batch.archive', { batchId });
  expect(next()).toBeUndefined();
});

it('lists as forgotten only past classes that had students and were neither marked nor called off', () => {
  const { institute, batchId, save } = physics();
  institute.batch({ name: 'Nobody yet' });
  institute.goTo('2026-04-20');
  save(MONDAY);
  institute.do('class.cancel', { batchId, date: WEDNESDAY });
  institute.do('holiday.add', { from: '2026-04-13', to: '2026-04-13' });
  const sessionId = institute.do('class.addExtra', {
    batchId,
    date: TUESDAY,
    startTime: '08:00',
    endTime: '09:00',
  });
  expect(forgottenClasses(institute.book, '2026-03-16', '2026-04-20').map(({ ref }) => ref)).toEqual([
    { batchId, date: '2026-04-15' },
    { batchId, date: TUESDAY, sessionId },
  ]);
});

it("gives a batch its own holidays and the institute's", () => {
  const { institute, batchId } = physics();
  institute.do('holiday.add', { batchId, from: WEDNESDAY, to: WEDNESDAY, reason: 'Own' });
  institute.do('holiday.add', { from: TUESDAY, to: TUESDAY, reason: 'Everyone' });
  institute.do('holiday.add', { batchId: institute.batch(), from: MONDAY, to: MONDAY, reason: 'Theirs' });
  expect(holidaysOf(institute.book, batchId).map(({ reason }) => reason)).toEqual(['Everyone', 'Own']);
});
