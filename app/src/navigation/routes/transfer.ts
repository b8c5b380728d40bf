import { ExportScreen } from '../../screens/owner/transfer/ExportScreen';
import { ImportScreen } from '../../screens/owner/transfer/ImportScreen';
import type { RouteTable } from './routeTable';

export type TransferParams = {
  Import: undefined;
  Export: undefined;
};

export const transferRoutes: RouteTable<TransferParams> = {
  Import: { screen: ImportScreen, path: 'import', access: 'owner' },
  Export: { screen: ExportScreen, path: 'export', access: 'owner' },
};
