export { RemovedLocksScreen as default } from '../../../../features/activity/removed-locks-screens';
