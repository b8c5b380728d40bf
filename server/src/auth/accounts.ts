import { defineCommand, idField, leaveInstitute, type Account } from '@takhti/domain';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { members, users } from '../db/schema';
import { changesOf } from '../http/problems';
import type { Identity } from './identity';
import { revokeSessions } from './sessions';

export async function userFor({ db, clock }: ServerContext, identity: Identity): Promise<Account['user']> {
  const [user] = await db
    .insert(users)
    .values({ ...identity, createdAt: clock() })
    .onConflictDoUpdate({
      target: [users.provider, users.subject],
      set: { email: identity.email, name: identity.name },
    })
    .returning({ id: users.id, email: users.email, name: users.name });
  return user!;
}

/** The row stays, as marks and receipts refer to it, but no longer says who it was. */
const forgetMember = defineCommand({
  access: 'owner',
  offline: false,
  payload: idField,
  needs: (memberId) => ({ members: [{ id: [memberId] }] }),
  run: (draft, memberId) => draft.update('members', memberId, { name: '—', email: '' }),
});

/** Refuses a sole owner. If it is cut short the user is still there, and can ask again. */
export async function deleteAccount({ db, writer }: ServerContext, { user, member }: Account): Promise<void> {
  if (member) changesOf(await writer.rule(member, leaveInstitute, {}));
  for (const { id, instituteId } of await db.select().from(members).where(eq(members.userId, user.id)))
    await writer.rule({ instituteId }, forgetMember, id);
  await revokeSessions(db, [user.id]);
  await db.delete(users).where(eq(users.id, user.id));
}
