import { expect, it } from 'vitest';
import { directoryOf, filterDirectory, searchDirectory } from '..';
import { TestInstitute } from '../testing/institute';

const TODAY = '2026-04-15';
const names = (listings) => listings.map(({ student }) => student.name);

function setUp() {
  const institute = new TestInstitute(TODAY);
  const [physics, maths] = [institute.batch(), institute.batch({ name: 'Maths' })];
  institute.student('2026-04-01', [physics], {
    name: 'Tara Rao',
    parentName: 'Meena',
    parentPhone: '9876543210',
  });
  institute.student(TODAY, [maths], { name: 'antara Sen', parentPhone: '9198765432', phone: '7000000001' });
  institute.student(TODAY, [], { name: 'कबीर खान', parentPhone: '8000000002' });
  const studentId = institute.student('2026-04-01', [physics], { name: 'Zoya', parentPhone: '8000000003' });
  institute.do('student.archive', { studentId });
  return { institute, physics };
}

it.each([
  ['', ['antara Sen', 'Tara Rao', 'Zoya', 'कबीर खान']],
  ['TARA', ['Tara Rao', 'antara Sen']],
  [' rao  ta', ['Tara Rao']],
  ['meena', ['Tara Rao']],
  ['खान', ['कबीर खान']],
  ['98765', ['antara Sen', 'Tara Rao']],
  ['9198', ['antara Sen']],
  ['+91 98765 43210', ['Tara Rao']],
  ['098765-43210', ['Tara Rao']],
  ['919876543210', ['Tara Rao']],
  ['७०००', ['antara Sen']],
  ['.*', []],
])('searches for %j', (typed, found) => {
  expect(names(searchDirectory(directoryOf(setUp().institute.book.students), typed))).toEqual(found);
});

it('is built again only when a student changes', () => {
  const { institute } = setUp();
  const before = directoryOf(institute.book.students);
  institute.batch();
  expect(directoryOf(institute.book.students)).toBe(before);
  institute.student(TODAY, [], { name: 'Aarav' });
  expect(names(directoryOf(institute.book.students))[0]).toBe('Aarav');
});

it('filters by batch, dues and archive', () => {
  const { institute, physics } = setUp();
  const filtered = (filter) => names(filterDirectory(institute.book, filter, TODAY));
  expect(filtered({ batchId: physics })).toEqual(['Tara Rao']);
  expect(filtered({ enrolled: true })).toEqual(['antara Sen', 'Tara Rao']);
  expect(filtered({ dues: 'owing' })).toEqual(['antara Sen', 'Tara Rao']);
  expect(filtered({ dues: 'overdue' })).toEqual(['Tara Rao']);
  expect(filtered({ dues: 'clear' })).toEqual(['कबीर खान']);
  expect(filtered({ archived: true, dues: 'owing' })).toEqual(['Zoya']);
});
