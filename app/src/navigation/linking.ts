import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { NamedRoute } from './allRoutes';
import type { StackParams } from './params';

const BASE = 'app';

export const addressOf = (path: string) => `/${BASE}/${path}`;

const pathsOf = (routes: NamedRoute[]) =>
  Object.fromEntries(routes.map(({ name, path, screens }) => [name, { path, screens }]));

/** Gives every screen an address under /app/. A deep link opens above the tabs, so it has a way back. */
export function linkingFor(tabs: NamedRoute[], inner: NamedRoute[]): LinkingOptions<StackParams> {
  const screens = pathsOf(inner);
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config:
      tabs.length > 0
        ? { path: BASE, initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabs) }, ...screens } }
        : { path: BASE, screens },
  };
}
