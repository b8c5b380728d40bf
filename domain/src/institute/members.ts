import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import {
  defineCommand,
  emailField,
  idField,
  idsField,
  LIMITS,
  read,
  refuse,
  type Book,
  type Draft,
  type Id,
  type Reader,
} from '../core';
import { ROLES, type Member } from './rows';

/** What two spellings of one mailbox have in common. Gmail ignores dots and a `+tag`. */
export function mailboxOf(email: string): string {
  const [local = '', domain = ''] = email.trim().toLowerCase().split('@');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${local.replace(/\+.*|\./g, '')}@gmail.com` : `${local}@${domain}`;
}

export const memberName = (member: Member): string => member.name || member.email;

export function requireMember(draft: Draft, memberId: Id): Member {
  const member = draft.require('members', memberId);
  return member.status === 'removed' ? refuse('notFound') : member;
}

function assign(draft: Draft, memberId: Id, batchIds: Id[]): void {
  for (const batchId of batchIds) draft.require('batches', batchId);
  for (const { id, tutorIds } of draft.all('batches')) {
    const wanted = batchIds.includes(id);
    if (wanted === tutorIds.includes(memberId)) continue;
    draft.update('batches', id, {
      tutorIds: wanted ? [...tutorIds, memberId] : tutorIds.filter((it) => it !== memberId),
    });
  }
}

/** An owner who is only invited does not count, as they may never sign in. */
export const isLastOwner = (source: Book | Reader, memberId: Id | null): boolean =>
  isEqual(
    read(source)
      .all('members')
      .flatMap(({ id, role, status }) => (role === 'owner' && status === 'active' ? id : [])),
    [memberId],
  );

function remove(draft: Draft, memberId: Id): void {
  if (isLastOwner(draft, memberId)) refuse('lastOwner');
  draft.update('members', memberId, { status: 'removed' });
  assign(draft, memberId, []);
}

const staff = () => ({ members: [{}], batches: [{}] });
const batchIds = idsField(LIMITS.batchesPerCommand);

export const inviteMember = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({
    email: emailField,
    role: z.enum(ROLES).default('tutor'),
    batchIds: batchIds.default([]),
  }),
  needs: staff,
  run(draft, { email, role, batchIds }, { id }) {
    const known = draft
      .all('members')
      .find((member) => member.status !== 'removed' && mailboxOf(member.email) === mailboxOf(email));
    if (known) refuse(known.status === 'invited' ? 'alreadyInvited' : 'alreadyMember', 'email');
    if (draft.get('members', id)) refuse('invalid');
    draft.put('members', { id, email, name: '', role, status: 'invited' });
    assign(draft, id, batchIds);
  },
});

export const assignMember = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ memberId: idField, batchIds }),
  needs: staff,
  run: (draft, { memberId, batchIds }) => assign(draft, requireMember(draft, memberId).id, batchIds),
});

export const removeMember = defineCommand({
  access: 'owner',
  offline: false,
  payload: z.object({ memberId: idField }),
  needs: staff,
  run: (draft, { memberId }) => remove(draft, memberId),
});

/** Not a command that a phone pushes: it has a route of its own, as no pull can follow it. */
export const leaveInstitute = defineCommand({
  access: 'teaching',
  offline: false,
  payload: z.object({}),
  needs: staff,
  run: (draft, _, { actor }) => remove(draft, actor.memberId ?? refuse('notFound')),
});
