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
import { loadTables, serializeRows } from '../rows/load';
import { nothingNew, pull, type Pulled } from './pull';

export function syncRoutes(context: ServerContext): Router {
  function sendPulled(
    response: Response,
    member: Membership,
    { tableJsons, ...pulled }: Pulled,
    verdicts?: Verdict[],
  ) {
    const fields = { ...pulled, verdicts, member, serverTime: context.clock(), emailReady: !!context.mail };
    response.type('json').send(serializeRows(tableJsons, fields));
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
      const selection = historyRows(parse(historyQuery, request.query));
      const { tableJsons } = await loadTables(context.pool, member, selection);
      response.type('json').send(serializeRows(tableJsons));
    });
}
