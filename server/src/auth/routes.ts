import { signInRequest, type SignInReply } from '@takhti/domain';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { jsonBody } from '../http/limits';
import { parse } from '../http/problems';
import { accountOf } from '../institute/membership';
import { deleteAccount, userFor } from './accounts';
import { callerOf } from './caller';
import type { TokenVerifier } from './identity';
import { endSession, openSession } from './sessions';

const SIGN_IN_BYTES = 16_000;

export function signInRoutes(context: ServerContext, verifyToken: TokenVerifier): Router {
  return Router().post('/auth/google', ...jsonBody(SIGN_IN_BYTES), async (request, response) => {
    const { idToken } = parse(signInRequest, request.body);
    const user = await userFor(context, await verifyToken(idToken));
    const account = await accountOf(context, user);
    response.json({ ...account, token: await openSession(context, user.id) } satisfies SignInReply);
  });
}

export function accountRoutes(context: ServerContext): Router {
  return Router()
    .post('/auth/sign-out', async (request, response) => {
      await endSession(context, callerOf(request));
      response.status(204).end();
    })
    .get('/account', async (request, response) => {
      response.json(await accountOf(context, callerOf(request).user));
    })
    .delete('/account', async (request, response) => {
      await deleteAccount(context, callerOf(request));
      response.status(204).end();
    });
}
