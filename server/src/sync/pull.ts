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
import type { ServerContext } from '../context';
import { runPrepared } from '../db/statement';
import { isPartlyHidden } from '../rows/layout';
import { loadLists, type RowLists } from '../rows/load';
import type { Selector } from '../rows/selector';
import { removedAfter, stillGone } from './tombstones';

export interface Pulled extends Pick<PullReply, 'cursor' | 'reset' | 'removed' | 'waitingMessages'> {
  lists: RowLists;
}

/** Read in the same statement as the rows, and so from the same snapshot. */
interface Position {
  cursor: string | null;
  waiting: number | null;
}

export const nothingNew = (cursor: string): Pulled => ({ cursor, reset: false, lists: [], removed: {} });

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
    loadLists<Position>(pool, member, selection, {
      tables,
      alongside: (_, selector) => ({
        cursor: newestCursor(selector),
        waiting: tables.includes('messages') ? countWaiting(selector) : 'null',
      }),
    });
  const shared = await Promise.all([load(THE_REST), ...BULKY.map(load)]);
  const agree = shared.every(({ extras }) => extras.cursor === shared[0].extras.cursor);
  const parts: typeof shared = agree ? shared : [await load(TABLES)];
  return { ...at(parts[0].extras), reset: true, lists: parts.flatMap(({ lists }) => lists), removed: {} };
}

function changedAfter(since: number, { role }: Membership): Selection {
  // Told both ends of a range, the planner expects few rows and uses the index.
  const version = { from: since + 1, to: Number.MAX_SAFE_INTEGER };
  const changedIn = (table: TableName) =>
    role !== 'owner' && isPartlyHidden(table) ? { version, tutorVersion: version } : { version };
  return combine(Object.fromEntries(TABLES.map((table) => [table, [changedIn(table)]])), REFERENCED_ROWS);
}

async function pullChanges(context: ServerContext, member: Membership, since: number): Promise<Pulled> {
  type Extras = Position & { scopeVersion: string; removed: RemovedIds | null };
  const { lists, extras } = await loadLists<Extras>(context.pool, member, changedAfter(since, member), {
    alongside(statement, selector) {
      const { institute } = selector;
      const memberId = statement.bind(member.id, 'uuid');
      return {
        cursor: newestCursor(selector),
        waiting: `case when exists (select from ${selector.taken('messages')}) then ${countWaiting(selector)} end`,
        scopeVersion: `(select scope_version from members where institute_id = ${institute} and id = ${memberId})`,
        removed: removedAfter(
          institute,
          statement.bindUnseen(since, 'bigint'),
          member.role !== 'owner' && memberId,
        ),
      };
    },
  });
  if (since < Number(extras.scopeVersion)) return pullWorkingSet(context, member);
  return {
    ...at(extras),
    reset: false,
    lists,
    removed: extras.removed ? stillGone(extras.removed, lists) : {},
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
  return known ? pullChanges(context, member, Number(known.version)) : pullWorkingSet(context, member);
}
