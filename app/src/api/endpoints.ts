import type {
  Account,
  Command,
  HistoryQuery,
  Id,
  newInstituteForm,
  PullReply,
  PushReply,
  Rows,
  SignInReply,
  Verdict,
} from '@takhti/domain';
import type { z } from 'zod';
import { ApiFailure, type Api } from './http';

export type NewInstitute = z.input<typeof newInstituteForm>;

/** Some gateways answer in JSON. A reply counts only if it has a field that our server always sends. */
async function having<Reply extends object>(field: keyof Reply, call: Promise<Reply>): Promise<Reply> {
  const reply = await call;
  if (!reply?.[field]) throw new ApiFailure(undefined);
  return reply;
}

export const endpointsOf = (api: Api) => ({
  signIn: (idToken: string) => having('token', api.post<SignInReply>('/auth/google', { idToken })),
  signOut: () => api.post('/auth/sign-out'),
  account: () => having('user', api.get<Account>('/account')),
  deleteAccount: () => api.delete('/account'),
  createInstitute: (form: NewInstitute) => having('user', api.post<Account>('/institute', form)),
  leaveInstitute: () => having('user', api.post<Account>('/institute/leave')),
  deleteInstitute: (name: string) => api.delete('/institute', { name }),

  history: async (query: HistoryQuery) =>
    (await having('rows', api.get<{ rows: Rows }>('/history', query))).rows,

  pull: (since?: string) => having('cursor', api.get<PullReply>('/sync', { since })),

  /** Writes name their institute, as the user may have joined another one on a second phone. */
  push: (institute: Id, commands: Command[], since?: string) =>
    having('verdicts', api.post<PushReply>('/sync', { since, commands }, { institute })),

  async pay(institute: Id, { id, at, payload }: Command<'payment.record'>): Promise<Verdict> {
    try {
      const call = api.post<{ receiptNo: string }>('/payments', { id, at, ...payload }, { institute });
      return { id, ok: true, receiptNo: (await having('receiptNo', call)).receiptNo };
    } catch (error) {
      if (error instanceof ApiFailure && error.judged) return { id, ok: false, problem: error.problem };
      throw error;
    }
  },
});

export type Endpoints = ReturnType<typeof endpointsOf>;
