import { describe, expect, it } from 'vitest';
import { enrolmentsIn, openDuesOf, outstandingOf, rosterOn } from '..';
import { TestInstitute } from '../testing/institute';

function setUp() {
  const institute = new TestInstitute('2026-03-02');
  const batchId = institute.batch();
  const [tara, dev] = ['Tara', 'Dev'].map((name) => institute.student('2026-03-01', [batchId], { name }));
  return {
    institute,
    batchId,
    tara,
    dev,
    ref: { studentId: tara, enrolmentId: enrolmentsIn(institute.book, batchId, tara)[0].id },
    names: (batch, day) =>
      rosterOn(institute.book, batch, day)
        .map(({ name }) => name)
        .sort(),
  };
}

describe('an enrolment', () => {
  it('includes its last day, and cannot overlap another in the same batch', () => {
    const { institute, batchId, tara, ref, names } = setUp();
    institute.do('enrolment.end', { ...ref, endDate: '2026-03-10' });
    expect(names(batchId, '2026-03-10')).toEqual(['Dev', 'Tara']);
    expect(names(batchId, '2026-03-11')).toEqual(['Dev']);

    const rejoin = (startDate) => institute.try('enrolment.add', { batchId, studentIds: [tara], startDate });
    expect(rejoin('2026-03-10').problem).toMatchObject({ code: 'enrolmentOverlaps', field: 'startDate' });
    expect(rejoin('2026-02-01').problem.code).toBe('enrolmentOverlaps');
    expect(rejoin('2026-03-11').problem).toBeUndefined();
    expect(outstandingOf(institute.book, tara)).toBe('2000.00');
  });

  it('takes in all of the chosen students or none', () => {
    const { institute, tara, dev, names } = setUp();
    const batchId = institute.batch({ name: 'Maths' });
    const enrol = (studentIds) =>
      institute.try('enrolment.add', { batchId, studentIds, startDate: '2026-03-02' });
    institute.do('student.archive', { studentId: dev });

    expect(enrol([]).problem).toEqual({ code: 'studentRequired', field: 'studentIds' });
    expect(enrol([tara, dev]).problem).toEqual({ code: 'studentArchived', values: { student: 'Dev' } });
    expect(names(batchId, '2026-03-02')).toEqual([]);
    institute.do('student.restore', { studentId: dev });
    enrol([tara, dev]);
    expect(names(batchId, '2026-03-02')).toEqual(['Dev', 'Tara']);
  });

  it('ends when its batch is archived', () => {
    const { institute, batchId, tara, names } = setUp();
    institute.do('batch.archive', { batchId });
    expect(names(batchId, '2026-03-03')).toEqual([]);
    const again = { batchId, studentIds: [tara], startDate: '2026-03-05' };
    expect(institute.try('enrolment.add', again).problem.code).toBe('batchArchived');
  });

  it("is not found under another student's id", () => {
    const { institute, dev, ref } = setUp();
    const { problem } = institute.try('enrolment.end', { ...ref, studentId: dev, endDate: '2026-03-10' });
    expect(problem).toEqual({ code: 'notFound' });
  });

  it('moves only to another batch, on one of its own days', () => {
    const { institute, batchId, ref } = setUp();
    const maths = institute.batch({ name: 'Maths' });
    const move = (batchId, startDate) =>
      institute.try('enrolment.move', { ...ref, batchId, startDate }).problem?.code;
    expect(move(batchId, '2026-03-10')).toBe('sameBatch');
    expect(move(maths, '2026-02-28')).toBe('beforeEnrolment');
    expect(move(maths, '2026-03-10')).toBeUndefined();
    expect(move(maths, '2026-03-10')).toBe('enrolmentEnded');
  });
});

describe('promoting a batch', () => {
  const nextYear = {
    name: 'Physics XII',
    weekdays: [2, 4],
    startTime: '17:00',
    endTime: '18:00',
    monthlyFee: '2400',
    startDate: '2026-04-01',
  };

  it('moves those who stay, drops the leavers, and leaves arrears with each student', () => {
    const { institute, batchId, tara, dev, names } = setUp();
    institute.goTo('2026-04-01');
    const next = institute.do('batch.promote', { ...nextYear, fromBatchId: batchId, studentIds: [tara] });

    expect(names(batchId, '2026-03-31')).toEqual(['Dev', 'Tara']);
    expect(names(batchId, '2026-04-01')).toEqual([]);
    expect(names(next, '2026-04-01')).toEqual(['Tara']);
    expect(institute.book.batches.get(batchId).archived).toBe(true);
    expect(outstandingOf(institute.book, tara)).toBe('4400.00');
    expect(openDuesOf(institute.book, dev)).toMatchObject([{ month: '2026-03', amount: '2000.00' }]);
  });

  it('can be prepared ahead, while the old batch finishes its classes', () => {
    const { institute, batchId, tara, names } = setUp();
    institute.do('batch.promote', { ...nextYear, fromBatchId: batchId, studentIds: [tara] });
    expect(institute.book.batches.get(batchId).archived).toBe(false);
    expect(names(batchId, '2026-03-30')).toEqual(['Dev', 'Tara']);
    expect(outstandingOf(institute.book, tara)).toBe('2000.00');

    institute.goTo('2026-04-01');
    institute.do('dues.generate', {});
    expect(outstandingOf(institute.book, tara)).toBe('4400.00');
  });

  it('takes in a ticked student whose last day was already set, and nobody from outside', () => {
    const { institute, batchId, tara, ref, names } = setUp();
    institute.do('enrolment.end', { ...ref, endDate: '2026-03-20' });
    const promote = (studentIds) =>
      institute.try('batch.promote', { ...nextYear, fromBatchId: batchId, studentIds });
    expect(promote([institute.student('2026-03-01', [])]).problem).toEqual({ code: 'notFound' });
    expect(names(promote([tara]).id, '2026-04-01')).toEqual(['Tara']);
    expect(names(batchId, '2026-03-21')).toEqual(['Dev']);
  });

  it.each([
    [true, '0.00'],
    [false, '2400.00'],
  ])('with keepOwnFees %s bills a free place %s', (keepOwnFees, owed) => {
    const { institute, batchId } = setUp();
    const scholar = institute.student('2026-03-01', [batchId], { ownFees: { [batchId]: '0' } });
    institute.goTo('2026-04-01');
    institute.do('batch.promote', { ...nextYear, fromBatchId: batchId, studentIds: [scholar], keepOwnFees });
    expect(outstandingOf(institute.book, scholar)).toBe(owed);
  });
});
