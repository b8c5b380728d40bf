import { route } from '../row';
import type { Ids } from '../story';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };

export const historyQueries: ((ids: Ids) => Record<string, string>)[] = [
  ({ studentId }) => ({ of: 'student', studentId }),
  ({ sharedStudentId }) => ({ of: 'student', studentId: sharedStudentId }),
  () => ({ of: 'archived' }),
  () => ({ of: 'month', month: '2026-04' }),
  ({ testId }) => ({ of: 'test', testId }),
  () => ({ of: 'payments', ...APRIL }),
  () => ({ of: 'tests', ...APRIL }),
  ({ batchId }) => ({ of: 'batch', batchId, ...APRIL }),
];

export const rows = [
  route('GET /sync', 'member'),
  route('GET /sync', 'member', (_, since) => ({ query: { since } })),
  route('POST /sync', 'member', (_, since) => ({ body: { since, commands: [] } })),
  ...historyQueries.map((query) => route('GET /history', 'member', (ids) => ({ query: query(ids) }))),
];
