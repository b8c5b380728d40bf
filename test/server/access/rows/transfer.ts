import { route } from '../row';
import { TIMETABLE, TODAY } from '../story';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const EXPORTS = [
  { of: 'everything' },
  { of: 'students' },
  { of: 'range', ...APRIL },
  { of: 'dues', month: '2026-04' },
  { of: 'receipts', ...APRIL },
];

export const rows = [
  route('POST /import', 'owner', ({ tutorId }) => ({
    body: {
      batches: [{ name: 'Biology', ...TIMETABLE, tutorIds: [tutorId], monthlyFee: '900' }],
      entries: [{ name: 'Tara', parentPhone: '9000000055', joinDate: TODAY, batch: 'Biology', paid: '400' }],
    },
  })),
  ...EXPORTS.map((query) => route('GET /export', 'owner', () => ({ query }))),
];
