import {
  EMPTY_BOOK,
  LIMITS,
  mergeRows,
  type Book,
  type CommandType,
  type PayloadOf,
  type PullReply,
} from '@takhti/domain';
import { chunk } from 'es-toolkit';
import { ApiUser } from '../../test/support/apiUser';
import type { DevServer } from '../server/devServer';
import { testTokenFor } from '../testLogins';

export type Order = { [Type in CommandType]: [type: Type, payload: PayloadOf<Type>] }[CommandType];

/** A caller of the API who also keeps the rows that their phone would hold. */
export class Staff extends ApiUser {
  /** As of the last `doAll` or `freshBook`. */
  book: Book = EMPTY_BOOK;
  private bookCursor: string | undefined;

  /** Sends many commands in few requests. A refusal throws. */
  async doAll(orders: Order[]): Promise<void> {
    const all = orders.map(([type, payload]) => this.command(type, payload));
    for (const commands of chunk(all, LIMITS.commandsPerPush)) {
      const reply = await this.push(commands, this.bookCursor);
      this.absorb(reply);
      reply.verdicts.forEach((verdict, index) => {
        if (!verdict.ok)
          throw new Error(`${commands[index]?.type} was refused: ${JSON.stringify(verdict.problem)}`);
      });
    }
  }

  async freshBook(): Promise<Book> {
    this.absorb(await this.pull(this.bookCursor));
    return this.book;
  }

  private absorb({ cursor, reset, rows, removed }: PullReply): void {
    this.book = mergeRows(reset ? EMPTY_BOOK : this.book, rows, removed);
    this.bookCursor = cursor;
  }
}

export const signInTo = ({ url, now }: DevServer, email: string): Promise<Staff> =>
  new Staff(url, now).signIn(testTokenFor(email));
