import {
  combine,
  REFERENCED_ROWS,
  TABLES,
  type Membership,
  type RemovedIds,
  type Selection,
  type TableName,
} from '@takhti/domain';
import { isSubset } from 'es-toolkit';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import type { TableVersions } from '../db/schema';
import { isPartlyHidden } from '../rows/layout';
import { loadTables } from '../rows/load';
import {
  selectCursor,
  selectWaitingCount,
  toResultFields,
  type PullResult,
  type SnapshotInfo,
} from './pullResult';
import { pullWorkingSet } from './pullWorkingSet';
import { removedAfter, stillGone } from './tombstones';

/** Each subset of tables is a separate prepared statement, so their number is bounded. */
const MAX_TABLE_SUBSET_SIZE = 4;

interface ChangeInfo extends SnapshotInfo {
  tableVersions: TableVersions | null;
  scopeVersion: string;
  removed: RemovedIds | null;
}

export const listChangedTables = (tableVersions: TableVersions, sinceVersion: number): TableName[] =>
  TABLES.filter((table) => (tableVersions[table] ?? 0) > sinceVersion);

function selectChanges(sinceVersion: number, tables: readonly TableName[], { role }: Membership): Selection {
  // With both bounds of the range given, the planner estimates few rows and uses the index.
  const version = { from: sinceVersion + 1, to: Number.MAX_SAFE_INTEGER };
  const getClause = (table: TableName) =>
    role !== 'owner' && isPartlyHidden(table) ? { version, tutorVersion: version } : { version };
  return combine(Object.fromEntries(tables.map((table) => [table, [getClause(table)]])), REFERENCED_ROWS);
}

const loadChanges = (pool: Pool, member: Membership, sinceVersion: number, tables: readonly TableName[]) =>
  loadTables<ChangeInfo>(pool, member, selectChanges(sinceVersion, tables, member), {
    selectExtras(statement, selector) {
      const { institute } = selector;
      const memberId = statement.bind(member.id, 'uuid');
      return {
        cursor: selectCursor(selector),
        waitingCount: tables.includes('messages')
          ? `case when exists (select from ${selector.taken('messages')}) then ${selectWaitingCount(selector)} end`
          : 'null',
        tableVersions: `(select table_versions from institute_versions where institute_id = ${institute})`,
        scopeVersion: `(select scope_version from members where institute_id = ${institute} and id = ${memberId})`,
        removed: removedAfter(
          institute,
          statement.bind(sinceVersion, 'bigint'),
          member.role !== 'owner' && memberId,
        ),
      };
    },
  });

/** Queries only `expectedTables`, and queries all tables again if any other has changed since `sinceVersion`. */
export async function pullChanges(
  context: ServerContext,
  member: Membership,
  sinceVersion: number,
  expectedTables: TableName[],
): Promise<PullResult> {
  const tables = expectedTables.length <= MAX_TABLE_SUBSET_SIZE ? expectedTables : TABLES;
  let changes = await loadChanges(context.pool, member, sinceVersion, tables);
  const changedTables = listChangedTables(changes.extras.tableVersions ?? {}, sinceVersion);
  if (!isSubset(tables, changedTables))
    changes = await loadChanges(context.pool, member, sinceVersion, TABLES);

  const { tableJsons, extras } = changes;
  if (sinceVersion < Number(extras.scopeVersion)) return pullWorkingSet(context, member);
  return {
    ...toResultFields(extras),
    reset: false,
    tableJsons,
    removed: extras.removed ? stillGone(extras.removed, tableJsons) : {},
  };
}
