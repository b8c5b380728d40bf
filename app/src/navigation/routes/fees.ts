import type { RouteTable } from './routeTable';

export type FeesParams = {
  Fees: { month?: string } | undefined;
  FeeRows: { month: string; figure: 'expected' | 'collected' | 'pending' | 'received' | 'older' };
  PaymentForm: { studentId: string; correcting?: string };
  Receipt: { studentId: string; paymentId: string };
  Receipts: { from?: string; to?: string } | undefined;
  Ledger: { studentId: string };
  FeePlans: { studentId?: string; batchId?: string } | undefined;
  MoveBatch: { enrolmentId: string };
};

export const feesRoutes: RouteTable<FeesParams> = {};
