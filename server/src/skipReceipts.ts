import { dayOf, receiptYearOf } from '@takhti/domain';
import { z } from 'zod';
import { createPool } from './db/database';
import { exitWithReason } from './exitWithReason';
import { createLogger } from './logger';
import { databaseSettings, readSettings } from './settings';

// Last year counts too, for a backup from December or a backdated payment.
const SKIP = `
  insert into receipt_counters as counter (institute_id, year, last_serial)
  select institute_id, year, $1::integer from receipt_counters
  union select id, year, $1::integer from institutes, generate_series($2::integer - 1, $2) year
  on conflict (institute_id, year) do update set last_serial = counter.last_serial + excluded.last_serial`;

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
