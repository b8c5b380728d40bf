import {
  bookOf,
  dayOf,
  LIMITS,
  mergeRows,
  QUEUE_HEAD,
  Refusal,
  refuse,
  select,
  TABLES,
  workingSet,
  type Book,
  type Command,
  type Problem,
  type PullReply,
  type Rows,
  type Verdict,
} from '@takhti/domain';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { attempt, type Result } from '../api';
import { accountLearnt, synced } from './actions';
import { createLostPaymentItem, findLostPayments, listReceipts, type Receipt } from './lostPayments';
import { idOf, type OutboxItem } from './outboxItems';
import type { Parts } from './parts';
import { nextPush } from './pushSize';
import { countWaiting, selectAttention, selectCache, selectCursor, selectPending } from './selectors';
import { status } from './slices';
import type { State } from './store';

const QUEUE_LOW = QUEUE_HEAD / 5;

/** Pruning reads every row, so it waits for a new day or a flood of messages. */
function cacheAfter(state: State, { reset, rows, removed, serverTime }: PullReply): Book {
  if (reset) return bookOf(rows);
  const book = mergeRows(selectCache(state), rows, removed);
  const today = dayOf(serverTime);
  const overgrown = today !== dayOf(state.device.syncedAt) || book.messages.size > 2 * QUEUE_HEAD;
  return overgrown ? select(book, workingSet(today)) : book;
}

/** One conversation with the server, on behalf of whoever was signed in when it began. */
function converse({ store, server, outbox, receiptBackup, clock }: Parts) {
  const { token, user, member } = store.getState().session;
  if (!token || !user) refuse('signedOut');
  if (!member) refuse('noInstitute');
  const { instituteId } = member;
  const cursor = () => selectCursor(store.getState());

  const requireSameSession = () => {
    const { session } = store.getState();
    if (session.token !== token) refuse('signedOut');
    if (session.member?.id !== member.id) refuse('noInstitute');
  };

  const reportLostPayments = async (receipts: Receipt[], snapshot: Rows) => {
    for (const receipt of await findLostPayments(receipts, snapshot, server)) {
      const isReported = store.getState().outbox.items.some((item) => idOf(item) === receipt.id);
      if (!isReported) await outbox.add({ userId: user.id, instituteId, ...createLostPaymentItem(receipt) });
    }
  };

  const takeIn = async (
    reply: PullReply,
    verdicts: Verdict[] = [],
    sent: OutboxItem[] = [],
  ): Promise<void> => {
    requireSameSession();
    if (!isEqual(reply.member, member)) store.dispatch(accountLearnt({ token, user, member: reply.member }));
    requireSameSession();
    const book = cacheAfter(store.getState(), reply);
    const before = selectCache(store.getState());
    await clock.compareWith(reply.serverTime);
    if (reply.reset) {
      await reportLostPayments(listReceipts(before), reply.rows);
      await receiptBackup.consumeBackups((receipts) => reportLostPayments(receipts, reply.rows));
    }

    requireSameSession();
    const { rows, ...rest } = reply;
    const changed = TABLES.filter((name) => reply.reset || book[name] !== before[name]);
    store.dispatch(synced({ ...rest, book, changed, verdicts }));
    await outbox.settle(sent);

    const foundAgain = selectAttention(store.getState()).filter(
      (item) => item.problem.code === 'paymentLost' && book.payments.has(idOf(item)),
    );
    await attempt(() => outbox.remove(foundAgain));
  };

  const pull = async (since: string | undefined) => {
    requireSameSession();
    return server.pull(since);
  };

  const push = async (commands: Command[], sent?: OutboxItem[]): Promise<Verdict[]> => {
    requireSameSession();
    const [first] = commands;
    const { verdicts, ...reply } =
      commands.length === 1 && first?.type === 'payment.record'
        ? { verdicts: [await server.pay(instituteId, first)], ...(await pull(cursor())) }
        : await server.push(instituteId, commands, cursor());
    if (!verdicts.some(({ id }) => id === first?.id)) refuse('serverFault');
    await takeIn(reply, verdicts, sent);
    return verdicts;
  };

  const drain = async (most: number = LIMITS.commandsPerPush): Promise<void> => {
    const items = nextPush(selectPending(store.getState()), most);
    if (!items.length) return;
    const commands = items.map(({ command }) => command);
    const result = await attempt(() => push(commands, items));
    if (result.ok) return drain(most);
    // A proxy may allow less than the server does.
    if (result.problem.code === 'tooLarge' && items.length > 1) return drain(Math.ceil(items.length / 2));
    throw new Refusal(result.problem);
  };

  const sync = async () => {
    const { messages } = selectCache(store.getState());
    if (selectPending(store.getState()).length) await drain();
    else await takeIn(await pull(cursor()));

    const state = store.getState();
    const held = countWaiting(selectCache(state));
    const runningOut = held < Math.min(QUEUE_LOW, state.pull.waitingMessages);
    if (runningOut && selectCache(state).messages !== messages) await takeIn(await pull(undefined));
  };

  return { push, drain, sync };
}

/** Talks to the server, one conversation at a time. When to do so is the scheduler's business. */
export function createEngine(parts: Parts) {
  const { store, outbox } = parts;
  const turn = new Mutex();
  let waiting: Promise<Result<void>> | undefined;

  async function talk<Value>(work: (conversation: ReturnType<typeof converse>) => Promise<Value>) {
    const { session } = store.getState();
    let problem: Problem | null = { code: 'serverFault' };
    store.dispatch(status.actions.syncBegan());
    try {
      if (store.getState().outbox.unreadable) await outbox.load();
      const result = await attempt(async () => work(converse(parts)));
      problem = result.ok || store.getState().session !== session ? null : result.problem;
      return result;
    } finally {
      store.dispatch(status.actions.syncEnded(problem));
    }
  }

  return {
    /** Sends the outbox and pulls. Calls made while one is under way share the next. */
    sync: (): Promise<Result<void>> =>
      (waiting ??= turn.runExclusive(() => {
        waiting = undefined;
        return talk(({ sync }) => sync());
      })),

    /** Sends a command that never enters the outbox, after everything that is in it. */
    send: (command: Command): Promise<Result<Verdict>> =>
      turn.runExclusive(() =>
        talk(async ({ drain, push }) => {
          await drain();
          const [verdict] = await push([command]);
          return verdict ?? refuse('serverFault');
        }),
      ),
  };
}

export type Engine = ReturnType<typeof createEngine>;
