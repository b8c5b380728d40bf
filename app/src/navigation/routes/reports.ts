import { AnalyticsScreen } from '../../screens/teaching/reports/AnalyticsScreen';
import { NeedsACallScreen } from '../../screens/teaching/reports/NeedsACallScreen';
import { ReportsScreen } from '../../screens/teaching/reports/ReportsScreen';
import type { RouteTable } from './routeTable';

export type ReportsParams = {
  Reports: { studentId?: string; batchId?: string } | undefined;
  Analytics: undefined;
  NeedsACall: undefined;
};

export const reportsRoutes: RouteTable<ReportsParams> = {
  Reports: { screen: ReportsScreen, path: 'reports', access: 'teaching' },
  Analytics: { screen: AnalyticsScreen, path: 'analytics', access: 'teaching' },
  NeedsACall: { screen: NeedsACallScreen, path: 'needs-a-call', access: 'teaching' },
};
