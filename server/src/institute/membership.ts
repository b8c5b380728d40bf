import { Draft, mailboxOf, Refusal, refuse, type Account, type Id, type Membership } from '@takhti/domain';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { databaseErrorOf, type Database } from '../db/database';
import { members, ONE_INSTITUTE_AT_A_TIME } from '../db/schema';
import type { LockedInstitute } from '../writes/lockedInstitute';

type User = Account['user'];

const memberships = (db: Database) =>
  db.select({ id: members.id, instituteId: members.instituteId, role: members.role }).from(members);

async function membershipOf(db: Database, user: User): Promise<Membership | null> {
  const [member] = await memberships(db).where(
    and(eq(members.userId, user.id), eq(members.status, 'active')),
  );
  return member ?? null;
}

/** Makes an active member row this user's. Whatever cursor they hold from before is reset. */
export async function bindMember(
  { db, instituteId, lock }: LockedInstitute,
  memberId: Id,
  userId: Id,
): Promise<void> {
  const { nextVersion } = await lock;
  try {
    await db
      .update(members)
      .set({ userId, scopeVersion: nextVersion })
      .where(and(eq(members.instituteId, instituteId), eq(members.id, memberId)));
  } catch (error) {
    if (databaseErrorOf(error)?.constraint === ONE_INSTITUTE_AT_A_TIME) refuse('alreadyInInstitute');
    throw error;
  }
}

async function acceptOldestInvite({ db, writer }: ServerContext, user: User): Promise<void> {
  const [invite] = await memberships(db)
    .where(and(eq(members.mailbox, mailboxOf(user.email)), eq(members.status, 'invited')))
    .orderBy(members.invitedAt)
    .limit(1);
  if (!invite) return;
  try {
    await writer.locked(invite.instituteId, async (locked) => {
      const draft = new Draft(await locked.load({ members: [{ id: [invite.id], status: ['invited'] }] }));
      draft.update('members', invite.id, { status: 'active', name: user.name });
      await locked.store(draft.changes());
      await bindMember(locked, invite.id, user.id);
    });
  } catch (error) {
    // The invite was withdrawn a moment ago, or the user's other phone got there first.
    if (!(error instanceof Refusal)) throw error;
  }
}

/** A user who is in no institute joins the one that has invited them. */
export async function accountOf(context: ServerContext, user: User): Promise<Account> {
  const member = await membershipOf(context.db, user);
  if (member) return { user, member };
  await acceptOldestInvite(context, user);
  return { user, member: await membershipOf(context.db, user) };
}
