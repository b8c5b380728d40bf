import { FeePlansScreen } from '../../screens/owner/fees/FeePlansScreen';
import { FeeRowsScreen } from '../../screens/owner/fees/FeeRowsScreen';
import { FeesScreen } from '../../screens/owner/fees/FeesScreen';
import { LedgerScreen } from '../../screens/owner/fees/LedgerScreen';
import { MoveBatchScreen } from '../../screens/owner/fees/MoveBatchScreen';
import { PaymentFormScreen } from '../../screens/owner/fees/PaymentFormScreen';
import { ReceiptScreen } from '../../screens/owner/fees/ReceiptScreen';
import { ReceiptsScreen } from '../../screens/owner/fees/ReceiptsScreen';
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

export const feesRoutes: RouteTable<FeesParams> = {
  Fees: { screen: FeesScreen, path: 'fees', access: 'owner', tab: true },
  FeeRows: { screen: FeeRowsScreen, path: 'fees/:month/:figure', access: 'owner' },
  PaymentForm: { screen: PaymentFormScreen, path: 'students/:studentId/pay', access: 'owner' },
  Receipt: { screen: ReceiptScreen, path: 'students/:studentId/receipts/:paymentId', access: 'owner' },
  Receipts: { screen: ReceiptsScreen, path: 'receipts', access: 'owner' },
  Ledger: { screen: LedgerScreen, path: 'students/:studentId/ledger', access: 'owner' },
  FeePlans: { screen: FeePlansScreen, path: 'fee-plans', access: 'owner' },
  MoveBatch: { screen: MoveBatchScreen, path: 'enrolments/:enrolmentId/move', access: 'owner' },
};
