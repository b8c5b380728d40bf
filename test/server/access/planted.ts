import {
  bookOf,
  Draft,
  EMPTY_BOOK,
  instituteOf,
  TABLES,
  type Book,
  type Changes,
  type Id,
} from '@takhti/domain';
import { userFor } from '@takhti/server/auth/accounts';
import { openSession } from '@takhti/server/auth/sessions';
import { bindMember } from '@takhti/server/institute/membership';
import { randomUUID } from 'node:crypto';
import type { ApiUser } from '../../support/apiUser';
import type { TestServer } from '../../support/testServer';
import { STAFF, type Story } from './story';

function changesBetween(before: Book, after: Book): Changes {
  const draft = new Draft(before);
  for (const table of TABLES) {
    for (const id of before[table].keys()) draft.remove(table, id);
    for (const row of after[table].values()) draft.put(table, row);
  }
  return draft.changes();
}

export interface Planted extends Record<(typeof STAFF)[number], ApiUser> {
  instituteId: Id;
  /** From before there were any fees. */
  firstCursor: string;
  /** What was stored. */
  book: Book;
  /** What is stored now. */
  read(): Promise<Book>;
}

/** Stores a fresh copy of a story as an institute of its own, with all its staff signed in. */
export async function plant(api: TestServer, story: Story, { fees = true } = {}): Promise<Planted> {
  const { context } = api.server;
  const instituteId = randomUUID();
  const [first, ...later] = story.books.slice(0, fees ? undefined : 1).map((book) => ({
    ...book,
    institutes: bookOf({ institutes: [{ ...instituteOf(book), id: instituteId }] }).institutes,
  }));

  const staff = await Promise.all(
    STAFF.map(async (who) => {
      const { id, email, name, role } = first.members.get(story.memberId(who));
      const user = await userFor(context, { provider: 'test', subject: randomUUID(), email, name });
      const token = await openSession(context, user.id);
      return [
        who,
        Object.assign(api.signedOut(), { token, account: { user, member: { id, instituteId, role } } }),
      ];
    }),
  );
  const firstCursor = await context.writer.lockedNew(instituteId, async (locked) => {
    await locked.store(changesBetween(EMPTY_BOOK, first));
    for (const [, { member, account }] of staff) await bindMember(locked, member.id, account.user.id);
    const { rows } = await locked.client.query(
      'select cursor from institute_versions where institute_id = $1',
      [instituteId],
    );
    return rows[0].cursor;
  });
  let book = first;
  for (const next of later) {
    await context.writer.locked(instituteId, (locked) => locked.store(changesBetween(book, next)));
    book = next;
  }
  const read = () => api.book({ member: { instituteId } });
  return { ...Object.fromEntries(staff), instituteId, firstCursor, book: await read(), read };
}
