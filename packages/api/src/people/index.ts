import { recordRoutes } from './records';
import { sharingRoutes } from './sharing';

export * from './fields';
export * from './integrations';
export * from './records';
export * from './sharing';
export * from './sites';

export const peopleRoutes = { ...sharingRoutes, ...recordRoutes };
