import {
  contextOf,
  planCommand,
  planRule,
  Refusal,
  refuse,
  SERVER_ACTOR,
  type Actor,
  type Changes,
  type CommandEnvelope,
  type CommandRule,
  type Id,
  type Instant,
  type Membership,
  type Outcome,
  type Plan,
} from '@takhti/domain';
import { randomUUID } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { databaseErrorOf, DatabaseUnreachable, inTransaction } from '../db/database';
import { runPrepared } from '../db/statement';
import type { Viewer } from '../rows/selector';
import { applyPlan, type Applied } from './applyPlan';
import { LockedInstitute, type VersionRow } from './lockedInstitute';
import { Turns } from './turns';

type Work<Result> = (locked: LockedInstitute) => Promise<Result>;
type CommitListener = (instituteId: Id, changes: Changes) => void;

const VERSION_COLUMNS =
  'version::float8 + 1 as "nextVersion", table_versions as "tableVersions", receipt_serials as "receiptSerials"';
const LOCK = `select ${VERSION_COLUMNS} from institute_versions where institute_id = $1 for no key update`;
const LOCK_NEW = `insert into institute_versions (institute_id) values ($1) returning ${VERSION_COLUMNS}`;

async function acquireLock(client: PoolClient, lockSql: string, instituteId: Id): Promise<VersionRow> {
  const [versionRow] = await runPrepared<VersionRow>(client, lockSql, [instituteId]);
  return versionRow ?? refuse('noInstitute');
}

const FAILED: Plan = { needs: {}, run: () => ({ ok: false, problem: { code: 'commandFailed' } }) };

/** SQLSTATE classes that blame the data: cardinality, bad values, constraints and program limits. */
const DATA_FAULT = /^(21|22|23|54)/;

function wouldFailAgain(error: unknown): boolean {
  const databaseError = databaseErrorOf(error);
  if (databaseError) return DATA_FAULT.test(databaseError.code ?? '');
  return !(error instanceof Refusal || error instanceof DatabaseUnreachable);
}

const actorOf = (author: Viewer): Actor =>
  author.id === undefined ? SERVER_ACTOR : { memberId: author.id, role: author.role };

/** Runs a rule within a lock that is already held. With an `id`, a repeat changes nothing. */
export async function applyRule<Schema extends z.ZodType>(
  locked: LockedInstitute,
  author: Viewer,
  rule: CommandRule<Schema>,
  payload: z.input<Schema>,
  id?: Id,
): Promise<Outcome> {
  const context = contextOf({ id: id ?? randomUUID(), at: locked.now }, actorOf(author), locked.now);
  const plan = planRule(rule, payload, context);
  const { verdict, changes } = await applyPlan(locked, plan, context, { keepVerdict: id !== undefined });
  return verdict.ok ? { ok: true, changes } : { ok: false, problem: verdict.problem };
}

/**
 * The one door for writes, by requests and jobs alike. Every method throws the refusal `noInstitute` once the
 * institute or the membership is gone.
 */
export class Writer {
  private readonly turns = new Turns();
  private readonly listeners: CommitListener[] = [];

  constructor(
    private readonly pool: Pool,
    private readonly clock: () => Instant,
    private readonly logger: Logger,
  ) {}

  afterCommit(listener: CommitListener): void {
    this.listeners.push(listener);
  }

  /** Applies a phone's command once. A replay gets the same verdict. */
  async applyCommand(member: Membership, command: CommandEnvelope): Promise<Applied> {
    const actor = actorOf(member);
    const apply = (planAt: (now: Instant) => Plan) =>
      this.locked(member.instituteId, (locked) => {
        const context = contextOf(command, actor, locked.now);
        return applyPlan(locked, planAt(locked.now), context, { keepVerdict: true });
      });
    try {
      return await apply((now) => planCommand(command, actor, now));
    } catch (err) {
      if (!wouldFailAgain(err)) throw err;
      // A 5xx would have the phone send it for ever, with everything else waiting behind it.
      this.logger.error({ err, instituteId: member.instituteId, commandId: command.id }, 'A command failed');
      return apply(() => FAILED);
    }
  }

  /** Runs a rule that no phone may push: as a member, or with `{ instituteId }` as the server itself. */
  rule<Schema extends z.ZodType>(
    author: Viewer,
    rule: CommandRule<Schema>,
    payload: z.input<Schema>,
    id?: Id,
  ): Promise<Outcome> {
    return this.locked(author.instituteId, (locked) => applyRule(locked, author, rule, payload, id));
  }

  /** `work` must use only the connection that it is given, and wait on nothing slow such as SMTP. */
  locked<Result>(instituteId: Id, work: Work<Result>): Promise<Result> {
    return this.runLocked(LOCK, instituteId, work);
  }

  /** The same for an institute that `work` is about to store. */
  lockedNew<Result>(instituteId: Id, work: Work<Result>): Promise<Result> {
    return this.runLocked(LOCK_NEW, instituteId, work);
  }

  private async runLocked<Result>(lockSql: string, instituteId: Id, work: Work<Result>): Promise<Result> {
    // Waiting here and not on the lock keeps one busy institute from taking every connection.
    const { result, stored } = await this.turns.take(instituteId, () =>
      inTransaction(this.pool, async (client) => {
        // A connection runs its queries in order, so those of `work` are pipelined behind the lock.
        const lock = acquireLock(client, lockSql, instituteId);
        const locked = new LockedInstitute(client, instituteId, lock, this.clock());
        const pendingResult = work(locked);
        await Promise.allSettled([lock, pendingResult]);
        // A failed lock is the root cause of any error from `work`, so it is thrown first.
        await lock;
        return { result: await pendingResult, stored: locked.stored };
      }),
    );
    for (const changes of stored) for (const listener of this.listeners) listener(instituteId, changes);
    return result;
  }
}
