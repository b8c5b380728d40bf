import { refuse, type Account, type Problem } from '@takhti/domain';
import { attempt, type NewInstitute } from '../api';
import { accountLearnt, signedOut } from './actions';
import type { Parts } from './parts';
import { drafts } from './slices';

export function createAccount({ store, server, outbox, receiptBackup, checkpoint }: Parts) {
  async function learn(ask: () => Promise<Account>): Promise<Account> {
    const { token, member } = store.getState().session;
    const account = await ask();
    if (!token || token !== store.getState().session.token) refuse('signedOut');
    store.dispatch(accountLearnt({ ...account, token }));
    if (member && member.id !== account.member?.id) store.dispatch(drafts.actions.abandoned(member.id));
    await checkpoint();
    return account;
  }

  /** Drops the token and the cache. The outbox stays in storage for the same user's return. */
  async function clearSession() {
    store.dispatch(signedOut({ byServer: false }));
    await checkpoint();
  }

  async function destroy(request: () => Promise<unknown>) {
    const { items } = store.getState().outbox;
    const { member } = store.getState().session;
    await request();
    if (member) store.dispatch(drafts.actions.abandoned(member.id));
    await attempt(() => outbox.remove(items));
    await clearSession();
  }

  const refresh = () => attempt(() => learn(server.account));

  return {
    clearSession,

    /** Handles a 401: clears the token and the cache, and backs up the cached receipts unless the cause is a deletion. */
    async expireSession({ values }: Problem) {
      const signedInState = store.getState();
      store.dispatch(signedOut({ byServer: true }));
      if (values?.reason === 'deleted') return checkpoint();
      const isBackedUp = await receiptBackup.writeBackup(signedInState);
      await checkpoint();
      // If storage was full, clearing the cache has freed space for a retry.
      if (!isBackedUp) await receiptBackup.writeBackup(signedInState);
    },

    /** Asks who the user is now, which also takes up an invite. */
    refresh,

    signIn: (idToken: string) =>
      attempt(async () => {
        store.dispatch(accountLearnt(await server.signIn(idToken)));
        await outbox.load();
        await receiptBackup.pruneBackups();
        await checkpoint();
      }),

    /** Works offline too. The server then ends the session once it has long been unused. */
    signOut: () =>
      attempt(async () => {
        await Promise.all([attempt(server.signOut), clearSession()]);
      }),

    async createInstitute(form: NewInstitute) {
      const result = await attempt(() => learn(() => server.createInstitute(form)));
      // An earlier try got through, and its reply was lost.
      return !result.ok && result.problem.code === 'alreadyInInstitute' ? refresh() : result;
    },

    leaveInstitute: () => attempt(() => learn(server.leaveInstitute)),
    deleteAccount: () => attempt(() => destroy(server.deleteAccount)),
    deleteInstitute: (name: string) => attempt(() => destroy(() => server.deleteInstitute(name))),
  };
}
