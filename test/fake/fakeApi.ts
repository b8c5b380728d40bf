import {
  bookOf,
  dayOf,
  deriveId,
  describeProblem,
  formatReceiptNo,
  historyQuery,
  historyRows,
  instituteOf,
  isWaiting,
  mergeRows,
  applyChanges,
  planCommand,
  receiptYearOf,
  Refusal,
  refuse,
  rowsOf,
  select,
  TABLES,
  TUTOR_FIELDS,
  tutorRows,
  workingSet,
  type Account,
  type Book,
  type CommandEnvelope,
  type Membership,
  type PullReply,
  type Verdict,
} from '@takhti/domain';
import { isEqual, mapValues, pick, pickBy } from 'es-toolkit';
import { TestInstitute } from '../../domain/src/testing/institute';

export const OWNER = 'owner@example.com';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body;
  token?: string;
}

const STATUSES = { signedOut: 401, noInstitute: 403, ownersOnly: 403, notFound: 404 };

const failure = (problem, status = STATUSES[problem.code] ?? 422) => ({
  status,
  body: { problem, message: describeProblem(problem) },
});

const byTable = (listOf) =>
  pickBy(Object.fromEntries(TABLES.map((name) => [name, listOf(name)])), (list) => list.length);

function visibleTo(member: Membership, book: Book): Book {
  if (member.role === 'owner') return book;
  const allowed = rowsOf(select(book, tutorRows(member.id)));
  return bookOf(mapValues(allowed, (rows, name) => rows.map((row) => pick(row, TUTOR_FIELDS[name]))));
}

/**
 * The API of one institute, in memory, for the app's tests. An ID token is the person's email address.
 * Seed it with `batch`, `student` and `do`, and read `book`.
 */
export class FakeApi extends TestInstitute {
  /** Email addresses by token. Clear it to sign everybody out. */
  readonly sessions = new Map<string, string>();
  private readonly verdicts = new Map<string, Verdict>();
  private readonly cursors = new Map<string, Book>();
  private issued = 0;

  /** Goes back to an earlier `book`, as a restored database does. */
  restore(backup: Book): void {
    this.book = backup;
    this.verdicts.clear();
    this.cursors.clear();
  }

  answer(request: FakeRequest): { status: number; body? } {
    try {
      return this.route(request);
    } catch (error) {
      if (error instanceof Refusal) return failure(error.problem);
      throw error;
    }
  }

  private route({ method, path, query, body, token }: FakeRequest) {
    const ok = (reply) => ({ status: 200, body: reply });
    const route = `${method} ${path}`;
    if (route === 'POST /auth/google') {
      const fresh = this.newToken();
      this.sessions.set(fresh, body.idToken);
      return ok({ ...this.accountOf(body.idToken), token: fresh });
    }

    const account = this.accountOf(this.sessions.get(token) ?? refuse('signedOut'));
    if (route === 'GET /account') return ok(account);
    if (route === 'POST /auth/sign-out') {
      this.sessions.delete(token);
      return { status: 204 };
    }

    const member = account.member ?? refuse('noInstitute');
    if ((query.institute ?? member.instituteId) !== member.instituteId) refuse('noInstitute');
    switch (route) {
      case 'GET /sync':
        return ok(this.pull(member, query.since));
      case 'POST /sync': {
        const verdicts = body.commands.map((command) => this.judge(member, command));
        return ok({ ...this.pull(member, body.since), verdicts });
      }
      case 'POST /payments': {
        if (member.role !== 'owner') refuse('ownersOnly');
        const { id, at = this.now, ...payload } = body;
        const verdict = this.judge(member, { id, at, type: 'payment.record', payload });
        return verdict.ok ? ok({ id, receiptNo: verdict.receiptNo }) : failure(verdict.problem, 422);
      }
      case 'GET /history':
        return ok({
          rows: rowsOf(select(visibleTo(member, this.book), historyRows(historyQuery.parse(query)))),
        });
      default:
        return refuse('notFound');
    }
  }

  private newToken = () => deriveId('token', this.issued++);

  private accountOf(email: string): Account {
    const user = { id: deriveId('user', email), email, name: email.replace(/@.*/, '') };
    const row = [...this.book.members.values()].find((it) => it.email === email && it.status !== 'removed');
    if (row?.status === 'invited')
      this.book = mergeRows(this.book, { members: [{ ...row, name: user.name, status: 'active' }] });
    return {
      user,
      member: row ? { id: row.id, role: row.role, instituteId: instituteOf(this.book).id } : null,
    };
  }

  private judge(member: Membership, command: CommandEnvelope): Verdict {
    if (!this.verdicts.has(command.id)) this.verdicts.set(command.id, this.apply(member, command));
    return this.verdicts.get(command.id);
  }

  private apply(member: Membership, command: CommandEnvelope): Verdict {
    const { id } = command;
    const plan = planCommand(command, { memberId: member.id, role: member.role }, this.now);
    const outcome = plan.run(select(this.book, plan.needs));
    if (!outcome.ok) return { id, ok: false, problem: outcome.problem };
    this.book = applyChanges(this.book, outcome.changes);

    const payment = this.book.payments.get(id);
    if (!payment || payment.receiptNo) return { id, ok: true };
    const year = receiptYearOf(payment.date);
    const numbered = [...this.book.payments.values()].filter(
      (it) => it.receiptNo && receiptYearOf(it.date) === year,
    );
    const receiptNo = formatReceiptNo(year, numbered.length + 1);
    this.book = mergeRows(this.book, { payments: [{ ...payment, receiptNo }] });
    return { id, ok: true, receiptNo };
  }

  private pull(member: Membership, since?: string): PullReply {
    const known = this.cursors.get(since);
    const cursor = known === this.book ? since : this.newToken();
    this.cursors.set(cursor, this.book);

    const [before, after] = [known && visibleTo(member, known), visibleTo(member, this.book)];
    const reset =
      !before || (member.role === 'tutor' && !isEqual([...before.batches.keys()], [...after.batches.keys()]));
    const rows = reset
      ? rowsOf(select(after, workingSet(dayOf(this.now))))
      : byTable((name) => [...after[name].values()].filter((row) => !isEqual(row, before[name].get(row.id))));
    return {
      cursor,
      reset,
      rows,
      removed: reset ? {} : byTable((name) => [...before[name].keys()].filter((id) => !after[name].has(id))),
      member,
      serverTime: this.now,
      emailReady: false,
      ...((reset || rows.messages) && {
        waitingMessages: [...after.messages.values()].filter(isWaiting).length,
      }),
    };
  }
}
