import { describe, expect, it } from 'vitest';
import { batchStanding, candidatesOf, marksAwaited, readMarks, summariseScores } from '..';
import { TestInstitute } from '../testing/institute';

const TODAY = '2026-04-15';
const details = { title: 'Optics', date: '2026-04-10', maxMarks: 20 };

function setUp() {
  const institute = new TestInstitute(TODAY);
  const batchId = institute.batch();
  const [tara, dev, zoya] = ['Tara', 'Dev', 'Zoya'].map((name) =>
    institute.student('2026-04-01', [batchId], { name }),
  );
  const testId = institute.do('test.create', { batchId, ...details });
  return { institute, batchId, testId, tara, dev, zoya, stored: () => institute.book.tests.get(testId) };
}

describe('marks', () => {
  it('tell not entered, absent and zero apart', () => {
    const { institute, testId, tara, dev, stored } = setUp();
    institute.do('scores.save', { testId, scores: { [tara]: 0, [dev]: null } });
    expect(stored().scores).toEqual({ [tara]: 0, [dev]: null });
    expect(marksAwaited(institute.book, stored())).toBe(1);
  });

  it('change only for the students that a save names', () => {
    const { institute, testId, tara, dev, zoya, stored } = setUp();
    institute.do('scores.save', { testId, scores: { [tara]: 18, [dev]: 9 } });
    institute.do('scores.save', { testId, scores: { [zoya]: '17.55' }, cleared: [dev] });
    expect(stored().scores).toEqual({ [tara]: 18, [zoya]: 17.55 });
  });

  it.each([
    [20.5, 'scoreAboveMax'],
    [-1, 'scoreInvalid'],
    ['ten', 'scoreInvalid'],
    [1.234, 'thirdDecimal'],
  ])('refuse %j', (marks, code) => {
    const { institute, testId, tara } = setUp();
    expect(institute.try('scores.save', { testId, scores: { [tara]: marks } }).problem.code).toBe(code);
  });

  it('are kept for a student who has left, and not for one who was never in the batch', () => {
    const { institute, testId, tara, stored } = setUp();
    const outsider = institute.student(TODAY, []);
    institute.do('student.archive', { studentId: tara });
    institute.do('scores.save', { testId, scores: { [tara]: 20, [outsider]: 5 } });
    expect(stored().scores).toEqual({ [tara]: 20 });
  });
});

describe('a test', () => {
  it.each([0, 10_000, 2.5, '', 'x'])('cannot be out of %j', (maxMarks) => {
    const { institute, batchId } = setUp();
    const { problem } = institute.try('test.create', { batchId, ...details, maxMarks });
    expect(problem).toEqual({ code: 'maxMarksInvalid', field: 'maxMarks' });
  });

  it('cannot have its maximum lowered under a mark', () => {
    const { institute, testId, tara } = setUp();
    institute.do('scores.save', { testId, scores: { [tara]: 18 } });
    const lower = (maxMarks) => institute.try('test.update', { testId, ...details, maxMarks }).problem;
    expect(lower(17)).toEqual({ code: 'maxBelowScore', field: 'maxMarks', values: { highest: 18 } });
    expect(lower(18)).toBeUndefined();
  });

  it("is open to its batch's tutors and to no other", () => {
    const { institute, batchId, testId, tara, stored } = setUp();
    const [assigned, other] = [institute.tutor([batchId]), institute.tutor([])];
    const payload = { batchId, testId, ...details, scores: { [tara]: 1 } };
    for (const type of ['test.create', 'test.update', 'scores.save', 'test.delete']) {
      expect(institute.try(type, payload, { actor: other }).problem).toEqual({ code: 'notFound' });
      expect(institute.try(type, payload, { actor: assigned }).problem).toBeUndefined();
    }
    expect(stored()).toBeUndefined();
  });
});

describe('entering marks', () => {
  it('lists a later joiner without waiting for their mark', () => {
    const { institute, batchId, stored } = setUp();
    institute.student(TODAY, [batchId], { name: 'Aarav' });
    const listed = candidatesOf(institute.book, stored(), TODAY);
    expect(listed.map(({ name }) => name)).toEqual(['Aarav', 'Dev', 'Tara', 'Zoya']);
    expect(marksAwaited(institute.book, stored())).toBe(3);
  });

  it('sorts what was typed into changes, rubbed-out marks and mistakes', () => {
    const test = { maxMarks: 20, scores: { same: 12, rubbed: null } };
    const typed = {
      same: '12.0',
      rubbed: '',
      blank: ' ',
      zero: '0',
      away: 'A',
      hindi: '१८',
      high: '21',
      odd: '1..',
    };
    expect(readMarks(test, typed)).toEqual({
      scores: { zero: 0, away: null, hindi: 18 },
      cleared: ['rubbed'],
      problems: { high: { code: 'scoreAboveMax', values: { max: 20 } }, odd: { code: 'scoreInvalid' } },
    });
  });
});

describe('figures', () => {
  it('average over the tests taken', () => {
    const tests = [
      { maxMarks: 20, scores: { tara: 18 } },
      { maxMarks: 100, scores: { tara: 40 } },
      { maxMarks: 50, scores: { tara: null, dev: null } },
      { maxMarks: 10, scores: {} },
    ];
    expect(summariseScores(tests, 'tara')).toEqual({ scored: 58, outOf: 120, percent: 48, taken: 2, set: 3 });
    expect(summariseScores(tests, 'dev')).toMatchObject({ percent: null, taken: 0, set: 1 });
  });

  it("show a batch's average and highest only from five marks up", () => {
    const four = { a: 10, b: 11, c: 12, d: 0, absent: null };
    expect(batchStanding({ scores: four })).toBeNull();
    expect(batchStanding({ scores: { ...four, e: 19 } })).toEqual({ average: 10.4, highest: 19 });
  });
});
