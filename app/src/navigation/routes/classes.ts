import type { RouteTable } from './routeTable';

export type ClassesParams = {
  Home: undefined;
  Batches: undefined;
  BatchForm: { batchId?: string } | undefined;
  BatchDetail: { batchId: string };
  AttendanceSheet: { batchId: string; date: string; sessionId?: string };
};

export const classesRoutes: RouteTable<ClassesParams> = {};
