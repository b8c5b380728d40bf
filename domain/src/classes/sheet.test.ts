import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, deriveId, instantOf, layOver, MARKS, MINUTE_MS } from '..';
import { MONDAY, physics, TUESDAY, WEDNESDAY } from './testing/physics';

describe('saving a sheet', () => {
  it('holds the class, stores its counts and alerts the absent and the late', () => {
    const { save, session, alerts, tara, kabir, tutor } = physics();
    expect(session(MONDAY)).toBeUndefined();
    save(MONDAY, { [tara]: 'absent', [kabir]: 'late' }, { actor: tutor });
    expect(session(MONDAY)).toMatchObject({
      status: 'held',
      present: 1,
      absent: 1,
      late: 1,
      markedBy: tutor.memberId,
    });
    expect(alerts()).toMatchObject([
      { studentId: tara, wording: 'absent' },
      { studentId: kabir, wording: 'late' },
    ]);
  });

  it('refuses a future sheet, going by the day in India', () => {
    const { institute, sheet } = physics();
    institute.now = Date.parse('2026-09-30T18:29:00Z');
    expect(institute.try('sheet.save', sheet('2026-10-01')).problem.code).toBe('sheetInFuture');
    institute.now = Date.parse('2026-09-30T19:00:00Z');
    expect(institute.try('sheet.save', sheet('2026-10-01')).problem).toBeUndefined();
  });

  it("refuses a tutor of another batch, and a session id that is not the class's", () => {
    const { institute, sheet } = physics();
    const stranger = institute.tutor([]);
    expect(institute.try('sheet.save', sheet(MONDAY), { actor: stranger }).problem.code).toBe('notFound');
    expect(institute.try('sheet.save', { ...sheet(MONDAY), sessionId: deriveId('x') }).problem.code).toBe(
      'notFound',
    );
  });

  it('keeps the rest of the sheet when a marked student has left or never belonged', () => {
    const { institute, save, session, alerts, tara, kabir, meera } = physics();
    const outsider = institute.student(MONDAY, []);
    institute.do('student.archive', { studentId: tara });
    institute.goTo(WEDNESDAY);
    save(WEDNESDAY, { [tara]: 'absent', [kabir]: 'absent', [outsider]: 'absent' });
    expect(session(WEDNESDAY).marks).toEqual({ [tara]: 'absent', [kabir]: 'absent', [meera]: 'present' });
    expect(alerts()).toMatchObject([{ studentId: kabir }]);
  });

  it('tells nobody about a past day when asked not to', () => {
    const { institute, sheet, session, alerts, tara } = physics();
    institute.goTo(TUESDAY);
    institute.do('sheet.save', { ...sheet(MONDAY, { [tara]: 'absent' }), notify: false });
    expect(session(MONDAY).absent).toBe(1);
    expect(alerts()).toEqual([]);
  });
});

describe('the 23:59 lock', () => {
  it('stops a tutor at midnight, and never an owner', () => {
    const { institute, sheet, tutor } = physics();
    institute.goTo(MONDAY, '23:59');
    expect(institute.try('sheet.save', sheet(MONDAY), { actor: tutor }).problem).toBeUndefined();
    institute.goTo(TUESDAY, '00:00');
    expect(institute.try('sheet.save', sheet(MONDAY), { actor: tutor }).problem.code).toBe('sheetLocked');
    institute.goTo('2027-04-01');
    expect(institute.try('sheet.save', sheet(MONDAY)).problem).toBeUndefined();
  });

  it('accepts a sheet saved on Monday at 18:00 and synced on Tuesday', () => {
    const { institute, save, session, tutor } = physics();
    institute.goTo(TUESDAY, '09:00');
    save(MONDAY, {}, { actor: tutor, at: instantOf(MONDAY, '18:00') });
    expect(session(MONDAY).status).toBe('held');
  });
});

describe('two phones', () => {
  it.each(['tutor', 'owner'])(
    "keep 17:05's absence over 17:40's untouched sheet when the %s syncs first",
    (first) => {
      const { institute, save, session, tara, tutor } = physics();
      institute.goTo(MONDAY, '18:00');
      const saves = [
        () => save(MONDAY, { [tara]: 'absent' }, { actor: tutor, at: instantOf(MONDAY, '17:05') }),
        () => save(MONDAY, {}, { at: instantOf(MONDAY, '17:40') }),
      ];
      for (const sync of first === 'tutor' ? saves : saves.reverse()) sync();
      expect(institute.book.sessions.size).toBe(1);
      expect(session(MONDAY)).toMatchObject({ marks: { [tara]: 'absent' }, present: 2 });
    },
  );

  it("end with each student's latest chosen mark, in whatever order they sync", () => {
    const edit = fc.record({ minute: fc.nat(300), student: fc.nat(2), mark: fc.constantFrom(...MARKS) });
    fc.assert(
      fc.property(fc.uniqueArray(edit, { selector: ({ minute }) => minute, minLength: 1 }), (edits) => {
        const { institute, batchId, save, session, tara, kabir, meera } = physics();
        const ids = [tara, kabir, meera];
        institute.goTo(MONDAY, '23:00');
        for (const { minute, student, mark } of edits)
          save(MONDAY, { [ids[student]]: mark }, { at: instantOf(MONDAY, '17:00') + minute * MINUTE_MS });
        const latestFirst = [...edits].sort((a, b) => b.minute - a.minute);
        for (const [index, id] of ids.entries()) {
          const mark = latestFirst.find(({ student }) => student === index)?.mark ?? 'present';
          expect(session(MONDAY).marks[id]).toBe(mark);
          expect(institute.book.tallies.get(batchId).counts[id]).toEqual({
            present: 0,
            absent: 0,
            late: 0,
            [mark]: 1,
          });
        }
      }),
      { seed: 6, numRuns: 40 },
    );
  });
});

describe('undoing "All present"', () => {
  it('leaves the class unmarked and out of every percentage', () => {
    const { institute, batchId, save, session, percent, tara, tutor } = physics();
    const saveId = save(MONDAY, {}, { actor: tutor });
    expect(percent(tara)).toBe(100);
    institute.do('sheet.undo', { batchId, date: MONDAY, saveId }, { actor: tutor });
    expect(session(MONDAY)).toMatchObject({ status: 'scheduled', present: 0, markedBy: null });
    expect(percent(tara)).toBeNull();
  });

  it.each(['before', 'after'])(
    "keeps somebody else's sheet that arrived %s it, even an all-present one",
    (order) => {
      const { institute, batchId, save, session, tutor } = physics();
      if (order === 'before') save(MONDAY, {}, { actor: tutor });
      const saveId = save(MONDAY);
      if (order === 'after') save(MONDAY, {}, { actor: tutor });
      institute.do('sheet.undo', { batchId, date: MONDAY, saveId });
      expect(session(MONDAY)).toMatchObject({ status: 'held', present: 3 });
    },
  );

  it('works in an outbox, also over rows that already hold the save', () => {
    const { institute, batchId, sheet } = physics();
    const { now: at, owner } = institute;
    const save = { id: deriveId('save'), type: 'sheet.save', at, payload: sheet(MONDAY) };
    const undo = {
      id: deriveId('undo'),
      type: 'sheet.undo',
      at,
      payload: { batchId, date: MONDAY, saveId: save.id },
    };
    for (const book of [institute.book, layOver(institute.book, [save], owner, at)])
      expect([...layOver(book, [save, undo], owner, at).sessions.values()]).toMatchObject([
        { status: 'scheduled' },
      ]);
  });
});

describe('the percentage', () => {
  function hold(institute, batchId, firstDay, marksByDay, untouched = []) {
    marksByDay.forEach((marks, offset) =>
      institute.do('sheet.save', { batchId, date: addDays(firstDay, offset), marks, untouched }),
    );
  }

  it('is 100 for a late joiner who attended 5 of 5 while the batch held 9', () => {
    const { institute, batchId, percent, tara } = physics();
    institute.goTo('2026-04-30');
    hold(institute, batchId, MONDAY, Array(4).fill({}), [tara]);
    const backdated = institute.student(MONDAY, [batchId]);
    expect(percent(backdated)).toBeNull();
    hold(institute, batchId, '2026-04-20', Array(5).fill({}), [tara, backdated]);
    expect(institute.book.sessions.size).toBe(9);
    expect(percent(backdated)).toBe(100);
  });

  it('pools 8/8 and 1/4 into 75, with late as attended', () => {
    const { institute, batchId, percent } = physics();
    const maths = institute.batch({ name: 'Maths XI' });
    const both = institute.student(MONDAY, [batchId, maths]);
    institute.goTo('2026-04-30');
    hold(institute, batchId, MONDAY, Array(8).fill({}), [both]);
    hold(
      institute,
      maths,
      MONDAY,
      ['late', 'absent', 'absent', 'absent'].map((mark) => ({ [both]: mark })),
    );
    expect(percent(both)).toBe(75);
  });
});
