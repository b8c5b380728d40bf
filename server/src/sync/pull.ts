import { idField, type Membership } from '@takhti/domain';
import type { ServerContext } from '../context';
import type { TableVersions } from '../db/schema';
import { runPrepared } from '../db/statement';
import { listChangedTables, pullChanges } from './pullChanges';
import type { PullResult } from './pullResult';
import { pullWorkingSet } from './pullWorkingSet';

interface CursorRow {
  sinceVersion: number;
  tableVersions: TableVersions;
}

const FIND_CURSOR = `
  select c.version::float8 as "sinceVersion", v.table_versions as "tableVersions"
  from cursors c join institute_versions v using (institute_id)
  where institute_id = $1 and c.token = $2`;

/** Returns the changes since `cursor`, or the whole working set if `cursor` is missing or unknown. */
export async function pullSinceCursor(
  context: ServerContext,
  member: Membership,
  cursor: string | undefined,
): Promise<PullResult> {
  const token = idField.safeParse(cursor).data;
  const [cursorRow] = token
    ? await runPrepared<CursorRow>(context.pool, FIND_CURSOR, [member.instituteId, token])
    : [];
  if (!cursorRow) return pullWorkingSet(context, member);
  const { sinceVersion, tableVersions } = cursorRow;
  return pullChanges(context, member, sinceVersion, listChangedTables(tableVersions, sinceVersion));
}
