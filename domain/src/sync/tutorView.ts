import { isEqual, pick, union, xor } from 'es-toolkit';
import {
  among,
  type Change,
  type Changes,
  type Field,
  type Id,
  type Row,
  type Selection,
  type TableName,
} from '../core';
import { TEACHING_KINDS } from '../messages/rows';

/** The only rows that a tutor is ever sent. */
export function tutorRows(memberId: Id): Selection {
  const theirs = among('batches');
  return {
    institutes: [{}],
    batches: [{ tutorIds: [memberId] }],
    members: [
      { id: [memberId] },
      { id: among('batches', 'tutorIds') },
      { role: ['owner'], status: ['active'] },
    ],
    holidays: [{ batchId: [null] }, { batchId: theirs }],
    enrolments: [{ batchId: theirs }],
    students: [{ id: among('enrolments', 'studentId') }],
    sessions: [{ batchId: theirs }],
    tallies: [{ id: theirs }],
    tests: [{ batchId: theirs }],
    posts: [{ batchIds: theirs }],
    templates: [{ id: ['absent', 'late', 'correction', 'notice', 'homework', 'result'] }],
    messages: [{ batchId: theirs, kind: TEACHING_KINDS }],
  };
}

/** The tutors for whom unchanged rows come into view or leave it, and who must start afresh. Null is all. */
export function tutorsWithNewScope({ batches = [], members = [] }: Changes): Id[] | null {
  const isOwner = (member?: Row<'members'>) => member?.role === 'owner' && member.status === 'active';
  if (members.some(({ before, after }) => isOwner(before) && !isOwner(after))) return null;
  return batches.flatMap(({ before, after }) => {
    const [were, are] = [before?.tutorIds ?? [], after?.tutorIds ?? []];
    return xor(were, are).length ? union(were, are) : [];
  });
}

/** Whether a change touches a field that tutors are sent. */
export function tutorsNotice<Name extends TableName>(table: Name, { before, after }: Change<Name>): boolean {
  const fields: Field<Name>[] = TUTOR_FIELDS[table] ?? [];
  return !before || !after || !isEqual(pick(before, fields), pick(after, fields));
}

/** The batches whose tutors hear that a row was deleted. Null is every tutor. */
export function batchesToldOfRemoval(table: TableName, row: Row<TableName>): Id[] | null {
  if (!TUTOR_FIELDS[table] || ('wording' in row && !TEACHING_KINDS.includes(row.kind))) return [];
  if ('batchIds' in row) return row.batchIds;
  if ('batchId' in row && row.batchId) return [row.batchId];
  return table === 'holidays' ? null : [];
}

/** The only fields of those rows. A new field stays with owners until it is listed here. */
export const TUTOR_FIELDS: { [Name in TableName]?: Field<Name>[] } = {
  institutes: [
    'id',
    'name',
    'city',
    'currency',
    'address',
    'phone',
    'language',
    'alertAbsent',
    'alertLate',
    'messageStudents',
    'createdAt',
  ],
  members: ['id', 'email', 'name', 'role', 'status'],
  batches: [
    'id',
    'name',
    'subject',
    'weekdays',
    'startTime',
    'endTime',
    'timetableFrom',
    'earlierTimetables',
    'tutorIds',
    'archived',
  ],
  holidays: ['id', 'batchId', 'date', 'endDate', 'reason'],
  enrolments: ['id', 'studentId', 'batchId', 'startDate', 'endDate'],
  students: [
    'id',
    'name',
    'phone',
    'parentName',
    'parentPhone',
    'parentEmail',
    'channel',
    'joinDate',
    'archived',
  ],
  sessions: [
    'id',
    'batchId',
    'date',
    'startTime',
    'endTime',
    'extra',
    'status',
    'cancelledBy',
    'marks',
    'updatedAt',
    'markedBy',
    'soleSaveId',
    'present',
    'absent',
    'late',
  ],
  tallies: ['id', 'counts'],
  tests: ['id', 'batchId', 'title', 'date', 'maxMarks', 'scores'],
  posts: ['id', 'type', 'batchIds', 'title', 'body', 'dueDate', 'createdBy', 'createdAt'],
  templates: ['id', 'text'],
  messages: [
    'id',
    'studentId',
    'batchId',
    'kind',
    'wording',
    'sourceId',
    'revision',
    'date',
    'mark',
    'channel',
    'recipient',
    'to',
    'typed',
    'body',
    'status',
    'attempts',
    'error',
    'sendAfter',
    'createdAt',
    'handledBy',
    'handledAt',
  ],
};
