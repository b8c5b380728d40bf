import { command, route } from '../row';
import { OURS } from '../story';

export const rows = [
  route('GET /health', 'anyone'),
  route('POST /auth/google', 'anyone', () => ({ body: { idToken: 'visitor@example.com' } })),
  route('POST /auth/sign-out', 'user'),
  route('GET /account', 'user'),
  route('DELETE /account', 'user'),
  route('POST /institute', 'user', () => ({ body: { name: 'Second', city: 'Pune', reminderHour: 9 } }), {
    refusedAs: 'alreadyInInstitute',
  }),
  route('POST /institute/leave', 'member'),
  route('DELETE /institute', 'owner', () => ({ body: { name: OURS.name } })),
  command('institute.update', 'owner', () => ({
    name: 'Renamed',
    city: 'Agra',
    address: '1 Mall Road',
    phone: '9000000077',
  })),
  command('institute.setMessaging', 'owner', () => ({ alertLate: false, remindDaysAfter: [1, 7] })),
  command('member.invite', 'owner', ({ batchId }) => ({
    email: 'new.tutor@example.com',
    batchIds: [batchId],
  })),
  command('member.assign', 'owner', ({ tutorId, batchId }) => ({ memberId: tutorId, batchIds: [batchId] })),
  command('member.remove', 'owner', ({ tutorId }) => ({ memberId: tutorId })),
];
