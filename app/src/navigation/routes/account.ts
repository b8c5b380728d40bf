import type { RouteTable } from './routeTable';

export type AccountParams = {
  SignIn: undefined;
  CreateInstitute: undefined;
  NeedsAttention: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {};
