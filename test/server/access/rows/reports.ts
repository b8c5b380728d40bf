import { route } from '../row';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };

export const rows = [
  route('GET /reports/student', 'teacher', ({ studentId }) => ({ query: { studentId, ...APRIL } })),
  route('GET /reports/batch', 'teacher', ({ batchId }) => ({ query: { batchId, ...APRIL } })),
  route('GET /analytics', 'member'),
];
