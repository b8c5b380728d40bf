import {
  feeMonthsFrom,
  OPEN_STATUSES,
  recentMonthTotals,
  TOP_OVERDUE,
  trendFrom,
  weeklyCounts,
  addDays,
  type Analytics,
  type Clause,
  type Day,
  type MarkCounts,
  type Membership,
  type OverdueStudent,
} from '@takhti/domain';
import type { Connection } from '../db/database';
import type { Statement } from '../db/statement';
import { loadTables, parseBook } from '../rows/load';
import type { Selector } from '../rows/selector';

interface Sums {
  days: (MarkCounts & { date: Day })[];
  batches: Analytics['batches'];
  overdue: OverdueStudent[];
}

const COUNTS = 'sum(present) as present, sum(absent) as absent, sum(late) as late';

const listOf = (query: string, order: string) =>
  `(select coalesce(json_agg(r order by ${order}), '[]') from (${query}) r)`;

/** Adds up the counts that each session stores, so it never reads a mark. */
function selectSums(statement: Statement, selector: Selector, today: Day): Record<keyof Sums, string> {
  const heldClause: Clause<'sessions'> = { status: ['held'], date: { from: trendFrom(today), to: today } };
  const lateClause: Clause<'dues'> = { status: OPEN_STATUSES, payBy: { to: addDays(today, -1) } };
  const held = statement.step(
    `select batch_id, date, present, absent, late from (${selector.matching('sessions', heldClause)}) s`,
  );
  const owing = statement.step(`
      select student_id as id, sum(amount - paid) as owed, min(pay_by) as since from (${selector.matching('dues', lateClause)}) d
      group by student_id order by owed desc, since, id limit ${TOP_OVERDUE}`);
  return {
    days: listOf(`select date, ${COUNTS} from ${held} group by date`, 'date'),
    batches: listOf(
      `select name, sums.* from (select batch_id as id, ${COUNTS} from ${held} group by batch_id) sums
        join (${selector.matching('batches', {})}) b using (id)`,
      'name, id',
    ),
    overdue: listOf(
      `select id, name, parent_phone as "parentPhone", archived, owed::text as amount, since
        from ${owing} join (${selector.matching('students', {})}) s using (id)`,
      'amount::numeric desc, since, id',
    ),
  };
}

export async function loadAnalytics(
  connection: Connection,
  member: Membership,
  today: Day,
): Promise<Analytics> {
  const selection = { monthTotals: [{ id: { from: feeMonthsFrom(today) } }] };
  const { tableJsons, extras } = await loadTables<Sums>(connection, member, selection, {
    selectExtras: (statement, selector) => selectSums(statement, selector, today),
  });
  return {
    weeks: weeklyCounts(extras.days, today),
    batches: extras.batches,
    ...(member.role === 'owner' && {
      fees: { months: recentMonthTotals(parseBook(tableJsons), today), overdue: extras.overdue },
    }),
  };
}
