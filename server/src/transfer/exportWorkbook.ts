import {
  monthOf,
  OPEN_STATUSES,
  type Day,
  type ExportQuery,
  type Membership,
  type Selection,
} from '@takhti/domain';
import type { PoolClient } from 'pg';
import { drizzleOn } from '../db/database';
import { loadBook } from '../rows/load';
import { attendanceSheet, duesSheet, marksSheet, paymentsSheet, type ByMonth } from './historySheets';
import { busyMonths, type Span } from './months';
import { duesListSheet, enrolmentsSheet, studentsSheet } from './rosterSheets';
import { writeWorkbook, type Sheet } from './xlsx';

const ALL_TIME: Span = { from: '1900-01-01', to: '2999-12-31' };

async function sheetsFor(
  client: PoolClient,
  owner: Membership,
  query: ExportQuery,
  today: Day,
): Promise<Sheet[]> {
  const load = (selection: Selection) => loadBook(client, owner, selection);
  const span = 'from' in query ? query : ALL_TIME;
  const byMonth: ByMonth = async function* (select, itemsOf) {
    for (const month of months) yield itemsOf(await load(select(month)));
  };
  const months = await busyMonths(drizzleOn(client), owner.instituteId, span);
  const month = query.of === 'dues' ? [query.month] : { from: monthOf(today) };
  const book = await load({
    members: [{}],
    batches: [{}],
    students: [{}],
    enrolments: [{}],
    dues: [{ status: OPEN_STATUSES }, { month }],
  });

  if (query.of === 'students') return [studentsSheet(book, today)];
  if (query.of === 'dues') return [duesListSheet(book, query.month)];
  if (query.of === 'receipts') return [paymentsSheet(book, byMonth, { broughtForward: [false] })];
  return [
    studentsSheet(book, today),
    enrolmentsSheet(book, span.from, span.to),
    ...[duesSheet, paymentsSheet, attendanceSheet, marksSheet].map((sheet) => sheet(book, byMonth)),
  ];
}

/** `client` should hold one snapshot, so that the sheets agree with each other. */
export const exportWorkbook = async (
  client: PoolClient,
  owner: Membership,
  query: ExportQuery,
  today: Day,
): Promise<Buffer[]> => writeWorkbook(await sheetsFor(client, owner, query, today));
