import {
  Draft,
  EMPTY_BOOK,
  instituteOf,
  newInstitute,
  refuse,
  TABLES,
  type Account,
  type Membership,
  type newInstituteForm,
} from '@takhti/domain';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { revokeSessions } from '../auth/sessions';
import type { ServerContext } from '../context';
import { cursors, instituteVersions, members, tombstones, verdicts } from '../db/schema';
import { removeQueuedJobs } from '../jobs/jobs';
import { childrenOf } from '../rows/children';
import { layoutOf, tableOf } from '../rows/layout';
import { bindMember } from './membership';

export async function createInstitute(
  { writer }: ServerContext,
  user: Account['user'],
  form: z.output<typeof newInstituteForm>,
): Promise<Membership> {
  const member: Membership = { id: randomUUID(), instituteId: randomUUID(), role: 'owner' };
  await writer.lockedNew(member.instituteId, async (locked) => {
    const draft = new Draft(EMPTY_BOOK);
    draft.put('institutes', newInstitute(member.instituteId, form, locked.now));
    draft.put('members', {
      id: member.id,
      email: user.email,
      name: user.name,
      role: 'owner',
      status: 'active',
    });
    await locked.store(draft.changes());
    await bindMember(locked, member.id, user.id);
  });
  return member;
}

/** Each comes before the tables that it refers to. */
const DELETION_ORDER = [
  instituteVersions,
  ...TABLES.flatMap((name) => [tableOf(name), childrenOf(name)?.table ?? []].flat()),
  cursors,
  tombstones,
  verdicts,
].reverse();

export async function deleteInstitute(
  { writer }: ServerContext,
  owner: Membership,
  typedName: string,
): Promise<void> {
  await writer.locked(owner.instituteId, async (locked) => {
    const { db, client, instituteId } = locked;
    const book = await locked.load({ institutes: [{}], members: [{ id: [owner.id], status: ['active'] }] });
    if (!book.members.size) refuse('noInstitute');
    if (instituteOf(book).name.normalize() !== typedName.normalize()) refuse('instituteNameMismatch', 'name');

    const staff = db
      .select({ userId: members.userId })
      .from(members)
      .where(and(eq(members.instituteId, instituteId), eq(members.status, 'active')));
    await revokeSessions(db, staff);
    for (const { name, instituteColumn } of DELETION_ORDER.map((table) => layoutOf(table)))
      await client.query(`delete from ${name} where ${instituteColumn} = $1`, [instituteId]);
    await removeQueuedJobs(client, instituteId);
  });
}
