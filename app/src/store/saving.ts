import {
  COMMANDS,
  planCommand,
  problemOf,
  Refusal,
  refuse,
  type Book,
  type Command,
  type CommandType,
  type Id,
  type PayloadOf,
} from '@takhti/domain';
import { isEqual } from 'es-toolkit';
import { attempt, type Failure } from '../api';
import type { Engine } from './engine';
import { idOf, nextIdOf, type OutboxItem } from './outboxItems';
import type { Parts } from './parts';
import { fitsInAPush } from './pushSize';
import { selectActor, selectAttention } from './selectors';
import { bookWith, selectBook } from './view';

export type SaveResult = { ok: true; id: Id } | Failure;

export type Save = <Type extends CommandType>(
  type: Type,
  payload: PayloadOf<Type>,
  options?: {
    /** The id of the item under Needs attention that this takes the place of. */
    correcting?: Id;
  },
) => Promise<SaveResult>;

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function namesIn({ payload }: Command, { students, batches, tests }: Book): OutboxItem['names'] {
  const ids = JSON.stringify({ ...payload, untouched: undefined }).match(UUIDS) ?? [];
  const nameOf = (id: Id) => students.get(id)?.name ?? batches.get(id)?.name ?? tests.get(id)?.title;
  return Object.fromEntries(ids.map((id) => [id, nameOf(id)]).filter(([, name]) => name));
}

/** The one door for every write. */
export function createSaving({ store, outbox, clock }: Parts, engine: Engine, newId: () => Id) {
  /** The last administration command, if nobody knows whether it arrived. */
  let unanswered: Command | undefined;

  /** Runs the rule as the server will, and gives the rows on which it passed. */
  function rehearse(command: Command): Book {
    const state = store.getState();
    const plan = planCommand(command, selectActor(state), command.at);
    if (plan.run(selectBook(state)).ok) return selectBook(state);
    // The screen may be showing rows from beyond the working set, such as an archived student.
    const wider = bookWith(state.history.answers.map(({ book }) => book))(state);
    const outcome = plan.run(wider);
    if (!outcome.ok) throw new Refusal(outcome.problem);
    return wider;
  }

  async function queue(command: Command, replacing?: OutboxItem): Promise<void> {
    const { user, member } = store.getState().session;
    if (!user || !member) refuse('signedOut');
    if (!fitsInAPush(command)) refuse('tooLarge');
    const names = namesIn(command, rehearse(command));
    await outbox.add({ userId: user.id, instituteId: member.instituteId, command, names }, replacing);
  }

  async function administer(fresh: Command): Promise<SaveResult> {
    const command =
      unanswered?.type === fresh.type && isEqual(unanswered.payload, fresh.payload) ? unanswered : fresh;
    unanswered = command;
    const result = await engine.send(command);
    if (!result.ok) return result;
    if (unanswered === command) unanswered = undefined;
    return result.value.ok ? { ok: true, id: command.id } : { ok: false, problem: result.value.problem };
  }

  const needingAttention = (id?: Id) => selectAttention(store.getState()).find((item) => idOf(item) === id);

  const save: Save = async (type, payload, { correcting } = {}) => {
    const parsed = COMMANDS[type].payload.safeParse(payload);
    if (!parsed.success) return { ok: false, problem: problemOf(parsed.error) };
    const replacing = needingAttention(correcting);
    const id = replacing ? nextIdOf(replacing) : newId();
    const command = { id, type, at: clock.stamp(), payload: parsed.data } as Command;
    if (!COMMANDS[type].offline) return administer(command);
    const result = await attempt(() => queue(command, replacing));
    return result.ok ? { ok: true, id } : result;
  };

  return {
    save,

    /** Sends an item again as it was, with the time at which it was made. */
    retry: (id: Id) =>
      attempt(async () => {
        const item = needingAttention(id) ?? refuse('notFound');
        const { problem, ...rest } = item;
        await outbox.add({ ...rest, command: { ...item.command, id: nextIdOf(item) } }, item);
        // A row takes its command's id, so what was refused for lack of that row must name the new one.
        for (const other of selectAttention(store.getState())) {
          const text = JSON.stringify(other);
          if (text.includes(id)) await outbox.add(JSON.parse(text.replaceAll(id, nextIdOf(item))));
        }
      }),

    dismiss: (...ids: Id[]) =>
      attempt(() => outbox.remove(store.getState().outbox.items.filter((item) => ids.includes(idOf(item))))),
  };
}
