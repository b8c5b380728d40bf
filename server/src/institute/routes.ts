import { deleteInstituteForm, leaveInstitute, newInstituteForm, type Account } from '@takhti/domain';
import { Router } from 'express';
import { callerOf, memberOf, ownerOf } from '../auth/caller';
import type { ServerContext } from '../context';
import { changesOf, parse } from '../http/problems';
import { createInstitute, deleteInstitute } from './lifecycle';
import { accountOf } from './membership';

export function instituteRoutes(context: ServerContext): Router {
  return Router()
    .post('/institute', async (request, response) => {
      const { user } = callerOf(request);
      const member = await createInstitute(context, user, parse(newInstituteForm, request.body));
      response.json({ user, member } satisfies Account);
    })
    .post('/institute/leave', async (request, response) => {
      changesOf(await context.writer.rule(memberOf(request), leaveInstitute, {}));
      response.json(await accountOf(context, callerOf(request).user));
    })
    .delete('/institute', async (request, response) => {
      await deleteInstitute(context, ownerOf(request), parse(deleteInstituteForm, request.body).name);
      response.status(204).end();
    });
}
