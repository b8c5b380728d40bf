import {
  eachTable,
  historyQuery,
  historyRows,
  pullRequest,
  pushRequest,
  type Membership,
  type TableName,
  type Verdict,
} from '@takhti/domain';
import { Router, type Response } from 'express';
import { callerOf, memberOf } from '../auth/caller';
import type { ServerContext } from '../context';
import { parse } from '../http/problems';
import { loadTables, serializeRows } from '../rows/load';
import { pullSinceCursor } from './pull';
import { pullChanges } from './pullChanges';
import { createEmptyResult, type PullResult } from './pullResult';

export function syncRoutes(context: ServerContext): Router {
  function sendPullResult(
    response: Response,
    member: Membership,
    { tableJsons, ...result }: PullResult,
    verdicts?: Verdict[],
  ) {
    const fields = { ...result, verdicts, member, serverTime: context.clock(), emailReady: !!context.mail };
    response.type('json').send(serializeRows(tableJsons, fields));
  }

  return Router()
    .get('/sync', async (request, response) => {
      const member = memberOf(request);
      const { since } = parse(pullRequest, request.query);
      const isUpToDate = since === callerOf(request).newestCursor;
      const result = isUpToDate ? createEmptyResult(since) : await pullSinceCursor(context, member, since);
      sendPullResult(response, member, result);
    })
    .post('/sync', async (request, response) => {
      const member = memberOf(request);
      const { since, commands } = parse(pushRequest, request.body);
      const verdicts: Verdict[] = [];
      const changedTables = new Set<TableName>();
      for (const command of commands) {
        const { verdict, changes } = await context.writer.applyCommand(member, command);
        verdicts.push(verdict);
        for (const [table] of eachTable(changes)) changedTables.add(table);
      }
      // The session lookup has already resolved the newest cursor to its version, which saves a query.
      const { newestCursor, newestVersion } = callerOf(request);
      const result =
        since === newestCursor
          ? await pullChanges(context, member, newestVersion, [...changedTables])
          : await pullSinceCursor(context, member, since);
      sendPullResult(response, member, result, verdicts);
    })
    .get('/history', async (request, response) => {
      const member = memberOf(request);
      const selection = historyRows(parse(historyQuery, request.query));
      const { tableJsons } = await loadTables(context.pool, member, selection);
      response.type('json').send(serializeRows(tableJsons));
    });
}
