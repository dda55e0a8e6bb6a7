import type { ComponentType } from 'react';

import type { Profile } from '@/services/session-storage';

import * as featureRoutes from './routes';
import { TABS } from './tabs';
import type { Audience, Route, StackParamList, TabName } from './types';

export interface NamedRoute<Name> extends Omit<Route, 'component'> {
  name: Name;
  /** Its props were checked against the route's params where the route is declared. */
  component: ComponentType;
}

const routes = Object.values(featureRoutes)
  .flatMap((feature) => Object.entries(feature))
  .map(([name, route]) => ({ name, ...route }) as NamedRoute<string>);

/** Returns the screens that `role` may open; a signed-out user has no role. */
export function listRoutes(role: Profile['role'] | undefined) {
  const audiences: Audience[] = role ? ['signedIn', role] : ['signedOut'];
  const allowedRoutes = routes.filter((route) => audiences.includes(route.audience));
  return {
    tabRoutes: Object.keys(TABS).flatMap((name) =>
      allowedRoutes.filter((route) => route.name === name),
    ) as NamedRoute<TabName>[],
    stackRoutes: allowedRoutes.filter((route) => !(route.name in TABS)) as NamedRoute<
      keyof StackParamList
    >[],
  };
}
