import { accountRoutes } from './accounts';
import { doorRoutes } from './doors';
import { peopleRoutes } from './people';

export const routes = { ...accountRoutes, ...doorRoutes, ...peopleRoutes };
export type Routes = typeof routes;
export type RouteName = keyof Routes;
