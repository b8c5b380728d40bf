import { migrate as migrateSchema } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { fileURLToPath } from 'node:url';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { drizzleOn } from './db/database';
import { workerLogger } from './jobs/workerLogger';

// The build keeps the folder at the same place relative to its bundle.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings the database up to date. Processes that start together take turns. */
export async function migrate(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('takhti migrations'))`);
    await migrateSchema(drizzleOn(client), { migrationsFolder: MIGRATIONS });
    await runMigrations({ pgPool: pool, logger: workerLogger(logger) });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
