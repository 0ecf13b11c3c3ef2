export { LockDetailScreen as default } from '../../../../features/locks/lock-detail-screen';
