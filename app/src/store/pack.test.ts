import fc from 'fast-check';
import { pack, unpack } from './pack';

const stored = (value) => JSON.parse(JSON.stringify(value));

test('any JSON comes back as it went in', () => {
  const key = fc.string().filter((text) => text !== '__proto__');
  const data = fc.anything({
    key,
    values: [fc.string(), fc.integer(), fc.boolean(), fc.constantFrom(null, 0.5, '1', 1)],
  });
  fc.assert(
    fc.property(data, (value) => expect(unpack(stored(pack(value)))).toEqual(stored(value))),
    { seed: 1, numRuns: 300 },
  );
});

test('a column name or a repeated value is stored once', () => {
  const rows = ['a', 'b', 'c'].map((id) => ({ id, status: 'pending', hidden: undefined }));
  expect(JSON.stringify(pack(rows)).match(/status|pending|hidden/g)).toEqual(['status', 'pending']);
});

test('a table with more values than three digits can number comes back whole', () => {
  const ids = Array.from({ length: 70_000 }, (_, index) => index);
  expect(JSON.stringify(unpack(stored(pack([ids, ids]))))).toBe(JSON.stringify([ids, ids]));
});
