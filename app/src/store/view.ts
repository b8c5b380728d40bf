import {
  deriveId,
  firstDayOf,
  instantOf,
  layOver,
  mergeRows,
  monthOf,
  TABLES,
  type Actor,
  type Book,
  type Month,
  type Row,
  type TableName,
} from '@takhti/domain';
import type { OutboxItem } from './outboxItems';
import {
  countWaiting,
  derive,
  selectActor,
  selectCache,
  selectNow,
  selectPending,
  selectToday,
} from './selectors';
import type { State } from './store';

/** Adds the dues that the server raises on the 1st, so that a fee can be taken before the phone hears of them. */
function billed(book: Book, actor: Actor, month: Month): Book {
  const behind = [...book.enrolments.values()].some(
    ({ nextBillMonth }) => nextBillMonth && nextBillMonth <= month,
  );
  if (!behind) return book;
  const at = instantOf(firstDayOf(month));
  return layOver(book, [{ id: deriveId('dues', month), type: 'dues.generate', at, payload: {} }], actor, at);
}

const selectBilled = derive([selectCache, selectActor, (state) => monthOf(selectToday(state))], billed);

/** A selector for the outbox laid over some rows. After a save it runs the new command alone. */
function viewOver(selectBase: (state: State) => Book) {
  let last: { base: Book; today: string; items: readonly OutboxItem[]; view: Book } | undefined;
  return (state: State): Book => {
    const [base, today, items] = [selectBase(state), selectToday(state), selectPending(state)];
    const known = last?.base === base && last.today === today ? last : undefined;
    if (known?.items === items) return known.view;
    const from = known?.items.every((item, index) => item === items[index])
      ? known
      : { items: [], view: base };
    const commands = items.slice(from.items.length).map((item) => item.command);
    const now = Math.max(selectNow(state), commands.at(-1)?.at ?? 0);
    last = { base, today, items, view: layOver(from.view, commands, selectActor(state), now) };
    return last.view;
  };
}

/** What every screen shows. */
export const selectBook = viewOver(selectBilled);

function layUnder(book: Book, older: Book): Book {
  const lacking = (name: TableName) =>
    [...(older[name].values() as Iterable<Row<TableName>>)].filter(({ id }) => !book[name].has(id));
  return mergeRows(book, Object.fromEntries(TABLES.map((name) => [name, lacking(name)])));
}

/** A selector for the same view with older rows under it. Where both have a row, the cache's stands. */
export const bookWith = (older: readonly Book[]) =>
  older.length ? viewOver(derive([selectBilled], (book) => older.reduce(layUnder, book))) : selectBook;

/** The phone holds only the head of the queue, so the rest is counted by the server. */
export const selectWaiting = (state: State): number =>
  countWaiting(selectBook(state)) +
  Math.max(0, state.pull.waitingMessages - countWaiting(selectCache(state)));
