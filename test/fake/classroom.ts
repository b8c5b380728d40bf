import { Device } from '../faults/device';
import { FakeApi, OWNER } from './fakeApi';
import { FakeLine } from './fakeLine';

/** A Wednesday. */
export const TODAY = '2026-04-15';
export const TUTOR = 'tutor@example.com';

/** One batch at ₹2,000 that meets today, with a tutor and two students who have not paid. */
export function seedClassroom() {
  const api = new FakeApi('2026-04-01');
  const batchId = api.batch();
  const ishaan = api.student('2026-04-01', [batchId]);
  const meera = api.student('2026-04-01', [batchId], { name: 'Meera Nair', parentPhone: '9000000012' });
  const tutorId = api.do('member.invite', { email: TUTOR, batchIds: [batchId] });
  api.goTo(TODAY);
  return {
    api,
    batchId,
    ishaan,
    meera,
    tutorId,
    payment: (amount, date = TODAY) => ({ studentId: ishaan, amount, date, mode: 'cash' as const }),
    sheet: (mark) => ({ batchId, date: TODAY, marks: { [ishaan]: mark }, untouched: [meera] }),
  };
}

/** That classroom, with the app's store signed in to it. */
export async function openClassroom(as = OWNER) {
  const room = seedClassroom();
  const line = new FakeLine(room.api);
  const ports = { apiUrl: 'https://takhti.test', adapter: line.adapter, now: () => room.api.now };
  return { ...room, line, ports, phone: await Device.signedIn(as, ports) };
}
