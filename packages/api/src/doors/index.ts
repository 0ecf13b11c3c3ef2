import { activityRoutes } from './activity';
import { bridgeRoutes } from './bridges';
import { claimRoutes } from './claims';
import { commandRoutes } from './commands';
import { liveRoutes } from './live';
import { lockRoutes } from './locks';
import { relayRoutes } from './relay';
import { senseRoutes } from './sense';
import { syncRoutes } from './sync';
import { tokenRoutes } from './tokens';

export * from './activity';
export * from './bridges';
export * from './claims';
export * from './commands';
export * from './fields';
export * from './live';
export * from './locks';
export * from './relay';
export * from './sense';
export * from './sync';
export * from './tokens';

export const doorRoutes = {
  ...lockRoutes,
  ...claimRoutes,
  ...tokenRoutes,
  ...syncRoutes,
  ...activityRoutes,
  ...commandRoutes,
  ...liveRoutes,
  ...senseRoutes,
  ...bridgeRoutes,
  ...relayRoutes,
};
