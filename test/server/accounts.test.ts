import { DAY_MS } from '@takhti/domain';
import { userFor } from '@takhti/server/auth/accounts';
import { pruneSessions } from '@takhti/server/auth/sessions';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';

const api = await TestServer.start();
afterAll(() => api.stop());
beforeEach(() => api.goTo('2026-04-15'));

const statusOf = async (user, path = '/account') => (await user.request('GET', path)).status;
const refusalOf = async (user, ...request) => (await user.request(...request)).body.problem;

describe('sessions', () => {
  it('stores no token that would sign anybody in', async () => {
    const user = await api.signIn();
    const [{ hash }] = await api.database.query('select hash from session_tokens where user_id = $1', [
      user.account.user.id,
    ]);
    expect(await statusOf(user)).toBe(200);
    expect(await statusOf(Object.assign(api.signedOut(), { token: hash }))).toBe(401);
  });

  it('signs out one phone and not the other', async () => {
    const [phone, desk] = [await api.signIn('two@example.com'), await api.signIn('two@example.com')];
    await phone.ok('POST', '/auth/sign-out');
    expect([await statusOf(phone), await statusOf(desk)]).toEqual([401, 200]);
  });

  it('ends a session after 90 days without use, and keeps one that is used', async () => {
    const [idle, used] = [await api.signIn(), await api.signIn()];
    api.now += 89 * DAY_MS;
    expect(await statusOf(used)).toBe(200);
    api.now += DAY_MS;
    expect([await statusOf(idle), await statusOf(used)]).toEqual([401, 200]);

    await pruneSessions(api.server.context);
    expect(await api.database.query('select user_id from session_tokens')).toEqual([
      { user_id: used.account.user.id },
    ]);
  });

  it('knows a user by their subject, whatever their email becomes', async () => {
    const signIn = (subject, email) =>
      userFor(api.server.context, { provider: 'google', subject, email, name: 'Asha' });
    const first = await signIn('1', 'old@example.com');
    expect(await signIn('1', 'new@example.com')).toEqual({ ...first, email: 'new@example.com' });
    expect((await signIn('2', 'old@example.com')).id).not.toBe(first.id);
  });
});

describe('invites', () => {
  it('matches a Gmail address without its dots and tag, and no other address so', async () => {
    const owner = await api.owner();
    await owner.do('member.invite', { email: ' Ravi.Kumar+maths@Gmail.com ' });
    await owner.do('member.invite', { email: 'ravi.kumar@example.com' });
    expect((await api.signIn('ravikumar@gmail.com')).member).toMatchObject({
      instituteId: owner.member.instituteId,
      role: 'tutor',
    });
    expect((await api.signIn('ravikumar@example.com')).account.member).toBeNull();
    // The invite is bound, so another account with that mailbox finds none.
    expect((await api.signIn('ravi.kumar@gmail.com')).account.member).toBeNull();
  });

  it('lets a waiting user in when they check again, once however often they tap', async () => {
    const [owner, waiting] = [await api.owner(), await api.signIn('waiting@example.com')];
    expect(await refusalOf(waiting, 'GET', '/sync')).toEqual({ code: 'noInstitute' });
    const id = await owner.do('member.invite', { email: 'waiting@example.com' });
    const accounts = await Promise.all([1, 2, 3].map(() => waiting.ok('GET', '/account')));
    expect(accounts.map(({ member }) => member.id)).toEqual([id, id, id]);
    expect((await api.book(owner)).members.get(id)).toMatchObject({ name: 'waiting', status: 'active' });
  });

  it('keeps an invite pending until its holder leaves their institute', async () => {
    const [first, second] = [await api.owner(), await api.owner()];
    const tutor = await api.join(first, []);
    const id = await second.do('member.invite', { email: tutor.account.user.email });
    expect(await tutor.ok('GET', '/account')).toEqual(tutor.account);
    expect((await tutor.ok('POST', '/institute/leave')).member.id).toBe(id);

    const outbox = { commands: [] };
    expect(await refusalOf(tutor, 'POST', `/sync?institute=${first.member.instituteId}`, outbox)).toEqual({
      code: 'noInstitute',
    });
  });

  it('does not honour an invite that was withdrawn', async () => {
    const owner = await api.owner();
    await owner.do('member.remove', {
      memberId: await owner.do('member.invite', { email: 'late@example.com' }),
    });
    expect((await api.signIn('late@example.com')).account.member).toBeNull();
  });
});

describe('owners', () => {
  it('creates one institute from a double tap', async () => {
    const user = await api.signIn();
    const replies = await Promise.all(
      [1, 2, 3].map(() => user.request('POST', '/institute', { name: 'Twice' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    expect(await api.database.query(`select from institutes where name = 'Twice'`)).toHaveLength(1);
  });

  it('keeps one owner when two leave at once', async () => {
    const owner = await api.owner();
    const partner = await api.join(owner, [], 'owner');
    const refusals = await Promise.all(
      [owner, partner].map((it) => refusalOf(it, 'POST', '/institute/leave')),
    );
    expect(refusals.filter(Boolean)).toEqual([{ code: 'lastOwner' }]);
  });

  it('applies nothing that an owner pushes after removing themselves', async () => {
    const owner = await api.owner();
    await api.join(owner, [], 'owner');
    const commands = [
      owner.command('member.remove', { memberId: owner.member.id }),
      owner.command('member.invite', { email: 'friend@example.com' }),
    ];
    expect(await refusalOf(owner, 'POST', '/sync', { commands })).toEqual({ code: 'noInstitute' });
    expect((await api.book(owner)).members.size).toBe(2);
  });
});

describe('deleting an account', () => {
  it('is refused to a sole owner, until the institute is gone', async () => {
    const owner = await api.owner('sole@example.com', 'Sole');
    expect(await refusalOf(owner, 'DELETE', '/account')).toEqual({ code: 'lastOwner' });
    await owner.ok('DELETE', '/institute', { name: 'Sole' });
    await (await api.signIn('sole@example.com')).ok('DELETE', '/account');
    expect(await api.database.tablesHolding('sole@example.com')).toEqual([]);
  });

  it("gives the user's other sessions the deletion as the reason for their 401", async () => {
    const firstSession = await api.signIn('two.phones@example.com');
    const secondSession = await api.signIn('two.phones@example.com');
    await firstSession.ok('DELETE', '/account');
    expect(await refusalOf(secondSession, 'GET', '/account')).toEqual({
      code: 'signedOut',
      values: { reason: 'deleted' },
    });
  });

  it("keeps a tutor's marks, and their name and address nowhere", async () => {
    const [former, owner] = [await api.owner(), await api.owner()];
    await (await api.join(former, [], 'tutor', 'meenakshi@example.com')).ok('POST', '/institute/leave');
    const batchId = await owner.batch();
    const studentId = await owner.student('2026-04-01', [batchId]);
    const tutor = await api.join(owner, [batchId], 'tutor', 'meenakshi@example.com');
    await tutor.do('sheet.save', {
      batchId,
      date: '2026-04-15',
      marks: { [studentId]: 'late' },
      untouched: [],
    });

    await tutor.ok('DELETE', '/account');
    expect(await statusOf(tutor)).toBe(401);
    expect(await api.database.tablesHolding('meenakshi')).toEqual([]);
    expect((await owner.pull()).rows).toMatchObject({ sessions: [{ late: 1 }], batches: [{ tutorIds: [] }] });
  });
});
