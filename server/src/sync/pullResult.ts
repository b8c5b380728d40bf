import { refuse, WAITING_STATUSES, type Clause, type PullReply } from '@takhti/domain';
import type { TableJson } from '../rows/load';
import type { Selector } from '../rows/selector';

export interface PullResult extends Pick<PullReply, 'cursor' | 'reset' | 'removed' | 'waitingMessages'> {
  tableJsons: TableJson[];
}

/** Read in the same statement as the rows, and so from the same snapshot. */
export interface SnapshotInfo {
  /** Null if the institute has been deleted. */
  cursor: string | null;
  waitingCount: number | null;
}

const WAITING_MESSAGES: Clause<'messages'> = { status: WAITING_STATUSES };

export const selectCursor = ({ institute }: Selector): string =>
  `(select cursor from institute_versions where institute_id = ${institute})`;

export const selectWaitingCount = (selector: Selector): string =>
  `(select count(*)::integer from (${selector.matching('messages', WAITING_MESSAGES)}) waiting)`;

export const toResultFields = ({ cursor, waitingCount }: SnapshotInfo) => ({
  cursor: cursor ?? refuse('noInstitute'),
  waitingMessages: waitingCount ?? undefined,
});

export const createEmptyResult = (cursor: string): PullResult => ({
  cursor,
  reset: false,
  tableJsons: [],
  removed: {},
});
