import { DAY_MS, type Account, type Id } from '@takhti/domain';
import { eq, inArray, lte, type SQLWrapper } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { revokedTokens, sessionTokens } from '../db/schema';
import { runPrepared } from '../db/statement';

/** Longer than a summer break. */
export const SESSION_IDLE_DAYS = 90;

export interface Caller extends Account {
  tokenHash: string;
  /** The institute's newest cursor, read here so that a pull with nothing new is a single query. */
  newestCursor: string | null;
  /** The version that `newestCursor` names, or 0 for a user with no institute. */
  newestVersion: number;
}

const FIND_SESSION = `
  select s.hash as "tokenHash", s.last_used_at as "lastUsedAt", v.cursor as "newestCursor",
    coalesce(v.version, 0)::float8 as "newestVersion",
    json_build_object('id', u.id, 'email', u.email, 'name', u.name) as "user",
    case when m.id is not null
      then json_build_object('id', m.id, 'instituteId', m.institute_id, 'role', m.role) end as member
  from session_tokens s
  join users u on u.id = s.user_id
  left join members m on m.user_id = u.id and m.status = 'active'
  left join institute_versions v on v.institute_id = m.institute_id
  where s.hash = $1`;

const hashOf = (token: string) => hash('sha256', token);

export async function openSession({ db, clock }: ServerContext, userId: Id): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessionTokens).values({ hash: hashOf(token), userId, lastUsedAt: clock() });
  return token;
}

export async function resumeSession(
  { pool, db, clock }: ServerContext,
  token: string,
): Promise<Caller | undefined> {
  const [session] = await runPrepared<Caller & { lastUsedAt: Date }>(pool, FIND_SESSION, [hashOf(token)]);
  if (!session) return undefined;
  const idleDays = (clock() - session.lastUsedAt.getTime()) / DAY_MS;
  if (idleDays >= SESSION_IDLE_DAYS) return undefined;
  // Once a day is exact enough, and keeps a write off every other request.
  if (idleDays >= 1)
    await db
      .update(sessionTokens)
      .set({ lastUsedAt: clock() })
      .where(eq(sessionTokens.hash, session.tokenHash));
  return session;
}

export async function endSession({ db }: ServerContext, { tokenHash }: Caller): Promise<void> {
  await db.delete(sessionTokens).where(eq(sessionTokens.hash, tokenHash));
}

/** Ends every session of `userIds`, and records the token hashes for `isRevoked`. */
export async function revokeSessions(db: Database, userIds: Id[] | SQLWrapper): Promise<void> {
  const isTheirSession = inArray(sessionTokens.userId, userIds);
  await db
    .insert(revokedTokens)
    .select(db.select({ hash: sessionTokens.hash }).from(sessionTokens).where(isTheirSession))
    .onConflictDoNothing();
  await db.delete(sessionTokens).where(isTheirSession);
}

const FIND_REVOKED_TOKEN = 'select from revoked_tokens where hash = $1';

export async function isRevoked({ pool }: ServerContext, token: string): Promise<boolean> {
  return (await runPrepared(pool, FIND_REVOKED_TOKEN, [hashOf(token)])).length > 0;
}

export async function pruneSessions({ db, clock }: ServerContext): Promise<void> {
  await db.delete(sessionTokens).where(lte(sessionTokens.lastUsedAt, clock() - SESSION_IDLE_DAYS * DAY_MS));
}
