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
import type { ServerContext } from '../context';
import { runPrepared } from '../db/statement';
import { isPartlyHidden } from '../rows/layout';
import { loadJson, parseBook } from '../rows/load';
import type { Selector } from '../rows/selector';

/** A reply whose rows are still the JSON text that PostgreSQL wrote. */
export interface Pulled extends Pick<PullReply, 'cursor' | 'reset' | 'removed' | 'waitingMessages'> {
  rows: string;
}

interface Extras {
  cursor: string | null;
  scopeVersion: string;
  removed: RemovedIds | null;
  waiting: number | null;
}

export const nothingNew = (cursor: string): Pulled => ({ cursor, reset: false, rows: '{}', removed: {} });

function changedAfter(since: number, { role }: Membership): Selection {
  // Told both ends of a range, the planner expects few rows and uses the index.
  const version = { from: since + 1, to: Number.MAX_SAFE_INTEGER };
  const changedIn = (table: TableName) =>
    role !== 'owner' && isPartlyHidden(table) ? { version, tutorVersion: version } : { version };
  return combine(Object.fromEntries(TABLES.map((table) => [table, [changedIn(table)]])), REFERENCED_ROWS);
}

function removedAfter(institute: string, since: string, tutor: string | false): string {
  const theirBatches = `select id from batches where institute_id = ${institute} and ${tutor} = any(tutor_ids)`;
  return `(select json_object_agg(table_name, ids) from (
    select table_name, array_agg(id order by id) as ids from tombstones
    where institute_id = ${institute} and version > ${since}
      ${tutor ? `and (batch_ids is null or batch_ids && array(${theirBatches}))` : ''}
    group by table_name) gone)`;
}

function countWaiting(selector: Selector, onlyIfChanged: boolean): string {
  const waiting: Clause<'messages'> = { status: WAITING_STATUSES };
  const count = `(select count(*)::integer from (${selector.matching('messages', waiting)}) waiting)`;
  return onlyIfChanged
    ? `case when exists (select from ${selector.taken('messages')}) then ${count} end`
    : count;
}

/** A class has the same id when it is made again, and is then both a changed row and a tombstone. */
function stillGone(removed: RemovedIds, rows: string): RemovedIds {
  const book = parseBook(rows);
  return Object.fromEntries(
    Object.entries(removed)
      .map(([table, ids]) => [table, ids.filter((id) => !book[table as TableName].has(id))] as const)
      .filter(([, ids]) => ids.length),
  );
}

/** One statement reads the rows and the cursor, so they come from one snapshot. */
async function pullAfter(
  context: ServerContext,
  member: Membership,
  since: number | undefined,
): Promise<Pulled> {
  const reset = since === undefined;
  const selection = reset ? workingSet(dayOf(context.clock())) : changedAfter(since, member);
  const { json, extras } = await loadJson<Extras>(context.pool, member, selection, (statement, selector) => {
    const { institute } = selector;
    const memberId = statement.bind(member.id, 'uuid');
    return {
      cursor: `(select cursor from institute_versions where institute_id = ${institute})`,
      scopeVersion: `(select scope_version from members where institute_id = ${institute} and id = ${memberId})`,
      removed: reset
        ? 'null'
        : removedAfter(institute, statement.bind(since, 'bigint'), member.role !== 'owner' && memberId),
      waiting: countWaiting(selector, !reset),
    };
  });
  if (!reset && since < Number(extras.scopeVersion)) return pullAfter(context, member, undefined);
  return {
    cursor: extras.cursor ?? refuse('noInstitute'),
    reset,
    rows: json,
    removed: extras.removed ? stillGone(extras.removed, json) : {},
    waitingMessages: extras.waiting ?? undefined,
  };
}

const FIND_CURSOR = 'select version from cursors where institute_id = $1 and token = $2';

/** What changed since a cursor. With none, or one that this database never gave out, a whole working set. */
export async function pull(
  context: ServerContext,
  member: Membership,
  cursor: string | undefined,
): Promise<Pulled> {
  const token = idField.safeParse(cursor).data;
  const [known] = token
    ? await runPrepared<{ version: string }>(context.pool, FIND_CURSOR, [member.instituteId, token])
    : [];
  return pullAfter(context, member, known && Number(known.version));
}
