import { describe, expect, it } from 'vitest';
import { instantOf, sessionsOn } from '..';
import { MONDAY, physics, TUESDAY, WEDNESDAY } from './testing/physics';

describe('a holiday', () => {
  it('asks once, with the count of marked classes, and then cancels them', () => {
    const { institute, save, session, alerts, percent, tara } = physics();
    institute.goTo('2026-04-13');
    save(MONDAY, { [tara]: 'absent' });
    save(WEDNESDAY, { [tara]: 'absent' });
    save('2026-04-13');
    const week = { from: MONDAY, to: '2026-04-12' };

    expect(institute.try('holiday.add', week).problem).toEqual({
      code: 'holidayUnconfirmed',
      values: { sessions: 2 },
    });
    expect([institute.book.holidays.size, percent(tara)]).toEqual([0, 33]);

    institute.do('holiday.add', { ...week, confirmed: true });
    expect(session(MONDAY)).toMatchObject({ status: 'cancelled', marks: { [tara]: 'absent' } });
    expect([percent(tara), alerts()]).toEqual([100, []]);
  });

  it('gives the class back with its marks once no holiday covers it', () => {
    const { institute, batchId, save, session, percent, tara } = physics();
    save(MONDAY, { [tara]: 'absent' });
    const own = institute.do('holiday.add', { batchId, from: MONDAY, to: MONDAY, confirmed: true });
    const everyones = institute.do('holiday.add', { from: MONDAY, to: WEDNESDAY });
    institute.do('holiday.remove', { holidayId: own });
    expect([session(MONDAY).status, percent(tara)]).toEqual(['cancelled', null]);
    institute.do('holiday.remove', { holidayId: everyones });
    expect([session(MONDAY).status, percent(tara)]).toEqual(['held', 0]);
  });

  it('of one batch leaves the others alone', () => {
    const { institute, save, session } = physics();
    save(MONDAY);
    institute.do('holiday.add', { batchId: institute.batch({ name: 'Maths' }), from: MONDAY, to: MONDAY });
    expect(session(MONDAY).status).toBe('held');
  });

  it('keeps a sheet that syncs after it cancelled, and alerts nobody', () => {
    const { institute, save, session, alerts, percent, tara, tutor } = physics();
    institute.goTo(TUESDAY);
    institute.do('holiday.add', { from: MONDAY, to: MONDAY });
    save(MONDAY, { [tara]: 'absent' }, { actor: tutor, at: instantOf(MONDAY, '17:05') });
    expect(session(MONDAY)).toMatchObject({ status: 'cancelled', absent: 1 });
    expect([alerts(), percent(tara)]).toEqual([[], null]);
  });

  it.each([
    ['2026-04-05', 'rangeBackwards'],
    ['2027-04-07', 'holidayTooLong'],
    ['2026-02-30', 'dayInvalid'],
  ])('that ends on %s is refused as %s', (to, code) => {
    expect(physics().institute.try('holiday.add', { from: MONDAY, to }).problem).toEqual({
      code,
      field: 'to',
    });
  });
});

describe('one class', () => {
  it('is cancelled and restored with its marks', () => {
    const { institute, batchId, save, session, alerts, percent, tara, tutor } = physics();
    save(MONDAY, { [tara]: 'absent' });
    institute.do('class.cancel', { batchId, date: MONDAY }, { actor: tutor });
    expect([session(MONDAY).status, percent(tara), alerts()]).toEqual(['cancelled', null, []]);
    institute.do('class.restore', { batchId, date: MONDAY }, { actor: tutor });
    expect([session(MONDAY).status, percent(tara)]).toEqual(['held', 0]);
  });

  it('needs both its holiday and its own cancellation lifted', () => {
    const { institute, batchId, session } = physics();
    const ref = { batchId, date: WEDNESDAY };
    const day = { from: WEDNESDAY, to: WEDNESDAY };
    institute.do('class.cancel', ref);
    institute.do('holiday.remove', { holidayId: institute.do('holiday.add', day) });
    expect(session(WEDNESDAY).cancelledBy).toBe('staff');
    institute.do('holiday.add', day);
    institute.do('class.restore', ref);
    expect(session(WEDNESDAY).cancelledBy).toBe('holiday');
  });

  it('of a past day is closed to a tutor', () => {
    const { institute, batchId, tutor } = physics();
    institute.goTo(TUESDAY);
    const past = { batchId, date: MONDAY, startTime: '08:00', endTime: '09:00' };
    for (const type of ['class.cancel', 'class.restore', 'class.addExtra'])
      expect(institute.try(type, past, { actor: tutor }).problem.code).toBe('sheetLocked');
  });

  it('can be extra, with its own time and sheet, even on a holiday', () => {
    const { institute, batchId, batch, sheet, tara, tutor } = physics();
    institute.do('holiday.add', { from: MONDAY, to: MONDAY });
    const extra = { batchId, date: MONDAY, startTime: '08:00', endTime: '09:00' };
    const sessionId = institute.do('class.addExtra', extra, { actor: tutor });
    institute.do('sheet.save', { ...sheet(MONDAY, { [tara]: 'late' }), sessionId });
    expect(sessionsOn(institute.book, batch(), MONDAY)).toMatchObject([
      { id: sessionId, startTime: '08:00', status: 'held', late: 1 },
      { startTime: '17:00', status: 'cancelled', late: 0 },
    ]);
  });
});
