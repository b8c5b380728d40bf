import { DAY_MS } from '@takhti/domain';
import { and, eq, lt, lte, min, notExists, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { cursors, instituteVersions, tombstones } from '../db/schema';

/** A phone that has been away for longer is better served by a fresh working set. */
export const CURSOR_DAYS = 30;

/** Forgets old cursors, and then the tombstones that no remaining cursor needs. */
export async function pruneCursors({ db, clock }: ServerContext): Promise<void> {
  const asNewest = db.select().from(instituteVersions).where(eq(instituteVersions.cursor, cursors.token));
  await db
    .delete(cursors)
    .where(and(lt(cursors.createdAt, clock() - CURSOR_DAYS * DAY_MS), notExists(asNewest)));

  const oldestVersion = db
    .select({ version: min(cursors.version) })
    .from(cursors)
    .where(eq(cursors.instituteId, tombstones.instituteId));
  await db.delete(tombstones).where(lte(tombstones.version, sql`${oldestVersion}`));
}
