export { LocksScreen as default } from '../../features/locks/locks-screen';
