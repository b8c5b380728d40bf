import {
  applyChanges,
  historyQuery,
  historyRows,
  planCommand,
  select,
  TABLES,
  TUTOR_FIELDS,
  tutorRows,
  workingSet,
} from '@takhti/domain';
import { rowColumnsOf } from '@takhti/server/rows/layout';
import { loadBook } from '@takhti/server/rows/load';
import { mapValues, pick, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';
import { plant } from './access/planted';
import { envelope } from './access/row';
import { historyQueries } from './access/rows/sync';
import { OURS, THEIRS, TODAY } from './access/story';
import { TABLE } from './access/table';

const api = await TestServer.start({ day: TODAY });
afterAll(() => api.stop());

const COMMAND_ROWS = TABLE.filter((row) => row.payload);
const plain = (book, shape = (row) => row) =>
  mapValues(book, (rows, table) => mapValues(Object.fromEntries(rows), (row) => shape(row, table)));

describe('rows come back exactly as the rules made them', () => {
  const numbered = (row, table) =>
    table === 'payments' ? { ...row, receiptNo: expect.stringMatching(/^R-2026-000\d$/) } : row;

  it.each(COMMAND_ROWS)('$name', async ({ name, payload }) => {
    const { owner, book, read } = await plant(api, OURS);
    const command = envelope(name, payload(OURS.ids));
    const inMemory = { ...OURS.books.at(-1), institutes: book.institutes };
    const { changes } = planCommand(command, { memberId: owner.member.id, role: 'owner' }, api.now).run(
      inMemory,
    );

    await owner.push([command]);
    expect(plain(await read())).toStrictEqual(plain(applyChanges(inMemory, changes), numbered));
  });
});

describe('SQL selects what the phone would', async () => {
  const { owner, assigned, book } = await plant(api, OURS);
  // One neighbour has the very same ids, and the other has none of them.
  await plant(api, OURS, { fees: false });
  await plant(api, THEIRS);
  const tutorsBook = select(book, tutorRows(assigned.member.id));

  async function expectSameRows(selection) {
    const load = async ({ member }) => plain(await loadBook(api.server.context.pool, member, selection));
    expect(await load(owner)).toEqual(plain(select(book, selection)));
    expect(await load(assigned)).toEqual(
      plain(select(tutorsBook, selection), (row, table) => pick(row, TUTOR_FIELDS[table])),
    );
  }

  it.each([TODAY, '2026-05-19', '2026-09-01'])('for the working set on %s', (day) =>
    expectSameRows(workingSet(day)),
  );

  it.each(historyQueries.map((query) => query(OURS.ids)))('for the history of $of', (query) =>
    expectSameRows(historyRows(historyQuery.parse(query))),
  );

  it('for what each command needs', async () => {
    const actor = { memberId: owner.member.id, role: 'owner' };
    for (const { name, payload } of COMMAND_ROWS)
      await expectSameRows(planCommand(envelope(name, payload(OURS.ids)), actor, api.now).needs);
  });

  it('for random selections', async () => {
    const columnsOf = (table) =>
      rowColumnsOf(table).filter(({ type }) => !/json|numeric|smallint\[/.test(type));

    function conditions(table, { field, type }) {
      const values = uniq([...book[table].values()].flatMap((row) => row[field] ?? []));
      const links = TABLES.slice(0, TABLES.indexOf(table)).flatMap((earlier) =>
        columnsOf(earlier)
          .filter((it) => it.type.replace('[]', '') === type.replace('[]', ''))
          .map((it) => ({ table: earlier, field: it.field })),
      );
      const value = values.length && fc.constantFrom(...values);
      const link = links.length && fc.constantFrom(...links);
      const ordered = /date|time|int/.test(type);
      return fc
        .oneof(
          ...[
            fc.subarray([...values, null]),
            link && fc.record({ among: link }),
            link && ordered && fc.record({ fromLeast: link }),
            value && ordered && fc.record({ from: value, to: value }, { requiredKeys: [] }),
          ].filter(Boolean),
        )
        .map((condition) => [field, condition]);
    }

    function clauses(table) {
      const sortable = columnsOf(table).filter(
        ({ type, definition }) => definition.notNull && !/\[|bool/.test(type),
      );
      const top = fc.record(
        {
          count: fc.integer({ min: 1, max: 5 }),
          by: fc.constantFrom(...sortable.map(({ field }) => [field, 'id'])),
          descending: fc.constant(true),
        },
        { requiredKeys: ['count', 'by'] },
      );
      const entry = fc.oneof(...columnsOf(table).map((column) => conditions(table, column)));
      const clause = fc
        .tuple(fc.array(entry, { maxLength: 2 }), fc.record({ top }, { requiredKeys: [] }))
        .map(([entries, limit]) => ({ ...Object.fromEntries(entries), ...limit }));
      return fc.array(clause, { maxLength: 2 });
    }

    const selections = fc.record(Object.fromEntries(TABLES.map((table) => [table, clauses(table)])));
    await fc.assert(fc.asyncProperty(selections, expectSameRows), { seed: 20260415, numRuns: 25 });
  });
});
