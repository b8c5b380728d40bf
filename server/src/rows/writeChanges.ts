import {
  batchesToldOfRemoval,
  eachTable,
  mailboxOf,
  tutorsNotice,
  type Change,
  type Changes,
  type Member,
  type Row,
  type TableName,
} from '@takhti/domain';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isEqual, partition } from 'es-toolkit';
import { tombstones } from '../db/schema';
import { childrenOf, type Children, type Stamp } from './children';
import { isPartlyHidden, tableOf } from './layout';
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

const adding =
  (fields: (row: Row<TableName>) => object) =>
  ({ before, after }: Change): RowChange => ({
    before,
    after: after && { ...after, ...fields(after) },
  });

/** With the columns that only the server keeps, in groups that each write the same columns. */
function asStored(table: TableName, changes: Change[], version: number): RowChange[][] {
  if (table === 'members')
    return [changes.map(adding((row) => ({ mailbox: mailboxOf((row as Member).email) })))];
  if (!isPartlyHidden(table)) return [changes];
  // A row that merely turned up in a tutor's pull would tell them whose fee had changed.
  const [shown, hidden] = partition(changes, (change) => tutorsNotice(table, change));
  return [shown.map(adding(() => ({ tutorVersion: version }))), hidden];
}

/** Adds a command's changes to the writer's statement, with their child rows and tombstones. */
export function writeChanges(writer: RowWriter, changes: Changes, stamp: Stamp): void {
  for (const [tableName, list] of eachTable(changes)) {
    for (const group of asStored(tableName, list, writer.version))
      writeRows(writer, tableOf(tableName), group);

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
