import type {
  Account,
  CommandEnvelope,
  CommandType,
  Id,
  Instant,
  PayloadOf,
  PullReply,
  PushReply,
  Verdict,
} from '@takhti/domain';
import { randomUUID } from 'node:crypto';

type CommandOptions = Partial<Pick<CommandEnvelope, 'id' | 'at'>>;

/** Somebody who calls the API over HTTP. With no token they are signed out. */
export class ApiUser {
  token?: string;
  account!: Account;
  /** Where their last push left off, which keeps the replies to `try` and `do` small. */
  private cursor?: string;

  constructor(
    public url: string,
    private readonly clock: () => Instant,
  ) {}

  get member() {
    if (!this.account.member) throw new Error(`${this.account.user.email} is in no institute`);
    return this.account.member;
  }

  /** Bytes go as they are, and any other body as JSON. */
  async request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const raw = body instanceof Uint8Array;
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': raw ? 'application/octet-stream' : 'application/json' }),
        ...headers,
      },
      body: raw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(String(bytes)) : bytes,
    };
  }

  /** The body of a request that must succeed. */
  async ok(method: string, path: string, body?: unknown) {
    const reply = await this.request(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async signIn(idToken: string): Promise<this> {
    const { token, ...account } = await this.ok('POST', '/auth/google', { idToken });
    return Object.assign(this, { token, account });
  }

  pull(since?: string): Promise<PullReply> {
    return this.ok('GET', since ? `/sync?since=${since}` : '/sync');
  }

  push(commands: CommandEnvelope[], since?: string): Promise<PushReply> {
    return this.ok('POST', '/sync', { commands, since });
  }

  command<Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    options?: CommandOptions,
  ): CommandEnvelope {
    return { id: randomUUID(), at: this.clock(), type, payload, ...options };
  }

  async try<Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    options?: CommandOptions,
  ): Promise<Verdict> {
    const { verdicts, cursor } = await this.push([this.command(type, payload, options)], this.cursor);
    this.cursor = cursor;
    return verdicts[0]!;
  }

  /** Gives the command's id, which is the id of what it created. */
  async do<Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    options?: CommandOptions,
  ): Promise<Id> {
    const verdict = await this.try(type, payload, options);
    if (!verdict.ok) throw new Error(`${type} was refused: ${JSON.stringify(verdict.problem)}`);
    return verdict.id;
  }

  batch(fields: Partial<PayloadOf<'batch.create'>> = {}): Promise<Id> {
    const timetable = { weekdays: [1, 3], startTime: '17:00', endTime: '18:00' };
    return this.do('batch.create', { name: 'Physics XI', ...timetable, monthlyFee: '2000', ...fields });
  }

  student(joinDate: string, batchIds: Id[], fields: Partial<PayloadOf<'student.create'>> = {}): Promise<Id> {
    return this.do('student.create', {
      name: 'Ishaan Verma',
      parentPhone: '9000000011',
      joinDate,
      batchIds,
      ...fields,
    });
  }
}
