import { dayOf, receiptYearOf } from '@takhti/domain';
import { z } from 'zod';
import { createPool } from './db/database';
import { exitWithReason } from './exitWithReason';
import { createLogger } from './logger';
import { databaseSettings, readSettings } from './settings';

// Last year counts too, for a backup from December or a backdated payment.
const SKIP = `
  update institute_versions set receipt_serials = (
    select json_object_agg(year, coalesce((receipt_serials ->> year)::integer, 0) + $1)
    from (
      select json_object_keys(receipt_serials) as year
      union select generate_series($2::integer - 1, $2)::text
    ) years)`;

/** Run after a restore: parents hold receipts that the backup never saw, and no number may be issued twice. */
async function skipReceipts(): Promise<void> {
  const count = z.coerce.number().int().min(1).max(100_000).safeParse(process.argv[2]).data;
  if (!count) throw new Error('Give the number of receipts to skip, from 1 to 100000.');
  const pool = createPool(readSettings(databaseSettings, process.env).DATABASE_URL, createLogger());
  await pool.query(SKIP, [count, receiptYearOf(dayOf(Date.now()))]);
  await pool.end();
  console.log(`Every institute's next receipt number has moved on by ${count}.`);
}

await skipReceipts().catch(exitWithReason);
