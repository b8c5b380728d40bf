import { BatchFormScreen } from '../../screens/owner/classes/BatchFormScreen';
import { ForgottenSheetsScreen } from '../../screens/owner/classes/ForgottenSheetsScreen';
import { AttendanceSheetScreen } from '../../screens/teaching/classes/AttendanceSheetScreen';
import { BatchDetailScreen } from '../../screens/teaching/classes/BatchDetailScreen';
import { BatchesScreen } from '../../screens/teaching/classes/BatchesScreen';
import { HomeScreen } from '../../screens/teaching/classes/HomeScreen';
import { TodayScreen } from '../../screens/teaching/classes/TodayScreen';
import type { RouteTable } from './routeTable';

export type ClassesParams = {
  Home: undefined;
  Today: undefined;
  ForgottenSheets: undefined;
  Batches: undefined;
  BatchForm: { batchId?: string } | undefined;
  BatchDetail: { batchId: string };
  AttendanceSheet: { batchId: string; date: string; sessionId?: string };
};

export const classesRoutes: RouteTable<ClassesParams> = {
  Home: { screen: HomeScreen, path: 'home', access: 'teaching', tab: true },
  Today: { screen: TodayScreen, path: 'today', access: 'teaching' },
  ForgottenSheets: { screen: ForgottenSheetsScreen, path: 'forgotten-sheets', access: 'owner' },
  Batches: { screen: BatchesScreen, path: 'batches', access: 'teaching', tab: true },
  BatchForm: { screen: BatchFormScreen, path: 'batch-form', access: 'owner' },
  BatchDetail: {
    screen: BatchDetailScreen,
    path: 'batches/:batchId',
    screens: { Roster: '', Schedule: 'schedule', Holidays: 'holidays', Work: 'work' },
    access: 'teaching',
  },
  AttendanceSheet: { screen: AttendanceSheetScreen, path: 'attendance/:batchId/:date', access: 'teaching' },
};
