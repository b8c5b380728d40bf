import {
  emailField,
  instantOf,
  refuse,
  TABLES,
  type Book,
  type Id,
  type Instant,
  type Role,
} from '@takhti/domain';
import type { TokenVerifier } from '@takhti/server/auth/identity';
import { createServer, type ServerDeps, type TakhtiServer } from '@takhti/server/createServer';
import { createLogger } from '@takhti/server/logger';
import { loadBook } from '@takhti/server/rows/load';
import { ApiUser } from './apiUser';
import { createDatabase, type TestDatabase } from './database';

/** The ID token is the person's email address. */
export const emailAsToken: TokenVerifier = async (idToken) => {
  const email = emailField.safeParse(idToken).data ?? refuse('signInRejected');
  return { provider: 'test', subject: email, email, name: email.replace(/@.*/, '') };
};

export const EVERY_ROW = Object.fromEntries(TABLES.map((table) => [table, [{}]]));

interface Options extends Partial<ServerDeps> {
  /** The clock starts at 17:00 on this day, and moves only when told. */
  day?: string;
  /** One that the caller made, and will drop. */
  database?: TestDatabase;
}

/** The real server on a database of its own and a free port, with no background worker. */
export class TestServer {
  now: Instant = 0;
  url!: string;
  server!: TakhtiServer;
  private people = 0;

  private constructor(
    readonly database: TestDatabase,
    private readonly ownsDatabase: boolean,
  ) {}

  static async start({ day = '2026-04-15', database, ...deps }: Options = {}): Promise<TestServer> {
    const test = new TestServer(database ?? (await createDatabase()), !database);
    test.goTo(day);
    test.server = await createServer({
      databaseUrl: test.database.url,
      verifyToken: emailAsToken,
      clock: () => test.now,
      logger: createLogger('error'),
      rateLimits: false,
      worker: false,
      ...deps,
    });
    test.url = await test.server.listen(0, '127.0.0.1');
    return test;
  }

  async stop(): Promise<void> {
    await this.server.close();
    if (this.ownsDatabase) await this.database.drop();
  }

  goTo(day: string, time = '17:00'): void {
    this.now = instantOf(day, time);
  }

  runDueJobs(): Promise<void> {
    return this.server.runDueJobs();
  }

  signedOut(): ApiUser {
    return new ApiUser(this.url, () => this.now);
  }

  signIn(email = this.newEmail()): Promise<ApiUser> {
    return this.signedOut().signIn(email);
  }

  /** The owner of a new institute. */
  async owner(email?: string, name = 'Sunrise Classes'): Promise<ApiUser> {
    const owner = await this.signIn(email);
    owner.account = await owner.ok('POST', '/institute', { name, city: 'Pune' });
    return owner;
  }

  /** Invites somebody, who then signs in. */
  async join(
    owner: ApiUser,
    batchIds: Id[],
    role: Role = 'tutor',
    email = this.newEmail(),
  ): Promise<ApiUser> {
    await owner.do('member.invite', { email, role, batchIds });
    return this.signIn(email);
  }

  /** Everything that the database holds of an institute. */
  book({ member }: { member: { instituteId: Id } }): Promise<Book> {
    return loadBook(this.server.context.pool, { instituteId: member.instituteId }, EVERY_ROW);
  }

  private newEmail(): string {
    return `person${++this.people}@example.com`;
  }
}
