import type { RemovedIds, TableName } from '@takhti/domain';
import { parseBook, type TableJson } from '../rows/load';

/** SQL for the `RemovedIds` after a version. The arguments are bound values. */
export function removedAfter(institute: string, since: string, tutor: string | false): string {
  const theirBatches = `select id from batches where institute_id = ${institute} and ${tutor} = any(tutor_ids)`;
  return `(select json_object_agg(table_name, ids) from (
    select table_name, array_agg(id order by id collate "C") as ids from tombstones
    where institute_id = ${institute} and version > ${since}
      ${tutor ? `and (batch_ids is null or batch_ids && array(${theirBatches}))` : ''}
    group by table_name) gone)`;
}

/** A class has the same id when it is made again, and is then both a changed row and a tombstone. */
export function stillGone(removed: RemovedIds, changed: TableJson[]): RemovedIds {
  const book = parseBook(changed);
  return Object.fromEntries(
    Object.entries(removed)
      .map(([table, ids]) => [table, ids.filter((id) => !book[table as TableName].has(id))] as const)
      .filter(([, ids]) => ids.length),
  );
}
