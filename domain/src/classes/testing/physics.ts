import {
  attendanceOf,
  attendancePercent,
  isWaiting,
  regularSessionId,
  type Actor,
  type Day,
  type Id,
  type Instant,
  type Mark,
} from '../..';
import { TestInstitute } from '../../testing/institute';

export const MONDAY = '2026-04-06';
export const TUESDAY = '2026-04-07';
export const WEDNESDAY = '2026-04-08';

/** Physics XI, opened on a Monday, meets on Mondays and Wednesdays with three students and a tutor. */
export function physics() {
  const institute = new TestInstitute(MONDAY);
  const batchId = institute.batch();
  const admit = (name: string, parentPhone: string) =>
    institute.student(MONDAY, [batchId], { name, parentPhone });
  const [tara, kabir, meera] = [
    admit('Tara', '9000000001'),
    admit('Kabir', '9000000002'),
    admit('Meera', '9000000003'),
  ];
  const sheet = (date: Day, marks: Record<Id, Mark> = {}) => ({
    batchId,
    date,
    marks,
    untouched: [tara, kabir, meera].filter((id) => !marks[id]),
  });
  return {
    institute,
    batchId,
    tara,
    kabir,
    meera,
    tutor: institute.tutor([batchId]),
    sheet,
    save: (date: Day, marks?: Record<Id, Mark>, options?: { actor?: Actor; at?: Instant }) =>
      institute.do('sheet.save', sheet(date, marks), options),
    batch: () => institute.book.batches.get(batchId),
    session: (date: Day) => institute.book.sessions.get(regularSessionId(batchId, date)),
    alerts: () => [...institute.book.messages.values()].filter(isWaiting),
    percent: (studentId: Id) => attendancePercent(attendanceOf(institute.book, studentId)),
  };
}
