export { RemovedLockActivityScreen as default } from '../../../../features/activity/removed-locks-screens';
