export { AccessHistoryScreen as default } from '../../../../features/sharing/access-history-screen';
