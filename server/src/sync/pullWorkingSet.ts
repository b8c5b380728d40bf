import { dayOf, TABLES, workingSet, type Membership, type TableName } from '@takhti/domain';
import { without } from 'es-toolkit';
import type { ServerContext } from '../context';
import { loadTables } from '../rows/load';
import {
  selectCursor,
  selectWaitingCount,
  toResultFields,
  type PullResult,
  type SnapshotInfo,
} from './pullResult';

const LARGE_TABLE_GROUPS: TableName[][] = [['sessions'], ['dues', 'payments']];
const OTHER_TABLES = without(TABLES, ...LARGE_TABLE_GROUPS.flat());

/** Serializing JSON is most of the work, so the tables are loaded on three connections in parallel. */
export async function pullWorkingSet(
  { pool, clock }: ServerContext,
  member: Membership,
): Promise<PullResult> {
  const selection = workingSet(dayOf(clock()));
  const loadGroup = (tables: readonly TableName[]) =>
    loadTables<SnapshotInfo>(pool, member, selection, {
      tables,
      selectExtras: (_, selector) => ({
        cursor: selectCursor(selector),
        waitingCount: tables.includes('messages') ? selectWaitingCount(selector) : 'null',
      }),
    });
  let groups = await Promise.all([loadGroup(OTHER_TABLES), ...LARGE_TABLE_GROUPS.map(loadGroup)]);
  // Different cursors mean that a write committed between the snapshots.
  const cursorCount = new Set(groups.map(({ extras }) => extras.cursor)).size;
  if (cursorCount > 1) groups = [await loadGroup(TABLES)];
  return {
    ...toResultFields(groups[0].extras),
    reset: true,
    tableJsons: groups.flatMap(({ tableJsons }) => tableJsons),
    removed: {},
  };
}
