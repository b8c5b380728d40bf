import { formatReceiptNo, receiptYearOf, type Changes, type Id } from '@takhti/domain';
import { groupBy } from 'es-toolkit';
import type { Connection } from '../db/database';
import { runPrepared } from '../db/statement';

// A row and not a sequence: it rolls back with its transaction, so numbers have no gaps.
const TAKE_SERIALS = `
  insert into receipt_counters as counter (institute_id, year, last_serial) values ($1, $2, $3)
  on conflict (institute_id, year) do update set last_serial = counter.last_serial + excluded.last_serial
  returning last_serial - $3 + 1 as first`;

/** The same changes, with the next receipt numbers on new payments. */
export async function numberReceipts(
  connection: Connection,
  instituteId: Id,
  changes: Changes,
): Promise<Changes> {
  if (!changes.payments) return changes;
  const payments = changes.payments.map((it) => ({ ...it, after: it.after && { ...it.after } }));
  const fresh = payments.flatMap(({ before, after }) =>
    after && !before && !after.broughtForward ? after : [],
  );
  for (const [year, ofYear] of Object.entries(groupBy(fresh, ({ date }) => receiptYearOf(date)))) {
    const [taken] = await runPrepared<{ first: number }>(connection, TAKE_SERIALS, [
      instituteId,
      year,
      ofYear.length,
    ]);
    for (const [index, payment] of ofYear.entries())
      payment.receiptNo = formatReceiptNo(Number(year), taken!.first + index);
  }
  return { ...changes, payments };
}
