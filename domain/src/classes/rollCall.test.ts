import { expect, it } from 'vitest';
import { findSession, markAfterTap, sheetBar, sheetLines, sheetPayload, wouldAlert } from '..';
import { MONDAY, physics, TUESDAY, WEDNESDAY } from './testing/physics';

function open({ institute, batch, batchId }, today) {
  const session = findSession(institute.book, batch(), { batchId, date: MONDAY });
  const lines = sheetLines(institute.book, session, today);
  return { session, lines, shown: lines.map(({ student, mark }) => `${student.name} ${mark}`) };
}

it("opens in name order with everyone present, without later joiners or the day's leavers", () => {
  const world = physics();
  world.institute.student(WEDNESDAY, [world.batchId], { name: 'Anil' });
  world.institute.do('student.archive', { studentId: world.meera });
  expect(open(world, MONDAY).shown).toEqual(['Kabir present', 'Tara present']);
});

it('keeps a marked leaver on the sheet, and invents no mark for a backdated joiner', () => {
  const world = physics();
  const { institute, batchId, save, tara, kabir, meera } = world;
  save(MONDAY, { [tara]: 'absent' });
  institute.do('student.archive', { studentId: tara });
  institute.student(MONDAY, [batchId], { name: 'Anil' });
  const { session, lines, shown } = open(world, TUESDAY);
  expect(shown).toEqual(['Anil null', 'Kabir present', 'Meera present', 'Tara absent']);
  expect(sheetPayload(session, lines, { [kabir]: 'late' })).toEqual({
    batchId,
    date: MONDAY,
    marks: { [kabir]: 'late' },
    untouched: [meera, tara],
  });
});

it.each([
  ['present', ['absent', 'late', 'present']],
  ['late', ['present', 'absent', 'late']],
  [null, ['present', 'absent', 'late', null]],
])('cycles a line that began as %s back to itself', (mark, cycle) => {
  let shown = mark;
  expect(cycle.map(() => (shown = markAfterTap({ mark }, shown)))).toEqual(cycle);
});

it('points out namesakes', () => {
  const world = physics();
  world.institute.student(MONDAY, [world.batchId], { name: 'tara' });
  expect(open(world, MONDAY).lines.map(({ sharesName }) => sharesName)).toEqual([false, false, true, true]);
});

it('says what bars a sheet', () => {
  const world = physics();
  const { session, lines } = open(world, MONDAY);
  const { tutor, institute } = world;
  expect([
    sheetBar(session, lines, tutor, MONDAY),
    sheetBar(session, lines, tutor, TUESDAY),
    sheetBar(session, lines, institute.owner, TUESDAY),
    sheetBar(session, lines, institute.owner, '2026-04-05'),
    sheetBar(session, [], tutor, MONDAY),
    sheetBar({ ...session, cancelledBy: 'holiday' }, lines, tutor, MONDAY),
  ]).toEqual([null, 'locked', null, 'future', 'nobody', 'holiday']);
});

it('foresees an alert only for a changed mark that parents hear of', () => {
  const { institute, save, session, tara, kabir } = physics();
  save(MONDAY, { [tara]: 'absent' });
  const changes = [
    {},
    { [tara]: 'absent' },
    { [tara]: 'present' },
    { [tara]: 'late' },
    { [kabir]: 'absent' },
  ];
  expect(changes.map((marks) => wouldAlert(institute.book, session(MONDAY), marks))).toEqual([
    false,
    false,
    false,
    true,
    true,
  ]);
});
