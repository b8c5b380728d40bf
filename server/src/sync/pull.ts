import {
  combine,
  dayOf,
  idField,
  REFERENCED_ROWS,
  refuse,
  TABLES,
  WAITING_STATUSES,
  workingSet,
  type Clause,
  type Membership,
  type PullReply,
  type RemovedIds,
  type Selection,
  type TableName,
} from '@takhti/domain';
import { without } from 'es-toolkit';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import type { TableVersions } from '../db/schema';
import { runPrepared } from '../db/statement';
import { isPartlyHidden } from '../rows/layout';
import { loadTables, type TableJson } from '../rows/load';
import type { Selector } from '../rows/selector';
import { removedAfter, stillGone } from './tombstones';

export interface Pulled extends Pick<PullReply, 'cursor' | 'reset' | 'removed' | 'waitingMessages'> {
  tableJsons: TableJson[];
}

/** Read in the same statement as the rows, and so from the same snapshot. */
interface Position {
  cursor: string | null;
  waiting: number | null;
}

export const nothingNew = (cursor: string): Pulled => ({ cursor, reset: false, tableJsons: [], removed: {} });

const newestCursor = ({ institute }: Selector) =>
  `(select cursor from institute_versions where institute_id = ${institute})`;

const WAITING: Clause<'messages'> = { status: WAITING_STATUSES };
const countWaiting = (selector: Selector) =>
  `(select count(*)::integer from (${selector.matching('messages', WAITING)}) waiting)`;

const at = ({ cursor, waiting }: Position) => ({
  cursor: cursor ?? refuse('noInstitute'),
  waitingMessages: waiting ?? undefined,
});

const BULKY: TableName[][] = [['sessions'], ['dues', 'payments']];
const THE_REST = without(TABLES, ...BULKY.flat());

/** Writing JSON is most of the work, so three connections share it. One cursor in all means one state. */
async function pullWorkingSet({ pool, clock }: ServerContext, member: Membership): Promise<Pulled> {
  const selection = workingSet(dayOf(clock()));
  const load = (tables: readonly TableName[]) =>
    loadTables<Position>(pool, member, selection, {
      tables,
      selectExtras: (_, selector) => ({
        cursor: newestCursor(selector),
        waiting: tables.includes('messages') ? countWaiting(selector) : 'null',
      }),
    });
  const shared = await Promise.all([load(THE_REST), ...BULKY.map(load)]);
  const agree = shared.every(({ extras }) => extras.cursor === shared[0].extras.cursor);
  const parts: typeof shared = agree ? shared : [await load(TABLES)];
  return {
    ...at(parts[0].extras),
    reset: true,
    tableJsons: parts.flatMap(({ tableJsons }) => tableJsons),
    removed: {},
  };
}

function selectChanges(sinceVersion: number, tables: readonly TableName[], { role }: Membership): Selection {
  // With both bounds of the range given, the planner estimates few rows and uses the index.
  const version = { from: sinceVersion + 1, to: Number.MAX_SAFE_INTEGER };
  const getClause = (table: TableName) =>
    role !== 'owner' && isPartlyHidden(table) ? { version, tutorVersion: version } : { version };
  return combine(Object.fromEntries(tables.map((table) => [table, [getClause(table)]])), REFERENCED_ROWS);
}

interface ChangeSummary extends Position {
  scopeVersion: string;
  removed: RemovedIds | null;
}

const loadChanges = (pool: Pool, member: Membership, sinceVersion: number, tables: readonly TableName[]) =>
  loadTables<ChangeSummary>(pool, member, selectChanges(sinceVersion, tables, member), {
    selectExtras(statement, selector) {
      const { institute } = selector;
      const memberId = statement.bind(member.id, 'uuid');
      return {
        cursor: newestCursor(selector),
        waiting: tables.includes('messages')
          ? `case when exists (select from ${selector.taken('messages')}) then ${countWaiting(selector)} end`
          : 'null',
        scopeVersion: `(select scope_version from members where institute_id = ${institute} and id = ${memberId})`,
        removed: removedAfter(
          institute,
          statement.bind(sinceVersion, 'bigint'),
          member.role !== 'owner' && memberId,
        ),
      };
    },
  });

interface CursorLookup {
  sinceVersion: number;
  newestCursor: string;
  tableVersions: TableVersions;
}

const FIND_CURSOR = `
  select c.version::float8 as "sinceVersion", v.cursor as "newestCursor", v.table_versions as "tableVersions"
  from cursors c join institute_versions v using (institute_id)
  where institute_id = $1 and c.token = $2`;

/** Each subset of tables is a separate prepared statement, so their number is bounded. */
const MAX_TABLE_SUBSET_SIZE = 4;

async function pullChanges(
  context: ServerContext,
  member: Membership,
  lookup: CursorLookup,
): Promise<Pulled> {
  const { sinceVersion, tableVersions } = lookup;
  const changedTables = TABLES.filter((table) => (tableVersions[table] ?? 0) > sinceVersion);
  const tables = changedTables.length <= MAX_TABLE_SUBSET_SIZE ? changedTables : TABLES;
  let changes = await loadChanges(context.pool, member, sinceVersion, tables);
  // A write that committed after the lookup may have changed a table outside the subset.
  if (tables !== TABLES && changes.extras.cursor !== lookup.newestCursor)
    changes = await loadChanges(context.pool, member, sinceVersion, TABLES);

  const { tableJsons, extras } = changes;
  if (sinceVersion < Number(extras.scopeVersion)) return pullWorkingSet(context, member);
  return {
    ...at(extras),
    reset: false,
    tableJsons,
    removed: extras.removed ? stillGone(extras.removed, tableJsons) : {},
  };
}

/** What changed since a cursor. With none, or one that this database never gave out, a whole working set. */
export async function pull(
  context: ServerContext,
  member: Membership,
  cursor: string | undefined,
): Promise<Pulled> {
  const token = idField.safeParse(cursor).data;
  const [lookup] = token
    ? await runPrepared<CursorLookup>(context.pool, FIND_CURSOR, [member.instituteId, token])
    : [];
  return lookup ? pullChanges(context, member, lookup) : pullWorkingSet(context, member);
}
