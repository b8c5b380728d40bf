import {
  batchesToldOfRemoval,
  eachTable,
  mailboxOf,
  type Change,
  type Changes,
  type Member,
  type Row,
  type TableName,
} from '@takhti/domain';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isEqual } from 'es-toolkit';
import { tombstones } from '../db/schema';
import { childrenOf, type Children, type Stamp } from './children';
import { tableOf } from './layout';
import type { RowWriter } from './rowWriter';

interface RowChange {
  before: object | undefined;
  after: object | undefined;
}

function writeRows(writer: RowWriter, table: PgTable, changes: RowChange[]): void {
  writer.insert(
    table,
    changes.flatMap(({ before, after }) => (!before && after) || []),
  );
  writer.upsert(
    table,
    changes.flatMap(({ before, after }) => (before && after) || []),
  );
  writer.delete(
    table,
    changes.flatMap(({ before, after }) => (!after && before) || []),
  );
}

function childChanges(children: Children<Row<TableName>>, parent: Change, stamp: Stamp): RowChange[] {
  const before = parent.before ? children.rowsOf(parent.before, stamp) : {};
  const after = parent.after ? children.rowsOf(parent.after, stamp) : {};
  return Object.keys({ ...before, ...after })
    .filter((key) => !isEqual(before[key], after[key]))
    .map((key) => ({ before: before[key], after: after[key] }));
}

const withMailbox = ({ before, after }: Change): RowChange => ({
  before,
  after: after && { ...after, mailbox: mailboxOf((after as Member).email) },
});

/** Adds a command's changes to the writer's statement, with their child rows and tombstones. */
export function writeChanges(writer: RowWriter, changes: Changes, stamp: Stamp): void {
  for (const [tableName, list] of eachTable(changes)) {
    writeRows(writer, tableOf(tableName), tableName === 'members' ? list.map(withMailbox) : list);

    const children = childrenOf(tableName);
    if (children)
      writeRows(
        writer,
        children.table,
        list.flatMap((it) => childChanges(children, it, stamp)),
      );

    writer.upsert(
      tombstones,
      list.flatMap(({ id, before, after }) =>
        before && !after ? { tableName, id, batchIds: batchesToldOfRemoval(tableName, before) } : [],
      ),
    );
  }
}
