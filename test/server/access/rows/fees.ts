import { randomUUID } from 'node:crypto';
import { command, route } from '../row';
import { TODAY, type Ids } from '../story';

const payment = ({ studentId }: Ids) =>
  ({ studentId, amount: '1000', date: TODAY, mode: 'upi', reference: 'UTR 1' }) as const;
const reason = 'Agreed with the parent';

export const rows = [
  route('POST /payments', 'owner', (ids) => ({ body: { id: randomUUID(), ...payment(ids) } })),
  command('payment.record', 'owner', payment),
  command('payment.void', 'owner', ({ studentId, paymentId }) => ({ studentId, paymentId, reason })),
  command('due.concede', 'owner', ({ studentId, dueId }) => ({ studentId, dueId, amount: '100', reason })),
  command('due.waive', 'owner', ({ studentId, dueId }) => ({ studentId, dueId, reason })),
  command('dues.generate', 'owner', () => ({}), { idle: true }),
  command('dues.billAhead', 'owner', ({ batchId }) => ({ batchId, through: '2026-08' })),
  command('fee.setOwn', 'owner', ({ studentId, enrolmentId }) => ({
    studentId,
    enrolmentId,
    feeOverride: '0',
  })),
  command('openingBalance.add', 'owner', ({ studentId }) => ({ studentId, amount: '700' })),
  command('charge.add', 'owner', ({ batchId }) => ({
    batchId,
    label: 'Lab',
    amount: '1000',
    instalments: 3,
    dueDate: TODAY,
  })),
  command('month.skip', 'owner', ({ studentId }) => ({ studentId, month: '2026-05', reason })),
  command('month.unskip', 'owner', ({ skipId }) => ({ skipId, month: '2026-07' })),
];
