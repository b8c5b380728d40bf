import {
  historyQuery,
  historyRows,
  pullRequest,
  pushRequest,
  type Membership,
  type Verdict,
} from '@takhti/domain';
import { Router, type Response } from 'express';
import { callerOf, memberOf } from '../auth/caller';
import type { ServerContext } from '../context';
import { parse } from '../http/problems';
import { jsonOf, loadJson } from '../rows/load';
import { nothingNew, pull, type Pulled } from './pull';

export function syncRoutes(context: ServerContext): Router {
  /** The rows go from PostgreSQL to the socket without being parsed. */
  function sendPulled(
    response: Response,
    member: Membership,
    { lists, ...pulled }: Pulled,
    verdicts?: Verdict[],
  ) {
    const rest = { ...pulled, verdicts, member, serverTime: context.clock(), emailReady: !!context.mail };
    response.type('json').send(`{"rows":${jsonOf(lists)},${JSON.stringify(rest).slice(1)}`);
  }

  return Router()
    .get('/sync', async (request, response) => {
      const member = memberOf(request);
      const { since } = parse(pullRequest, request.query);
      const upToDate = since === callerOf(request).newestCursor;
      sendPulled(response, member, upToDate ? nothingNew(since) : await pull(context, member, since));
    })
    .post('/sync', async (request, response) => {
      const member = memberOf(request);
      const { since, commands } = parse(pushRequest, request.body);
      const verdicts: Verdict[] = [];
      for (const command of commands) verdicts.push(await context.writer.command(member, command));
      sendPulled(response, member, await pull(context, member, since), verdicts);
    })
    .get('/history', async (request, response) => {
      const member = memberOf(request);
      const { json } = await loadJson(context.pool, member, historyRows(parse(historyQuery, request.query)));
      response.type('json').send(`{"rows":${json}}`);
    });
}
