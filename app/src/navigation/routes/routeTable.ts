import type { ComponentType } from 'react';

/** Who may open a screen: `teaching` is every active member, `owner` is owners alone. */
export type Access = 'signedOut' | 'noInstitute' | 'teaching' | 'owner';

export interface RouteEntry {
  screen: ComponentType;
  /** The web address under /app/, with `:name` for each required parameter. */
  path: string;
  /** The addresses of the screens in a navigator that this screen holds. */
  screens?: Record<string, string>;
  access: Access;
  tab?: true;
}

/** Parameters are strings, so that every screen survives a reload on the web. */
export type RouteTable<Params> = Partial<Record<keyof Params, RouteEntry>>;
