import type { RouteName } from './params';
import { accountRoutes } from './routes/account';
import { classesRoutes } from './routes/classes';
import { feesRoutes } from './routes/fees';
import { messagesRoutes } from './routes/messages';
import { peopleRoutes } from './routes/people';
import { reportsRoutes } from './routes/reports';
import type { Access, RouteEntry } from './routes/routeTable';
import { transferRoutes } from './routes/transfer';

export type Viewer = 'signedOut' | 'noInstitute' | 'tutor' | 'owner';
export type NamedRoute = RouteEntry & { name: RouteName };

export const allRoutes = Object.entries({
  ...accountRoutes,
  ...classesRoutes,
  ...peopleRoutes,
  ...feesRoutes,
  ...messagesRoutes,
  ...reportsRoutes,
  ...transferRoutes,
}).map(([name, entry]) => ({ ...entry, name }) as NamedRoute);

const GROUPS: Record<Viewer, Access[]> = {
  signedOut: ['signedOut'],
  noInstitute: ['noInstitute'],
  tutor: ['teaching'],
  owner: ['teaching', 'owner'],
};

/** The guard: a route that a viewer may not open is never in their navigator. */
export const routesFor = (viewer: Viewer) =>
  allRoutes.filter(({ access }) => GROUPS[viewer].includes(access));
