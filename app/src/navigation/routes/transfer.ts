import type { RouteTable } from './routeTable';

export type TransferParams = {
  Import: undefined;
  Export: undefined;
};

export const transferRoutes: RouteTable<TransferParams> = {};
