import {
  refuse,
  type Changes,
  type Context,
  type Id,
  type Outcome,
  type Plan,
  type Verdict,
} from '@takhti/domain';
import { verdicts } from '../db/schema';
import { loadTables, parseBook } from '../rows/load';
import type { LockedInstitute } from './lockedInstitute';

export interface Applied {
  verdict: Verdict;
  /** Empty for a refusal or a replay. */
  changes: Changes;
}

interface Preconditions {
  member: { userId: Id | null } | null;
  previousRun: { userId: Id | null; verdict: Verdict } | null;
}

function verdictOf(id: Id, outcome: Outcome, stored: Changes): Verdict {
  if (!outcome.ok) return { id, ok: false, problem: outcome.problem };
  const receiptNo = stored.payments?.find((payment) => payment.id === id)?.after?.receiptNo;
  return { id, ok: true, ...(receiptNo && { receiptNo }) };
}

/**
 * Checks the membership and for a replay, runs a plan and stores what it changed. Both checks read after the
 * lock was taken, so they see whatever another process has just committed.
 */
export async function applyPlan(
  locked: LockedInstitute,
  plan: Plan,
  { id, actor, at }: Context,
  { keepVerdict }: { keepVerdict: boolean },
): Promise<Applied> {
  const { client, instituteId, now } = locked;
  const { tableJsons, extras } = await loadTables<Preconditions>(client, { instituteId }, plan.needs, {
    selectExtras: (statement, { institute }) => ({
      member: `(select json_build_object('userId', user_id) from members
      where institute_id = ${institute} and id = ${statement.bind(actor.memberId, 'uuid')}
        and role = ${statement.bind(actor.role, 'text')} and status = 'active')`,
      previousRun: `(select json_build_object('userId', user_id, 'verdict', verdict) from verdicts
      where institute_id = ${institute} and id = ${statement.bind(id, 'uuid')})`,
    }),
  });
  const { member, previousRun } = extras;
  if (actor.memberId && !member) refuse('noInstitute');
  const userId = member?.userId ?? null;
  if (previousRun) {
    const isSameUser = previousRun.userId === userId;
    return {
      verdict: isSameUser ? previousRun.verdict : { id, ok: false, problem: { code: 'idTaken' } },
      changes: {},
    };
  }

  const outcome = plan.run(parseBook(tableJsons));
  const changes = await locked.store(
    outcome.ok ? outcome.changes : {},
    { by: actor.memberId, at },
    (writer, stored) => {
      if (keepVerdict)
        writer.insert(verdicts, [{ id, userId, verdict: verdictOf(id, outcome, stored), createdAt: now }]);
    },
  );
  return { verdict: verdictOf(id, outcome, changes), changes };
}
