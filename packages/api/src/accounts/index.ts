import { profileRoutes } from './profile';
import { pushRoutes } from './push';
import { signInRoutes } from './sign-in';

export * from './fields';
export * from './profile';
export * from './push';
export * from './sign-in';

export const accountRoutes = { ...signInRoutes, ...profileRoutes, ...pushRoutes };
