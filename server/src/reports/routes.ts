import {
  batchReportOf,
  batchReportQuery,
  batchReportRows,
  dayOf,
  studentReportOf,
  studentReportQuery,
  studentReportRows,
} from '@takhti/domain';
import { Router } from 'express';
import { memberOf } from '../auth/caller';
import type { ServerContext } from '../context';
import { parse } from '../http/problems';
import { loadBook } from '../rows/load';
import { loadAnalytics } from './analytics';

/** Each reads through the caller's allow-list, so a tutor's figures cover their own batches alone. */
export function reportRoutes({ pool, clock }: ServerContext): Router {
  return Router()
    .get('/reports/student', async (request, response) => {
      const member = memberOf(request);
      const query = parse(studentReportQuery, request.query);
      response.json(studentReportOf(await loadBook(pool, member, studentReportRows(query)), query));
    })
    .get('/reports/batch', async (request, response) => {
      const member = memberOf(request);
      const query = parse(batchReportQuery, request.query);
      response.json(batchReportOf(await loadBook(pool, member, batchReportRows(query)), query));
    })
    .get('/analytics', async (request, response) => {
      response.json(await loadAnalytics(pool, memberOf(request), dayOf(clock())));
    });
}
