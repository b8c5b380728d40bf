import type { RouteTable } from './routeTable';

export type ReportsParams = {
  Reports: { studentId?: string; batchId?: string } | undefined;
  Analytics: undefined;
};

export const reportsRoutes: RouteTable<ReportsParams> = {};
