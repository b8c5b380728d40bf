import {
  dayOf,
  exportQuery,
  IMPORT_LIMITS,
  importRoster,
  XLSX_TYPE,
  type Change,
  type ImportReply,
} from '@takhti/domain';
import { Mutex } from 'async-mutex';
import { sumBy } from 'es-toolkit';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { ownerOf } from '../auth/caller';
import type { ServerContext } from '../context';
import { inTransaction } from '../db/database';
import { jsonBody } from '../http/limits';
import { changesOf, parse } from '../http/problems';
import { exportWorkbook } from './exportWorkbook';

const ownersOnly: RequestHandler = (request, _response, next) => {
  ownerOf(request);
  next();
};

const added = (changes: Change[] = []) => changes.filter(({ before }) => !before).length;

/** Mounted before the JSON parser, as an import is larger than any other body. */
export function transferRoutes({ pool, writer, clock }: ServerContext): Router {
  // One at a time, so that exports neither add up in memory nor take the pool from daily work.
  const exporting = new Mutex();

  return Router()
    .post(
      '/import',
      ownersOnly,
      jsonBody(IMPORT_LIMITS.requestBytes),
      async (request: Request, response: Response) => {
        const { students, enrolments, batches } = changesOf(
          await writer.rule(ownerOf(request), importRoster, request.body),
        );
        response.json({
          students: added(students),
          enrolments: added(enrolments),
          batches: added(batches),
        } satisfies ImportReply);
      },
    )
    .get('/export', async (request, response) => {
      const owner = ownerOf(request);
      const query = parse(exportQuery, request.query);
      // It is finished before it is sent, so that a slow phone holds no connection to the database.
      const pieces = await exporting.runExclusive(() =>
        inTransaction(
          pool,
          (client) => exportWorkbook(client, owner, query, dayOf(clock())),
          'repeatable read',
        ),
      );
      response
        .attachment(`takhti-${query.of}.xlsx`)
        .type(XLSX_TYPE)
        .set('Content-Length', String(sumBy(pieces, (piece) => piece.length)));
      for (const piece of pieces) response.write(piece);
      response.end();
    });
}
